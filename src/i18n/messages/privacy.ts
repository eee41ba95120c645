import { defineMessages } from '../define-messages';

export const privacyMessages = defineMessages({
  en: {
    title: 'Privacy',
    summaryTitle: 'We never see your photos',
    summaryBody: 'The app has no account, no server, no analytics and no tracking.',
    topics: {
      metadata: {
        title: 'Saved photos carry GPS',
        body: 'When your position is known, it is written into the photo’s metadata, whatever the stamp format. So are the date, the stamp’s text and the camera model. Anyone you send the file to can read them. To shoot without a position, turn off location for this app in your phone’s settings.',
      },
      location: {
        title: 'Location',
        body: 'Location is optional, and is never used in the background. With “$t(settings.streetAddress)” off, the app finds the city on your phone and sends your position nowhere.',
      },
      streetAddress: {
        title: 'Street addresses',
        body: 'If you turn on “$t(settings.streetAddress)”, your phone sends your position, and that of any photo you pick to stamp, to {{vendor}} to look up the address. The photo itself is not sent. Up to 500 addresses and their positions are kept on your phone and reused for 30 days.',
      },
      photos: {
        title: 'Your photos',
        body: 'The app only adds to your library. It reads just the photos you pick, and never changes or deletes one. It keeps its own copy of a photo until your library has it and you take the next one or restart the app.',
      },
      storage: {
        title: 'What the app keeps',
        body: 'Your settings, sites and their positions, where and when you last confirmed your site, recent custom lines, report author, photo count and Plus status are stored on your phone. A report’s PDF is kept until you restart the app. A site’s note is never put in a photo. Deleting the app deletes this data and any unsaved photos, but not the photos in your library.',
      },
      backups: {
        title: 'Backups',
        body: 'An iPhone backup includes the app’s data, such as your sites and unsaved photos. On Android, the app is left out of cloud backups. Photos in your library follow your own photo backup settings.',
      },
      purchases: {
        title: 'Purchases and ads',
        body: '{{vendor}} handles payment for Plus, and the app asks its store whether you own Plus. The app never sees your payment details. The free version’s ads are our own, are built into the app, and collect nothing.',
      },
    },
  },
  ja: {
    title: 'プライバシー',
    summaryTitle: '写真は外部に送信されません',
    summaryBody: 'アカウントもサーバーもなく、利用状況の解析や追跡も行いません。',
    topics: {
      metadata: {
        title: '保存した写真には位置情報が入ります',
        body: '位置がわかるときは、スタンプの内容にかかわらず、写真のメタデータにGPS情報を記録します。日時、スタンプの文字、カメラの機種も記録され、ファイルを受け取った人は読み取れます。位置を残さずに撮るには、端末の設定でこのアプリの位置情報をオフにしてください。',
      },
      location: {
        title: '位置情報',
        body: '位置情報の許可は任意で、バックグラウンドでは使いません。「$t(settings.streetAddress)」がオフのときは、端末内で市区町村を調べ、アプリが位置を外部へ送ることはありません。',
      },
      streetAddress: {
        title: '詳しい住所の検索',
        body: '「$t(settings.streetAddress)」をオンにすると、住所を調べるため、現在地やスタンプを入れる写真の位置が端末から{{vendor}}へ送られます。写真そのものは送られません。住所は位置とあわせて最大500件を端末に保存し、30日間再利用します。',
      },
      photos: {
        title: '写真',
        body: 'ライブラリには追加だけを行います。読み込むのは選んだ写真のみで、変更や削除はしません。アプリ内のコピーは、ライブラリへの保存後、次の撮影時かアプリの再起動時に削除します。',
      },
      storage: {
        title: 'アプリが保存するもの',
        body: '設定、現場とその位置、最後に現場を確認した場所と日時、最近のひとことメモ、報告書の作成者、撮影枚数、Plusの状態を端末に保存します。報告書のPDFはアプリの再起動まで残ります。現場の備考が写真に入ることはありません。アプリを削除すると、これらと未保存の写真は消えますが、ライブラリの写真は残ります。',
      },
      backups: {
        title: 'バックアップ',
        body: 'iPhoneのバックアップには、現場や未保存の写真など、アプリのデータが含まれます。Androidではクラウドバックアップの対象外です。ライブラリの写真は、お使いの写真バックアップの設定に従います。',
      },
      purchases: {
        title: '購入と広告',
        body: 'Plusの決済は{{vendor}}が行い、アプリは購入済みかどうかをストアに確認します。お支払い情報がアプリに渡ることはありません。無料版の広告はアプリに内蔵した自社広告で、情報を収集しません。',
      },
    },
  },
  'zh-Hans': {
    title: '隐私',
    summaryTitle: '我们看不到你的照片',
    summaryBody: '本应用没有账号和服务器，也不做任何统计或追踪。',
    topics: {
      metadata: {
        title: '保存的照片带有 GPS 位置',
        body: '只要获取到位置，无论时间戳显示哪些内容，位置都会写入照片的元数据。日期、时间戳文字和相机型号也会写入，收到文件的人都能读取。如果不想记录位置，请在手机设置中关闭本应用的定位权限。',
      },
      location: {
        title: '位置信息',
        body: '定位权限可开可不开，且不会在后台使用。关闭“$t(settings.streetAddress)”时，应用只在手机上查找所在城市，不会向外发送你的位置。',
      },
      streetAddress: {
        title: '详细地址查询',
        body: '开启“$t(settings.streetAddress)”后，手机会把你的位置以及待加时间戳照片的位置发送给 {{vendor}} 以查询地址，照片本身不会发送。手机上最多保留 500 条地址及其位置，30 天内可重复使用。',
      },
      photos: {
        title: '你的照片',
        body: '应用只会向相册添加照片，只读取你选择的照片，绝不修改或删除。照片存入相册后，应用内的副本会在你拍下一张或重启应用时删除。',
      },
      storage: {
        title: '应用保存的内容',
        body: '设置、现场及其位置、上次确认现场的位置和时间、最近的自定义文字、报告编制人、拍摄张数和 Plus 状态都保存在你的手机上。报告的 PDF 会保留到应用重启。现场备注绝不会写入照片。卸载应用会删除这些数据和未保存的照片，相册中的照片不受影响。',
      },
      backups: {
        title: '备份',
        body: 'iPhone 备份会包含应用数据，例如现场和未保存的照片。在 Android 上，本应用不参与云备份。相册中的照片按你自己的照片备份设置处理。',
      },
      purchases: {
        title: '购买与广告',
        body: 'Plus 的付款由 {{vendor}} 处理，应用会向其商店查询你是否已购买，不会获取你的付款信息。免费版的广告是内置的自家广告，不收集任何信息。',
      },
    },
  },
  ko: {
    title: '개인정보 보호',
    summaryTitle: '저희는 사진을 볼 수 없습니다',
    summaryBody: '계정과 서버가 없으며, 사용 분석이나 추적도 하지 않습니다.',
    topics: {
      metadata: {
        title: '저장한 사진에는 GPS 위치가 들어갑니다',
        body: '위치가 확인되면 스탬프 내용과 관계없이 사진의 메타데이터에 기록됩니다. 날짜, 스탬프 문구, 카메라 기종도 함께 기록되며 파일을 받은 사람은 누구나 읽을 수 있습니다. 위치 없이 찍으려면 휴대폰 설정에서 이 앱의 위치 권한을 끄세요.',
      },
      location: {
        title: '위치 정보',
        body: '위치 권한은 선택 사항이며 백그라운드에서는 쓰지 않습니다. ‘$t(settings.streetAddress)’ 설정이 꺼져 있으면 휴대폰 안에서 시·군·구를 찾고, 앱이 위치를 밖으로 보내지 않습니다.',
      },
      streetAddress: {
        title: '도로명 주소 조회',
        body: '‘$t(settings.streetAddress)’ 설정을 켜면 주소를 찾기 위해 현재 위치와 스탬프를 넣을 사진의 위치가 휴대폰에서 {{vendor}}에 전송됩니다. 사진 자체는 전송되지 않습니다. 주소는 위치와 함께 최대 500개까지 휴대폰에 보관하며 30일 동안 다시 사용합니다.',
      },
      photos: {
        title: '내 사진',
        body: '앱은 앨범에 사진을 추가하기만 합니다. 직접 고른 사진만 읽으며 수정하거나 삭제하지 않습니다. 앱 안의 사본은 앨범에 저장된 뒤 다음 사진을 찍거나 앱을 다시 시작하면 삭제됩니다.',
      },
      storage: {
        title: '앱이 보관하는 정보',
        body: '설정, 현장과 그 위치, 마지막으로 현장을 확인한 위치와 시각, 최근 한 줄 메모, 보고서 작성자, 촬영 매수, Plus 상태를 휴대폰에 저장합니다. 보고서 PDF는 앱을 다시 시작할 때까지 보관합니다. 현장의 비고는 사진에 들어가지 않습니다. 앱을 삭제하면 이 정보와 저장되지 않은 사진은 지워지고, 앨범의 사진은 남습니다.',
      },
      backups: {
        title: '백업',
        body: 'iPhone 백업에는 현장, 저장되지 않은 사진 등 앱 데이터가 포함됩니다. Android에서는 클라우드 백업에서 제외됩니다. 앨범의 사진은 사용 중인 사진 백업 설정을 따릅니다.',
      },
      purchases: {
        title: '구매와 광고',
        body: 'Plus 결제는 {{vendor}}에서 처리하며, 앱은 구매 여부를 스토어에 확인합니다. 결제 정보는 앱에 전달되지 않습니다. 무료 버전의 광고는 앱에 내장된 자체 광고이며 아무것도 수집하지 않습니다.',
      },
    },
  },
});
