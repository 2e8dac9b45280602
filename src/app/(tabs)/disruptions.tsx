export { DisruptionsScreen as default } from '@/features/disruptions/presentation/screens/disruptions-screen';
