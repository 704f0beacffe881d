import { studyCardSchema } from '@stepwell/domain/selfStudy/cards';

export const aStudyCard = (id: string, changes = {}) =>
  studyCardSchema.parse({
    v: 1,
    id,
    pathwayId: 'p',
    topicId: 'cells',
    front: 'What do ribosomes make?',
    back: 'Proteins',
    createdAt: 1,
    memory: null,
    removed: false,
    ...changes,
  });
