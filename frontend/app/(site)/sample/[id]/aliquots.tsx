export { AliquotsScreen as default } from '@/features/samples/aliquots/AliquotsScreen';
