import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DiscardDialog } from './discard-dialog';
import { DoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Overlay } from './overlay';
import { Text } from './text';
import { RADIUS, SPACING, TRANSITION_DURATION_MS, usePalette } from './theme';
import { useAnnouncement } from './use-announcement';

const CLOSING_DRAG_DISTANCE = 96;
const CLOSING_DRAG_VELOCITY = 800;

interface SheetProps {
  title: string;
  /** Called for the close button, a swipe, the scrim and Android Back. The parent unmounts the sheet. */
  onClose: () => void;
  /** Makes the sheet ask before it calls `onClose`. */
  hasUnsavedEdits?: boolean;
  /** Usually `ScrollContent` or a list, followed by `Footer`. */
  children: ReactNode;
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // The sheet stays open while it asks about unsaved edits.
      dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    // The slide animates to a position that is fixed at its start. It therefore moves this
    // full-size view, whose layout does not change when the keyboard opens meanwhile.
    <Animated.View
      entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
      exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <KeyboardSafeView style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}>
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: palette.sheet,
              borderColor: palette.divider,
              paddingBottom: insets.bottom,
            },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: palette.switchTrack }]} />
              <View style={styles.header}>
                <Text variant="sheetTitle" role="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardSafeView>
    </Animated.View>
  );
}

/** A bottom sheet that is as tall as its content and stays above the keyboard. */
export function Sheet({
  title,
  onClose,
  hasUnsavedEdits = false,
  children,
}: SheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useAnnouncement(title);

  function requestClose(): void {
    if (hasUnsavedEdits) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardEdits(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Overlay onClose={requestClose}>
        <SheetPanel title={title} onClose={requestClose}>
          {children}
        </SheetPanel>
        {/* A new title means new content, as when a form replaces a list. */}
        <DoubleTapGuard key={title} />
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={discardEdits}
          onKeepEditing={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, paddingLeft: SPACING.md },
});
