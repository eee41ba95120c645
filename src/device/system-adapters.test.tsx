import { render } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, useLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking } from 'react-native';

import { getCurrentPhotoTime } from '@/services/clock';
import { setPlatform } from '@test/set-platform';

import { appState } from './app-state';
import { clock } from './clock';
import { createDatabases } from './databases';
import { LocaleObserver } from './locale-observer';
import { pdfPrinter } from './pdf-printer';
import { sharing } from './sharing';
import { createSystem } from './system';
import { wakeLock } from './wake-lock';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), useLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('clock', () => {
  function getPhotoTimeAt(instant: string, timeZone: string | null) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);
    return getCurrentPhotoTime(clock);
  }

  it('time zone changes while running: the next time is in the new zone', () => {
    expect(getPhotoTimeAt('2026-06-01T03:00Z', 'Asia/Tokyo').local).toBe('2026-06-01T12:00:00');
    expect(getPhotoTimeAt('2026-06-01T03:00Z', 'Asia/Shanghai').local).toBe('2026-06-01T11:00:00');
  });

  it.each([
    ['2026-11-01T05:30Z', -240],
    ['2026-11-01T06:30Z', -300],
  ])('daylight saving: %s is 01:30 in New York with offset %i', (instant, utcOffsetMinutes) => {
    expect(getPhotoTimeAt(instant, 'America/New_York')).toMatchObject({
      local: '2026-11-01T01:30:00',
      utcOffsetMinutes,
    });
  });

  it.each([
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -210],
    ['Europe/London', 0],
  ])('gives %s the offset %i', (timeZone, expected) => {
    expect(getPhotoTimeAt('2026-01-15T00:00Z', timeZone).utcOffsetMinutes).toBe(expected);
  });

  it.each(['Unknown/Zone', null])("uses Date's offset for the zone %p", (timeZone) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
    expect(getPhotoTimeAt('2026-01-15T00:00Z', timeZone).utcOffsetMinutes).toBe(330);
  });
});

describe('databases', () => {
  const getAllAsync = jest.fn();

  beforeEach(() => {
    getAllAsync.mockResolvedValue([{ value: 1 }]);
    jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync } as never);
  });

  it('opens each file once', async () => {
    const { executeSql } = createDatabases();
    const names = ['app', 'app', 'geocode-cache'] as const;
    await Promise.all(names.map((name) => executeSql(name, 'SELECT 1', [])));
    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['app.db'], ['geocode-cache.db']]);
  });

  it('opens the file again after a failed open', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
    const { executeSql } = createDatabases();
    await expect(executeSql('app', 'SELECT ? AS value', [1])).rejects.toThrow('disk I/O error');
    expect(await executeSql('app', 'SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
  });
});

it('appState reports only changes between foreground and background', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onChange = jest.fn();
  appState.subscribe(onChange);
  for (const status of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
    addEventListener.mock.lastCall?.[1](status);
  }
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

it("LocaleObserver passes the system's locales to its children", () => {
  const locale = { languageCode: 'zh', languageRegionCode: 'CN', regionCode: 'JP' };
  jest.mocked(useLocales).mockReturnValue([{ ...locale, languageScriptCode: 'Hans' }] as never);
  const renderChildren = jest.fn(() => null);
  render(<LocaleObserver>{renderChildren}</LocaleObserver>);
  expect(renderChildren).toHaveBeenCalledWith([{ ...locale, scriptCode: 'Hans' }]);
});

describe('system', () => {
  it.each([
    ['openLocationSettings', 'ios', 18, 'app'],
    ['openLocationSettings', 'android', 33, 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['openLanguageSettings', 'ios', 18, 'app'],
    ['openLanguageSettings', 'android', 33, 'app'],
    ['openLanguageSettings', 'android', 32, 'android.settings.LOCALE_SETTINGS'],
  ] as const)('%s on %s %i opens the page %s', (method, os, version, expectedPage) => {
    setPlatform(os, version);
    const openPage = jest.fn<Promise<void>, [string]>().mockResolvedValue();
    jest.spyOn(Linking, 'openSettings').mockImplementation(() => openPage('app'));
    jest.spyOn(Linking, 'sendIntent').mockImplementation((action) => openPage(action));
    createSystem()[method]();
    expect(openPage.mock.calls).toEqual([[expectedPage]]);
  });
});

describe('sharing', () => {
  it.each([
    ['jpeg', { mimeType: 'image/jpeg', UTI: 'public.jpeg' }],
    ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ] as const)('declares the type of a %s file', async (fileType, expectedOptions) => {
    await sharing.shareFile('file:///a', fileType);
    expect(shareAsync).toHaveBeenCalledWith('file:///a', expectedOptions);
  });

  it('rejects when the sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing is in progress'));
    await expect(sharing.shareFile('file:///a', 'pdf')).rejects.toMatchObject({
      code: 'shareFailed',
    });
  });
});

describe('pdfPrinter', () => {
  const A4_SIZE_PT = { width: 595, height: 842 };

  it('prints at the given page size, whatever the system text size', async () => {
    jest.mocked(printToFileAsync).mockResolvedValueOnce({ uri: 'file:///a.pdf', numberOfPages: 1 });
    expect(await pdfPrinter.printToPdf('<p>', A4_SIZE_PT)).toBe('file:///a.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', ...A4_SIZE_PT, textZoom: 100 });
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Could not render'));
    await expect(pdfPrinter.printToPdf('<p>', A4_SIZE_PT)).rejects.toMatchObject({
      code: 'printFailed',
    });
  });

  it('rejects when printing never settles', async () => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(jest.fn()));

    const printing = pdfPrinter.printToPdf('<p>', A4_SIZE_PT);
    const assertion = expect(printing).rejects.toMatchObject({ code: 'printFailed' });
    await jest.runAllTimersAsync();

    await assertion;
  });
});

describe('wakeLock', () => {
  const activeTags = new Set<string | undefined>();

  beforeEach(() => {
    activeTags.clear();
    jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
      activeTags.add(tag);
      return Promise.resolve();
    });
    jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
      activeTags.delete(tag);
      return Promise.resolve();
    });
  });

  it('allows the auto-lock after its release', () => {
    const release = wakeLock.acquire();
    release();
    expect(activeTags.size).toBe(0);
  });

  it('keeps the screen on while another caller holds it', () => {
    const release = wakeLock.acquire();
    wakeLock.acquire();
    release();
    expect(activeTags.size).toBe(1);
  });
});
