/** Multiples of the voice's usual speed. */
const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export const slowerThan = (rate: number) => SPEECH_RATES.filter((other) => other < rate).at(-1) ?? rate;
export const fasterThan = (rate: number) => SPEECH_RATES.find((other) => other > rate) ?? rate;
