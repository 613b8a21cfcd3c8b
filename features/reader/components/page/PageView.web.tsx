import { useEffect, useEffectEvent } from 'react';
import { usePicture } from '../../hooks/usePicture';
import { Bitmap, BITMAP_FORMAT } from './Bitmap';
import type { PageViewProps } from './pageViewProps';

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };

/** One whole page, drawn by the PDF engine. */
export function PageView({ pdf, page, paper, onShown, onError }: PageViewProps) {
  const picture = usePicture({ pdf, page, size: paper, region: WHOLE_PAGE, format: BITMAP_FORMAT }, onError);
  const show = useEffectEvent(onShown);

  useEffect(() => {
    if (picture) show();
  }, [picture]);

  return picture && <Bitmap {...picture} />;
}
