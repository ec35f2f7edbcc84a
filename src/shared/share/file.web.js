/** A browser saves the file. */
export function shareBytes(name, { mimeType }, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Downloads are the user's own files, so there is nothing of ours to clear. */
export function forgetSharedFiles() {}
