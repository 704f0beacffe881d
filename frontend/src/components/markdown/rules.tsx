import { Fragment, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { radius, space } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import type { Theme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Text, type Tone } from '../kit/Text';
import { MathsRuns } from './MathsText';
import { spansOf } from './source';

export type Frame = ComponentType<{ children: ReactNode }>;

const isHeading = ({ type }: ASTNode) => /^(?:heading\d|th)$/.test(type);

function bulletOf(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}${item.markup}`
    : '•';
}

/** Draws markdown in the learner's font and colours. A link is only its words, and opens nothing. */
export function rulesFor(
  { colours, type }: Theme,
  variant: TextVariant,
  tone: Tone,
  ReadingFrame: Frame,
): RenderRules {
  const bold = { fontFamily: type('strong').fontFamily };
  const beingRead = { color: colours.page, backgroundColor: colours.hues.amber.ink };

  const block: RenderFunction = (node, children) => <View key={node.key}>{children}</View>;
  const list: RenderFunction = (node, children) => (
    <Stack key={node.key} role="list" gap="sm">
      {children}
    </Stack>
  );
  const cell: RenderFunction = (node, children) => (
    <Stack key={node.key} grow style={{ padding: space.xs }}>
      {children}
    </Stack>
  );

  return {
    body: (node, children) => (
      <Stack key={node.key} style={{ flexShrink: 1 }}>
        {children}
      </Stack>
    ),
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, block])),
    paragraph: (node, children, ...rest) =>
      children.length === 1 ? children[0] : block(node, children, ...rest),
    hardbreak: () => null,
    bullet_list: list,
    ordered_list: list,
    list_item: (node, children, [parent]) => (
      <Row key={node.key} role="listitem" gap="sm" align="flex-start">
        <Text variant={variant} tone={tone === 'text' ? 'quiet' : tone} style={[bold, { flexShrink: 0 }]}>
          {bulletOf(node, parent)}
        </Text>
        <Stack gap="sm" style={{ flexShrink: 1 }}>
          {children}
        </Stack>
      </Row>
    ),
    table: block,
    tr: (node, children) => (
      <Row key={node.key} gap="none" style={{ borderBottomWidth: 1, borderColor: colours.edge }}>
        {children}
      </Row>
    ),
    th: cell,
    td: cell,
    fence: (node) => (
      <View
        key={node.key}
        style={{ padding: space.md, borderRadius: radius.md, backgroundColor: colours.raised }}
      >
        <Text variant="small">
          {spansOf({ ...node, children: [node] })
            .map(({ text }) => text)
            .join('')
            .trimEnd()}
        </Text>
      </View>
    ),
    textgroup: (node, _children, parents) => {
      const spans = spansOf(node);
      const Paragraph = spans.some(({ marked }) => marked) ? ReadingFrame : Fragment;
      return (
        <Paragraph key={node.key}>
          <MathsRuns
            variant={variant}
            tone={tone}
            style={parents.some(isHeading) && bold}
            runs={spans.map(({ text, within, marked }) => ({
              text,
              literal: within.includes('code_inline'),
              testID: marked ? 'being-read' : undefined,
              style: {
                ...(within.includes('strong') && bold),
                ...(within.includes('em') && { fontStyle: 'italic' }),
                ...(within.includes('code_inline') && {
                  color: colours.text,
                  backgroundColor: colours.raised,
                }),
                ...(marked && beingRead),
              },
            }))}
          />
        </Paragraph>
      );
    },
  };
}
