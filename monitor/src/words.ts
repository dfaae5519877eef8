// What the pages call things, and how they write figures.
import { DAY_MS, DRAW_OVERDUE_FOR_MS } from '@csc/domain';
import { LONG_TRANSIT_HOURS, SILENT_PHONE_HOURS } from '@csc/domain/reports';
import type { FollowUpKind, Stage } from '@csc/domain/reports';
import type { IconName } from './parts/Icon';

export const STAGE_NAMES: Record<Stage, string> = {
  preparation: 'Preparation',
  sending: 'Sending',
  receipt: 'Receipt',
  result: 'Result',
};

interface FollowUpWords {
  readonly title: string;
  readonly meaning: string;
  readonly icon: IconName;
  readonly since: string;
  readonly isUrgent?: true;
}

const OVERDUE_DAYS = DRAW_OVERDUE_FOR_MS / DAY_MS;

export const FOLLOW_UPS: Record<FollowUpKind, FollowUpWords> = {
  overdue_tube: {
    title: 'Overdue tubes',
    meaning: 'Not prepared or shipped in time',
    icon: 'alarm-outline',
    since: 'Was due',
    isUrgent: true,
  },
  slow_box: {
    title: 'Boxes long in transit',
    meaning: `Sent over ${LONG_TRANSIT_HOURS} hours ago and not received`,
    icon: 'cube-outline',
    since: 'Sent',
    isUrgent: true,
  },
  missing_tube: {
    title: 'Missing tubes',
    meaning: 'Listed for a box and not found in it',
    icon: 'help-circle-outline',
    since: 'Box arrived',
    isUrgent: true,
  },
  damaged_tube: {
    title: 'Damaged tubes',
    meaning: 'With no result or disposal yet',
    icon: 'water-outline',
    since: 'Arrived',
  },
  overdue_draw: {
    title: 'Overdue draws',
    meaning: `Past their window, for up to ${OVERDUE_DAYS} days`,
    icon: 'hourglass-outline',
    since: 'Was due',
    isUrgent: true,
  },
  missed_draw: {
    title: 'Missed draws',
    meaning: `Marked as not drawn, or over ${OVERDUE_DAYS} days overdue`,
    icon: 'close-circle-outline',
    since: 'Was due',
  },
  late_draw: {
    title: 'Late or early draws',
    meaning: 'Drawn outside their window',
    icon: 'time-outline',
    since: 'Drawn',
  },
  refused_work: {
    title: 'Refused work',
    meaning: 'Refused by the server and not yet resolved',
    icon: 'hand-left-outline',
    since: 'Refused',
    isUrgent: true,
  },
  silent_phone: {
    title: 'Phones not synced',
    meaning: `No contact for over ${SILENT_PHONE_HOURS} hours`,
    icon: 'phone-portrait-outline',
    since: 'Last contact',
  },
};

const ACTIONS: Record<string, string> = {
  create: 'Created',
  update: 'Changed',
  invalidate: 'Invalidated',
  withdraw: 'Withdrawn',
  link_qr: 'Code linked',
  resolve: 'Corrected after a refusal',
  confirm: 'Time confirmed',
  hold: 'Put on hold',
  lift_hold: 'Hold lifted',
  revoke_use: 'Use revoked',
  dispose: 'Disposed of',
  acknowledge: 'Problem acknowledged',
  dose: 'Dose recorded',
  miss_draw: 'Not drawn',
  report_results: 'Results reported',
  add_to_shipment: 'Packed',
  remove_from_shipment: 'Unpacked',
  send: 'Sent',
  receive: 'Received',
  cancel: 'Cancelled',
  sign_in: 'Signed in',
  sign_out: 'Signed out',
  sign_in_failed: 'Wrong password',
};

export const sentence = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1).replaceAll('_', ' ');

export const showAction = (action: string): string => ACTIONS[action] ?? sentence(action);

export const showCount = (count: number): string => count.toLocaleString('en');

export const counted = (count: number, noun: string): string =>
  `${showCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "45 min", "3 h 20 min" or "2 d 5 h". */
export function showMinutes(exact: number): string {
  const minutes = Math.round(exact);
  if (minutes < 60) return `${minutes} min`;
  const [large, small, names] =
    minutes < 24 * 60
      ? [Math.floor(minutes / 60), minutes % 60, ['h', 'min']]
      : [Math.floor(Math.round(minutes / 60) / 24), Math.round(minutes / 60) % 24, ['d', 'h']];
  return small === 0 ? `${large} ${names[0]}` : `${large} ${names[0]} ${small} ${names[1]}`;
}
