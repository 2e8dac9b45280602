export { JourneyMapScreen as default } from '@/features/map/presentation/screens/journey-map-screen';
