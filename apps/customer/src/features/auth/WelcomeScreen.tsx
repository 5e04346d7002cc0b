import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { Button } from '../../ui/index.ts';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Page title="Welcome" root>
      <Button label="Check a price" onPress={() => navigation.navigate('Calculator')} />
    </Page>
  );
}
