import { Platform } from 'react-native';

/** Makes `Platform` report `os` until `jest.restoreAllMocks`. On Android, `version` is the API level. */
export function setPlatform(os: 'ios' | 'android', version: number | string = 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
