import type { Alert } from '@core/api/dashboard';
import type { View } from '../../scope';

/** Finds one kind of trouble in the records. The customer's label is added later, for one page only. */
export interface AlertSource {
  isForOfficers: boolean;
  find(view: View): Promise<Alert[]>;
}
