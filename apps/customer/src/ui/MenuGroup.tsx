import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import { Divider } from './Divider.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an overline. */
export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="overline" heading>
          {title}
        </Text>
      ) : null}
      <Card padding="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, overflow: 'hidden' } });
