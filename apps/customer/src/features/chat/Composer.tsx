import { formatCount, MAX_MESSAGE_LENGTH, newMessageFields } from '@hantar/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { makeStyles, sizes, space } from '../../theme/index.ts';
import { BareInput, haptic, RoundButton, Row, Text } from '../../ui/index.ts';
import { composerKeys } from './composer-keys';
import { queueMessage } from './outbox.ts';

const COUNTED_FROM = MAX_MESSAGE_LENGTH - 100;
const TALLEST = 140;

/** What is typed in each thread, which outlasts leaving it. */
const useDrafts = createStoredStore({
  name: 'chat-drafts',
  scope: 'user',
  schema: z.record(z.string(), z.string().optional()),
  initial: {},
});

interface ComposerProps {
  threadId: string;
  /** The order that the next message reports. */
  orderId?: string;
  onSent?: () => void;
}

export function Composer({ threadId, orderId, onSent }: ComposerProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const text = useDrafts((drafts) => drafts[threadId] ?? '');
  const setText = (draft: string): void => useDrafts.setState({ [threadId]: draft || undefined });
  const body = newMessageFields.shape.body.safeParse(text).data;
  const length = [...text.trim()].length;

  function send(): void {
    if (!body) return;
    haptic('light');
    queueMessage({ threadId, body, orderId });
    setText('');
    onSent?.();
  }

  const keys = composerKeys(send);
  return (
    <>
      {length >= COUNTED_FROM && (
        <Text role="status" variant="small" tone={body ? 'secondary' : 'red'} tabular>
          {formatCount(length)} of {formatCount(MAX_MESSAGE_LENGTH)} characters.
          {body ? '' : ' Shorten it to send.'}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <BareInput
          {...keys}
          multiline
          aria-label="Message"
          placeholder="Write a message"
          value={text}
          onChangeText={setText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[keys.style, styles.input, focused && styles.focused]}
        />
        <RoundButton
          variant="primary"
          icon={SendHorizontal}
          label="Send"
          disabled={!body}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    maxHeight: TALLEST,
    paddingHorizontal: space.lg,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.soft,
  },
  focused: { outlineWidth: 2, outlineOffset: -2, outlineColor: colors.text },
}));
