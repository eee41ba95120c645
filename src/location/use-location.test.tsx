import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { LocaleContext, type AppLocale } from '@/services/locale-context';
import { getCoordinatesAt } from '@test/create-fix';
import { AREA_ADDRESS, createLocationFixture } from '@test/create-location-fixture';

import {
  LocationContext,
  useLiveLocation,
  useLiveLocationValue,
  useLocationAccess,
  useLocationStatus,
  useLocationWatch,
} from './use-location';

const LOCALE: AppLocale = { language: 'ko', regionCode: 'KR' };

/** Renders `useValue` beside a watch, and waits for the first fix. */
async function renderLocationHook(useValue: () => unknown) {
  const fixture = await createLocationFixture();
  const onRender = jest.fn();

  function Providers({ children }: PropsWithChildren) {
    return (
      <LocaleContext value={LOCALE}>
        <LocationContext value={fixture.service}>{children}</LocationContext>
      </LocaleContext>
    );
  }

  const hook = renderHook(
    (isVisible: boolean) => {
      onRender();
      useLocationWatch(isVisible);
      return useValue();
    },
    { wrapper: Providers, initialProps: true },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  onRender.mockClear();
  return { ...fixture, ...hook, onRender };
}

describe('location hooks', () => {
  it('return the live location', async () => {
    const { result } = await renderLocationHook(useLiveLocation);

    expect(result.current).toMatchObject({ status: 'fix', address: AREA_ADDRESS });
  });

  it('look up addresses in the language of the app', async () => {
    const { gazetteer } = await renderLocationHook(useLiveLocation);

    expect(gazetteer.requests).toMatchObject([{ language: 'ko' }]);
  });

  it('stop the watch when the screen is hidden', async () => {
    const { rerender, getActiveWatchCount } = await renderLocationHook(useLocationStatus);

    rerender(false);

    expect(getActiveWatchCount()).toBe(0);
  });

  it('do not re-render the live location of a stationary phone', async () => {
    const { onRender } = await renderLocationHook(useLiveLocation);

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(onRender).not.toHaveBeenCalled();
  });

  it('do not re-render values that new coordinates leave unchanged', async () => {
    const { phone, result, onRender } = await renderLocationHook(function useValues() {
      return [
        useLocationAccess(),
        useLocationStatus(),
        useLiveLocationValue(({ status }) => status),
      ];
    });

    phone.setState({ position: getCoordinatesAt(3) });
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(result.current).toEqual(['granted', { status: 'fix', accuracyM: 5 }, 'fix']);
    expect(onRender).not.toHaveBeenCalled();
  });
});
