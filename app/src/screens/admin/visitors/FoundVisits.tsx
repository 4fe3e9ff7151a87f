import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@storelog/domain/wording';
import { Button } from '../../../components/primitives/Button';
import { Empty } from '../../../components/primitives/Empty';
import { Loading } from '../../../components/primitives/Loading';
import { Problem } from '../../../components/primitives/Problem';
import { Txt } from '../../../components/primitives/Txt';
import { useEraseVisitorsMutation, useFoundVisitsQuery } from '../../../state/office/visitorsApi';
import { ConfirmDialog } from '../ConfirmDialog';
import { SelectAll } from '../SelectAll';
import { ERASURE } from './erasure';
import { FoundVisitRow } from './FoundVisitRow';

interface FoundVisitsProps {
  /** Give each search a list of its own, so that nothing stays ticked out of sight. */
  search: { text: string; asked: number };
}

export function FoundVisits({ search }: FoundVisitsProps): ReactElement {
  const { data: visits, error } = useFoundVisitsQuery(search);
  const [eraseVisitors] = useEraseVisitorsMutation();
  const [ticked, setTicked] = useState<string[]>([]);
  /** What the question is about stays as it was asked, whatever the list does behind it. */
  const [asking, setAsking] = useState<string[]>();
  const [erased, setErased] = useState(0);

  const listed = visits?.map(({ id }) => id) ?? [];
  const chosen = listed.filter((id) => ticked.includes(id));
  const more = visits?.at(-1)?.more;
  const allWords = more ? `Select these ${listed.length}` : `Select all ${listed.length}`;
  const words = chosen.length > 0 ? `${chosen.length} selected` : allWords;

  function toggle(id: string): void {
    setTicked(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  }

  async function erase(ids: string[]): Promise<void> {
    await eraseVisitors(ids).unwrap();
    setErased(erased + ids.length);
  }

  const left = counted(listed.length + (more ?? 0), 'visit');
  const tally = erased > 0 ? `Erased ${counted(erased, 'visit')}. ${left} left.` : `Found ${left}.`;
  const rest = more ? ` Only the newest ${listed.length} are listed. Add a word, or erase these to see the rest.` : '';
  const loading = error ? null : <Loading />;
  const empty =
    erased > 0 ? (
      <Empty icon="check" title={`Erased ${counted(erased, 'visit')}`} detail="No others match this search." />
    ) : (
      <Empty icon="search-off" title="No visits match" detail="Try fewer words, or their phone or email." />
    );

  return (
    <View className="flex-1 gap-2 pb-2">
      <Problem message={error?.message} />
      {listed.length > 0 && (
        <Txt role="status" tone={more ? 'ink' : 'muted'} className="px-1">
          {tally + rest}
        </Txt>
      )}
      <FlashList
        data={visits}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={visits ? empty : loading}
        renderItem={({ item }) => (
          <FoundVisitRow visit={item} selected={chosen.includes(item.id)} onToggle={() => toggle(item.id)} />
        )}
      />
      {listed.length > 0 && (
        <View className="flex-row items-center justify-between gap-2">
          <SelectAll
            label={words}
            ticked={chosen.length}
            total={listed.length}
            onPress={() => setTicked(chosen.length > 0 ? [] : listed)}
          />
          <Button
            kind="danger"
            label="Erase"
            accessibilityLabel="Erase selected"
            disabled={chosen.length === 0}
            onPress={() => setAsking(chosen)}
          />
        </View>
      )}
      {asking && (
        <ConfirmDialog
          {...ERASURE}
          title={`Erase the data of ${counted(asking.length, 'visit')}?`}
          onConfirm={() => erase(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </View>
  );
}
