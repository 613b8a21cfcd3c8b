export { totalBytes, type WorkProgress } from './activity';
export { cleanupOf, type CleanupReport, type CorruptBook } from './cleanup';
export { moverOf, type MoveJob, type MoveResult } from './mover';
export { bytesOfBooks, storedBooks, type StoredBook } from './usage';
