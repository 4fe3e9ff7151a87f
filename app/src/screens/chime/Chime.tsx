import { chimeAt } from '@storelog/domain/chime';
import { MINUTE, SECOND } from '@storelog/domain/time';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useToasts } from '../../hooks/useToasts';
import { useUnlogged } from '../../hooks/useUnlogged';
import { playChime } from '../../services/speaker';
import { chimeRemembered, selectChimeMemory } from '../../state/chime';
import { dueWords } from './dueWords';

/** A tablet that comes late to a moment has been asleep or off, and has yet to hear what the others logged. */
const TIME_TO_CATCH_UP = 5 * SECOND;

interface ChimeProps {
  /** The screen in front does not say what is due, so a toast has to. */
  withToast: boolean;
}

/** Sounds the chime, whichever screen is open. */
export function Chime({ withToast }: ChimeProps): null {
  const dispatch = useAppDispatch();
  const toasts = useToasts();
  const unlogged = useUnlogged();
  const memory = useAppSelector(selectChimeMemory);
  // Nobody is there to hear of a recheck, so it has its turn as the store opens.
  const toSound = unlogged?.closed ? { ...unlogged, rechecks: [] } : unlogged;
  const turn = toSound && chimeAt(toSound.now, toSound.today, toSound, memory);
  const hasNews = turn !== null && !isEqual(turn.memory, memory);
  const isLate = turn?.sounds.some((moment) => unlogged!.now - moment >= MINUTE);

  const takeTurn = useEffectEvent(() => {
    if (!unlogged || !turn) return;
    dispatch(chimeRemembered(turn.memory));
    if (turn.sounds.length === 0) return;
    playChime();
    const { title, detail } = dueWords(unlogged);
    if (withToast) toasts.show(`${title}. ${detail}`);
  });

  useEffect(() => {
    if (!hasNews) return;
    const waiting = setTimeout(() => takeTurn(), isLate ? TIME_TO_CATCH_UP : 0);
    return () => clearTimeout(waiting);
  }, [hasNews, isLate, memory]);

  return null;
}
