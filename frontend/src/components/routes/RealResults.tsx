import { dateInWords } from '@stepwell/domain/core/dateWords';
import { factLine } from '@stepwell/domain/core/wording';
import type { RealResult } from '@stepwell/domain/routes/marks';
import { gradeInWords, REAL_RESULTS } from '@stepwell/domain/routes/words';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

export function RealResults({ results }: { results: RealResult[] }) {
  if (results.length === 0) return null;
  return (
    <Section title={REAL_RESULTS} detail="You recorded these. Stepwell has not checked them.">
      <ListCard>
        {results.map(({ id, title, grade, on }) => (
          <ListRow
            key={id}
            icon="ribbon"
            hue="amber"
            title={title}
            detail={factLine(gradeInWords(grade), dateInWords(on, 'short'), 'You said')}
          />
        ))}
      </ListCard>
    </Section>
  );
}
