import type { StaticScreenProps } from '@react-navigation/native';

import { ClientForm } from '../components/client-form';
import { ClientPlaceholder } from '../components/client-placeholder';
import { useClient } from '../queries';

export function ClientFormScreen({ route }: StaticScreenProps<{ clientId?: string } | undefined>) {
  const clientId = route.params?.clientId;
  const { data: client, error, refetch } = useClient(clientId);

  if (!clientId) return <ClientForm />;
  if (client) return <ClientForm client={client} />;
  return <ClientPlaceholder isMissing={client === null} error={error} onRetry={refetch} />;
}
