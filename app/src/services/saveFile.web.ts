import { MINUTE } from '@storelog/domain/time';
import { fileTypeOf, type FileContent } from './fileTypes';

/** Hands a file to the browser's downloads, once it is whole. Until then the browser holds it, outside JavaScript's memory. */
export async function saveFile(name: string, content: FileContent): Promise<void> {
  const headers = { 'content-type': `${fileTypeOf(name).mimeType};charset=utf-8` };
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await new Response(content, { headers }).blob());
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

/** The app keeps no copy of a download. */
export function forgetFiles(): void {}
