export { HelpScreen as default } from '@/features/about/help-screen';
