import { attempt, checkCollectionTime, DAY_MS, dayOf, instantOf, isTime } from '@csc/domain';
import { Refusal, showDay, showTime, showTimeOfDay, showZone } from '@csc/domain';
import { timeAt, offsetOf, wallTimeOf, type Time, type Zone } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Choices, DateTimePicker, IconButton, Text, TextField } from '@/components';
import { useAccess } from '@/shared/hooks';
import type { FormFieldProps } from './fieldProps';
import {
  acrossMidnight,
  entryOf,
  meaningsOf,
  problemWith,
  settle,
  typedIn,
  zoneFor,
} from './timeEntry';

export interface TimeShortcut {
  readonly label: string;
  readonly time: () => Time;
}

const isAhead = (time: Time, now: number): boolean =>
  attempt(() => checkCollectionTime(time, now)) instanceof Refusal;

/** Just after midnight, "23:50" lies in the future and most likely means the evening before. */
function eveningBefore(value: string, zone: Zone, now: number): Time | null {
  if (!isTime(value)) return null;
  const earlier = timeAt(instantOf(value) - DAY_MS, offsetOf(value));
  const time = settle(wallTimeOf(earlier), zone, value);
  const age = now - instantOf(earlier);
  return isAhead(value, now) && isTime(time) && age >= 0 && age < DAY_MS / 2 ? time : null;
}

/**
 * Holds a `Time`, which stays exactly as it is until the user changes it. While the entry is
 * unfinished or ambiguous it holds other text, which `checkedTime` refuses.
 */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  shortcuts = [],
}: FormFieldProps<Values, Output> & { shortcuts?: readonly TimeShortcut[] }): ReactElement {
  const { t } = useTranslation('forms');
  const { clock } = useAccess();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const value: string = field.value;
  const [first] = useState(() => (isTime(value) ? value : clock.time()));
  /** Shown in place of the tidy form until the user leaves the field. */
  const [typing, setTyping] = useState<{ text: string; value: string } | null>(null);
  /** The last time that was given whole. Typing changes its time of day. */
  const [anchor, setAnchor] = useState(first);
  const [isPicking, setPicking] = useState(false);

  const now = clock.now();
  const zone = zoneFor(first, clock.zone);
  const isTyping = typing?.value === value;
  const isSettled = isTime(value);
  const meanings = isSettled ? [] : meaningsOf(value, zone);
  const onThisDay = meanings instanceof Refusal ? [] : meanings;
  const onOtherDay =
    onThisDay.length === 1 ? acrossMidnight(onThisDay[0] ?? '', anchor, zone) : undefined;
  const twins = onOtherDay ? [onOtherDay, ...onThisDay] : onThisDay;
  const problem = problemWith(value, zone, now);
  const earlier = eveningBefore(value, zone, now);
  const offers = earlier
    ? [{ label: t('dayBefore', { time: showTime(earlier) }), time: () => earlier }]
    : shortcuts;

  function take(time: string): void {
    if (isTime(time)) setAnchor(time);
    onChange(time);
  }

  function valueOfTyped(text: string): string {
    const entry = entryOf(dayOf(anchor), text);
    const time = settle(entry, zone, first);
    const other = acrossMidnight(time, anchor, zone);
    if (!other || isAhead(time, now)) return time;
    // One in the future is refused, which is better than passing it off as the day before.
    return isAhead(other, now) ? other : entry;
  }

  return (
    <View className={`gap-2 ${className ?? ''}`}>
      <TextField
        large
        selectTextOnFocus
        ref={ref}
        label={label ?? t('time')}
        hint={hint}
        placeholder={t('timeFormat')}
        keyboardType="number-pad"
        maxLength={10}
        value={isTyping ? typing.text : isSettled ? showTimeOfDay(value) : typedIn(value)}
        error={fieldState.error?.message ?? (isTyping ? undefined : problem)}
        onChangeText={(text) => {
          const next = valueOfTyped(text);
          setTyping({ text, value: next });
          onChange(next);
        }}
        onBlur={() => {
          setTyping(null);
          onBlur();
        }}
        right={
          <>
            <View accessible className="max-w-28 items-end py-1">
              <Text bold variant="small" className="text-right">
                {showDay(value)}
              </Text>
              <Text variant="small" color="quiet">
                {showZone(isSettled ? value : first)}
              </Text>
            </View>
            <IconButton
              icon="calendar-outline"
              color="accent"
              label={t('pickTime')}
              onPress={() => setPicking(!isPicking)}
            />
          </>
        }
      />
      {isPicking && (
        <DateTimePicker
          label={t('dateAndTime')}
          value={wallTimeOf(isSettled ? value : (twins[0] ?? first))}
          maximum={wallTimeOf(timeAt(now, zone(now)))}
          onChange={(wall) => wall && take(settle(wall, zone, first))}
        />
      )}
      {twins[0] && (
        <Choices
          label={t('whichTime', { time: showTimeOfDay(twins[0]) })}
          options={twins.map((time, index) => ({
            value: time,
            label: onOtherDay ? showDay(time) : t(index === 0 ? 'beforeChange' : 'afterChange'),
            detail: showTime(time),
          }))}
          value={null}
          onChange={take}
        />
      )}
      {offers.map((offer) => (
        <Button
          key={offer.label}
          compact
          variant="secondary"
          icon="time-outline"
          label={offer.label}
          onPress={() => take(offer.time())}
        />
      ))}
    </View>
  );
}
