import { useMemo, type ReactElement } from 'react';
import { Animated, PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { column, useAnimatedNumber } from '../../ui/index.ts';
import { heightAt, RESTS, type MapSheetProps } from './sheet-layout.ts';
import { useSheetStyles } from './sheet-styles.ts';
import { SheetHandle } from './SheetHandle.tsx';

const DRAG_TO_START = 4;
/** A flick carries on for this many milliseconds. */
const MOMENTUM = 150;

/** The phones' sheet library would add Reanimated to the browser's download. */
export function MapSheet({ height, rest, onRest, header, children }: MapSheetProps): ReactElement {
  const styles = useSheetStyles();
  const restHeight = heightAt(rest, height);
  const shown = useAnimatedNumber(restHeight);

  const drag = useMemo(() => {
    const heights = RESTS.map((_, index) => heightAt(index, height));
    const within = (wanted: number): number =>
      Math.min(Math.max(wanted, Math.min(...heights)), Math.max(...heights));
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      // A drag that starts on the handle or another button is the sheet's too.
      onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > DRAG_TO_START,
      onPanResponderMove: (_, { dy }) => shown.setValue(within(restHeight - dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dy, vy }) => {
        const gaps = heights.map((each) => Math.abs(restHeight - dy - vy * MOMENTUM - each));
        const nearest = gaps.indexOf(Math.min(...gaps));
        if (nearest === rest) shown.setValue(restHeight);
        else onRest(nearest);
      },
    });
  }, [height, rest, restHeight, onRest, shown]);

  return (
    <Animated.View style={[column, styles.panel, own.panel, { height: shown }]}>
      <View {...drag.panHandlers} style={own.grip}>
        <SheetHandle rest={rest} onRest={onRest} />
        <View style={styles.header}>{header}</View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const own = StyleSheet.create({
  panel: { position: 'absolute', bottom: 0 },
  grip: { userSelect: 'none' },
});
