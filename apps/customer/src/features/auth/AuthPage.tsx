import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '../../components/Page.tsx';
import { sizes, space } from '../../theme/index.ts';
import { Stack, Text } from '../../ui/index.ts';

interface AuthPageProps {
  /** Stands above the heading. */
  emblem?: ReactNode;
  title: string;
  subline: string;
  offlineNote: string;
  children: ReactNode;
}

/** The frame of the signed-out forms: a narrow column under a large heading. */
export function AuthPage({
  emblem,
  title,
  subline,
  offlineNote,
  children,
}: AuthPageProps): ReactElement {
  return (
    <Page gutter="xxl" offlineNote={offlineNote}>
      <Stack gap="xl" style={styles.column}>
        {emblem}
        <Stack gap="xs">
          <Text variant="pageTitle" heading={1}>
            {title}
          </Text>
          <Text tone="secondary">{subline}</Text>
        </Stack>
        <Stack gap="lg">{children}</Stack>
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center', paddingTop: space.xs },
});
