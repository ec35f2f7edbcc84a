/** A phone has no other tabs, and its app is already on it. */
export async function followBrowser() {}
