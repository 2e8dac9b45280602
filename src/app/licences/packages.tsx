export { PackagesScreen as default } from '@/features/licences/presentation/packages-screen';
