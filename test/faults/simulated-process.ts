import { mapValues } from 'es-toolkit';

import type { FakePhone } from '../../dev/fakes/create-fake-phone';
import { openServices, type PlatformServices, type Services } from '../../src/services/services';

export type Fault =
  | { type: 'none' }
  /** `callCount` service and database calls complete first. */
  | { type: 'kill'; callCount: number; isAfterEffect: boolean }
  | { type: 'fullDisk'; callCount: number };

const NO_FAULT: Fault = { type: 'none' };

const SYNCHRONOUS_METHOD_PATTERN =
  /^(subscribe|isActive|getTimeMs|getUptimeMs|getCountryCode|createUniqueName|listLanguageTags)$/;
const DISK_WRITE_PATTERN =
  /^\s*(insert|update|delete|commit|setSendState|setRead|writeBytes|openWriter|copyFile)/i;

/** One process of the app, whose every service and database call can be its last or can fail. */
export class SimulatedProcess {
  readonly platformServices: PlatformServices;
  services!: Services;
  isKilled = false;
  private fault = NO_FAULT;
  private callCount = 0;
  private readonly kill = Promise.withResolvers<void>();

  constructor(phone: FakePhone) {
    const services = mapValues(phone, (service) => this.interceptService(service));
    const openConnection = async () => {
      const executeSql = await services.databaseFile.openConnection();
      return (sql, ...parameters) => this.runCall(sql, () => executeSql(sql, ...parameters));
    };
    this.platformServices = {
      ...services,
      databaseFile: { ...services.databaseFile, openConnection },
    };
  }

  /** Starts a second process when `fault` keeps the first from opening the database. */
  static async start(phone: FakePhone, fault: Fault = NO_FAULT) {
    const process = new SimulatedProcess(phone);
    const [error] = await process.runOperations([() => process.loadServices()], fault);
    if (error !== undefined && fault.type !== 'fullDisk') {
      throw error;
    }
    return process.services === undefined ? SimulatedProcess.start(phone) : process;
  }

  async loadServices() {
    this.services = await openServices(this.platformServices);
    return this.services;
  }

  /** Resolves to the errors of `operations` when they have settled, or to none after a kill. */
  async runOperations(operations: ((services: Services) => Promise<unknown>)[], fault: Fault) {
    this.fault = fault;
    this.callCount = 0;
    const results = await Promise.race([
      Promise.allSettled(operations.map((operation) => operation(this.services))),
      this.kill.promise,
    ]);
    this.fault = NO_FAULT;
    return (results ?? []).flatMap((result) =>
      result.status === 'rejected' ? [result.reason] : [],
    );
  }

  private interceptService(service) {
    if (typeof service === 'function') {
      return service;
    }
    return mapValues(service, (member, name) =>
      typeof member !== 'function' || SYNCHRONOUS_METHOD_PATTERN.test(name)
        ? member
        : (...parameters) => this.runCall(name, () => member(...parameters)),
    );
  }

  private async runCall(name: string, call: () => Promise<unknown>) {
    const { fault } = this;
    const isFaultDue = fault.type !== 'none' && this.callCount++ >= fault.callCount;
    if (isFaultDue && fault.type === 'fullDisk' && DISK_WRITE_PATTERN.test(name)) {
      throw new Error('ENOSPC (No space left on device)');
    }
    if (isFaultDue && fault.type === 'kill' && !this.isKilled) {
      this.isKilled = true;
      await Promise.allSettled(fault.isAfterEffect ? [call()] : []);
      this.kill.resolve();
    }
    // A killed process runs no more code, not even a catch or finally block.
    return this.isKilled ? new Promise(() => {}) : call();
  }
}
