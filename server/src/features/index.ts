import type { Feature } from '../http/api';
import { accounts } from './accounts/routes';
import { round } from './round/routes';
import { channels } from './channels/routes';
import { inbox } from './inbox/routes';
import { qris } from './qris/routes';
import { residentPage } from './resident-page/routes';
import { messages } from './messages/routes';
import { customerImport } from './import/routes';
import { reports } from './reports/routes';
import { tariffs } from './tariffs/routes';
import { customers } from './customers/routes';
import { media } from './media/routes';
import { readings } from './readings/routes';
import { billing } from './billing/routes';
import { payments } from './payments/routes';
import { dashboard } from './dashboard/routes';
import { privacy } from './privacy/routes';
import { system } from './system/routes';

/** Jobs that are due together run in this order. */
export const FEATURES: Feature[] = [
  system,
  accounts,
  tariffs,
  customers,
  media,
  readings,
  inbox,
  qris,
  billing,
  payments,
  dashboard,
  round,
  messages,
  channels,
  residentPage,
  customerImport,
  reports,
  privacy,
];
