import type { Bill } from '@core/api/bills';
import type { Customer } from '@core/api/customers';
import type { Reading } from '@core/api/readings';
import type { Tariff } from '@core/api/tariffs';

const utilityId = '00000000-0000-4000-8000-000000000001';

export const tariff: Tariff = {
  id: '00000000-0000-4000-8000-000000000010',
  utilityId,
  name: 'Rumah Tangga',
  adminFee: 5000,
  blocks: [
    { upToM3: 10, pricePerM3: 2000 },
    { upToM3: null, pricePerM3: 3000 },
  ],
  active: true,
};

export const customer: Customer = {
  id: '00000000-0000-4000-8000-000000000020',
  utilityId,
  customerNo: '0001',
  name: 'Siti Contoh',
  whatsapp: '+6281200000001',
  address: 'RT 01 Krajan',
  meterNo: 'M-1',
  tariffId: tariff.id,
  status: 'active',
  initialReading: 120,
  meterDigits: 5,
  openingBalance: 0,
  balance: 65_000,
  erasedAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const reading: Reading = {
  id: '00000000-0000-4000-8000-000000000030',
  customerId: customer.id,
  period: '2027-02',
  value: 150,
  previousValue: 135,
  carriedM3: 0,
  usageM3: 15,
  rollover: false,
  photoKey: '00000000-0000-4000-8000-000000000031',
  source: 'officer',
  ocrValue: 150,
  ocrConfidence: 0.99,
  state: 'confirmed',
  reviewReasons: [],
  note: '',
  takenBy: null,
  takenAt: '2027-02-25T03:00:00.000Z',
  reviewedBy: null,
  reviewedAt: null,
};

/** A second unpaid month, with a penalty for the first, of which 20,000 has been paid. */
export const bill: Bill = {
  id: '00000000-0000-4000-8000-000000000040',
  customerId: customer.id,
  period: '2027-02',
  coversFrom: '2027-02',
  basis: 'read',
  readingId: reading.id,
  tariff,
  usageM3: 15,
  usageAmount: 35_000,
  adminFee: 5000,
  penalties: [{ period: '2027-01', dueDate: '2027-02-20', amount: 5000 }],
  penaltyAmount: 5000,
  charge: 45_000,
  arrearsAmount: 45_000,
  total: 85_000,
  remaining: 65_000,
  status: 'partially_paid',
  sendStatus: 'sent',
  dueDate: '2027-03-20',
  issuedAt: '2027-02-28T17:30:00.000Z',
};
