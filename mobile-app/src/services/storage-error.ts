/** The device would not store something, most likely because it is full. */
export class StorageError extends Error {
  readonly code = 'storage_full';
  readonly details = {};
}
