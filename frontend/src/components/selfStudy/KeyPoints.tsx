import { keyPointsOf } from '@stepwell/domain/selfStudy/outline';
import type { Topic } from '@stepwell/domain/selfStudy/topics';
import { useSkill } from '../../hooks/goals/useCatalogue';
import { Bullets } from '../kit/Bullets';
import { Loadable } from '../kit/Loadable';
import { Text } from '../kit/Text';

function Points({ points }: { points: string[] }) {
  if (points.length > 0) return <Bullets icon="bookmark-outline" items={points} />;
  return <Text tone="quiet">Stepwell has no key points for this topic. Use your own notes.</Text>;
}

function FromCatalogue({ skillId }: { skillId: string }) {
  return (
    <Loadable source={useSkill(skillId)} skeleton={[72]}>
      {(skill) => <Points points={keyPointsOf(skill)} />}
    </Loadable>
  );
}

export function KeyPoints({ topic: { id, keyPoints } }: { topic: Topic }) {
  return keyPoints ? <Points points={keyPoints} /> : <FromCatalogue skillId={id} />;
}
