import { defineMessages } from '../define-messages';

/** `$t(key)` quotes a control's label, so that Help follows a change of that label. */
export const helpMessages = defineMessages({
  en: {
    title: 'Help',
    sections: {
      camera: 'Taking photos',
      stamp: 'The stamp',
      sites: 'Sites',
      library: 'After the job',
      app: 'The app',
    },
    topics: {
      shooting: {
        title: 'Take and share a photo',
        body: 'The stamp in the viewfinder is the stamp you get. Hold the phone any way: it stays upright.\nPress the shutter, and the photo is saved to your library. Pinch the preview to check it, or tap “$t(common.share)” to send it.\nFor smaller files, change “$t(settings.quality)” in Settings.',
      },
      zoom: {
        title: 'Zoom, flash and front camera',
        body: 'Pinch the viewfinder to zoom. With one hand, tap the magnifier: it zooms in steps, then resets.\nThe button at the top left switches the flash between off, auto, on and flashlight.\nThe button to the right of the shutter switches cameras.',
      },
      keepShooting: {
        title: 'Shoot without the preview',
        body: 'With Plus, turn on “$t(settings.keepShooting)” in Settings. You stay on the camera while your photos are saved.\nThe thumbnail shows your last photo and how many are still saving. Tap it to open the photo.',
      },
      unsaved: {
        title: 'A photo wasn’t saved',
        body: 'If your phone is full or photo access is off, the app keeps the photo, and the camera shows how many are waiting.\nFree up space or allow access, then tap that notice to retry. Each photo keeps its original time and place.\nDon’t delete the app until they are saved.',
      },
      stamp: {
        title: 'Change the stamp',
        body: 'In Settings, choose the date alone or with the address, and how the date is written. The sample at the top shows the result.\nPlus adds GPS coordinates, any corner, three sizes and three colors.\nThe time comes from your phone’s clock.',
      },
      customLine: {
        title: 'Add your own line',
        body: 'With Plus, tap the T above the shutter and type up to 40 characters. The line stays on every photo until you change it.\nYour last eight lines are one tap away. To remove the line, tap “$t(customLine.clear)”, then “$t(common.done)”.',
      },
      address: {
        title: 'Get the street address',
        body: 'The app finds your city on the phone, with no signal needed. For the street, turn on “$t(settings.streetAddress)” in Settings. Looking up a new street needs a connection.\n“Near” means that the app isn’t certain, as at the edge of a town. For an exact address, type it into your site.',
      },
      noAddress: {
        title: 'The address is missing',
        body: 'Tap the location status at the top of the camera to see why. The app needs precise location, and a GPS signal that can be weak indoors.\nYou can always shoot: the photo gets the date instead of an old or rough position.\nIndoors, use a site with its own address.',
      },
      sites: {
        title: 'Add and switch sites',
        body: 'Tap the site button above the shutter, then “$t(presets.add)”. The name heads the stamp, and an address you type replaces the GPS address. The note is never stamped.\nTap a site to switch to it, or its three dots to edit or delete it.\nThe free version includes one site. Plus has no limit.',
      },
      wrongSite: {
        title: 'Why am I asked about my site?',
        body: 'A site remembers where you took its first photo with GPS. When you are over 500 m away, the camera asks, once per visit.\nSwitch to a nearby site, use no site, or tap “$t(capture.wrongSite.moveSite)”. The app never switches by itself.',
      },
      retroStamp: {
        title: 'Stamp photos you already took',
        body: 'With Plus, tap the button to the left of the shutter and choose up to 100 photos. Each gets its own date and place, which you can edit. If a photo has no date, you enter one.\nStamped copies are saved as new photos. Originals never change.\nAndroid’s photo picker removes GPS. Use “$t(retroStamp.chooseFiles)” to keep it.',
      },
      report: {
        title: 'Make a photo report',
        body: 'With Plus, tap the document at the top of the camera and choose up to 100 photos. Photos from this app bring their date, site, address and custom line.\nAdd a title and captions, choose 2, 3 or 6 photos a page, and tap “$t(report.sharePdf)”.',
      },
      plus: {
        title: 'Buy or restore Plus',
        body: 'Plus is one payment, with no subscription. It unlocks every feature and removes the ads, and the watermark from new photos.\nOn a new phone, sign in to the same store account and tap “$t(plus.restore)” in Settings. A purchase doesn’t move between iPhone and Android.',
      },
      language: {
        title: 'Change the language',
        body: 'The app follows your phone: English, Japanese, Simplified Chinese or Korean. Tap “$t(settings.language)” in Settings to open the phone’s setting.',
      },
    },
  },
  ja: {
    title: 'ヘルプ',
    sections: {
      camera: '撮影',
      stamp: 'スタンプ',
      sites: '現場',
      library: '作業のあとに',
      app: 'アプリについて',
    },
    topics: {
      shooting: {
        title: '撮影して共有する',
        body: '画面に見えているスタンプがそのまま写真に入ります。縦でも横でも、文字は正しい向きになります。\nシャッターを押すとライブラリに保存されます。プレビューはピンチで拡大でき、「$t(common.share)」から送れます。\n容量を抑えるには、設定の「$t(settings.quality)」を変更します。',
      },
      zoom: {
        title: 'ズームとフラッシュ',
        body: '画面をピンチするとズームします。片手のときは虫眼鏡をタップすると段階的に拡大し、最後に元へ戻ります。\n左上のボタンで、フラッシュをオフ、自動、オン、ライト点灯に切り替えます。\nシャッターの右のボタンでカメラを切り替えます。',
      },
      keepShooting: {
        title: 'プレビューなしで続けて撮る',
        body: 'Plusでは、設定の「$t(settings.keepShooting)」をオンにすると、保存を待たずに撮り続けられます。\nサムネイルに直前の写真と保存中の枚数が表示され、タップすると写真が開きます。',
      },
      unsaved: {
        title: '写真が保存されないとき',
        body: '空き容量が足りないときや写真へのアクセスがオフのときは、写真をアプリ内に保管し、カメラ画面に枚数を表示します。\n容量を空けるかアクセスを許可してから、その表示をタップして再試行してください。日時と場所は撮影時のままです。\n保存が済むまでアプリを削除しないでください。',
      },
      stamp: {
        title: 'スタンプを変更する',
        body: '設定で、日時のみか住所付きか、また日時の表記を選べます。仕上がりは上の見本で確認できます。\nPlusではGPS座標を入れられ、位置（四隅）、サイズ（3段階）、文字色（3色）も選べます。\n時刻は端末の時計に従います。',
      },
      customLine: {
        title: 'ひとことメモを入れる',
        body: 'Plusでは、シャッターの上の「T」をタップして40文字まで入力できます。変更するまで、すべての写真に入ります。\n最近の8件はワンタップで選べます。メモを外すには「$t(customLine.clear)」、「$t(common.done)」の順にタップします。',
      },
      address: {
        title: '番地まで住所を入れる',
        body: '市区町村は端末内で調べるため、圏外でも入ります。番地まで入れるには、設定の「$t(settings.streetAddress)」をオンにします。初めての場所では通信が必要です。\n市区町村の境界付近など、確実でないときは「付近」が付きます。決まった住所を入れるには、現場に住所を登録してください。',
      },
      noAddress: {
        title: '住所が入らないとき',
        body: 'カメラ画面の上にある位置情報の表示をタップすると、理由がわかります。正確な位置情報の許可とGPSの電波が必要で、屋内では届きにくいことがあります。\nその場合も撮影はできます。古い位置や大まかな位置は使わず、日時を入れます。\n屋内では、住所を登録した現場を使うと確実です。',
      },
      sites: {
        title: '現場を登録する・切り替える',
        body: 'シャッターの上の現場ボタンから「$t(presets.add)」をタップします。現場名はスタンプの先頭に、入力した住所はGPSの住所の代わりに入ります。備考は写真に入りません。\n現場をタップすると切り替わり、「…」から編集や削除ができます。\n無料版は1件、Plusは無制限です。',
      },
      wrongSite: {
        title: '現場を確認されるのはなぜ？',
        body: '現場ごとに、GPS付きで最初に撮影した場所を覚えています。そこから500 m以上離れると、訪問ごとに1回だけ確認します。\n近くの現場、「$t(capture.wrongSite.selectNone)」、「$t(capture.wrongSite.moveSite)」から選んでください。自動で切り替わることはありません。',
      },
      retroStamp: {
        title: '撮影済みの写真にスタンプを入れる',
        body: 'Plusでは、シャッターの左のボタンから100枚まで選べます。写真ごとの撮影日時と場所が入り、編集もできます。日時のない写真は手で入力します。\n新しい写真として保存され、元の写真は変わりません。\nAndroidの写真選択ではGPS情報が取り除かれます。残すには「$t(retroStamp.chooseFiles)」を使ってください。',
      },
      report: {
        title: '写真報告書を作る',
        body: 'Plusでは、カメラ画面の上の書類ボタンから100枚まで選べます。このアプリの写真は、日時、現場、住所、ひとことメモが自動で入ります。\nタイトルと説明を入れ、1ページの枚数（2・3・6枚）を選んで「$t(report.sharePdf)」をタップします。',
      },
      plus: {
        title: 'Plusの購入と復元',
        body: 'Plusは買い切りで、月額料金はありません。すべての機能が使え、広告と、以後の写真の透かしがなくなります。\n機種変更のあとは、同じストアアカウントで設定の「$t(plus.restore)」をタップします。iPhoneとAndroidの間では引き継げません。',
      },
      language: {
        title: '言語を変更する',
        body: '端末の言語に合わせて、日本語、英語、簡体字中国語、韓国語で表示します。設定の「$t(settings.language)」から端末の設定を開けます。',
      },
    },
  },
  'zh-Hans': {
    title: '帮助',
    sections: {
      camera: '拍照',
      stamp: '时间戳',
      sites: '现场',
      library: '收工之后',
      app: '关于应用',
    },
    topics: {
      shooting: {
        title: '拍照并分享',
        body: '取景框里的时间戳就是照片上的效果。横拍竖拍，文字都是正的。\n按下快门，照片就会存入相册。双指缩放可查看预览细节，点“$t(common.share)”即可发送。\n想让文件更小，可在设置中更改“$t(settings.quality)”。',
      },
      zoom: {
        title: '变焦、闪光灯和前置摄像头',
        body: '在取景框上双指缩放即可变焦。单手操作时点放大镜，会逐级放大，最后还原。\n左上角的按钮可在关、自动、开和常亮之间切换闪光灯。\n快门右侧的按钮用于切换摄像头。',
      },
      keepShooting: {
        title: '跳过预览连续拍',
        body: '使用 Plus 时，在设置中开启“$t(settings.keepShooting)”，不用等保存就能接着拍。\n缩略图会显示上一张照片和正在保存的张数，点一下即可打开。',
      },
      unsaved: {
        title: '照片没有保存',
        body: '手机空间不足或未允许保存到相册时，照片会留在应用里，相机界面会显示未保存的张数。\n清理空间或开启权限后，点该提示即可重试。时间和地点仍是拍摄时的。\n保存完成前请不要卸载应用。',
      },
      stamp: {
        title: '更改时间戳',
        body: '在设置中可选择只显示日期或同时显示地址，还可更改日期格式。顶部的样图会显示效果。\nPlus 还可加入 GPS 坐标，并提供四个位置、三种大小和三种颜色。\n时间以手机时钟为准。',
      },
      customLine: {
        title: '添加自定义文字',
        body: '使用 Plus 时，点快门上方的 T，最多可输入 40 个字符。更改之前，每张照片都会带上这行文字。\n最近用过的 8 条可一键选用。要去掉文字，先点“$t(customLine.clear)”，再点“$t(common.done)”。',
      },
      address: {
        title: '显示街道地址',
        body: '应用在手机本地查找城市，没有网络也能用。如需显示街道，请在设置中开启“$t(settings.streetAddress)”，查询新地点时需要联网。\n在城市交界处等无法确定的地方，地址会带“附近”二字。要显示确切地址，请在现场中填写。',
      },
      noAddress: {
        title: '没有显示地址',
        body: '点相机顶部的定位状态可查看原因。应用需要精确位置权限和 GPS 信号，室内信号可能较弱。\n这时仍可拍照：照片会印上日期，不会使用过时或粗略的位置。\n在室内，建议选用已填写地址的现场。',
      },
      sites: {
        title: '添加和切换现场',
        body: '点快门上方的现场按钮，再点“$t(presets.add)”。名称显示在时间戳第一行，填写的地址会代替 GPS 地址，备注不会印在照片上。\n点现场即可切换，点“…”可编辑或删除。\n免费版可保存 1 个现场，Plus 不限数量。',
      },
      wrongSite: {
        title: '为什么会让我确认现场？',
        body: '每个现场会记住第一张带 GPS 的照片的拍摄位置。离开超过 500 米时，相机会提醒你，每到一处只提醒一次。\n你可以切换到附近的现场、不选现场，或点“$t(capture.wrongSite.moveSite)”。应用不会自动切换。',
      },
      retroStamp: {
        title: '为已有照片加时间戳',
        body: '使用 Plus 时，点快门左侧的按钮，最多可选 100 张。每张照片使用各自的拍摄时间和地点，也可以修改。没有日期的照片需要手动填写。\n结果会另存为新照片，原图不变。\nAndroid 的照片选择器会移除 GPS，用“$t(retroStamp.chooseFiles)”可以保留。',
      },
      report: {
        title: '制作照片报告',
        body: '使用 Plus 时，点相机顶部的文档按钮，最多可选 100 张。本应用的照片会自动带上日期、现场、地址和自定义文字。\n填写标题和说明，选择每页 2、3 或 6 张，再点“$t(report.sharePdf)”。',
      },
      plus: {
        title: '购买或恢复 Plus',
        body: 'Plus 一次买断，无需订阅。可解锁全部功能，并去除广告和之后所拍照片的水印。\n换手机后，登录同一商店账号，在设置中点“$t(plus.restore)”。iPhone 与 Android 之间不能通用。',
      },
      language: {
        title: '更改语言',
        body: '应用跟随手机语言，支持简体中文、英语、日语和韩语。在设置中点“$t(settings.language)”即可打开系统设置。',
      },
    },
  },
  ko: {
    title: '도움말',
    sections: {
      camera: '촬영',
      stamp: '스탬프',
      sites: '현장',
      library: '작업을 마친 뒤',
      app: '앱 정보',
    },
    topics: {
      shooting: {
        title: '사진 찍고 공유하기',
        body: '화면에 보이는 스탬프가 그대로 사진에 찍힙니다. 휴대폰을 어느 방향으로 들어도 글자는 똑바로 들어갑니다.\n셔터를 누르면 앨범에 저장됩니다. 미리보기는 두 손가락으로 확대할 수 있고, ‘$t(common.share)’ 버튼으로 보낼 수 있습니다.\n용량을 줄이려면 설정의 ‘$t(settings.quality)’에서 바꾸세요.',
      },
      zoom: {
        title: '줌, 플래시, 전면 카메라',
        body: '화면을 두 손가락으로 벌리면 확대됩니다. 한 손으로는 돋보기를 누르세요. 단계별로 확대된 뒤 원래대로 돌아옵니다.\n왼쪽 위 버튼으로 플래시를 끔, 자동, 켬, 손전등으로 바꿉니다.\n셔터 오른쪽 버튼으로 카메라를 전환합니다.',
      },
      keepShooting: {
        title: '미리보기 없이 계속 찍기',
        body: 'Plus에서는 설정의 ‘$t(settings.keepShooting)’ 기능을 켜면 저장을 기다리지 않고 계속 찍을 수 있습니다.\n썸네일에 마지막 사진과 저장 중인 매수가 표시되며, 누르면 사진이 열립니다.',
      },
      unsaved: {
        title: '사진이 저장되지 않을 때',
        body: '저장 공간이 부족하거나 사진 권한이 꺼져 있으면 사진을 앱에 보관하고 카메라 화면에 매수를 표시합니다.\n공간을 확보하거나 권한을 허용한 뒤 그 알림을 눌러 다시 시도하세요. 시간과 장소는 촬영 당시 그대로입니다.\n저장이 끝나기 전에는 앱을 삭제하지 마세요.',
      },
      stamp: {
        title: '스탬프 바꾸기',
        body: '설정에서 날짜만 넣을지 주소도 넣을지, 날짜를 어떻게 표기할지 고를 수 있습니다. 결과는 위쪽 견본에서 확인하세요.\nPlus에서는 GPS 좌표를 넣고 위치 4곳, 크기 3단계, 색상 3가지 중에서 고를 수 있습니다.\n시간은 휴대폰 시계를 따릅니다.',
      },
      customLine: {
        title: '한 줄 메모 넣기',
        body: 'Plus에서는 셔터 위의 T를 눌러 40자까지 입력할 수 있습니다. 바꾸기 전까지 모든 사진에 들어갑니다.\n최근 메모 8개는 한 번만 눌러 고를 수 있습니다. 메모를 빼려면 ‘$t(customLine.clear)’, ‘$t(common.done)’ 순서로 누르세요.',
      },
      address: {
        title: '도로명 주소 넣기',
        body: '시·군·구는 휴대폰 안에서 찾으므로 통신이 안 돼도 표시됩니다. 도로명까지 넣으려면 설정의 ‘$t(settings.streetAddress)’ 기능을 켜세요. 처음 가는 곳에서는 인터넷 연결이 필요합니다.\n경계 지역처럼 확실하지 않은 곳에는 ‘부근’이 붙습니다. 정확한 주소를 넣으려면 현장에 주소를 입력하세요.',
      },
      noAddress: {
        title: '주소가 나오지 않을 때',
        body: '카메라 위쪽의 위치 상태를 누르면 이유를 알 수 있습니다. 정확한 위치 권한과 GPS 신호가 필요하며, 실내에서는 신호가 약할 수 있습니다.\n그래도 촬영은 됩니다. 오래되었거나 부정확한 위치는 쓰지 않고 날짜를 넣습니다.\n실내에서는 주소를 입력해 둔 현장을 사용하세요.',
      },
      sites: {
        title: '현장 추가하고 바꾸기',
        body: '셔터 위의 현장 버튼을 누른 뒤 ‘$t(presets.add)’ 버튼을 누르세요. 현장명은 스탬프 첫 줄에, 입력한 주소는 GPS 주소 대신 들어갑니다. 비고는 찍히지 않습니다.\n현장을 누르면 바로 바뀌고, ‘…’에서 수정하거나 삭제할 수 있습니다.\n무료 버전은 1개, Plus는 제한이 없습니다.',
      },
      wrongSite: {
        title: '왜 현장이 맞는지 묻나요?',
        body: '현장마다 GPS가 있는 첫 사진을 찍은 곳을 기억합니다. 그곳에서 500m 넘게 떨어지면 방문할 때마다 한 번만 묻습니다.\n가까운 현장, ‘$t(capture.wrongSite.selectNone)’, ‘$t(capture.wrongSite.moveSite)’ 중에서 고르세요. 앱이 스스로 현장을 바꾸지는 않습니다.',
      },
      retroStamp: {
        title: '기존 사진에 스탬프 넣기',
        body: 'Plus에서는 셔터 왼쪽 버튼을 눌러 100장까지 고를 수 있습니다. 사진마다 촬영 일시와 장소가 들어가며 수정도 됩니다. 날짜가 없는 사진은 직접 입력합니다.\n새 사진으로 저장되며 원본은 바뀌지 않습니다.\nAndroid 사진 선택 도구는 GPS를 지웁니다. 유지하려면 ‘$t(retroStamp.chooseFiles)’ 버튼을 사용하세요.',
      },
      report: {
        title: '사진 보고서 만들기',
        body: 'Plus에서는 카메라 위쪽의 문서 버튼을 눌러 100장까지 고를 수 있습니다. 이 앱의 사진은 날짜, 현장, 주소, 한 줄 메모가 자동으로 들어갑니다.\n제목과 설명을 넣고 한 쪽에 2, 3, 6장 중에서 고른 뒤 ‘$t(report.sharePdf)’ 버튼을 누르세요.',
      },
      plus: {
        title: 'Plus 구매와 복원',
        body: 'Plus는 구독 없이 한 번만 결제합니다. 모든 기능이 열리고, 광고와 새로 찍는 사진의 워터마크가 없어집니다.\n새 휴대폰에서는 같은 스토어 계정으로 로그인한 뒤 설정에서 ‘$t(plus.restore)’ 버튼을 누르세요. iPhone과 Android 사이에서는 이전되지 않습니다.',
      },
      language: {
        title: '언어 바꾸기',
        body: '휴대폰 언어에 따라 한국어, 영어, 일본어, 중국어 간체로 표시됩니다. 설정의 ‘$t(settings.language)’에서 휴대폰 설정을 열 수 있습니다.',
      },
    },
  },
});
