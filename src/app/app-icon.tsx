import { AppIconScreen } from '@/features/app-icon/presentation/app-icon-screen';
import { requirePlus } from '@/features/plus';

export default requirePlus(AppIconScreen);
