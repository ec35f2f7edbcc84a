import { RuleError } from '@sullam/ledger';

/** Every error code of the API, with its status and its message for programs. */
export const REFUSALS = {
  invalid_input: [400, 'Some fields are not valid.'],
  invalid_json: [400, 'The request could not be read.'],
  idempotency_key_required: [400, 'Send an Idempotency-Key header that holds a UUID.'],
  code_wrong: [400, 'The code is wrong.'],
  code_expired: [400, 'The code has expired. Ask for a new one.'],
  current_code_required: [
    400,
    'To replace a contact, also send a code that went to one in `details.contacts`.',
  ],
  phone_unavailable: [400, 'This server sends codes by email only.'],
  phone_invalid: [400, 'The phone number is not valid.'],
  too_many_units: [400, 'A building holds at most 2,000 units.'],
  too_many_buildings: [400, 'One account creates at most 200 buildings.'],
  too_many_invites: [400, 'A building holds at most 100 unused invites, and 4 more for each unit.'],
  too_many_rules: [400, 'A building holds at most 50 recurring charges that have not stopped.'],
  too_many_pending: [400, 'One member has at most 20 payments pending for a unit.'],
  day_in_future: [400, "The date is after the building's today."],
  before_opening: [400, 'The date is before the opening figures, which already include it.'],
  before_move_in: [400, 'The range ends before you moved in.'],
  no_units_chosen: [400, 'There is no unit to charge.'],
  nothing_to_weigh: [400, 'The chosen units have no area or shares to split by.'],
  custom_mismatch: [400, 'The custom amounts do not add up to the total.'],
  total_too_large: [400, 'A total would pass the largest amount that can be kept exactly.'],
  waiver_too_large: [400, 'A waiver cannot exceed what is left of its charge.'],
  refund_too_large: [400, "A refund cannot exceed the unit's credit."],
  too_many_back_charges: [400, 'A past start may create at most 50,000 charges.'],
  proof_required: [400, 'Attach a photo of the transfer.'],
  not_a_photo: [400, 'Send one JPEG, PNG or WebP image as the field "file".'],
  billing_unavailable: [400, 'This server has no store to check purchases with.'],
  purchase_invalid: [400, 'The store does not confirm this purchase.'],
  signed_out: [401, 'Sign in first.'],
  building_read_only: [402, 'The building is read-only until its subscription is renewed.'],
  forbidden: [403, 'Your role may not do this.'],
  not_found: [404, 'Not found.'],
  file_not_yours: [404, 'Only your own upload can be attached.'],
  invite_invalid: [404, 'There is no such invite code.'],
  upload_too_slow: [408, 'The upload stalled. It is safe to retry.'],
  invite_used: [409, 'This code has already been used.'],
  invite_other_role: [409, 'You are already in this building with another role.'],
  last_admin: [409, 'The last admin needs a successor first.'],
  already_voided: [409, 'This has already been voided.'],
  payment_moved_on: [409, 'The payment is no longer in a state that allows this.'],
  edit_conflict: [409, 'Someone else has edited this. `details.current` is their version.'],
  waiver_exceeds_share: [409, "A unit's waiver is more than its new share. Void the waiver first."],
  rule_stopped: [409, 'The rule has been stopped.'],
  no_dues_to_repeat: [409, 'Generate one month of dues first.'],
  purchase_used: [409, 'This purchase has been used for another building.'],
  already_exists: [409, 'An entry with this id already exists.'],
  idempotency_conflict: [409, 'This key was used for another request.'],
  contact_taken: [409, 'This email or phone belongs to another account.'],
  label_taken: [409, 'Another unit has this label.'],
  currency_locked: [409, 'The currency cannot change once there are figures in it.'],
  entries_before_opening: [409, 'There are entries dated before the opening day.'],
  units_changed: [409, 'The units have changed since the preview.'],
  invite_expired: [410, 'This code has expired.'],
  purchase_expired: [410, 'This purchase has run out.'],
  photo_too_large: [413, 'A photo holds at most 10 MB and 50 megapixels.'],
  request_too_large: [413, 'A request holds at most 3 MB, or 20 KB before signing in.'],
  locked_out: [429, 'Too many wrong codes. Try again in 15 minutes.'],
  too_many_requests: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'The server failed. It is safe to retry.'],
  server_busy: [503, 'The server cannot do this just now. It is safe to retry.'],
  storage_unavailable: [503, "The server's file storage is full or cannot be used."],
  delivery_failed: [503, 'The code could not be sent. Try again.'],
};

/** `details.field` names the input at fault, so that a form can show the error beside it. */
export function refuse(code, details) {
  throw new RuleError(code, details);
}

export const found = (row) => row || refuse('not_found');

/** Gives the code of the rule that refused `work`, or null. Any other error is thrown on. */
export const refusalIn = (work) =>
  work().then(
    () => null,
    (error) => (error instanceof RuleError ? error.code : Promise.reject(error)),
  );
