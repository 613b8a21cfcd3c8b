import { useMemo, useState } from 'react';
import { INKS, type InkColor } from '@/theme/inks';
import { WIDTHS, type Nib, type Pen, type Tool, type Weight } from '../lib/stroke';

interface Setup {
  color: InkColor;
  weight: Weight;
}

const FIRST_SETUPS: Record<Pen, Setup> = {
  pen: { color: 'blue', weight: 'medium' },
  highlighter: { color: 'yellow', weight: 'medium' },
};

/** The tool in hand, if any. The pen and the highlighter each keep their own colour and width. */
export function usePencilCase() {
  const [tool, setTool] = useState<Tool | null>(null);
  const [pen, setPen] = useState<Pen>('pen');
  const [setups, setSetups] = useState(FIRST_SETUPS);
  const { color, weight } = setups[pen];
  const nib = useMemo(
    (): Nib | null => (tool === pen ? { tool, color: INKS[color], width: WIDTHS[tool][weight] } : null),
    [tool, pen, color, weight],
  );

  return {
    tool,
    setups,
    /** What the colour and width controls show: the setup of the pen last used. */
    setup: setups[pen],
    /** Null unless a pen is in hand. */
    nib,
    take(next: Tool | null) {
      setTool(next);
      if (next && next !== 'eraser') setPen(next);
    },
    adjust(change: Partial<Setup>) {
      setSetups({ ...setups, [pen]: { color, weight, ...change } });
      setTool(pen);
    },
  };
}

export type PencilCase = ReturnType<typeof usePencilCase>;
