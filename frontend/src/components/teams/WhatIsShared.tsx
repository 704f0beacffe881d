import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { RowBody } from '../kit/ListRow';
import { Text } from '../kit/Text';

const LISTS = [
  {
    words: { title: 'Your manager sees', icon: 'eye', hue: 'blue' },
    mark: 'checkmark',
    items: [
      'Your name, your email and the date you joined.',
      'For training that they assign: your progress, scores, attempts and the date you finish.',
      'Assigned portfolios and practicals, and scenario answers that need a review.',
      'The team’s average mark on its hardest topics. Your marks are part of it.',
    ],
  },
  {
    words: { title: 'Your manager never sees', icon: 'lock-closed', hue: 'good' },
    mark: 'close',
    items: [
      'Your chats with tutors.',
      'Your own goals and pathways.',
      'Your profile, support needs or adjustments.',
      'Your quiz answers, or which version of a quiz you took.',
    ],
  },
] as const;

const AFTERWARDS =
  'If the team gets a new manager, they see the same. You can leave at any time and keep all your work. The team keeps its record of what you completed.';

export const WHAT_IS_SHARED = [
  ...LISTS.flatMap(({ words, items }) => [words.title, ...items]),
  AFTERWARDS,
].join('\n');

export function WhatIsShared() {
  return (
    <>
      {LISTS.map(({ words, mark, items }) => (
        <Card key={words.title}>
          <RowBody {...words} />
          {items.map((item) => (
            <Row key={item} gap="sm" align="flex-start">
              <Icon name={mark} size={20} tone={words.hue} />
              <Text variant="small">{item}</Text>
            </Row>
          ))}
        </Card>
      ))}
      <Text variant="small" tone="quiet">
        {AFTERWARDS}
      </Text>
    </>
  );
}
