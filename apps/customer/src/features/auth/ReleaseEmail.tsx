import { api } from '@hantar/core';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Button, Dialog } from '../../ui/index.ts';
import { LinkOutcome } from './LinkOutcome.tsx';
import { useLeaveLink } from './use-leave-link.ts';

interface ReleaseEmailProps {
  token: string;
  onReleased: () => void;
}

/** Lets a mailbox's owner take their address off the account of someone who mistyped it. */
export function ReleaseEmail({ token, onReleased }: ReleaseEmailProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const release = useApiMutation(api.auth.releaseEmail, { onSuccess: onReleased });
  return (
    <>
      <Button variant="link" label="This is not my account" onPress={() => setIsAsking(true)} />
      <Dialog
        visible={isAsking}
        danger
        icon={MailX}
        title="Take your email off it?"
        message="The account stays with whoever made it, and your address no longer opens it. If the account is yours after all, you may lose your way in."
        confirmLabel="Take it off"
        busy={release.isPending}
        error={release.error ? messageOf(release.error) : undefined}
        onConfirm={() => release.mutate({ body: { token } })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

export function EmailReleased({ email }: { email: string }): ReactElement {
  return (
    <LinkOutcome
      kind="done"
      title="Your email is free"
      subline={`${email} is off that account. You can use it for one of your own.`}
      action={useLeaveLink('SignUp', email)}
    />
  );
}
