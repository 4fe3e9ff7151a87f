import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { visitSearchBody } from '@storelog/domain/wire/visitorSearch';
import { Field } from '../../../components/forms/Field';
import { Button } from '../../../components/primitives/Button';
import { Empty } from '../../../components/primitives/Empty';
import { ListPage } from '../../../components/primitives/ListPage';
import { Problem } from '../../../components/primitives/Problem';
import { FORGETFUL_INPUT } from '../../visitors/forgetfulInput';
import { FoundVisits } from './FoundVisits';

export function FindVisitorScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [search, setSearch] = useState({ text: '', asked: 0 });

  function find(): void {
    const { data, error } = visitSearchBody.safeParse({ text: typed });
    setProblem(error?.issues[0].message);
    setSearch({ text: data?.text ?? '', asked: search.asked + 1 });
    if (data) Keyboard.dismiss();
  }

  return (
    <ListPage title="Find a visitor">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Field
            {...FORGETFUL_INPUT}
            hideLabel
            label="Name, company, phone or email"
            placeholder="Name or other detail"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={find}
            returnKeyType="search"
            autoCapitalize="none"
          />
        </View>
        <Button kind="plain" label="Find" onPress={find} />
      </View>
      <Problem message={problem} />
      {search.text ? (
        <FoundVisits key={search.asked} search={search} />
      ) : (
        <Empty icon="person-search" title="Search every store" detail="Type a name, company, phone or email." />
      )}
    </ListPage>
  );
}
