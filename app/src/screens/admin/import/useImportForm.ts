import { useDeferredValue, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Column } from '@storelog/domain/storeList/headings';
import { guessHeader, guessPlaces, type Layout, type Places } from '@storelog/domain/storeList/layout';
import { readStores, type StoreList } from '@storelog/domain/storeList/rows';
import { readTable, type TableRow } from '@storelog/domain/storeList/table';
import { zoneReader } from '@storelog/domain/storeList/zones';
import { timeZoneOptions } from '../stores/timeZones';

export const ZONES = timeZoneOptions(undefined);
const readZone = zoneReader(ZONES.map(({ value }) => value));

/** Which of these are needed depends on the list, so they are checked when the import starts. */
export type Defaults = Record<'timeZone' | 'notifyEmail' | 'copyFrom', string>;

export interface ImportForm {
  text: string;
  setText: (text: string) => void;
  /** The rest is still that of the text before. */
  isReading: boolean;
  rows: TableRow[];
  layout: Layout;
  list: StoreList;
  /** 0 for none. */
  chooseHeader: (rowNumber: number) => void;
  choosePlace: (column: Column, place: number | null) => void;
  defaults: UseFormReturn<Defaults>;
}

/** What the admin has put right. It lasts through edits of the list, as long as the headings stay the same. */
interface Corrections {
  headings: string;
  headerRow?: number;
  places?: Partial<Places>;
}

/** All that the admin has pasted and chosen, and the stores that it comes to. */
export function useImportForm(): ImportForm {
  const [text, setText] = useState('');
  const [corrected, setCorrected] = useState<Corrections>();
  const defaults = useForm<Defaults>({ defaultValues: { timeZone: '', notifyEmail: '', copyFrom: '' } });

  const readText = useDeferredValue(text);
  const { rows, problem } = useMemo(() => readTable(readText), [readText]);
  const guessed = useMemo(() => guessHeader(rows), [rows]);
  const headings = String((guessed ?? rows[0])?.cells);
  const { headerRow, places } = corrected?.headings === headings ? corrected : ({} as Partial<Corrections>);
  const layout = useMemo(() => {
    const header = headerRow === undefined ? guessed : (rows.find(({ number }) => number === headerRow) ?? null);
    return { header, places: { ...guessPlaces(rows, header, readZone), ...places } };
  }, [rows, guessed, headerRow, places]);
  const list = useMemo(
    () => (problem ? { stores: [], leftOut: [], problem } : readStores(rows, layout, readZone)),
    [rows, layout, problem],
  );

  function choosePlace(column: Column, place: number | null): void {
    const others = Object.entries(layout.places).map(([other, held]) => [other, held === place ? null : held]);
    setCorrected({ headings, headerRow, places: { ...Object.fromEntries(others), [column]: place } });
  }
  const chooseHeader = (rowNumber: number): void => setCorrected({ headings, headerRow: rowNumber });
  return { text, setText, isReading: text !== readText, rows, layout, list, chooseHeader, choosePlace, defaults };
}
