import { closeUtility, deleteMyData } from '@core/api/privacy';

import { call } from './api';
import { forgetOnDevice } from './round/device';
import { signOut } from './session';

/** Closing a large utility removes years of photos before it answers. */
const ERASING_TIMEOUT_MS = 300_000;

/** If the server refuses or cannot be reached, nothing changes here and the user stays signed in. */
export async function deleteAccount(): Promise<void> {
  await call(deleteMyData, { timeoutMs: ERASING_TIMEOUT_MS });
  await forgetOnDevice('account').finally(signOut);
}

export async function closeForGood(confirmName: string): Promise<void> {
  await call(closeUtility, { body: { confirmName }, timeoutMs: ERASING_TIMEOUT_MS });
  await forgetOnDevice('utility').finally(signOut);
}
