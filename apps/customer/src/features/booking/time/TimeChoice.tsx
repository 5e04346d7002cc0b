import {
  atTimeOfDay,
  DAY,
  formatDayAhead,
  formatTime,
  HOUR,
  ORDER_TYPE_NAMES,
  ORDER_TYPES,
  singaporeDate,
  slotProblem,
  suggestedSlot,
  timeOfDay,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { useIsWide } from '../../../theme/index.ts';
import { Chip, ChipStrip, Segments, Stack } from '../../../ui/index.ts';
import { withType, type Timing } from '../draft/draft.ts';

const TYPES = ORDER_TYPES.map((value) => ({ value, label: ORDER_TYPE_NAMES[value] }));
const DAYS_OFFERED = 7;
const FIRST_HOUR = '08:00';
const HOURS_OFFERED = 13;

interface TimeChoiceProps {
  timing: Timing;
  now: number;
  onChange: (timing: Timing) => void;
}

/** The same time on each of the coming days or, where that is too soon, the soonest. */
function daysAround(slot: number, now: number): number[] {
  const soonest = suggestedSlot(now);
  return Array.from({ length: DAYS_OFFERED }, (_, ahead) =>
    Math.max(soonest, atTimeOfDay(soonest + ahead * DAY, timeOfDay(slot))),
  ).filter((other) => singaporeDate(other) !== singaporeDate(slot));
}

function hoursAround(slot: number, now: number): number[] {
  return Array.from(
    { length: HOURS_OFFERED },
    (_, hours) => atTimeOfDay(slot, FIRST_HOUR) + hours * HOUR,
  ).filter((other) => other !== slot && other >= suggestedSlot(now) && !slotProblem(other, now));
}

/** Now, scheduled or emergency, and for a scheduled delivery the usual days and hours. */
export function TimeChoice({
  timing: { type, scheduledAt },
  now,
  onChange,
}: TimeChoiceProps): ReactElement {
  const isWide = useIsWide();
  const slot = scheduledAt ?? suggestedSlot(now);

  function strip(label: string, others: number[], word: (time: number) => string): ReactElement {
    const times = [slot, ...others].sort((a, b) => a - b);
    return (
      // Chips that come or go move the rest, which a new strip measures afresh.
      <ChipStrip key={label + times.length} label={label} chosen={times.indexOf(slot)}>
        {times.map((time) => (
          <Chip
            key={word(time)}
            label={word(time)}
            selected={time === scheduledAt}
            onPress={() => onChange({ type, scheduledAt: time })}
          />
        ))}
      </ChipStrip>
    );
  }

  return (
    <Stack gap="xs">
      <Segments
        label="When"
        options={TYPES}
        value={type}
        onChange={(chosen) => onChange(withType({ type, scheduledAt }, chosen, now))}
      />
      {type === 'scheduled' && (
        <Stack gap={isWide ? 'md' : 'none'}>
          {strip('Day', daysAround(slot, now), (time) => formatDayAhead(time, now))}
          {strip('Hour', hoursAround(slot, now), (time) => formatTime(time).replace(':00', ''))}
        </Stack>
      )}
    </Stack>
  );
}
