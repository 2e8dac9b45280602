export { StopBoardScreen as default } from '@/features/departures/presentation/screens/stop-board-screen';
