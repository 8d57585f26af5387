const blobsByUrl = new Map<string, Blob>();

export function createObjectUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobsByUrl.set(url, blob);
  return url;
}

export function revokeObjectUrl(url: string): void {
  blobsByUrl.delete(url);
  URL.revokeObjectURL(url);
}

/** A result of `createObjectUrl` gives its own blob, because a request would copy the whole file. */
export async function resolveBlob(url: string): Promise<Blob> {
  return blobsByUrl.get(url) ?? (await fetch(url)).blob();
}
