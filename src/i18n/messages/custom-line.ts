import { defineMessages } from '../define-messages';

export const customLineMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
