import { namesSomething, withPhrasesJoined } from '../query/sentences';
import { JOINING_WORDS, keyWords, wordSet } from '../text/words';

/** They say nothing about any work, so neither a description nor a query is judged by them. */
export const EMPTY_WORDS = wordSet(`
  i im id ive me my we our you your he she his her him am was were been being do does did doing dont have has had
  having can cant cannot could would should will shall may might must want wants wanted wanna gonna need needs needed
  like love enjoy prefer fancy hope hoping wish dream become becoming interested keen something anything someone
  someones somebody somewhere some any more about there here who whose whether really very just maybe perhaps probably
  actually basically always also still now then please so but because if it one ones able involves involving involve
  related lets let whats bit lot lots all other others quite too only not no than isnt doesnt wont didnt thats theyre
  course courses qualification qualifications career role learn learning peoples persons person thing things stuff
`);

/** Rare in published descriptions, but only because they say little about the work. */
export const SMALL_WORDS = wordSet(`
  across against along among apart away back before behind between down during off onto over round through under
  while without much many few every each everyone everything anyone both same big little nice early late right
  wrong came come comes went put puts putting sort sorting keep keeps keeping stay stand turn figure front order way
  gets gives giving takes makes deal dealing allowed ready properly
`);

/** The words of a plain phrase that a query could share. */
export const tellingWords = (phrase: string) =>
  keyWords(withPhrasesJoined(phrase.toLowerCase())).filter((word) => !EMPTY_WORDS.has(word));

const SETTING_STARTS = wordSet('in on at for from with after during when so because by');

/** What is done, and to what. "Make costumes for a musical" is more about costumes than about musicals. */
export function mainClause(said: string[]): string[] {
  const words: string[] = [];
  for (const word of said) {
    const named = words.filter(namesSomething).length;
    if (SETTING_STARTS.has(word) && named > 0 && words.length > 1) break;
    if (!EMPTY_WORDS.has(word) && !JOINING_WORDS.has(word)) words.push(word);
  }
  return words;
}
