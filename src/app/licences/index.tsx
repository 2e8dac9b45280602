export { LicencesScreen as default } from '@/features/licences/presentation/licences-screen';
