import { useState, type ReactElement } from 'react';
import { COLUMNS, type Column } from '@storelog/domain/storeList/headings';
import { rowsUnder, widthOf } from '@storelog/domain/storeList/layout';
import { filledCells, TOP_ROWS } from '@storelog/domain/storeList/table';
import { SelectField, type SelectOption } from '../../../components/forms/SelectField';
import { Icon } from '../../../components/primitives/Icon';
import { ListRow } from '../../../components/primitives/ListRow';
import { shortened } from './previewItems';
import type { ImportForm } from './useImportForm';

const LABELS: Record<Column, string> = {
  name: 'Name',
  id: 'Store ID',
  timeZone: 'Time zone',
  notifyEmail: 'Email',
  password: 'Password',
};

const NO_PLACE = -1;

/** As a spreadsheet letters them: A to Z, then AA. */
function lettersOf(place: number): string {
  return place < 0 ? '' : lettersOf(Math.floor(place / 26) - 1) + String.fromCharCode(65 + (place % 26));
}

interface ColumnFieldsProps {
  form: ImportForm;
}

/** Which column was taken for what. It opens into fields that put the guess right. */
export function ColumnFields({ form }: ColumnFieldsProps): ReactElement {
  const { rows, layout, chooseHeader, choosePlace } = form;
  const { header, places } = layout;
  const [isOpen, setOpen] = useState(false);
  const top = rows.slice(0, TOP_ROWS);
  const firstStores = rowsUnder(header, top);
  const nameOf = (place: number): string => shortened(header?.cells[place] || `Column ${lettersOf(place)}`);

  const columns: SelectOption<number>[] = Array.from({ length: widthOf(top) }, (_, place) => ({
    value: place,
    label: nameOf(place),
    detail: shortened(firstStores.flatMap(({ cells }) => cells[place] || []).join(', ')),
  }));
  const headers = top.map((row) => ({
    value: row.number,
    label: `Row ${row.number}`,
    detail: shortened(filledCells(row).join(', ')),
  }));
  const found = COLUMNS.flatMap((column) => {
    const place = places[column];
    return place === null ? [] : `${LABELS[column]}: ${nameOf(place)}`;
  });

  return (
    <>
      <ListRow
        title="Columns"
        detail={found.join(' · ') || 'None found'}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} size={28} />}
        onPress={() => setOpen(!isOpen)}
      />
      {(isOpen || places.name === null) && (
        <>
          <SelectField
            label="Headings"
            value={header?.number ?? 0}
            options={[{ value: 0, label: 'The list has none' }, ...headers]}
            onChange={chooseHeader}
          />
          {COLUMNS.map((column) => (
            <SelectField
              key={column}
              label={`${LABELS[column]} column`}
              value={places[column] ?? NO_PLACE}
              options={[{ value: NO_PLACE, label: 'Not in the list' }, ...columns]}
              error={column === 'name' && places.name === null ? 'Choose the column that has the names' : undefined}
              onChange={(place) => choosePlace(column, place === NO_PLACE ? null : place)}
            />
          ))}
        </>
      )}
    </>
  );
}
