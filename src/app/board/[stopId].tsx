import { BoardScreen } from '@/features/board/presentation/board-screen';
import { requirePlus } from '@/features/plus';

export default requirePlus(BoardScreen);
