import { z } from 'zod';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { id, pageOf, paging, requiredText } from './fields';

export const DeletionRequest = z.object({
  id: z.string(),
  customerId: z.string(),
  source: z.enum(['office', 'whatsapp']),
  /** `settling` is carried out but for the name, address and customer number, which wait for a balance of 0. */
  state: z.enum(['open', 'settling', 'done', 'withdrawn']),
  requestedAt: z.string(),
  closedAt: z.string().nullable(),
});
export type DeletionRequest = z.infer<typeof DeletionRequest>;

export const listDeletionRequests = endpoint({
  method: 'GET',
  path: '/deletion-requests',
  access: 'manager',
  summary: "Residents' requests for deletion: those that wait, oldest first, then the rest",
  query: paging,
  response: pageOf(DeletionRequest.extend({ customer: CustomerLabel })),
});

export const requestDeletion = endpoint({
  method: 'POST',
  path: '/customers/:id/deletion-requests',
  access: 'manager',
  summary: 'Note that a resident has asked at the office for their data to be deleted',
  body: z.object({ id }),
  response: DeletionRequest,
  status: 201,
});

export const withdrawDeletionRequest = endpoint({
  method: 'POST',
  path: '/deletion-requests/:id/withdraw',
  access: 'manager',
  summary: 'Close a request that was taken back, or was meant for another customer on the same number',
});

export const ErasureStatus = z.object({
  stage: z.enum(['intact', 'settling', 'erased']),
  /** They have no bills, payments or balance. */
  canDelete: z.boolean(),
  balance: z.int(),
  /** Whether the server can tell the resident on WhatsApp before their number goes. */
  canBeTold: z.boolean(),
  openRequest: DeletionRequest.nullable(),
});
export type ErasureStatus = z.infer<typeof ErasureStatus>;

export const getErasureStatus = endpoint({
  method: 'GET',
  path: '/customers/:id/erasure',
  access: 'manager',
  summary: "What deleting this customer's data would take",
  response: ErasureStatus,
});

export const deleteCustomer = endpoint({
  method: 'DELETE',
  path: '/customers/:id',
  access: 'manager',
  summary: 'Delete a customer who has no bills, payments or balance',
  query: z.object({ toldInPerson: z.stringbool().optional() }),
});

export const EraseChoices = z.object({
  debt: z.enum(['write_off', 'keep']).optional(),
  /** Erases their number, photos and messages only. They stay a customer. */
  keepSupplying: z.boolean().optional(),
  /** The manager has told the resident, so no WhatsApp notice is needed first. */
  toldInPerson: z.boolean().optional(),
});
export type EraseChoices = z.infer<typeof EraseChoices>;

export const eraseCustomer = endpoint({
  method: 'POST',
  path: '/customers/:id/erase',
  access: 'manager',
  summary: 'Deactivate a customer and erase their personal data. Dated amounts stay',
  body: EraseChoices,
});

export const deleteMyData = endpoint({
  method: 'DELETE',
  path: '/me/data',
  access: 'signedIn',
  summary: "Erase the signed-in user's name, address, passkeys and sessions",
});

export const removeUser = endpoint({
  method: 'DELETE',
  path: '/users/:id',
  access: 'manager',
  summary: 'Withdraw an invitation, or erase the account of someone who has left',
});

export const closeUtility = endpoint({
  method: 'POST',
  path: '/utility/close',
  access: 'manager',
  summary: 'As its last manager, close the utility and erase all its personal data',
  /** The utility's name, typed out as a guard against a slip. */
  body: z.object({ confirmName: requiredText(100) }),
});
