import { useEffect, useRef, useState } from 'react';

import type { SpeakingStatus } from '../domain/speaking/speakingStatus';
import { useAppStores } from './useAppStores';
import { usePermission } from './usePermission';

const MINIMUM_RECORDING_MS = 300;
const RETAINED_VOLUME_COUNT = 40;
const STATUS_BY_PERMISSION = { askable: 'askable', blocked: 'denied', granted: null } as const;

interface SpeechRecording {
  status: SpeakingStatus;
  volumes: readonly number[];
  requestPermission: () => Promise<void>;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
  clearError: () => void;
}

export function useSpeechRecording(onRecognized: (text: string) => void): SpeechRecording {
  const { playback, services } = useAppStores();
  const { speechRecognizer, device, clock } = services;
  const [permission, setPermission] = usePermission(speechRecognizer);
  const [status, setStatus] = useState<SpeakingStatus>('ready');
  const [volumes, setVolumes] = useState<readonly number[]>([]);
  const recordingRef = useRef<{ startTime: number }>(null);

  useEffect(() => {
    const abortRecording = (): void => speechRecognizer.abort();
    const unsubscribe = device.subscribeToForeground(abortRecording);
    return () => {
      unsubscribe();
      abortRecording();
    };
  }, [device, speechRecognizer]);

  function endRecording(nextStatus: SpeakingStatus): void {
    recordingRef.current = null;
    setVolumes([]);
    if (nextStatus === 'denied') setPermission('blocked');
    setStatus(nextStatus === 'denied' ? 'ready' : nextStatus);
  }

  async function startRecording(): Promise<void> {
    if (recordingRef.current) return;
    const recording = { startTime: clock.getNow().getTime() };
    recordingRef.current = recording;
    playback.stopAll();
    setStatus('recording');
    const result = await speechRecognizer.start((volume) =>
      setVolumes((previous) => [...previous, volume].slice(-RETAINED_VOLUME_COUNT)),
    );
    if (recordingRef.current !== recording) return;
    endRecording('error' in result ? result.error : 'ready');
    if ('text' in result) onRecognized(result.text);
  }

  function stopRecording(): void {
    if (!recordingRef.current) return;
    if (clock.getNow().getTime() - recordingRef.current.startTime < MINIMUM_RECORDING_MS) {
      endRecording('tooShort');
      speechRecognizer.abort();
    } else {
      setStatus('processing');
      speechRecognizer.stop();
    }
  }

  async function requestPermission(): Promise<void> {
    const permissionState = await speechRecognizer.requestPermission();
    setPermission(permissionState === 'granted' ? 'granted' : 'blocked');
  }

  return {
    status: (permission && STATUS_BY_PERMISSION[permission]) ?? status,
    volumes,
    requestPermission,
    startRecording,
    stopRecording,
    clearError: () => setStatus('ready'),
  };
}
