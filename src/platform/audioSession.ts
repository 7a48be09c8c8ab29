import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

/** Android refuses to play after a deactivation, so only iOS manages the session. */
export async function setAudioSessionActive(isActive: boolean): Promise<void> {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(isActive);
}

export function configureAudioSession(): void {
  // Without `playsInSilentMode`, the iOS silent switch mutes Listening.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  AppState.addEventListener('change', (state) => {
    // iOS rejects the call while audio is still stopping, and then ends the session itself.
    if (state === 'background') setAudioSessionActive(false).catch(() => undefined);
  });
}
