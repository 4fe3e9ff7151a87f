import { itemLine } from '@storelog/domain/attention/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { Problem } from '../../../components/primitives/Problem';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { choiceOf, useDayAttentionQuery } from '../../../state/office/attentionApi';
import { ItemStory } from '../attention/ItemStory';
import { ReviewDialog } from '../attention/ReviewDialog';
import type { Review } from '../attention/useReview';
import { VIEW_OF_KIND, type RecordView } from './recordItems';

interface DayReviewsProps {
  storeId: string;
  date: string;
  view: RecordView;
  review: Review;
  /** The page already says that a read failed. */
  hasProblem: boolean;
}

/** The day's items in Needs attention: each with its reviews, and a way to review one that is open. */
export function DayReviews({ storeId, date, view, review, hasProblem }: DayReviewsProps): ReactElement {
  const { isTablet } = useWindowSize();
  const { currentData, error } = useDayAttentionQuery({ storeId, date });
  const items = (currentData?.items ?? []).filter(({ kind }) => ['All', 'Trouble', VIEW_OF_KIND[kind]].includes(view));
  const reviewed = items.filter((item) => item.review).length;
  return (
    <View className="gap-2">
      {items.length > 0 && <GroupTitle title="Reviews" aside={`${reviewed} of ${items.length} reviewed`} />}
      {items.map((item) => (
        <View
          key={item.id}
          className={`gap-4 rounded-row border border-divider bg-card px-4 py-3 ${isTablet ? 'flex-row items-center' : ''}`}
        >
          <View className={isTablet ? 'flex-1' : ''}>
            <ItemStory item={item} />
          </View>
          {!item.review && (
            <Button
              kind="plain"
              label="Review"
              accessibilityLabel={`Review ${itemLine(item)}`}
              onPress={() => review.start([choiceOf(item)])}
            />
          )}
        </View>
      ))}
      {!hasProblem && <Problem message={error?.message} />}
      <ReviewDialog review={review} items={items} />
    </View>
  );
}
