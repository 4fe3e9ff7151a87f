import { copies } from './copies';
import type { TextStore } from './disk';
import { keptTwice } from './keptTwice';

// A browser has no keychain, and its tabs may be signed in to different accounts. So each tab keeps its own sign-in in
// `sessionStorage`, and a store's is also kept for the whole browser, for a new tab or a restart to begin with.

const browserWide = keptTwice(copies);

/** Where an admin's sign-in waits between its tab closing and the next one opening. An open tab shares it with none. */
const PARKED = 'storelog.parked';

interface SignIn {
  role?: string;
  login?: string;
  token?: string;
  ended?: boolean;
}

/** A row is redux-persist's: JSON whose fields are JSON. One that is absent or damaged holds no sign-in. */
function signInOf(row: string | null): SignIn {
  try {
    return JSON.parse(JSON.parse(row!).current) ?? {};
  } catch {
    return {};
  }
}

let own: { key: string; row: string } | undefined;

async function getItem(key: string): Promise<string | null> {
  const shared = await browserWide.getItem(key);
  const parked = localStorage.getItem(PARKED);
  localStorage.removeItem(PARKED);
  const row = sessionStorage.getItem(key) ?? (signInOf(shared).token ? shared : parked);
  // Another tab may have renewed the same account's sign-in.
  return signInOf(row).login === signInOf(shared).login ? shared : row;
}

async function setItem(key: string, row: string): Promise<void> {
  const { role, ended } = signInOf(row);
  const { token: lastToken } = signInOf(own?.row ?? row);
  own = { key, row };
  if (role || lastToken) sessionStorage.setItem(key, row);
  if (role === 'store') {
    if (!ended) await browserWide.setItem(key, row);
  } else if (lastToken && lastToken === signInOf(await browserWide.getItem(key)).token) {
    await (role ? browserWide.removeItem(key) : browserWide.setItem(key, row));
  }
}

addEventListener('pagehide', () => {
  if (own && signInOf(own.row).role === 'admin') localStorage.setItem(PARKED, own.row);
});

// When another store signs out in its tab, this tab's store is the one that a restart should find.
addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key !== own?.key || signInOf(newValue).token || signInOf(oldValue).login === signInOf(own.row).login) return;
  if (signInOf(own.row).role === 'store') void setItem(own.key, own.row);
});

export const secureStore: TextStore = { getItem, setItem, removeItem: (key) => setItem(key, '{}') };
