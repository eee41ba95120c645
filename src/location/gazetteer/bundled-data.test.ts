import { createGazetteer } from './gazetteer';

const gazetteer = createGazetteer();

describe('the bundled gazetteer', () => {
  it.each([
    ['東京都渋谷区', 35.658, 139.7016],
    ['广东省深圳市', 22.54286, 114.05956],
    ['경기도 성남시 분당구', 37.39472, 127.11118],
    ['세종특별자치시', 36.48, 127.289],
    ['Portland, Oregon', 45.53012, -122.68145],
    ['Toronto, Ontario', 43.6532, -79.3832],
    ['Paris, France', 48.8584, 2.2945],
    ['Venice, Veneto, Italy', 45.434, 12.338],
    ['Santiago, Chile', -33.4489, -70.6693],
    ['Singapore', 1.2834, 103.8607],
  ])('writes %s in its local form', async (address, lat, lon) => {
    expect(await gazetteer.reverse(lat, lon, 'en')).toEqual({ status: 'OK', address });
  });

  it('qualifies Tokyo Station, which lies beside a ward boundary, in the given language', async () => {
    const { address } = await gazetteer.reverse(35.6812, 139.7671, 'ja');
    expect(address).toMatch(/^東京都(千代田|中央)区付近$/);
  });

  it.each([
    ['Babb, Montana', 48.85966, -113.43601],
    ['Nogales, Arizona', 31.3345, -110.942],
    ['Nogales, Mexico', 31.331, -110.943],
    ['Detroit, Michigan', 42.3314, -83.0458],
    ['Windsor, Ontario', 42.3175, -83.039],
    ['Görlitz, Saxony, Germany', 51.155, 14.99],
    ['Zgorzelec, Lower Silesia, Poland', 51.15, 15.005],
    ['深圳市', 22.5325, 114.113],
    ['Hong Kong', 22.5145, 114.0657],
    ['Vatican City', 41.9022, 12.4539],
  ])('stays on its side of the border in %s', async (expected, lat, lon) => {
    expect((await gazetteer.reverse(lat, lon, 'en')).address).toContain(expected);
  });

  it.each([
    ['in the mid-Atlantic', 30, -40],
    ['5 km off Miami Beach', 25.79, -80.07],
    ['in Tokyo Bay', 35.5, 139.9],
    ['off Busan', 35.11, 129.18],
    ['at the North Pole', 90, 0],
  ])('gives no address %s', async (_description, lat, lon) => {
    expect(await gazetteer.reverse(lat, lon, 'en')).toEqual({
      status: 'ZERO_RESULTS',
      address: null,
    });
  });
});
