import { useMutation, useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraft } from '../../database/drafts';
import type { MessageContent } from '../../domain/messages/message';
import { EMPTY_CONTENT } from '../../domain/messages/message-content';
import { useToast } from '../../ui/toast';
import { storeDraft } from '../../use-cases/drafts/store-draft';
import { useServices } from '../data/services-context';

export type UpdateContent = (update: (content: MessageContent) => MessageContent) => void;

type Draft = { isLoading: boolean; content: MessageContent; updateContent: UpdateContent };

const SAVE_DELAY_MS = 500;

/** Saves when typing pauses, when the screen loses the focus, and when the app is backgrounded. */
export function useDraft(threadId: number): Draft {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [editedContent, setEditedContent] = useState<MessageContent | null>(null);
  const editedContentRef = useRef(editedContent);
  const { data: storedContent = EMPTY_CONTENT, isFetchedAfterMount } = useQuery({
    queryKey: ['draft', threadId],
    queryFn: () => getDraft(services.database, threadId),
  });
  const { mutate: saveContent } = useMutation({
    mutationFn: (content: MessageContent) => storeDraft(services, threadId, content),
    onError: () => showToast(t('composer.draftNotSaved')),
  });
  const saveDebounced = useMemo(() => debounce(saveContent, SAVE_DELAY_MS), [saveContent]);

  useEffect(() => services.appActivity.subscribe(saveDebounced.flush), [services, saveDebounced]);
  useFocusEffect(
    useCallback(() => {
      // Another screen may have changed or sent the draft while this one was covered.
      editedContentRef.current = null;
      setEditedContent(null);
      return saveDebounced.flush;
    }, [saveDebounced]),
  );

  // A send can finish or fail after the screen has closed, so saving does not depend on a render.
  const updateContent: UpdateContent = (update) => {
    const content = update(editedContentRef.current ?? storedContent);
    editedContentRef.current = content;
    setEditedContent(content);
    saveDebounced(content);
  };

  return {
    isLoading: !isFetchedAfterMount, // A cached draft may have been sent since.
    content: editedContent ?? storedContent,
    updateContent,
  };
}
