import type { LocalDate } from '@pos/contract/dates';
import type { Money } from '@pos/contract/money';
import type { Deployment, StoreStatus } from '@pos/contract/schemas/accounts';
import type { AssistantMessage } from '@pos/contract/schemas/assistant';
import type { StatementEntry } from '@pos/contract/schemas/balance';
import type { Operator, Package } from '@pos/contract/schemas/catalog';
import type { NotificationKind } from '@pos/contract/schemas/notifications';
import type { Sale } from '@pos/contract/schemas/sales';
import type { Generated } from 'kysely';

type Timestamp = string;

/** The columns that the server reads or writes through Kysely. The migrations define them. */
export interface Tables {
  settings: Deployment & { admin_email: string | null };
  operators: Omit<Operator, 'packages'> & { active: boolean };
  packages: Package & { operator_id: string; active: boolean };
  stores: {
    id: string;
    terminal_id: string;
    status: StoreStatus;
    name: string | null;
    contact_phone: string | null;
    email: string | null;
    pin_hash: string | null;
    pin_version: number;
    low_balance_threshold: Money | null;
  };
  devices: {
    id: Generated<string>;
    store_id: string;
    token_hash: Buffer;
    pin_version: number;
    push_registered_at: Timestamp | null;
  };
  sessions: {
    token_hash: Buffer;
    store_id: string;
    device_id: string;
    pin_version: number;
    pin_mac: Buffer;
    last_active_at: Generated<Timestamp>;
  };
  verification_codes: {
    id: Generated<string>;
    store_id: string;
    purpose: 'registration' | 'new_device' | 'pin_reset';
    code_mac: Buffer;
    attempt_count: Generated<number>;
    created_at: Generated<Timestamp>;
  };
  deletion_requests: {
    id: Generated<string>;
    store_id: string;
    status: Generated<'open' | 'done'>;
    created_at: Generated<Timestamp>;
    mail_due_at: Timestamp | null;
  };
  transactions: Omit<Sale, 'late_status'> & {
    failed_at: Timestamp | null;
    reversed_at: Timestamp | null;
  };
  receipts: { transaction_id: string; number: string; store_name: string; rendered_text: string };
  gateway_attempts: { store_id: string; transaction_id: string; is_submitted: boolean };
  late_confirmations: {
    transaction_id: string;
    provider_ref: string | null;
    mail_due_at: Timestamp | null;
  };
  balances: { store_id: string; amount: Money; currency: string; updated_at: Timestamp };
  ledger_entries: Omit<StatementEntry, 'sale'> & {
    store_id: string;
    transaction_id: string | null;
  };
  commissions: { store_id: string; earned: Money; paid: Money };
  notifications: {
    id: Generated<string>;
    store_id: string | null;
    title: string;
    body: string;
    kind: NotificationKind;
    created_at: Generated<Timestamp>;
  };
  notification_reads: { store_id: string; notification_id: string; read_at: Generated<Timestamp> };
  assistant_messages: Omit<AssistantMessage, 'created_at'> & {
    store_id: string;
    created_at: Generated<Timestamp>;
  };
  assistant_usage: { store_id: string; usage_date: LocalDate; message_count: number };
}
