import { Webhook } from 'standardwebhooks';
import type { CallbackVerifier } from '../src/gateway/gateway';

/** Verifies a Standard Webhooks signature, and that its timestamp is within five minutes. */
export function createWebhookVerifier(secret: string): CallbackVerifier {
  const webhook = new Webhook(secret);
  return (rawBody, headers) => {
    try {
      webhook.verify(rawBody, headers as Record<string, string>, { jsonParse: false });
      return true;
    } catch {
      return false;
    }
  };
}
