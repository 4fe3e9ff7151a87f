import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypeOf, type FileContent } from './fileTypes';

/** Hands a file to the share sheet, once it is whole. The receiving app may read it later, so it stays until `forgetFiles`. */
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

/** Deletes what was shared, since it can hold passwords or visitors' names and the device may be a store's tablet. */
export function forgetFiles(): void {
  for (const file of Paths.cache.list()) if (/\.(csv|html)$/.test(file.name)) file.delete();
}
