import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, shadows, sizes, space, useIsWide } from '../theme/index.ts';
import { column } from './column.ts';
import { Overlay } from './Overlay.tsx';
import { RoundButton } from './RoundButton.tsx';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { useAnimatedNumber } from './use-animated-number.ts';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** For content that draws its own heading. The title still names the dialog. */
  hideTitle?: boolean;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const DRAG_TO_START = 4;
const DRAG_TO_CLOSE = 80;

export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  const isWide = useIsWide();
  if (!visible) return null;
  return (
    <Overlay label={panel.title} position={isWide ? 'center' : 'flex-end'} onClose={panel.onClose}>
      <Panel {...panel} />
    </Overlay>
  );
}

function Panel({
  onClose,
  title,
  hideTitle,
  footer,
  testID,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const translateY = useAnimatedNumber(0, useWindowDimensions().height / 2);
  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_TO_START,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderTerminate: () => translateY.setValue(0),
        onPanResponderRelease: (_event, { dy }) => {
          translateY.setValue(0);
          if (dy > DRAG_TO_CLOSE) onClose();
        },
      }),
    [onClose, translateY],
  );

  return (
    <Animated.View
      testID={testID}
      style={[
        column,
        styles.panel,
        isWide && styles.floating,
        { paddingBottom: Math.max(bottom, space.lg), transform: [{ translateY }] },
      ]}
    >
      <View {...drag.panHandlers} style={styles.top}>
        <View style={[styles.handle, isWide && styles.unseen]} />
        {!hideTitle && (
          <Row style={styles.title}>
            <Text variant="section" heading>
              {title}
            </Text>
          </Row>
        )}
      </View>
      <View style={styles.close}>
        <RoundButton icon={X} label="Close" onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.sheet,
  },
  floating: {
    maxWidth: sizes.panel,
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
  },
  unseen: { opacity: 0 },
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm, userSelect: 'none' },
  title: { minHeight: sizes.target, paddingRight: sizes.target + space.md },
  close: { position: 'absolute', top: space.md, right: space.lg, zIndex: 1 },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.handle,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
