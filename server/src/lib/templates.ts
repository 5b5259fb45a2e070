import path from 'node:path';
import { Eta } from 'eta';

export const TEMPLATES_DIRECTORY = path.join(import.meta.dirname, '../../templates');

const eta = new Eta({ views: TEMPLATES_DIRECTORY, autoEscape: true, cache: true });

export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, data);
}
