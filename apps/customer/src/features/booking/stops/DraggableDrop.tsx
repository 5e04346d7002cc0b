import { stopName } from '@hantar/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, type ReactElement } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { makeStyles, radius, shadows } from '../../../theme/index.ts';
import { haptic, RoundButton } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { StopRow } from './StopRow.tsx';

/** What the list does for its rows. It must stay the same object for the length of a drag. */
export interface DropActions {
  edit: (stopId: string) => void;
  openMenu: (stopId: string) => void;
  measure: (stopId: string, height: number) => void;
  /** A finger is on a handle, or has left it. */
  grip: (gripped: boolean) => void;
  /** The finger has moved by `dy`, to `y` in the window. */
  drag: (index: number, dy: number, y: number) => void;
  drop: (index: number, dy: number) => void;
  cancel: () => void;
}

interface DraggableDropProps {
  stop: DraftStop;
  index: number;
  lifted: boolean;
  /** How far the row is from its place: under the finger if lifted, or standing aside. */
  shift: Animated.Value | number;
  actions: DropActions;
}

const DRAG_TO_START = 4;

/** A drop-off whose handle drags it, or opens a menu that does the same without dragging. */
export const DraggableDrop = memo(function DraggableDrop({
  stop,
  index,
  lifted,
  shift,
  actions,
}: DraggableDropProps): ReactElement {
  const styles = useStyles();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > DRAG_TO_START,
        onPanResponderTerminationRequest: () => false,
        onPanResponderGrant: () => haptic('light'),
        onPanResponderMove: (_event, { dy, moveY }) => actions.drag(index, dy, moveY),
        onPanResponderRelease: (_event, { dy }) => actions.drop(index, dy),
        onPanResponderTerminate: actions.cancel,
      }),
    [actions, index],
  );

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => actions.measure(stop.id, nativeEvent.layout.height)}
      style={[lifted && styles.lifted, { transform: [{ translateY: shift }] }]}
    >
      <StopRow
        seq={index + 1}
        stop={stop}
        onPress={() => actions.edit(stop.id)}
        trailing={
          <View
            {...panHandlers}
            onTouchStart={() => actions.grip(true)}
            onTouchEnd={() => actions.grip(false)}
            onTouchCancel={() => actions.grip(false)}
            style={styles.handle}
          >
            <RoundButton
              variant="plain"
              icon={GripVertical}
              label={`Move or remove ${stopName(index + 1).toLowerCase()}`}
              onPress={() => actions.openMenu(stop.id)}
            />
          </View>
        }
      />
    </Animated.View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  handle: { touchAction: 'none', userSelect: 'none' },
  lifted: {
    zIndex: 1,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
}));
