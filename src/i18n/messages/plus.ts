import { defineMessages } from '../define-messages';

export const plusMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
