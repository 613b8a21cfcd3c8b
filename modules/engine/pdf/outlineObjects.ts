import type { Heading } from './layout';

export const ref = (id: number) => `${id} 0 R`;

/** A PDF text string in hexadecimal, so that no title can be read as syntax. */
const textString = (text: string) =>
  `<FEFF${text.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'))}>`;

interface Item {
  id: number;
  entries: string;
  lastChild?: Item;
}

/** The entries of an outline's dictionaries: its root, numbered `rootId`, then one for each heading. */
export function outlineObjects(headings: Heading[], rootId: number): string[] {
  const root: Item = { id: rootId, entries: '/Type/Outlines' };
  const items = [root];
  const parents = [root];
  for (const { title, page, depth } of headings) {
    const parent = parents[depth] ?? root;
    const previous = parent.lastChild;
    const item: Item = {
      id: rootId + items.length,
      // PDFium takes a page's index in place of a reference to it.
      entries: `/Title${textString(title)}/Dest[${page - 1}/Fit]/Parent ${ref(parent.id)}`,
    };
    if (previous) {
      previous.entries += `/Next ${ref(item.id)}`;
      item.entries += `/Prev ${ref(previous.id)}`;
    } else parent.entries += `/First ${ref(item.id)}`;
    parent.lastChild = item;
    parents[depth + 1] = item;
    items.push(item);
  }
  return items.map(({ entries, lastChild }) =>
    lastChild ? `${entries}/Last ${ref(lastChild.id)}` : entries,
  );
}
