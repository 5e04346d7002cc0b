import { formatSize, formatWeight, readSize, readWeight } from '@hantar/core';
import type { ReactElement } from 'react';
import type { CalculationProps } from './calculation.ts';
import { MeasureRow, worded } from './MeasureRow.tsx';

/** Another parcel may need another vehicle, so a change hands the choice back to the calculator. */
export function ParcelEntry({ calculation, onChange }: CalculationProps): ReactElement {
  const { weight, size } = calculation;
  return (
    <MeasureRow
      measures={[
        {
          label: 'Weight, kg',
          placeholder: 'Optional',
          keyboardType: 'numbers-and-punctuation',
          flex: 2,
          text: weight,
          onChangeText: (text) => onChange({ weight: text, vehicle: null }),
          reading: worded(readWeight(weight), formatWeight),
        },
        {
          label: 'Parcel size, cm',
          placeholder: 'e.g. 40 x 25 x 25',
          keyboardType: 'numbers-and-punctuation',
          flex: 3,
          text: size,
          onChangeText: (text) => onChange({ size: text, vehicle: null }),
          reading: worded(readSize(size), formatSize),
        },
      ]}
    />
  );
}
