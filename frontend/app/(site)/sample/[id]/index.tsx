export { SampleScreen as default } from '@/features/samples/detail/SampleScreen';
