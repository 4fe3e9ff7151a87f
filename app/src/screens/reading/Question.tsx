import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Field } from '../../components/forms/Field';
import { Chip } from '../../components/primitives/Chip';
import { ListRow } from '../../components/primitives/ListRow';
import { Txt } from '../../components/primitives/Txt';
import { hasAction, toggleAction } from './commonActions';

/** Ends a row in place of its arrow, which would promise another step. */
export const SAVES_AT_ONCE = (
  <Txt variant="label" tone="muted">
    Save
  </Txt>
);

interface QuestionProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  label: string;
  answers: string[];
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  /** Given this, each answer is whole: a tap adds it to what was typed and finishes. */
  onAnswered?: (text: string) => void;
}

/** One-tap answers, over a field for the person's own words. */
export function Question(props: QuestionProps): ReactElement {
  const { title, label, answers, value, error, onChange, onAnswered, onLayout } = props;
  return (
    <View className="gap-4" onLayout={onLayout}>
      <Txt variant="heading" role="heading">
        {title}
      </Txt>
      <View className={onAnswered ? 'gap-2' : 'flex-row flex-wrap gap-2'}>
        {answers.map((answer) => {
          const [isGiven, toggled] = [hasAction(value, answer), toggleAction(value, answer)];
          return onAnswered ? (
            <ListRow
              key={answer}
              title={answer}
              accessibilityLabel={answer}
              trailing={SAVES_AT_ONCE}
              onPress={() => onAnswered(isGiven ? value : toggled)}
            />
          ) : (
            <Chip key={answer} label={answer} selected={isGiven} onPress={() => onChange(toggled)} />
          );
        })}
      </View>
      <Field
        label={label}
        placeholder="Tap an answer above, or type your own"
        multiline
        value={value}
        error={error}
        onChangeText={onChange}
      />
    </View>
  );
}
