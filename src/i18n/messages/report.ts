import { defineMessages } from '../define-messages';

export const reportMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
