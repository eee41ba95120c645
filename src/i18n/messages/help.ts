import { defineMessages } from '../define-messages';

export const helpMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
