import type { ReactElement, Ref } from 'react';
import type { Entry } from './entries.ts';

export interface MessageListHandle {
  scrollToEnd(): void;
}

/** A list that opens at its end, and follows new entries while the reader is there. */
export interface MessageListProps {
  ref: Ref<MessageListHandle>;
  entries: Entry[];
  header: ReactElement | null;
  renderEntry: (entry: Entry) => ReactElement;
}
