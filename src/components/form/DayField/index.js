import { calendarDateOf } from '@wendwell/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useNow } from '../../../hooks/useNow.js';
import { Button } from '../../common/Button/index.js';
import { Field } from '../Field/index.js';
import { MonthGrid } from './MonthGrid.js';

/** A day up to today, picked from a month grid and held as `YYYY-MM-DD`. */
export function DayField({ name, label }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  const [open, setOpen] = useState(false);
  const today = calendarDateOf(useNow());

  function pick(date) {
    onChange(date);
    setOpen(false);
  }

  return (
    <Field label={label} error={error?.message}>
      <Button
        variant="outline"
        icon="calendar-month-outline"
        aria-expanded={open}
        label={format(parseISO(value), value === today ? "'Today,' d MMM yyyy" : 'EEE d MMM yyyy')}
        onPress={() => setOpen(!open)}
      />
      {open && <MonthGrid value={value} latest={today} onPick={pick} />}
    </Field>
  );
}
