import bundled from '../simulations.json';

export const SUBJECTS = ['science', 'math'] as const;

interface Wording {
  title: string;
  summary: string;
  url: string;
}

export interface Simulation extends Wording {
  id: string;
  gradeId: string;
  subject: (typeof SUBJECTS)[number];
  /** A Feather icon's name. */
  icon: string;
  /** Present where the simulation is offered in Arabic. */
  arabic?: Wording;
  pages: { bookId: string; page: number }[];
}

export const SIMULATIONS = bundled as readonly Simulation[];

export interface LinkedBook {
  bookId: string;
  simulationIds: readonly string[];
}

export const isOnPage = (simulation: Simulation, bookId: string, page: number): boolean =>
  simulation.pages.some((link) => link.bookId === bookId && link.page === page);

/** The simulations that name this page, and those that the catalog names for the whole book. */
export function linkedTo(all: readonly Simulation[], book: LinkedBook, page: number): Simulation[] {
  return all.filter((one) => isOnPage(one, book.bookId, page) || book.simulationIds.includes(one.id));
}
