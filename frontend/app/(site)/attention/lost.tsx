export { LostScreen as default } from '@/features/attention/LostScreen';
