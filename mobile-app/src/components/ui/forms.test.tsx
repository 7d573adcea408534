import { refundCredit } from '@core/api/payments';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useForm } from '@/hooks/useForm';
import { mutate } from '@/services/queries';

import { answer, refusal, show } from '../../../test/harness';
import { FormSheet, MoneyField, TextField } from '.';

const id = '00000000-0000-4000-8000-0000000000aa';

function Refund({ onClose }: { onClose: () => void }) {
  const form = useForm({
    schema: refundCredit.body,
    initial: { id, amount: null as number | null, reason: 'Pindah' },
    onSubmit: (body) => mutate(refundCredit, { params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet title="Contoh" form={form} onClose={onClose}>
      <MoneyField label="Jumlah" {...form.field('amount')} />
      <TextField label="Alasan" {...form.field('reason')} />
    </FormSheet>
  );
}

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Jumlah'), text);
const save = () => screen.getByRole('button', { name: 'Simpan' });

test.each([
  ['1.250', 1250],
  ['40.000', 40_000],
  ['Rp 40.000,-', 40_000],
])('a typed %s is saved once as %d, even on a double tap', async (text, amount) => {
  const seen = answer(refundCredit, () => refusal('duplicate'));
  const onClose = jest.fn();
  show(<Refund onClose={onClose} />);
  type(text);
  fireEvent.press(save());
  fireEvent.press(save());
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(seen.map(({ body }) => body)).toEqual([{ id, amount, reason: 'Pindah' }]);
});

test.each([
  ['', 'Wajib diisi.'],
  ['12,5', 'Tulis angka bulat, tanpa pecahan.'],
  ['0', 'Harus lebih dari 0.'],
  ['9000000000000', 'Paling banyak 1.000.000.000.000.'],
])('"%s" is not sent, and the field says why', async (text, message) => {
  const seen = answer(refundCredit, () => refusal('duplicate'));
  show(<Refund onClose={jest.fn()} />);
  type(text);
  await userEvent.press(save());
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(seen).toEqual([]);
});

test('deleting a digit from a grouped amount leaves the other digits', () => {
  show(<Refund onClose={jest.fn()} />);
  type('40000');
  fireEvent(screen.getByLabelText('Jumlah'), 'blur');
  expect(screen.getByLabelText('Jumlah')).toHaveDisplayValue('40.000');
  type('40.00');
  expect(screen.getByLabelText('Jumlah')).toHaveDisplayValue('4000');
});

test('a failed save keeps what was typed, and a refusal is shown at its field', async () => {
  show(<Refund onClose={jest.fn()} />);
  type('7.000');
  await userEvent.press(save());
  expect(await screen.findByText(/Server tidak terjangkau/)).toBeOnTheScreen();

  answer(refundCredit, () => refusal('exceeds_credit', { field: 'amount' }));
  await userEvent.press(save());
  expect(await screen.findByText(/melebihi kelebihan bayar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Jumlah')).toHaveDisplayValue('7.000');
});

test('closing a sheet with typing in it asks first', async () => {
  const onClose = jest.fn();
  show(<Refund onClose={onClose} />);
  type('7000');
  await userEvent.press(screen.getByRole('button', { name: 'Tutup' }));
  expect(onClose).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole('button', { name: 'Buang' }));
  expect(onClose).toHaveBeenCalled();
});
