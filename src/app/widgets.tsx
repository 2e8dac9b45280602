import { requirePlus } from '@/features/plus';
import { WidgetsScreen } from '@/features/widgets/presentation/widgets-screen';

export default requirePlus(WidgetsScreen);
