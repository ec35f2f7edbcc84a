import { create } from 'zustand';

/** The toasts on screen, and after them those that wait their turn. */
export const useToasts = create(() => ({ toasts: [] }));

let lastId = 0;

/** `say` is the text, or makes it from the reader's formats. `opens` is a route to offer. */
export function toast(say, { tone = 'green', opens } = {}) {
  const next = { id: (lastId += 1), say, tone, opens };
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts, next] }));
}

export const hideToasts = (isGone) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((one) => !isGone(one)) }));

export const clearToasts = () => hideToasts(() => true);

export function toastFailure(failure) {
  // No code means a fault of ours, which must not hide behind the polite message.
  if (!failure.code) console.error(failure);
  toast((f) => f.error(failure), { tone: 'red' });
}
