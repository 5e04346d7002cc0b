import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, space, useIsCramped, useTheme } from '../theme/index.ts';
import type { Action } from './action.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

const KINDS = {
  error: { tone: 'red', icon: CircleAlert },
  warning: { tone: 'amber', icon: TriangleAlert },
  info: { tone: 'blue', icon: Info },
  success: { tone: 'green', icon: CircleCheck },
} as const;

/** A longer action would squeeze the message, so it goes underneath. */
const LONGEST_ASIDE = 14;

interface BannerProps {
  kind: keyof typeof KINDS;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: Action;
  testID?: string;
}

export function Banner({ kind, title, message, icon, action, testID }: BannerProps): ReactElement {
  const { tint, onTint, border } = useTheme().colors[KINDS[kind].tone];
  const urgent = kind === 'error';
  useAnnouncement(urgent ? message : undefined);
  const isStacked = useIsCramped() || (action?.label.length ?? 0) > LONGEST_ASIDE;
  const link = action && (
    <Touchable onPress={action.onPress} style={[styles.action, !isStacked && styles.aside]}>
      <Text
        variant="label"
        color={onTint}
        align={isStacked ? 'left' : 'center'}
        style={styles.link}
      >
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      testID={testID}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon icon={icon ?? KINDS[kind].icon} color={onTint} />
      <Stack grow gap="none" style={styles.text}>
        {title ? (
          <Text variant="label" color={onTint}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={onTint}>
          {message}
        </Text>
        {isStacked && link}
      </Stack>
      {!isStacked && link}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.banner },
  text: { paddingVertical: space.md },
  action: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  aside: { maxWidth: '35%' },
  link: { textDecorationLine: 'underline' },
});
