import { z } from 'zod';
import { ConfigurationError } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { planSchema } from '../studios/schemas.ts';
import { setPlan } from './service.ts';

const USAGE = `Usage: npm run set-plan -- <slug> <pro|studio> <last day as YYYY-MM-DD|never>
       npm run set-plan -- <slug> free`;

const expirySchema = z.union([
  z.literal('never').transform(() => null),
  z.iso.date().transform((lastDay) => new Date(`${lastDay}T23:59:59.999Z`)),
]);

const argumentsSchema = z.union([
  z.tuple([z.string(), planSchema.exclude(['free']), expirySchema]),
  z.tuple([z.string(), z.literal('free')]),
]);

/** Returns the line to print. Throws ConfigurationError, and changes nothing, for bad arguments. */
export async function runSetPlanCommand(
  dependencies: Pick<Dependencies, 'db' | 'clock'>,
  commandArguments: string[],
): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments);
  if (!parsedArguments.success) throw new ConfigurationError(USAGE);
  const [slug, plan, expiresAt = null] = parsedArguments.data;
  if (expiresAt && expiresAt <= dependencies.clock.now()) {
    throw new ConfigurationError(
      `The expiry ${expiresAt.toISOString()} is in the past. To end a plan now, set "free".`,
    );
  }

  const studioName = await setPlan(dependencies, slug, { plan, expiresAt });
  if (studioName === null) throw new ConfigurationError(`No studio has the slug "${slug}".`);
  return `${studioName} (${slug}): plan ${plan}, expires ${expiresAt?.toISOString() ?? 'never'}`;
}
