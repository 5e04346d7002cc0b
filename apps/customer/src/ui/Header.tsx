import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, space, useIsCramped } from '../theme/index.ts';
import { Pill } from './Pill.tsx';
import { Progress } from './Progress.tsx';
import { RoundButton } from './RoundButton.tsx';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface HeaderProps {
  title?: string;
  caption?: string;
  onBack?: () => void;
  /** For a screen that slides up over another. */
  onClose?: () => void;
  step?: { current: number; total: number };
  /** One or two RoundButtons, or a Pill. */
  actions?: ReactNode;
  /** Floats over the title and the caption. */
  overTitle?: ReactNode;
}

/** Below this, a full-sized title between two buttons would need a second line. */
const NARROW_WIDTH = 360;

export function Header({
  title,
  caption,
  onBack,
  onClose,
  step,
  actions,
  overTitle,
}: HeaderProps): ReactElement {
  const isCramped = useIsCramped();
  const innerTitle = useWindowDimensions().width < NARROW_WIDTH ? 'section' : 'title';
  return (
    <Stack style={styles.header}>
      <Row style={styles.bar}>
        {onBack && <RoundButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <Stack grow gap="none">
          {title ? (
            <Text
              variant={onBack || onClose ? innerTitle : 'pageTitle'}
              heading={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          ) : null}
          {caption ? (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {caption}
            </Text>
          ) : null}
          {overTitle}
        </Stack>
        <Row gap="sm">
          {step && !isCramped && <Pill label={`${step.current} of ${step.total}`} />}
          {actions}
          {onClose && <RoundButton icon={X} label="Close" onPress={onClose} />}
        </Row>
      </Row>
      {step && (
        <Progress
          label={`Step ${step.current} of ${step.total}`}
          value={step.current / step.total}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  bar: { minHeight: sizes.target },
});
