import { countOf } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';
import { useOutbox } from './outbox.ts';

/** Stays until the customer has removed, or sent again, what a thread refused. */
export function UnsentNotice({ threadId }: { threadId: string }): ReactElement | null {
  const navigation = useNavigation();
  const count = useOutbox(
    (outbox) => outbox.filter((it) => it.threadId === threadId && it.refusal).length,
  );
  if (count === 0) return null;
  return (
    <Banner
      kind="warning"
      message={`${countOf(count, 'message')} to the driver could not be sent.`}
      action={{ label: 'View', onPress: () => navigation.navigate('Chat', { threadId }) }}
    />
  );
}
