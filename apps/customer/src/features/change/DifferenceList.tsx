import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StopBadge } from '../../components/StopBadge.tsx';
import { space } from '../../theme/index.ts';
import { IconBadge, MenuGroup, Row, Stack, Text } from '../../ui/index.ts';
import type { Draft } from '../booking/draft/draft.ts';
import { differencesOf, type Edit } from './differences.ts';

interface DifferenceListProps {
  title: string;
  /** The change was not made, so what came before still stands. */
  refused?: boolean;
  before: Draft;
  after: Draft;
}

export function DifferenceList({
  title,
  refused,
  before,
  after,
}: DifferenceListProps): ReactElement | null {
  const differences = differencesOf(before, after);
  if (differences.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {differences.map(({ subject, seq, edits }, index) => (
        <Row key={index} align="flex-start" testID="difference" style={styles.row}>
          {seq === undefined ? <IconBadge icon={Route} size={28} round /> : <StopBadge seq={seq} />}
          <Stack grow gap="sm">
            <Text variant="cardTitle" style={styles.subject}>
              {subject}
            </Text>
            {edits.map((edit) => (
              <EditLine key={edit.name} {...edit} refused={refused} />
            ))}
          </Stack>
        </Row>
      ))}
    </MenuGroup>
  );
}

function EditLine({ name, was, is, refused }: Edit & { refused?: boolean }): ReactElement {
  return (
    <Stack gap="none">
      <Text>
        <Text tone="secondary">{is ? `${name}: ` : `${name} removed`}</Text>
        {is}
      </Text>
      {was ? <Text variant="small">{`${refused ? 'Still' : 'Was'} ${was}`}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  subject: { paddingTop: space.xxs },
});
