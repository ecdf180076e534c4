import { takeTurns } from '@cahier/core/sync/in-turn';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './stores';

const inTurn = takeTurns();

function folder(): Directory {
  const directory = new Directory(Paths.document, 'offline');
  if (!directory.exists) directory.create();
  return directory;
}

const fileNamed = (name: string) => new File(folder(), name);

function deleteIfThere(name: string): void {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

// Moving over a file deletes it first, so it is not atomic. A text is therefore written as `.part`, renamed `.ready`
// once whole, and only then moved into place: after a crash, whoever finds a `.ready` file finishes the job.
async function finishReplacing(name: string): Promise<void> {
  const ready = fileNamed(`${name}.ready`);
  if (ready.exists) await ready.move(fileNamed(name), { overwrite: true });
}

export const fileStore: FileStore = {
  names: () =>
    inTurn(() => {
      const files = folder().list();
      return Promise.resolve([...new Set(files.map(({ name }) => name.replace(/\.(part|ready)$/, '')))]);
    }),

  read: (name) =>
    inTurn(async () => {
      await finishReplacing(name);
      const file = fileNamed(name);
      return file.exists ? file.text() : undefined;
    }),

  write: (name, text) =>
    inTurn(async () => {
      await finishReplacing(name);
      try {
        fileNamed(`${name}.part`).write(text);
        await fileNamed(`${name}.part`).move(fileNamed(`${name}.ready`));
      } finally {
        deleteIfThere(`${name}.part`);
      }
      await finishReplacing(name);
    }),

  remove: (name) =>
    inTurn(() => {
      for (const suffix of ['.part', '.ready', '']) deleteIfThere(name + suffix);
      return Promise.resolve();
    }),

  // The system never clears the documents folder.
  askToKeep: () => undefined,
};
