import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Entry } from './entries.ts';
import type { MessageListProps } from './message-list-props.ts';

/** The threshold is a share of the list's height. */
const FOLLOWING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ ref, entries, header, renderEntry }: MessageListProps): ReactElement {
  const list = useRef<FlashListRef<Entry>>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToEnd() }), []);
  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => renderEntry(item)}
      maintainVisibleContentPosition={FOLLOWING}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
    />
  );
}
