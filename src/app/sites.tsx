export { SitesScreen as default } from '@/features/presets/sites-screen';
