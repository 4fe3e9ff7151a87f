import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLOURS } from '../../theme/colours';
import { IconButton } from '../primitives/IconButton';
import { Txt } from '../primitives/Txt';

interface FormPageProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling form whose footer stays above the keyboard. */
export function FormPage({ title, onBack, action, footer, children }: FormPageProps): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: COLOURS.page }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="min-h-20 w-full max-w-form flex-row items-center gap-2 self-center px-4 py-2">
          {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
          <Txt variant="heading" role="heading" className="flex-1">
            {title}
          </Txt>
          {action}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-form gap-4 self-center p-4"
        >
          {children}
        </ScrollView>
        {footer ? (
          <View className="border-t border-divider">
            <View className="w-full max-w-form gap-2 self-center p-4">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
