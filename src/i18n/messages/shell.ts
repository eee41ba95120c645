import { defineMessages } from '../define-messages';

export const shellMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
