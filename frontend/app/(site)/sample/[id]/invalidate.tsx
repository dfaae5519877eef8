export { InvalidateScreen as default } from '@/features/samples/invalidate/InvalidateScreen';
