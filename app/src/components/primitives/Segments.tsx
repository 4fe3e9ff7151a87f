import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SegmentsProps<Choice extends string> {
  choices: readonly Choice[];
  chosen: Choice;
  labelOf?: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** One of a few views. On a narrow screen they wrap, so that none is out of sight. */
export function Segments<Choice extends string>(props: SegmentsProps<Choice>): ReactElement {
  const { choices, chosen, labelOf = String, onChoose } = props;
  return (
    <View className="flex-row flex-wrap rounded-sheet bg-field">
      {choices.map((choice) => {
        const selected = choice === chosen;
        return (
          <Tappable
            key={choice}
            accessibilityState={{ selected }}
            aria-pressed={selected}
            onPress={() => onChoose(choice)}
            className={`min-h-14 min-w-16 max-w-full grow items-center justify-center rounded-full border-4 border-field px-2 active:opacity-70 ${selected ? 'bg-action' : ''}`}
          >
            <Txt variant="label" tone={selected ? 'onaction' : 'muted'}>
              {labelOf(choice)}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}
