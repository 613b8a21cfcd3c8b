import * as drawing from './drawing';

export type Drawing = typeof drawing;

/** All that needs Skia. A phone has it built in. */
export const loadDrawing = async (): Promise<Drawing> => drawing;

/** Gets what `loadDrawing` needs from the network, and runs none of it. */
export const fetchDrawing: () => Promise<unknown> = loadDrawing;
