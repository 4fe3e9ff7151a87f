import { SECOND } from '@storelog/domain/time';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { SafePage } from '../../components/primitives/SafePage';
import { Txt } from '../../components/primitives/Txt';

interface IdleWarningProps {
  remainingMs: number;
  onStay: () => void;
  onLeave: () => void;
}

/** Takes the form's place, which closes any open picker. As a dialog it would not show above one on iOS. */
export function IdleWarning({ remainingMs, onStay, onLeave }: IdleWarningProps): ReactElement {
  return (
    <SafePage>
      <ScrollView contentContainerClassName="grow items-center justify-center p-6">
        <View className="w-full max-w-md gap-4">
          <View role="alert" className="gap-2 pb-2">
            <Txt variant="title" role="heading" className="text-center">
              Are you still there?
            </Txt>
            <Txt tone="muted" className="text-center">
              To keep them private, your contact details, card and signature have been cleared.
            </Txt>
          </View>
          <Button label="I am still here" onPress={onStay} />
          <Button kind="plain" label="Close" onPress={onLeave} />
          <Txt variant="small" tone="muted" className="text-center">
            Closing in {counted(Math.ceil(remainingMs / SECOND), 'second')}
          </Txt>
        </View>
      </ScrollView>
    </SafePage>
  );
}
