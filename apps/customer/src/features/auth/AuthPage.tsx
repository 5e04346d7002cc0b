import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Page } from '../../components/Page.tsx';
import { sizes } from '../../theme/index.ts';
import { Stack, Text } from '../../ui/index.ts';

interface AuthPageProps {
  /** Stands above the heading. */
  emblem?: ReactNode;
  title: string;
  subline: string;
  offlineNote: string;
  children: ReactNode;
}

export const narrowColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.dialog,
  alignSelf: 'center',
};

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
      <Stack gap="xl" style={narrowColumn}>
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
