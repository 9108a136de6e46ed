import pg from 'pg';
import * as v from 'valibot';
import { DATABASE_TIMEOUT_MS } from '../database/pool';

/** The payload of the SQL function `publish_store_event`. A null `store_id` means every store. */
const StoreEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.picklist(['balance', 'access']), store_id: v.string() }),
    v.object({
      type: v.literal('notification'),
      store_id: v.nullable(v.string()),
      notification_id: v.string(),
    }),
  ]),
);
export type StoreEvent = v.InferOutput<typeof StoreEventSchema>;

interface StoreEventHandlers {
  onEvent: (event: StoreEvent) => void;
  /** Events published while there was no connection are lost. */
  onConnect: () => void;
}

/** Receives the database's `store_events` channel on a connection of its own. */
export class StoreEventListener {
  readonly #connectionString: string;
  readonly #handlers: StoreEventHandlers;
  #client: pg.Client | undefined;
  #isClosed = false;

  constructor(connectionString: string, handlers: StoreEventHandlers) {
    this.#connectionString = connectionString;
    this.#handlers = handlers;
  }

  /** Connects if needed. Repeating LISTEN changes nothing, and detects a dead connection. */
  async ensureListening(): Promise<void> {
    if (this.#isClosed) return;
    const isNewClient = !this.#client;
    const client = (this.#client ??= this.#createClient());
    try {
      if (isNewClient) await client.connect();
      await client.query('listen store_events');
    } catch (error) {
      await this.#disconnect();
      throw error;
    }
    if (isNewClient) this.#handlers.onConnect();
  }

  close(): Promise<void> {
    this.#isClosed = true;
    return this.#disconnect();
  }

  async #disconnect(): Promise<void> {
    const client = this.#client;
    this.#client = undefined;
    await client?.end();
  }

  #createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: this.#connectionString,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', () => {
      if (this.#client === client) void this.#disconnect();
    });
    client.on('notification', ({ payload }) => {
      const event = v.safeParse(StoreEventSchema, payload);
      if (event.success) this.#handlers.onEvent(event.output);
    });
    return client;
  }
}
