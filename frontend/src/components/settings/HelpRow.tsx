import { useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { TextLink } from '../kit/TextLink';
import { Appear } from '../kit/Appear';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { RowBody, rowStyles } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { ReadAloud } from '../voice/ReadAloud';
import type { HelpAnswer } from './helpAnswers';

export function HelpRow({ question, answer, link }: HelpAnswer) {
  const [open, setOpen] = useState(false);
  const go = useGo();
  return (
    <>
      <Touchable label={question} aria-expanded={open} onPress={() => setOpen(!open)} style={rowStyles.row}>
        <RowBody
          title={question}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tone="quiet" />}
        />
      </Touchable>
      {open && (
        <Appear rise={-4} style={{ paddingHorizontal: space.lg }}>
          <Text tone="quiet">{answer}</Text>
          <Row>
            <Stack grow>{link && <TextLink label={link.label} onPress={() => go.to(link.to)} />}</Stack>
            <ReadAloud label="Read this answer aloud" text={answer} autoplay />
          </Row>
        </Appear>
      )}
    </>
  );
}
