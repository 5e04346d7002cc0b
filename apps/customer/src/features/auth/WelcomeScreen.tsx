import { MAX_DROPS } from '@hantar/core';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { OnDarkContext } from '../../theme/index.ts';
import { BrandMark, Button, Footer, Row, Screen, Stack, Text } from '../../ui/index.ts';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const footer = (
    <Footer>
      <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
      <Button
        label="Check a price"
        variant="outline"
        onPress={() => navigation.navigate('Calculator')}
      />
      <Button label="Sign in" variant="link" onPress={() => navigation.navigate('SignIn')} />
    </Footer>
  );
  return (
    <OnDarkContext value>
      <Screen header={<OfflineBanner />} footer={footer}>
        <Stack grow justify="space-evenly" gap="xxl">
          <Row gap="md">
            <BrandMark size={40} />
            <Text variant="section">Hantar</Text>
          </Row>
          <Stack gap="lg">
            <Text variant="display" heading>
              Send a parcel across Singapore
            </Text>
            <Text variant="input" tone="strong">
              Now or later, with up to {MAX_DROPS} drop-offs. See the price first, then follow your
              driver live.
            </Text>
            <DemoLabel />
          </Stack>
        </Stack>
      </Screen>
    </OnDarkContext>
  );
}
