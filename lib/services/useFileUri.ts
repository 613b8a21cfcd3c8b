import { useEffect, useState } from 'react';
import { useServices } from './context';
import type { FileRef } from './files';

export interface FileUri {
  uri: string | null;
  failed: boolean;
}

const PENDING: FileUri = { uri: null, failed: false };

/** An address for a stored file, valid while the component is mounted. */
export function useFileUri(file: FileRef | null): FileUri {
  const { files } = useServices();
  const [opened, setOpened] = useState<(FileUri & FileRef) | null>(null);
  const root = file?.root;
  const path = file?.path;

  useEffect(() => {
    if (!root || !path) return;
    let current = true;
    const opening = files.openUri({ root, path }).catch(() => null);
    void opening.then((handle) => {
      if (current) setOpened({ root, path, uri: handle?.uri ?? null, failed: !handle });
    });
    return () => {
      current = false;
      setOpened(null);
      void opening.then((handle) => handle?.release());
    };
  }, [files, root, path]);

  return opened && opened.root === root && opened.path === path ? opened : PENDING;
}
