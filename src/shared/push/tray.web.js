import { clearToasts, toast } from '../ui/toast';

/** In a browser the app is in view while it listens, so its own toast is the tray. */
export const tray = {
  prepare: async () => {},
  show: async ({ body }) => toast(body, { tone: 'blue', opens: ['Inbox'], isNews: true }),
  onOpen: () => undefined,
  clear: clearToasts,
};
