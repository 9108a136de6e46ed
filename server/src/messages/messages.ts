import { getLanguage } from '@pos/contract/locale';
import { en } from './en';
import { es } from './es';

const MESSAGES = { en, es };

/** The text of receipts, exports, notices and mail, in the language of the deployment's locale. */
export function getMessages(locale: string): typeof en {
  return MESSAGES[getLanguage(locale)];
}
