export interface Helpline {
  name: string;
  detail: string;
  /** How to get in touch, in words. */
  contact: string;
  link: string;
}

const phone = (name: string, detail: string, number: string): Helpline => ({
  name,
  detail,
  contact: `Call ${number}`,
  link: `tel:${number.replaceAll(' ', '')}`,
});

export const ABOUT_HELPLINES = 'These are free. They are open day and night, unless it says otherwise.';

export const HELPLINES: { heading: string; lines: Helpline[] }[] = [
  {
    heading: 'For any worry',
    lines: [
      phone('Emergency', 'If anyone is in danger now.', '999'),
      phone('Samaritans', 'Talk about anything.', '116 123'),
      {
        name: 'Shout',
        detail: 'If you prefer not to talk.',
        contact: 'Text SHOUT to 85258',
        link: 'sms:85258',
      },
      phone('Childline', 'For anyone under 19.', '0800 1111'),
    ],
  },
  {
    heading: 'If someone hurts, frightens or controls you',
    lines: [
      phone('National Domestic Abuse Helpline', 'For women in England.', '0808 2000 247'),
      phone('Domestic Abuse and Forced Marriage Helpline', 'For anyone in Scotland.', '0800 027 1234'),
      phone('Live Fear Free', 'For anyone in Wales.', '0808 80 10 800'),
      phone('Domestic and Sexual Abuse Helpline', 'For anyone in Northern Ireland.', '0808 802 1414'),
      phone('Men’s Advice Line', 'For men. It is not open at all hours.', '0808 801 0327'),
      phone('Rape Crisis', 'After any sexual abuse, in England and Wales.', '0808 500 2222'),
    ],
  },
];

export const TALK_TO_SOMEONE = 'Talk to someone';

/** The same words from every tutor. No model writes or changes them. */
export const SUPPORT_REPLY =
  'Thank you for telling me. This matters more than the lesson. I am an AI tutor, so I cannot get help for you, but a person can.\n\n' +
  'If anyone is in danger or hurt, or you have taken something, call 999 now. Call Samaritans free on 116 123, or text SHOUT to 85258, day or night. If you are under 19, Childline is on 0800 1111. You could also tell someone you trust.';
