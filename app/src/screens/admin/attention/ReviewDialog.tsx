import { needsReviewNote } from '@storelog/domain/attention/reviews';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DiscardDialog } from '../../../components/forms/DiscardDialog';
import { Field } from '../../../components/forms/Field';
import { Button } from '../../../components/primitives/Button';
import { Dialog } from '../../../components/primitives/Dialog';
import { Problem } from '../../../components/primitives/Problem';
import { Txt } from '../../../components/primitives/Txt';
import type { Choice } from '../../../state/office/attentionApi';
import { ItemStory } from './ItemStory';
import { placeOf } from './itemWords';
import { KindCounts } from './KindCounts';
import type { Review } from './useReview';

interface ReviewDialogProps {
  review: Review;
  /** The items that have been read, as they are now. */
  items: AttentionItem[];
  onSaved?: (reviewed: Choice[]) => void;
}

/** One note for one item or for many. A request cannot be called back, so there is no way out while one is under way. */
export function ReviewDialog({ review, items, onSaved }: ReviewDialogProps): ReactElement | null {
  const [asking, setAsking] = useState(false);
  if (!review.draft) return null;
  const { choices, note, noteError, problem, busy } = review.draft;
  const current = new Map(items.map((item) => [item.id, item]));
  const only = choices.length === 1 ? current.get(choices[0].id) : undefined;
  const grown = choices.filter(({ id, mark }) => (current.get(id)?.mark ?? mark) > mark).length;

  function leave(): void {
    if (busy) return;
    if (note.trim() === '') review.close();
    else setAsking(true);
  }

  function discard(): void {
    setAsking(false);
    review.close();
  }

  async function save(): Promise<void> {
    if (await review.save()) onSaved?.(choices);
  }

  return (
    <Dialog visible title={`Review ${counted(choices.length, 'item')}`} onClose={leave}>
      {only ? (
        <View className="gap-2">
          <Txt variant="label">{placeOf(only)}</Txt>
          <ItemStory item={only} />
        </View>
      ) : (
        <KindCounts choices={choices} />
      )}
      {grown > 0 && (
        <Txt role="status" tone="fault">
          {`More trouble has come since you chose ${only ? 'this, so it stays' : `these, so ${counted(grown, 'item stays', 'items stay')}`} open.`}
        </Txt>
      )}
      <Field
        multiline
        autoCorrect
        label="Note"
        placeholder={choices.some(needsReviewNote) ? 'What was done about it?' : 'Optional'}
        hint="It shows in the store’s records and report, and cannot be changed."
        value={note}
        error={noteError}
        readOnly={busy}
        onChangeText={review.type}
      />
      <Problem message={problem} />
      <View className="gap-2">
        <Button label="Mark reviewed" busy={busy} onPress={() => void save()} />
        <Button kind="plain" label="Cancel" disabled={busy} onPress={leave} />
      </View>
      <DiscardDialog guard={{ asking, stay: () => setAsking(false), discard }} />
    </Dialog>
  );
}
