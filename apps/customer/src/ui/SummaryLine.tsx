import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.ts';
import type { Ink } from './ink.ts';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

interface SummaryLineProps {
  label: string;
  value: string;
  /** The value's colour, such as green for a discount. */
  tone?: Ink;
  total?: boolean;
  testID?: string;
}

export function SummaryLine({ label, value, tone, total, testID }: SummaryLineProps): ReactElement {
  return (
    <Row accessible wrap gap="none" align="baseline" testID={testID} style={styles.line}>
      <Text variant={total ? 'cardTitle' : 'caption'}>{label}</Text>
      <Text
        variant={total ? 'total' : 'bodyStrong'}
        tone={tone}
        align="right"
        tabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space.md }, value: { flexGrow: 1 } });
