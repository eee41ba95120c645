import { defineMessages } from '../define-messages';

export const locationMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
