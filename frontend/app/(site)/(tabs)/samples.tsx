export { SamplesScreen as default } from '@/features/samples/list/SamplesScreen';
