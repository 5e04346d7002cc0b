import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/index.ts';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { ListRow, type RowText } from './ListRow.tsx';

interface ChoiceRowProps extends RowText {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

/** One radio of a ChoiceGroup. */
export function ChoiceRow({
  selected,
  onPress,
  disabled,
  testID,
  ...text
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card selected={selected} onPress={onPress} disabled={disabled} testID={testID}>
      <ListRow
        {...text}
        trailing={
          selected ? <Icon icon={CircleCheck} /> : <Icon icon={Circle} color={colors.fieldBorder} />
        }
      />
    </Card>
  );
}
