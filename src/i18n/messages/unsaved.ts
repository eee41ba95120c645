import { defineMessages } from '../define-messages';

export const unsavedMessages = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, ko: {} });
