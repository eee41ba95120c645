import { defineMessages } from '../define-messages';

export const fieldsMessages = defineMessages({
  en: {
    required: 'This can’t be empty.',
    tooLong: 'Use {{maxCount}} characters or fewer.',
    clearSearch: 'Clear search',
    noMatches: 'No matches. Try a shorter word.',
  },
  ja: {
    required: '入力してください。',
    tooLong: '{{maxCount}}文字以内で入力してください。',
    clearSearch: '検索をクリア',
    noMatches: '見つかりません。短い言葉でお試しください。',
  },
  'zh-Hans': {
    required: '此项不能为空。',
    tooLong: '请勿超过 {{maxCount}} 个字符。',
    clearSearch: '清除搜索',
    noMatches: '没有匹配的结果，请换个更短的词试试。',
  },
  ko: {
    required: '내용을 입력하세요.',
    tooLong: '{{maxCount}}자 이내로 입력하세요.',
    clearSearch: '검색어 지우기',
    noMatches: '검색 결과가 없습니다. 더 짧은 단어로 찾아보세요.',
  },
});
