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
  busy: boolean;
  problem?: string;
}

const NONE = { chosen: new Map<string, Choice>(), busy: false };

/** What is ticked, each item as it was then. Another filter starts with nothing, so nothing chosen is out of sight. */
export function useSelection(filter: AttentionFilter): Selection {
  const [state, setState] = useState<Chosen>({ filter, ...NONE });
  if (state.filter !== filter) setState({ filter, ...NONE });
  const [chooseRest] = useChooseRestMutation();

  function change(edit: (chosen: Map<string, Choice>) => void): void {
    setState((before) => {
      const chosen = new Map(before.chosen);
      edit(chosen);
      return { filter, chosen, busy: false };
    });
  }

  return {
    ...state,
    toggle: (item) => change((chosen) => chosen.delete(item.id) || chosen.set(item.id, choiceOf(item))),
    remove: (items) => change((chosen) => items.forEach(({ id }) => chosen.delete(id))),
    clear: () => setState({ filter, ...NONE }),
    async chooseAll(shown, after) {
      const asked = { filter, ...NONE, busy: true };
      setState(asked);
      const rest = after === null ? { data: [] } : await chooseRest({ ...filter, after });
      const choices = rest.data ? [...rest.data, ...shown.map(choiceOf)] : [];
      const chosen = new Map(choices.map((choice) => [choice.id, choice]));
      const problem = 'error' in rest ? rest.error?.message : undefined;
      // Anything that the admin has done since then stands.
      setState((latest) => (latest === asked ? { filter, chosen, busy: false, problem } : latest));
    },
  };
}
