import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf } from '../../db/queries.ts';
import {
  alertRecipients,
  alerts,
  pendingDeliveries,
  unreadAlerts,
} from '../../db/schema/alerts.ts';
import { users } from '../../db/schema/users.ts';

/**
 * Makes new alerts unread for everyone in their studios, and pending for each of their recipients.
 * Call it in the transaction that inserts the alerts.
 */
export async function queueDeliveries(tx: Database, alertIds: string[]): Promise<void> {
  if (alertIds.length === 0) return;
  const isNewAlert = isAnyOf(alerts.id, alertIds);

  // `for key share` skips a row that is being deleted, which would violate a foreign key.
  await tx.execute(sql`
    insert into ${alertRecipients} (user_id, channel)
    select users.id, 'email' from ${users}
    where users.studio_id in (select studio_id from ${alerts} where ${isNewAlert})
    order by users.id
    for key share
    on conflict do nothing`);
  await tx.execute(sql`
    insert into ${unreadAlerts} (user_id, alert_id)
    select users.id, alerts.id from ${alerts} join ${users} using (studio_id)
    where ${isNewAlert}`);
  await tx.execute(sql`
    insert into ${pendingDeliveries} (recipient_id, alert_id)
    select alert_recipients.id, alerts.id
    from ${alerts}
    join ${users} using (studio_id)
    join ${alertRecipients} on alert_recipients.user_id = users.id and alert_recipients.is_enabled
    where ${isNewAlert}
    for key share of alert_recipients`);
}
