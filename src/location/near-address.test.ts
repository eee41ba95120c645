import { formatNearAddress } from './near-address';

describe('formatNearAddress', () => {
  it.each([
    ['en', 'Lakeway, Texas', 'Near Lakeway, Texas'],
    ['ja', '東京都中央区', '東京都中央区付近'],
    ['ja', '東京都千代田区丸の内1-9-1', '東京都千代田区丸の内1-9-1付近'],
    ['zh-Hans', '广东省深圳市', '广东省深圳市附近'],
    ['ko', '경기도 성남시', '경기도 성남시 부근'],
  ] as const)('qualifies an address in the script of %s: %s', (language, address, expected) => {
    expect(formatNearAddress(address, language)).toBe(expected);
  });

  it.each([
    ['en', '東京都中央区', 'Near 東京都中央区'],
    ['ja', 'Lakeway, Texas', 'Lakeway, Texas 付近'],
    ['zh-Hans', '경기도 성남시', '경기도 성남시 附近'],
    ['ko', '東京都中央区', '東京都中央区 부근'],
  ] as const)('separates the %s qualifier from %s by a space', (language, address, expected) => {
    expect(formatNearAddress(address, language)).toBe(expected);
  });
});
