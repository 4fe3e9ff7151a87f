import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMMAND_LINE, type Change } from '@storelog/domain/wire/changes';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import { changeText } from './changeText';

interface ChangeRowProps {
  change: Change;
  /** Its store or stores, unless the page or the change itself says. */
  where?: string;
  when: string;
}

export function ChangeRow({ change, where, when }: ChangeRowProps): ReactElement {
  const who = change.by === COMMAND_LINE ? 'The server’s command line' : change.by;
  const oldMethod = change.before?.method;
  return (
    <View className="pb-2">
      <ListRow title={changeText(change)} detail={where ? `${where} · ${who}` : who}>
        <Txt variant="small" tone="muted">
          {when}
        </Txt>
        {oldMethod !== undefined && (
          <Txt variant="small" tone="muted" selectable>
            {`It was: ${oldMethod}`}
          </Txt>
        )}
      </ListRow>
    </View>
  );
}
