import type { DeletionRequest } from '@core/api/privacy';
import type { Generated } from 'kysely';
import type { Erasure } from '../../features/privacy/erasure-log';
import type { Flag, Owned } from './columns';

export interface PrivacyTables {
  deletionRequests: Owned & DeletionRequest;
  /** Saved with the change to the rows. Finished once it is logged, and its bytes are gone from the disk. */
  erasures: Omit<Erasure, 'utilityId'> & { utilityId: Generated<string | null>; isFinished: Flag };
  /** Photos whose rows are gone, until their files are gone too. */
  doomedPhotos: Owned & { id: string };
}
