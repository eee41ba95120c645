import { encodeAreaTiles, encodePlaces } from '../../../scripts/gazetteer/encode-rows';
import type { Area, Place, Ring } from '../../../scripts/gazetteer/source-types';
import { createGazetteer } from './gazetteer';
import { getCellsInRadius } from './grid';

// The fixtures lie on the equator, where 0.01° is 1.1 km.

function createRing(west: number, east: number, halfHeight = 1): Ring {
  return [
    [west, -halfHeight],
    [east, -halfHeight],
    [east, halfHeight],
    [west, halfHeight],
  ];
}

function createArea(label: string, west: number, east: number): Area {
  return { label, rings: [createRing(west, east)] };
}

function createPlace(city: string, lon: number, overrides: Partial<Place> = {}): Place {
  const names = { countryCode: 'USA', country: '', region: 'Texas', city, district: '' };
  return { ...names, lat: 0, lon, radiusM: 10_000, ...overrides };
}

function createAreaGrid(areas: Area[]) {
  const cells = [0, 180].flatMap((lon) => getCellsInRadius({ lat: 0, lon }, 100_000, 1));
  return encodeAreaTiles(
    areas.flatMap((area) => cells.map((cell) => ({ ...area, cell }))),
    { cellSizeDeg: 1, coordinateScale: 10_000 },
  );
}

interface Sources {
  places?: Place[];
  countries?: Area[];
  koreanDistricts?: Area[];
  seas?: Area[];
}

function createData({ places = [], countries, koreanDistricts = [], seas = [] }: Sources) {
  return {
    ...encodePlaces(places),
    countries: createAreaGrid(countries ?? [createArea(places[0]?.countryCode ?? 'KOR', -1, 1)]),
    koreanDistricts: createAreaGrid(koreanDistricts),
    seas: createAreaGrid(seas),
  };
}

async function getAddress(sources: Sources, lon: number) {
  const result = await createGazetteer(() => createData(sources)).reverse(0, lon, 'en');
  return result.address;
}

describe('loading', () => {
  it('loads nothing before the first lookup', () => {
    const loadData = jest.fn(() => createData({}));
    createGazetteer(loadData);
    expect(loadData).not.toHaveBeenCalled();
  });

  it('loads the data once', async () => {
    const loadData = jest.fn(() => createData({}));
    const gazetteer = createGazetteer(loadData);
    await gazetteer.reverse(0, 0, 'en');
    await gazetteer.reverse(1, 1, 'en');
    expect(loadData).toHaveBeenCalledTimes(1);
  });

  it('rejects when the data fails to load', async () => {
    const gazetteer = createGazetteer(() => {
      throw new RangeError('Out of memory');
    });
    await expect(gazetteer.reverse(0, 0, 'en')).rejects.toThrow(RangeError);
  });
});

describe('certainty', () => {
  const places = [createPlace('Lakeway', 0), createPlace('Bee Cave', 0.1)];

  it('names a city that is much closer than any other', async () => {
    expect(await getAddress({ places }, 0.02)).toBe('Lakeway, Texas');
  });

  it('says "Near" between two cities', async () => {
    expect(await getAddress({ places }, 0.04)).toBe('Near Lakeway, Texas');
  });

  it('says "Near" outside the radius of the only city in range', async () => {
    expect(await getAddress({ places }, -0.2)).toBe('Near Lakeway, Texas');
  });

  it('gives no address more than 30 km from every place', async () => {
    expect(await getAddress({ places }, -0.28)).toBeNull();
  });

  it('does not let two points of one city compete', async () => {
    const zipPoints = [createPlace('Austin', 0), createPlace('Austin', 0.1)];
    expect(await getAddress({ places: zipPoints }, 0.04)).toBe('Austin, Texas');
  });

  it('lets cities of one name in two states compete', async () => {
    const sameNamePlaces = [
      createPlace('Texarkana', 0),
      createPlace('Texarkana', 0.1, { region: 'Arkansas' }),
    ];
    expect(await getAddress({ places: sameNamePlaces }, 0.04)).toBe('Near Texarkana, Texas');
  });

  it('prefers a large city to a closer village', async () => {
    const unequalPlaces = [
      createPlace('Austin', 0),
      createPlace('Volente', 0.06, { radiusM: 1000 }),
    ];
    expect(await getAddress({ places: unequalPlaces }, 0.04)).toBe('Austin, Texas');
  });
});

describe('national borders', () => {
  const countries = [createArea('MEX', 0, 1), createArea('USA', -1, 0)];
  const juarez = createPlace('Juárez', 0.01, { countryCode: 'MEX', country: 'Mexico', region: '' });
  const places = [juarez, createPlace('El Paso', -0.08)];

  it('ignores a closer city across the border', async () => {
    expect(await getAddress({ countries, places }, -0.002)).toBe('El Paso, Texas');
  });

  it('gives no address when only a foreign city is in range', async () => {
    expect(await getAddress({ countries, places: [juarez] }, -0.002)).toBeNull();
  });

  it.each([-0.0003, 0.0003])('gives no address 33 m from the border, at %f°', async (lon) => {
    expect(await getAddress({ countries, places }, lon)).toBeNull();
  });

  it('takes the first of two overlapping countries', async () => {
    const overlappingCountries = [createArea('MEX', 0, 1), createArea('USA', -1, 1)];
    expect(await getAddress({ countries: overlappingCountries, places }, 0.002)).toBe(
      'Juárez, Mexico',
    );
  });
});

describe('coasts', () => {
  const seas = [createArea('', 0, 1)];
  const places = [createPlace('Galveston', -0.02)];

  it.each([
    ['within the error of the coastline', 0.003, 'Galveston, Texas'],
    ['1 km offshore', 0.009, 'Near Galveston, Texas'],
    ['2 km offshore', 0.018, null],
  ])('resolves a point %s', async (_description, lon, expected) => {
    expect(await getAddress({ seas, places }, lon)).toBe(expected);
  });

  it('treats a hole in the sea as land', async () => {
    const sea = { label: '', rings: [createRing(-1, 1), createRing(-0.1, 0.1, 0.1)] };
    expect(await getAddress({ seas: [sea], places }, 0.02)).toBe('Galveston, Texas');
  });

  it('names a place on an island that the coastline lacks', async () => {
    expect(await getAddress({ seas, places: [createPlace('Islet', 0.5)] }, 0.501)).toBe(
      'Islet, Texas',
    );
  });
});

describe('the antimeridian', () => {
  const countries = [createArea('USA', -181, 181)];

  it.each([
    [179.98, -179.99],
    [-179.98, 179.99],
    [179.98, 180],
    [179.98, -180],
  ])('finds a place at %f° from %f°', async (placeLon, lon) => {
    const places = [createPlace('Dateline', placeLon, { region: 'Alaska' })];
    expect(await getAddress({ countries, places }, lon)).toBe('Dateline, Alaska');
  });
});

describe('China', () => {
  const beijing = { countryCode: 'CHN', region: '北京市', radiusM: 30_000 };
  const places = [
    createPlace('北京市', 0, { ...beijing, district: '海淀区' }),
    createPlace('北京市', 0.05, { ...beijing, district: '朝阳区' }),
  ];

  it('adds a certain district, and names a province-level city once', async () => {
    expect(await getAddress({ places }, 0.001)).toBe('北京市海淀区');
  });

  it('omits an uncertain district', async () => {
    expect(await getAddress({ places }, 0.02)).toBe('北京市');
  });

  it('searches farther than in other countries', async () => {
    expect(await getAddress({ places }, -0.6)).toBe('Near 北京市');
  });
});

describe('South Korea', () => {
  const koreanDistricts = [
    createArea('부산광역시 서구', -0.1, 0),
    createArea('부산광역시 중구', 0, 0.1),
  ];

  it.each([
    ['inside a district', 0.001, '부산광역시 중구'],
    ['11 m from the next district', 0.0001, 'Near 부산광역시 중구'],
    ['just outside every district', 0.105, 'Near 부산광역시 중구'],
    ['far outside every district', 0.2, null],
  ])('resolves a point %s', async (_description, lon, expected) => {
    expect(await getAddress({ koreanDistricts }, lon)).toBe(expected);
  });
});
