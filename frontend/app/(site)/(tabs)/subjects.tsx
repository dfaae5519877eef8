export { SubjectsScreen as default } from '@/features/subjects/SubjectsScreen';
