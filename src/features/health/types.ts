import type { Schemas } from '@/api/types';

export type HealthCheck = Schemas['HealthCheck'];
export type CheckOutcome = Pick<HealthCheck, 'result' | 'httpStatus' | 'error'>;
