import { stopName, type Arrival } from '@hantar/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, radius, shadows } from '../../../theme/index.ts';
import { RoundButton } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { StopRow } from './StopRow.tsx';
import type { RowHandles } from './use-row-drag.ts';

interface DraggableDropProps {
  stop: DraftStop;
  index: number;
  arrival: Arrival | undefined;
  lifted: boolean;
  /** How far the row is from its place: under the finger if lifted, or standing aside. */
  shift: Animated.Value | number;
  handles: RowHandles;
  onEdit: (stopId: string) => void;
  onOpenMenu: (stopId: string) => void;
}

/** A drop-off whose handle drags it, or opens a menu that does the same without dragging. */
export const DraggableDrop = memo(function DraggableDrop({
  stop,
  index,
  arrival,
  lifted,
  shift,
  handles,
  onEdit,
  onOpenMenu,
}: DraggableDropProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => handles.measure(stop.id, nativeEvent.layout.height)}
      style={[lifted && styles.lifted, { transform: [{ translateY: shift }] }]}
    >
      <StopRow
        seq={index + 1}
        stop={stop}
        arrival={arrival}
        onPress={() => onEdit(stop.id)}
        trailing={
          <View {...handles.propsFor(index)} style={styles.handle}>
            <RoundButton
              variant="plain"
              icon={GripVertical}
              label={`Move or remove ${stopName(index + 1).toLowerCase()}`}
              onPress={() => onOpenMenu(stop.id)}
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
