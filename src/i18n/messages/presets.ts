import { defineMessages } from '../define-messages';

export const presetsMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
