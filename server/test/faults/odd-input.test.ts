import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { routes } from '../../src/routes.ts';
import { context } from '../context.ts';
import { createClient, createOwner, createTour, createUser } from '../factories.ts';
import {
  createExample,
  listKeyPaths,
  openApiDocument,
  replaceAtKeyPath,
} from './example-values.ts';

const ODD_TEXTS = [
  'a\0b',
  'https://tours.example/a\0b',
  'a'.repeat(5000),
  '2027-02-30',
  '0000-01-01',
  '99999999999999999999',
  '-1',
  `'; -- %_\\ <b>"\r\n`,
  '__proto__',
  randomUUID(),
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  '',
  '\ud800',
  1e308,
  2 ** 31,
  -1,
  0.5,
  null,
  true,
  [],
  [null],
  {},
];
const ODD_URL_PARTS = [...ODD_TEXTS.map(encodeURIComponent), '%', '%ff', '%ed%a0%80'];
const ODD_BODIES = ['', '{"a":', '\0', 'null', '['.repeat(50_000), `"${'a'.repeat(12_000_000)}"`];

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => ({ ...operation, method, path })),
);

/** Returns functions that send requests for `operation`, valid apart from what the caller replaces. */
async function createRequestFactory({ method, path, parameters = [], requestBody }) {
  const owner = await createOwner({ plan: 'studio', galleryPublished: true });
  const { accessToken } = path === '/studios' ? await createUser() : owner;
  const client = await createClient(owner);
  const tour = await createTour(owner, { termEndDate: '2027-01-20', termMonths: 12 });
  const getId = (name) => (/client/i.test(name === 'id' ? path : name) ? client.id : tour.id);
  let server = context.server;

  function createUrl(replacements) {
    const getValue = ({ name, schema }) => replacements[name] ?? createExample(schema, name, getId);
    const query = parameters.filter((parameter) => parameter.in === 'query');
    const filledPath = path.replace(/\{(\w+)\}/g, (_match, name) =>
      getValue(parameters.find((parameter) => parameter.name === name)),
    );
    return `${filledPath}?${query.map((parameter) => `${parameter.name}=${getValue(parameter)}`).join('&')}`;
  }

  const createBody = () =>
    requestBody && createExample(requestBody.content['application/json'].schema, '', getId);

  async function getStatus({ replacements = {}, bodyText = JSON.stringify(createBody()) }) {
    const request = supertest(server)[method](createUrl(replacements));
    const { status } = await request
      .auth(accessToken, { type: 'bearer' })
      .type('json')
      .send(bodyText);
    if (status !== 429) return status;
    // A rate limit would hide the handler. A new app starts its counts again.
    server = createApp(context);
    return getStatus({ replacements, bodyText });
  }
  return { createBody, getStatus };
}

async function findServerErrors(inputs, getStatus) {
  const failedInputs = [];
  for (const input of inputs) {
    if ((await getStatus(input)) >= 500) failedInputs.push(JSON.stringify(input).slice(0, 200));
  }
  return failedInputs;
}

describe('no route answers 500', () => {
  it.each(operations.filter((operation) => operation.parameters?.length))(
    'to an odd parameter: $method $path',
    async (operation) => {
      const { getStatus } = await createRequestFactory(operation);
      const inputs = operation.parameters.flatMap(({ name }) =>
        [...ODD_URL_PARTS, `1&${name}=2`].map((value) => ({ replacements: { [name]: value } })),
      );

      expect(await findServerErrors(inputs, getStatus)).toEqual([]);
    },
  );

  it.each(operations)('to a malformed or oversized body: $method $path', async (operation) => {
    const { getStatus } = await createRequestFactory(operation);
    const bodyTexts = operation.requestBody ? ODD_BODIES : ODD_BODIES.slice(0, 2);

    expect(await findServerErrors(bodyTexts, (bodyText) => getStatus({ bodyText }))).toEqual([]);
  });

  it.each(operations.filter((operation) => operation.requestBody))(
    'to an odd value in any field: $method $path',
    async (operation) => {
      const { createBody, getStatus } = await createRequestFactory(operation);
      const inputs = listKeyPaths(createBody()).flatMap((keyPath) =>
        ODD_VALUES.map((value) => ({ keyPath, value })),
      );

      const failedInputs = await findServerErrors(inputs, ({ keyPath, value }) =>
        getStatus({ bodyText: JSON.stringify(replaceAtKeyPath(createBody(), keyPath, value)) }),
      );

      expect(failedInputs).toEqual([]);
    },
  );
});

// Otherwise validation would refuse every variant for another field, and no handler would run.
it.each(operations.filter((operation) => operation.requestBody))(
  'has a valid body to vary for $method $path',
  ({ method, path, requestBody }) => {
    const route = routes.find(
      (candidate) => candidate.method === method && candidate.path === path,
    );

    const body = createExample(requestBody.content['application/json'].schema, '', () =>
      randomUUID(),
    );

    expect(route.body.safeParse(body).error).toBeUndefined();
  },
);
