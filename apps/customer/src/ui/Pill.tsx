import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { iconSize, radius, space, useTheme, type Tone } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Marks a status. */
  dot?: boolean;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  dot,
  icon,
  style,
  testID,
}: PillProps): ReactElement {
  const { tint, onTint } = useTheme().colors[tone];
  return (
    // The outer row keeps the pill as narrow as its text, in a stack as well as in a row.
    <Row testID={testID} style={[styles.frame, style]}>
      <Row style={[styles.pill, { backgroundColor: tint }]}>
        {dot && <View style={[styles.dot, { backgroundColor: onTint }]} />}
        {icon && <Icon icon={icon} size={iconSize.tiny} color={onTint} />}
        <Text variant="smallStrong" color={onTint} tabular maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
