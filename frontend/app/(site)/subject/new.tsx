export { AddSubjectScreen as default } from '@/features/subjects/AddSubjectScreen';
