import en from '@assets/locales/en.json';
import ja from '@assets/locales/ja.json';
import ko from '@assets/locales/ko.json';
import zhHans from '@assets/locales/zh-Hans.json';

import {
  ANDROID_PERMISSIONS,
  findConfigViolations,
  type AndroidManifest,
  type NativeConfig,
} from './config-rules';

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

function createManifest(names: string[], blockedNames: string[] = [], allowBackup = 'false') {
  const elements = [
    ...names.map((name) => ({ $: { 'android:name': name } })),
    ...blockedNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
  const application = [{ $: { 'android:allowBackup': allowBackup } }];
  return { manifest: { 'uses-permission': elements, application } } as AndroidManifest;
}

const VALID_CONFIG: NativeConfig = {
  infoPlist: { ...en.ios, UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  appManifest: createManifest(ANDROID_PERMISSIONS),
  libraryManifests: [],
  localeFiles: { en, ja, ko, 'zh-Hans': zhHans },
};

function checkConfig(overrides: Partial<NativeConfig>) {
  return findConfigViolations({ ...VALID_CONFIG, ...overrides });
}

function checkInfoPlist(entries: Record<string, unknown>) {
  return checkConfig({ infoPlist: { ...VALID_CONFIG.infoPlist, ...entries } });
}

it("accepts the expected config with the app's locale files", () => {
  expect(findConfigViolations(VALID_CONFIG)).toEqual([]);
});

it.each([
  [{ NSMicrophoneUsageDescription: 'Text' }, 'Unexpected iOS usage string: NSMicrophone'],
  [{ NSCameraUsageDescription: 'Default text' }, 'NSCameraUsageDescription="Default text"'],
  [
    { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortraitUpsideDown'] },
    'iOS orientations',
  ],
])('rejects the Info.plist entry %j', (entries, expectedMessage) => {
  expect(checkInfoPlist(entries)).toEqual([expect.stringContaining(expectedMessage)]);
});

it('accepts the usage string that the dev launcher deletes from release builds', () => {
  expect(checkInfoPlist({ NSLocalNetworkUsageDescription: 'Expo Dev Launcher uses it' })).toEqual(
    [],
  );
});

it('rejects a permission that a library manifest adds', () => {
  expect(checkConfig({ libraryManifests: [createManifest([RECORD_AUDIO])] })).toEqual([
    `Unexpected Android permission: ${RECORD_AUDIO}`,
  ]);
});

it("accepts a library's permission that the app blocks", () => {
  const appManifest = createManifest(ANDROID_PERMISSIONS, [RECORD_AUDIO]);
  expect(checkConfig({ appManifest, libraryManifests: [createManifest([RECORD_AUDIO])] })).toEqual(
    [],
  );
});

it('rejects a required permission that is blocked', () => {
  const appManifest = createManifest(ANDROID_PERMISSIONS, ['android.permission.CAMERA']);
  expect(checkConfig({ appManifest })).toEqual([
    'Missing Android permission: android.permission.CAMERA',
  ]);
});

it('rejects Android backup', () => {
  const appManifest = createManifest(ANDROID_PERMISSIONS, [], 'true');
  expect(checkConfig({ appManifest })).toEqual(['allowBackup="true", expected "false"']);
});

it('rejects a language without a locale file', () => {
  expect(checkConfig({ localeFiles: { en, ja, ko } })).toEqual(['Missing locale file: zh-Hans']);
});

it('rejects an app name that differs from the name inside the app', () => {
  const localeFiles = { ...VALID_CONFIG.localeFiles, ja: { ...ja, android: en.android } };
  expect(checkConfig({ localeFiles })).toEqual([expect.stringContaining('ja app_name=')]);
});
