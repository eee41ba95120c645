import { defineMessages } from '../define-messages';

export const previewMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
