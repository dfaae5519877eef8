export { ReceiveScreen as default } from '@/features/shipments/ReceiveScreen';
