import { countOf } from '@stepwell/domain/core/wording';
import type { PalaceCourse } from '@stepwell/domain/palace/courses';
import { useState } from 'react';
import { Chip } from '../kit/Chip';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';

const ALL = { value: null, title: 'All courses' };

interface CourseSwitcherProps {
  courses: PalaceCourse[];
  /** Null is all of them. */
  courseId: string | null;
  onChoose: (courseId: string | null) => void;
}

export function CourseSwitcher({ courses, courseId, onChoose }: CourseSwitcherProps) {
  const [open, setOpen] = useState(false);
  const chosen = courses.find(({ id }) => id === courseId);
  const options = courses.map(({ id, title, concepts }) => ({
    value: id,
    title,
    detail: countOf(Object.keys(concepts).length, 'concept'),
  }));
  return (
    <Row gap="xs">
      <Row style={{ flexShrink: 1 }}>
        <Chip
          icon="swap-horizontal"
          label={(chosen ?? ALL).title}
          selected={!!chosen}
          onPress={() => setOpen(true)}
        />
      </Row>
      {chosen && (
        <IconButton label="Show all courses" icon="close" tone="quiet" onPress={() => onChoose(null)} />
      )}
      {open && (
        <ChoiceSheet
          title="Choose a course"
          options={[ALL, ...options]}
          value={courseId}
          onChange={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
