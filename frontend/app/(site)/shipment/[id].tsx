export { ShipmentScreen as default } from '@/features/shipments/ShipmentScreen';
