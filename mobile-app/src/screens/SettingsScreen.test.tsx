import { listPasskeys } from '@core/api/passkeys';
import { deleteMyData } from '@core/api/privacy';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useWaitingCount } from '@/hooks/useRound';
import { sessionStore } from '@/services/session-store';

import { answer, refusal, show } from '../../test/harness';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@/hooks/useRound', () => ({
  ...jest.requireActual<object>('@/hooks/useRound'),
  useWaitingCount: jest.fn(() => 0),
}));
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), requireOptionalNativeModule: () => null }));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  answer(listPasskeys, () => ({
    items: [{ id: '1', createdAt: '2027-01-25T03:00:00Z', lastUsedAt: null }],
    next: null,
  }));
});

test('a phone build with no passkey module says so, and an officer sees no settings of the utility', async () => {
  show(<SettingsScreen />, { role: 'officer' });
  await screen.findByText('Belum pernah dipakai');
  expect(screen.getByText(/^Kunci sandi tidak tersedia/)).toBeTruthy();
  expect(screen.queryByText('Layanan air')).toBeNull();
});

test('deleting my data asks for the queue to be sent first, and a failure keeps me signed in', async () => {
  jest.mocked(useWaitingCount).mockReturnValue(2);
  answer(deleteMyData, () => refusal('internal'));
  show(<SettingsScreen />, { role: 'officer' });
  await screen.findByText('Belum pernah dipakai');
  await press('Hapus data saya');
  expect(screen.getByText('2 catatan belum terkirim')).toBeTruthy();
  await press('Lanjutkan');
  await press('Ya, hapus data saya');
  expect(await screen.findByText(/^Server gagal/)).toBeTruthy();
  expect(sessionStore.getState().token).not.toBeNull();

  answer(deleteMyData, () => undefined);
  await press('Ya, hapus data saya');
  await waitFor(() => expect(sessionStore.getState().token).toBeNull());
});
