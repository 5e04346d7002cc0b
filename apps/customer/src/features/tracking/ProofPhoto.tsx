import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useState, type ReactElement } from 'react';
import type { ImageStyle } from 'react-native';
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
const Photo = memo(function Photo(props: { path: string; label: string; style: ImageStyle }) {
  const source = usePrivateImage(props.path);
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <Stack align="center" justify="center" style={props.style}>
        <Icon icon={ImageOff} tone="secondary" />
      </Stack>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={props.label}
      // Nothing is left on the disk for the next person to sign in.
      cachePolicy="memory"
      contentFit="contain"
      onError={() => setFailed(true)}
      style={props.style}
    />
  );
});

/** A thumbnail that opens the whole photo. */
export function ProofPhoto({ path, title, caption }: ProofPhotoProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // A photo that failed offline is tried again when the network returns.
  const attempt = String(useOnline());
  return (
    <>
      <Touchable aria-label={title} onPress={() => setOpen(true)} style={styles.target}>
        <Photo key={attempt} path={path} label={title} style={styles.thumbnail} />
      </Touchable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        <Photo key={attempt} path={path} label={title} style={styles.whole} />
        <Text variant="caption">{caption}</Text>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const frame = { aspectRatio: 4 / 3, backgroundColor: colors.soft };
  return {
    target: { minHeight: sizes.target, justifyContent: 'center' },
    thumbnail: { ...frame, width: sizes.control, borderRadius: radius.thumbnail },
    whole: { ...frame, width: '100%', borderRadius: radius.card },
  };
});
