import { VEHICLE_NAMES } from '@hantar/core';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import type { ChangeStepProps } from '../../app/routes.ts';
import { joinParts } from '../../components/captions.ts';
import { VEHICLE_ICONS } from '../../components/vehicle-icons.ts';
import { Banner, Card, LinkRow, MenuGroup } from '../../ui/index.ts';
import { BookingPage } from '../booking/BookingPage.tsx';
import { isOptimised, stopsProblem } from '../booking/draft/checks.ts';
import { stopsOf } from '../booking/draft/draft.ts';
import { useDraftWhileFocused, type Amending } from '../booking/draft/store.ts';
import { StepFooter } from '../booking/StepFooter.tsx';
import { StopRow } from '../booking/stops/StopRow.tsx';
import { StopsPage } from '../booking/stops/StopsPage.tsx';
import { isSamePlan } from './differences.ts';
import { DiscardButton } from './DiscardButton.tsx';
import { loadOf, timeOf } from './facets.ts';
import { draftOf } from './plan.ts';

interface StopsStepProps extends ChangeStepProps<'Stops'>, Amending {
  onLeave: () => void;
}

export function StopsStep({ navigation, order, scope, onLeave }: StopsStepProps): ReactElement {
  const draft = useDraftWhileFocused();
  const isEdited = !isSamePlan(draftOf(order), draft) || (isOptimised(draft) && !order.optimised);
  const vehicle = draft.vehicle ?? order.vehicle;
  const next = {
    label: 'Review the change',
    disabled: !isEdited,
    onPress: () => navigation.navigate('Review'),
  };
  const discard = isEdited && <DiscardButton order={order} onDone={onLeave} />;

  if (scope === 'contacts') {
    return (
      <BookingPage
        title="Change order"
        footer={<StepFooter {...next} obstacle={stopsProblem(draft)} />}
      >
        <Banner
          kind="info"
          message="It is on its way. Until the driver reaches a stop, tap it to change its contact, unit or note."
        />
        <Card padding="none" gap="none">
          {stopsOf(draft).map(
            (stop, seq) =>
              order.stops[seq]?.status === 'pending' && (
                <StopRow
                  key={stop.id}
                  seq={seq}
                  stop={stop}
                  onPress={() => navigation.navigate('StopDetails', { stopId: stop.id })}
                />
              ),
          )}
        </Card>
        {discard}
      </BookingPage>
    );
  }

  const trip =
    scope === 'everything'
      ? {
          icon: VEHICLE_ICONS[vehicle],
          title: 'Vehicle and time',
          caption: joinParts(VEHICLE_NAMES[vehicle], timeOf(draft), loadOf(draft)),
        }
      : { icon: Package, title: 'What is being sent', caption: loadOf(draft) };
  return (
    <StopsPage
      title="Change order"
      next={next}
      notice={
        <MenuGroup>
          <LinkRow {...trip} onPress={() => navigation.navigate('Vehicle')} />
        </MenuGroup>
      }
      reset={discard}
    />
  );
}
