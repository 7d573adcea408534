/** A phone build is updated by its store. The web build's twin of this does the work. */
export function AppUpdates(): null {
  return null;
}
