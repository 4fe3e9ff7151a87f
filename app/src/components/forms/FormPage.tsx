import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { IconButton } from '../primitives/IconButton';
import { SafePage } from '../primitives/SafePage';
import { Txt } from '../primitives/Txt';

interface FormPageProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling form whose footer stays above the keyboard. */
export function FormPage({ title, onBack, action, footer, scrollRef, children }: FormPageProps): ReactElement {
  const { isShort } = useWindowSize();
  return (
    <SafePage>
      <View
        className={`w-full max-w-form flex-row items-center gap-2 self-center px-4 ${isShort ? 'min-h-14' : 'min-h-20 py-2'}`}
      >
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <Txt variant="heading" role="heading" className="flex-1">
          {title}
        </Txt>
        {action}
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-form gap-4 self-center p-4"
      >
        {children}
      </ScrollView>
      {footer ? (
        <View className="border-t border-divider">
          <View className={`w-full max-w-form gap-2 self-center px-4 ${isShort ? 'py-2' : 'py-4'}`}>{footer}</View>
        </View>
      ) : null}
    </SafePage>
  );
}
