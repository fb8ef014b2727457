import { startProcess } from '../create-test-phone';
import { SimulatedProcess } from './simulated-process';

/** Yields, for each call that `operation` makes, a phone that was restarted after `fault` at it. */
export async function* interruptAtEachCall(createPhone, operation, fault) {
  for (let callCount = 0; ; callCount++) {
    const phone = await createPhone();
    const appProcess = new SimulatedProcess(phone);
    const errors = await appProcess.runOperations([() => operation(appProcess)], {
      ...fault,
      callCount,
    });
    yield startProcess(phone);
    if (!appProcess.isKilled && errors.length === 0) {
      return;
    }
  }
}
