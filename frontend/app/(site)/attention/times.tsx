export { WrongTimesScreen as default } from '@/features/attention/WrongTimesScreen';
