import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const AUDIO_KEY_LENGTH = 16;

/** The key is a hash of `text`, so an edited text gets new audio. */
export function createAudioKey(text: string): string {
  return bytesToHex(sha256(text)).slice(0, AUDIO_KEY_LENGTH);
}
