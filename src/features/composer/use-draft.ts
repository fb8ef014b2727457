import { useMutation, useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraft } from '../../database/drafts';
import { EMPTY_DRAFT, type Draft } from '../../domain/messages/draft';
import type { MessageContent } from '../../domain/messages/message';
import { useToast } from '../../ui/toast';
import { storeDraft } from '../../use-cases/drafts/store-draft';
import { useServices } from '../data/services-context';

export type UpdateContent = (update: (content: MessageContent) => MessageContent) => void;

export type DraftEditor = {
  content: MessageContent;
  chosenSubId: number | null;
  updateContent: UpdateContent;
  setChosenSubId: (chosenSubId: number | null) => void;
};

const SAVE_DELAY_MS = 500;

/**
 * Null while the draft loads. Saves when typing pauses, when the screen loses the focus, and when the
 * app is backgrounded.
 */
export function useDraft(threadId: number): DraftEditor | null {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const editedDraftRef = useRef(editedDraft);
  const { data: storedDraft = EMPTY_DRAFT, isFetchedAfterMount } = useQuery({
    queryKey: ['draft', threadId],
    queryFn: () => getDraft(services.database, threadId),
  });
  const { mutate: saveDraft } = useMutation({
    mutationFn: (draft: Draft) => storeDraft(services, threadId, draft, draft.chosenSubId),
    onError: () => showToast(t('composer.draftNotSaved')),
  });
  const saveDebounced = useMemo(() => debounce(saveDraft, SAVE_DELAY_MS), [saveDraft]);

  useEffect(() => services.appActivity.subscribe(saveDebounced.flush), [services, saveDebounced]);
  useFocusEffect(
    useCallback(() => {
      // Another screen may have changed or sent the draft while this one was covered.
      editedDraftRef.current = null;
      setEditedDraft(null);
      return saveDebounced.flush;
    }, [saveDebounced]),
  );

  // A send can finish or fail after the screen has closed, so saving does not depend on a render.
  function updateDraft(update: (draft: Draft) => Draft): void {
    const draft = update(editedDraftRef.current ?? storedDraft);
    editedDraftRef.current = draft;
    setEditedDraft(draft);
    saveDebounced(draft);
  }

  if (!isFetchedAfterMount) {
    return null; // A cached draft may have been sent since.
  }
  const { body, attachments, chosenSubId } = editedDraft ?? storedDraft;
  return {
    content: { body, attachments },
    chosenSubId,
    updateContent: (update) => updateDraft((draft) => ({ ...draft, ...update(draft) })),
    setChosenSubId: (subId) => updateDraft((draft) => ({ ...draft, chosenSubId: subId })),
  };
}
