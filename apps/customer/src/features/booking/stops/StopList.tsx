import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/index.ts';
import { Card } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { shiftOf } from './drag.ts';
import { DraggableDrop } from './DraggableDrop.tsx';
import { DropMenu } from './DropMenu.tsx';
import { StopRow } from './StopRow.tsx';
import type { DragScroller } from './use-drag-scroller.ts';
import { useRowDrag } from './use-row-drag.ts';

interface StopListProps {
  pickup: DraftStop | null;
  /** In the order to show. */
  drops: DraftStop[];
  /** The list asks for another drop-off until it has this many. */
  plannedDrops: number;
  onPick: (kind: 'pickup' | 'drop') => void;
  onEdit: (stopId: string) => void;
  scroller: DragScroller;
}

export function StopList({
  pickup,
  drops,
  plannedDrops,
  onPick,
  onEdit,
  scroller,
}: StopListProps): ReactElement {
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const { drag, lift, handles, listProps } = useRowDrag(
    drops.map(({ id }) => id),
    scroller,
  );

  return (
    <Card padding="none" style={styles.card}>
      <StopRow
        seq={0}
        stop={pickup}
        onPress={() => (pickup ? onEdit(pickup.id) : onPick('pickup'))}
      />
      <View {...listProps}>
        {drops.map((stop, index) => (
          <DraggableDrop
            key={stop.id}
            stop={stop}
            index={index}
            lifted={drag?.from === index}
            shift={drag?.from === index ? lift : shiftOf(index, drag)}
            handles={handles}
            onEdit={onEdit}
            onOpenMenu={setMenuFor}
          />
        ))}
      </View>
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
      <DropMenu drops={drops} stopId={menuFor} onClose={() => setMenuFor(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.xs } });
