export { SignInScreen as default } from '@/features/account/presentation/screens/sign-in-screen';
