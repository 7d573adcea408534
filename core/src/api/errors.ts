/** Every error code, with its HTTP status and its English message. The app words each in its own language. */
export const ERRORS = {
  // General
  invalid: [400, 'The request is malformed.'],
  unauthenticated: [401, 'Sign in first.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_linked: [403, 'This account is not linked to a utility.'],
  not_found: [404, 'There is no such record.'],
  duplicate: [409, 'This was saved already.'],
  too_large: [413, 'The request is too large.'],
  id_conflict: [422, 'This id was already used for something else.'],
  too_many: [429, 'Too many requests. Wait a moment and try again.'],
  internal: [500, 'The server could not finish this. Try again.'],

  // Customers and tariffs
  customer_no_taken: [422, 'Another customer has this number.'],
  customer_erased: [422, "This customer's data has been erased."],
  has_bills: [422, 'A customer with bills, payments or a balance can only be deactivated.'],
  opening_locked: [422, 'This cannot be edited after the first bill or payment.'],
  tariff_inactive: [422, 'This tariff is no longer in use.'],
  date_in_future: [422, 'The date is in the future.'],
  date_too_early: [422, 'The date is before the last confirmed reading or meter replacement.'],
  final_below_last: [422, "The old meter's final reading is below its last confirmed reading."],

  // Photos
  not_an_image: [400, 'The file is not a JPEG, PNG or WebP picture.'],
  image_damaged: [400, 'The picture is cut short or damaged.'],
  heic_unsupported: [400, 'HEIC pictures are not supported. Send it as JPEG.'],
  image_too_large: [413, 'The picture is over 20 MB or 120 megapixels.'],
  photo_missing: [422, 'The server has no such photo.'],

  // Readings
  negative_usage: [
    422,
    'The value is below the previous reading, so usage would be negative. If the meter rolled over, a manager can mark that. If the previous reading was too high and is paid, a manager records the previous value again with a note, and usage is 0 until the meter catches up.',
  ],
  value_too_long: [422, 'The value has more digits than the meter has black wheels.'],
  beyond_final_reading: [422, 'The value is above the final reading of the meter that was removed.'],
  already_read: [422, 'This month already has a confirmed reading.'],
  superseded: [422, 'The customer has a later bill. The next reading will bill this water.'],
  before_first_period: [422, 'This month is before the first one that the customer is billed for.'],
  period_not_allowed: [422, 'A reading is for the month it was taken in, or the month before.'],
  note_required: [422, 'A typed reading with no photo needs a note.'],
  reading_locked: [422, 'Only the latest confirmed reading can be changed, and only until its bill is paid.'],
  not_pending: [422, 'This reading is not waiting for review.'],
  reading_held: [422, 'This reading is held for a month that has not begun.'],

  // Bills and payments
  amount_too_large: [422, 'The amount is too large to be exact.'],
  overpayment: [422, 'The amount is more than the customer owes.'],
  paid_on_out_of_range: [422, 'The day of payment must be within the last 60 days.'],
  not_reversible: [422, 'Only cash can be reversed, and only once.'],
  exceeds_credit: [422, "The amount is more than the customer's credit."],
  no_penalty: [422, 'That bill has no penalty of this amount left to waive.'],
  not_voidable: [422, 'Only a "not read" bill can be voided.'],
  period_open: [422, 'That month is not over yet.'],

  // Accounts and privacy
  wrong_code: [401, 'The code is wrong, used or expired.'],
  passkey_unknown: [401, 'This passkey does not sign anyone in here.'],
  account_inactive: [403, 'This account has been deactivated. Ask a manager.'],
  https_required: [403, 'Use HTTPS. A server behind a proxy needs the setting TRUST_PROXY.'],
  setup_code_wrong: [403, "Creating a utility takes the set-up code printed in the server's terminal."],
  already_linked: [422, 'This account already belongs to a utility.'],
  email_taken: [422, 'This address is already on your staff list.'],
  last_manager: [422, 'The last manager must hand over or close the utility first.'],
  other_managers: [422, 'Only the last manager can close the utility.'],
  name_mismatch: [422, "This is not the utility's name."],
  passkey_rejected: [422, 'The passkey could not be checked.'],
  has_debt: [422, 'The balance is not 0. Choose to write the debt off, or to keep it until it is settled.'],
  has_credit: [422, 'Credit is refunded, never written off.'],
  already_requested: [422, 'This customer has an open request for deletion.'],
  notice_failed: [422, 'The resident could not be told on WhatsApp. Try again, or tell them in person.'],
  mail_failed: [503, 'The e-mail could not be sent. Try again.'],

  // WhatsApp and QRIS
  whatsapp_off: [422, 'WhatsApp is not set up for this utility.'],
  no_number: [422, 'The customer has no WhatsApp number.'],
  opted_out: [422, 'The customer asked for no more messages. They can reply MULAI to get them again.'],
  bill_void: [422, 'A void bill is not sent.'],
  no_public_url: [422, "The server's operator has not set its public address (PUBLIC_URL)."],
  account_in_use: [422, 'Another utility already uses this account.'],
  bad_signature: [401, 'The signature is wrong.'],
  not_matched: [422, 'Match the photo to a customer first.'],
  inbox_item_done: [422, 'This photo has already been accepted or rejected.'],
  qris_off: [422, 'QRIS is not set up for this utility.'],
  qris_unavailable: [502, 'The QRIS provider gave no QR. Try again, or take cash.'],
  qris_limit: [422, 'One QRIS payment is at most Rp10.000.000.'],
  qr_pending: [422, 'A QR may still be paid. Try again once it has run out, within 15 minutes.'],
  nothing_owed: [422, 'The customer owes nothing.'],

  // Import and reports
  list_too_large: [413, 'The file is over 10 MB.'],
  list_has_problems: [422, 'Nothing was saved. `rows` names each problem in the file.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** An error answer. A refusal adds the facts that explain it, such as `balance` or `previousValue`. */
export interface ErrorBody extends Record<string, unknown> {
  code: ErrorCode;
  message: string;
  field?: string;
}
