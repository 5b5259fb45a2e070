import { FlashList } from '@shopify/flash-list';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  ErrorState,
  FieldGroup,
  NoResults,
  OptionRow,
  Pill,
  PressableField,
  SearchBar,
  Sheet,
  SkeletonList,
} from '@/components';

import { useTimeZones } from '../queries';
import { findTimeZone, formatTimeZone, searchTimeZones } from '../time-zones';

interface TimeZoneProps {
  value: string;
  onChange: (name: string) => void;
}

function TimeZonePicker({ value, onChange }: TimeZoneProps) {
  const [query, setQuery] = useState('');
  const { data: timeZones, error, refetch } = useTimeZones();

  if (!timeZones) {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return <SkeletonList leading="none" />;
  }

  const selectedZone = findTimeZone(timeZones, value);
  const deviceZone = findTimeZone(timeZones, getCalendars()[0].timeZone ?? value);
  const orderedZones = [...new Set([selectedZone, deviceZone, ...timeZones])].filter(
    (zone) => zone !== undefined,
  );

  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder="Search by city or country" />
      <FlashList
        data={searchTimeZones(orderedZones, query)}
        keyExtractor={(zone) => zone.name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoResults query={query} onClear={() => setQuery('')} />}
        renderItem={({ item: zone }) => (
          <OptionRow
            role="radio"
            label={formatTimeZone(zone.name)}
            description={[zone.countryName, zone.commonName].filter(Boolean).join(' • ')}
            trailing={zone === deviceZone && <Pill label="This phone" />}
            isChecked={zone === selectedZone}
            onPress={() => onChange(zone.name)}
          />
        )}
      />
    </>
  );
}

export function TimeZoneField({
  value,
  onChange,
  disabled,
}: TimeZoneProps & { disabled: boolean }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(name: string) {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <FieldGroup>
        <PressableField
          label="Time zone"
          value={formatTimeZone(value)}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      </FieldGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Time zone"
        isScrollable={false}
      >
        <TimeZonePicker value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}
