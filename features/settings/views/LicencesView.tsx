import packages from '@/assets/dist/licences.json';
import { Group, ScrollScreen } from '@/shared';
import { Disclosure } from '../components/Disclosure';
import { CREDITS } from '../lib/credits';
import { useText } from '../strings';

const rowsFor = (works: typeof CREDITS) =>
  works.map(({ name, licence, text }) => (
    <Disclosure key={name} label={name} detail={licence}>
      {text || licence}
    </Disclosure>
  ));

export function LicencesView() {
  const t = useText();
  return (
    <ScrollScreen title={t('licences')}>
      <Group label={t('thanks')}>{rowsFor(CREDITS)}</Group>
      <Group label={t('packages')}>{rowsFor(packages)}</Group>
    </ScrollScreen>
  );
}
