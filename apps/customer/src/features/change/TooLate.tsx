import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { Banner, Button, EmptyState, Footer } from '../../ui/index.ts';
import type { Amending, DraftStore } from '../booking/draft/store.ts';
import { stillAllowed } from './allowed.ts';
import { DifferenceList } from './DifferenceList.tsx';
import { isSamePlan } from './differences.ts';
import { DiscardButton } from './DiscardButton.tsx';
import { draftOf } from './plan.ts';

interface TooLateProps extends Amending {
  store: DraftStore;
  problem: string;
  onReview: () => void;
  onLeave: () => void;
}

/** Says which edits the driver has overtaken, and keeps the others. */
export function TooLate({
  order,
  scope,
  store,
  problem,
  onReview,
  onLeave,
}: TooLateProps): ReactElement {
  const [standing, draft] = [draftOf(order), store.getState()];
  const reachedIds = order.stops.flatMap(({ id, status }) => (status === 'pending' ? [] : id));
  const rest = stillAllowed(standing, draft, scope, reachedIds);
  const hasRest = !isSamePlan(standing, rest);
  const hasLapsed = order.changes.at(-1)?.status === 'lapsed';
  const message = hasLapsed ? `${problem} Any money sent for the change is refunded.` : problem;
  const keepRestThen = (goOn: () => void) => (): void => {
    goOn();
    store.setState(rest);
  };

  return (
    <Page
      title="Change order"
      onBack={keepRestThen(onLeave)}
      footer={
        <Footer>
          <Button
            label={hasRest ? 'Review the rest' : 'Back to the order'}
            onPress={keepRestThen(hasRest ? onReview : onLeave)}
          />
        </Footer>
      }
    >
      {hasRest ? (
        <Banner kind="warning" icon={Lock} title="Too late for part of this" message={message} />
      ) : (
        <EmptyState
          icon={Lock}
          tone="amber"
          title={
            isSamePlan(standing, draft) ? 'Nothing can change now' : 'Too late for this change'
          }
          message={message}
        />
      )}
      <DifferenceList refused title="Too late to change" before={rest} after={draft} />
      <DifferenceList title="Can still change" before={standing} after={rest} />
      {hasRest && <DiscardButton order={order} onDone={onLeave} />}
    </Page>
  );
}
