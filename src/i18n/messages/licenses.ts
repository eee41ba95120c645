import { defineMessages } from '../define-messages';

export const licensesMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
