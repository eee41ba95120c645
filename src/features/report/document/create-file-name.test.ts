import fc from 'fast-check';

import { createFileName } from './create-file-name';

it.each([
  ['Riverside Tower B 2027/01/08', 'Riverside Tower B 2027-01-08.pdf'],
  ['丸の内ビル（B棟）　配筋検査', '丸の内ビル（B棟） 配筋検査.pdf'],
  ['【日報】「A棟」１／８〜１／９', '【日報】「A棟」１-８〜１-９.pdf'],
  ['深圳湾1号·B座《验收》：1～3层', '深圳湾1号·B座《验收》-1～3层.pdf'],
  ['Lot #4 [50%] "done?" 🚧', 'Lot 4 50 done.pdf'],
  ['<b>A&B</b> "1"', 'b A&B -b 1.pdf'],
  ['../../log.', 'log.pdf'],
  ['CON', 'CON_.pdf'],
  ['⚠️ ***', 'Photo report.pdf'],
])('names the file for the title %s', (title, expectedName) => {
  expect(createFileName(title, 'Photo report', [])).toBe(expectedName);
});

it('numbers a name that is in use, in either normalization form', () => {
  const usedNames = ['현장.pdf'.normalize('NFD'), '현장 (2).pdf'];

  expect(createFileName('현장', 'Photo report', usedNames)).toBe('현장 (3).pdf');
});

it.each(['닭', '𠮷'])('keeps 80 times %s within 255 bytes after decomposition', (character) => {
  const fileName = createFileName(character.repeat(80), 'Photo report', []);

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
});

it('gives a visible name without reserved characters for any title', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (title) => {
      expect(createFileName(title, 'Photo report', [])).toMatch(
        /^(?![. ])[^\\/:*?"<>|#%[\]^{}`\p{Control}]+\.pdf$/u,
      );
    }),
  );
});
