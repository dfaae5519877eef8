export { DueScreen as default } from '@/features/home/due/DueScreen';
