import { api, proofTokenIn } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, Text } from '../../ui/index.ts';
import { DemoOutbox } from './DemoOutbox.tsx';

/** Says that an address awaits its link, and sends another. */
export function ProofNotice({ email }: { email: string }): ReactElement {
  const { navigate } = useNavigation();
  const request = useApiMutation(api.auth.requestProof);
  return (
    <>
      <Text tone="strong">
        To confirm it, open the link that we mail to it. Until then it gets no receipts or reward
        news.
      </Text>
      {request.isSuccess && (
        <Banner kind="success" message="A link is on its way. Look in your spam folder too." />
      )}
      {request.error && <Banner kind="error" message={messageOf(request.error)} />}
      <Button
        label="Send a new link"
        busy={request.isPending}
        onPress={() => request.mutate(undefined)}
      />
      <DemoOutbox
        to={email}
        note="No email is really sent."
        label="Open the link"
        find={proofTokenIn}
        onFound={(token) => navigate('ConfirmEmail', { token })}
      />
    </>
  );
}
