import { useFocusEffect } from 'expo-router';
import { atom, useAtom } from 'jotai';
import { useCallback, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioOutputProps } from '../../services/media-views';
import { useToast } from '../../ui/toast';
import { useBackgroundListener } from './use-background-listener';

type AudioPlayback = {
  positionMs: number;
  /** Null while paused. */
  outputProps: AudioOutputProps | null;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
};

/** Starting one player pauses the previous one. */
const activePlayerIdAtom = atom<string | null>(null);

/** Pauses when the screen loses the focus or the app goes to the background. */
export function useAudioPlayback(uri: string): AudioPlayback {
  const { t } = useTranslation();
  const showToast = useToast();
  const playerId = useId();
  const [activePlayerId, setActivePlayerId] = useAtom(activePlayerIdAtom);
  const [positionMs, setPositionMs] = useState(0);
  const [startPositionMs, setStartPositionMs] = useState(0);
  const isPlaying = activePlayerId === playerId;

  const pausePlayback = useCallback(
    () => setActivePlayerId((currentId) => (currentId === playerId ? null : currentId)),
    [playerId, setActivePlayerId],
  );
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));
  useBackgroundListener(pausePlayback);

  function startPlayback(): void {
    setStartPositionMs(positionMs);
    setActivePlayerId(playerId);
  }

  function seekTo(nextPositionMs: number): void {
    setPositionMs(nextPositionMs);
    setStartPositionMs(nextPositionMs);
  }

  function resetPlayback(): void {
    pausePlayback();
    setPositionMs(0);
  }

  function reportFailure(): void {
    resetPlayback();
    showToast(t('attachments.audio.failed'));
  }

  const handlers = { onProgress: setPositionMs, onEnd: resetPlayback, onError: reportFailure };
  return {
    positionMs,
    outputProps: isPlaying ? { uri, startPositionMs, ...handlers } : null,
    togglePlayback: isPlaying ? pausePlayback : startPlayback,
    seekTo,
  };
}
