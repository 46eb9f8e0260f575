const SPEECH_DURATION_MS = 1500;

/** Speaks silently for a fixed time, and records each text in `spokenTexts`. */
export function createFakeSpeechSynthesis() {
  const synthesis = {
    isVoiceInstalled: true,
    isSpeaking: false,
    spokenTexts: [],
    hasVoice: async () => synthesis.isVoiceInstalled,
    async speakText(text, languageTag, signal) {
      synthesis.spokenTexts.push(text);
      synthesis.isSpeaking = true;
      await new Promise((resolve) => {
        setTimeout(resolve, SPEECH_DURATION_MS);
        signal.addEventListener('abort', resolve);
      });
      synthesis.isSpeaking = false;
    },
  };
  return synthesis;
}
