import { Fragment, useImperativeHandle, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MessageListProps } from './message-list-props.ts';

/** FlashList's recycled rows lie in the page in any order, which a screen reader would follow. */
export function MessageList({ ref, entries, header, renderEntry }: MessageListProps): ReactElement {
  const list = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollTo({ y: 0 }) }), []);
  return (
    <ScrollView ref={list} role="log" aria-label="Conversation" tabIndex={0} style={styles.list}>
      {header}
      {entries.map((entry) => (
        <Fragment key={entry.key}>{renderEntry(entry)}</Fragment>
      ))}
    </ScrollView>
  );
}

// Reversed, it scrolls from its foot, and the browser keeps it there as rows are added.
const styles = StyleSheet.create({ list: { flexDirection: 'column-reverse', outlineOffset: -2 } });
