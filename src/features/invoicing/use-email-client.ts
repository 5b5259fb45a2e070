import { useQueryClient } from '@tanstack/react-query';
import { openURL } from 'expo-linking';

import { useStudio } from '@/api/account';
import { getClientsQueryOptions } from '@/features/clients/queries';
import { getToday } from '@/lib/dates';
import { createMailtoUrl } from '@/lib/mailto';
import { useServices } from '@/services/services';

import type { ClientGroup } from './charges';
import { createRenewalNotice } from './renewal-notice';

/** Returns a function that hands the renewal notice of `group` to the user's own apps. */
export function useEmailClient({
  clientId,
  clientName,
  charges,
}: ClientGroup): () => Promise<void> {
  const { api, shareText } = useServices();
  const studioName = useStudio().data.name;
  const queryClient = useQueryClient();

  return async () => {
    const clients = await queryClient.fetchQuery(getClientsQueryOptions(api));
    const address = clients.find((client) => client.id === clientId)?.email;
    const notice = createRenewalNotice({ charges, clientName, studioName, today: getToday() });
    const shareNotice = () => shareText({ title: notice.subject, message: notice.body });
    // openURL rejects when the phone has no mail app.
    await (address ? openURL(createMailtoUrl(address, notice)).catch(shareNotice) : shareNotice());
  };
}
