import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { iconSize, makeStyles, space } from '../theme/index.ts';
import { column } from './column.ts';
import { Icon } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface FooterProps {
  /** A line of reassurance beside a shield. */
  note?: string;
  children: ReactNode;
}

export function Footer({ note, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
      <Stack gap="sm" style={[column, styles.content]}>
        {children}
        {note ? (
          <Row gap="xs" justify="center">
            <Icon icon={ShieldCheck} size={iconSize.tiny} tone="secondary" />
            <Text variant="small" maxFontSizeMultiplier={1.3}>
              {note}
            </Text>
          </Row>
        ) : null}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
