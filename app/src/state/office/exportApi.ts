import type { DateRange } from '@storelog/domain/dateSpans';
import type { ExportName } from '@storelog/domain/wire/api';
import { saveFile } from '../../services/saveFile';
import { streamingAdapter } from '../../services/streamingAdapter';
import { calling, officeApi } from './officeApi';
import type { OfficeCall } from './officeCall';

/** Without `storeId`, it covers the chain. */
export type ExportScope = DateRange & { storeId?: string };

interface ExportRequest {
  name: ExportName;
  query: ExportScope;
  signal: AbortSignal;
  onProgress(bytesSoFar: number): void;
}

async function saveExport(call: OfficeCall, { name, query, signal, onProgress }: ExportRequest): Promise<null> {
  const body: unknown = await call(`GET /admin/export/${name}.csv`, { query }, { adapter: streamingAdapter, signal });
  let bytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      onProgress((bytes += chunk.length));
      output.enqueue(chunk);
    },
  });
  const fileName = `${query.storeId ?? 'all-stores'}-${name}-${query.from}-to-${query.to}.csv`;
  await saveFile(fileName, (body as ReadableStream<Uint8Array>).pipeThrough(counter)).catch(() => {
    throw new Error(
      'The export stopped half way, so no file was saved. Check the connection and the free space, and try again.',
    );
  });
  return null;
}

export const { useSaveExportMutation } = officeApi.injectEndpoints({
  endpoints: (build) => ({ saveExport: build.mutation<null, ExportRequest>({ queryFn: calling(saveExport) }) }),
});
