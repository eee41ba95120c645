import { defineMessages } from '../define-messages';

export const captureMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
