import dayjs, { type Dayjs } from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Sheet, Text, Touchable } from '@/components';
import type { DatePickerProps } from '@/components/date-picker';
import { colors } from '@/theme/tokens';

const DAYS_PER_WEEK = 7;
const CELL_STYLE = { width: `${100 / DAYS_PER_WEEK}%`, alignItems: 'center' } as const;

function listDays(firstDay: Dayjs, dayCount: number): Dayjs[] {
  return Array.from({ length: dayCount }, (_, index) => firstDay.add(index, 'day'));
}

function MonthCalendar({ value, onChange }: Pick<DatePickerProps, 'value' | 'onChange'>) {
  const [month, setMonth] = useState(() => dayjs(value ?? undefined).startOf('month'));
  const firstCell = month.startOf('week');

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text preset="section" className="flex-1">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View className="flex-row">
        {listDays(firstCell, DAYS_PER_WEEK).map((day) => (
          <View key={day.day()} style={CELL_STYLE}>
            <Text preset="caption" color="text-muted">
              {day.format('ddd')}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {listDays(firstCell, 6 * DAYS_PER_WEEK).map((day) => {
          const date = day.format('YYYY-MM-DD');
          const isSelected = date === value;
          const dayColor = day.isSame(month, 'month') ? 'text' : 'text-muted';
          return (
            <View key={date} style={CELL_STYLE}>
              <Touchable
                aria-label={day.format('MMMM D, YYYY')}
                aria-selected={isSelected}
                onPress={() => onChange(date)}
                className="size-11 items-center justify-center rounded-full"
                style={isSelected ? { backgroundColor: colors['primary-fill'] } : undefined}
              >
                <Text preset="value" color={isSelected ? 'surface' : dayColor}>
                  {day.date()}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** Stands in for the system date picker, which renders nothing in a browser. */
export function CalendarDatePicker({ isOpen, title, value, onChange, onClose }: DatePickerProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <MonthCalendar value={value} onChange={onChange} />
      {value !== null && (
        <Button label="Clear date" variant="secondary" onPress={() => onChange(null)} />
      )}
    </Sheet>
  );
}
