import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafePadding } from '../../hooks/useSafePadding';

interface SafePageProps {
  /** Its ground. */
  className?: string;
  children: ReactNode;
}

/** Fills the window, and keeps its children clear of the notch, the system's bars and the keyboard. */
export function SafePage({ className = 'bg-page', children }: SafePageProps): ReactElement {
  return (
    <View className={`flex-1 ${className}`} style={useSafePadding()}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
