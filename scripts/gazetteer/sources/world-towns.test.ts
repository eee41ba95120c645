import type { DetailedRow } from './geonames';
import { selectTowns } from './world-towns';

function createRow(name: string, lon: number, overrides: Partial<DetailedRow> = {}): DetailedRow {
  const codes = { country: 'ZA', admin1: '', admin2: '', featureCode: 'PPL' };
  return { ...codes, name, alternateNames: [], lat: 0, lon, population: 5000, ...overrides };
}

function selectNames(detailedRows: DetailedRow[], recentRows: DetailedRow[] = []) {
  return selectTowns(detailedRows, recentRows).map(({ name }) => name);
}

// Its radius is 10 km, or 0.09°.
const city = createRow('City', 0, { population: 1_000_000 });

describe('selectTowns', () => {
  it('removes a neighborhood in the core of a large city', () => {
    expect(selectNames([city, createRow('Old Town', 0.01)])).toEqual(['City']);
  });

  it.each([
    createRow('Suburb', 0.06),
    createRow('Capital', 0.01, { featureCode: 'PPLC' }),
    createRow('Foreign Town', 0.01, { country: 'LS' }),
  ])('keeps a $name beside a large city', (row) => {
    expect(selectNames([city, row])).toEqual(['City', row.name]);
  });

  it('takes the name of the same point in the recent extract', () => {
    expect(selectNames([city], [createRow('Renamed', 0)])).toEqual(['Renamed']);
  });

  it('adds a recent row only if it is far from every known city', () => {
    const recentRows = [createRow('Outskirts', 0.12), createRow('Outpost', 0.5)];
    expect(selectNames([city], recentRows)).toEqual(['City', 'Outpost']);
  });
});
