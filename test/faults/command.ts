import type { FakePhone } from '../../dev/fakes/create-fake-phone';
import type { TelephonyEvent } from '../../src/services/event-queue';
import type { Services } from '../../src/services/services';
import type { InboxModel } from './inbox-model';

/** `phone` is the simulated device, which faults do not affect. `services` is the app's process. */
export type Context = {
  phone: FakePhone;
  services: Services;
  model: InboxModel;
  pastEvents: TelephonyEvent[];
};

/** `choice` is a random number from which a command derives its parameters. */
export type Command = (context: Context, choice: number) => Promise<unknown>;

export function selectItem<Item>(items: Item[], choice: number) {
  return items[choice % items.length]!;
}
