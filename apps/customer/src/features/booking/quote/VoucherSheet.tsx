import { bestVoucher, formatDate, formatRoundMoney, type Voucher } from '@hantar/core';
import type { ReactElement } from 'react';
import { serverNow } from '../../../services/server/clock.ts';
import { ChoiceGroup, ChoiceRow, Sheet } from '../../../ui/index.ts';
import { joinParts } from '../../../components/captions.ts';

interface VoucherSheetProps {
  visible: boolean;
  vouchers: Voucher[];
  priceCents: number;
  chosenId: string | null;
  onChoose: (voucherId: string | null) => void;
  onClose: () => void;
}

export function VoucherSheet({
  vouchers,
  priceCents,
  chosenId,
  onChoose,
  ...sheet
}: VoucherSheetProps): ReactElement {
  const best = bestVoucher(vouchers, priceCents);
  const bestFirst = [...vouchers].sort((a, b) => Number(b === best) - Number(a === best));
  return (
    <Sheet {...sheet} title="Choose a voucher">
      <ChoiceGroup label="Voucher">
        {bestFirst.map(({ id, valueCents, expiresAt }) => (
          <ChoiceRow
            key={id}
            title={joinParts(`${formatRoundMoney(valueCents)} voucher`, id === best?.id && 'Best')}
            caption={joinParts(
              `Expires ${formatDate(expiresAt, serverNow())}`,
              valueCents > priceCents &&
                `${formatRoundMoney(valueCents - priceCents)} would be lost`,
            )}
            selected={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
        <ChoiceRow title="No voucher" selected={chosenId === null} onPress={() => onChoose(null)} />
      </ChoiceGroup>
    </Sheet>
  );
}
