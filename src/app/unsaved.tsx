export { UnsavedScreen as default } from '@/features/preview/unsaved-screen';
