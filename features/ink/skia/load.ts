import * as drawing from './drawing';

export type Drawing = typeof drawing;

/** All that needs Skia. A phone has it built in. */
export const loadDrawing = async (): Promise<Drawing> => drawing;
