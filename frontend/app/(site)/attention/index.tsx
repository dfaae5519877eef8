export { AttentionScreen as default } from '@/features/attention/AttentionScreen';
