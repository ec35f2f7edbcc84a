export const LOGINS = {
  treasurer: { email: 'treasurer@example.com', name: 'سامي حداد' },
  owner: { email: 'owner@example.com', name: 'ليلى نصار' },
  resident: { email: 'resident@example.com', name: 'كريم عادل' },
};
