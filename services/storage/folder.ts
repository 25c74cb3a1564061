import type {Files} from '../device';

/** The one folder that holds everything stored, by file name. */
export const dataFolder = (files: Files) => {
  const root = `${files.documentsDir}/shotline`;
  const at = (name: string) => `${root}/${name}`;
  return {
    create: () => files.makeDirectory(root),
    has: (name: string) => files.exists(at(name)),
    readText: (name: string) => files.read(at(name)),
    write: (name: string, text: string) => files.write(at(name), text),
    rename: (from: string, to: string) => files.move(at(from), at(to)),
    /** Resolves if the file is gone, which the platforms' errors do not tell. */
    discard: (name: string) =>
      files.remove(at(name)).catch(async (error: unknown) => {
        if (await files.exists(at(name))) {
          throw error;
        }
      }),
  };
};

export type Folder = ReturnType<typeof dataFolder>;

/** iOS does not move onto an existing file. */
export const moveOver = async (folder: Folder, from: string, to: string) => {
  await folder.discard(to);
  await folder.rename(from, to);
};
