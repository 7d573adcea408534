import { v7 as newId } from 'uuid';
import type { Scope } from '../../scope';
import type { Services } from '../../services';
import { whatsappAccountOf } from '../channels/credentials';
import { openWindows } from './claim';
import { attemptSend } from './sender';
import { fillTemplate } from './templates';

/**
 * Tells a resident that their number is about to be erased, and says whether WhatsApp took the message.
 * It cannot wait in the outbox, since that would keep the number. Call it outside any transaction.
 */
export async function tellBeforeErasure(services: Services, scope: Scope, to: string): Promise<boolean> {
  const account = await whatsappAccountOf(scope);
  if (!account || to === '') return false;
  const { text, template } = fillTemplate('data_dihapus', [scope.utility.name]);
  const isFreeText = (await openWindows(scope, [to])).has(to);
  const message = { to, attemptId: newId(), text, ...(!isFreeText && { template }) };
  return (await attemptSend(services, account, message)).status === 'sent';
}
