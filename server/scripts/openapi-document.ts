import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Route } from '../src/http/route.ts';
import { problemSchema } from '../src/http/schemas.ts';

function describeSuccess({ contentType, response, status = 200 }: Route): RouteConfig['responses'] {
  const description = 'Success';
  if (contentType) {
    return {
      [status]: { description, content: { [contentType]: { schema: { type: 'string' } } } },
    };
  }
  if (response) {
    return { [status]: { description, content: { 'application/json': { schema: response } } } };
  }
  return { 204: { description } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, access, params, query, body } = route;
  return {
    method,
    path,
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Refusal or failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Panokeep API', version: '1.0.0' },
  });
}
