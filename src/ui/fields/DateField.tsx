import { useState, type ReactElement } from 'react';
import { calendarDate, formatDate, formatInstant, type CalendarDate } from '@/core/dates';
import { instantAt, parseTimeOfDay, timeOfDay } from '@/core/timeOfDay';
import { common, dateText } from '@/i18n/common';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { FieldProps } from './Field';
import { MonthGrid } from './MonthGrid';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

interface DateProps extends FieldProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate | null): void;
  min?: CalendarDate;
}

/** A day on the calendar, which can be cleared. */
export function DateField({ value, onChange, min, ...field }: DateProps): ReactElement {
  const [open, setOpen] = useState(false);
  function pick(date: CalendarDate): void {
    setOpen(false);
    onChange(date);
  }
  return (
    <>
      <SelectField
        {...field}
        icon="calendar-blank-outline"
        text={value && formatDate(value)}
        placeholder={dateText.choose}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <MonthGrid value={value} min={min} onChange={pick} />
      </Sheet>
    </>
  );
}

interface DateTimeProps extends FieldProps {
  value: number;
  onChange(instant: number): void;
  timeZone: string;
  /** Days before this instant's day cannot be picked. */
  min?: number;
  /** The instant to offer when a day is picked, until the user types a time. */
  proposeFor?(date: CalendarDate): number;
}

/** An instant, picked as a day and a time by the wall clock of `timeZone`. */
export function DateTimeField(props: DateTimeProps): ReactElement {
  const { label, hint, error, grow, value, timeZone } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...{ label, hint, error, grow }}
        icon="calendar-clock-outline"
        text={formatInstant(value, timeZone)}
        onPress={() => setOpen(true)}
      />
      {open && <DateTimeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function DateTimeSheet({
  label,
  value,
  onChange,
  timeZone,
  min,
  proposeFor,
  onClose,
}: DateTimeProps & { onClose(): void }): ReactElement {
  const [picked, setPicked] = useState<CalendarDate>();
  const [typed, setTyped] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const date = picked ?? calendarDate(value, timeZone);
  const text = typed ?? timeOfDay(picked && proposeFor ? proposeFor(picked) : value, timeZone);
  const time = parseTimeOfDay(text);

  function finish(): void {
    if (!time) return setRefusals(refusals + 1);
    onClose();
    if (picked || typed) onChange(instantAt(date, time, timeZone));
  }

  return (
    <Sheet title={label} onClose={onClose} footer={<Button label={common.done} onPress={finish} />}>
      <MonthGrid
        value={date}
        min={min === undefined ? undefined : calendarDate(min, timeZone)}
        onChange={setPicked}
      />
      <TextField
        label={dateText.time}
        hint={dateText.timeHint}
        error={refusals > 0 && !time ? dateText.badTime : undefined}
        focusRequest={refusals}
        value={text}
        onChange={setTyped}
        onSubmit={finish}
        autoCorrect={false}
        selectTextOnFocus
      />
    </Sheet>
  );
}
