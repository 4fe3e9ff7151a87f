import type { Context } from '../context';
import type { Gate } from '../http/app';
import { Refusal } from '../http/Refusal';
import { admitAdmin } from './adminLock';
import { callerLookup } from './sessions';

export function gateFor(context: Context): Gate {
  const identify = callerLookup(context);
  return async ({ url, access }, authorization) => {
    const caller = await identify(authorization);
    if (!caller) throw Refusal.signedOut();
    if (caller.role === 'admin' && !url.startsWith('/auth/')) await admitAdmin(context, caller);
    if (access !== 'signed_in' && access !== caller.role) {
      throw new Refusal('forbidden', `Only ${access === 'admin' ? 'head office' : 'a store'} can do that.`);
    }
    return caller;
  };
}
