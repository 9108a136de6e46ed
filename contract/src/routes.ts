import * as v from 'valibot';
import * as accounts from './schemas/accounts';
import * as assistant from './schemas/assistant';
import * as balance from './schemas/balance';
import * as catalog from './schemas/catalog';
import { createPageSchema, IdParamsSchema, PageQuerySchema } from './schemas/fields';
import { GatewayReplySchema } from './schemas/gateway';
import { NotificationPageSchema } from './schemas/notifications';
import { PeriodSchema, SummarySchema } from './schemas/reports';
import * as sales from './schemas/sales';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `session` admits a pending store too; `active` requires a session of an active store. */
  access: 'public' | 'session' | 'active';
  /** A polling route never resets the session's idle timer. */
  isPolling?: boolean;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Without one, the route responds with 204. */
  response?: v.GenericSchema | 'text/csv';
  status?: 201;
}

/** The HTTP API. The server's validation, the OpenAPI document and the app's types derive from it. */
export const ROUTES = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: v.object({ status: v.literal('ok') }),
  },
  registerStore: {
    method: 'POST',
    path: '/v1/registrations',
    summary: 'Set the first PIN of an authorized terminal, and sign in',
    access: 'public',
    body: accounts.RegistrationRequestSchema,
    response: accounts.SessionGrantSchema,
    status: 201,
  },
  signIn: {
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Sign in',
    access: 'public',
    body: accounts.SignInRequestSchema,
    response: accounts.SessionGrantSchema,
    status: 201,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'Sign out',
    access: 'session',
  },
  resetPin: {
    method: 'POST',
    path: '/v1/pin-resets',
    summary: 'Replace a forgotten PIN with a mailed code, and sign in',
    access: 'public',
    body: accounts.PinResetRequestSchema,
    response: accounts.SessionGrantSchema,
    status: 201,
  },
  changePin: {
    method: 'POST',
    path: '/v1/pin-changes',
    summary: 'Change the PIN, ending every other session',
    access: 'active',
    body: accounts.PinChangeRequestSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/v1/account',
    summary: "Get the store and the deployment's settings",
    access: 'session',
    response: accounts.AccountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/v1/account',
    summary: 'Set or clear the low-balance threshold',
    access: 'active',
    body: accounts.AccountUpdateSchema,
    response: accounts.AccountSchema,
  },
  requestDeletion: {
    method: 'POST',
    path: '/v1/deletion-requests',
    summary: "Request deletion of the store's data. A repeat changes nothing",
    access: 'active',
    body: accounts.DeletionRequestSchema,
    response: accounts.AccountSchema,
    status: 201,
  },
  getBalance: {
    method: 'GET',
    path: '/v1/balance',
    summary: 'Get the balance',
    access: 'active',
    response: balance.BalanceSchema,
  },
  listStatementEntries: {
    method: 'GET',
    path: '/v1/statement',
    summary: 'List the ledger entries that explain the balance',
    access: 'active',
    query: balance.StatementQuerySchema,
    response: createPageSchema(balance.StatementEntrySchema),
  },
  getCatalog: {
    method: 'GET',
    path: '/v1/catalog',
    summary: 'List the active operators, billers and packages',
    access: 'active',
    response: catalog.CatalogSchema,
  },
  getOperatorBalance: {
    method: 'GET',
    path: '/v1/operators/{id}/balance',
    summary: 'Ask the gateway for the balance available at an operator',
    access: 'active',
    params: IdParamsSchema,
    response: catalog.OperatorBalanceSchema,
  },
  lookUpBill: {
    method: 'POST',
    path: '/v1/bill-lookups',
    summary: 'Ask a biller for the amount due',
    access: 'active',
    body: catalog.BillLookupRequestSchema,
    response: catalog.BillSchema,
  },
  createSale: {
    method: 'POST',
    path: '/v1/transactions',
    summary: 'Send a sale. A repeated client_ref returns the first sale',
    access: 'active',
    body: sales.SaleRequestSchema,
    response: sales.SaleSchema,
    status: 201,
  },
  listSales: {
    method: 'GET',
    path: '/v1/transactions',
    summary: 'List and search sales',
    access: 'active',
    query: sales.HistoryQuerySchema,
    response: createPageSchema(sales.SaleSchema),
  },
  getSale: {
    method: 'GET',
    path: '/v1/transactions/{id}',
    summary: 'Get a sale, waiting up to wait_seconds while it is pending',
    access: 'active',
    isPolling: true,
    params: IdParamsSchema,
    query: sales.SaleQuerySchema,
    response: sales.SaleSchema,
  },
  checkSaleStatus: {
    method: 'POST',
    path: '/v1/transactions/{id}/status-check',
    summary: 'Ask the gateway about a pending sale now',
    access: 'active',
    params: IdParamsSchema,
    response: sales.SaleSchema,
  },
  getReceipt: {
    method: 'GET',
    path: '/v1/transactions/{id}/receipt',
    summary: 'Get the receipt of a settled sale',
    access: 'active',
    params: IdParamsSchema,
    response: sales.ReceiptSchema,
  },
  listDuplicateSales: {
    method: 'GET',
    path: '/v1/duplicates',
    summary:
      'List sales of this target and amount that are pending, or recently confirmed or timed out',
    access: 'active',
    query: sales.DuplicateQuerySchema,
    response: sales.SaleListSchema,
  },
  listRegulars: {
    method: 'GET',
    path: '/v1/regulars',
    summary: 'List the latest confirmed sale of a type to each recently served target',
    access: 'active',
    query: v.pick(sales.SaleRequestSchema, ['type']),
    response: sales.SaleListSchema,
  },
  getSummary: {
    method: 'GET',
    path: '/v1/reports/summary',
    summary: 'Total the sales made in a period',
    access: 'active',
    query: PeriodSchema,
    response: SummarySchema,
  },
  exportSales: {
    method: 'GET',
    path: '/v1/reports/sales.csv',
    summary: 'Export the sales made in a period',
    access: 'active',
    query: PeriodSchema,
    response: 'text/csv',
  },
  listNotifications: {
    method: 'GET',
    path: '/v1/notifications',
    summary: 'List notices and announcements',
    access: 'active',
    query: PageQuerySchema,
    response: NotificationPageSchema,
  },
  markNotificationRead: {
    method: 'POST',
    path: '/v1/notifications/{id}/read',
    summary: 'Mark one notification as read by this store',
    access: 'active',
    params: IdParamsSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/v1/notifications/read',
    summary: 'Mark every notification as read by this store',
    access: 'active',
  },
  listAssistantMessages: {
    method: 'GET',
    path: '/v1/assistant/messages',
    summary: 'List the chat with the assistant',
    access: 'active',
    query: PageQuerySchema,
    response: assistant.AssistantPageSchema,
  },
  askAssistant: {
    method: 'POST',
    path: '/v1/assistant/messages',
    summary: 'Ask the assistant a question',
    access: 'active',
    body: assistant.AssistantRequestSchema,
    response: assistant.AssistantExchangeSchema,
    status: 201,
  },
  receiveGatewayCallback: {
    method: 'POST',
    path: '/v1/gateway/callback',
    summary: 'Report the status of a sale. The gateway signs the request as Standard Webhooks',
    access: 'public',
    body: GatewayReplySchema,
  },
} as const satisfies Record<string, Route>;
