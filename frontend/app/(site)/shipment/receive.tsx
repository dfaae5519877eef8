export { ReceiveScreen as default } from '@/features/shipments/receive/ReceiveScreen';
