import { defineMessages } from '../define-messages';

export const customLineMessages = defineMessages({
  en: {
    title: 'Custom line',
    field: 'Text on the stamp',
    placeholder: 'Level 3, before pour',
    help: 'The last line of every stamp, until you change it.',
    clear: 'Clear',
    recent: 'Recent lines',
    removeRecent: 'Remove “{{line}}” from recent lines',
  },
  ja: {
    title: 'ひとことメモ',
    field: 'スタンプに入れる文字',
    placeholder: '3階 配筋 施工前',
    help: '変更するまで、スタンプの最後の行に入ります。',
    clear: 'クリア',
    recent: '最近使ったメモ',
    removeRecent: '「{{line}}」を履歴から削除',
  },
  'zh-Hans': {
    title: '自定义文字',
    field: '印在照片上的文字',
    placeholder: '3 层 浇筑前',
    help: '显示在时间戳的最后一行，直到你更改为止。',
    clear: '清除',
    recent: '最近使用',
    removeRecent: '从最近使用中移除“{{line}}”',
  },
  ko: {
    title: '한 줄 메모',
    field: '스탬프에 넣을 문구',
    placeholder: '3층 타설 전',
    help: '바꾸기 전까지 스탬프의 마지막 줄에 들어갑니다.',
    clear: '지우기',
    recent: '최근 메모',
    removeRecent: '최근 메모에서 ‘{{line}}’ 삭제',
  },
});
