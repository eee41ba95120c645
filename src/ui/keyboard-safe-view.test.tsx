import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { setPlatform } from '@test/set-platform';

import { KeyboardSafeView } from './keyboard-safe-view';

function setKeyboardHeight(height: number) {
  const eventName = height > 0 ? 'keyboardDidShow' : 'keyboardDidHide';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

function renderView() {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      <KeyboardSafeView>{null}</KeyboardSafeView>
    </SafeAreaInsetsContext>,
  );
}

describe('KeyboardSafeView on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    setKeyboardHeight(0);
  });

  afterEach(() => jest.restoreAllMocks());

  it('pads for a keyboard that opens', () => {
    renderView();

    setKeyboardHeight(280);

    expect(screen.root).toHaveStyle({ paddingBottom: 280 });
  });

  it('pads for a keyboard that is open at its mount', () => {
    setKeyboardHeight(280);

    renderView();

    expect(screen.root).toHaveStyle({ paddingBottom: 280 });
  });

  it('removes the padding when the keyboard closes', () => {
    setKeyboardHeight(280);
    renderView();

    setKeyboardHeight(0);

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});
