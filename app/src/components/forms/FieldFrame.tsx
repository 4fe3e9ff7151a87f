import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Problem } from '../primitives/Problem';
import { Txt } from '../primitives/Txt';

interface FieldFrameProps {
  label: string | null;
  error?: string | null;
  hint?: string;
  children: ReactNode;
}

/** The label, edge, hint and error of any field, typed or picked. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-2">
      {label ? (
        <Txt variant="label" tone="muted">
          {label}
        </Txt>
      ) : null}
      <View
        className={`min-h-14 justify-center rounded-field border bg-field ${error ? 'border-fault' : 'border-edge'}`}
      >
        {children}
      </View>
      {hint && !error ? (
        <Txt variant="small" tone="hint">
          {hint}
        </Txt>
      ) : null}
      <Problem message={error} />
    </View>
  );
}
