export { RetroStampScreen as default } from '@/features/retro-stamp/retro-stamp-screen';
