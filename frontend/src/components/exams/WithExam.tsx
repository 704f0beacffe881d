import { Failure } from '@stepwell/domain/core/failure';
import type { Exam, ExamPart } from '@stepwell/domain/exams/exam';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { ReactNode } from 'react';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { WaitingScreen } from '../assessments/WaitingScreen';

const NOT_HERE = new Failure('notFound', 'That exam paper is not part of this course.');

export interface MockContext {
  livePathway: LivePathway;
  exam: Exam;
  part: ExamPart;
}

interface WithExamProps {
  title: string;
  pathwayId: string;
  /** Left out, the first. */
  partId?: string;
  children: (context: MockContext) => ReactNode;
}

/** Waits for a pathway's exam, and says so if it has none. */
export function WithExam({ title, pathwayId, partId, children }: WithExamProps) {
  const source = useLivePathway(pathwayId);
  const livePathway = source.data;
  const exam = livePathway?.outline.exam;
  const part = exam?.parts.find(({ id }) => id === (partId ?? id));
  if (livePathway && exam && part) return children({ livePathway, exam, part });
  return <WaitingScreen title={title} source={livePathway ? { ...source, error: NOT_HERE } : source} />;
}
