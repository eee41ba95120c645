import type { SitePreset } from '@/store/presets';
import type { Settings } from '@/store/settings';

import {
  canAddPreset,
  getActivePreset,
  getCapabilities,
  getEffectiveSettings,
  getSelectablePresets,
  getStampOptions,
} from './tier-policy';

const FREE = getCapabilities({ isPlus: false });
const PLUS = getCapabilities({ isPlus: true });

const PLUS_SETTINGS: Settings = {
  format: 'dateAddressGps',
  customLine: 'Level 4 slab',
  position: 'tl',
  size: 'l',
  color: 'yellow',
  quality: 'light',
  use24h: false,
  activePresetId: null,
  isStreetAddressEnabled: true,
  isContinuousCaptureEnabled: true,
  hasCompletedLocationStep: true,
};

function createPreset(sortOrder: number): SitePreset {
  return {
    id: `site-${sortOrder}`,
    name: `Site ${sortOrder}`,
    addressOverride: `${sortOrder} Alder St`,
    note: 'Gate code 1234',
    createdAt: '2027-01-08T00:00:00.000Z',
    sortOrder,
    coordinates: null,
  };
}

const FIRST_PRESET = createPreset(1);
const SECOND_PRESET = createPreset(2);
const PRESETS = [FIRST_PRESET, SECOND_PRESET];

describe('free tier', () => {
  const settings = getEffectiveSettings(PLUS_SETTINGS, FREE);

  it('reverts the GPS format to date and address', () => {
    expect(settings.format).toBe('dateAddress');
  });

  it('keeps the date format', () => {
    expect(getEffectiveSettings({ ...PLUS_SETTINGS, format: 'date' }, FREE).format).toBe('date');
  });

  it('reverts the style to bottom right, medium and white', () => {
    expect(settings).toMatchObject({ position: 'br', size: 'm', color: 'white' });
  });

  it('omits the custom line', () => {
    expect(settings.customLine).toBeNull();
  });

  it('disables continuous capture', () => {
    expect(settings.isContinuousCaptureEnabled).toBe(false);
  });

  it('keeps the quality, the time format and the street address choice', () => {
    expect(settings).toMatchObject({
      quality: 'light',
      use24h: false,
      isStreetAddressEnabled: true,
    });
  });

  it('adds the watermark', () => {
    expect(getStampOptions(settings, null, FREE, 'en').hasWatermark).toBe(true);
  });

  it('has ads', () => {
    expect(FREE.hasAds).toBe(true);
  });

  it('allows a first preset', () => {
    expect(canAddPreset([], FREE)).toBe(true);
  });

  it('allows no second preset', () => {
    expect(canAddPreset([FIRST_PRESET], FREE)).toBe(false);
  });

  it('makes only the first of several presets selectable', () => {
    expect(getSelectablePresets(PRESETS, FREE)).toEqual([FIRST_PRESET]);
  });

  it('keeps the first preset active', () => {
    expect(getActivePreset(PRESETS, FIRST_PRESET.id, FREE)).toBe(FIRST_PRESET);
  });

  it('reads a locked active preset as None', () => {
    expect(getActivePreset(PRESETS, SECOND_PRESET.id, FREE)).toBeNull();
  });
});

describe('Plus', () => {
  it('applies every stored choice', () => {
    expect(getEffectiveSettings(PLUS_SETTINGS, PLUS)).toEqual(PLUS_SETTINGS);
  });

  it('adds no watermark', () => {
    expect(getStampOptions(PLUS_SETTINGS, null, PLUS, 'en').hasWatermark).toBe(false);
  });

  it('has no ads', () => {
    expect(PLUS.hasAds).toBe(false);
  });

  it('has no preset limit', () => {
    const presets = Array.from({ length: 500 }, (_, index) => createPreset(index));

    expect(canAddPreset(presets, PLUS)).toBe(true);
  });

  it('makes every preset selectable', () => {
    expect(getSelectablePresets(PRESETS, PLUS)).toEqual(PRESETS);
  });

  it('reads a deleted active preset as None', () => {
    expect(getActivePreset([FIRST_PRESET], SECOND_PRESET.id, PLUS)).toBeNull();
  });
});

describe('getStampOptions', () => {
  const options = getStampOptions(PLUS_SETTINGS, FIRST_PRESET, PLUS, 'en');

  it('includes the name and address override of the active preset', () => {
    expect(options).toMatchObject({ siteName: 'Site 1', addressOverride: '1 Alder St' });
  });

  it('excludes the note of the active preset', () => {
    expect(JSON.stringify(options)).not.toContain(FIRST_PRESET.note);
  });
});
