/** Options are lettered, so that one can be named aloud. */
export function letterOf(place: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + place);
}

/** As it is read aloud. A choice has a line of its own, so that a screen can mark it while it is read. */
export const lettered = (choices: readonly string[]) =>
  choices.flatMap((choice, place) => [`Option ${letterOf(place)}:`, choice]);
