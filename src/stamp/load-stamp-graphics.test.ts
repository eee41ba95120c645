import type { loadStampGraphics } from './load-stamp-graphics';

const mockFromUri = jest.fn<Promise<object>, [string]>();

jest.mock('@shopify/react-native-skia', () => ({
  Skia: {
    Data: { fromURI: mockFromUri },
    Typeface: {
      MakeFreeTypeFaceFromData: ({ isEmpty }: { isEmpty: boolean }) => (isEmpty ? null : {}),
    },
    TypefaceFontProvider: { Make: () => ({ registerFont: jest.fn() }) },
  },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (assetId: number) => ({ localUri: null, uri: `font_${assetId}` }) },
}));
jest.mock('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf', () => 1);
jest.mock('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf', () => 2);
jest.mock('@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf', () => 3);
jest.mock('@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf', () => 4);
jest.mock('@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf', () => 5);

let loadGraphics: typeof loadStampGraphics;

beforeEach(() => {
  jest.useFakeTimers();
  mockFromUri.mockReset().mockResolvedValue({ isEmpty: false, dispose: jest.fn() });
  // The module caches its result.
  jest.resetModules();
  loadGraphics = jest.requireActual<{ loadStampGraphics: typeof loadStampGraphics }>(
    './load-stamp-graphics',
  ).loadStampGraphics;
});

describe('loadStampGraphics', () => {
  it('reads each font once for any number of calls', async () => {
    await Promise.all([loadGraphics(), loadGraphics()]);

    expect(mockFromUri.mock.calls.flat()).toEqual([
      'font_1',
      'font_2',
      'font_3',
      'font_4',
      'font_5',
    ]);
  });

  it('times out when a read never settles, as on Android', async () => {
    mockFromUri.mockReturnValueOnce(new Promise(jest.fn()));

    const assertion = expect(loadGraphics()).rejects.toMatchObject({ code: 'timeout' });
    await jest.runAllTimersAsync();

    await assertion;
  });

  it('tries again after a read resolved empty data, as on iOS', async () => {
    mockFromUri.mockResolvedValueOnce({ isEmpty: true, dispose: jest.fn() });
    await expect(loadGraphics()).rejects.toMatchObject({ code: 'fileAccessFailed' });

    await expect(loadGraphics()).resolves.toHaveProperty('fontProvider');
  });
});
