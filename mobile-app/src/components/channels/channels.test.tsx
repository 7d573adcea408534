import { getBillMessage, getSlips, resendBill, retryFailedSends } from '@core/api/messages';
import { getPayment } from '@core/api/payments';
import { createQr, dismissMismatch, listMismatches } from '@core/api/qris';
import type { BillingRun } from '@core/api/runs';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SlipsScreen } from '@/screens/SlipsScreen';
import { refreshQueries } from '@/services/queries';
import { shareFile } from '@/services/share';

import { answer, refusal, show, utility } from '../../../test/harness';
import { Mismatches } from './Mismatches';
import { QrisPanel } from './QrisPanel';
import { RunSending } from './RunSending';
import { SendBill } from './SendBill';

jest.mock('@/services/share');

const id = '00000000-0000-4000-8000-0000000000aa';
const now = '2027-01-25T03:00:00.000Z';
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  jest.replaceProperty(utility, 'hasWhatsapp', true);
});

describe('paying by QRIS', () => {
  const qr = { id, qrString: '000201', amount: 40_000, expiresAt: '2027-01-25T03:15:00.000Z' };

  async function showQr(time = now) {
    const onPaid = jest.fn();
    answer(createQr, () => qr);
    show(<QrisPanel customerId={id} amount={40_000} onPaid={onPaid} />, { now: time });
    await press('Tampilkan QR Rp40.000');
    return onPaid;
  }
  const paymentIs = (status: string) => answer(getPayment, () => ({ status }) as never);

  test('counts down by the server’s clock, and is paid only when the server says so', async () => {
    paymentIs('pending');
    const onPaid = await showQr('2027-01-25T03:05:00.000Z');
    expect(await screen.findByText(/Menunggu pembayaran · (09:[345]\d|10:00)/)).toBeTruthy();
    expect(onPaid).not.toHaveBeenCalled();
    paymentIs('succeeded');
    refreshQueries();
    await waitFor(() => expect(onPaid.mock.calls).toEqual([[id]]));
  });

  test('hides a QR whose time is up, and offers a new one only once it is known to be unpaid', async () => {
    paymentIs('pending');
    await showQr('2027-01-25T03:15:01.000Z');
    expect(await screen.findByText(/Waktu habis/)).toBeTruthy();
    expect([screen.queryByLabelText('Kode QRIS'), screen.queryByText('Buat QR baru')]).toEqual([null, null]);
    paymentIs('expired');
    refreshQueries();
    expect(await screen.findByText('Buat QR baru')).toBeTruthy();
  });

  test('warns against taking cash as well while the payment cannot be checked', async () => {
    await showQr();
    expect(await screen.findByText(/jangan terima tunai/)).toBeTruthy();
  });

  test('says so when the provider gives no QR', async () => {
    answer(createQr, () => refusal('qris_unavailable', { providerCode: '5004700' }));
    show(<QrisPanel customerId={id} amount={40_000} onPaid={jest.fn()} />);
    await press('Tampilkan QR Rp40.000');
    expect(await screen.findByText(/kode 5004700/)).toBeTruthy();
  });

  test('lists a notice that credited nothing until it is checked', async () => {
    const notice = {
      id,
      reference: 'AIR1',
      amount: 4000.5,
      expectedAmount: 40_000,
      customer: null,
      createdAt: now,
    };
    const dismissed = answer(dismissMismatch, () => undefined);
    answer(listMismatches, () => ({
      items: dismissed.length ? [] : [{ ...notice, kind: 'other_amount' as const }],
      next: null,
    }));
    show(<Mismatches />);
    expect(await screen.findByText('Rp4.000,50')).toBeTruthy();
    await press('Sudah dicek');
    await waitFor(() => expect(screen.queryByText('AIR1')).toBeNull());
  });
});

describe('getting a bill to its customer', () => {
  const message = {
    to: '+6281200000001',
    text: 'A & B #1',
    unreachable: null,
    problem: null,
    problemCode: null,
    nextAttemptAt: null,
  };

  test('says why a send failed, and offers to resend it or to send it by hand', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const resent = answer(resendBill, () => undefined);
    answer(getBillMessage, () => ({ ...message, problem: 'permanent' as const, problemCode: '131026' }));
    show(<SendBill bill={{ id, status: 'issued', sendStatus: 'failed' }} />);
    expect(await screen.findByText(/Periksa nomor pelanggan.*131026/)).toBeTruthy();
    await press('Kirim dari WhatsApp saya');
    expect(open).toHaveBeenCalledWith('https://wa.me/6281200000001?text=A%20%26%20B%20%231');
    await press('Kirim ulang tagihan');
    await waitFor(() => expect(resent).toHaveLength(1));
  });

  test('offers no way to write to a resident who said stop', async () => {
    answer(getBillMessage, () => ({ ...message, unreachable: 'opted_out' as const }));
    show(<SendBill bill={{ id, status: 'issued', sendStatus: 'not_sent' }} />);
    expect(await screen.findByText(/MULAI/)).toBeTruthy();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('retries a month’s failed sends', async () => {
    const retried = answer(retryFailedSends, () => ({ queued: 2 }));
    show(<RunSending run={{ period: '2027-01', failedSends: 2, sends: { queued: 0 } } as BillingRun} />);
    await press('Kirim ulang yang gagal');
    await waitFor(() => expect(retried).toMatchObject([{ body: { period: '2027-01' } }]));
  });

  test('shares the slips as a file for a browser to print', async () => {
    answer(getSlips, () => ({ count: 2, page: '<!doctype html>' }));
    show(<SlipsScreen />, { params: { period: '2027-01' } });
    await press('Cetak 2 slip');
    expect(shareFile).toHaveBeenCalledWith({
      name: 'slip-2027-01.html',
      mimeType: 'text/html',
      content: '<!doctype html>',
    });
  });
});
