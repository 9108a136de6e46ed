import { buildConnector, Pool } from 'undici';
import * as v from 'valibot';
import { RequestNotSentError } from '../src/gateway/gateway';

const CONNECT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

const JsonSchema = v.pipe(v.string(), v.parseJson());

export class HttpStatusError extends Error {
  override name = 'HttpStatusError';
  readonly status: number;

  constructor(status: number) {
    super(`unexpected HTTP status ${status}`);
    this.status = status;
  }
}

interface JsonRequest<Schema> {
  /** Relative to the base URL, with a leading slash. */
  path: string;
  /** With a body the request is a POST, and otherwise a GET. */
  body?: unknown;
  responseSchema: Schema;
  signal: AbortSignal;
}

/**
 * A client for one JSON service. It neither retries nor follows redirects. Its errors quote no URL
 * and no body, since they are logged and either may hold a customer's number.
 */
export function createJsonClient(baseUrl: string, bearerToken?: string) {
  const { origin, pathname } = new URL(baseUrl);
  const basePath = pathname.replace(/\/+$/, '');
  const headers = {
    accept: 'application/json',
    ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
  };
  const openConnection = buildConnector({ timeout: CONNECT_TIMEOUT_MS });
  const pool = new Pool(origin, {
    maxResponseSize: MAX_RESPONSE_BYTES,
    // A failure of DNS, TCP or TLS set-up proves that the request was not sent.
    connect(options, callback) {
      openConnection(options, (error, socket) => {
        if (error)
          callback(new RequestNotSentError(`cannot connect to ${origin}: ${error.message}`), null);
        else callback(null, socket);
      });
    },
  });

  return async function requestJson<Schema extends v.GenericSchema>(
    request: JsonRequest<Schema>,
  ): Promise<v.InferOutput<Schema>> {
    const hasBody = request.body !== undefined;
    const response = await pool.request({
      method: hasBody ? 'POST' : 'GET',
      path: basePath + request.path,
      headers: hasBody ? { ...headers, 'content-type': 'application/json' } : headers,
      body: JSON.stringify(request.body),
      signal: request.signal,
    });
    const text = await response.body.text();
    if (response.statusCode >= 300) throw new HttpStatusError(response.statusCode);

    // Text that is not JSON stays a string, which no response schema accepts.
    const result = v.safeParse(request.responseSchema, v.safeParse(JsonSchema, text).output);
    if (result.success) return result.output;
    throw new Error(`invalid response: ${v.getDotPath(result.issues[0]) ?? 'body'} is malformed`);
  };
}
