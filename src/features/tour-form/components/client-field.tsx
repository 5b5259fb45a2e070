import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStudio } from '@/api/account';
import { PressableField, Sheet, type FieldProps } from '@/components';
import { useClients } from '@/features/clients/queries';
import { CLIENT_RECORDS_REASON } from '@/features/plans/plan-reasons';

import { ClientPicker } from './client-picker';

export interface ClientFieldProps extends Omit<FieldProps, 'label'> {
  /** A client id, null for no client, or undefined when nothing has been chosen. */
  value: string | null | undefined;
  onChange: (clientId: string | null) => void;
  /** Shown while `value` is undefined. */
  placeholder?: string;
}

export function ClientField({ value, onChange, placeholder, ...props }: ClientFieldProps) {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  const { data: clients } = useClients();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const clientName = clients?.find((client) => client.id === value)?.name ?? null;

  if (!studio.hasPaidFeatures) {
    return (
      <PressableField
        {...props}
        label="Client"
        value={clientName}
        placeholder="With Pro"
        icon="lock-closed-outline"
        onPress={() => navigation.navigate('Plans', { reason: CLIENT_RECORDS_REASON })}
      />
    );
  }

  return (
    <>
      <PressableField
        {...props}
        label="Client"
        value={clientName}
        placeholder={value === null ? 'No client' : placeholder}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Choose a client"
        isScrollable={false}
      >
        <ClientPicker
          value={value}
          onChange={(clientId) => {
            setIsPickerOpen(false);
            onChange(clientId);
          }}
        />
      </Sheet>
    </>
  );
}
