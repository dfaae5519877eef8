import type { DirectCommand } from '@csc/domain';

export const sync = {
  lastSync: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  clock: 'This phone’s clock is wrong',
  clockAhead: 'It is {{error}} ahead. The app corrects for that; set the clock to automatic.',
  clockBehind: 'It is {{error}} behind. The app corrects for that; set the clock to automatic.',
  kind: {
    'subject.create': 'Registration of subject {{record}}',
    'subject.edit': 'Edit of subject {{record}}',
    'subject.withdraw': 'Withdrawal of subject {{record}}',
    'sample.collect': 'Collection of {{record}}',
    'sample.replace_aliquot': 'New record of aliquot {{record}}',
    'sample.edit': 'Edit of {{record}}',
    'sample.invalidate': 'Invalidation of {{record}}',
    'sample.prepare': 'Preparation from {{record}}',
    'shipment.create': 'New shipment {{record}}',
    'shipment.add': 'Packing of {{record}}',
    'shipment.remove': 'Unpacking of {{record}}',
    'shipment.cancel': 'Cancellation of {{record}}',
    'shipment.send': 'Sending of {{record}}',
    'shipment.receive': 'Receipt of {{record}}',
  } satisfies Record<Exclude<DirectCommand['name'], `session.${string}`>, string>,
  notAccepted: 'Not accepted: {{what}}',
  resolveIt: 'Resolve it',
} as const;
