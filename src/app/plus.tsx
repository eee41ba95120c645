export { PlusScreen as default } from '@/features/plus/plus-screen';
