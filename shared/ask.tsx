import { observablePrimitive, ObservableHint } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useCommonText } from '@/lib/i18n';
import { Button } from './Button';
import type { Tone } from './fills';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question<Answer extends string> {
  title: string;
  message?: string;
  /** Cancel is always offered after these. */
  choices: readonly { answer: Answer; label: string; tone?: Tone }[];
}

interface OpenQuestion extends Question<string> {
  settle(index: number): void;
}

const question$ = observablePrimitive<OpenQuestion | null>(null);
const CANCEL = -1;

/** Asks in a sheet. Resolves with the chosen answer, or null when cancelled. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  question$.peek()?.settle(CANCEL);
  return new Promise((resolve) => {
    const settle = (index: number) => {
      question$.set(null);
      resolve(question.choices[index]?.answer ?? null);
    };
    question$.set(ObservableHint.opaque({ ...question, settle }));
  });
}

export function QuestionHost() {
  const t = useCommonText();
  const question = useSelector(() => question$.get());
  if (!question) return null;
  const cancel = () => question.settle(CANCEL);
  const buttons = (
    <>
      {question.choices.map(({ answer, label, tone }, index) => (
        <Button key={answer} label={label} tone={tone} onPress={() => question.settle(index)} />
      ))}
      <Button label={t('cancel')} tone="card" onPress={cancel} />
    </>
  );
  return (
    <Sheet title={question.title} onClose={cancel} footer={buttons}>
      {question.message && <Text color="muted">{question.message}</Text>}
    </Sheet>
  );
}
