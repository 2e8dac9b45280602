export { MoreScreen as default } from '@/features/settings/presentation/more-screen';
