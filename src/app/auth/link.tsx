export { LinkScreen as default } from '@/features/account/presentation/screens/link-screen';
