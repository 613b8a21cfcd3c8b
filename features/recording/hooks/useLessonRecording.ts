import { useSelector } from '@legendapp/state/react';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { formatBytes } from '@/lib/i18n';
import { useServices, type MediaDevice, type RecordingMode } from '@/lib/services';
import { toast } from '@/shared';
import { useColors } from '@/theme';
import { studioOf } from '../lib/stores';
import { MIN_FREE_BYTES, type Outcome } from '../lib/studio';
import type { Take } from '../lib/takes';
import { text } from '../strings';
import { useStopOnLeaving } from './useStopOnLeaving';

interface OpenPage extends Pick<Take, 'book' | 'page'> {
  /** A PNG of the page with its ink. */
  snapshot(): Promise<Uint8Array>;
  /** The view that holds the page and its ink. */
  stage: RefObject<View | null>;
}

export type AutomaticStop = Extract<Outcome, 'limit' | 'low_space' | 'interrupted'>;

type OpenSheet =
  { name: 'modes' } | { name: 'denied'; device: MediaDevice } | { name: 'stopped'; reason: AutomaticStop };

function showStartFailure(error: unknown): void {
  console.warn(error);
  toast(text('startFailed'), { kind: 'problem' });
}

/** A lesson over the open book, from the tap on Record until it stops. `<RecordingLayer>` shows it. */
export function useLessonRecording(openPage: OpenPage) {
  const services = useServices();
  const studio = studioOf(services);
  const backdrop = useColors().canvas;
  const phase = useSelector(studio.phase);
  const [mode, setMode] = useState<RecordingMode>('voice');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const bubble = useRef<View>(null);
  const onScreen = useRef<OpenPage>(null);

  useStopOnLeaving();
  useEffect(() => {
    onScreen.current = openPage;
    return () => void (onScreen.current = null);
  });

  async function isAllowed(device: MediaDevice): Promise<boolean> {
    const allowed = await services.permissions.request(device);
    if (!allowed) setSheet({ name: 'denied', device });
    return allowed;
  }

  function report(outcome: Outcome): void {
    switch (outcome) {
      case 'offered':
      case 'cancelled':
        return;
      case 'no_space':
        return toast(text('noSpace', { size: formatBytes(MIN_FREE_BYTES) }), { kind: 'problem' });
      case 'empty':
        return toast(text('empty'), { kind: 'problem' });
      case 'left_book':
        return toast(text('saved'));
      default:
        return setSheet({ name: 'stopped', reason: outcome });
    }
  }

  // Both modes need the microphone, so a refusal shows before there is anything to choose.
  async function begin(): Promise<void> {
    if (phase === 'idle' && (await isAllowed('microphone'))) setSheet({ name: 'modes' });
  }

  async function start(chosen: RecordingMode): Promise<void> {
    setSheet(null);
    if ((chosen === 'video' && !(await isAllowed('camera'))) || !onScreen.current) return;
    const { book, page, stage } = onScreen.current;
    setMode(chosen);
    const outcome = await studio.record({
      id: randomUUID(),
      book: { bookId: book.bookId, title: book.title },
      page,
      title: text('lessonTitle', { page }),
      mode: chosen,
      scene: { stage, bubble, backdrop },
      picture: async () => (onScreen.current?.page === page ? onScreen.current.snapshot() : null),
    });
    report(outcome);
  }

  return {
    active: phase !== 'idle',
    begin: () => void begin().catch(showStartFailure),
    start: (chosen: RecordingMode) => void start(chosen).catch(showStartFailure),
    mode,
    bubble,
    sheet,
    closeSheet: () => setSheet(null),
  };
}

export type LessonRecording = ReturnType<typeof useLessonRecording>;
