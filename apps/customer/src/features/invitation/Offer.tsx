import { REFERRAL_POINTS, REFERRAL_WORTH } from '@hantar/core';
import type { ReactElement, ReactNode } from 'react';
import { MenuGroup } from '../../ui/index.ts';
import { GiftHero } from '../referral/GiftHero.tsx';
import { ReferralTerms } from '../referral/ReferralTerms.tsx';

interface OfferProps {
  inviterName: string;
  /** Goes between the gift and its terms. */
  children?: ReactNode;
}

export function Offer({ inviterName, children }: OfferProps): ReactElement {
  return (
    <>
      <GiftHero
        other={inviterName}
        title={`${inviterName} invited you to Hantar`}
        message={`Send a parcel anywhere in Singapore. Once it is delivered, you each get ${REFERRAL_WORTH} off your next, as ${REFERRAL_POINTS} points.`}
      />
      {children}
      <MenuGroup>
        <ReferralTerms />
      </MenuGroup>
    </>
  );
}
