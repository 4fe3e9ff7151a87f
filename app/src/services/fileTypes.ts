const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const HTML = { mimeType: 'text/html', UTI: 'public.html' };

/** Text, or bytes that are still arriving. */
export type FileContent = string | ReadableStream<Uint8Array>;

/** The app saves two kinds of file: exports and the report. */
export function fileTypeOf(name: string): typeof CSV {
  return name.endsWith('.html') ? HTML : CSV;
}
