import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import { TRANSITION_DURATION_MS, usePalette } from './theme';

/** The ids of a route's open overlays, bottom first. */
const OverlayStackContext = createContext<StoreApi<string[]> | null>(null);

/** Each route has its own host, because a root portal lies beneath iOS native modals. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayStack] = useState(() => createStore<string[]>(() => []));
  const hasOverlay = useStore(overlayStack, (ids) => ids.length > 0);
  return (
    <OverlayStackContext value={overlayStack}>
      <Portal.Host>
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

function useIsTopOverlay(): boolean {
  const overlayStack = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const id = useId();
  useEffect(() => {
    overlayStack.setState((ids) => [...ids, id], true);
    return () => overlayStack.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [overlayStack, id]);
  return useStore(overlayStack, (ids) => ids.at(-1) === id);
}

interface OverlayProps {
  /** Called for a tap on the scrim, Android Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the route with a scrim, and hides everything beneath it from screen readers. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const palette = usePalette();
  const isTopOverlay = useIsTopOverlay();

  // An open keyboard would cover the overlay. A layout effect runs before the portal mounts
  // `children`, so a field with autoFocus among them keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isTopOverlay) onClose();
        return isTopOverlay;
      });
      return () => subscription.remove();
    }, [isTopOverlay, onClose]),
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-hidden={!isTopOverlay}
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={styles.fill}
      >
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="scrim"
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
