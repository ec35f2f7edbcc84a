export const LOGINS = {
  treasurer: { email: 'treasurer@example.com', name: 'سامي حداد' },
  owner: { email: 'owner@example.com', name: 'ليلى نصار' },
  collector: { email: 'collector@example.com', name: 'عم سيد' },
  auditor: { email: 'auditor@example.com', name: 'عادل فوزي' },
  resident: { email: 'resident@example.com', name: 'كريم عادل' },
};
