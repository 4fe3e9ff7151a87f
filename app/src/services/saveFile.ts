import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypeOf, type FileContent } from './fileTypes';

/** Hands a file to the share sheet, once it is whole. It stays in the cache, as the receiving app may read it later. */
export async function saveFile(name: string, content: FileContent): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    if (typeof content === 'string') file.write(content);
    else await content.pipeTo(file.writableStream());
  } catch (fault) {
    file.delete();
    throw fault;
  }
  await shareAsync(file.uri, { ...fileTypeOf(name), dialogTitle: name });
}
