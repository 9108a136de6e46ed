import type { Money } from '@pos/contract/money';
import type { Generated, Kysely } from 'kysely';
import type { Tables } from '../src/database/tables';

type Timestamp = string;

/** Marks the columns that an insert may omit. */
type WithDefaults<Row, Column extends keyof Row> = Omit<Row, Column> & {
  [Name in Column]: Generated<Row[Name]>;
};

type StoreContact = Pick<Tables['stores'], 'terminal_id' | 'name' | 'contact_phone' | 'email'>;

/** The tables and views that the panel's role can reach, with the columns that commands use. */
export interface AdminTables extends Pick<Tables, 'settings' | 'notifications'> {
  operators: WithDefaults<
    Tables['operators'],
    'id' | 'preset_amounts' | 'commission_rate' | 'supports_lookup' | 'active'
  >;
  packages: WithDefaults<Tables['packages'], 'id' | 'description' | 'active'>;
  admin_stores: StoreContact & {
    id: string;
    status: Tables['stores']['status'];
    is_registered: boolean;
    is_locked: boolean;
    balance: Money;
    currency: string;
    commission_unpaid: Money;
  };
  admin_transactions: Tables['transactions'] & {
    terminal_id: string;
    operator_code: string;
    package_code: string | null;
  };
  admin_ledger: Tables['ledger_entries'];
  admin_late_confirmations: {
    transaction_id: string;
    terminal_id: string;
    operator_code: string;
    target: string;
    amount: Money;
    provider_ref: string | null;
    sold_at: Timestamp;
    charged_at: Timestamp | null;
  };
  admin_open_deletion_requests: StoreContact & { balance: Money; created_at: Timestamp };
}

export type AdminDatabase = Kysely<AdminTables>;
export type DeploymentSettings = AdminTables['settings'];
export type Store = AdminTables['admin_stores'];
