export const results = {
  title: 'Report Results',
  scan: 'Scan a tube, or its box',
  why: 'This records only that results were reported, and when. It stores no values.',
  time: 'Reported at',
  listed_one: '{{count}} tube',
  listed_other: '{{count}} tubes',
  remove: 'Remove {{code}}',
  leftOut_one:
    '{{count}} tube of {{code}} is left out: it is missing, not to be tested or reported already.',
  leftOut_other:
    '{{count}} tubes of {{code}} are left out: they are missing, not to be tested or reported already.',
  save_one: 'Record results for {{count}} tube',
  save_other: 'Record results for {{count}} tubes',
  saved_one: 'Results are recorded as reported for {{count}} tube.',
  saved_other: 'Results are recorded as reported for {{count}} tubes.',
} as const;
