import { EVERY_MINUTE, type Task } from '../../jobs/task.ts';
import { deliverAlerts } from './deliver-alerts.ts';
import { prunePushes } from './push-sender.ts';
import { createReminders, REMINDER_HOUR } from './reminders.ts';

export const alertTasks: Task[] = [
  {
    name: 'create-reminders',
    // Every time zone's offset is a multiple of 15 minutes, so a run falls on each studio's 09:00.
    schedule: '*/15 * * * *',
    run: (dependencies) => createReminders(dependencies, REMINDER_HOUR),
  },
  // One task per channel, so that a stalled mail server cannot delay pushes.
  {
    name: 'deliver-pushes',
    schedule: EVERY_MINUTE,
    run: (dependencies, abortSignal) => deliverAlerts(dependencies, 'push', abortSignal),
  },
  {
    name: 'deliver-emails',
    schedule: EVERY_MINUTE,
    run: (dependencies, abortSignal) => deliverAlerts(dependencies, 'email', abortSignal),
  },
  { name: 'prune-pushes', schedule: '23 3 * * *', run: prunePushes },
];
