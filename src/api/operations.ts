import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'delete';

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type GetPath = PathWithMethod<'get'>;

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type Content<Response> = Response extends { content: infer ByType extends object }
  ? ByType[keyof ByType]
  : undefined;

/** The body of an operation's successful response. */
export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body } ? Content<Body> : undefined;

/** The path and query parameters of a GET operation. */
export type GetParameters<Path extends GetPath> =
  Operation<'get', Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;
