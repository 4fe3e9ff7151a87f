import { instantOf } from '@storelog/domain/time';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const TODAY = '2026-10-28';

configure({ asyncUtilTimeout: 20_000 });

/** A real server for this file's tests, at 09:30 in Perth. What it gives is filled in before the first of them. */
export function serveChain() {
  const chain = {} as Record<'url' | 'storeId' | 'password' | 'adminToken' | 'adminLogin' | 'adminPassword', string>;
  let server: ChildProcess;

  beforeAll(async () => {
    const realNow = Date.now;
    const shiftMs = instantOf('Australia/Perth', TODAY, '09:30') - realNow();
    Date.now = () => realNow() + shiftMs;
    server = fork(path.join(__dirname, 'serve.ts'), [String(shiftMs)], { execArgv: ['--import', 'tsx'] });
    Object.assign(chain, (await once(server, 'message'))[0]);
    process.env.EXPO_PUBLIC_API_URL = chain.url;
  });

  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });

  return chain;
}

export async function tap(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}

export async function fill(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export function pause(ms: number) {
  return act(() => new Promise((resolve) => setTimeout(resolve, ms)));
}

export async function gone(name: string | RegExp) {
  await waitFor(() => expect(screen.queryByRole('button', { name }) === null).toBe(true));
}

/** A sheet slides in and a chart is drawn only once the device has reported its sizes. */
export async function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 750, height: 600 } };
  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
  await act(async () => {
    for (const view of views) {
      view.onLayout?.({ nativeEvent, persist() {} });
      view.onContentSizeChange?.(750, 400);
    }
  });
  await pause(500);
}
