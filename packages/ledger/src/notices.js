/** Each kind of notification, and the switch in Settings that silences it, if any may. */
export const TOPIC_OF = {
  payment_pending: 'review',
  payment_confirmed: 'payments',
  payment_amended: 'payments',
  payment_rejected: 'payments',
  payment_voided: 'payments',
  charge_raised: 'charges',
  charge_changed: 'charges',
  charge_voided: 'charges',
  reminder: 'reminders',
  auto_dues_billed: 'billing',
  auto_dues_stopped: 'billing',
  rule_paused: 'billing',
  plan_ending: 'plan',
  books_restored: null,
  made_treasurer: null,
  codes_revoked: null,
  links_ended: null,
  handover_offered: null,
  handover_accepted: null,
  handover_declined: null,
};

export const TOPICS = [...new Set(Object.values(TOPIC_OF).filter(Boolean))];

/** The topics that only those with a capability ever hear of. */
export const TOPIC_NEEDS = { review: 'keepBooks', billing: 'keepBooks', plan: 'manageBuilding' };
