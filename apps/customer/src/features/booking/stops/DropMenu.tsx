import { stopName } from '@hantar/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuGroup, LinkRow, Sheet, Text } from '../../../ui/index.ts';
import type { DraftStop } from '../draft/draft.ts';
import { useDraftStore } from '../draft/store.ts';
import { removeDropWithUndo, reorderDrop } from './drop-actions.ts';

interface DropMenuProps {
  /** In the order shown. */
  drops: DraftStop[];
  /** The menu is open while this names a drop-off. */
  stopId: string | null;
  onClose: () => void;
}

export function DropMenu({ drops, stopId, onClose }: DropMenuProps): ReactElement | null {
  const store = useDraftStore();
  const ids = drops.map(({ id }) => id);
  const from = drops.findIndex(({ id }) => id === stopId);
  const stop = drops[from];
  if (!stop) return null;

  const last = drops.length - 1;
  const moves = [
    { title: 'Move to first', icon: ArrowUpToLine, to: 0, offered: from > 1 },
    { title: 'Move up', icon: ArrowUp, to: from - 1, offered: from > 0 },
    { title: 'Move down', icon: ArrowDown, to: from + 1, offered: from < last },
    { title: 'Move to last', icon: ArrowDownToLine, to: last, offered: from < last - 1 },
  ].filter(({ offered }) => offered);

  const thenClose = (act: () => void) => (): void => {
    act();
    onClose();
  };

  return (
    <Sheet visible title={stopName(from + 1)} onClose={onClose}>
      <Text tone="strong">{stop.line}</Text>
      <MenuGroup>
        {moves.map(({ title, icon, to }) => (
          <LinkRow
            key={title}
            icon={icon}
            title={title}
            trailing={false}
            onPress={thenClose(() => reorderDrop(store, ids, from, to))}
          />
        ))}
        <LinkRow
          danger
          icon={Trash}
          title="Remove"
          trailing={false}
          onPress={thenClose(() => removeDropWithUndo(store, stop, from + 1))}
        />
      </MenuGroup>
    </Sheet>
  );
}
