import { defineMessages } from '../define-messages';

export const privacyMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
