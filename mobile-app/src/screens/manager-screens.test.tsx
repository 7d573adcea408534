import { getBill } from '@core/api/bills';
import { updateCustomer } from '@core/api/customers';
import { previewOf } from '@core/api/endpoint';
import { takeCash } from '@core/api/payments';
import { getReading } from '@core/api/readings';
import { createTariff } from '@core/api/tariffs';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PaperCashSheet } from '@/components/actions/MoneySheets';
import { CustomerEditor } from '@/components/customers/CustomerEditor';

import { answer, refusal, show } from '../../test/harness';
import { bill, customer, reading, tariff } from '../../test/samples';
import { BillScreen } from './BillScreen';
import { ReadingScreen } from './ReadingScreen';
import { TariffEditScreen } from './TariffEditScreen';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

test("a bill offers a retry with no signal, then shows lines that add up, in the utility's zone", async () => {
  show(<BillScreen />, { role: 'officer', params: { id: bill.id } });
  expect(await screen.findByText('Perlu sambungan internet')).toBeOnTheScreen();
  answer(getBill, () => ({ ...bill, customer, reading, changes: [], isPenaltyWaived: false, staff: {} }));
  fireEvent.press(button('Coba lagi'));

  const breakdown = await screen.findByTestId('breakdown');
  const lines = [
    '10 m³ × Rp2.000Rp20.000',
    '5 m³ × Rp3.000Rp15.000',
    'Biaya adminRp5.000',
    'Denda Januari 2027Rp5.000',
    'Tunggakan sebelumnyaRp40.000',
    'Total tagihanRp85.000',
    'Dibayar atau dikurangi-Rp20.000',
    'Sisa tagihanRp65.000',
  ];
  expect(breakdown).toHaveTextContent(lines.join(''), { exact: false });
  expect(screen.getByText('1 Mar 2027, 00.30')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'memory',
    source: { headers: { Authorization: 'Bearer test-token' } },
  });
  expect(screen.queryByRole('button', { name: 'Kelola' })).toBeNull();
});

test("cash from a paper receipt takes its day from the phone's date picker, and waits for its effect", async () => {
  answer(previewOf(takeCash), () => ({ customers: 1, balanceBefore: 65_000, balanceAfter: 45_000 }));
  const saved = answer(takeCash, () => refusal('duplicate'));
  const onClose = jest.fn();
  show(<PaperCashSheet customer={customer} onClose={onClose} />, { now: '2027-02-28T18:00:00Z' });
  fireEvent.press(button('Tanggal di kuitansi: 1 Mar 2027'));
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props as {
    onValueChange: (event: object, date: Date) => void;
  };
  act(() => onValueChange({}, new Date(2027, 1, 19, 23, 30)));
  type('Jumlah', '20.000');
  expect(button('Simpan')).toBeDisabled();

  expect(await screen.findByTestId('balance-after')).toHaveTextContent('Rp45.000');
  fireEvent.press(button('Simpan'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(saved).toMatchObject([{ body: { amount: 20_000, paidOn: '2027-02-19' } }]);
});

test('an edit sends only what was changed', async () => {
  const saved = answer(updateCustomer, () => customer);
  show(<CustomerEditor customer={{ ...customer, openingBalance: -5000 }} tariffs={[tariff]} />);
  type('Nomor WhatsApp', '0812 0000 0001');
  fireEvent.press(button('Status: Aktif'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'inactive');
  fireEvent.press(button('Simpan'));
  await waitFor(() => expect(saved.map(({ body }) => body)).toEqual([{ status: 'inactive' }]));
});

test('a tariff takes five ascending blocks at most, and is not sent until it is right', async () => {
  const saved = answer(createTariff, () => tariff);
  show(<TariffEditScreen />);
  for (let count = 1; count < 5; count++) fireEvent.press(button('Tambah blok'));
  expect(screen.queryByRole('button', { name: 'Tambah blok' })).toBeNull();
  type('Nama golongan', 'Niaga');
  type('Biaya admin', '5000');
  ['10', '10', '30', '40'].forEach((limit, index) => type(`Batas blok ${index + 1}`, limit));
  ['0', '1', '2', '3', '4'].forEach((price, index) => type(`Harga blok ${index + 1}`, price));
  fireEvent.press(button('Simpan'));
  expect(await screen.findByText('Harus di atas blok sebelumnya.')).toBeOnTheScreen();
  expect(saved).toEqual([]);

  for (const number of [5, 4, 3]) fireEvent.press(button(`Hapus blok ${number}`));
  expect(screen.getByTestId('worked-example')).toHaveTextContent(/Total tagihanRp5.005/);
  fireEvent.press(button('Simpan'));
  const blocks = [
    { upToM3: 10, pricePerM3: 0 },
    { upToM3: null, pricePerM3: 1 },
  ];
  await waitFor(() => expect(saved).toMatchObject([{ body: { blocks } }]));
});

test.each([
  ['low_confidence', true],
  ['high_usage', false],
] as const)('an officer who opens a reading held for %s can settle it: %s', async (reason, canSettle) => {
  const pending = { ...reading, state: 'pending_review' as const, reviewReasons: [reason] };
  answer(getReading, () => ({
    ...pending,
    billId: null,
    balance: 0,
    customer,
    photo: null,
    recentUsage: [],
  }));
  show(<ReadingScreen />, { role: 'officer', params: { id: reading.id } });
  await screen.findByText('Perlu diperiksa');
  expect(screen.queryByLabelText('Angka di meter')?.props.value).toBe(canSettle ? '' : undefined);
  expect(screen.queryByRole('button', { name: 'Tolak catatan' })).toBeNull();
});
