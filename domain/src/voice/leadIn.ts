const LEAD_IN =
  /^(?:(?:um|er|ok|okay|well|maybe|i think|i choose|i pick|i would say|(?:the|my) answer is|answer|it is|it['’]?s|that['’]?s)[, ]+)+/;

export const withoutLeadIn = (phrase: string) =>
  phrase
    .toLowerCase()
    .trim()
    .replace(LEAD_IN, '')
    .replace(/[.!?]$/, '');
