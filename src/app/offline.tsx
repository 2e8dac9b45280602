import { OfflineScreen } from '@/features/offline/presentation/offline-screen';
import { requirePlus } from '@/features/plus';

export default requirePlus(OfflineScreen);
