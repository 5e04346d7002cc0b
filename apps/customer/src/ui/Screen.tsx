import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useTheme, type Space } from '../theme/index.ts';
import { column } from './column.ts';

interface ScreenProps {
  /** Stays at the top: a Header, and anything else that should not scroll. */
  header?: ReactNode;
  /** A Footer, which stays above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Holds the page still, while something on it is dragged. */
  scrollLocked?: boolean;
  /** The page returns to its top when this changes, for news that appears there. */
  topKey?: string;
  gutter?: Space | 'none';
  /** The room between children. */
  gap?: Space;
  onRefresh?: () => void;
  refreshing?: boolean;
  testID?: string;
  children?: ReactNode;
}

const SCROLL_THROTTLE_MS = 100;

export function Screen({
  header,
  footer,
  scroll = true,
  scrollLocked,
  topKey,
  gutter = 'lg',
  gap = 'md',
  onRefresh,
  refreshing = false,
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isScrolled, setScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const spacing = { gap: space[gap], paddingHorizontal: gutter === 'none' ? 0 : space[gutter] };
  const paddingBottom = footer ? space.lg : space.xxxl + insets.bottom;

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (topKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header ? (
        <View style={[styles.header, isScrolled && styles.headerOverContent]}>
          <View style={column}>{header}</View>
        </View>
      ) : null}
      {scroll ? (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          scrollEnabled={!scrollLocked}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.xs)}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[column, styles.content, spacing, { paddingBottom }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.red.text}
                colors={[colors.red.fill]}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill, spacing]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderBottomColor: colors.page },
  headerOverContent: { borderBottomColor: colors.border },
  fill: { flex: 1, outlineOffset: -2 },
  content: { flexGrow: 1, paddingTop: space.xs },
}));
