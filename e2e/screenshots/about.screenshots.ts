import { pressButton } from '../fixtures';
import { defineScreenshots } from './define-screenshots';

defineScreenshots([
  {
    name: 'help',
    url: '/help',
    hasVariants: true,
    prepare: (page, t) => pressButton(page, t('help.topics.shooting.title')),
  },
  { name: 'privacy', url: '/privacy', hasVariants: true },
  { name: 'licenses', url: '/licenses', hasVariants: true },
  {
    name: 'licenses-library',
    url: '/licenses',
    prepare: async (page, t) => {
      await pressButton(page, t('licenses.libraries'));
      await pressButton(page, '@date-fns/tz');
    },
  },
]);
