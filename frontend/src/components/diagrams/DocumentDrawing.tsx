import { factLine } from '@stepwell/domain/core/wording';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { cellsOf } from '@stepwell/domain/diagrams/kinds/table';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import type { DrawingProps } from './drawing';

type Head = Pick<DiagramOf<'document'>, 'heading' | 'from' | 'to' | 'date'>;

function Facts({ text, centred }: { text: string; centred?: boolean }) {
  return (
    !!text && (
      <Text variant="small" centred={centred}>
        {text}
      </Text>
    )
  );
}

function EmailHead({ heading, from, to, date }: Head) {
  return (
    <>
      <Row stacks gap="sm">
        <Icon name="mail" size={22} tone="blue" />
        <Text variant="strong">{heading}</Text>
      </Row>
      <View>
        {Object.entries({ From: from, To: to, Date: date }).map(
          ([name, value]) =>
            !!value && (
              <Text key={name} variant="small">
                <Text variant="label" tone="blue">
                  {name}:{' '}
                </Text>
                {value}
              </Text>
            ),
        )}
      </View>
    </>
  );
}

function LetterHead({ heading, from, to, date }: Head) {
  const address = (text = '') => text.replaceAll(', ', '\n');
  return (
    <>
      {[address(from), date].map(
        (text, place) =>
          !!text && (
            <Text key={place} variant="small" style={{ textAlign: 'right' }}>
              {text}
            </Text>
          ),
      )}
      <Facts text={address(to)} />
      {!!heading && <Text variant="strong">{heading}</Text>}
    </>
  );
}

function NoticeHead({ heading, from, to, date }: Head) {
  return (
    <Stack gap="xs" align="center">
      <Icon name="megaphone" size={26} tone="amber" />
      {!!heading && (
        <Text variant="heading" centred>
          {heading}
        </Text>
      )}
      <Facts centred text={factLine(from, to && `To ${to}`, date)} />
    </Stack>
  );
}

function ArticleHead({ heading, from, date }: Head) {
  return (
    <>
      {!!heading && <Text variant="title">{heading}</Text>}
      <Facts text={factLine(from && `By ${from}`, date)} />
      <View style={{ width: 56, height: 4, backgroundColor: useTheme().colours.hues.pink.ink }} />
    </>
  );
}

function FormHead({ heading, from, to, date }: Head) {
  return (
    <>
      <Row stacks gap="sm">
        <Icon name="clipboard" size={22} tone="teal" />
        <Text variant="strong">{heading}</Text>
      </Row>
      <Facts text={factLine(from, to && `To ${to}`, date)} />
    </>
  );
}

const STYLES: Record<DiagramOf<'document'>['style'], { Top: ComponentType<Head>; hue?: HueName }> = {
  email: { Top: EmailHead, hue: 'blue' },
  letter: { Top: LetterHead },
  notice: { Top: NoticeHead, hue: 'amber' },
  article: { Top: ArticleHead },
  form: { Top: FormHead, hue: 'teal' },
};

/** Real text in the learner's own font, size and colours, so it can be read aloud and followed. */
export function DocumentDrawing({ diagram }: DrawingProps<'document'>) {
  const { colours, cramped } = useTheme();
  const { Top, hue } = STYLES[diagram.style];
  const padding = cramped ? space.sm : space.md;
  return (
    <View
      style={{
        borderWidth: 1,
        borderColor: hue ? colours.hues[hue].ink : colours.edge,
        borderRadius: hue ? radius.md : 3,
        backgroundColor: colours.page,
        overflow: 'hidden',
      }}
    >
      <Stack
        gap="sm"
        style={[{ padding }, hue ? { backgroundColor: colours.hues[hue].tint } : { paddingBottom: 0 }]}
      >
        <Top {...diagram} />
      </Stack>
      <Stack style={{ padding }}>
        {!!diagram.text && <Markdown text={diagram.text} variant="body" />}
        {cellsOf(diagram.boxes ?? []).map(([name, value], place) => (
          <Stack key={place} gap="xs">
            <Text variant="label">{name}</Text>
            <View style={{ minHeight: 28, borderBottomWidth: 1, borderColor: colours.edge }}>
              <Text tone="blue">{value}</Text>
            </View>
          </Stack>
        ))}
      </Stack>
    </View>
  );
}
