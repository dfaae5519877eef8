export { PrepareScreen as default } from '@/features/prepare/PrepareScreen';
