import type { Output } from './output';
import type { AdminDatabase } from './tables';

export interface AdminContext {
  db: AdminDatabase;
  databaseUrl: string;
  output: Output;
}
