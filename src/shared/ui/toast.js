import { create } from 'zustand';

/** The toasts on screen, and after them those that wait their turn. */
export const useToasts = create(() => ({ toasts: [] }));

const NEWS_KEPT = 3;

let lastId = 0;

/** News waits in the inbox too, so a flood of it never holds up the answer to the user's own tap. */
const inTurn = (toasts) => [
  ...toasts.filter(({ isNews }) => !isNews),
  ...toasts.filter(({ isNews }) => isNews).slice(-NEWS_KEPT),
];

/** `say` is the text, or makes it from the reader's formats. `opens` is a route to offer. It gives a way to hide it. */
export function toast(say, { tone = 'green', opens, isNews } = {}) {
  const next = { id: (lastId += 1), say, tone, opens, isNews };
  useToasts.setState(({ toasts }) => ({ toasts: inTurn([...toasts, next]) }));
  return () => hideToasts((one) => one === next);
}

export const hideToasts = (isGone) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((one) => !isGone(one)) }));

export const clearToasts = () => hideToasts(() => true);

export function toastFailure(failure) {
  // No code means a fault of ours, which must not hide behind the polite message.
  if (!failure.code) console.error(failure);
  toast((f) => f.error(failure), { tone: 'red' });
}
