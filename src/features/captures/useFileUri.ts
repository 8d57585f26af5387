import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Resolves a `FileService` path. Null while it resolves, and for a null path or a missing file. */
export function useFileUri(
  path: string | null,
  onError: (error: unknown) => void = console.warn,
): string | null {
  const { files } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string } | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (path === null) return undefined;
    let isCurrent = true;
    files.getFileUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      (error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return resolved?.path === path ? resolved.uri : null;
}
