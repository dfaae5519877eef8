export { EditScreen as default } from '@/features/samples/edit/EditScreen';
