import { MB } from '@/lib/i18n';
import type { Problem } from '../lib';
import { problemText } from '../strings/problems';

type Advice = 'tryLater' | 'signIn' | 'makeRoom' | 'fetchAgain' | 'finish';

/** Any other problem lies in the file as it was published, where only the ministry can mend it. */
const ADVICE: Partial<Record<Problem, Advice>> = {
  server_busy: 'tryLater',
  bad_range: 'tryLater',
  bad_reply: 'tryLater',
  file_changed: 'tryLater',
  refused: 'tryLater',
  web_page: 'signIn',
  insecure_redirect: 'signIn',
  no_space: 'makeRoom',
  storage_error: 'makeRoom',
  not_saved: 'makeRoom',
  hash_mismatch: 'fetchAgain',
  file_altered: 'fetchAgain',
  file_missing: 'fetchAgain',
  engine_error: 'finish',
  leftover_archive: 'finish',
};

interface Figures {
  httpStatus?: number | null;
  neededBytes?: number | null;
}

/** What went wrong, in plain words and with no full stop. */
export function causeOf(problem: Problem, { httpStatus, neededBytes }: Figures = {}): string {
  const cause = problemText(problem, { megabytes: Math.max(1, Math.ceil((neededBytes ?? 0) / MB)) });
  return httpStatus ? `${cause} (${httpStatus})` : cause;
}

export const explain = (problem: Problem, figures: Figures): string =>
  `${causeOf(problem, figures)}. ${problemText(ADVICE[problem] ?? 'tellSchool')}`;
