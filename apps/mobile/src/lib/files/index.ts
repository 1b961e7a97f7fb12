import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './types';

// Paths are worked out on each use, because iOS moves the app's folder at every update.
const root = () => new Directory(Paths.document, 'materials');
const folderOf = (materialId: string) => new Directory(root(), materialId);
const fileOf = (materialId: string, name: string) => new File(folderOf(materialId), name);

function freshFile(materialId: string, name: string): File {
  folderOf(materialId).create({ intermediates: true, idempotent: true });
  const file = fileOf(materialId, name);
  if (file.exists) file.delete();
  return file;
}

export const files: Files = {
  async write(materialId, name, data) {
    const file = freshFile(materialId, name);
    file.create();
    file.write(data);
  },
  keep: async (materialId, name, sourceUri) => new File(sourceUri).copy(freshFile(materialId, name)),
  readText: async (materialId, name) => fileOf(materialId, name).text(),
  async uriOf(materialId, name) {
    const file = fileOf(materialId, name);
    return file.exists ? file.uri : null;
  },
  async remove(materialId, name) {
    const target = name === undefined ? folderOf(materialId) : fileOf(materialId, name);
    if (target.exists) target.delete();
  },
  async materialIds() {
    const folder = root();
    return folder.exists ? folder.list().map((item) => item.name) : [];
  },
};
