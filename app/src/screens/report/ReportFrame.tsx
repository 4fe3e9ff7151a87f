import { longDayText } from '@storelog/domain/dateWording';
import { printAsync } from 'expo-print';
import { useImperativeHandle, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Empty } from '../../components/primitives/Empty';
import type { ReportFrameProps } from './ReportFrameProps';

/** In points. iOS lays the pages out by these, and Android by the report's own style. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 31, bottom: 40, left: 31 } };

/** iOS rejects with this when the person closes its print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The app has no web view, so the report is read in the system's print preview. */
export function ReportFrame({ html, dates, ref }: ReportFrameProps): ReactElement {
  useImperativeHandle(ref, () => ({
    print: () =>
      printAsync({ html, ...A4 }).catch((fault: { code?: string }) => {
        if (fault.code !== CANCELLED) throw fault;
      }),
  }));
  const detail = `${longDayText(dates.from)} to ${longDayText(dates.to)}.\nTap Print to read it on this screen. That needs no printer.`;
  return (
    <ScrollView contentContainerClassName="grow">
      <Empty icon="description" title="The report is ready" detail={detail} />
    </ScrollView>
  );
}
