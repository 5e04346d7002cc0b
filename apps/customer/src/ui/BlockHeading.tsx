import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.ts';
import type { Action } from './action.ts';
import { Button } from './Button.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

interface BlockHeadingProps {
  title: string;
  action?: Action;
}

export function BlockHeading({ title, action }: BlockHeadingProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text variant="section" heading>
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.sm },
  // The link keeps its full target without making the title's row taller.
  action: { marginVertical: -space.md },
});
