import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { LockedContext } from '../../hooks/LockedContext';
import { Txt } from './Txt';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ visible, title, onClose, children }: DialogProps): ReactElement | null {
  const locked = useContext(LockedContext);
  if (!visible || locked) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          className="bg-black/70"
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
      </KeyboardAvoidingView>
    </Modal>
  );
}
