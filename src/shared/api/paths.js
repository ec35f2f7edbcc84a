export const paths = {
  signInMethods: '/auth/methods',
  requestCode: '/auth/request',
  verifyCode: '/auth/verify',
  signOut: '/auth/sign-out',
  me: '/me',
  buildings: '/buildings',
};

/** The paths under one building. */
export function pathsIn({ id }) {
  const building = `${paths.buildings}/${id}`;
  const under =
    (name) =>
    (...rest) =>
      [building, name, ...rest].join('/');
  return {
    building,
    dashboard: `${building}/dashboard`,
    units: under('units'),
    dues: under('dues'),
    charges: under('charges'),
    payments: under('payments'),
  };
}
