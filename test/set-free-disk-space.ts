import { Paths } from 'expo-file-system';

/** Makes expo-file-system report `byteCount` free bytes until `jest.restoreAllMocks`. */
export function setFreeDiskSpace(byteCount: number | null) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount as number);
}
