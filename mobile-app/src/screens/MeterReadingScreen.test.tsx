import { createReading, uploadPhoto } from '@core/api/readings';
import { getRound, type RoundEntry } from '@core/api/round';
import { openAccount } from '@core/ledger/account';
import { meterOf } from '@core/meter/meter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { syncNow } from '@/services/round/device';
import { sessionStore } from '@/services/session-store';

import { disk } from '../../test/file-system';
import { answer, refusal, show, utility } from '../../test/harness';
import { customer as sample, tariff } from '../../test/samples';
import { MeterReadingScreen } from './MeterReadingScreen';

const mockCamera = { takePictureAsync: jest.fn() };
const mockSaved = jest.fn();

jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: ({ ref, ...props }: { ref: never }) => {
      useImperativeHandle(ref, () => mockCamera as never);
      return createElement('CameraView', { ...props, testID: 'camera' });
    },
  };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const manipulate = (_: unknown, size = { width: 4000, height: 3000 }): object => ({
    resize: (smaller: typeof size) => manipulate(null, smaller),
    renderAsync: async () => ({
      ...size,
      release: () => {},
      saveAsync: async (options: object) => mockSaved({ ...size, ...options }),
    }),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const NOW = '2027-01-25T03:00:00.000Z';
const ID = sample.id;
const PHOTO_KEY = '22222222-2222-4222-8222-222222222222';
const customer: RoundEntry = {
  ...sample,
  balance: 0,
  wipedAt: null,
  searchText: '',
  walkingKey: '',

  addedIn: '2027-01',
  activeSince: '2027-01',
  receipts: [],
  standing: {
    account: openAccount(0),
    meter: meterOf(120, [], []),
    beforeHeldPhoto: null,
    pending: [],
  },
};

const photosOnDisk = () => [...disk.files.keys()].filter((uri) => !uri.endsWith('.json'));
const queueKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('sync-item:'));
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const valueField = () => screen.findByLabelText('Angka meter Januari 2027');

function inCache(name: string, bytes = 10) {
  disk.files.set(`file:///cache/${name}`, 'x'.repeat(bytes));
  return { uri: `file:///cache/${name}`, width: 4000, height: 3000 };
}

function open({ granted = true } = {}) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  const page = {
    items: [customer],
    removed: [],
    next: null,
    mark: ID,
    isWhole: true,
    tariffs: [tariff],
    utility,
    now: NOW,
  };
  answer(getRound, () => page);
  show(<MeterReadingScreen />, { role: 'officer', params: { customerId: ID }, now: NOW });
}

async function photograph() {
  await screen.findByTestId('camera');
  await press('Ambil foto');
}

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
  mockCamera.takePictureAsync.mockImplementation(async () => inCache('shot.jpg'));
  mockSaved.mockImplementation(({ compress }: { compress: number }) =>
    inCache(`${compress}.jpg`, compress * 400_000),
  );
});

afterEach(() => {
  sessionStore.setState({ token: null, me: null });
});

test('the shutter waits for a first frame, and the server’s digits and the bill are shown', async () => {
  mockCamera.takePictureAsync.mockRejectedValueOnce(new Error('not ready'));
  answer(uploadPhoto, () => ({
    photoKey: PHOTO_KEY,
    ocrValue: 135,
    ocrConfidence: 0.99,
    ocrWindow: null,
    width: 1280,
    height: 960,
  }));
  const sent = answer(createReading, () => refusal('duplicate'));
  open();
  await screen.findByTestId('camera');
  await press('Nyalakan senter');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  await photograph();

  await screen.findByDisplayValue('135');
  expect(screen.getByText('Rp40.000')).toBeOnTheScreen();
  await press('Konfirmasi');
  await screen.findByText('Tagihan terbit');
  expect(sent.map(({ body }) => body)).toEqual([
    {
      id: expect.any(String),
      customerId: ID,
      value: 135,
      source: 'officer',
      photoKey: PHOTO_KEY,
      takenAt: expect.any(String),
    },
  ]);
});

test('with no signal a HEIC from the gallery is queued as a small JPEG, and no other copy is left', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [inCache('IMG_1.heic')] });
  open();
  await press('Galeri');
  fireEvent.changeText(await valueField(), '135');
  await press('Konfirmasi');
  await screen.findByText('Tersimpan di HP');
  screen.unmount();

  expect(mockSaved).toHaveBeenLastCalledWith({ width: 1280, height: 960, format: 'jpeg', compress: 0.6 });
  expect(photosOnDisk()).toEqual([expect.stringMatching(/^file:\/\/\/documents\/round\/photo-.*\.jpg$/)]);
  expect(await queueKeys()).toHaveLength(1);

  answer(uploadPhoto, () => ({
    photoKey: PHOTO_KEY,
    ocrValue: null,
    ocrConfidence: null,
    ocrWindow: null,
    width: 1280,
    height: 960,
  }));
  const sent = answer(createReading, () => refusal('duplicate'));
  await act(syncNow);
  expect(sent).toMatchObject([{ body: { source: 'manual', photoKey: PHOTO_KEY } }]);
  expect([photosOnDisk(), await queueKeys()]).toEqual([[], []]);
});

test('with the camera denied the value is typed, and needs a note', async () => {
  open({ granted: false });
  fireEvent.changeText(await valueField(), '135');
  await press('Konfirmasi');
  await screen.findByText('Tanpa foto, keterangan wajib diisi.');
  expect(await queueKeys()).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Keterangan (wajib)'), 'Kamera rusak');
  await press('Konfirmasi');
  await screen.findByText('Tersimpan di HP');
});

test('a camera that will not start leads to typing too', async () => {
  open();
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  expect(await screen.findByText(/^Kamera tidak bisa dipakai/)).toBeOnTheScreen();
});

test('a full phone says so, and keeps what was typed', async () => {
  open();
  await photograph();
  fireEvent.changeText(await valueField(), '135');
  disk.isFull = true;
  await press('Konfirmasi');

  await screen.findByText(/penyimpanan HP penuh/);
  expect(await valueField()).toHaveDisplayValue('135');
  expect(await queueKeys()).toEqual([]);
});
