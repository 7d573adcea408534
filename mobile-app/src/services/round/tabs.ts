import type { Tabs } from './ports';

/** A phone app runs once, so there is nobody to wait for or to tell. */
export const tabs: Tabs = {
  exclusively: (work) => work(),
  announceChange: () => undefined,
  onChange: () => () => undefined,
};
