import { defineMessages } from '../define-messages';

export const shellMessages = defineMessages({
  en: {
    errorBody: 'Your photos, sites and settings are safe.',
    notFoundTitle: 'This page doesn’t exist',
    notFoundBody: 'The link that brought you here may be out of date.',
  },
  ja: {
    errorBody: '写真、現場、設定はそのまま残っています。',
    notFoundTitle: 'ページが見つかりません',
    notFoundBody: 'リンクが古くなっている可能性があります。',
  },
  'zh-Hans': {
    errorBody: '你的照片、现场和设置都完好无损。',
    notFoundTitle: '页面不存在',
    notFoundBody: '你打开的链接可能已失效。',
  },
  ko: {
    errorBody: '사진, 현장, 설정은 그대로 남아 있습니다.',
    notFoundTitle: '페이지를 찾을 수 없습니다',
    notFoundBody: '오래된 링크일 수 있습니다.',
  },
});
