import { parseNewPin, parseStoreName } from '@pos/contract/credentials';
import { parsePhone } from '@pos/contract/phone';
import type { RegistrationRequest, SessionGrant } from '@pos/contract/schemas/accounts';
import { getDeployment } from '../catalog/catalog';
import type { Context } from '../context';
import { ProblemError, requireValid } from '../http/problem';
import { grantSession } from './session-grant';
import { getAuthorizedStore } from './stores';
import { requireCodeIfEmailOnFile } from './verification-codes';

/** Sets the first PIN of a store. It never changes the status or replaces a PIN. */
export async function registerStore(
  context: Context,
  request: RegistrationRequest,
): Promise<SessionGrant> {
  const { db, credentials } = context;
  const store = await getAuthorizedStore(db, request.terminal_id);
  if (store.pin_hash) throw new ProblemError('already_registered');

  const { locale } = await getDeployment(db);
  const name = requireValid('name', parseStoreName(request.name));
  const contactPhone = requireValid('contact_phone', parsePhone(request.contact_phone, locale));
  const pin = requireValid('pin', parseNewPin(request.pin));
  await requireCodeIfEmailOnFile(context, store, 'registration', request.code);

  const registeredStore = await db
    .updateTable('stores')
    .set({
      pin_hash: await credentials.hashPin(pin),
      // After a PIN reset the earlier contact stays, so the administrator can call it to verify.
      name: store.name ?? name,
      contact_phone: store.contact_phone ?? contactPhone,
    })
    .where('id', '=', store.id)
    .where('pin_hash', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ProblemError('already_registered'));
  return grantSession(context, registeredStore, pin);
}
