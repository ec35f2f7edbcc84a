import { RuleError } from '@sullam/ledger';

/** Every error code of the API, with its status and its message for programs. */
export const REFUSALS = {
  invalid_input: [400, 'Some fields are not valid.'],
  invalid_json: [400, 'The request could not be read.'],
  idempotency_key_required: [400, 'Send an Idempotency-Key header that holds a UUID.'],
  code_wrong: [400, 'The code is wrong.'],
  code_expired: [400, 'The code has expired. Ask for a new one.'],
  phone_unavailable: [400, 'This server sends codes by email only.'],
  phone_invalid: [400, 'The phone number is not valid.'],
  too_many_units: [400, 'A building holds at most 2,000 units.'],
  day_in_future: [400, "The date is after the building's today."],
  before_opening: [400, 'The date is before the opening figures, which already include it.'],
  no_units_chosen: [400, 'There is no unit to charge.'],
  nothing_to_weigh: [400, 'The chosen units have no area or shares to split by.'],
  custom_mismatch: [400, 'The custom amounts do not add up to the total.'],
  total_too_large: [400, 'A total would pass the largest amount that can be kept exactly.'],
  signed_out: [401, 'Sign in first.'],
  building_read_only: [402, 'The building is read-only until its subscription is renewed.'],
  forbidden: [403, 'Your role may not do this.'],
  not_found: [404, 'Not found.'],
  already_exists: [409, 'An entry with this id already exists.'],
  idempotency_conflict: [409, 'This key was used for another request.'],
  contact_taken: [409, 'This email or phone belongs to another account.'],
  label_taken: [409, 'Another unit has this label.'],
  currency_locked: [409, 'The currency cannot change once there are figures in it.'],
  entries_before_opening: [409, 'There are entries dated before the opening day.'],
  units_changed: [409, 'The units have changed since the preview.'],
  request_too_large: [413, 'A request holds at most 3 MB.'],
  locked_out: [429, 'Too many wrong codes. Try again in 15 minutes.'],
  too_many_requests: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'The server failed. It is safe to retry.'],
  delivery_failed: [503, 'The code could not be sent. Try again.'],
};

/** `details.field` names the input at fault, so that a form can show the error beside it. */
export function refuse(code, details) {
  throw new RuleError(code, details);
}

export const found = (row) => row || refuse('not_found');
