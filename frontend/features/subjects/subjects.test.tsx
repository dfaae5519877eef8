import { screen } from '@testing-library/react-native';
import { newCode, pass, press, server, startAs, type } from '@/test/app';
import { camera } from '@/test/device';

test('Acceptance check 3: a subject added with a valid card is Active, with a create entry', async () => {
  await startAs();
  await press('Subjects');
  await press('Add subject');
  const card = newCode('SUB-');
  await camera.show(card);
  await screen.findByText(card);
  await type('Subject number', 'R-001');
  await press('Save subject');
  await screen.findByText('Active');
  await pass(1000);
  expect(server.tables.subjects).toMatchObject([{ qrCode: card, status: 'Active' }]);
});
