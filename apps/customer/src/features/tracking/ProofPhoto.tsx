import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '../../services/server/connection.ts';
import { usePrivateImage } from '../../services/server/private-image.ts';
import { makeStyles, radius, sizes } from '../../theme/index.ts';
import { Icon, Sheet, Stack, Text, Touchable } from '../../ui/index.ts';

interface ProofPhotoProps {
  path: string;
  /** "Photo of drop-off 2" */
  title: string;
  caption: string;
}

/** Memoised, since in a browser each render of the image would fetch it again. */
const PrivateImage = memo(function PrivateImage(props: {
  path: string;
  label: string;
  onLoad: () => void;
}) {
  return (
    <Image
      source={usePrivateImage(props.path)}
      accessibilityLabel={props.label}
      // Nothing is left on the disk for the next person to sign in.
      cachePolicy="memory"
      contentFit="contain"
      onLoad={props.onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** A placeholder until the photo has loaded, which is tried afresh whenever the network returns. */
function Photo({
  path,
  label,
  style,
}: {
  path: string;
  label: string;
  style: ViewStyle;
}): ReactElement {
  const online = useOnline();
  const [isLoaded, onLoad] = useReducer(() => true, false);
  return (
    <Stack align="center" justify="center" style={style} testID={isLoaded ? undefined : 'no-photo'}>
      {!isLoaded && <Icon icon={online ? ImageIcon : ImageOff} tone="secondary" />}
      {(online || isLoaded) && (
        <View style={[StyleSheet.absoluteFill, { opacity: Number(isLoaded) }]}>
          <PrivateImage path={path} label={label} onLoad={onLoad} />
        </View>
      )}
    </Stack>
  );
}

/** A thumbnail that opens the whole photo. */
export function ProofPhoto({ path, title, caption }: ProofPhotoProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={title} onPress={() => setOpen(true)} style={styles.target}>
        <Photo path={path} label={title} style={styles.thumbnail} />
      </Touchable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        <Photo path={path} label={title} style={styles.whole} />
        <Text variant="caption">{caption}</Text>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const frame = { aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: colors.soft } as const;
  return {
    target: { minHeight: sizes.target, justifyContent: 'center' },
    thumbnail: { ...frame, width: sizes.control, borderRadius: radius.thumbnail },
    whole: { ...frame, width: '100%', borderRadius: radius.card },
  };
});
