export { CollectScreen as default } from '@/features/collect/CollectScreen';
