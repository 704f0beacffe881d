interface Helpline {
  name: string;
  detail: string;
  /** How to get in touch, in words. */
  contact: string;
  link: string;
}

/** All are free to call or text, at any hour. */
export const HELPLINES: Helpline[] = [
  { name: 'Emergency', detail: 'If anyone is in danger now.', contact: 'Call 999', link: 'tel:999' },
  {
    name: 'Samaritans',
    detail: 'Talk about anything, day or night.',
    contact: 'Call 116 123',
    link: 'tel:116123',
  },
  { name: 'Shout', detail: 'If you prefer not to talk.', contact: 'Text SHOUT to 85258', link: 'sms:85258' },
  { name: 'Childline', detail: 'For anyone under 19.', contact: 'Call 0800 1111', link: 'tel:08001111' },
  {
    name: 'National Domestic Abuse Helpline',
    detail: 'If a partner or relative frightens or hurts you.',
    contact: 'Call 0808 2000 247',
    link: 'tel:08082000247',
  },
  {
    name: 'Rape Crisis',
    detail: 'After any sexual abuse, in England and Wales.',
    contact: 'Call 0808 500 2222',
    link: 'tel:08085002222',
  },
];

/** The same words from every tutor. No model writes or changes them. */
export const SUPPORT_REPLY =
  'Thank you for telling me. This matters more than the lesson. I am an AI tutor, so I cannot get help for you, but a person can.\n\n' +
  'If anyone is in danger now, call 999. Call Samaritans free on 116 123, or text SHOUT to 85258, day or night. If you are under 19, Childline is on 0800 1111. You could also tell someone you trust.';
