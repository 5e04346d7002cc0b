import { billableKm, formatKm, MAX_DROPS, readDistance } from '@hantar/core';
import type { ReactElement } from 'react';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Row, Stack, Stepper, Text } from '../../ui/index.ts';
import { MeasureRow, worded, type Measure } from '../booking/parcel/MeasureRow.tsx';
import type { CalculationProps } from './calculation.ts';

export function DistanceEntry({ calculation, onChange }: CalculationProps): ReactElement {
  const styles = useStyles();
  const distance: Measure = {
    label: 'Distance, km',
    placeholder: 'e.g. 12.5',
    keyboardType: 'decimal-pad',
    flex: 2,
    text: calculation.distance,
    onChangeText: (text) => onChange({ distance: text }),
    reading: worded(readDistance(calculation.distance), (km) => formatKm(billableKm(km))),
  };
  return (
    <MeasureRow measures={[distance]}>
      <Stack justify="center" style={styles.tile}>
        <Row wrap gap="none" justify="space-between" style={styles.drops}>
          <Text variant="overline" aria-hidden>
            Drops
          </Text>
          <Stepper
            label="Drop-offs"
            value={calculation.dropCount}
            min={1}
            max={MAX_DROPS}
            onChange={(dropCount) => onChange({ dropCount })}
          />
        </Row>
      </Stack>
    </MeasureRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drops: { padding: space.xs, paddingLeft: space.md },
  tile: {
    flex: 3,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
  },
}));
