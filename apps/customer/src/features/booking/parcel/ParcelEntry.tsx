import { MAX_PARCEL_COUNT, MAX_PARCEL_KINDS } from '@hantar/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, useIsWide } from '../../../theme/index.ts';
import { Button, Chip, ChipStrip, Row, Stack, Text } from '../../../ui/index.ts';
import { typedParcelOf, type TypedParcel } from './parcel.ts';
import { ParcelCard } from './ParcelCard.tsx';
import { PRESETS, SMALL_PARCEL, type Preset } from './presets.ts';

interface ParcelEntryProps {
  parcels: TypedParcel[];
  /** The parcels are the app's guess, which the customer has yet to touch. */
  isGuess?: boolean;
  /** The first thing chosen starts at one for each of these. */
  drops: number;
  onChange: (parcels: TypedParcel[]) => void;
}

/** Where the chips wrap, this many fill two lines. */
const FIRST_PRESETS = 7;

/** Asks what is being sent: everyday things by a tap, and anything else by its measures. */
export function ParcelEntry({ parcels, isGuess, drops, onChange }: ParcelEntryProps): ReactElement {
  const [opened, setOpened] = useState<number | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const isShortened = useIsWide() && !showsAll;
  const isFull = parcels.length >= MAX_PARCEL_KINDS;

  // A guessed small parcel only stands in for whatever the customer says first.
  const standIn = isGuess ? parcels.find(({ name }) => name === SMALL_PARCEL.name) : undefined;
  const known = parcels.filter((parcel) => parcel !== standIn);

  function replace(old: TypedParcel, parcel: TypedParcel): void {
    if (parcel.count === 0) setOpened(null);
    onChange(
      parcels.map((each) => (each === old ? parcel : each)).filter(({ count }) => count > 0),
    );
  }

  function add(preset: Preset): void {
    const same = known.find(({ name }) => name === preset.name);
    const count = standIn?.count ?? (parcels.length === 0 ? Math.max(drops, 1) : 1);
    const more = same && { ...same, count: Math.min(same.count + count, MAX_PARCEL_COUNT) };
    onChange(
      more
        ? known.map((each) => (each === same ? more : each))
        : [...known, typedParcelOf({ ...preset, count })],
    );
  }

  function measure(): void {
    setOpened(known.length);
    onChange([...known, typedParcelOf({})]);
  }

  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="overline" heading>
          What are you sending?
        </Text>
        <Button
          variant="link"
          label="Enter measures"
          disabled={isFull}
          onPress={measure}
          style={styles.link}
        />
      </Row>
      <ChipStrip label="Everyday things">
        {[
          ...PRESETS.slice(0, isShortened ? FIRST_PRESETS : undefined).map((preset) => (
            <Chip
              key={preset.name}
              icon={preset.icon}
              label={preset.name}
              disabled={isFull}
              onPress={() => add(preset)}
            />
          )),
          isShortened && (
            <Chip key="more" icon={Ellipsis} label="More" onPress={() => setShowsAll(true)} />
          ),
        ]}
      </ChipStrip>
      {parcels.map((parcel, index) => (
        <ParcelCard
          key={index}
          parcel={parcel}
          open={opened === index}
          onOpen={(open) => setOpened(open ? index : null)}
          onChange={(changed) => replace(parcel, changed)}
        />
      ))}
      {isGuess && parcels.length > 0 && (
        <Text variant="small">This is a guess from your drop-offs. Please check it.</Text>
      )}
    </Stack>
  );
}

// The link keeps its full target without making the heading's row taller.
const styles = StyleSheet.create({ link: { marginTop: -space.sm, marginBottom: -space.sm } });
