import { defineMessages } from '../define-messages';

export const adsMessages = defineMessages({
  en: {
    label: 'Ad',
    bannerCaption: 'Ad · Get Plus. Pay once.',
    seePlus: 'See Plus',
    noAds: {
      title: 'No ads, no watermark',
      body: 'Plus removes both for good. One payment, no subscription.',
    },
    retroStamp: {
      title: 'Forgot to stamp it?',
      body: 'Plus adds the date and address to photos you already took.',
    },
    report: {
      title: 'Hand in a photo report',
      body: 'Plus turns the day’s photos into a PDF, right on your phone.',
    },
    stampStyle: {
      title: 'Put GPS on the stamp',
      body: 'Plus adds coordinates and your own line, in the corner, size and color you choose.',
    },
  },
  ja: {
    label: '広告',
    bannerCaption: '広告 · Plusは買い切りです',
    seePlus: 'Plusを見る',
    noAds: {
      title: '広告なし、透かしなし',
      body: 'Plusならどちらも消えます。お支払いは1回だけで、月額料金はありません。',
    },
    retroStamp: {
      title: 'スタンプを入れ忘れたら',
      body: 'Plusなら、撮影済みの写真にも日時と住所を入れられます。',
    },
    report: {
      title: '写真報告書をその場で',
      body: 'Plusなら、その日の写真をスマホだけでPDFにまとめられます。',
    },
    stampStyle: {
      title: 'スタンプにGPS座標も',
      body: 'Plusなら座標とひとことメモを追加でき、位置・サイズ・色も選べます。',
    },
  },
  'zh-Hans': {
    label: '广告',
    bannerCaption: '广告 · 升级 Plus，一次买断',
    seePlus: '了解 Plus',
    noAds: {
      title: '无广告，无水印',
      body: 'Plus 永久去除广告和水印。一次付费，无需订阅。',
    },
    retroStamp: {
      title: '忘了加时间戳？',
      body: 'Plus 可以为已拍好的照片补上日期和地址。',
    },
    report: {
      title: '当场生成照片报告',
      body: 'Plus 在手机上就能把当天的照片整理成 PDF。',
    },
    stampStyle: {
      title: '给时间戳加上经纬度',
      body: 'Plus 可添加经纬度和自定义文字，位置、大小、颜色任你选。',
    },
  },
  ko: {
    label: '광고',
    bannerCaption: '광고 · Plus는 한 번만 결제',
    seePlus: 'Plus 알아보기',
    noAds: {
      title: '광고도 워터마크도 없이',
      body: 'Plus는 둘 다 없애 줍니다. 구독 없이 한 번만 결제하세요.',
    },
    retroStamp: {
      title: '스탬프를 깜빡하셨나요?',
      body: 'Plus는 이미 찍은 사진에도 날짜와 주소를 넣어 줍니다.',
    },
    report: {
      title: '사진 보고서를 바로 제출',
      body: 'Plus는 그날 찍은 사진을 휴대폰에서 바로 PDF로 만들어 줍니다.',
    },
    stampStyle: {
      title: '스탬프에 GPS 좌표까지',
      body: 'Plus로 좌표와 한 줄 메모를 넣고 위치, 크기, 색상도 고르세요.',
    },
  },
});
