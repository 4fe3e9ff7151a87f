import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import { titleHostOf } from '../home/HomeFrame';
import type { JustDone } from './useTaskToasts';

interface UndoToastProps {
  done: JustDone;
  onUndo: (done: JustDone) => void;
}

/** It lies over the store's name, the one place that never holds a control, so no tap meant for another lands on Undo. */
export function UndoToast({ done, onUndo }: UndoToastProps): ReactElement {
  const { isTablet, isShort } = useWindowSize();
  const roomy = isTablet && !isShort;
  return (
    <Portal hostName={titleHostOf('cleaning')}>
      <View className="absolute inset-0 flex-row overflow-hidden rounded-row bg-ink">
        <View role="status" aria-live="polite" className={`min-w-0 flex-1 justify-center ${roomy ? 'px-5' : 'px-3'}`}>
          <Txt
            variant={roomy ? 'label' : 'small'}
            tone="onaction"
            numberOfLines={1}
          >{`${done.taskPeriod.taskName} `}</Txt>
          <Txt variant={roomy ? 'body' : 'small'} tone="onaction" numberOfLines={1}>{`marked done${done.forDay}`}</Txt>
        </View>
        <Tappable
          aria-label="Undo"
          onPress={() => onUndo(done)}
          className={`flex-row items-center gap-2 border-l border-muted bg-action active:opacity-70 ${roomy ? 'px-6' : 'px-4'}`}
        >
          {roomy && <Icon name="undo" tone="onaction" />}
          <Txt variant="label" tone="onaction">
            Undo
          </Txt>
        </Tappable>
      </View>
    </Portal>
  );
}
