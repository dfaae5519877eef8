export { EditSubjectScreen as default } from '@/features/subjects/EditSubjectScreen';
