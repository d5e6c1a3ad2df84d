import { useState } from 'react';

import type { DateReading } from '../../../domain/extracted-field';
import { CalendarPicker } from '../../../ui/calendar-picker/calendar-picker';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import { Sheet } from '../../../ui/overlays/sheet';
import { useNow } from '../../shared/use-database-query';

interface DatePickerSheetProps {
  title: string;
  value: DateReading | null;
  onSelect: (reading: DateReading) => void;
  onClose: () => void;
}

/** Selecting a day closes the sheet. */
export function DatePickerSheet({ title, value, onSelect, onClose }: DatePickerSheetProps) {
  const locale = useLocale();
  const today = useNow().date;
  const [calendar, setCalendar] = useState(value?.calendar ?? locale.calendar);
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <CalendarPicker
          value={value?.date ?? null}
          today={today}
          calendar={calendar}
          onCalendarChange={setCalendar}
          onChange={(date) => {
            onClose();
            onSelect({ date, calendar });
          }}
        />
      </Card>
    </Sheet>
  );
}
