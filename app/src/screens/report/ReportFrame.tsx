import { printAsync } from 'expo-print';
import { useImperativeHandle, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { ReportFrameProps } from './ReportFrameProps';

/** In points. iOS lays the pages out by these, and Android by the report's own style. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 31, bottom: 40, left: 31 } };

/** iOS rejects with this when the person closes its print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The report as a page to read. Like a file, it runs no script, and the view keeps nothing of it. */
export function ReportFrame({ html, ref }: ReportFrameProps): ReactElement {
  useImperativeHandle(ref, () => ({
    print: () =>
      printAsync({ html, ...A4 }).catch((fault: { code?: string }) => {
        if (fault.code !== CANCELLED) throw fault;
      }),
  }));
  return (
    <WebView
      aria-label="Inspection report"
      source={{ html, baseUrl: 'about:blank' }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={['none']}
    />
  );
}
