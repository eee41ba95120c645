export { CustomLineScreen as default } from '@/features/custom-line/custom-line-screen';
