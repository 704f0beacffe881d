import { useState } from 'react';
import { useSignedIn } from '../../hooks/app/useSignedIn';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { FoldingRow } from '../kit/FoldingRow';
import { TextLink } from '../kit/TextLink';
import { Appear } from '../kit/Appear';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { ReadAloud } from '../voice/ReadAloud';
import type { HelpAnswer } from './helpAnswers';

export function HelpRow({ question, answer, link }: HelpAnswer) {
  const [open, setOpen] = useState(false);
  const go = useGo();
  const canFollow = useSignedIn() || link?.to === 'Privacy';
  return (
    <>
      <FoldingRow title={question} open={open} onChange={setOpen} />
      {open && (
        <Appear rise={-4} style={{ paddingHorizontal: space.lg }}>
          <Text tone="quiet">{answer}</Text>
          <Row>
            <Stack grow>
              {link && canFollow && <TextLink label={link.label} onPress={() => go.to(link.to)} />}
            </Stack>
            <ReadAloud label="Read this answer aloud" text={answer} autoplay />
          </Row>
        </Appear>
      )}
    </>
  );
}
