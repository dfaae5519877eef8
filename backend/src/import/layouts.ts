// The columns and sizes of the files that can be imported.
export interface Layout {
  readonly columns: readonly string[];
  readonly required: readonly string[];
  readonly mostRows: number;
}

export const MOST_MEGABYTES = 5;

export const SCHEDULE: Layout = {
  columns: [
    'visit',
    'timepoint',
    'sample_type',
    'count',
    'minutes_after_dose',
    'window_minutes',
    'prepare_within_minutes',
    'ship_within_hours',
  ],
  required: ['visit', 'sample_type'],
  mostRows: 5000,
};

const ACCOUNT_COLUMNS = ['email', 'name', 'role', 'site'];

/** Each password takes a moment to hash, and other administrators wait meanwhile. */
export const ACCOUNTS: Layout = {
  columns: ACCOUNT_COLUMNS,
  required: ACCOUNT_COLUMNS,
  mostRows: 500,
};
