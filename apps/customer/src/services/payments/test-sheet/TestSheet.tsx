import {
  DECLINE_ADVICE,
  formatMoney,
  isRefusal,
  METHOD_NAMES,
  type InputOf,
  type ReplyOf,
} from '@hantar/core';
import { payerApi } from '@hantar/core/test-payer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, SummaryLine } from '../../../ui/index.ts';
import { messageOf } from '../../server/failures.ts';
import type { SheetEnding, SheetRequest } from '../sheet.ts';
import { CardSheet } from './CardSheet.tsx';
import { callAsPayer } from './payer.ts';

type Source = InputOf<typeof payerApi.confirm>['body']['source'];

export interface TestSheetProps extends SheetRequest {
  onEnd: (ending: SheetEnding) => void;
  onRefused: (refusal: Error) => void;
}

/** The stand-in processor's sheet: a card form, a wallet, and the bank's 3-D Secure check. */
export function TestSheet(props: TestSheetProps): ReactElement | null {
  const { session, source, amountCents, onEnd, onRefused } = props;
  const { secret } = session;
  const [busy, setBusy] = useState(false);
  const [isChallenged, setChallenged] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A payment's outcome is the server's to tell. Saving a card has no other witness than the sheet.
  const isSaving = amountCents === null;
  const dismiss = (): void => onEnd(busy ? 'finished' : 'dismissed');

  async function send(request: Promise<ReplyOf<typeof payerApi.confirm>>): Promise<void> {
    setBusy(true);
    try {
      const reply = await request;
      setChallenged(reply.status === 'challenged');
      if (reply.status === 'declined' && isSaving) setProblem(DECLINE_ADVICE[reply.decline]);
      else if (reply.status !== 'challenged') onEnd('finished');
    } catch (error) {
      if (isSaving) setProblem(messageOf(error));
      else if (isRefusal(error)) onRefused(error);
      else onEnd('finished');
    }
    setBusy(false);
  }

  function confirm(chosen: Source): void {
    void send(callAsPayer(payerApi.confirm, { body: { secret, source: chosen } }));
  }

  function answer(passed: boolean): void {
    void send(callAsPayer(payerApi.answerChallenge, { body: { secret, passed } }));
  }

  const confirmSavedCard = useEffectEvent(() => source.kind === 'saved_card' && confirm(source));
  useEffect(() => void confirmSavedCard(), []);

  if (isChallenged) {
    return (
      <Sheet visible title="Confirm it is you" onClose={dismiss}>
        <Banner
          kind="info"
          title="Test 3-D Secure check"
          message="With a real card, your bank would ask for a code or open its app here."
        />
        <Button label="Approve" busy={busy} onPress={() => answer(true)} />
        <Button label="Reject" variant="outline" disabled={busy} onPress={() => answer(false)} />
      </Sheet>
    );
  }

  if (source.kind === 'saved_card') return null;

  if (source.kind === 'wallet') {
    const name = METHOD_NAMES[source.wallet];
    return (
      <Sheet visible title={`${name} (test)`} onClose={dismiss}>
        <Banner kind="info" message={`This plays ${name} with a test card. No real money moves.`} />
        <SummaryLine total label="Total" value={formatMoney(amountCents ?? 0)} />
        <Button label={`Confirm with ${name}`} busy={busy} onPress={() => confirm(source)} />
      </Sheet>
    );
  }

  return (
    <CardSheet
      amountCents={amountCents}
      busy={busy}
      problem={problem}
      onSubmit={(card) => confirm({ kind: 'new_card', ...card })}
      onClose={dismiss}
    />
  );
}
