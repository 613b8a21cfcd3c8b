export { booksOf } from './books';
export type { BookAction, BookView, DisplayState, QueueState } from './bookView';
export { downloadsOf } from './downloads';
export type { Problem } from './problems';
export type { ReadyBook } from './readyBook';
export type { QueueSummary } from './summary';

// For the storage feature, which moves and cleans up the same files.
export { foldersOf } from './folders';
export { checkCopy } from './integrity';
export { downloadPlace, goodCopies, isPending, type Copy, type LocalBook } from './localBook';
export { fileOf, folderOf, inside, type Place } from './paths';
export { queueOf } from './queue';
export { upkeepOf } from './scan';
export { shelfOf } from './shelf';
