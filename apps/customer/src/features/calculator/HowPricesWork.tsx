import {
  formatLimits,
  formatMoney,
  MINUTE,
  QUOTE_LIFE,
  VEHICLE_NAMES,
  VEHICLES,
  type RateCard,
} from '@hantar/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { PriceCover } from '../../components/PriceCover.tsx';
import { VehicleArt } from '../../components/VehicleArt.tsx';
import { Card, ListRow, LinkRow, Sheet, Stack, SummaryLine, Text } from '../../ui/index.ts';

const TITLE = 'How prices work';

function feeOf(cents: number): string {
  return cents === 0 ? 'Free' : formatMoney(cents);
}

/** A row that opens the rate card in force. */
export function HowPricesWork({ card }: { card: RateCard }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card padding="none">
        <LinkRow
          icon={Info}
          title={TITLE}
          caption="Every rate, and what is included"
          onPress={() => setOpen(true)}
        />
      </Card>
      <Sheet visible={open} title={TITLE} onClose={() => setOpen(false)}>
        <Text>
          You pay the vehicle’s base price, its rate for each kilometre, and any extras below.
          Prices are all-in, and the same at any hour and in any weather.
        </Text>
        {VEHICLES.map((vehicle) => (
          <ListRow
            key={vehicle}
            leading={<VehicleArt vehicle={vehicle} />}
            title={VEHICLE_NAMES[vehicle]}
            caption={formatLimits(card.vehicles[vehicle])}
            trailing={
              <Stack gap="none" align="flex-end">
                <Text variant="control" tabular>
                  {formatMoney(card.vehicles[vehicle].baseCents)}
                </Text>
                <Text variant="caption" tabular>
                  + {formatMoney(card.vehicles[vehicle].perKmCents)}/km
                </Text>
              </Stack>
            }
          />
        ))}
        <Card variant="inset">
          <SummaryLine label="Each drop-off after the first" value={feeOf(card.extraStopCents)} />
          <SummaryLine label="Scheduled slot" value={feeOf(card.scheduledSlotCents)} />
          <SummaryLine label="Emergency, matched first" value={`+${card.emergencyPercent}%`} />
        </Card>
        <PriceCover />
        <Text variant="caption">
          Distance is by road, from the pickup to the last drop-off, to the nearest 0.1 km. A quote
          holds its price for {QUOTE_LIFE / MINUTE} minutes. Rate card {card.version}.
        </Text>
      </Sheet>
    </>
  );
}
