import { Canvas, Image, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from '../../hooks/usePicture';

export const BITMAP_FORMAT = 'jpeg';

/** Fills its parent with a picture from the PDF engine. */
export function Bitmap({ bytes, size }: Picture) {
  const image = useMemo(() => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)), [bytes]);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Image image={image} fit="fill" {...size} />
    </Canvas>
  );
}
