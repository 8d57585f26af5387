/** An object URL yields its file-backed blob, so this reads no content. */
export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
