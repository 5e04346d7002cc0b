import { useMemo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { space } from '../../../theme/index.ts';
import { Card } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { dragOf, shiftOf, type Drag } from './drag.ts';
import { DraggableDrop, type DropActions } from './DraggableDrop.tsx';
import { reorderDrop } from './drop-actions.ts';
import { DropMenu } from './DropMenu.tsx';
import { StopRow } from './StopRow.tsx';
import type { DragScroller } from './use-drag-scroller.ts';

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
  const [drag, setDrag] = useState<Drag | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const [lift] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map<string, number>());
  // As text, the order stays equal while a stop is edited, and so the other rows do not render.
  const order = drops.map(({ id }) => id).join();

  const actions = useMemo((): DropActions => {
    const ids = order.split(',');
    const dragAt = (index: number, distance: number): Drag =>
      dragOf(
        ids.map((id) => heights.get(id) ?? 0),
        index,
        distance,
      );
    function letGo(): number {
      setDrag(null);
      scroller.lock(false);
      return scroller.stop();
    }
    return {
      edit: onEdit,
      openMenu: setMenuFor,
      measure: (id, height) => heights.set(id, height),
      grip: scroller.lock,
      drag: (index, dy, y) =>
        scroller.follow(y, (scrolled) => {
          lift.setValue(dy + scrolled);
          const next = dragAt(index, dy + scrolled);
          setDrag((current) => (current?.to === next.to ? current : next));
        }),
      drop: (index, dy) => reorderDrop(ids, index, dragAt(index, dy + letGo()).to),
      cancel: letGo,
    };
  }, [heights, lift, onEdit, order, scroller]);

  return (
    <Card padding="none" style={styles.card}>
      <StopRow
        seq={0}
        stop={pickup}
        onPress={() => (pickup ? onEdit(pickup.id) : onPick('pickup'))}
      />
      {drops.map((stop, index) => (
        <DraggableDrop
          key={stop.id}
          stop={stop}
          index={index}
          lifted={drag?.from === index}
          shift={drag?.from === index ? lift : shiftOf(index, drag)}
          actions={actions}
        />
      ))}
      {drops.length < plannedDrops && (
        <StopRow
          seq={drops.length + 1}
          hint={
            plannedDrops > 1
              ? `${plannedDrops - drops.length} to add, of the ${plannedDrops} that you priced`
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
