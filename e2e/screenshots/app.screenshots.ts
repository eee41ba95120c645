import { defineScreenshots } from './define-screenshots';

defineScreenshots([
  { name: 'app-data-unreadable', url: '/?database=unreadable', hasVariants: true },
  { name: 'app-unknown-route', url: '/unknown' },
]);
