import { useState } from 'react';
import { useTheme } from '../../theme/useTheme';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

const TITLE = 'What to do';

/** A screen's instruction. In large text it would fill the screen, so it opens from a button. */
export function WhatToDo({ instruction }: { instruction: string }) {
  const { cramped } = useTheme();
  const [open, setOpen] = useState(false);
  if (!cramped) return <Notice icon="list" title={TITLE} message={instruction} />;
  return (
    <Row>
      <Chip icon="list" label={TITLE} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <Text>{instruction}</Text>
        </Sheet>
      )}
    </Row>
  );
}
