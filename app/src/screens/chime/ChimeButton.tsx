import { useSyncExternalStore, type ReactElement } from 'react';
import { IconButton } from '../../components/primitives/IconButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useToasts } from '../../hooks/useToasts';
import { canSound, playChime, watchCanSound } from '../../services/speaker';
import { chimeMuted, selectChimeMemory } from '../../state/chime';

interface ChimeButtonProps {
  today: string;
}

/** The bell is crossed out whenever the tablet would stay silent: when muted, and in a browser that nobody has tapped. */
export function ChimeButton({ today }: ChimeButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const toasts = useToasts();
  const muted = useAppSelector((state) => selectChimeMemory(state).mutedOn === today);
  const allowed = useSyncExternalStore(watchCanSound, canSound);

  function mute(): void {
    dispatch(chimeMuted(today));
    toasts.show('Chime muted until tomorrow');
  }

  function unmute(): void {
    dispatch(chimeMuted(null));
    toasts.show('Chime on');
    // Staff hear at once if the volume is down.
    playChime();
  }

  if (muted || !allowed) return <IconButton icon="notifications-off" label="Unmute the chime" onPress={unmute} />;
  return <IconButton icon="notifications-none" label="Mute the chime until tomorrow" onPress={mute} />;
}
