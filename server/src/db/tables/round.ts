import type { Owned } from './columns';

export interface RoundTables {
  /**
   * The revisions up to which phones were brought. A phone holds the id, not the number: a database restored
   * from a backup counts through the same numbers again, but has none of the ids given out since.
   */
  roundMarks: Owned & { id: string; revision: number; createdAt: string };
}
