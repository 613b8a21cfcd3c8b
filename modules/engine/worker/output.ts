import type { Disk, Sink, StoredFile } from './disk';
import { pulse } from './messages';

export interface Output extends StoredFile {
  fileName: string;
  write: Sink['write'];
}

/** Creates a file, has `fill` write it, and closes it. Its bytes count as the call's progress. */
export async function writeFile(
  disk: Disk,
  folder: string,
  fileName: string,
  fill: (output: Output) => void | Promise<void>,
): Promise<Output> {
  const sink = await disk.create(folder, fileName);
  const output: Output = {
    fileName,
    address: `${folder}/${fileName}`,
    size: 0,
    write(bytes) {
      sink.write(bytes);
      output.size += bytes.length;
      pulse(bytes.length);
    },
  };
  try {
    await fill(output);
    return output;
  } finally {
    await sink.close();
  }
}
