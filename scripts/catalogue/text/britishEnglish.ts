import { join } from 'node:path';
import { z } from 'zod';
import { readYaml } from '../reading/yamlFile';
import { capitalised } from './tidy';

const BRITISH = new Map(
  Object.entries(readYaml(join(__dirname, 'britishWords.yaml'), z.record(z.string(), z.string()))),
);
const longestFirst = [...BRITISH.keys()].sort((a, b) => b.length - a.length);
const AMERICAN = new RegExp(`\\b(an? )?(${longestFirst.join('|')})(s?)\\b`, 'gi');
/** "Organize" and "analyze", but not "resize", "prize", "seize" or "citizen". */
const Z_ENDING = /z(?<=[a-z]{2}(?:[^\Wse]i|ly|[ae]si)z)(?=(?:e[sdr]?|ers|ing|ations?|ational)\b)/g;

const inCaseOf = (original: string, text: string) => (/^[A-Z]/.test(original) ? capitalised(text) : text);

/** ESCO is written in a mix of British and American English. */
export function inBritishEnglish(text: string): string {
  return text
    .replace(Z_ENDING, 's')
    .replace(AMERICAN, (_found, article: string | undefined, words: string, plural: string) => {
      const british = BRITISH.get(words.toLowerCase()) ?? words;
      const lead = article ? inCaseOf(article, /^[aeiou]/.test(british) ? 'an ' : 'a ') : '';
      const counted = plural ? british.replace(/(?<=[^aeiou])y$/, 'ie').replace(/s?$/, 's') : british;
      return lead + inCaseOf(words, counted);
    });
}
