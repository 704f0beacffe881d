// Runs in the page, before the app. Headless Chromium has no voice and no recogniser.
const room = {
  spoken: [],
  recogniser: null,
  /** Each sentence that was spoken while the microphone was on. */
  overheard: [],
  /** While true, a sentence lasts until it is cancelled. */
  slow: false,
  denied: false,
};
window.room = room;

let speaking = null;

function endSpeech(utterance, type) {
  if (!utterance || utterance !== speaking) return;
  speaking = null;
  utterance.dispatchEvent(new Event(type));
}

window.speechSynthesis.speak = (utterance) => {
  const { text, rate, pitch, lang } = (speaking = utterance);
  room.spoken.push({ text, rate, pitch, lang });
  if (room.recogniser) room.overheard.push(text);
  if (!room.slow) setTimeout(() => endSpeech(utterance, 'end'));
};
window.speechSynthesis.cancel = () => endSpeech(speaking, 'error');

window.webkitSpeechRecognition = class extends EventTarget {
  start() {
    if (room.denied) return void setTimeout(() => this.end('not-allowed'));
    if (speaking) room.overheard.push(speaking.text);
    room.recogniser = this;
  }

  hear(transcript) {
    const result = Object.assign([{ transcript, confidence: 1 }], { isFinal: true });
    this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results: [result] }));
    this.end();
  }

  end(error) {
    if (room.recogniser === this) room.recogniser = null;
    if (error) this.dispatchEvent(Object.assign(new Event('error'), { error }));
    setTimeout(() => this.dispatchEvent(new Event('end')));
  }

  stop() {
    this.end();
  }

  abort() {
    this.end('aborted');
  }
};
