import { ProblemSchema } from '@pos/contract/problems';
import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';
import { ApiError, NoResponseError } from './errors';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

export const NoContentSchema = v.undefined();

/** Every request also updates the online state: online means that the server answers. */
export function createApiClient(
  baseUrl: string,
  timeoutMs: number,
  getHeaders: () => Record<string, string>,
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    for (const [name, value] of Object.entries(getHeaders())) request.headers.set(name, value);
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
    try {
      const response = await fetch(request, { signal });
      onlineManager.setOnline(isFromServer(response));
      return response;
    } catch (error) {
      const wasCancelled = request.signal.aborted;
      if (!wasCancelled) onlineManager.setOnline(false);
      throw error;
    }
  }
  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Resolves to the validated body of `call`, or throws `ApiError` or `NoResponseError`. */
export async function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  call: Promise<{ data?: v.InferInput<Schema>; error?: unknown; response: Response }>,
): Promise<v.InferOutput<Schema>> {
  let apiError: ApiError;
  try {
    const { data, error, response } = await call;
    if (response.ok) return v.parse(schema, data);
    apiError = new ApiError(v.parse(ProblemSchema, error));
  } catch (cause) {
    throw new NoResponseError('no valid response from the server', { cause });
  }
  throw apiError;
}

/** A captive portal, or a proxy whose server is down, answers with a page of its own. */
function isFromServer(response: Response): boolean {
  return response.status === 204 || /json|csv/.test(response.headers.get('content-type') ?? '');
}
