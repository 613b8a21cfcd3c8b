import { useCommonText } from '@/lib/i18n';
import { useConnection } from '@/lib/services';
import { Sheet, Text } from '@/shared';
import { useSimulations } from '../hooks/useSimulations';
import { isOnPage, linkedTo, type LinkedBook } from '../lib/simulations';
import { useText } from '../strings';
import { NeedsConnection } from './NeedsConnection';
import { SimulationGroup } from './SimulationGroup';

interface LinkedSimulationsSheetProps {
  book: LinkedBook;
  page: number;
  onClose(): void;
}

export function LinkedSimulationsSheet({ book, page, onClose }: LinkedSimulationsSheetProps) {
  const t = useText();
  const common = useCommonText();
  const { online } = useConnection();
  const linked = linkedTo(useSimulations(), book, page);
  const onPage = linked.filter((one) => isOnPage(one, book.bookId, page));
  const inBook = linked.filter((one) => !onPage.includes(one));

  return (
    <Sheet title={common('simulations')} onClose={onClose}>
      {online ? (
        <>
          <SimulationGroup label={t('forPage', { page })} simulations={onPage} onOpen={onClose} />
          <SimulationGroup label={t('forBook')} simulations={inBook} onOpen={onClose} />
          <Text variant="small" color="muted" align="center">
            {t(linked.length > 0 ? 'credit' : 'noneLinked')}
          </Text>
        </>
      ) : (
        <NeedsConnection />
      )}
    </Sheet>
  );
}
