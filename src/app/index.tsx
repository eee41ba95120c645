export { HomeScreen as default } from '@/features/capture/home-screen';
