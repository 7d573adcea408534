import { accounts, accountsErrors } from './accounts';
import { actions, actionsErrors } from './actions';
import { auth } from './auth';
import { bills } from './bills';
import { channels, channelsErrors } from './channels';
import { common, commonErrors, fields } from './common';
import { customers, customersErrors } from './customers';
import { dashboard } from './dashboard';
import { importing } from './importing';
import { readings, readingsErrors } from './readings';
import { reports, reportsErrors } from './reports';
import { round, roundErrors } from './round';
import { runs } from './runs';
import { tariffs } from './tariffs';

/** Every text in the app. */
export const catalogue = {
  accounts,
  actions,
  auth,
  bills,
  channels,
  common,
  customers,
  dashboard,
  fields,
  importing,
  readings,
  reports,
  round,
  runs,
  tariffs,
  errors: {
    ...accountsErrors,
    ...actionsErrors,
    ...channelsErrors,
    ...commonErrors,
    ...customersErrors,
    ...readingsErrors,
    ...reportsErrors,
    ...roundErrors,
  },
};
