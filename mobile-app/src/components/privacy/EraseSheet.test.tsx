import { eraseCustomer } from '@core/api/privacy';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answer, refusal, show } from '../../../test/harness';
import { EraseSheet } from './EraseSheet';

const customer = {
  id: '00000000-0000-4000-8000-000000000009',
  customerNo: '0001',
  name: 'Contoh',
  address: '',
};

test('credit is kept for a refund, and a notice that fails lets the manager say they told the resident', async () => {
  const replies = [refusal('notice_failed')];
  const seen = answer(eraseCustomer, () => replies.shift());
  const onClose = jest.fn();
  const status = {
    stage: 'intact',
    canDelete: false,
    balance: -9000,
    canBeTold: true,
    openRequest: null,
  } as const;
  show(<EraseSheet customer={customer} status={status} onClose={onClose} />);
  fireEvent.press(screen.getByText('Nonaktifkan dan hapus semuanya'));
  expect(screen.getByText(/^Ada kelebihan bayar Rp9\.000/)).toBeTruthy();
  fireEvent.press(screen.getByText('Saya paham ini tidak bisa dibatalkan'));
  fireEvent.press(screen.getByText('Hapus sekarang'));

  await screen.findByText(/^Pemberitahuan WhatsApp gagal/);
  fireEvent.press(screen.getByText('Saya sudah memberi tahu warga'));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Hapus sekarang' })).toBeEnabled());
  fireEvent.press(screen.getByText('Hapus sekarang'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(seen.map(({ body }) => body)).toEqual([
    { debt: 'keep', toldInPerson: false },
    { debt: 'keep', toldInPerson: true },
  ]);
});
