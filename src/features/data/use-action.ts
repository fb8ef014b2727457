import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../ui/toast';

/** A mutation that tells the user when it fails. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMutation({ mutationFn: action, onError: () => showToast(t('common.actionFailed')) });
}
