import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { takeSnapshot, useInk } from '@/features/ink';
import { ReadAloudBar, SelectionMarks } from '@/features/read-aloud';
import { RecordingLayer, useLessonRecording } from '@/features/recording';
import { MatchMarks } from '@/features/search';
import { useServices } from '@/lib/services';
import { goBack, useBackKey } from '@/shared';
import { space } from '@/theme';
import { useCamera } from '../hooks/useCamera';
import { useFailedPages } from '../hooks/useFailedPages';
import { useLayout } from '../hooks/useLayout';
import { usePlace } from '../hooks/usePlace';
import { useReadingAloud } from '../hooks/useReadingAloud';
import { useScenery } from '../hooks/useScenery';
import { flowOf, sectionAt } from '../lib/pages';
import { Capsule } from './Capsule';
import { Dock } from './Dock';
import { NotesFlag, OrphansFlag } from './Flags';
import { Stage } from './page/Stage';
import { PageActions } from './PageActions';
import { PageFailure } from './PageFailure';
import { Sheets, type SheetName } from './Sheets';
import { TopBar } from './TopBar';
import { Tray } from './Tray';

export function Reader({ book, onRetry }: { book: ReadyBook; onRetry(): void }) {
  const services = useServices();
  const stage = useRef<View>(null);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [toolsOpen, setToolsOpen] = useState(false);
  const [barHidden, setBarHidden] = useState(false);

  const { page, find, goTo } = usePlace(book);
  const failed = useFailedPages(book);
  const layout = useLayout(book, page, failed.add);
  const scenery = useScenery(layout);
  const scene = scenery.sceneOf(page);
  const camera = useCamera(scene);
  const ink = useInk(book.bookId, page);
  const { aloud, selector } = useReadingAloud(book, scene, ink);
  const snapshot = () => takeSnapshot(services.pdf, { pdf: book.pdf, page, strokes: ink.strokes });
  const recording = useLessonRecording({ book, page, snapshot, stage });

  function toggleTools() {
    ink.pencilCase.take(null);
    setToolsOpen(!toolsOpen);
    if (toolsOpen) setBarHidden(false);
  }

  return (
    <View role="main" style={{ flex: 1 }}>
      <Stage
        ref={stage}
        book={book}
        layout={layout}
        scenery={scenery}
        camera={camera}
        finger={aloud.active ? selector : ink.finger}
        nib={aloud.active ? null : ink.pencilCase.nib}
        onTurn={goTo}
        onTap={() => setBarHidden(!barHidden)}
        onError={failed.add}
      >
        {find && <MatchMarks book={book} page={page} find={find} />}
        <SelectionMarks aloud={aloud} />
      </Stage>
      {failed.has(page) && <PageFailure onRetry={onRetry} />}

      {!barHidden && !recording.active && (
        <TopBar
          title={book.title}
          section={sectionAt(layout.outline ?? [], page)?.title}
          camera={camera}
          onSearch={() => setSheet('search')}
          onContents={() => setSheet('contents')}
        >
          <NotesFlag book={book} page={page} onPress={() => setSheet('notes')} />
        </TopBar>
      )}

      <Dock onLayout={scenery.onDockLayout}>
        {!toolsOpen && !aloud.active && <OrphansFlag book={book} onPress={() => setSheet('myPages')} />}
        {toolsOpen && !aloud.active && (
          <Tray ink={ink}>
            <PageActions
              book={book}
              page={page}
              recording={recording.active}
              snapshot={snapshot}
              onOpen={setSheet}
              onRecord={recording.begin}
              onReadAloud={aloud.open}
            />
          </Tray>
        )}
        {aloud.active ? (
          <View style={{ flex: 1, paddingHorizontal: space.sm }}>
            <ReadAloudBar aloud={aloud} />
          </View>
        ) : (
          <Capsule
            page={page}
            pageCount={book.pageCount}
            flow={flowOf(book.language)}
            toolsOpen={toolsOpen}
            onTurn={goTo}
            onGoToPage={() => setSheet('goToPage')}
            onToggleTools={toggleTools}
          />
        )}
      </Dock>

      <RecordingLayer recording={recording} />
      {/* With no screen to go back to, Android's own back would close the app without asking. */}
      {ink.unsaved && <BackKey onPress={goBack} />}
      {aloud.active && <BackKey onPress={aloud.close} />}
      {sheet && (
        <Sheets
          name={sheet}
          book={book}
          scene={scene}
          outline={layout.outline}
          find={find}
          goTo={goTo}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

function BackKey({ onPress }: { onPress(): void }) {
  useBackKey(onPress);
  return null;
}
