/** The app's single alarm, which queues a 'wakeUp' event. A reboot clears it. */
export type AlarmScheduler = {
  /** Replaces the alarm. It can fire late without the 'exactAlarms' permission. */
  setAlarm(triggerAtMs: number): Promise<void>;
  cancelAlarm(): Promise<void>;
};
