import { router } from 'expo-router';
import { Group, GroupRow, ScrollScreen } from '@/shared';
import { Disclosure } from '../components/Disclosure';
import { HELP_TOPICS, useHelpText } from '../helpStrings';
import { useText } from '../strings';

export function HelpView() {
  const t = useText();
  const help = useHelpText();
  return (
    <ScrollScreen title={t('help')}>
      {HELP_TOPICS.map(({ topic, questions }) => (
        <Group key={topic} label={help(topic)}>
          {questions.map((question) => (
            <Disclosure key={question} label={help(question)}>
              {help(`${question}Answer`)}
            </Disclosure>
          ))}
        </Group>
      ))}
      <Group label={t('about')}>
        <GroupRow
          icon="heart"
          label={t('licences')}
          detail={t('licencesDetail')}
          onPress={() => router.navigate('/settings/licences')}
        />
      </Group>
    </ScrollScreen>
  );
}
