import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { ScrollControl } from '../../../ui/index.ts';
import { edgeSpeed } from './drag.ts';

export interface DragScroller {
  /** Keeps the finger itself from scrolling the page. */
  lock: (locked: boolean) => void;
  /**
   * Scrolls for as long as the finger, at `y` in the window, is near an edge. `report` gets the
   * distance scrolled in this drag, now and whenever it changes.
   */
  follow: (y: number, report: (scrolled: number) => void) => void;
  /** Ends the drag, and gives the distance scrolled in it. */
  stop: () => number;
}

/** Scrolls a page under a dragged row, so that the row can go further than one screen. */
export function useDragScroller(): { scroller: DragScroller; scrollControl: ScrollControl } {
  const [locked, setLocked] = useState(false);
  const [{ scroller, scrollControl }] = useState(() => createScroller(setLocked));
  useEffect(() => () => void scroller.stop(), [scroller]);
  return { scroller, scrollControl: { ...scrollControl, scrollEnabled: !locked } };
}

function createScroller(lock: DragScroller['lock']): ReturnType<typeof useDragScroller> {
  let view: ScrollView | null = null;
  const page = { top: 0, height: 0, contentHeight: 0, offset: 0 };
  let drag: { y: number; report: (scrolled: number) => void; scrolled: number } | null = null;
  let frame = 0;

  function step(since: number): void {
    frame = requestAnimationFrame((now) => {
      if (!drag) return;
      const at = page.offset + drag.scrolled;
      const wanted = at + edgeSpeed(drag.y - page.top, page.height) * (now - (since || now));
      const y = Math.max(0, Math.min(wanted, page.contentHeight - page.height));
      if (y !== at) {
        drag.scrolled += y - at;
        view?.scrollTo({ y, animated: false });
        drag.report(drag.scrolled);
      }
      step(now);
    });
  }

  return {
    scroller: {
      lock,
      follow(y, report) {
        if (!drag) {
          view?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
            Object.assign(page, { top, height });
            step(0);
          });
        }
        drag = { y, report, scrolled: drag?.scrolled ?? 0 };
        report(drag.scrolled);
      },
      stop() {
        const scrolled = drag?.scrolled ?? 0;
        cancelAnimationFrame(frame);
        page.offset += scrolled;
        drag = null;
        return scrolled;
      },
    },
    scrollControl: {
      viewRef: (mounted) => void (view = mounted),
      onContentSizeChange: (_width, height) => (page.contentHeight = height),
      onScroll({ nativeEvent }) {
        // A drag counts its own scrolling, as these events arrive a frame or more late.
        if (!drag) page.offset = nativeEvent.contentOffset.y;
      },
    },
  };
}
