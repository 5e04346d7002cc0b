import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, space, useHasTwoPanes, useTheme, type Space } from '../theme/index.ts';
import { AboveKeyboard } from './AboveKeyboard';
import { column } from './column.ts';

/** For a page that directs its own scrolling, as it must while something on it is dragged. */
export interface ScrollControl extends Pick<
  ScrollViewProps,
  'scrollEnabled' | 'onScroll' | 'onContentSizeChange'
> {
  viewRef?: Ref<ScrollView | null>;
}

interface ScreenProps {
  /** Stays at the top: a Header, and anything else that should not scroll. */
  header?: ReactNode;
  /** A Footer, which stays above the keyboard. */
  footer?: ReactNode;
  /** Fills a second pane, such as with a map. It is left out unless `useHasTwoPanes()`. */
  aside?: ReactNode;
  /** Turn it off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  scrollControl?: ScrollControl;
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
  aside,
  scroll = true,
  scrollControl: { viewRef, onScroll, ...scrollControl } = {},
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
  const hasAside = useHasTwoPanes() && Boolean(aside);
  const spacing = { gap: space[gap], paddingHorizontal: gutter === 'none' ? 0 : space[gutter] };
  const paddingBottom = footer ? space.lg : space.xxxl + insets.bottom;

  const scroller = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(viewRef, () => scroller.current);
  useEffect(() => {
    if (topKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  return (
    <AboveKeyboard
      testID={testID}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasAside && <View style={styles.aside}>{aside}</View>}
      <View style={hasAside ? styles.pane : styles.fill}>
        {header ? (
          <View style={[styles.header, isScrolled && styles.headerOverContent]}>
            <View style={column}>{header}</View>
          </View>
        ) : null}
        {scroll ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            {...scrollControl}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            onScroll={(event) => {
              setScrolled(event.nativeEvent.contentOffset.y > space.xs);
              onScroll?.(event);
            }}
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
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  aside: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  pane: { width: sizes.pane },
  header: { borderBottomWidth: 1, borderBottomColor: colors.page },
  headerOverContent: { borderBottomColor: colors.border },
  fill: { flex: 1, outlineOffset: -2 },
  content: { flexGrow: 1, paddingTop: space.xs },
}));
