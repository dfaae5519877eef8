export { SiteLayout as default } from '@/features/session/SiteLayout';
