export { JourneyScreen as default } from '@/features/journeys/presentation/screens/journey-screen';
