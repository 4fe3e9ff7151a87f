import { SECOND } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import { counted } from '@storelog/domain/wording';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { SafePage } from '../../components/primitives/SafePage';
import { Txt } from '../../components/primitives/Txt';
import { useIdle } from '../../hooks/useIdle';
import { useWindowSize } from '../../hooks/useWindowSize';
import { tint } from '../../theme/colours';

interface SignInConfirmationProps {
  visit: VisitPublic;
  onDone: () => void;
}

const SHOWN_MS = 10 * SECOND;

export function SignInConfirmation({ visit, onDone }: SignInConfirmationProps): ReactElement {
  const remainingMs = SHOWN_MS - useIdle(SHOWN_MS).idleMs;
  const { isShort } = useWindowSize();

  useEffect(() => {
    if (remainingMs <= 0) onDone();
  }, [remainingMs, onDone]);

  return (
    <SafePage>
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-2">
        <View className={`w-full max-w-form items-center ${isShort ? 'gap-3' : 'gap-6'}`}>
          {!isShort && (
            <View
              className="h-24 w-24 items-center justify-center rounded-full"
              style={{ backgroundColor: tint('done') }}
            >
              <Icon name="check" size={56} tone="done" />
            </View>
          )}
          <View className="w-full gap-2" role="alert">
            <Txt variant="title" role="heading" className="text-center">
              You are signed in
            </Txt>
            <Txt variant="row" className="text-center">
              {visit.name}
            </Txt>
            <Txt tone="muted" className="text-center">
              Please check out when you leave.
            </Txt>
          </View>
          {visit.cardExpired && (
            <View
              className="max-w-full flex-row items-center gap-4 rounded-card p-6"
              style={{ backgroundColor: tint('fault') }}
              role="alert"
            >
              <Icon name="warning" size={32} tone="fault" />
              <View className="shrink gap-1">
                <Txt variant="row" tone="fault">
                  Card expired
                </Txt>
                <Txt>See the manager before you start work.</Txt>
              </View>
            </View>
          )}
          <Button label="Done" className="w-60" onPress={onDone} />
          <Txt variant="small" tone="muted">
            Closing in {counted(Math.ceil(remainingMs / SECOND), 'second')}
          </Txt>
        </View>
      </ScrollView>
    </SafePage>
  );
}
