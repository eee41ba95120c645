import { createAddressParts } from '@test/create-address-parts';

import { formatStreetAddress } from './format-street-address';

describe('formatStreetAddress with formattedAddress (Android)', () => {
  it.each([
    [
      'an abbreviated country and the postal code',
      {
        country: 'United States',
        postalCode: '97209',
        street: 'Oak Street',
        formattedAddress: '11 Oak St, Portland, OR 97209, USA',
      },
      '11 Oak St, Portland, OR',
    ],
    [
      'a postcode, but not its post town',
      {
        postalCode: 'LS1 5HD',
        street: 'Park Row',
        formattedAddress: '12 Park Row, Leeds LS1 5HD, UK',
      },
      '12 Park Row, Leeds',
    ],
    [
      'a postal code before the city',
      {
        country: 'Deutschland',
        postalCode: '80331',
        street: 'Tal',
        formattedAddress: 'Tal 7, 80331 München, Deutschland',
      },
      'Tal 7, München',
    ],
    [
      'a postal code in its own segment',
      {
        country: 'Brasil',
        postalCode: '11010-151',
        street: 'Rua XV',
        formattedAddress: 'Rua XV, 95, Santos - SP, 11010-151, Brasil',
      },
      'Rua XV, 95, Santos - SP',
    ],
    [
      'a postal code, but not an equal house number',
      {
        country: 'Australia',
        postalCode: '2000',
        streetNumber: '2000',
        formattedAddress: '2000 Kent St, Sydney NSW 2000, Australia',
      },
      '2000 Kent St, Sydney NSW',
    ],
    [
      'the country, but not a street named after it',
      {
        country: 'Canada',
        street: 'Canada Place',
        formattedAddress: 'Canada Pl, Vancouver, BC, Canada',
      },
      'Canada Pl, Vancouver, BC',
    ],
    [
      'a country in Chinese after a US address',
      {
        country: '美国',
        postalCode: '97209',
        streetNumber: '11',
        formattedAddress: '11 Oak St, Portland, OR 97209美国',
      },
      '11 Oak St, Portland, OR',
    ],
    [
      'a Japanese postal code and building',
      {
        isoCountryCode: 'JP',
        country: '日本',
        postalCode: '108-0014',
        region: '東京都',
        city: '港区',
        streetNumber: '３３',
        formattedAddress: '日本、〒108-0014 東京都港区芝５丁目３３−１ 芝ビル 2F',
      },
      '東京都港区芝5丁目33-1',
    ],
    [
      'a Japanese postal code in English',
      {
        isoCountryCode: 'JP',
        country: 'Japan',
        postalCode: '108-0014',
        region: 'Tokyo',
        city: 'Minato City',
        name: '1',
        formattedAddress: '5-chōme-33-1 Shiba, Minato City, Tokyo 108-0014, Japan',
      },
      '5-chōme-33-1 Shiba, Minato City, Tokyo',
    ],
    [
      'a labeled Chinese postal code',
      {
        country: '中国',
        postalCode: '518000',
        street: '福中三路',
        formattedAddress: '中国广东省深圳市福田区福中三路 邮政编码: 518000',
      },
      '广东省深圳市福田区福中三路',
    ],
    [
      'the nearby places of a Chinese phone',
      {
        isoCountryCode: 'CN',
        region: '北京市',
        city: '北京市',
        street: '建国路',
        formattedAddress: '北京市朝阳区建国路87号, 华贸中心, 中国银行',
      },
      '北京市朝阳区建国路87号',
    ],
    [
      'a leading Taiwanese postal code',
      {
        country: '台灣',
        postalCode: '110',
        street: '松仁路',
        formattedAddress: '110台灣台北市信義區松仁路110號',
      },
      '台北市信義區松仁路110號',
    ],
    [
      'the country before a Korean address',
      {
        country: '대한민국',
        name: '１６０',
        formattedAddress: '대한민국 경기도 성남시 분당구 판교역로 160',
      },
      '경기도 성남시 분당구 판교역로 160',
    ],
    [
      'a plus code',
      { street: 'MG Road', name: '7JQ2+4F', formattedAddress: '7JQ2+4F, MG Road, Pune' },
      'MG Road, Pune',
    ],
    [
      'a business',
      { street: 'MG Road', name: 'Corner Cafe', formattedAddress: 'Corner Cafe, MG Road, Pune' },
      'MG Road, Pune',
    ],
    [
      'a repeated area',
      { name: '14 B', formattedAddress: '14 B, Rohini, Delhi, Delhi' },
      '14 B, Rohini, Delhi',
    ],
  ])('removes %s', (_name, parts, expected) => {
    expect(formatStreetAddress(createAddressParts(parts))).toBe(expected);
  });

  it('keeps a name that is the abbreviated street', () => {
    const formattedAddress = 'Oak St, Portland, OR';
    const parts = createAddressParts({ name: 'Oak St', street: 'Oak Street', formattedAddress });

    expect(formatStreetAddress(parts)).toBe(formattedAddress);
  });

  it('accepts a Chinese village without a street', () => {
    const formattedAddress = '安徽省黄山市黟县宏村镇塔川村';
    const parts = createAddressParts({
      isoCountryCode: 'CN',
      name: '宏村镇塔川村',
      formattedAddress,
    });

    expect(formatStreetAddress(parts)).toBe(formattedAddress);
  });

  it.each([
    ['a plus code', { name: '7JQ2+4F', city: 'Pune', formattedAddress: '7JQ2+4F Pune, India' }],
    [
      'an unnamed road',
      {
        name: 'Unnamed Road',
        street: 'Unnamed Road',
        formattedAddress: 'Unnamed Road, Pune, India',
      },
    ],
    [
      'a postal code',
      {
        name: '11010-151',
        postalCode: '11010-151',
        formattedAddress: 'Santos - SP, 11010-151, Brasil',
      },
    ],
    [
      'a city',
      {
        isoCountryCode: 'CN',
        name: '深圳市',
        city: '深圳市',
        formattedAddress: '中国广东省深圳市',
      },
    ],
  ])('returns null for %s', (_name, parts) => {
    expect(formatStreetAddress(createAddressParts(parts))).toBeNull();
  });
});
