import { listOf } from '@stepwell/domain/core/wording';
import type { StaffList, StaffRole } from '@stepwell/domain/teams/roles';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { RowBody } from '../kit/ListRow';
import { Text } from '../kit/Text';

const LISTS = [
  {
    role: 'manager',
    words: { title: 'Managers see', icon: 'eye', hue: 'blue' },
    mark: 'checkmark',
    items: [
      'Your name, any change to it, your email and the date you joined.',
      'For training that they assign: your progress, scores, attempts and the date you finish.',
      'How many times you have had an assigned quiz, in this team or any other.',
      'Assigned portfolios and practicals, and scenario answers that need a review.',
      'The team’s average mark on its hardest topics. Your marks are part of it.',
      'Observations of you at work.',
    ],
  },
  {
    role: 'assessor',
    words: { title: 'Assessors see', icon: 'shield-checkmark', hue: 'teal' },
    mark: 'checkmark',
    items: [
      'Your name, any change to it, your email and the date you joined.',
      'Assigned work and its mark, only while it waits for a review. They do not see your quiz scores or progress.',
      'Observations of you at work.',
    ],
  },
  {
    role: null,
    words: { title: 'They never see', icon: 'lock-closed', hue: 'good' },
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
  'A manager can add managers and assessors. Your team’s page always names them. You can leave at any time and keep all your work. The team keeps its records of your training, its observations and the date that you left.';

export const WHAT_IS_SHARED = [
  ...LISTS.flatMap(({ words, items }) => [words.title, ...items]),
  AFTERWARDS,
].join('\n');

function namesIn(staff: StaffList, role: StaffRole): string | undefined {
  // A copy saved by an earlier release names nobody.
  if (staff.length === 0) return undefined;
  const names = staff.filter((person) => person.role === role).map(({ name }) => name);
  return names.length > 0 ? listOf(names) : 'This team has none now.';
}

export function WhatIsShared({ staff }: { staff: StaffList }) {
  return (
    <>
      {LISTS.map(({ role, words, mark, items }) => (
        <Card key={words.title}>
          <RowBody {...words} detail={role ? namesIn(staff, role) : undefined} />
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
