import { BIRTHDAY_POINTS } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { Button, Card, RoundButton, Row, Stack, Text } from '../../ui/index.ts';

const usePrompt = createStoredStore({
  name: 'birthday-prompt',
  scope: 'user',
  schema: z.object({ isDismissed: z.boolean() }),
  initial: { isDismissed: false },
});

/** Asks for a missing birthday, until it is dismissed. */
export function BirthdayPrompt(): ReactElement | null {
  const navigation = useNavigation();
  if (usePrompt().isDismissed) return null;
  return (
    <Card variant="inset" padding="md">
      <Row gap="xs">
        <Row grow stacks gap="sm">
          <Stack grow>
            <Text variant="bodyStrong">
              Tell us your birthday for {BIRTHDAY_POINTS} points a year.
            </Text>
          </Stack>
          <Button
            small
            label="Add"
            aria-label="Add your birthday"
            onPress={() => navigation.navigate('Birthday')}
          />
        </Row>
        <RoundButton
          variant="plain"
          icon={X}
          label="Dismiss birthday prompt"
          onPress={() => usePrompt.setState({ isDismissed: true })}
        />
      </Row>
    </Card>
  );
}
