export { PlusScreen as default } from '@/features/plus/presentation/plus-screen';
