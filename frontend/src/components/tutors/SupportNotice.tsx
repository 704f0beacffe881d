import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { Announced } from '../kit/Announced';
import { Card } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { HelplinesButton } from './Helplines';

const PAUSE_MS = 300;
export const SUPPORT_WORDS =
  'If this is about you or someone close to you, please talk to a person. Stepwell cannot get help for you. If anyone is in danger now, call 999.';

export function SupportNotice() {
  return (
    <Announced message={SUPPORT_WORDS}>
      <Card>
        <Row>
          <IconTile icon="heart" hue="teal" />
          <Text variant="strong">You matter more than this work</Text>
        </Row>
        <Text>{SUPPORT_WORDS}</Text>
        <HelplinesButton />
      </Card>
    </Announced>
  );
}

/** Shows the notice when what is being written tells of danger. It reads the words at each pause in typing. */
export function SupportWhileWriting({ text }: { text: string }) {
  const [settled] = useDebounce(text, PAUSE_MS, { leading: true });
  const worrying = useMemo(() => needsSupport(settled), [settled]);
  return worrying && <SupportNotice />;
}
