import { v7 as newId } from 'uuid';
import type { Row } from '../../db/tables';
import type { Scope } from '../../scope';
import type { Services } from '../../services';
import { whatsappAccountOf } from '../channels/credentials';
import { openWindows } from './claim';
import { attemptSend } from './sender';
import { fillTemplate } from './templates';

/**
 * Tells a resident that their number is about to be erased. It cannot wait in the outbox, since that would keep
 * the number, so it goes at once: call it outside any transaction.
 */
export async function sendErasureNotice(
  services: Services,
  scope: Scope,
  { whatsapp: to }: Pick<Row<'customers'>, 'whatsapp'>,
): Promise<'sent' | 'unreachable' | 'failed'> {
  const account = await whatsappAccountOf(scope);
  if (!account || to === '') return 'unreachable';
  const { text, template } = fillTemplate('data_dihapus', [scope.utility.name]);
  const isFreeText = (await openWindows(scope, [to])).has(to);
  const message = { to, attemptId: newId(), text, ...(!isFreeText && { template }) };
  return (await attemptSend(services, account, message)).status === 'failed' ? 'failed' : 'sent';
}
