import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, type Tone } from '../theme/index.ts';
import type { Action } from './action.ts';
import { Button } from './Button.tsx';
import type { IconComponent } from './Icon.tsx';
import { IconBadge } from './IconBadge.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="lg" testID={testID} style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={64} round />
      <Stack gap="xs">
        <Text variant="price" heading align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: sizes.prose, alignSelf: 'center', paddingVertical: space.huge },
});
