import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
  type ViewProps,
} from 'react-native';
import { haptic } from '../../../ui/index.ts';
import { useDraftStore, type DraftStore } from '../draft/store.ts';
import { dragOf, type Drag } from './drag.ts';
import { reorderDrop } from './drop-actions.ts';
import { swallowClick } from './swallow-click';
import type { DragScroller } from './use-drag-scroller.ts';

export interface RowHandles {
  measure: (stopId: string, height: number) => void;
  propsFor: (index: number) => ViewProps;
}

interface Gestures {
  handles: RowHandles;
  /** The list follows the drag, since a quick mouse leaves a handle in its first move. */
  listProps: GestureResponderHandlers;
}

interface RowDrag extends Gestures {
  drag: Drag | null;
  /** How far the dragged row is from its place. */
  lift: Animated.Value;
}

const DRAG_TO_START = 4;

/** Reorders the drop-offs, given in the order shown, when one is dragged by its handle. */
export function useRowDrag(ids: string[], scroller: DragScroller): RowDrag {
  const store = useDraftStore();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [lift] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map<string, number>());
  // As text, the order stays equal while a stop is edited, and so the other rows do not render.
  const order = ids.join();
  const gestures = useMemo(
    () =>
      createGestures(store, order.split(','), heights, scroller, (next, distance) => {
        lift.setValue(distance);
        setDrag((current) => (current?.to === next?.to ? current : next));
      }),
    [heights, lift, order, scroller, store],
  );
  return { ...gestures, drag, lift };
}

function createGestures(
  store: DraftStore,
  ids: string[],
  heights: Map<string, number>,
  scroller: DragScroller,
  show: (drag: Drag | null, distance: number) => void,
): Gestures {
  let gripped: number | null = null;
  const dragAt = (index: number, distance: number): Drag =>
    dragOf(
      ids.map((id) => heights.get(id) ?? 0),
      index,
      distance,
    );

  /** Notes where a press began, and leaves the press itself to the button under it. */
  function grip(index: number | null): false {
    gripped = index;
    return false;
  }

  function letGo(): number {
    show(null, 0);
    scroller.lock(false);
    return scroller.stop();
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponderCapture: () => grip(null),
    onMoveShouldSetPanResponderCapture: (_event, { dy }) =>
      gripped !== null && Math.abs(dy) > DRAG_TO_START,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => haptic('light'),
    onPanResponderMove(_event, { dy, moveY }) {
      const index = gripped;
      if (index === null) return;
      scroller.follow(moveY, (scrolled) => show(dragAt(index, dy + scrolled), dy + scrolled));
    },
    onPanResponderRelease(_event, { dy }) {
      swallowClick();
      const distance = dy + letGo();
      if (gripped !== null) reorderDrop(store, ids, gripped, dragAt(gripped, distance).to);
    },
    onPanResponderTerminate: letGo,
  });

  return {
    listProps: panHandlers,
    handles: {
      measure: (id, height) => heights.set(id, height),
      propsFor: (index) => ({
        onStartShouldSetResponderCapture: () => grip(index),
        onTouchStart: () => scroller.lock(true),
        onTouchEnd: () => scroller.lock(false),
        onTouchCancel: () => scroller.lock(false),
      }),
    },
  };
}
