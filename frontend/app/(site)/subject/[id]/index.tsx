export { SubjectScreen as default } from '@/features/subjects/SubjectScreen';
