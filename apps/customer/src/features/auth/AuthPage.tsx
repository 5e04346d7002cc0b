import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/Page.tsx';
import { space } from '../../theme/index.ts';
import { Stack, Text } from '../../ui/index.ts';
import { narrowColumn, useHasRoomForArt } from './layout.ts';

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
  const hasRoom = useHasRoomForArt();
  return (
    <Page gutter="xxl" offlineNote={offlineNote}>
      <Stack gap="xl" style={narrowColumn}>
        {hasRoom && emblem ? <View style={styles.emblem}>{emblem}</View> : null}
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

const styles = StyleSheet.create({ emblem: { paddingTop: space.lg } });
