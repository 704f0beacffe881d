import type { Facts } from './FactCard';

export const PRIVACY_FACTS: Facts[] = [
  {
    title: 'What Stepwell keeps',
    icon: 'folder-open',
    hue: 'blue',
    points: [
      'Your name, your email and your answers in Discover.',
      'The age group, grades, dates and results that you give for your route.',
      'The activities that you like, and the jobs that you save or hide.',
      'Your plans, sessions, tutor chats, answers, marks, topic ratings, revision cards and evidence.',
      'What it works out about how you learn. You can see and reset this in “How I learn”.',
      'It uses these to teach you, and keeps them until you delete your account.',
      'Many learners’ answers together help it to choose better questions. The result names nobody.',
    ],
  },
  {
    title: 'Support needs',
    icon: 'heart',
    hue: 'pink',
    points: [
      'These are health information, so they are kept only if you agree.',
      'You can remove them at any time in “How I learn”.',
      'Every adjustment works without naming a condition.',
    ],
  },
  {
    title: 'Who can see it',
    icon: 'eye',
    hue: 'teal',
    points: [
      'Other learners cannot see your work.',
      'If you join a team, its managers see your name, your email and your work on the training that they assign.',
      'Its assessors see your name, your email and work that waits for a review. Both can record and read observations of you at work.',
      'They never see your chats, your own goals or your support needs.',
      'Your data is stored with Google Firebase. The people who run Stepwell can reach it, and they read the mistakes, replies and marks that you report.',
    ],
  },
  {
    title: 'What the AI gets',
    icon: 'sparkles',
    hue: 'purple',
    points: [
      'Tutor replies and marks for written work can come from an outside AI provider.',
      'Stepwell asks before your words first go to it. You can change your answer in Settings.',
      'It gets your goal, your route, your exam readiness, the lesson, your answers, what you write and how you like to be taught.',
      'It is not given your account’s name, email or support needs, or your photos and PDFs.',
      'Do not type private details about yourself or other people.',
    ],
  },
  {
    title: 'Your voice and photos',
    icon: 'mic',
    hue: 'amber',
    points: [
      'Your phone or browser turns speech into text, and may send the sound to its maker. Stepwell keeps only the text.',
      'The location is removed from a photo before it is sent.',
    ],
  },
  {
    title: 'On this device',
    icon: 'phone-portrait',
    hue: 'good',
    points: [
      'Lessons, progress and unsent work are kept here, so that you can learn offline.',
      'Signing out removes them. Always sign out on a shared device.',
    ],
  },
];
