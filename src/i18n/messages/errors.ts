import type { AppErrorCode } from '@/core/app-error';

import { defineMessages } from '../define-messages';

type ErrorMessages = Record<AppErrorCode, { title: string; body: string }>;

export const errorsMessages = defineMessages<ErrorMessages>({
  en: {
    cameraFailed: {
      title: 'The camera isn’t responding',
      body: 'Close other apps that use the camera, then try again.',
    },
    storageFull: {
      title: 'Your phone is out of space',
      body: 'Free up some space, then try again.',
    },
    fileMissing: {
      title: 'The photo’s file is gone',
      body: 'It is no longer on this phone.',
    },
    fileAccessFailed: {
      title: 'Couldn’t use the phone’s storage',
      body: 'Try again. If it keeps happening, restart your phone.',
    },
    libraryDenied: {
      title: 'Saving to Photos is turned off',
      body: 'Allow this app to add photos in Settings. It never reads your library.',
    },
    libraryWriteFailed: {
      title: 'Couldn’t add the photo to your library',
      body: 'Try again. If it keeps happening, check your phone’s free space.',
    },
    photoUnsupported: {
      title: 'This file type can’t be used',
      body: 'Choose a JPEG, HEIC, PNG or WebP photo.',
    },
    photoDamaged: {
      title: 'This photo is damaged or incomplete',
      body: 'Part of the file is missing or can’t be read.',
    },
    photoTooManyPixels: {
      title: 'This photo has too many pixels',
      body: 'The limit is 110 megapixels.',
    },
    photoFileTooLarge: {
      title: 'This file is too large',
      body: 'The limit is 100 MB a photo.',
    },
    renderFailed: {
      title: 'Couldn’t stamp this photo',
      body: 'Close other apps to free up memory, then try again.',
    },
    renderInterrupted: {
      title: 'Stamping was interrupted twice',
      body: 'The app closed while working on this photo. Close other apps, then try again.',
    },
    pickerFailed: {
      title: 'Couldn’t open those photos',
      body: 'If they are stored in the cloud, check your connection, then try again.',
    },
    shareFailed: {
      title: 'Couldn’t open sharing',
      body: 'Try again in a moment.',
    },
    printFailed: {
      title: 'Couldn’t create the PDF',
      body: 'Try again, or use fewer photos.',
    },
    databaseUnreadable: {
      title: 'Couldn’t open your data',
      body: 'Your sites, settings and unsaved photos have not been changed. Try again. If it keeps happening, restart your phone or update the app.',
    },
    databaseSaveFailed: {
      title: 'Your changes aren’t saved yet',
      body: 'The app keeps trying. Check your phone’s free space.',
    },
    billingUnavailable: {
      title: 'Can’t reach the store',
      body: 'Check your connection, then try again. Nothing has changed.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      body: 'Check the payment method in your store account, then try again.',
    },
    timeout: {
      title: 'That took too long',
      body: 'Try again in a moment.',
    },
    unexpected: {
      title: 'Something went wrong',
      body: 'Try again. If it keeps happening, restart the app.',
    },
  },
  ja: {
    cameraFailed: {
      title: 'カメラが応答しません',
      body: 'カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
    },
    storageFull: {
      title: '空き容量が足りません',
      body: '空き容量を増やしてから、もう一度お試しください。',
    },
    fileMissing: {
      title: '写真のファイルが見つかりません',
      body: 'この端末にファイルが残っていません。',
    },
    fileAccessFailed: {
      title: 'ストレージにアクセスできません',
      body: 'もう一度お試しください。続く場合は端末を再起動してください。',
    },
    libraryDenied: {
      title: '写真への保存が許可されていません',
      body: '設定で写真の追加を許可してください。ライブラリの中身を読み取ることはありません。',
    },
    libraryWriteFailed: {
      title: '写真をライブラリに追加できません',
      body: 'もう一度お試しください。続く場合は空き容量を確認してください。',
    },
    photoUnsupported: {
      title: 'この形式のファイルは使えません',
      body: 'JPEG、HEIC、PNG、WebP の写真を選んでください。',
    },
    photoDamaged: {
      title: '写真が壊れているか、不完全です',
      body: 'ファイルの一部が欠けているか、読み取れません。',
    },
    photoTooManyPixels: {
      title: '写真の画素数が多すぎます',
      body: '上限は1億1000万画素です。',
    },
    photoFileTooLarge: {
      title: 'ファイルが大きすぎます',
      body: '上限は1枚あたり100 MBです。',
    },
    renderFailed: {
      title: 'スタンプを入れられませんでした',
      body: 'ほかのアプリを閉じてメモリを空けてから、もう一度お試しください。',
    },
    renderInterrupted: {
      title: 'スタンプ処理が2回中断されました',
      body: 'この写真の処理中にアプリが終了しました。ほかのアプリを閉じて、もう一度お試しください。',
    },
    pickerFailed: {
      title: '写真を開けませんでした',
      body: 'クラウド上の写真の場合は、通信状況を確認してもう一度お試しください。',
    },
    shareFailed: {
      title: '共有を開けませんでした',
      body: '少し待ってから、もう一度お試しください。',
    },
    printFailed: {
      title: 'PDFを作成できませんでした',
      body: 'もう一度試すか、写真の枚数を減らしてください。',
    },
    databaseUnreadable: {
      title: 'データを開けません',
      body: '現場、設定、未保存の写真は変更されていません。もう一度お試しください。続く場合は端末を再起動するか、アプリを更新してください。',
    },
    databaseSaveFailed: {
      title: '変更をまだ保存できていません',
      body: '自動で再試行しています。空き容量を確認してください。',
    },
    billingUnavailable: {
      title: 'ストアに接続できません',
      body: '通信状況を確認して、もう一度お試しください。購入状況は変わっていません。',
    },
    purchaseFailed: {
      title: '購入を完了できませんでした',
      body: 'ストアアカウントのお支払い方法を確認して、もう一度お試しください。',
    },
    timeout: {
      title: '時間内に完了しませんでした',
      body: '少し待ってから、もう一度お試しください。',
    },
    unexpected: {
      title: '問題が発生しました',
      body: 'もう一度お試しください。続く場合はアプリを再起動してください。',
    },
  },
  'zh-Hans': {
    cameraFailed: {
      title: '相机没有响应',
      body: '请关闭其他正在使用相机的应用，然后重试。',
    },
    storageFull: {
      title: '手机存储空间不足',
      body: '请清理出一些空间，然后重试。',
    },
    fileMissing: {
      title: '找不到照片文件',
      body: '该文件已不在这部手机上。',
    },
    fileAccessFailed: {
      title: '无法访问手机存储',
      body: '请重试。如果问题持续，请重启手机。',
    },
    libraryDenied: {
      title: '未允许保存到相册',
      body: '请在设置中允许本应用添加照片。本应用不会读取你的相册。',
    },
    libraryWriteFailed: {
      title: '无法将照片存入相册',
      body: '请重试。如果问题持续，请检查手机剩余空间。',
    },
    photoUnsupported: {
      title: '不支持此文件类型',
      body: '请选择 JPEG、HEIC、PNG 或 WebP 照片。',
    },
    photoDamaged: {
      title: '照片已损坏或不完整',
      body: '文件有部分缺失或无法读取。',
    },
    photoTooManyPixels: {
      title: '照片像素过高',
      body: '上限为 1.1 亿像素。',
    },
    photoFileTooLarge: {
      title: '文件过大',
      body: '每张照片上限为 100 MB。',
    },
    renderFailed: {
      title: '无法为照片添加时间戳',
      body: '请关闭其他应用以释放内存，然后重试。',
    },
    renderInterrupted: {
      title: '添加时间戳两次被中断',
      body: '处理这张照片时应用被关闭。请关闭其他应用，然后重试。',
    },
    pickerFailed: {
      title: '无法打开所选照片',
      body: '如果照片存放在云端，请检查网络后重试。',
    },
    shareFailed: {
      title: '无法打开分享',
      body: '请稍后重试。',
    },
    printFailed: {
      title: '无法生成 PDF',
      body: '请重试，或减少照片数量。',
    },
    databaseUnreadable: {
      title: '无法打开你的数据',
      body: '你的现场、设置和未保存的照片均未被改动。请重试。如果问题持续，请重启手机或更新应用。',
    },
    databaseSaveFailed: {
      title: '更改尚未保存',
      body: '应用会自动重试。请检查手机剩余空间。',
    },
    billingUnavailable: {
      title: '无法连接应用商店',
      body: '请检查网络后重试。你的购买状态没有变化。',
    },
    purchaseFailed: {
      title: '购买未完成',
      body: '请检查应用商店账户的付款方式，然后重试。',
    },
    timeout: {
      title: '操作超时',
      body: '请稍后重试。',
    },
    unexpected: {
      title: '出现了问题',
      body: '请重试。如果问题持续，请重启应用。',
    },
  },
  ko: {
    cameraFailed: {
      title: '카메라가 응답하지 않습니다',
      body: '카메라를 사용하는 다른 앱을 닫고 다시 시도하세요.',
    },
    storageFull: {
      title: '저장 공간이 부족합니다',
      body: '공간을 확보한 뒤 다시 시도하세요.',
    },
    fileMissing: {
      title: '사진 파일을 찾을 수 없습니다',
      body: '이 휴대폰에 파일이 남아 있지 않습니다.',
    },
    fileAccessFailed: {
      title: '저장소에 접근할 수 없습니다',
      body: '다시 시도하세요. 계속되면 휴대폰을 재시작하세요.',
    },
    libraryDenied: {
      title: '사진 저장 권한이 꺼져 있습니다',
      body: '설정에서 사진 추가를 허용하세요. 앱은 앨범을 읽지 않습니다.',
    },
    libraryWriteFailed: {
      title: '사진을 앨범에 추가하지 못했습니다',
      body: '다시 시도하세요. 계속되면 남은 저장 공간을 확인하세요.',
    },
    photoUnsupported: {
      title: '지원하지 않는 파일 형식입니다',
      body: 'JPEG, HEIC, PNG, WebP 사진을 선택하세요.',
    },
    photoDamaged: {
      title: '사진이 손상되었거나 불완전합니다',
      body: '파일 일부가 없거나 읽을 수 없습니다.',
    },
    photoTooManyPixels: {
      title: '사진의 화소 수가 너무 많습니다',
      body: '최대 1억 1천만 화소까지 가능합니다.',
    },
    photoFileTooLarge: {
      title: '파일이 너무 큽니다',
      body: '사진 한 장당 최대 100MB입니다.',
    },
    renderFailed: {
      title: '스탬프를 넣지 못했습니다',
      body: '다른 앱을 닫아 메모리를 확보한 뒤 다시 시도하세요.',
    },
    renderInterrupted: {
      title: '스탬프 작업이 두 번 중단되었습니다',
      body: '이 사진을 처리하는 중에 앱이 종료되었습니다. 다른 앱을 닫고 다시 시도하세요.',
    },
    pickerFailed: {
      title: '사진을 열지 못했습니다',
      body: '클라우드에 있는 사진이라면 네트워크를 확인하고 다시 시도하세요.',
    },
    shareFailed: {
      title: '공유를 열지 못했습니다',
      body: '잠시 후 다시 시도하세요.',
    },
    printFailed: {
      title: 'PDF를 만들지 못했습니다',
      body: '다시 시도하거나 사진 수를 줄이세요.',
    },
    databaseUnreadable: {
      title: '데이터를 열 수 없습니다',
      body: '현장, 설정, 저장되지 않은 사진은 그대로 있습니다. 다시 시도하세요. 계속되면 휴대폰을 재시작하거나 앱을 업데이트하세요.',
    },
    databaseSaveFailed: {
      title: '변경 사항이 아직 저장되지 않았습니다',
      body: '자동으로 다시 시도합니다. 남은 저장 공간을 확인하세요.',
    },
    billingUnavailable: {
      title: '스토어에 연결할 수 없습니다',
      body: '네트워크를 확인하고 다시 시도하세요. 구매 상태는 그대로입니다.',
    },
    purchaseFailed: {
      title: '구매가 완료되지 않았습니다',
      body: '스토어 계정의 결제 수단을 확인하고 다시 시도하세요.',
    },
    timeout: {
      title: '시간이 초과되었습니다',
      body: '잠시 후 다시 시도하세요.',
    },
    unexpected: {
      title: '문제가 발생했습니다',
      body: '다시 시도하세요. 계속되면 앱을 다시 시작하세요.',
    },
  },
});
