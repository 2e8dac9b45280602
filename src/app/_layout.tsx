export { RootLayout as default } from '@/layouts/root-layout';
