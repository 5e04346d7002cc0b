import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { makeStyles, sizes, space, useIsCramped } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { ListRow, type RowText } from './ListRow.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface LinkRowProps extends RowText {
  /** Without it the row only shows its text. */
  onPress?: () => void;
  /** Short text at the end of the row. */
  value?: string;
  /** In place of the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function LinkRow({
  onPress,
  value,
  trailing,
  danger,
  disabled,
  testID,
  ...text
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const caption = isCramped ? [text.caption, value].filter(Boolean).join('\n') : text.caption;
  const end = (
    <>
      {value && !isCramped ? (
        <Text tone="secondary" align="right" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="secondary" />)}
    </>
  );
  const row = {
    testID,
    style: styles.row,
    children: (
      <ListRow
        {...text}
        caption={caption}
        tone={danger ? 'red' : 'neutral'}
        trailing={end}
        style={styles.content}
      />
    ),
  };
  return onPress ? (
    <Touchable {...row} onPress={onPress} disabled={disabled} pressedStyle={styles.pressed} />
  ) : (
    <Row {...row} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  content: { flex: 1, paddingVertical: space.xxs },
  value: { maxWidth: '50%' },
  pressed: { backgroundColor: colors.soft },
}));
