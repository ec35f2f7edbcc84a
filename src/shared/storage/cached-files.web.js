/** Downloads are the user's own files, so there is nothing of ours to clear. */
export function forgetCachedFiles() {}
