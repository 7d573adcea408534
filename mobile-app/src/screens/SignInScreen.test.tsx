import { getMe, getSignInOptions, requestCode, verifyCode } from '@core/api/accounts';
import { getHealth } from '@core/api/system';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { serverStore } from '@/services/server-store';
import { sessionStore } from '@/services/session-store';

import { answer, show, userWith, utility } from '../../test/harness';
import { SignInScreen } from './SignInScreen';

const health = () => ({ demo: false, now: new Date().toISOString() });

function submit(label: string, text: string, button: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: button }));
}

test('a phone asks for its server once, and contacts none over plain http', async () => {
  const seen = answer(getHealth, health);
  serverStore.setState({ origin: null });
  show(<SignInScreen />, { role: null });
  submit('Alamat server', 'http://air.example', 'Sambungkan');
  expect(await screen.findByText(/tidak terenkripsi/)).toBeOnTheScreen();
  expect(seen).toEqual([]);

  submit('Alamat server', ' Air.Example/customers ', 'Sambungkan');
  expect(await screen.findByLabelText('Alamat e-mail')).toBeOnTheScreen();
  expect(seen.map(({ url }) => url)).toEqual(['https://air.example/api/health']);
  expect(await AsyncStorage.getItem('server-origin')).toBe('"https://air.example"');
});

test('the screen says when the code is in the terminal, and a dropped signal does not waste the code', async () => {
  answer(getHealth, health);
  answer(requestCode, () => undefined);
  answer(getSignInOptions, () => ({ codeDelivery: 'terminal' as const }));
  const verified = answer(verifyCode, () => ({ token: 'earned' }));
  show(<SignInScreen />, { role: null });
  submit('Alamat e-mail', 'petugas@example.com', 'Kirim kode');
  expect(await screen.findByText(/tercetak di terminal server/)).toBeOnTheScreen();

  submit('Kode masuk', '123456', 'Masuk');
  expect(await screen.findByText(/Server tidak terjangkau/)).toBeOnTheScreen();
  answer(getMe, () => ({ user: userWith('officer'), utility, needsSetupCode: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Masuk' }));

  await waitFor(() => expect(sessionStore.getState().me?.user.role).toBe('officer'));
  expect(verified).toHaveLength(1);
  expect(await getItemAsync('session-token')).toBe('earned');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'earned',
  );
});
