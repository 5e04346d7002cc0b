import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, useIsWide } from '../theme/index.ts';
import { Row } from './Row.tsx';

interface ChipStripProps {
  /** The group's spoken name. */
  label: string;
  /** The index of the chosen chip, which is kept in view. With it, the chips are radios. */
  chosen?: number;
  children: ReactNode;
}

/** How much of the chips before the chosen one stays in view. */
const LEAD = 120;

/** One line of chips that scrolls to the page's edges. With room, and perhaps no touch, it wraps. */
export function ChipStrip({ label, chosen, children }: ChipStripProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  useEffect(
    () => scroller.current?.scrollTo({ x: Math.max(0, offset - LEAD), animated: false }),
    [offset],
  );

  const group = {
    role: chosen === undefined ? 'group' : 'radiogroup',
    'aria-label': label,
  } as const;
  if (useIsWide()) {
    return (
      <Row {...group} wrap gap="none" style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      ref={scroller}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row {...group} gap="sm" style={styles.line}>
        {Children.map(children, (chip, index) => (
          <Slot isChosen={index === chosen} onChosenAt={setOffset}>
            {chip}
          </Slot>
        ))}
      </Row>
    </ScrollView>
  );
}

interface SlotProps {
  isChosen: boolean;
  onChosenAt: (x: number) => void;
  children: ReactNode;
}

function Slot({ isChosen, onChosenAt, children }: SlotProps): ReactElement {
  const [x, setX] = useState(0);
  useEffect(() => {
    if (isChosen) onChosenAt(x);
  }, [isChosen, onChosenAt, x]);
  return <View onLayout={({ nativeEvent }) => setX(nativeEvent.layout.x)}>{children}</View>;
}

const styles = StyleSheet.create({
  wrapped: { columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { paddingHorizontal: space.lg },
});
