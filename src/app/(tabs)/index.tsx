export { HomeScreen as default } from '@/features/departures/presentation/screens/home-screen';
