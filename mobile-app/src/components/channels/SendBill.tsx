import type { Bill } from '@core/api/bills';
import { getBillMessage, resendBill } from '@core/api/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { codeText } from '@/lib/error-text';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

/** Opens the staff member's own WhatsApp with the chat and its text filled in. */
function chatLink(number: string, text: string): string {
  return `https://wa.me/${number.replace('+', '')}?text=${encodeURIComponent(text)}`;
}

type SendBillProps = { bill: Pick<Bill, 'id' | 'status' | 'sendStatus'> | undefined };

/** The ways to get a bill to its customer, and why the last send did not. */
export function SendBill({ bill }: SendBillProps): ReactElement | null {
  return bill && bill.status !== 'void' ? <Ways key={bill.sendStatus} bill={bill} /> : null;
}

function Ways({ bill }: { bill: NonNullable<SendBillProps['bill']> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { utility } = useSession();
  const params = { id: bill.id };
  // Loaded ahead, because a browser opens another app only in direct answer to a tap.
  const message = useApiQuery(getBillMessage, { params }).data;
  if (!message) return null;

  const { to, text, unreachable, problem, problemCode, nextAttemptAt } = message;
  if (unreachable === 'no_number' || unreachable === 'opted_out')
    return <Notice message={codeText(unreachable)} />;

  const explanation = [
    problem && t(`channels.send.problems.${problem}`),
    problemCode && t('channels.send.code', { code: problemCode }),
    nextAttemptAt && t('channels.send.nextTry', { when: format.instant(nextAttemptAt) }),
  ];
  const resend = async (): Promise<void> => {
    await mutate(resendBill, { params });
    toast(t('channels.send.queued'));
  };
  return (
    <>
      <Notice tone="warning" message={explanation.filter(Boolean).join(' ')} />
      {utility.hasWhatsapp && (
        <Button variant="secondary" icon={Send} label={t('channels.send.resend')} onPress={resend} />
      )}
      {(!utility.hasWhatsapp || bill.sendStatus === 'failed') && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('channels.send.byHand')}
          onPress={() => Linking.openURL(chatLink(to, text))}
        />
      )}
    </>
  );
}
