import { fold, unfold, type Span } from '@/lib/folding';
import { joinLines } from '@/lib/pageText';

/**
 * The folded forms a query can take in a book; none for a blank one. A compound such as "well-known"
 * loses its hyphen when a line happens to end there.
 */
export function spellingsOf(query: string): string[] {
  const typed = fold(query).trim();
  const hyphens = [...typed.matchAll(/(?<=[a-z]{2})-(?=[a-z]{2})/g)];
  return typed ? [typed, ...hyphens.map(({ index }) => typed.slice(0, index) + typed.slice(index + 1))] : [];
}

/** The places where a query occurs in a text, in order. */
export function findMatches(text: string, query: string, limit = Infinity): Span[] {
  const folded = fold(text);
  const spans: Span[] = [];
  for (const spelling of spellingsOf(query)) {
    for (let at = folded.indexOf(spelling); at >= 0; at = folded.indexOf(spelling, at + spelling.length)) {
      spans.push({ start: at, end: at + spelling.length });
    }
  }
  return unfold(text, spans.sort((a, b) => a.start - b.start).slice(0, limit));
}

/** Characters of context. Little comes first, so that the match stays in view on a narrow screen. */
const BEFORE = 36;
const AFTER = 160;

/** The first match in a page's text, with the whole words around it. */
export function snippetOf(text: string, query: string): { before: string; match: string; after: string } {
  const page = joinLines(text).trim();
  const [{ start, end } = { start: 0, end: 0 }] = findMatches(page, query, 1);
  const before = page.slice(Math.max(0, start - BEFORE), start);
  const after = page.slice(end, end + AFTER);
  return {
    before: start > BEFORE ? before.replace(/^(\S* )?/, '…') : before,
    match: page.slice(start, end),
    after: end + AFTER < page.length ? after.replace(/( \S*)?$/, '…') : after,
  };
}
