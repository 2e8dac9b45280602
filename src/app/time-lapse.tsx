export { TimeLapseScreen as default } from '@/features/map/presentation/screens/time-lapse-screen';
