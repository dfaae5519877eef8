import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Concealed, Sheet } from '@/components';
import { camera, setAppState, vibrations } from '@/test/device';
import { CameraPane } from './CameraPane';
import { vibrateAccepted, vibrateRefused } from './feedback';

test('every code in view goes to the step that is now asking', async () => {
  const [subjectStep, tubeStep] = [jest.fn(), jest.fn()];
  render(<CameraPane onCode={subjectStep} />);
  await camera.show('SUB-1');
  screen.rerender(<CameraPane onCode={tubeStep} />);
  await camera.show('TUB-1', 'TUB-2');
  expect(subjectStep.mock.calls).toEqual([['SUB-1']]);
  expect(tubeStep.mock.calls).toEqual([['TUB-1'], ['TUB-2']]);
});

test('the torch can be turned on', async () => {
  render(<CameraPane onCode={() => {}} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Turn torch on' }));
  expect(camera.isTorchOn()).toBe(true);
});

const pane = ({ locked = false, covered = false } = {}) => (
  <Concealed value={locked}>
    <CameraPane onCode={() => {}} />
    <Sheet visible={covered} title="History" onClose={() => {}} />
  </Concealed>
);

test.each([
  ['the app is locked', () => screen.rerender(pane({ locked: true }))],
  ['a sheet covers it', () => screen.rerender(pane({ covered: true }))],
  ['the app is in the background', () => act(() => setAppState('background'))],
])('the camera is released when %s', async (_, leave) => {
  render(pane());
  await camera.show();
  leave();
  expect(camera.isRunning()).toBe(false);
});

test('a denied camera leads to settings, and works on coming back with permission', async () => {
  camera.deny();
  const onCode = jest.fn();
  render(<CameraPane onCode={onCode} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  act(() => setAppState('background'));
  camera.allow();
  act(() => setAppState('active'));
  await camera.show('TUB-1');
  expect(onCode).toHaveBeenCalledWith('TUB-1');
  expect(camera.timesAsked()).toBe(1);
});

test('accepting and refusing a code feel different', () => {
  vibrateAccepted();
  vibrateRefused();
  expect(vibrations).toEqual(['one', 'several']);
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'on %s, a code outside the picture is not read, and it is %s that the pane says so',
  async (system, saysSo) => {
    const platform = jest.replaceProperty(Platform, 'OS', system);
    const onCode = jest.fn();
    render(<CameraPane onCode={onCode} />);
    await camera.showOutside('TUB-1');
    expect(screen.queryByText(/^A code outside the picture/) !== null).toBe(saysSo);
    await camera.show('TUB-2');
    expect(onCode.mock.calls).toEqual([['TUB-2']]);
    platform.restore();
  },
);

test('the zoom is remembered for the next camera', async () => {
  render(<CameraPane onCode={() => {}} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Zoom, about 1 times' }));
  const zoom = camera.zoom();
  expect(zoom).toBeGreaterThan(0);
  screen.unmount();
  render(<CameraPane onCode={() => {}} />);
  await screen.findByText('2×');
  expect(camera.zoom()).toBe(zoom);
});
