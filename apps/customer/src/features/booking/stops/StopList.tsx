import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme/index.ts';
import { Card } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { dragOf, shiftOf, type Drag } from './drag.ts';
import { DraggableDrop, type DropActions } from './DraggableDrop.tsx';
import { reorderDrop } from './drop-actions.ts';
import { DropMenu } from './DropMenu.tsx';
import { StopRow } from './StopRow.tsx';

interface StopListProps {
  pickup: DraftStop | null;
  /** In the order to show. */
  drops: DraftStop[];
  onPick: (kind: 'pickup' | 'drop') => void;
  onEdit: (stopId: string) => void;
  /** The page must not scroll under a drag. */
  onDragging: (dragging: boolean) => void;
}

export function StopList({
  pickup,
  drops,
  onPick,
  onEdit,
  onDragging,
}: StopListProps): ReactElement {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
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
    return {
      edit: onEdit,
      openMenu: setMenuFor,
      measure: (id, height) => heights.set(id, height),
      grip: onDragging,
      drag(index, distance) {
        const next = dragAt(index, distance);
        setDrag((current) => (current?.to === next.to ? current : next));
      },
      drop(index, distance) {
        setDrag(null);
        onDragging(false);
        reorderDrop(ids, index, dragAt(index, distance).to);
      },
    };
  }, [heights, onDragging, onEdit, order]);

  return (
    <Card padding="none" style={styles.card}>
      <StopRow
        seq={0}
        stop={pickup}
        onPress={() => (pickup ? onEdit(pickup.id) : onPick('pickup'))}
      />
      {drops.length === 0 && <StopRow seq={1} onPress={() => onPick('drop')} />}
      {drops.map((stop, index) => (
        <DraggableDrop
          key={stop.id}
          stop={stop}
          index={index}
          lifted={drag?.from === index}
          shift={shiftOf(index, drag)}
          actions={actions}
        />
      ))}
      <DropMenu drops={drops} stopId={menuFor} onClose={() => setMenuFor(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.xs } });
