import { defineMessages } from '../define-messages';

export const adsMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
