import type { HttpMethod, PathWithMethod, RequestBody, ResponseBody } from '@/api/operations';
import type { ErrorCode } from '@/api/schema';

export interface FakeRequest<Body = unknown> {
  /** The key of the matching response, such as "GET /events/{id}". */
  operation: string;
  /** The value of `{id}`, or '' for a path without one. */
  id: string;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

/** Stands in for a response body to make the server refuse. */
export class Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly status = 409,
    readonly fields?: Record<string, string>,
  ) {}
}

type Answer<Body> = Body | Refusal;

/** A canned body, or a function that returns one. A function that throws loses the response. */
type Responder<Request, Body> =
  Answer<Body> | ((request: FakeRequest<Request>) => Answer<Body> | Promise<Answer<Body>>);

type ResponsesOfMethod<Method extends HttpMethod> = {
  [Path in PathWithMethod<Method> as `${Uppercase<Method>} ${Path}`]?: Responder<
    RequestBody<Method, Path>,
    ResponseBody<Method, Path>
  >;
};

/** Responses by operation, checked against the OpenAPI file. */
export type FakeResponses = ResponsesOfMethod<'get'> &
  ResponsesOfMethod<'post'> &
  ResponsesOfMethod<'put'> &
  ResponsesOfMethod<'delete'>;
