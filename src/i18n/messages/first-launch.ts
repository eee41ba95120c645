import { defineMessages } from '../define-messages';

export const firstLaunchMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
