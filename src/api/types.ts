import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI document that define method `M`. */
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type Operation<M extends Method, P> = P extends keyof paths ? paths[P][M] : never;
type Content<T> = T extends { content: infer C } ? C[keyof C] : undefined;

export type ResponseBody<M extends Method, P extends Path<M>> =
  Operation<M, P> extends { responses: infer R }
    ? Content<R[keyof R & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<M extends Method, P extends Path<M>> =
  Operation<M, P> extends { requestBody?: infer B } ? Content<NonNullable<B>> : never;

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<M extends Method, P extends Path<M>> = (Operation<M, P> extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never) &
  ([RequestBody<M, P>] extends [never] ? { body?: never } : { body: RequestBody<M, P> });
