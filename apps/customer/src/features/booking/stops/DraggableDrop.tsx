import { stopName } from '@hantar/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, useState, type ReactElement } from 'react';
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
  drag: (index: number, distance: number) => void;
  /** A distance of 0 puts the row back. */
  drop: (index: number, distance: number) => void;
}

interface DraggableDropProps {
  stop: DraftStop;
  index: number;
  lifted: boolean;
  shift: number;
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
  const [distance] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() => {
    function letGo(dy: number): void {
      distance.setValue(0);
      actions.drop(index, dy);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > DRAG_TO_START,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => haptic('light'),
      onPanResponderMove(_event, { dy }) {
        distance.setValue(dy);
        actions.drag(index, dy);
      },
      onPanResponderRelease: (_event, { dy }) => letGo(dy),
      onPanResponderTerminate: () => letGo(0),
    });
  }, [actions, distance, index]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => actions.measure(stop.id, nativeEvent.layout.height)}
      style={[lifted && styles.lifted, { transform: [{ translateY: lifted ? distance : shift }] }]}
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
