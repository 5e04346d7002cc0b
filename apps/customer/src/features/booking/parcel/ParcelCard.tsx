import {
  formatSize,
  formatWeight,
  MAX_PARCEL_COUNT,
  MAX_PARCEL_NAME,
  readSize,
  readWeight,
} from '@hantar/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts, unbroken } from '../../../components/captions.ts';
import { iconSize, sizes, space } from '../../../theme/index.ts';
import {
  Button,
  Card,
  Checkbox,
  Field,
  Icon,
  Row,
  Stack,
  Stepper,
  Text,
  Touchable,
} from '../../../ui/index.ts';
import { MeasureRow, worded } from './MeasureRow.tsx';
import { nameOf, parcelOf, parcelsProblem, typedParcelOf, type TypedParcel } from './parcel.ts';
import { presetFor, PRESETS } from './presets.ts';

interface ParcelProps {
  parcel: TypedParcel;
  /** A count of 0 removes it. */
  onChange: (parcel: TypedParcel) => void;
}

interface ParcelCardProps extends ParcelProps {
  open: boolean;
  onOpen: (open: boolean) => void;
}

function captionOf(typed: TypedParcel): string {
  const { sizeCm, weightKg, upright, nothingOnTop, stacksTo = 1, count } = parcelOf(typed);
  const isTypical = PRESETS.map(typedParcelOf).some(
    ({ name, size }) => name === typed.name && size === typed.size,
  );
  return joinParts(
    sizeCm && `${isTypical ? 'Typically ' : ''}${formatSize(sizeCm)}`,
    weightKg !== undefined && unbroken(formatWeight(weightKg)),
    upright && 'upright',
    nothingOnTop &&
      (Math.min(count, stacksTo) > 1 ? unbroken(`at most ${stacksTo} high`) : 'nothing on top'),
  );
}

/** One kind of thing and its count. It opens to its measures, and stays open while one is unreadable. */
export function ParcelCard({ parcel, open, onOpen, onChange }: ParcelCardProps): ReactElement {
  const isOpen = open || parcelsProblem([parcel]) !== null;
  const name = nameOf(parcel);
  const caption = captionOf(parcel) || 'No measures yet';

  function edit(changed: TypedParcel): void {
    onOpen(true);
    onChange(changed);
  }

  return (
    <Card padding="md" testID="parcel">
      <Row stacks gap="xs">
        <Touchable
          aria-label={`Change ${name}, ${caption}`}
          aria-expanded={isOpen}
          onPress={() => onOpen(!isOpen)}
          style={styles.summary}
        >
          <Row gap="xs">
            <Text variant="control">{name}</Text>
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size={iconSize.inline} tone="secondary" />
          </Row>
          <Text variant="small">{caption}</Text>
        </Touchable>
        <Stepper
          label={name}
          value={parcel.count}
          min={0}
          max={MAX_PARCEL_COUNT}
          onChange={(count) => onChange({ ...parcel, count })}
        />
      </Row>
      {isOpen && <Measures parcel={parcel} onChange={edit} />}
    </Card>
  );
}

function Measures({ parcel, onChange }: ParcelProps): ReactElement {
  const { name, count, weight, size } = parcel;
  const change = (changes: Partial<TypedParcel>): void => onChange({ ...parcel, ...changes });
  const meant = presetFor(size || name);
  return (
    <Stack gap="sm">
      <MeasureRow
        measures={[
          {
            label: 'Weight, kg',
            placeholder: 'Of one',
            keyboardType: 'numbers-and-punctuation',
            flex: 2,
            text: weight,
            onChangeText: (text) => change({ weight: text }),
            reading: worded(readWeight(weight), formatWeight),
          },
          {
            label: 'Parcel size, cm',
            placeholder: 'Long x wide x high',
            keyboardType: 'numbers-and-punctuation',
            flex: 3.5,
            text: size,
            onChangeText: (text) => change({ size: text }),
            reading: worded(readSize(size), formatSize),
          },
        ]}
      />
      {meant && (
        <Button
          small
          variant="soft"
          icon={meant.icon}
          label={`${meant.name}: use its typical size`}
          onPress={() =>
            change({
              ...typedParcelOf({ ...meant, count }),
              ...(weight && { weight }),
              ...(name && { name }),
            })
          }
        />
      )}
      <Field
        label="What it is (optional)"
        value={name}
        maxLength={MAX_PARCEL_NAME}
        onChangeText={(text) => change({ name: text })}
      />
      <Row wrap gap="none" style={styles.handling}>
        <Checkbox
          label="Keep upright"
          value={parcel.upright}
          onChange={(upright) => change({ upright })}
        />
        <Checkbox
          label="Nothing else on top"
          value={parcel.nothingOnTop}
          onChange={(nothingOnTop) => change({ nothingOnTop })}
        />
      </Row>
      {parcel.nothingOnTop && count > 1 && (
        <Row stacks justify="space-between">
          <Text>Most in one pile</Text>
          <Stepper
            label="Most in one pile"
            value={parcel.stacksTo ?? 1}
            min={1}
            max={MAX_PARCEL_COUNT}
            onChange={(stacksTo) => change({ stacksTo })}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
  handling: { columnGap: space.xxl },
});
