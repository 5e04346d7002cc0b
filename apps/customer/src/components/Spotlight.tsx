import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, type Tone } from '../theme/index.ts';
import { IconBadge, Stack, Text, type IconComponent } from '../ui/index.ts';

interface SpotlightProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** Goes between the title and the message. */
  children?: ReactNode;
}

/** A large disc over a centred heading, which opens each screen about a bonus. */
export function Spotlight({ icon, tone, title, message, children }: SpotlightProps): ReactElement {
  return (
    <Stack align="center" gap="sm" style={styles.spotlight}>
      <IconBadge icon={icon} tone={tone} size={88} round />
      <Text variant="title" heading align="center">
        {title}
      </Text>
      {children}
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  spotlight: { paddingVertical: space.xs },
  message: { maxWidth: sizes.prose },
});
