import { defineMessages } from '../define-messages';

export const settingsMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
