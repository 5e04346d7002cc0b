import { formatSize, formatWeight, readSize, readWeight } from '@hantar/core';
import type { ReactElement } from 'react';
import { MeasureRow, worded } from './MeasureRow.tsx';
import type { TypedParcel } from './parcel.ts';

interface ParcelEntryProps {
  parcel: TypedParcel;
  onChange: (parcel: TypedParcel) => void;
}

export function ParcelEntry({
  parcel: { weight, size },
  onChange,
}: ParcelEntryProps): ReactElement {
  return (
    <MeasureRow
      measures={[
        {
          label: 'Weight, kg',
          placeholder: 'Optional',
          keyboardType: 'numbers-and-punctuation',
          flex: 2,
          text: weight,
          onChangeText: (text) => onChange({ weight: text, size }),
          reading: worded(readWeight(weight), formatWeight),
        },
        {
          label: 'Parcel size, cm',
          placeholder: 'e.g. 40 x 25 x 25',
          keyboardType: 'numbers-and-punctuation',
          flex: 3,
          text: size,
          onChangeText: (text) => onChange({ weight, size: text }),
          reading: worded(readSize(size), formatSize),
        },
      ]}
    />
  );
}
