import { REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { Terms } from '../../components/Terms.tsx';
import { LinkRow, Sheet } from '../../ui/index.ts';

const TITLE = 'Referral terms';

const TERMS = [
  {
    topic: 'The reward',
    text: `You each get ${REFERRAL_POINTS} points, which buy a ${REFERRAL_WORTH} voucher, when the invited friend’s first delivery is completed.`,
  },
  {
    topic: 'The code',
    text: 'The link fills it in at sign-up. It can also be added later, until that first delivery.',
  },
  {
    topic: 'Who can be invited',
    text: 'Any number of friends, and each person once. You cannot invite yourself, or whoever invited you.',
  },
  {
    topic: 'Cancellations and refunds',
    text: 'A cancelled order does not use the reward up. If all of the friend’s deliveries are refunded in full, both rewards go back until the next one.',
  },
  { topic: 'Privacy', text: 'The one who invites sees only a friend’s first name and progress.' },
];

/** A row of a menu, which opens the terms. */
export function ReferralTerms(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow icon={FileText} title={TITLE} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={TITLE} onClose={() => setOpen(false)}>
        <Terms title={`${REFERRAL_WORTH} each`} terms={TERMS} />
      </Sheet>
    </>
  );
}
