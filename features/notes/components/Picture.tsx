import { Image } from 'expo-image';
import { useState } from 'react';
import { useFileUri, type FileRef } from '@/lib/services';
import { radius, themedStyles } from '@/theme';
import { MediaMissing } from './MediaMissing';

interface PictureProps {
  file: FileRef;
  label: string;
  maxHeight?: number;
}

/** A stored picture of a page, as wide as it can be in its own shape. */
export function Picture({ file, label, maxHeight }: PictureProps) {
  const styles = useStyles();
  const { uri, failed } = useFileUri(file);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [undecodable, setUndecodable] = useState(false);

  if (failed || undecodable) return <MediaMissing />;
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      testID="note-picture"
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setUndecodable(true)}
      style={[styles.picture, { aspectRatio, maxWidth: maxHeight && maxHeight * aspectRatio }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    alignSelf: 'center',
    width: '100%',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
