import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { getToday, toCalendarDate, toLocalDate } from '@/lib/dates';
import { colors } from '@/theme/tokens';

import { Button } from './button';
import { Sheet } from './sheets/sheet';

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  /** A calendar date as YYYY-MM-DD. */
  value: string | null;
  /** Receives the confirmed date, or null when the user clears it. */
  onChange: (value: string | null) => void;
  onClose: () => void;
}

function AndroidDatePicker({ isOpen, value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value ?? getToday()),
      neutralButton: value === null ? undefined : { label: 'Clear' },
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      onNeutralButtonPress: () => onChange(null),
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosCalendar({ value, onChange }: Pick<DatePickerProps, 'value' | 'onChange'>) {
  const [draftDate, setDraftDate] = useState(() => toLocalDate(value ?? getToday()));
  return (
    <>
      <View className="items-center">
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display="inline"
          themeVariant="light"
          accentColor={colors['primary-fill']}
          value={draftDate}
          onValueChange={(_event, date) => setDraftDate(date)}
        />
      </View>
      <View className="flex-row gap-2.5">
        {value !== null && (
          <Button
            label="Clear date"
            variant="secondary"
            className="flex-1"
            onPress={() => onChange(null)}
          />
        )}
        <Button
          label="Done"
          className="flex-1"
          onPress={() => onChange(toCalendarDate(draftDate))}
        />
      </View>
    </>
  );
}

export function DatePicker(props: DatePickerProps) {
  if (Platform.OS === 'android') return <AndroidDatePicker {...props} />;
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosCalendar value={props.value} onChange={props.onChange} />
    </Sheet>
  );
}
