import type { ApiSchemas } from '@/data/api/api-error';

export interface FakeRoute {
  method: string;
  /** Its capture groups become `parameters`. */
  path: RegExp;
  /** May throw a `Response`, which is then sent. */
  handleRequest: (request: Request, parameters: string[]) => Response | Promise<Response>;
}

export function createErrorResponse(status: number, body: Omit<ApiSchemas['ErrorBody'], 'message'>): Response {
  return Response.json({ message: body.reason, ...body }, { status });
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}
