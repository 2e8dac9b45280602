export { TabLayout as default } from '@/layouts/tab-layout';
