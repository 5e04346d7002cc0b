import { MAX_DROPS } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes.ts';
import { DemoLabel } from '../../components/DemoLabel.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { OnDarkContext, space } from '../../theme/index.ts';
import { BrandMark, Button, Row, Screen, Stack, Text } from '../../ui/index.ts';
import { EndingNotice } from './EndingNotice.tsx';
import { narrowColumn, useHasRoomForArt } from './layout.ts';
import { WelcomeArt } from './WelcomeArt.tsx';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const hasRoom = useHasRoomForArt();
  return (
    <OnDarkContext value>
      <Screen header={<OfflineBanner note="Signing in needs a connection." />} gutter="xxl">
        <Stack gap="lg" justify="space-between" style={[narrowColumn, styles.page]}>
          <Row justify="space-between" wrap>
            <Row>
              <BrandMark size={40} />
              <Text variant="section" aria-hidden>
                Hantar
              </Text>
            </Row>
            <DemoLabel />
          </Row>
          <EndingNotice of={['deleted']} />
          {hasRoom && <WelcomeArt />}
          <Stack>
            <Text variant="display" heading={1}>
              Send a parcel across Singapore
            </Text>
            <Text variant="input" tone="strong" style={styles.subline}>
              Now or later, with up to {MAX_DROPS} drop-offs. See the price first, then follow your
              driver live.
            </Text>
          </Stack>
          <Stack gap="sm" style={styles.actions}>
            <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
            <Button
              label="Check a price"
              variant="outline"
              onPress={() => navigation.navigate('Calculator')}
            />
            <Button label="Sign in" variant="link" onPress={() => navigation.navigate('SignIn')} />
          </Stack>
        </Stack>
      </Screen>
    </OnDarkContext>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.xl },
  subline: { lineHeight: 23 },
  actions: { marginTop: space.sm, marginBottom: -space.lg },
});
