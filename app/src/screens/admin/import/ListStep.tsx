import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { getRandomValues } from 'expo-crypto';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { isUnfinished } from '@storelog/domain/storeList/matching';
import { PASSWORD_BYTES, passwordFrom } from '@storelog/domain/storeList/passwords';
import { lacking, planImport } from '@storelog/domain/storeList/plan';
import { startRun, type Run } from '@storelog/domain/storeList/run';
import { emailAddress, LIMITS, line } from '@storelog/domain/wire/fields';
import { counted } from '@storelog/domain/wording';
import { DiscardDialog } from '../../../components/forms/DiscardDialog';
import { Field } from '../../../components/forms/Field';
import { Button } from '../../../components/primitives/Button';
import { ListPage } from '../../../components/primitives/ListPage';
import { Problem } from '../../../components/primitives/Problem';
import { Txt } from '../../../components/primitives/Txt';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { newId } from '../../../services/ids';
import { useKnownStoresQuery } from '../../../state/office/importApi';
import { ColumnFields } from './ColumnFields';
import { PlanFields } from './PlanFields';
import { planSummary, previewItems, type PreviewItem } from './previewItems';
import { PreviewLine } from './PreviewLine';
import type { Defaults, ImportForm } from './useImportForm';

const NO_PLAN = { stores: [], leftOut: [] };
const DEFAULT_RULES = { timeZone: line('Default time zone', LIMITS.name), notifyEmail: emailAddress('Default email') };

function newPassword(): string {
  return passwordFrom(getRandomValues(new Uint8Array(PASSWORD_BYTES)));
}

interface ListStepProps {
  form: ImportForm;
  onStart: (run: Run) => void;
}

/** The pasted list, the questions that it raises, and what will happen to each of its rows. */
export function ListStep({ form, onStart }: ListStepProps): ReactElement {
  const { text, setText, isReading, rows, list, defaults } = form;
  const { data: known, error } = useKnownStoresQuery(undefined, { refetchOnMountOrArgChange: true });
  const [choices, setChoices] = useState({ evenHandedOver: false, withoutNamesakes: false, asOtherStores: false });
  const { errors } = useFormState({ control: defaults.control });
  const guard = useBackGuard(text.trim() !== '');
  const preview = useRef<FlashListRef<PreviewItem>>(null);

  const plan = useMemo(() => (known ? planImport(list, known, choices) : NO_PLAN), [list, known, choices]);
  const items = useMemo(() => previewItems(plan), [plan]);
  const count = plan.stores.filter(({ step }) => step !== 'leave').length;
  const unfinished = known?.filter(isUnfinished).length ?? 0;
  const needed = (['timeZone', 'notifyEmail'] as const).filter((field) => lacking(plan, field).length > 0);
  const summary = planSummary(items);

  function start({ copyFrom, ...given }: Defaults): void {
    const faults = needed.flatMap((field) => {
      const [issue] = DEFAULT_RULES[field].safeParse(given[field]).error?.issues ?? [];
      return issue ? { field, message: issue.message } : [];
    });
    for (const { field, message } of faults) defaults.setError(field, { message });
    if (faults.length > 0) return preview.current?.scrollToTop();
    const { evenHandedOver } = choices;
    onStart(startRun(plan, { ...given, copyFrom: copyFrom || undefined, evenHandedOver, runId: newId() }, newPassword));
  }

  const header = (
    <View className="gap-4 pb-2">
      {unfinished > 0 && (
        <Txt role="status">
          An import did not finish, so nobody has the password of {counted(unfinished, 'store')}. Paste the same list
          again to finish it.
        </Txt>
      )}
      <Field
        label="Store list"
        hint="Paste the rows of a spreadsheet, or the text of a CSV file. Only the names are needed."
        multiline
        autoCapitalize="none"
        spellCheck={false}
        style={{ height: 140 }}
        value={text}
        onChangeText={setText}
        error={list.problem}
      />
      {rows.length > 0 && !list.problem && <ColumnFields form={form} />}
      <PlanFields control={defaults.control} plan={plan} choices={choices} onChoose={setChoices} />
    </View>
  );

  return (
    <ListPage title="Import stores" problem={error?.message}>
      <View className="flex-1">
        <FlashList
          ref={preview}
          ListHeaderComponent={header}
          data={items}
          keyExtractor={(item) => ('title' in item ? item.title : String(item.number))}
          getItemType={(item) => ('title' in item ? 'title' : 'row')}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <PreviewLine item={item} />}
        />
      </View>
      <View className="gap-2 border-t border-divider py-2">
        {summary !== '' && (
          <Txt tone="muted" role="status">
            {summary}
          </Txt>
        )}
        <Problem message={needed.map((field) => errors[field]?.message).find(Boolean)} />
        <Button
          label={count > 0 ? `Import ${counted(count, 'store')}` : 'Nothing to import'}
          disabled={count === 0 || isReading}
          onPress={() => void defaults.handleSubmit(start)()}
        />
      </View>
      <DiscardDialog guard={guard} />
    </ListPage>
  );
}
