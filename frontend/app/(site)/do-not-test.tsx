export { NotToTestScreen as default } from '@/features/home/NotToTestScreen';
