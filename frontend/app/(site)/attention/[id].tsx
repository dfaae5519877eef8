export { ResolveScreen as default } from '@/features/attention/ResolveScreen';
