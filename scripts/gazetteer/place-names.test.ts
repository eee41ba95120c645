import { isNameRepeated, normalizeName, normalizeRomaji } from './place-names';

it.each([
  ['Saint Louis', 'St. Louis'],
  ['Mc Lean', 'McLean'],
  ['Canon City', 'Cañon City'],
])('normalizeName equates %s and %s', (postalName, name) => {
  expect(normalizeName(postalName)).toBe(normalizeName(name));
});

it.each([
  ['Ōsaka Shi', 'osakashi'],
  ['oosakashi', 'osakashi'],
  ['chuuouku', 'chuoku'],
  ['Mombetsu', 'monbetsu'],
])('normalizeRomaji converts %s to %s', (name, expected) => {
  expect(normalizeRomaji(name)).toBe(expected);
});

it.each([
  ['Tver Oblast', 'Tver', true],
  ['Quebec', 'Québec', true],
  ['Buri Ram', 'Buriram', true],
  ['Bernau', 'Bern', false],
])('isNameRepeated(%s, %s) is %s', (first, second, expected) => {
  expect(isNameRepeated(first, second)).toBe(expected);
});
