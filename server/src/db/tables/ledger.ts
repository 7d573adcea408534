import type { BillChange, SendStatus } from '@core/api/bills';
import type { CustomerStatus, InstallationEvent } from '@core/api/customers';
import type { Entry, Payment } from '@core/api/payments';
import type { Reading } from '@core/api/readings';
import type { BillBasis } from '@core/ledger/account';
import type { BillFigures } from '@core/ledger/bill-figures';
import type { Flag, JsonText, Owned } from './columns';

export interface LedgerTables {
  tariffs: Owned & { id: string; name: string; adminFee: number; blocks: JsonText; active: Flag };

  customers: Owned & {
    id: string;
    customerNo: string;
    /** The customer number without case, for uniqueness. Null once erased. */
    customerKey: string | null;
    name: string;
    whatsapp: string;
    address: string;
    meterNo: string;
    searchText: string;
    walkingKey: string;
    /** The secret in the resident's lasting link. Null once erased. */
    payToken: string | null;
    /** When the resident asked for no more messages. */
    optedOutAt: string | null;
    tariffId: string;
    status: CustomerStatus;
    initialReading: number;
    meterDigits: number;
    openingBalance: number;
    addedIn: string;
    activeSince: string;
    erasedAt: string | null;
    /** A deleted customer stays as an empty, hidden row, so that cash still queued for them has a home. */
    deletedAt: string | null;
    createdAt: string;
  };

  /** Each customer's ledger and readings, folded. Derived: `settleCustomer` rebuilds a row from the rest. */
  standings: Owned & {
    customerId: string;
    /** The utility's revision at the customer's last change, for phones that fetch only what changed. */
    revision: number;
    balance: number;
    /** The newest bill, while it lacks a real reading. */
    flaggedBillId: string | null;
    account: JsonText;
  };

  /** The reading side of a standing. Apart from it, since the monthly run never touches it. */
  meters: Owned & { customerId: string; state: JsonText };

  events: Owned & InstallationEvent & { seq: number; oldMeterDigits: number };

  photos: Owned & {
    id: string;
    customerId: string | null;
    sha256: string;
    width: number;
    height: number;
    ocrValue: number | null;
    ocrConfidence: number | null;
    ocrWindow: JsonText | null;
    createdAt: string;
  };

  readings: Owned &
    Omit<Reading, 'rollover' | 'reviewReasons'> & {
      rollover: Flag;
      reviewReasons: JsonText;
      meterId: string | null;
    };

  bills: Owned &
    BillFigures & {
      id: string;
      customerId: string;
      seq: number;
      period: string;
      coversFrom: string;
      basis: BillBasis;
      readingId: string | null;
      tariff: JsonText;
      usageM3: number;
      usageAmount: number;
      adminFee: number;
      penalties: JsonText;
      sendStatus: SendStatus;
      dueDate: string;
      issuedOn: string;
      issuedAt: string;
    };

  billChanges: Owned & BillChange & { customerId: string };

  payments: Owned &
    Omit<Payment, 'receiptNo' | 'covered'> & {
      covered: JsonText;
      /** Null, like `paidOn`, until the payment has succeeded. */
      seq: number | null;
      paidOn: string | null;
    };

  entries: Owned & Entry & { seq: number };

  billingRuns: Owned & {
    id: string;
    period: string;
    status: 'running' | 'done' | 'error';
    /** The last customer that the run has finished with. */
    cursor: string;
    customersDone: number;
    customersTotal: number;
    startedAt: string;
    finishedAt: string | null;
  };

  runFailures: Owned & { runId: string; customerId: string; code: string };
}
