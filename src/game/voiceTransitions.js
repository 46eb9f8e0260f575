// The phases exclude each other, so the microphone is never open while the guide speaks.
//
// idle       microphone closed, nothing spoken
// listening  microphone open
// waiting    a message was sent and its reply has not arrived
// speaking   `speechText` is being spoken; only while hands-free

export const INITIAL_VOICE_STATE = { phase: 'idle', isHandsFree: false };

const enterPhase = (phase, { isHandsFree }) => ({ phase, isHandsFree });

function enterSpeaking({ text, isFinal = false }) {
  return { phase: 'speaking', isHandsFree: true, speechText: text, isFinal };
}

const TRANSITIONS = {
  micPressed: (state) => enterPhase(state.phase === 'listening' ? 'idle' : 'listening', state),
  listeningEnded: (state) => (state.phase === 'listening' ? enterPhase('idle', state) : state),
  messageSent: (state) => enterPhase('waiting', state),
  replyReceived(state, event) {
    if (state.phase === 'listening') {
      return state;
    }
    return state.isHandsFree ? enterSpeaking(event) : INITIAL_VOICE_STATE;
  },
  speechEnded: (state) => (state.isFinal ? INITIAL_VOICE_STATE : enterPhase('listening', state)),
  handsFreeStarted: (state, event) =>
    state.phase === 'waiting' ? { ...state, isHandsFree: true } : enterSpeaking(event),
  stopped: () => INITIAL_VOICE_STATE,
};

/** Returns the voice state after `event`, whose `type` is a key of TRANSITIONS. */
export function applyVoiceEvent(state, event) {
  return TRANSITIONS[event.type](state, event);
}
