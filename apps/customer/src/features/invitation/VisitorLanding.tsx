import { formatCode } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { continueAfterSignIn } from '../../services/session/after-sign-in.ts';
import { Button, Footer, Text } from '../../ui/index.ts';
import { useStartBooking } from '../booking/start-booking.ts';
import { BLANK_CALCULATION, bookingOf } from '../calculator/calculation.ts';
import { useInvitation } from '../referral/use-invitation.ts';
import { Offer } from './Offer.tsx';
import { TripPricer } from './TripPricer.tsx';

export function VisitorLanding({ code }: { code: string }): ReactElement {
  const { navigate } = useNavigation();
  const startBooking = useStartBooking();
  const [calculation, setCalculation] = useState(BLANK_CALCULATION);

  // A trip that was priced here is waiting after sign-up.
  function signUp(): void {
    const booking = bookingOf(calculation);
    if (booking.route) startBooking(booking);
    else navigate('SignUp');
  }

  // A customer who has not had a delivery yet can still add the code.
  function signIn(): void {
    continueAfterSignIn(`/invite/${code}`);
    navigate('SignIn');
  }

  return (
    <Page
      title="Invitation"
      gap="lg"
      footer={
        <Footer>
          <Button label="Create an account" onPress={signUp} />
          <Button variant="link" label="I have an account" onPress={signIn} />
        </Footer>
      }
    >
      <QueryState query={useInvitation(code)}>
        {({ inviterName }) => (
          <Offer inviterName={inviterName}>
            <TripPricer
              calculation={calculation}
              onChange={(changes) => setCalculation({ ...calculation, ...changes })}
            />
            <Text variant="caption" align="center" selectable>
              The code <Text variant="label">{formatCode(code)}</Text> is filled in when you sign
              up.
            </Text>
          </Offer>
        )}
      </QueryState>
      {Platform.OS === 'web' && (
        <Button
          variant="link"
          label="Open in the app"
          onPress={() => void Linking.openURL(`hantar://invite/${code}`)}
        />
      )}
    </Page>
  );
}
