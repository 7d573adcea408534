import { z } from 'zod';
import { endpoint } from './endpoint';
import { day, id, meterDigits, meterValue, note, pageOf, paging, phoneNumber } from './fields';
import { requiredText, signedRupiah, text } from './fields';

export const CustomerStatus = z.enum(['active', 'inactive', 'disconnected']);
export type CustomerStatus = z.infer<typeof CustomerStatus>;

export const DEFAULT_METER_DIGITS = 5;

export const CustomerForm = z.object({
  customerNo: requiredText(40),
  name: requiredText(120),
  whatsapp: phoneNumber.optional(),
  address: text(250),
  meterNo: text(60),
  tariffId: id,
  initialReading: meterValue,
  status: CustomerStatus.optional(),
  meterDigits: meterDigits.optional(),
  /** Owed from before the first bill. Negative is credit. */
  openingBalance: signedRupiah.optional(),
});
export type CustomerForm = z.output<typeof CustomerForm>;

export const Customer = z.object({
  id: z.string(),
  utilityId: z.string(),
  customerNo: z.string(),
  name: z.string(),
  whatsapp: z.string(),
  address: z.string(),
  meterNo: z.string(),
  tariffId: z.string(),
  status: CustomerStatus,
  initialReading: z.int(),
  meterDigits: z.int(),
  openingBalance: z.int(),
  balance: z.int(),
  erasedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Customer = z.infer<typeof Customer>;

/** Enough to name a customer beside a bill, a reading or an alert. */
export const CustomerLabel = Customer.pick({ id: true, customerNo: true, name: true, address: true });
export type CustomerLabel = z.infer<typeof CustomerLabel>;

export const EventType = z.enum(['install', 'meter_replace', 'disconnect', 'reconnect']);

export const InstallationEvent = z.object({
  id: z.string(),
  customerId: z.string(),
  type: EventType,
  date: z.string(),
  meterStartReading: z.int().nullable(),
  oldMeterFinalReading: z.int().nullable(),
  note: z.string(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
});
export type InstallationEvent = z.infer<typeof InstallationEvent>;

export const listCustomers = endpoint({
  method: 'GET',
  path: '/customers',
  access: 'staff',
  summary: 'Search customers by name, customer number or meter number',
  query: paging.extend({
    q: text(100).optional(),
    status: CustomerStatus.optional(),
    tariffId: id.optional(),
  }),
  response: pageOf(Customer),
});

export const getCustomer = endpoint({
  method: 'GET',
  path: '/customers/:id',
  access: 'staff',
  summary: 'One customer',
  response: Customer,
});

export const createCustomer = endpoint({
  method: 'POST',
  path: '/customers',
  access: 'manager',
  summary: 'Add a customer',
  body: CustomerForm.extend({ id }),
  response: Customer,
  status: 201,
});

export const updateCustomer = endpoint({
  method: 'PATCH',
  path: '/customers/:id',
  access: 'manager',
  summary: 'Edit a customer',
  body: CustomerForm.partial(),
  response: Customer,
});

/** Has a preview. */
export const addInstallationEvent = endpoint({
  method: 'POST',
  path: '/customers/:id/events',
  access: 'manager',
  summary: 'Record an installation, a replaced meter, a disconnection or a reconnection',
  body: z.object({
    id,
    type: EventType,
    date: day,
    /** For a replaced meter, 0 if left out. */
    meterStartReading: meterValue.nullish(),
    oldMeterFinalReading: meterValue.nullish(),
    /** The new meter's number and black wheels, if they differ from the old one's. */
    meterNo: text(60).optional(),
    meterDigits: meterDigits.optional(),
    note: note.nullish(),
  }),
  response: InstallationEvent,
  status: 201,
});
