import { updateSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings/settings';
import { useServices } from './services-context';
import { useAction } from './use-action';

/** Returns `saveSettings`, which tells the user when it fails. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { database } = useServices();
  return useAction((changes: Partial<Settings>) => updateSettings(database, changes)).mutate;
}
