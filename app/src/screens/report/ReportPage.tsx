import { rangeOf, type DateRange } from '@storelog/domain/dateSpans';
import { reportFileName } from '@storelog/domain/reportFileName';
import { counted } from '@storelog/domain/wording';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Empty } from '../../components/primitives/Empty';
import { ListPage } from '../../components/primitives/ListPage';
import { Loading } from '../../components/primitives/Loading';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { ApiFault } from '../../services/api';
import { forgetFiles, saveFile } from '../../services/saveFile';
import { Banner } from '../home/Banner';
import { ReportDatesDialog } from './ReportDatesDialog';
import { ReportFrame } from './ReportFrame';
import type { Printable } from './ReportFrameProps';
import { useReport } from './useReport';

interface ReportPageProps {
  store: { id: string; name: string };
  /** The store's date. */
  today: string;
  /** Until dates are chosen, the report is of the last three months. */
  chosen: DateRange | undefined;
  onChoose: (range: DateRange) => void;
  /** What to show while there is no report, if there is more to say than that it is coming or has failed. */
  explain?: (fault: ApiFault | undefined) => ReactNode;
}

const KEEP =
  Platform.OS === 'web'
    ? ({ label: 'Save', icon: 'file-download' } as const)
    : ({ label: 'Share', icon: 'share' } as const);

/** The inspection report, to read, print or keep. */
export function ReportPage({ store, today, chosen, onChoose, explain }: ReportPageProps): ReactElement {
  const { isTablet } = useWindowSize();
  const range = chosen ?? rangeOf('quarter', { today, latest: today });
  const [choosing, setChoosing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { report, fault, retry } = useReport(store.id, range);
  const frame = useRef<Printable>(null);
  // A store's tablet never locks, and the report names visitors.
  useEffect(() => forgetFiles, []);

  function attempt(work: Promise<void>): void {
    setProblem(undefined);
    work.catch((failure: Error) => setProblem(failure.message));
  }

  const button = { className: isTablet ? '' : 'grow !px-4' };
  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button {...button} kind="plain" icon="date-range" label="Dates" onPress={() => setChoosing(true)} />
      <Button
        {...button}
        {...KEEP}
        kind="plain"
        disabled={!report}
        onPress={() => attempt(saveFile(reportFileName(store.id, range), report!.html))}
      />
      <Button
        {...button}
        icon="print"
        label="Print"
        disabled={!report}
        onPress={() => attempt(frame.current!.print())}
      />
    </View>
  );

  function inPlaceOfReport(): ReactElement {
    if (!fault) return <Loading label="Making the report" />;
    const action = <Button label="Try again" kind="plain" onPress={retry} />;
    return <Empty icon="error-outline" title="The report could not be made" detail={fault.message} action={action} />;
  }

  return (
    <ListPage wide title="Inspection report" subtitle={store.name} action={isTablet && buttons} problem={problem}>
      <View className="flex-1 gap-2 pb-2">
        {report && report.lacks > 0 && (
          <Banner
            tone="waiting"
            icon="cloud-upload"
            text={`This report lacks ${counted(report.lacks, 'record')} waiting to send from this tablet. History has everything.`}
          />
        )}
        {report ? (
          <View className="flex-1 overflow-hidden rounded-field">
            <ReportFrame ref={frame} html={report.html} dates={range} />
          </View>
        ) : (
          <ScrollView contentContainerClassName="grow">{explain?.(fault) || inPlaceOfReport()}</ScrollView>
        )}
        {!isTablet && buttons}
      </View>
      {choosing && (
        <ReportDatesDialog range={range} today={today} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </ListPage>
  );
}
