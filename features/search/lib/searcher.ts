import type { ReadyBook } from '@/features/downloads';
import { delay } from '@/lib/delay';
import { createFindings, type SearchResult } from './findings';
import type { Pages, Part, TextStore } from './textStore';

/** Characters of text kept between keystrokes: about 4,000 full pages. The rest is read again each time. */
const KEPT_CHARACTERS = 8_000_000;
const READ_AHEAD = 4;
/** Milliseconds of work before typing and drawing get their turn. */
const SLICE_MS = 12;
/** A search that takes longer shows what it has so far. */
const REPORT_MS = 150;

interface Search {
  books: readonly ReadyBook[];
  query: string;
  signal: AbortSignal;
  onResult(result: SearchResult): void;
}

/** Makes a check that is true at most once in each period. */
function every(periodMs: number): () => boolean {
  let last = performance.now();
  return () => {
    const due = performance.now() - last >= periodMs;
    if (due) last = performance.now();
    return due;
  };
}

/**
 * Serves one open search box. It remembers the text it has read and the parts that failed, so a
 * keystroke neither reads files again nor retries a failing engine. A new searcher does both.
 */
export function createSearcher(store: TextStore, keptCharacters = KEPT_CHARACTERS) {
  const reads = new Map<string, Promise<Pages | null>>();
  const makes = new Map<string, Promise<unknown>>();
  const failures = new Set<string>();

  function read(part: Part): Promise<Pages | null> {
    const reading = reads.get(part.key) ?? store.read(part).catch(() => null);
    reads.set(part.key, reading);
    return reading;
  }

  async function make(part: Part): Promise<Pages | null> {
    if (!makes.has(part.key)) makes.set(part.key, store.make(part).catch(console.warn));
    await makes.get(part.key);
    reads.delete(part.key);
    const pages = await read(part);
    if (!pages) failures.add(part.key);
    return pages;
  }

  return async function search({ books, query, signal, onResult }: Search): Promise<void> {
    const findings = createFindings(books, query);
    const [mustPause, mustReport] = [every(SLICE_MS), every(REPORT_MS)];
    const isOver = () => signal.aborted || findings.isFull();
    const report = (stage: SearchResult['stage']) => signal.aborted || onResult(findings.result(stage));
    const unmade: Part[] = [];
    let characters = 0;

    function take(part: Part, pages: Pages | null): void {
      if (!pages) return findings.fail(part);
      findings.add(part, pages);
      characters += pages.reduce((sum, page) => sum + page.text.length, 0);
      if (characters > keptCharacters) reads.delete(part.key);
    }

    for (const [index, part] of findings.parts.entries()) {
      if (isOver()) break;
      findings.parts.slice(index, index + READ_AHEAD).forEach(read);
      const pages = await read(part);
      if (pages || failures.has(part.key)) take(part, pages);
      else unmade.push(part);
      if (mustReport()) report('reading');
      if (mustPause()) await delay(0);
    }

    for (const part of unmade) {
      if (isOver()) break;
      report('indexing');
      take(part, await make(part));
    }
    report('done');
  };
}
