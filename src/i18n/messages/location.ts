import { defineMessages } from '../define-messages';

export const locationMessages = defineMessages({
  en: {
    allow: 'Allow location',
    fix: {
      label: 'GPS ±{{accuracyM}} m',
      title: 'Location found',
      body: 'The number shows how far off the position may be. It improves outdoors.',
    },
    searching: {
      label: 'Locating…',
      title: 'Finding your location',
      body: 'You can shoot now. The address appears once your location is found.',
    },
    none: {
      label: 'No GPS',
      title: 'No location signal',
      body: 'Photos still get the date and time. For the address, go outdoors or near a window.',
    },
    undetermined: {
      label: 'Location off',
      title: 'Stamping the date only',
      body: 'Allow location to add the address to your photos.',
    },
    denied: {
      label: 'Location off',
      title: 'Stamping the date only',
      body: 'Allow location in Settings to add the address to your photos.',
    },
    approximate: {
      label: 'Approximate',
      title: 'Precise location is off',
      body: 'A rough position could give the wrong address, so it isn’t stamped.',
    },
    servicesOff: {
      label: 'Location off',
      title: 'Your phone’s location is off',
      body: 'Turn on location services to add the address to your photos.',
    },
  },
  ja: {
    allow: '位置情報を許可',
    fix: {
      label: 'GPS ±{{accuracyM}} m',
      title: '現在地を取得しました',
      body: '数字は位置の誤差の目安です。屋外では精度が上がります。',
    },
    searching: {
      label: '測位中…',
      title: '現在地を取得しています',
      body: 'このまま撮影できます。現在地がわかると住所が表示されます。',
    },
    none: {
      label: 'GPSなし',
      title: '現在地を取得できません',
      body: '日時は入ります。住所を入れるには、屋外や窓の近くに移動してください。',
    },
    undetermined: {
      label: '位置情報オフ',
      title: '日時のみスタンプします',
      body: '位置情報を許可すると、写真に住所が入ります。',
    },
    denied: {
      label: '位置情報オフ',
      title: '日時のみスタンプします',
      body: '「設定」で位置情報を許可すると、写真に住所が入ります。',
    },
    approximate: {
      label: 'おおよその位置',
      title: '正確な位置情報がオフです',
      body: 'おおよその位置では住所を誤るおそれがあるため、現在地は入れません。',
    },
    servicesOff: {
      label: '位置情報オフ',
      title: '端末の位置情報がオフです',
      body: '位置情報サービスをオンにすると、写真に住所が入ります。',
    },
  },
  'zh-Hans': {
    allow: '允许定位',
    fix: {
      label: 'GPS ±{{accuracyM}} 米',
      title: '已定位',
      body: '数字表示位置可能的误差，在室外会更准确。',
    },
    searching: {
      label: '定位中…',
      title: '正在定位',
      body: '现在就可以拍摄，定位成功后会显示地址。',
    },
    none: {
      label: '无 GPS 信号',
      title: '没有定位信号',
      body: '照片仍会显示日期和时间。如需地址，请到室外或窗边。',
    },
    undetermined: {
      label: '定位未开启',
      title: '仅添加日期和时间',
      body: '允许定位后，照片会加上地址。',
    },
    denied: {
      label: '定位未开启',
      title: '仅添加日期和时间',
      body: '在“设置”中允许定位后，照片会加上地址。',
    },
    approximate: {
      label: '大致位置',
      title: '精确位置未开启',
      body: '大致位置可能得出错误的地址，因此不会加到照片上。',
    },
    servicesOff: {
      label: '定位未开启',
      title: '手机的定位服务已关闭',
      body: '开启定位服务后，照片会加上地址。',
    },
  },
  ko: {
    allow: '위치 허용',
    fix: {
      label: 'GPS ±{{accuracyM}} m',
      title: '위치를 찾았습니다',
      body: '숫자는 위치의 오차 범위입니다. 실외에서는 더 정확해집니다.',
    },
    searching: {
      label: '위치 찾는 중…',
      title: '위치를 찾고 있습니다',
      body: '지금 촬영해도 됩니다. 위치를 찾으면 주소가 표시됩니다.',
    },
    none: {
      label: 'GPS 없음',
      title: '위치 신호가 없습니다',
      body: '날짜와 시간은 찍힙니다. 주소를 넣으려면 실외나 창가로 이동하세요.',
    },
    undetermined: {
      label: '위치 꺼짐',
      title: '날짜와 시간만 찍힙니다',
      body: '위치를 허용하면 사진에 주소가 찍힙니다.',
    },
    denied: {
      label: '위치 꺼짐',
      title: '날짜와 시간만 찍힙니다',
      body: '설정에서 위치를 허용하면 사진에 주소가 찍힙니다.',
    },
    approximate: {
      label: '대략적인 위치',
      title: '정확한 위치가 꺼져 있습니다',
      body: '대략적인 위치로는 주소가 틀릴 수 있어 사진에 넣지 않습니다.',
    },
    servicesOff: {
      label: '위치 꺼짐',
      title: '휴대폰의 위치가 꺼져 있습니다',
      body: '위치 서비스를 켜면 사진에 주소가 찍힙니다.',
    },
  },
});
