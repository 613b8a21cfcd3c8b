import { Banner } from '@/shared';
import { useText } from '../strings';

export function MediaMissing() {
  return <Banner icon="alert-triangle" message={useText()('mediaMissing')} />;
}
