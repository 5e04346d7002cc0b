import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme/index.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface LoadingProps {
  /** Shown under the spinner. */
  label?: string;
}

export function Loading({ label }: LoadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack align="center" justify="center" style={styles.loading}>
      <ActivityIndicator size="large" color={colors.red.text} aria-label={label ?? 'Loading'} />
      {label ? (
        <Text tone="secondary" align="center" aria-hidden>
          {label}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, paddingVertical: space.huge } });
