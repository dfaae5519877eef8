// Every way of saying no: a stable code and its one English text.

/** The input could never be right. */
const REJECTIONS = {
  code_malformed: 'Invalid code: a code has 6 to 40 letters, digits and hyphens.',
  code_check_failed: 'Invalid code: the last character does not match. Check it or scan again.',
  code_doubled: 'Invalid code: two codes have run together. Clear the field, and read one.',
  code_keyboard_layout:
    'Invalid code: the reader’s keyboard layout may be wrong. Set it and this phone to English (US).',
  code_unknown_prefix: "Invalid code: {{code}} is not one of this study's labels.",
  code_other_study: 'This label is for study {{study}}. Use one that starts with {{prefix}}.',
  code_is_subject: "This is a subject's code. Scan a {{expected}} instead.",
  code_is_tube: "This is a tube's code. Scan a {{expected}} instead.",
  code_is_shipment: "This is a shipment's code. Scan a {{expected}} instead.",
  subject_other_study: 'That subject is in another study, so these tubes cannot go to them.',
  subject_unconfirmed:
    'The server does not have that subject. Scan the card of the one that was registered first.',
  code_repeated: '{{code}} is already in this list.',
  code_checked: '{{code}} is checked already.',
  code_not_courier: 'That is one of the study’s own labels. Scan the courier’s barcode.',
  volume_required: 'Enter the volume in mL.',
  volume_not_number: 'Enter the volume as one number, such as 2.5.',
  volume_too_precise: 'Use at most two decimals and no thousands separator, such as 2.55.',
  volume_out_of_range: 'Enter a volume from 0.01 to 50 mL.',
  temperature_invalid: 'Enter a whole number from -196 to 60.',
  time_malformed: 'Enter a real date and time.',
  time_of_day_malformed: 'Enter the time as HH:mm, such as 09:30.',
  time_of_day_short: '{{typed}} can mean two times. Type all four digits, such as 0930.',
  time_in_future: 'This time is in the future. Enter when it happened.',
  time_too_old: 'Enter a time in the year 2000 or later.',
  time_skipped: 'That time did not exist: the clocks went forward. Enter the time they showed.',
  year_implausible: 'Enter a year from 1900 to {{latest}}.',
  text_too_long: 'Use at most {{limit}} characters.',
  text_unreadable: 'The text has a character that cannot be stored. Type it again.',
  reason_required: 'Give a reason.',
  subject_number_required: 'Enter the subject number.',
  aliquot_required: 'First scan the aliquot’s old label, or choose it from the list.',
  card_required: 'Scan the new card, or keep the current one.',
  courier_required: 'Enter the courier reference.',
  nothing_changed: 'Nothing has changed.',
  no_children: 'Scan at least one new tube.',
  before_sending: 'It cannot have arrived before it was sent ({{time}}).',
  tube_unchecked: 'Some tubes were scanned, so mark {{code}} as present or missing.',
  tube_contradicted: '{{code}} is given in two ways that cannot both be true.',
  unknown_study: 'Choose a study from the list.',
  unknown_type: 'Choose a {{category}} type from the list.',
  not_in_schedule: 'That is not in this study’s schedule. Choose from the checklist.',
  other_type_expected: '{{timepoint}} expects another sample type.',
  visit_of_draw: 'An aliquot has the visit of its draw. Correct that on the draw.',
  out_of_window:
    '{{timepoint}} is {{minutes}} min late, and its window is {{window}} min. Give a reason.',
  before_arrival: 'Results for {{code}} cannot be from before it was here ({{time}}).',
  labs_only: 'Only a technician at a laboratory can report results.',
  unknown_destination: 'Choose another lab as the destination.',
  not_descendant: 'Only tubes prepared from {{code}} can be invalidated with it.',
  not_replaceable: 'Only a tube that was drawn at this site can be collected again.',
  technicians_only: 'Only a laboratory technician can do this.',
  destination_only: 'Only a technician at the destination can receive this shipment.',
  console_only: 'Administrators work in the database console, not in the app.',
  not_correctable: 'This item cannot be changed. Set it aside and do it again.',
  correction_not_allowed:
    'Only what the refusal concerns can be corrected, and {{field}} is not that.',
  operation_malformed: 'The operation is malformed: {{problem}}',
  operation_id_reused: 'This operation id was already used with other content.',
  proof_invalid: 'The server could not confirm who saved this.',
  proof_required: 'Only the app, which proves who saved it, can report this.',
  signature_missing: 'This is a signature, and nothing shows that its password was entered.',
  password_short: 'A password needs at least 12 characters.',
  password_long: 'A password can have at most 72 bytes.',
  password_common: 'That password is too easy to guess. Try three or four unrelated words.',
  password_unchanged: 'Choose a password other than the present one.',
} as const;

/** The shared data stands against it. */
const CONFLICTS = {
  code_taken: 'Code already assigned to {{owner}}.',
  code_replaced: 'This card of subject {{subject}} was replaced. Scan the new one.',
  code_disputed:
    '{{code}} is disputed: the server refused a record with this code. Resolve that first.',
  code_unsaved:
    '{{code}} is on an unsaved tube of subject {{subject}}. Finish or discard that first.',
  card_set_aside: 'The registration with {{code}} was set aside. Scan the subject’s other card.',
  tube_set_aside: 'The record of {{code}} was set aside, so this tube cannot be used.',
  site_incomplete: 'This site’s data has not arrived on this phone yet. Sync, then scan again.',
  subject_unknown: 'No subject at this site has the code {{code}}.',
  tube_unknown: 'No tube at this site has the code {{code}}.',
  shipment_unknown: 'No shipment from or to this site has the code {{code}}.',
  unknown_record: 'This depends on a {{entity}} that the server does not have for this site.',
  unknown_operation: 'The server has no such refused item for this site.',
  id_taken: 'A {{entity}} with this id already exists.',
  subject_number_taken: 'Subject number {{number}} is already used in this study.',
  subject_withdrawn: 'Subject {{subject}} has withdrawn and accepts no new collections.',
  already_withdrawn: 'Subject {{subject}} has already withdrawn.',
  edit_stale:
    'The record now has {{current}} as its {{field}}, which this edit did not start from.',
  tube_invalid: '{{code}} is Invalid, which is final.',
  tube_shipped: '{{code}} has already been shipped.',
  tube_not_invalid: 'Invalidate {{code}} before recording it again.',
  already_replaced: '{{code}} has already been recorded again.',
  parent_replaced:
    '{{code}} comes from a tube that was recorded again, so it cannot be used under this label.',
  parent_not_replaced: 'Record the tube that {{code}} was prepared from again first.',
  tube_in_preparation:
    'Tubes prepared from {{code}} are not saved yet. Finish or discard that first.',
  tube_still_packed: 'Take {{code}} out of the box first: it is Invalid.',
  do_not_test: '{{code}} is marked “Do not test”, so it cannot be prepared or shipped.',
  already_held: 'This site already has {{code}} on hold.',
  not_held: 'This site has no hold on {{code}} itself. Lift a hold where it was raised.',
  already_revoked: 'Subject {{subject}} has already revoked the use of their samples.',
  tube_disposed: '{{code}} was disposed of.',
  tube_elsewhere: '{{code}} is not at this site.',
  tube_not_missing: '{{code}} is not a missing tube. Receive its shipment instead.',
  problem_changed: 'Something else has been reported since. Look at it again.',
  sender_only: 'Only the site that sent it can do this.',
  shipment_unsent: 'This shipment has not been sent, so it has no courier reference.',
  courier_ambiguous: 'Several boxes have that courier reference. Scan the shipment’s own code.',
  type_retired: '{{name}} is no longer in use. Choose another type.',
  extra_tube: '{{timepoint}} expects {{expected}} of these, and this is one more. Give a reason.',
  already_drawn: '{{timepoint}} has been drawn.',
  dose_recorded: 'The dose of {{visit}} is recorded as {{time}}. Changing it takes a reason.',
  already_reported: 'Results for {{code}} were reported at {{time}}. Changing that takes a reason.',
  tube_processed: '{{code}} has already been processed into other tubes.',
  tube_in_shipment: '{{code}} is already in shipment {{shipment}}.',
  tube_not_in_shipment: '{{code}} is not in this shipment.',
  children_exceed_parent:
    "The prepared tubes total {{total}} mL, more than their parent's volume of {{parent}} mL.",
  before_parent: 'A tube cannot be dated before its parent ({{time}}).',
  after_children: 'A tube cannot be dated after those prepared from it ({{time}}).',
  shipment_not_open: 'This shipment is {{status}}, not Open.',
  shipment_not_sent: 'This shipment is {{status}}, so it cannot be received.',
  shipment_empty: 'Scan at least one tube before sending.',
  shipment_not_empty: 'Remove every tube before cancelling.',
  shipment_changed: 'The tubes on the server are not those on this screen. Check the list again.',
  time_unconfirmed: 'The clock was wrong when {{code}} was saved. Check its time first, from Home.',
  needs_attention: '{{code}} needs attention. Resolve that first, from Home.',
  refused_before: 'This was refused before the server was restored.',
  given_up: 'The server lost this in a restore, and a colleague chose to go on without it.',
  already_resolved: 'This item has already been resolved.',
  sign_in_ended: "This was saved after its author's sign-in had ended.",
} as const;

/** Said of a whole request. */
const REQUEST_ERRORS = {
  wrong_credentials: 'The e-mail address or password is wrong.',
  wrong_password: 'The password is wrong.',
  wrong_signer: 'That is not the e-mail address of {{name}}, who is signed in.',
  app_outdated: 'This version of the app is too old for the server. Update it, and sign in again.',
  password_change_required: 'Someone else set your password. Change it first.',
  locked: 'Too many wrong passwords. Sign-in is locked for 15 minutes.',
  monitor_only:
    'A monitor’s account only reads, and does not work in this app. Open the server’s address in a browser on a laptop.',
  not_a_monitor: 'These pages are for monitors. Site staff and technicians work in the app.',
  not_monitored: 'That {{what}} is not among those that you monitor.',
  too_many_failures: 'Too many sign-in attempts from this network. Try again in a minute.',
  session_ended: 'Your session has ended. Sign in again.',
  request_malformed: 'The request is malformed: {{problem}}',
  request_too_large: 'The request is too large: {{problem}}',
  past_changed: 'The server no longer has what this device last saw. Pull afresh first.',
  server_busy: 'The server is busy. Nothing is lost; try again shortly.',
  not_found: 'There is nothing at this address.',
  server_error: 'The server failed. Nothing is lost; try again shortly.',
  connection_required: 'Connection required. Try again when you have signal.',
} as const;

export const REFUSAL_TEXTS = { ...REJECTIONS, ...CONFLICTS, ...REQUEST_ERRORS } as const;

/** Other words for a code, chosen by the value `context`. */
export const REFUSAL_WORDINGS: Readonly<Record<string, string>> = {
  out_of_window_early:
    '{{timepoint}} is {{minutes}} min early, and its window is {{window}} min. Give a reason.',
  out_of_window_dosed: '{{timepoint}} is {{minutes}} min after the dose. Give a reason.',
  do_not_test_report: '{{code}} is marked “Do not test”, so no results can be reported for it.',
  tube_shipped_arriving: '{{code}} is on its way to this site. Receive its shipment first.',
  tube_shipped_received: '{{code}} was received here. It can be neither changed nor shipped on.',
  tube_shipped_testing:
    '{{code}} was received here for testing. Only a preparation lab prepares it.',
};

export type RefusalCode = keyof typeof REFUSAL_TEXTS;
export type RefusalValues = Readonly<Record<string, string | number>>;

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly values: RefusalValues;
  /** The payload field that a form should show this beside. */
  field: string | undefined;

  constructor(code: RefusalCode, values: RefusalValues = {}, field?: string) {
    const text = REFUSAL_WORDINGS[`${code}_${values.context}`] ?? REFUSAL_TEXTS[code];
    super(text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name])));
    this.code = code;
    this.values = values;
    this.field = field;
  }

  get status(): 'conflict' | 'rejected' {
    return this.code in CONFLICTS ? 'conflict' : 'rejected';
  }
}

/** Runs a rule and returns its refusal instead of throwing it. */
export function attempt<T>(rule: () => T): T | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Runs a rule and ties its refusal to a field. */
export function inField<T>(field: string, rule: () => T): T {
  const result = attempt(rule);
  if (!(result instanceof Refusal)) return result;
  result.field = field;
  throw result;
}
