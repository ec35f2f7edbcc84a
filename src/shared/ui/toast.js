import { create } from 'zustand';

export const useShownToast = create(() => ({ shown: null }));

/** `say` is the text, or makes it from the reader's formats. `opens` is a route to offer. */
export function toast(say, { tone = 'green', opens } = {}) {
  useShownToast.setState({ shown: { say, tone, opens } });
}

export const hideToast = () => useShownToast.setState({ shown: null });

export function toastFailure(failure) {
  // No code means a fault of ours, which must not hide behind the polite message.
  if (!failure.code) console.error(failure);
  toast((f) => f.error(failure), { tone: 'red' });
}
