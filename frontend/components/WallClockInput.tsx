import { showDay, showTimeOfDay } from '@csc/domain';
import { format } from 'date-fns/format';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './Button';
import { fieldFrame } from './Field';
import { Icon } from './Icon';
import type { PickerProps } from './pickers';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInFront } from './useInFront';

// The system's picker runs in UTC, which has no clock changes to shift what the user chose.
const asUtc = (wallClock: string): Date =>
  new Date(wallClock.includes('T') ? `${wallClock}:00Z` : wallClock);
const inWords = (wallClock: string): string =>
  `${showDay(wallClock)} ${showTimeOfDay(wallClock)}`.trim();

export function WallClockInput({
  label,
  error,
  value,
  maximum,
  onChange,
  withTime,
}: PickerProps & { withTime: boolean }): ReactElement {
  const { t } = useTranslation();
  const inFront = useInFront();
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const shown = value ? inWords(value) : t('choose');
  const picker = {
    value: asUtc(value || maximum || format(new Date(), "yyyy-MM-dd'T'HH:mm")),
    maximumDate: maximum ? asUtc(maximum) : undefined,
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) =>
      onChange(date.toISOString().slice(0, withTime ? 16 : 10)),
  };

  useEffect(() => {
    if (Platform.OS !== 'android' || !inFront) return;
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [inFront]);

  function open(): void {
    if (Platform.OS !== 'android') return setWheelsOpen(!wheelsOpen);
    const askTime = (_: unknown, day: Date): void =>
      DateTimePickerAndroid.open({ ...picker, value: day, mode: 'time', is24Hour: true });
    DateTimePickerAndroid.open({
      ...picker,
      mode: 'date',
      ...(withTime && { onValueChange: askTime }),
    });
  }

  function closeWheels(): void {
    // Wheels that were never turned report nothing.
    if (!value) picker.onValueChange(undefined, picker.value);
    setWheelsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className={`${fieldFrame(error, wheelsOpen)} gap-2 px-4 py-3`}
      >
        <Text variant="label" bold={false} color={value ? 'ink' : 'quiet'} className="flex-1">
          {shown}
        </Text>
        <Icon name="calendar-outline" color="quiet" />
      </Touchable>
      {wheelsOpen && (
        <>
          <NativePicker
            {...picker}
            testID="picker-wheels"
            mode={withTime ? 'datetime' : 'date'}
            display="spinner"
          />
          <Button compact variant="secondary" label={t('done')} onPress={closeWheels} />
        </>
      )}
    </>
  );
}
