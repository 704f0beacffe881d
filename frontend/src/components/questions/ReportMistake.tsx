import { zodResolver } from '@hookform/resolvers/zod';
import { shortened } from '@stepwell/domain/core/wording';
import {
  MAX_QUOTE_LENGTH,
  mistakeReportSchema,
  type MistakeReport,
} from '@stepwell/domain/courses/callables';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useReportMistake, type Reported } from '../../hooks/session/useReportMistake';
import { radius, space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Choice } from '../kit/Choice';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { ErrorNotice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { useToast } from '../kit/Toast';
import { Touchable } from '../kit/Touchable';
import { DictationField } from '../voice/DictationField';

const noteSchema = mistakeReportSchema.pick({ note: true });

const QUOTED = {
  reply: {
    own: 'message',
    purpose: 'The people who run Stepwell can read this report. They cannot reply to it.',
  },
  mark: {
    own: 'answer',
    purpose: 'The people who run Stepwell can read this report. It does not change your mark.',
  },
};

type ReportMistakeProps =
  | (Pick<MistakeReport, 'courseId' | 'part'> & { questionId?: string | null })
  | Exclude<Reported, { part: unknown }>;

function toSend(item: ReportMistakeProps, withOwnWords: boolean): Reported {
  if ('part' in item) return { ...item, questionId: item.questionId ?? null };
  if (!('about' in item)) return item;
  return {
    ...item,
    quote: shortened(item.quote, MAX_QUOTE_LENGTH),
    ownWords: withOwnWords ? shortened(item.ownWords, MAX_QUOTE_LENGTH) : '',
  };
}

function Sent({ title, text }: { title: string; text: string }) {
  return (
    <Card>
      <Text variant="label" tone="quiet">{`${title} is sent with your note`}</Text>
      <Text variant="small">{text}</Text>
    </Card>
  );
}

/** A quiet link that opens the form. What was typed is kept if the sheet is closed. */
export function ReportMistake(item: ReportMistakeProps) {
  const [open, setOpen] = useState(false);
  const [withOwnWords, setWithOwnWords] = useState(false);
  const reported = toSend(item, withOwnWords);
  const quoted = 'about' in reported ? { ...reported, ...QUOTED[reported.about] } : null;
  const label = quoted ? `Report this ${quoted.about}` : 'Report a mistake';
  const toast = useToast();
  const report = useReportMistake();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'note' });

  function onSuccess() {
    setOpen(false);
    reset();
    toast.show('Thank you. Your report is saved.');
  }
  const send = handleSubmit(({ note }) => report.mutate({ ...reported, note }, { onSuccess }));

  return (
    <>
      <Touchable
        label={label}
        onPress={() => setOpen(true)}
        style={{
          alignSelf: 'flex-start',
          maxWidth: '100%',
          paddingHorizontal: space.xs,
          borderRadius: radius.sm,
        }}
      >
        <Row gap="xs">
          <Icon name="flag-outline" size={14} tone="quiet" />
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
        </Row>
      </Touchable>
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label="Send report" busy={report.isPending} onPress={() => void send()} />}
        >
          <Text tone="quiet">
            {quoted?.purpose ??
              `${'part' in item ? 'Lessons and questions' : 'This page'} can have mistakes. Your report helps us to correct them for everyone.`}
          </Text>
          <DictationField
            label="What is wrong?"
            hint="Do not include personal details."
            lines={3}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
          <ErrorNotice error={report.error} />
          {quoted && <Sent title={`This ${quoted.about}`} text={quoted.quote} />}
          {'about' in item && item.ownWords !== '' && (
            <Choice
              role="checkbox"
              title={`Send my ${QUOTED[item.about].own} too`}
              selected={withOwnWords}
              onPress={() => setWithOwnWords(!withOwnWords)}
            />
          )}
          {!!quoted?.ownWords && <Sent title={`Your ${quoted.own}`} text={quoted.ownWords} />}
        </Sheet>
      )}
    </>
  );
}
