import type { Page } from '@playwright/test';

/** The app's files. A path starts with its root's folder: `internal/books/…`, or `external/…` on the card. */
export function deviceFiles(onOrigin: () => Promise<Page>) {
  const handleOf = async (path: string, create = false) =>
    (await onOrigin()).evaluateHandle(
      async ({ names, create }) => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
        return folder.getFileHandle(names.at(-1), { create });
      },
      { names: path.split('/'), create },
    );

  return {
    /** Every file, or those whose path matches, in path order. */
    async list(pattern = /./): Promise<{ path: string; size: number }[]> {
      const page = await onOrigin();
      const files = await page.evaluate(async () => {
        const found = [];
        const pending = [{ path: '', handle: await navigator.storage.getDirectory() }];
        for (const { path, handle } of pending) {
          try {
            if (handle.kind === 'file')
              found.push({ path: path.slice(1), size: (await handle.getFile()).size });
            else
              for await (const [name, child] of handle)
                pending.push({ path: `${path}/${name}`, handle: child });
          } catch (error) {
            // The running app may have removed it meanwhile.
            if (error.name !== 'NotFoundError') throw error;
          }
        }
        return found;
      });
      return files.filter(({ path }) => pattern.test(path)).sort((a, b) => a.path.localeCompare(b.path));
    },

    async read(path: string): Promise<Buffer> {
      const handle = await handleOf(path);
      return Buffer.from(
        await handle.evaluate(async (file) => new Uint8Array(await (await file.getFile()).arrayBuffer())),
      );
    },

    /** Replaces the file or, given a position, overwrites part of it. */
    async write(path: string, content: string | Uint8Array, position?: number): Promise<void> {
      const handle = await handleOf(path, true);
      await handle.evaluate(
        async (file, { data, position }) => {
          const writer = await file.createWritable({ keepExistingData: position !== undefined });
          await writer.write({ type: 'write', data, position });
          await writer.close();
        },
        { data: new Uint8Array(Buffer.from(content)), position },
      );
    },

    async truncate(path: string, size: number): Promise<void> {
      const handle = await handleOf(path);
      await handle.evaluate(async (file, size) => {
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.truncate(size);
        await writer.close();
      }, size);
    },

    remove: async (path: string): Promise<void> => (await handleOf(path)).evaluate((file) => file.remove()),
  };
}
