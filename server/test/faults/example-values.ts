import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Valid values for the fields whose schema alone does not give one. */
function createNamedValues() {
  const url = `https://tours.example/${randomUUID()}`;
  return {
    url,
    text: url,
    email: `${randomUUID()}@example.com`,
    name: randomUUID(),
    slug: randomUUID().slice(0, 8),
    timeZone: 'UTC',
    currency: 'USD',
    renewalPrice: '120.00',
    accentHex: '#274b46',
    cursor: '0',
    contentBase64: Buffer.from(`Title,Link,Fee\nLoft,${url},$5`).toString('base64'),
  };
}

/** A valid value for a JSON schema, with every optional property. getId gives a field's record id. */
export function createExample(schema, name, getId) {
  const createChild = (childSchema, childName = name) =>
    createExample(childSchema, childName, getId);
  if (schema.$ref)
    return createChild(openApiDocument.components.schemas[schema.$ref.split('/').pop()]);
  const [variant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (variant) return createChild(variant);
  if (schema.enum) return schema.enum[0];

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, child]) => [
          key,
          createChild(child, key),
        ]),
      );
    case 'array':
      return [createChild(schema.items)];
    case 'boolean':
      return false;
    case 'integer':
    case 'number':
      return schema.minimum ?? 1;
    default:
      if (schema.format === 'uuid') return getId(name);
      return schema.format === 'date' ? '2027-01-20' : (createNamedValues()[name] ?? 'example');
  }
}

/** The key path of every value inside `value`, the empty path included. */
export function listKeyPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listKeyPaths(child).map((path) => [key, ...path])),
  ];
}

export function replaceAtKeyPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const child = replaceAtKeyPath(value[key], remainingKeys, replacement);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: child });
}
