import { defineMessages } from '../define-messages';

export const firstLaunchMessages = defineMessages({
  en: {
    cameraTitle: 'Every photo shows\nwhen and where',
    cameraBody:
      'The date and address are stamped as you shoot. To start, the app needs your camera.',
    privacyNote: 'No account. Photos stay on your phone.',
    deniedTitle: 'Camera access is off',
    deniedBody: 'To take stamped photos, turn on Camera for this app in your phone’s Settings.',
    askAgain: 'Ask me again',
    locationTitle: 'Add the address',
    locationBody:
      'Your location is used only while the camera is open. Without it, photos get the date and time.',
    addressDetail: 'Address detail',
    cityTitle: 'City or town',
    cityBody: 'Found on your phone, even offline.',
    streetTitle: 'Full street address',
    streetBody: {
      apple: 'Sends your position to Apple Maps.',
      google: 'Sends your position to Google.',
    },
  },
  ja: {
    cameraTitle: 'いつ、どこで撮ったか\n写真でひと目でわかる',
    cameraBody: '撮影と同時に日時と住所が入ります。はじめに、カメラの使用を許可してください。',
    privacyNote: '登録不要。写真はこの端末に保存されます。',
    deniedTitle: 'カメラを使えません',
    deniedBody: '撮影するには、端末の「設定」でこのアプリのカメラをオンにしてください。',
    askAgain: 'もう一度確認する',
    locationTitle: '写真に住所を入れる',
    locationBody: '位置情報はカメラの起動中だけ使います。許可しなくても日時は入ります。',
    addressDetail: '住所の詳しさ',
    cityTitle: '市区町村まで',
    cityBody: '端末内で検索。圏外でも使えます。',
    streetTitle: '番地まで',
    streetBody: {
      apple: '現在地をAppleのマップに送信します。',
      google: '現在地をGoogleに送信します。',
    },
  },
  'zh-Hans': {
    cameraTitle: '每张照片\n都有时间和地点',
    cameraBody: '拍摄时自动加上日期和地址。请先允许本应用使用相机。',
    privacyNote: '无需账号，照片只保存在你的手机上。',
    deniedTitle: '相机权限未开启',
    deniedBody: '要拍摄带时间戳的照片，请在手机“设置”中为本应用开启相机权限。',
    askAgain: '重新授权',
    locationTitle: '为照片加上地址',
    locationBody: '仅在相机打开时使用你的位置。不开启定位，照片也会显示日期和时间。',
    addressDetail: '地址详细程度',
    cityTitle: '城市或区县',
    cityBody: '在手机本地查询，离线也可用。',
    streetTitle: '详细街道地址',
    streetBody: {
      apple: '会将你的位置发送给 Apple 地图。',
      google: '会将你的位置发送给 Google。',
    },
  },
  ko: {
    cameraTitle: '언제 어디서 찍었는지\n사진에 바로 남습니다',
    cameraBody: '촬영과 동시에 날짜와 주소가 찍힙니다. 시작하려면 카메라 사용을 허용해 주세요.',
    privacyNote: '가입이 필요 없고, 사진은 휴대폰에만 저장됩니다.',
    deniedTitle: '카메라 권한이 없습니다',
    deniedBody: '사진을 찍으려면 휴대폰 설정에서 이 앱의 카메라 권한을 켜 주세요.',
    askAgain: '권한 다시 요청',
    locationTitle: '사진에 주소 넣기',
    locationBody:
      '위치는 카메라가 열려 있을 때만 사용합니다. 허용하지 않아도 날짜와 시간은 찍힙니다.',
    addressDetail: '주소 표시 범위',
    cityTitle: '시·군·구까지',
    cityBody: '오프라인에서도 휴대폰에서 찾습니다.',
    streetTitle: '도로명 주소까지',
    streetBody: {
      apple: '현재 위치를 Apple 지도로 보냅니다.',
      google: '현재 위치를 Google로 보냅니다.',
    },
  },
});
