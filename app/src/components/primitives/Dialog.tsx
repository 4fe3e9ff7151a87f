import { useContext, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafePadding } from '../../hooks/useSafePadding';
import { LockedContext } from '../../hooks/LockedContext';
import { useBackStep } from '../../hooks/useBackStep';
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
  const safePadding = useSafePadding();
  useBackStep(visible ? onClose : null);
  if (!visible || locked) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-black/70" style={safePadding}>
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
        </View>
      </KeyboardAvoidingView>
      <TapCover />
    </Modal>
  );
}
