export { PasswordScreen as default } from '@/features/account/presentation/screens/password-screen';
