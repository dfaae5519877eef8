export { ScanScreen as default } from '@/features/samples/ScanScreen';
