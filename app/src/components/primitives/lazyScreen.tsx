import { SECOND } from '@storelog/domain/time';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Button } from './Button';
import { Empty } from './Empty';
import { ListPage } from './ListPage';

const PRELOAD_AFTER = 5 * SECOND;

interface Preloadable {
  /** Resolves with whether the code has come. */
  preload(): Promise<boolean>;
}

/**
 * A screen whose code is left out of the web build's first JavaScript. React's `lazy` would hold a failure until the
 * app restarts, and keeps its fallback up for 300 ms however soon the code comes.
 */
export function lazyScreen<Props extends object>(
  title: string,
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & Preloadable {
  let loaded: { Screen: ComponentType<Props> } | undefined;

  async function preload(): Promise<boolean> {
    loaded ??= await load().then(
      (Screen) => ({ Screen }),
      () => undefined,
    );
    return loaded !== undefined;
  }

  function Lazy(props: Props): ReactElement {
    const [code, setCode] = useState(loaded);
    const [hasFailed, setFailed] = useState(false);
    useEffect(() => {
      if (!code && !hasFailed) void preload().then((came) => (came ? setCode(loaded) : setFailed(true)));
    }, [code, hasFailed]);

    if (code) return <code.Screen {...props} />;
    const detail = 'Your records are safe. Connect to the internet to see it.';
    const action = <Button label="Try again" kind="plain" onPress={() => setFailed(false)} />;
    return (
      <ListPage wide title={title}>
        {hasFailed && (
          <Empty icon="cloud-off" title="This screen could not be loaded" detail={detail} action={action} />
        )}
      </ListPage>
    );
  }

  return Object.assign(Lazy, { preload });
}

/** Fetches a screen's code once start-up is over: a new release takes it from the server and the offline cache. */
export function usePreload({ preload }: Preloadable): void {
  useEffect(() => {
    const waiting = setTimeout(preload, PRELOAD_AFTER);
    return () => clearTimeout(waiting);
  }, [preload]);
}
