import * as Speech from 'expo-speech';

interface SpeechHandlers {
  onDone?: () => void;
  onError: () => void;
}

/** Speaks `text`, and returns the function that stops it. No handler runs after that. */
export function speakText(text: string, { onDone, onError }: SpeechHandlers): () => void {
  let isSpeaking = true;
  // A stopped utterance can still report: a browser as an error, iOS as done.
  const wrapHandler = (handler?: () => void) => (): void => {
    if (!isSpeaking) return;
    isSpeaking = false;
    handler?.();
  };
  Speech.speak(text, {
    // Android passes this to `Locale(language)`, which does not parse a region.
    language: 'en',
    // On iOS, the system's own audio session ducks other audio instead of stopping it.
    useApplicationAudioSession: false,
    onDone: wrapHandler(onDone),
    onError: wrapHandler(onError),
  });
  return () => {
    if (!isSpeaking) return;
    isSpeaking = false;
    void Speech.stop();
  };
}
