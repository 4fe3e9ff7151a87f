import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Txt } from './Txt';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ visible, title, onClose, children }: DialogProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          className="bg-black/70"
          contentContainerClassName="grow items-center justify-center p-4"
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-lg gap-4 rounded-sheet border border-hairline bg-card p-6">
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
