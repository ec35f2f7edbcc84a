export const healthRoutes = [
  {
    on: 'GET /health',
    summary: 'Answers `{ ok }` after one round trip to the database.',
    access: 'public',
    run: ({ store }) => store.ping().then(() => ({ ok: true })),
  },
];
