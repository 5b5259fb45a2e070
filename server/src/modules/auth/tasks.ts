import type { Task } from '../../jobs/task.ts';
import { pruneSessions } from './sessions.ts';

export const authTasks: Task[] = [
  { name: 'prune-sessions', schedule: '17 3 * * *', run: pruneSessions },
];
