export const drafts = {
  title: { collect: 'Unfinished collection', prepare: 'Unfinished preparation' },
  unsaved: {
    collect: 'A tube from subject {{number}} is not saved yet.',
    prepare: 'Tubes prepared for subject {{number}} are not saved yet.',
  },
  startedBy: 'Started by {{name}}',
  how: 'Scan the card of subject {{number}} to finish it.',
  replaces:
    'It is the new label of {{code}}. If its subject is wrong, discard it and start from that tube again.',
  withdrawn:
    'Subject {{number}} has withdrawn since, so it cannot be saved. Tell the study’s coordinator.',
  finish: 'Finish it',
  discard: 'Discard it',
  discardTitle: 'Discard it for good?',
  discardWhy:
    'There will be no record of {{codes}}. Do this only if nothing was taken into it, or it is thrown away.',
  noLabel: 'this tube',
  keep: 'Keep it',
} as const;
