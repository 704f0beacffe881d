import type { GoalCourse } from '@stepwell/domain/catalogue/detail';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { ListRow, rowStyles, type RowWords } from '../../kit/ListRow';
import { Sheet } from '../../kit/Sheet';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { ShortList } from '../ShortList';

function RowWithSheet({ children, ...row }: RowWords & { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

interface SyllabusRowProps extends Pick<GoalCourse, 'skills'> {
  syllabus: NonNullable<GoalCourse['syllabus']>;
}

export function SyllabusRow({ syllabus: { title, statements }, skills }: SyllabusRowProps) {
  const namesOf = (ids: string[]) => skills.flatMap(({ id, name }) => (ids.includes(id) ? name : []));
  return (
    <RowWithSheet
      icon="list"
      hue="purple"
      title="Syllabus"
      detail={`${countOf(statements.length, 'statement')}, taught and assessed`}
    >
      <Text variant="strong">{title}</Text>
      <Text tone="quiet">The course follows these statements. They are in our own words.</Text>
      <ShortList about="statements" first={12}>
        {statements.map(({ number, says, conceptIds }) => (
          <Stack key={number} gap="xs" style={rowStyles.row}>
            <Tag label={number} hue="accent" />
            <Text>{says}</Text>
            <Text variant="small" tone="quiet">{`Taught in: ${factLine(...namesOf(conceptIds))}`}</Text>
          </Stack>
        ))}
      </ShortList>
    </RowWithSheet>
  );
}

export function SourcesRow({ sources, checkedOn }: Pick<GoalCourse, 'sources' | 'checkedOn'>) {
  const dated = checkedOn && `as of ${dateInWords(checkedOn, 'withYear')}`;
  return (
    <RowWithSheet
      icon="library"
      hue="teal"
      title="Sources"
      detail={factLine(countOf(sources.length, 'source'), dated)}
    >
      <Text tone="quiet">
        The course follows these. Their publishers have not checked it, and guidance can change.
      </Text>
      <ListCard>
        {sources.map(({ title, publisher }) => (
          <ListRow key={title} title={title} detail={publisher} />
        ))}
      </ListCard>
    </RowWithSheet>
  );
}
