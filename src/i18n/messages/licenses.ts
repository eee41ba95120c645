import { defineMessages } from '../define-messages';

export const licensesMessages = defineMessages({
  en: {
    title: 'Licenses',
    data: 'Address data',
    dataFootnote:
      'We filtered, joined and simplified these sources. The resulting database is offered under the Open Database License 1.0.',
    fonts: 'Fonts and icons',
    photos: 'Sample photos',
    software: 'Software',
    libraries: 'All libraries and license texts',
    search: 'Search libraries',
    noLicenseFile:
      'This package states the {{license}} license and has no license file of its own.',
  },
  ja: {
    title: 'ライセンス',
    data: '住所データ',
    dataFootnote:
      'これらのデータを抽出、結合、簡略化して使用しています。作成したデータベースはOpen Database License 1.0で提供されます。',
    fonts: 'フォントとアイコン',
    photos: 'サンプル写真',
    software: 'ソフトウェア',
    libraries: 'ライブラリとライセンス全文',
    search: 'ライブラリを検索',
    noLicenseFile:
      'このパッケージのライセンスは{{license}}です。個別のライセンス文書はありません。',
  },
  'zh-Hans': {
    title: '许可',
    data: '地址数据',
    dataFootnote:
      '我们对这些数据进行了筛选、合并和简化。由此生成的数据库按 Open Database License 1.0 提供。',
    fonts: '字体与图标',
    photos: '示例照片',
    software: '软件',
    libraries: '全部开源库及许可全文',
    search: '搜索开源库',
    noLicenseFile: '此软件包声明采用 {{license}} 许可，未附带单独的许可文件。',
  },
  ko: {
    title: '라이선스',
    data: '주소 데이터',
    dataFootnote:
      '위 자료를 선별, 결합, 단순화하여 사용합니다. 만들어진 데이터베이스는 Open Database License 1.0에 따라 제공됩니다.',
    fonts: '글꼴과 아이콘',
    photos: '예시 사진',
    software: '소프트웨어',
    libraries: '라이브러리와 라이선스 전문',
    search: '라이브러리 검색',
    noLicenseFile: '이 패키지는 {{license}} 라이선스를 따르며 별도의 라이선스 파일은 없습니다.',
  },
});
