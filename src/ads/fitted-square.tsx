import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds decorative content in the largest square that fits the remaining height. */
export function FittedSquare({ children }: PropsWithChildren): ReactNode {
  const [sideLength, setSideLength] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSideLength(Math.min(layout.width, layout.height))
      }
    >
      <View style={[styles.square, { width: sideLength, height: sideLength }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that its size does not affect the measured area.
  square: { position: 'absolute' },
});
