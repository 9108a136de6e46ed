import type { IncomingHttpHeaders } from 'node:http';
import type { Money } from '@pos/contract/money';
import type { Bill } from '@pos/contract/schemas/catalog';
import type { GatewayReply } from '@pos/contract/schemas/gateway';

export interface GatewaySale {
  client_ref: string;
  operator_code: string;
  package_code?: string;
  target: string;
  amount: Money;
}

/** The distributor's provider. Any error leaves a sale pending; only a reply settles it. */
export interface Gateway {
  /** Must not retry: a provider may deliver a repeated `client_ref` twice. */
  submitSale(sale: GatewaySale, signal: AbortSignal): Promise<GatewayReply>;
  getSaleStatus(clientRef: string, signal: AbortSignal): Promise<GatewayReply>;
  /** Resolves to null if the biller does not know `reference`. */
  lookUpBill(operatorCode: string, reference: string, signal: AbortSignal): Promise<Bill | null>;
  getOperatorBalance(operatorCode: string, signal: AbortSignal): Promise<Money>;
}

/** It is certain that no byte of the request was sent. Only this error permits a resubmission. */
export class RequestNotSentError extends Error {
  override name = 'RequestNotSentError';
}

/** Returns whether the gateway signed this callback. */
export type CallbackVerifier = (rawBody: string, headers: IncomingHttpHeaders) => boolean;
