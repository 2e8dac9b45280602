export { PlannerScreen as default } from '@/features/journeys/presentation/screens/planner-screen';
