import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './ports';

/** Under documents, not the cache, which the system empties when the phone runs short of room. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'round');
  directory.create({ idempotent: true });
  return directory;
}

function existing(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

/** Most of expo-file-system is synchronous, and throws where a caller expects a rejection. */
function promised<Value>(work: () => Value): Promise<Value> {
  return new Promise((resolve) => resolve(work()));
}

export const files: Files = {
  names: () =>
    promised(() =>
      folder()
        .list()
        .map(({ name }) => name),
    ),
  readText: async (name) => existing(name)?.text() ?? null,
  async writeText(name, text) {
    const draft = new File(folder(), `${name}.part`);
    draft.create({ overwrite: true });
    draft.write(text);
    await draft.move(new File(folder(), name), { overwrite: true });
  },
  openPhoto: (name) =>
    promised(() => {
      const file = existing(name);
      return file && { uri: file.uri, name, type: 'image/jpeg' };
    }),
  async keepPhoto(name, photo) {
    await new File((photo as { uri: string }).uri).copy(new File(folder(), name), { overwrite: true });
  },
  remove: (name) => promised(() => existing(name)?.delete()),
};
