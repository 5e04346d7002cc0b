import type { Arrival } from '@hantar/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../../theme/index.ts';
import { Card, RoundButton } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { useDraftStore } from '../draft/store.ts';
import { shiftOf } from './drag.ts';
import { DraggableDrop } from './DraggableDrop.tsx';
import { removeDropWithUndo } from './drop-actions.ts';
import { DropMenu } from './DropMenu.tsx';
import { StopRow } from './StopRow.tsx';
import type { DragScroller } from './use-drag-scroller.ts';
import { useRowDrag } from './use-row-drag.ts';

interface StopListProps {
  pickup: DraftStop | null;
  /** In the order to show. */
  drops: DraftStop[];
  /** The last of them, if it is the return to the pickup, which cannot be moved. */
  back: DraftStop | undefined;
  /** By `seq`. */
  arrivals: Arrival[];
  /** The list asks for another drop-off until it has this many. */
  plannedDrops: number;
  onPick: (kind: 'pickup' | 'drop') => void;
  onEdit: (stopId: string) => void;
  scroller: DragScroller;
}

export function StopList({
  pickup,
  drops,
  back,
  arrivals,
  plannedDrops,
  onPick,
  onEdit,
  scroller,
}: StopListProps): ReactElement {
  const store = useDraftStore();
  const movable = drops.filter((drop) => drop !== back);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const { drag, lift, handles, listProps } = useRowDrag(
    movable.map(({ id }) => id),
    scroller,
  );

  return (
    <Card padding="none" style={styles.card}>
      <StopRow
        seq={0}
        stop={pickup}
        arrival={arrivals[0]}
        onPress={() => (pickup ? onEdit(pickup.id) : onPick('pickup'))}
        trailing={<View style={styles.noHandle} />}
      />
      <View {...listProps}>
        {movable.map((stop, index) => (
          <DraggableDrop
            key={stop.id}
            stop={stop}
            index={index}
            arrival={arrivals[index + 1]}
            lifted={drag?.from === index}
            shift={drag?.from === index ? lift : shiftOf(index, drag)}
            handles={handles}
            onEdit={onEdit}
            onOpenMenu={setMenuFor}
          />
        ))}
      </View>
      {back && (
        <StopRow
          isReturn
          seq={drops.length}
          stop={back}
          arrival={arrivals[drops.length]}
          onPress={() => onEdit(back.id)}
          trailing={
            <RoundButton
              variant="plain"
              icon={X}
              label="Remove the return"
              onPress={() => removeDropWithUndo(store, back, drops.length)}
            />
          }
        />
      )}
      {drops.length < plannedDrops && (
        <StopRow
          seq={drops.length + 1}
          hint={
            plannedDrops > 1
              ? `You priced ${plannedDrops} drop-offs: ${plannedDrops - drops.length} to go`
              : undefined
          }
          onPress={() => onPick('drop')}
        />
      )}
      <DropMenu drops={movable} stopId={menuFor} onClose={() => setMenuFor(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  // Keeps the pickup's time in line with the others.
  noHandle: { width: sizes.target },
});
