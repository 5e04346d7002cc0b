import { SECOND } from '@hantar/core';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { useNow } from '../../services/clock.ts';
import { useMeta } from '../../services/meta.ts';
import { BookingPage } from './BookingPage.tsx';
import { stopsProblem, timeProblem } from './draft/checks.ts';
import { useDraft } from './draft/store.ts';
import { StepFooter } from './StepFooter.tsx';
import { UnfinishedStops } from './UnfinishedStops.tsx';
import { useDraftRoute } from './use-draft-route.ts';
import { TimeChoice } from './vehicle/TimeChoice.tsx';
import { VehicleChoice } from './vehicle/VehicleChoice.tsx';

const TITLE = 'Vehicle and time';

export function VehicleScreen({ navigation }: ScreenProps<'Vehicle'>): ReactElement {
  const draft = useDraft();
  const meta = useMeta();
  const now = useNow(10 * SECOND);
  const { estimate, drops } = useDraftRoute(draft);

  const unfinished = stopsProblem(draft, drops);
  if (unfinished) {
    return (
      <BookingPage title={TITLE} step={2}>
        <UnfinishedStops problem={unfinished} />
      </BookingPage>
    );
  }

  const problem = timeProblem(draft, now);
  return (
    <BookingPage
      title={TITLE}
      step={2}
      footer={
        <StepFooter
          label="Get the quote"
          disabled={problem !== null}
          onPress={() => navigation.navigate('Quote')}
        />
      }
    >
      <QueryState query={meta}>
        {({ rateCard }) => (
          <>
            <TimeChoice draft={draft} card={rateCard} now={now} problem={problem} />
            <QueryState query={estimate}>
              {(route) => <VehicleChoice draft={draft} card={rateCard} route={route} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </BookingPage>
  );
}
