import { encodeUtf8 } from '@/photo/container/bytes';

/** File systems allow 255 bytes. The rest is for the suffixes that this app and a receiver add. */
const MAX_BASE_NAME_BYTE_COUNT = 230;

const SEPARATORS = /[/\\:|／＼：｜]/g;
/** Also covers what breaks a file URI, or a name on Windows, where many reports are opened. */
const UNSAFE_RUNS =
  /(?:[^\p{Letter}\p{Mark}\p{Number}&'’()+,._~–·・、，〜～（）「」『』【】《》－-]|\ufe0f)+/gu;
/** A leading dot hides a file. */
const UNSAFE_EDGES = /^[ .-]+|[ .-]+$/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateBaseName(baseName: string): string {
  const characters = Array.from(baseName);
  // iOS decomposes file names, which makes a Hangul syllable up to nine bytes long.
  while (encodeUtf8(characters.join('').normalize('NFD')).length > MAX_BASE_NAME_BYTE_COUNT) {
    characters.pop();
  }
  return characters.join('');
}

/** Returns a name that is not in `usedNames`. `fallbackTitle` replaces a title of only symbols. */
export function createFileName(title: string, fallbackTitle: string, usedNames: string[]): string {
  const safeTitle = truncateBaseName(title.replace(SEPARATORS, '-').replace(UNSAFE_RUNS, ' '))
    .replace(UNSAFE_EDGES, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  const baseName = safeTitle === '' ? fallbackTitle : safeTitle;
  const normalizedUsedNames = usedNames.map((name) => name.normalize());

  let fileName = `${baseName}.pdf`;
  for (let copyNumber = 2; normalizedUsedNames.includes(fileName.normalize()); copyNumber++) {
    fileName = `${baseName} (${copyNumber}).pdf`;
  }
  return fileName;
}
