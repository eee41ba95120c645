import { defineMessages } from '../define-messages';

export const retroStampMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
