import { hide } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { Empty } from './Empty';

function wayBack({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const action = <Button label="Back to the start" onPress={resetErrorBoundary} />;
  const detail = `Saved records are safe on this device. ${error instanceof Error ? error.message : ''}`;
  return <Empty icon="error-outline" title="This screen stopped working" detail={detail} action={action} />;
}

interface CrashGuardProps {
  children: ReactNode;
}

export function CrashGuard({ children }: CrashGuardProps): ReactElement {
  return (
    <ErrorBoundary fallbackRender={wayBack} onError={() => hide()}>
      {children}
    </ErrorBoundary>
  );
}
