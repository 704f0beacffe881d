import { countOf, durationOf } from '@stepwell/domain/core/wording';
import { LESSON_MINUTES } from '@stepwell/domain/courses/outline';
import { countIn, type MappedModule } from '@stepwell/domain/pathways/courseMap';
import type { ReactNode } from 'react';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { IconButton } from '../../kit/IconButton';
import { Row, Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';

export interface ModuleListProps {
  modules: MappedModule[];
  onMove: (from: number, to: number) => void;
}

export function ModuleRow({
  modules,
  onMove,
  index,
  handle,
}: ModuleListProps & { index: number; handle: ReactNode }) {
  const { cramped } = useTheme();
  const module = modules[index];
  if (!module) return null;
  const left = countIn([module], 'toLearn');
  const detail =
    left === 0 ? 'No lessons left' : `${countOf(left, 'lesson')} · ${durationOf(left * LESSON_MINUTES)}`;
  return (
    <Card
      style={{
        padding: space.sm,
        paddingLeft: cramped ? space.md : 0,
        paddingRight: 0,
        marginBottom: space.sm,
      }}
    >
      <Row stacks gap="none">
        {!cramped && handle}
        <Stack grow={!cramped}>
          <RowBody title={`${index + 1}. ${module.title}`} detail={detail} />
        </Stack>
        <Row gap="none">
          {cramped && handle}
          <IconButton
            label={`Move ${module.title} up`}
            icon="arrow-up"
            tone="accent"
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            label={`Move ${module.title} down`}
            icon="arrow-down"
            tone="accent"
            disabled={index === modules.length - 1}
            onPress={() => onMove(index, index + 1)}
          />
        </Row>
      </Row>
    </Card>
  );
}

export const HANDLE_STYLE = {
  width: 48,
  height: 48,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
