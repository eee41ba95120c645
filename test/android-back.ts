import { act } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/ui/theme';

import { setPlatform } from './set-platform';
import { advanceTime } from './user-actions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
type BackEvent = Parameters<BackListener>[0];

/**
 * Makes the platform Android until `jest.restoreAllMocks`, and returns a function that presses
 * Back. Call it before `launchApp`.
 */
export function installAndroidBack() {
  // Newest first, the order in which Android's BackHandler calls them.
  let listeners: BackListener[] = [];
  setPlatform('android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });

  return async function pressAndroidBack() {
    const event: BackEvent = { type: 'hardwareBackPress', timeStamp: Date.now() };
    act(() => void listeners.some((listener) => listener(event)));
    await advanceTime(0);
    await advanceTime(TRANSITION_DURATION_MS);
  };
}
