import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { IconButton } from './IconButton';
import { Loading } from './Loading';
import { Problem } from './Problem';
import { SafePage } from './SafePage';
import { Txt } from './Txt';

interface ListPageProps {
  title: string;
  subtitle?: string;
  /** The first page has nowhere to go back to. */
  first?: boolean;
  /** For a page that holds a grid. */
  wide?: boolean;
  action?: ReactNode;
  problem?: string;
  /** Falsy until the page's data has come. */
  children?: ReactNode;
}

/** A full screen with a title and a way back. Its children bring their own scrolling. */
export function ListPage({ title, subtitle, first, wide, action, problem, children }: ListPageProps): ReactElement {
  const navigation = useNavigation();
  const { isShort } = useWindowSize();
  return (
    <SafePage>
      <View className={`w-full flex-1 gap-2 self-center px-4 ${wide ? 'max-w-today' : 'max-w-list'}`}>
        <View className={`flex-row items-center gap-2 ${isShort ? 'pt-2' : 'min-h-20 py-2'}`}>
          {!first && <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
          <View className="flex-1">
            <Txt variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Txt>
            {subtitle !== undefined && (
              <Txt variant="small" tone="muted" numberOfLines={1}>
                {subtitle}
              </Txt>
            )}
          </View>
          {action}
        </View>
        <Problem message={problem} />
        {children || (!problem && <Loading />)}
      </View>
    </SafePage>
  );
}
