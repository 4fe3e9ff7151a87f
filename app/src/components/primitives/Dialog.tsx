import { useContext, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Modal, ScrollView, View } from 'react-native';
import { LockedContext } from '../../hooks/LockedContext';
import { useBackStep } from '../../hooks/useBackStep';
import { SafePage } from './SafePage';
import { TapCover } from './TapCover';
import { Txt } from './Txt';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ visible, title, onClose, children }: DialogProps): ReactElement | null {
  const locked = useContext(LockedContext);
  useBackStep(visible ? onClose : null);
  if (!visible || locked) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <SafePage className="bg-black/70">
        <ScrollView
          contentContainerClassName="grow items-center justify-center p-4"
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-lg gap-4 rounded-sheet border border-divider bg-card p-6">
            <Txt variant="heading" role="heading">
              {title}
            </Txt>
            {children}
          </View>
        </ScrollView>
      </SafePage>
      <TapCover />
    </Modal>
  );
}
