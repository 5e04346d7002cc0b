import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
  return (
    <Row style={style}>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <Stack grow gap="none">
        <Text variant="control" tone={tone}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Stack>
      {trailing}
    </Row>
  );
}
