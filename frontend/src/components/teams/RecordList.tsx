import { factLine } from '@stepwell/domain/core/wording';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import type { CompletionRow } from '@stepwell/domain/teams/rows';
import { useState } from 'react';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { MarksSheet } from './MarksSheet';
import { shortDate } from './teamWords';

/** With `own`, the records are all one person's, so the name is left out. */
export function RecordList({ records, own }: { records: CompletionRow[]; own?: boolean }) {
  const [opened, setOpened] = useState<CompletionRow | null>(null);
  return (
    <>
      <ListCard>
        {records.map((record) => {
          const { id, name, title, completedOn, score, late } = record;
          const facts = factLine(shortDate(completedOn), score !== null && `score ${score}%`, late && 'late');
          const words = own
            ? { title, detail: facts }
            : { title: name, detail: `${title}\n${facts}\n${nameChangeOf(record)}`.trim() };
          return <ListRow key={id} icon="ribbon" hue="good" {...words} onPress={() => setOpened(record)} />;
        })}
      </ListCard>
      {opened && <MarksSheet title={opened.title} row={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
