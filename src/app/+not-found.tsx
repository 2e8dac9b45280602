export { NotFoundScreen as default } from '@/layouts/error-screens';
