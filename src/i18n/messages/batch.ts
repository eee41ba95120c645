import { defineMessages } from '../define-messages';

export const batchMessages = defineMessages({
  en: {
    progress: '{{currentNumber}} of {{totalCount}}',
    photoName: 'Photo {{photoNumber}} · {{fileName}}',
  },
  ja: {
    progress: '{{currentNumber}} / {{totalCount}}',
    photoName: '写真{{photoNumber}} · {{fileName}}',
  },
  'zh-Hans': {
    progress: '{{currentNumber}} / {{totalCount}}',
    photoName: '照片 {{photoNumber}} · {{fileName}}',
  },
  ko: {
    progress: '{{currentNumber}} / {{totalCount}}',
    photoName: '사진 {{photoNumber}} · {{fileName}}',
  },
});
