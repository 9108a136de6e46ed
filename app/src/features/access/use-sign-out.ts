import { useServices } from '../../services';
import { removeSentSales } from '../sell/sent-sales';

export function useSignOut(): () => Promise<void> {
  const { api, session, sentSales } = useServices();
  return async function signOut() {
    // Offline this fails, and the server's idle timeout ends the session instead.
    api
      .DELETE('/v1/sessions/current', { headers: session.getRequestHeaders() })
      .catch(() => undefined);
    await session.clearSession();
    // A sale with an unknown outcome stays, so that it is looked up after the next sign-in.
    removeSentSales(sentSales, (sentSale) => sentSale.status !== 'unknown');
  };
}
