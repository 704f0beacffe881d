import type { Diagram } from '@stepwell/domain/diagrams/diagram';
import { TYPE_EXAMPLES } from './questionFormats';

// All the formats together would fill a small model's context, so a prompt gets those that its subject calls for.

const CALCULATION =
  /[×÷=]|\b(?:calculat|work(?:ing)? out|multipl[yi]|divid|subtract|percentage|fraction|ratios?\b|equation|convert)/gi;

/** Steps and tables suit any subject. A scene's format is too long to send. */
const DIAGRAM_CUES: Record<Exclude<Diagram['kind'], 'steps' | 'table' | 'scene'>, RegExp> = {
  angles: /\bangle/gi,
  barModel: /\bratios?\b|proportion|per ?cent|%/gi,
  bearings: /\bbearing/gi,
  chart: /\bchart|statistic|\btrend/gi,
  circle: /\bcircle|radius|\bchord/gi,
  comparison: /compar|differen|\bunlike/gi,
  compound: /compound shape|composite|perimeter/gi,
  counters: /counters|probabilit/gi,
  cubes: /\bcubes?\b|elevation/gi,
  document: /\b(?:email|letter|leaflet|article|notice)s?\b/gi,
  fraction: /fraction|per ?cent|\d\/\d/gi,
  map: /\bmaps?\b|scale drawing/gi,
  numberLine: /number line|°C|negative|\bround|decimal|inequalit/gi,
  parallel: /parallel line/gi,
  pictures: /\bsigns?\b|\bPPE\b|\blifting/gi,
  placeValue: /place value|\bdigits?\b/gi,
  plot: /\bgraph|coordinates|gradient/gi,
  polygon: /polygon|quadrilateral|pythagoras|trigonometr/gi,
  shape: /area of|volume|perimeter|triangle|rectangle/gi,
  tiles: /algebra|\bbrackets|factoris/gi,
  tree: /tree diagram|probabilit|prime factor/gi,
  venn: /\bvenn/gi,
};

const TYPE_CUES: Record<(typeof TYPE_EXAMPLES)[number]['type'], RegExp> = {
  fraction: /fraction|probabilit/gi,
  ratio: /\bratios?\b/gi,
  time: /\d:\d\d|timetable|24-hour/gi,
  expression: /algebra|expression|factoris/gi,
  numberLine: /number line|negative|decimal/gi,
  scale: /\bscales?\b|\bweigh|\bml\b|thermometer/gi,
  protractor: /\bangle/gi,
  clock: /clock/gi,
  shade: /fraction/gi,
  plot: /\bgraph|coordinates/gi,
  barChart: /bar chart/gi,
  sort: /\b(?:types?|kinds?|groups?|categor\w+)\b/gi,
  gaps: /\b(?:words?|terms?|means|grammar|tense)\b/gi,
  tap: /spelling|sentence|paragraph/gi,
  correct: /spelling|grammar|punctuat|proofread/gi,
  parts: /\b(?:total|cost|area of)\b/gi,
};

/** Those that the text mentions most. */
function calledFor<Name extends string>(cues: Record<Name, RegExp>, text: string, most: number): Name[] {
  return (Object.keys(cues) as Name[])
    .map((name) => ({ name, mentions: text.match(cues[name])?.length ?? 0 }))
    .filter(({ mentions }) => mentions > 0)
    .sort((a, b) => b.mentions - a.mentions)
    .slice(0, most)
    .map(({ name }) => name);
}

export const diagramsForLesson = (subject: string): Diagram['kind'][] => [
  'steps',
  'table',
  ...calledFor(DIAGRAM_CUES, subject, 3),
];

export function formatsForQuestions(subject: string) {
  // This kind lists every thing that the app can draw, which a question has no room for.
  const { pictures: _pictures, ...small } = DIAGRAM_CUES;
  const diagrams: Diagram['kind'][] = ['steps', 'table', ...calledFor(small, subject, 2)];
  const types = calledFor(TYPE_CUES, subject, 3);
  return {
    diagrams,
    examples: TYPE_EXAMPLES.filter(({ type }) => types.includes(type)),
    calculates: subject.search(CALCULATION) >= 0,
  };
}
