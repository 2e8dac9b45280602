export { useAccountEmail } from './presentation/use-account';
