import type { Task } from '../../jobs/task.ts';

export const alertTasks: Task[] = [];
