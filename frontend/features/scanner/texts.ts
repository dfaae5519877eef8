export const scanner = {
  typeCode: 'Type the code',
  code: 'Code',
  useCode: 'Use this code',
  useLingering: 'Use {{code}}',
  accepted: 'Accepted',
  refused: 'Not accepted',
  typed: 'Typed by hand',
  rescan: 'Rescan',
  several: 'More than one code is in view',
  severalWhich: 'Check the label in your hand, and choose its code.',
  scanAgain: 'Scan again',
} as const;
