export { DisruptionScreen as default } from '@/features/disruptions/presentation/screens/disruption-screen';
