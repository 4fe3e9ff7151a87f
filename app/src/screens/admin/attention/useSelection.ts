import type { AttentionItem } from '@storelog/domain/wire/attention';
import { useState } from 'react';
import { choiceOf, useChooseRestMutation, type AttentionFilter, type Choice } from '../../../state/office/attentionApi';

export interface Selection {
  /** By id. */
  chosen: Map<string, Choice>;
  /** While it reads the items that the list has not. */
  busy: boolean;
  problem?: string;
  toggle(item: AttentionItem): void;
  /** These, and every item that matches from `after` on. */
  chooseAll(shown: AttentionItem[], after: string | null): Promise<void>;
  remove(items: { id: string }[]): void;
  clear(): void;
}

interface Chosen {
  filter: AttentionFilter;
  chosen: Map<string, Choice>;
  /** The read of further items that is to be added when it ends. */
  reading?: Promise<unknown>;
  problem?: string;
}

function byId(choices: Choice[]): Map<string, Choice> {
  return new Map(choices.map((choice) => [choice.id, choice]));
}

/** What is ticked, each item as it was then. Another filter starts with nothing, so nothing chosen is out of sight. */
export function useSelection(filter: AttentionFilter): Selection {
  const [state, setState] = useState<Chosen>({ filter, chosen: new Map() });
  const clear = (): void => setState({ filter, chosen: new Map() });
  if (state.filter !== filter) clear();
  const [chooseRest] = useChooseRestMutation();

  function change(edit: (chosen: Map<string, Choice>) => void): void {
    setState((before) => {
      const chosen = new Map(before.chosen);
      edit(chosen);
      return { ...before, chosen, problem: undefined };
    });
  }

  async function chooseAll(shown: AttentionItem[], after: string | null): Promise<void> {
    const reading = after === null ? undefined : chooseRest({ ...filter, after });
    setState({ filter, chosen: byId(shown.map(choiceOf)), reading });
    if (!reading) return;
    const { data = [], error } = await reading;
    const shownIds = new Set(shown.map(({ id }) => id));
    const rest = data.filter(({ id }) => !shownIds.has(id));
    setState((latest) => {
      if (latest.reading !== reading) return latest;
      // Some of them, after Select all, would be taken for all.
      if (error) return { filter, chosen: new Map(), problem: error.message };
      return { filter, chosen: byId([...rest, ...latest.chosen.values()]) };
    });
  }

  return {
    chosen: state.chosen,
    busy: state.reading !== undefined,
    problem: state.problem,
    toggle: (item) => change((chosen) => chosen.delete(item.id) || chosen.set(item.id, choiceOf(item))),
    remove: (items) => change((chosen) => items.forEach(({ id }) => chosen.delete(id))),
    clear,
    chooseAll,
  };
}
