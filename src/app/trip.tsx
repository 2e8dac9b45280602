export { TripScreen as default } from '@/features/departures/presentation/screens/trip-screen';
