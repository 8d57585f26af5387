import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface SourcePatch {
  upstreamIssue: string;
  /** Globs. Each must match a file that contains `search` or `replacement`. */
  filePatterns: string[];
  search: string;
  replacement: string;
}

/** Idempotent. Throws if a package upgrade has changed the patched code. */
export function applySourcePatch(directory: string, patch: SourcePatch): void {
  const { search, replacement } = patch;
  for (const filePattern of patch.filePatterns) {
    let isApplied = false;
    for (const relativePath of globSync(filePattern, { cwd: directory })) {
      const path = join(directory, relativePath);
      const source = readFileSync(path, 'utf8');
      const patchedSource = source.replaceAll(search, replacement);
      if (patchedSource !== source) writeFileSync(path, patchedSource);
      isApplied ||= patchedSource.includes(replacement);
    }
    if (!isApplied) {
      throw new Error(
        `No file matching ${filePattern} contains "${search}". ` +
          `Remove the patch if this version fixes ${patch.upstreamIssue}, or update it.`,
      );
    }
  }
}
