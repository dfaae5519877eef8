export { ChangePasswordScreen as default } from '@/features/session/ChangePasswordScreen';
