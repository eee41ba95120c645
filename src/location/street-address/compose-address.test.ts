import { createAddressParts } from '@test/create-address-parts';

import { formatStreetAddress } from './format-street-address';

describe('formatStreetAddress with separate fields (iOS)', () => {
  it.each([
    [
      'a US address',
      {
        isoCountryCode: 'US',
        region: 'OR',
        subregion: 'Multnomah',
        city: 'Portland',
        district: 'Pearl',
        street: 'NW 10th Ave',
        streetNumber: '1100',
        postalCode: '97209',
      },
      '1100 NW 10th Ave, Portland, OR',
    ],
    [
      'a British address',
      {
        isoCountryCode: 'GB',
        region: 'England',
        city: 'Leeds',
        street: 'Park Row',
        streetNumber: '12',
      },
      '12 Park Row, Leeds',
    ],
    [
      'a German address',
      {
        isoCountryCode: 'DE',
        region: 'Bayern',
        city: 'München',
        street: 'Tal',
        streetNumber: '7a',
      },
      'Tal 7a, München',
    ],
    [
      'a French address',
      { isoCountryCode: 'FR', city: 'Lyon', street: 'Rue Mercière', streetNumber: '8' },
      '8 Rue Mercière, Lyon',
    ],
    [
      'a Brazilian address',
      {
        isoCountryCode: 'BR',
        region: 'SP',
        city: 'Santos',
        district: 'Centro',
        street: 'Rua XV',
        streetNumber: '95',
      },
      'Rua XV, 95, Centro, Santos, SP',
    ],
    [
      'the street line in the order of name',
      {
        isoCountryCode: 'JM',
        city: 'Kingston',
        street: 'Hope Road',
        streetNumber: '56',
        name: '56 Hope Road',
      },
      '56 Hope Road, Kingston',
    ],
    [
      'a street without its point of interest',
      { isoCountryCode: 'US', region: 'TX', city: 'Waco', street: 'Elm Ave', name: 'Elm Ave Cafe' },
      'Elm Ave, Waco, TX',
    ],
    [
      'a county in place of a missing city',
      { isoCountryCode: 'US', region: 'MT', subregion: 'Glacier County', street: 'US-89' },
      'US-89, Glacier County, MT',
    ],
    [
      'a Japanese district once',
      {
        isoCountryCode: 'JP',
        region: '東京都',
        city: '千代田区',
        district: '丸の内',
        street: '丸の内 １丁目',
        streetNumber: '９−１',
        name: '東京駅',
      },
      '東京都千代田区丸の内1丁目9-1',
    ],
    [
      'a Japanese county',
      {
        isoCountryCode: 'JP',
        region: '長野県',
        subregion: '北佐久郡',
        city: '軽井沢町',
        district: '長倉',
        streetNumber: '2381',
      },
      '長野県北佐久郡軽井沢町長倉2381',
    ],
    [
      'a Japanese block that only name has',
      {
        isoCountryCode: 'JP',
        region: '大阪府',
        city: '堺市堺区',
        district: '戎島町',
        name: '戎島町3丁目22',
      },
      '大阪府堺市堺区戎島町3丁目22',
    ],
    [
      'adjacent Japanese numbers with a hyphen',
      { isoCountryCode: 'JP', region: '東京都', city: '港区', street: '芝5', streetNumber: '33' },
      '東京都港区芝5-33',
    ],
    [
      'a Japanese address in English',
      {
        isoCountryCode: 'JP',
        region: 'Tokyo',
        city: 'Minato',
        district: 'Shiba',
        street: 'Shiba 5-Chōme',
        streetNumber: '33',
      },
      '33 Shiba 5-Chōme, Minato, Tokyo',
    ],
    [
      'a US address in Japanese',
      {
        isoCountryCode: 'US',
        region: 'OR',
        city: 'ポートランド',
        street: 'NW 10th Ave',
        streetNumber: '1100',
      },
      '1100 NW 10th Ave, ポートランド, OR',
    ],
    [
      'a Chinese municipality once',
      {
        isoCountryCode: 'CN',
        region: '北京市',
        city: '北京市',
        district: '朝阳区',
        street: '建国路',
        streetNumber: '87号',
      },
      '北京市朝阳区建国路87号',
    ],
    [
      'a Korean road name address',
      {
        isoCountryCode: 'KR',
        region: '경기도',
        city: '성남시',
        district: '백현동',
        street: '판교역로',
        streetNumber: '160',
      },
      '경기도 성남시 판교역로 160',
    ],
    [
      'a Korean lot address',
      {
        isoCountryCode: 'KR',
        region: '서울특별시',
        city: '서울특별시',
        district: '역삼동',
        street: '역삼동',
        streetNumber: '737',
      },
      '서울특별시 역삼동 737',
    ],
  ])('formats %s', (_name, parts, expected) => {
    expect(formatStreetAddress(createAddressParts(parts))).toBe(expected);
  });

  it.each([
    [
      'a city',
      { isoCountryCode: 'US', region: 'OR', city: 'Portland', name: '97209', postalCode: '97209' },
    ],
    [
      'a district',
      { isoCountryCode: 'JP', region: '東京都', city: '港区', district: '芝', name: '芝' },
    ],
    ['a blank street', { isoCountryCode: 'US', city: 'Portland', street: ' ' }],
    ['an ocean', { name: 'North Atlantic Ocean' }],
  ])('returns null for %s', (_name, parts) => {
    expect(formatStreetAddress(createAddressParts(parts))).toBeNull();
  });
});
