import type { ReactElement } from 'react';
import { IconBadge, Row, Stack, Text, type IconComponent } from '../../ui/index.ts';

interface StepsProps {
  steps: readonly { icon: IconComponent; text: string }[];
}

/** The way to a reward, which is the last step. */
export function Steps({ steps }: StepsProps): ReactElement {
  return (
    <Row stacks gap="sm" align="flex-start">
      {steps.map(({ icon, text }, index) => (
        <Stack key={text} grow gap="sm" align="center">
          <IconBadge icon={icon} tone="red" size={48} round filled={index === steps.length - 1} />
          <Text variant="label" align="center">
            {index + 1}. {text}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
