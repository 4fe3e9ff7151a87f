import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLOURS } from '../../theme/colours';

interface LoadingProps {
  /** What a screen reader says. */
  label?: string;
}

/** Stands in the place of a page or list that has not come yet. */
export function Loading({ label = 'Loading' }: LoadingProps): ReactElement {
  return <ActivityIndicator aria-label={label} size="large" className="p-8" color={COLOURS.muted} />;
}
