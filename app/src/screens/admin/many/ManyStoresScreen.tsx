import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { ListPage } from '../../../components/primitives/ListPage';
import { ListRow } from '../../../components/primitives/ListRow';
import { useToasts } from '../../../hooks/useToasts';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { COLOURS } from '../../../theme/colours';
import { ConfirmDialog } from '../ConfirmDialog';
import { storeNames } from './manyWords';
import type { Proposal } from './proposal';
import { useProposals } from './useProposals';

const STATUS_CHANGES = [
  {
    verb: 'Open',
    icon: 'play-circle-outline',
    detail: 'Checks and cleaning start to fall due',
    effect: 'Checks fall due from the next check time, and cleaning from the first day that a store is open at noon.',
  },
  {
    verb: 'Close',
    icon: 'pause-circle-outline',
    detail: 'Nothing falls due until you open them',
    effect: 'No more checks fall due until you open them again. Their records are kept.',
  },
] as const;

/** What can be done to the chosen stores. Each step comes back here, so one choice serves for several. */
export function ManyStoresScreen({ navigation, route }: AdminScreenProps<'ManyStores'>): ReactElement {
  const { storeIds } = route.params;
  const { data: stores } = useStoresQuery();
  const { toChange } = useProposals();
  const toasts = useToasts();
  const [counting, setCounting] = useState<string>();
  const [proposal, setProposal] = useState<Proposal>();
  const [problem, setProblem] = useState<string>();

  async function propose({ verb, effect }: (typeof STATUS_CHANGES)[number]): Promise<void> {
    const body = { ids: storeIds, set: { active: verb === 'Open' } };
    setProblem(undefined);
    setCounting(verb);
    try {
      const proposed = await toChange({ list: 'stores', body }, effect, verb);
      if (!proposed.confirmation) toasts.show(await proposed.carryOut());
      else if (navigation.isFocused()) setProposal(proposed);
    } catch (fault) {
      setProblem((fault as Error).message);
    }
    setCounting(undefined);
  }

  return (
    <ListPage
      title={`Change ${counted(storeIds.length, 'store')}`}
      subtitle={stores && storeNames(storeIds, stores)}
      problem={problem}
    >
      <ScrollView contentContainerClassName="gap-2 pb-8">
        <ListRow
          icon="kitchen"
          title="Add a unit"
          detail="To change many units, edit one of them"
          onPress={() => navigation.navigate('UnitForm', { storeIds })}
        />
        <ListRow
          icon="cleaning-services"
          title="Add a cleaning task"
          detail="To change many tasks, edit one of them"
          onPress={() => navigation.navigate('TaskForm', { storeIds })}
        />
        <ListRow
          icon="schedule"
          title="Set opening hours"
          detail="The same week for each store"
          onPress={() => navigation.navigate('ManyHours', { storeIds })}
        />
        <ListRow
          icon="event-busy"
          title="Add or remove closed dates"
          detail="Each store keeps its other dates"
          onPress={() => navigation.navigate('ManyDates', { storeIds })}
        />
        {STATUS_CHANGES.map((change) => (
          <ListRow
            key={change.verb}
            icon={change.icon}
            title={`${change.verb} stores`}
            detail={change.detail}
            trailing={counting === change.verb && <ActivityIndicator aria-label="Counting" color={COLOURS.muted} />}
            onPress={() => counting || void propose(change)}
          />
        ))}
      </ScrollView>
      {proposal?.confirmation && (
        <ConfirmDialog
          {...proposal.confirmation}
          onConfirm={() => proposal.carryOut().then(toasts.show)}
          onClose={() => setProposal(undefined)}
        />
      )}
    </ListPage>
  );
}
