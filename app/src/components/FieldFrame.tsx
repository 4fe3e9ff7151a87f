import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Problem } from './Problem';
import { Txt } from './Txt';

interface FieldFrameProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label, edge and error of a field whose value is picked. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-2">
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <View
        className={`min-h-14 justify-center rounded-field border bg-field ${error ? 'border-fault' : 'border-edge'}`}
      >
        {children}
      </View>
      <Problem message={error} />
    </View>
  );
}
