import type { Device } from '../device';
import { PRIVATE, type World } from '../world';

/** A visitor's details may be left nowhere but in the database. */
export function auditPrivacy({ chain }: World, devices: Device[]) {
  const places = devices.map(({ app, disk, durable, secureStore }, index) => [
    `tablet ${index + 1}`,
    disk.text() + durable.text() + secureStore.text() + JSON.stringify(app.store.getState()),
  ]);
  places.push(['the log', chain.logs.join()], ['an email', chain.mail.messages.map(({ text }) => text).join()]);
  return places
    .filter(([, text]) => Object.values(PRIVATE).some((mark) => text.includes(mark)))
    .map(([place]) => `Private detail left: in ${place}`);
}
