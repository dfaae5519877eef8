export { ProblemsScreen as default } from '@/features/home/Problems';
