import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getBackupState } from '../../database/backup/backup-state';
import type { BackupState } from '../../domain/backup/backup-state';
import { useServices } from '../data/services-context';

export function useBackupState(): UseQueryResult<BackupState> {
  const { database } = useServices();
  return useQuery({ queryKey: ['backupState'], queryFn: () => getBackupState(database) });
}
