import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, useIsCramped } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import type { Ink } from './ink.ts';

export interface RowText {
  title: string;
  caption?: string;
  icon?: IconComponent;
  /** In place of the icon: an IconBadge, an Avatar or a marker. */
  leading?: ReactNode;
}

interface ListRowProps extends RowText {
  tone?: Ink;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The layout that rows share: a picture, a title over a caption, and something at the end. */
export function ListRow({
  title,
  caption,
  icon,
  leading,
  tone,
  trailing,
  style,
}: ListRowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row style={style}>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <Row grow gap="none" wrap={isCramped} style={styles.body}>
        <Stack gap="none" grow={!isCramped} style={isCramped && styles.roomyText}>
          <Text variant="control" tone={tone}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Stack>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { rowGap: space.xs, columnGap: space.md },
  // Whatever would take more of the width than this leaves goes under the text.
  roomyText: { flexGrow: 1, flexBasis: '66%' },
});
