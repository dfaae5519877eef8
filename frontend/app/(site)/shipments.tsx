export { ShipmentsScreen as default } from '@/features/shipments/ShipmentsScreen';
