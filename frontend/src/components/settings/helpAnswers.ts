export interface HelpAnswer {
  question: string;
  answer: string;
  link?: {
    label: string;
    to: 'Pathway' | 'Downloads' | 'Settings' | 'HowILearn' | 'Tutors' | 'Record' | 'Privacy';
  };
}

export const HELP_ANSWERS: HelpAnswer[] = [
  {
    question: 'I missed some days. What now?',
    answer:
      'Start your next session. There is no extra work to do, and your finish date moves. You can also change or pause your plan.',
    link: { label: 'Open my pathway', to: 'Pathway' },
  },
  {
    question: 'Can I learn with no internet?',
    answer:
      'Yes. Your next two sessions download by themselves, and you can download more. Tutor replies, search, teams and some marking need the internet.',
    link: { label: 'Open Downloads', to: 'Downloads' },
  },
  {
    question: 'What does the cloud at the top mean?',
    answer:
      'You are offline, or some work is waiting to be sent. The work is saved on this device, and is sent when you connect. Do not sign out until the cloud has gone.',
  },
  {
    question: 'The text is hard to read.',
    answer:
      'You can change its size, its font and the page colour. Press the speaker at the top of a screen to hear it.',
    link: { label: 'Open Settings', to: 'Settings' },
  },
  {
    question: 'Lessons feel too hard or too long.',
    answer:
      'Try shorter sessions, one step at a time, or worked examples first. You do not need to give a reason.',
    link: { label: 'Open How I learn', to: 'HowILearn' },
  },
  {
    question: 'Can I change my tutor?',
    answer: 'Yes, at any time. Each of the twelve teaches in a different way. Your progress stays the same.',
    link: { label: 'Meet the tutors', to: 'Tutors' },
  },
  {
    question: 'A lesson or a mark looks wrong.',
    answer:
      'Lessons are AI-written, and AI can be wrong. Press “Report a mistake” in the lesson. For written work, press “I think this mark is wrong” on your result.',
  },
  {
    question: 'Do I get a real qualification here?',
    answer:
      'No. Stepwell prepares you for one. Only an awarding body can give it. When you finish a pathway, Stepwell shows you how to get the real award.',
    link: { label: 'Open my record', to: 'Record' },
  },
  {
    question: 'What can my manager see?',
    answer:
      'Your name, your email and your work on the training that they assign. They never see your chats, your own goals or your support needs.',
    link: { label: 'Read about privacy', to: 'Privacy' },
  },
];
