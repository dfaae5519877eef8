import { yupResolver } from '@hookform/resolvers/yup';
import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { TabBar } from './TabBar';
import { LastDismissal, usePresented } from './usePresented';
import { announcements } from '@/test/device';
import {
  Button,
  Choices,
  Concealed,
  DateTimePicker,
  FormTextField,
  QrCode,
  Screen,
  Sheet,
} from '.';
import { Appearance } from './Appearance';

function ReasonSheet() {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ reason: string().required('Give a reason.') })),
  });
  return (
    <Sheet visible title="Edit" onClose={() => {}}>
      <FormTextField control={control} name="reason" label="Reason" limit={10} />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </Sheet>
  );
}

test('a missing answer is shown beside its field and spoken', async () => {
  render(<ReasonSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Give a reason.');
  expect(announcements).toEqual(['Give a reason.']);
});

test('text over the limit is kept and counted', () => {
  render(<ReasonSheet />);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Misread tube');
  expect(screen.getByDisplayValue('Misread tube')).toBeOnTheScreen();
  expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
});

test('a sheet hides while the app is locked and returns with what was typed', async () => {
  const app = (locked) => (
    <Concealed value={locked}>
      <ReasonSheet />
    </Concealed>
  );
  render(app(false));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Misread');
  screen.rerender(app(true));
  expect(screen.queryByLabelText('Reason')).toBeNull();
  screen.rerender(app(false));
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Misread');
});

test('on iOS, a sheet that replaces another waits until that one has gone', async () => {
  const lastDismissal = { current: performance.now() + 60_000 };
  const wrapper = ({ children }) => <LastDismissal value={lastDismissal}>{children}</LastDismissal>;
  const { result, unmount } = renderHook(() => usePresented(true), { wrapper });
  expect(result.current).toBe(false);
  await waitFor(() => expect(result.current).toBe(true));
  unmount();
  expect(lastDismissal.current).toBeLessThanOrEqual(performance.now());
});

test('a busy button ignores presses', () => {
  const save = jest.fn();
  render(<Button busy label="Save" onPress={save} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(save).not.toHaveBeenCalled();
});

test('choosing one option clears the other', () => {
  function Types() {
    const [value, setValue] = useState('Blood');
    const options = ['Blood', 'Urine'].map((label) => ({ label, value: label }));
    return <Choices label="Type" options={options} value={value} onChange={setValue} />;
  }
  render(<Types />);
  fireEvent.press(screen.getByRole('radio', { name: 'Urine' }));
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Urine');
});

test('the time picker hands back the time on its wheels, whatever the zone', () => {
  const onChange = jest.fn();
  render(<DateTimePicker label="Time" value="2026-03-29T01:05" onChange={onChange} />);
  fireEvent.press(screen.getByText('29 Mar 2026 01:05'));
  fireEvent(screen.getByTestId('picker-wheels'), 'change', {
    nativeEvent: { timestamp: Date.UTC(2026, 2, 29, 2, 30) },
  });
  expect(onChange).toHaveBeenCalledWith('2026-03-29T02:30');
});

test('the tab bar starts on Home and opens the tab that is pressed', () => {
  renderRouter(
    {
      _layout: () => (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
      ),
      index: () => null,
      scan: () => (
        <Screen title="Scan Code">
          <QrCode code="TUB-000001O" />
        </Screen>
      ),
    },
    { wrapper: Appearance },
  );
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
  fireEvent.press(screen.getByRole('tab', { name: 'Scan' }));
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Scan');
  expect(screen.getByRole('heading', { name: 'Scan Code' })).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code TUB-000001O')).toBeOnTheScreen();
});

test('a second tap does not press what has appeared under the finger, and a later one does', () => {
  const onPress = jest.fn();
  const tap = (name, pageY, timeStamp) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 90, pageY },
      timeStamp,
    });
  render(<Button label="Save" onPress={() => {}} />);
  tap('Save', 600, 1000);
  screen.rerender(<Button label="Collect another" onPress={onPress} />);
  tap('Collect another', 615, 1150);
  tap('Collect another', 590, 1500);
  expect(onPress).not.toHaveBeenCalled();
  tap('Collect another', 600, 1700);
  expect(onPress).toHaveBeenCalledTimes(1);
});
