import type { GoalDetail } from '../catalogue/detail';

interface AwardStep {
  title: string;
  detail: string;
}

/** Stepwell awards nothing, so a finished pathway ends with the way to the real qualification or job. */
export function stepsToAward(goal: GoalDetail): AwardStep[] {
  if (goal.goalType === 'job') {
    return [
      {
        title: 'Check what employers ask for',
        detail:
          goal.entryRoutes[0] ??
          (goal.career && 'This job’s page shows the ways in, and how long each would take you.') ??
          'Read a few adverts for this job. Note any qualification or licence that they need.',
      },
      {
        title: 'Show what you can do',
        detail: 'Add your skills to your CV. Take your record and evidence to an interview.',
      },
      {
        title: 'Get free advice',
        detail: 'Your nation’s careers service can help with applications and apprenticeships.',
      },
    ];
  }
  const { awardingBody, officialTitle, qualNumber, availability } = goal;
  const first = {
    open: {
      title: 'Find an approved centre',
      detail: `Ask a college or training provider for ${officialTitle}${qualNumber ? ` (number ${qualNumber})` : ''}. ${awardingBody} can tell you who offers it.`,
    },
    withdrawn: {
      title: 'Find the current version',
      detail: `This version is closed to new learners. Ask ${awardingBody} or a college what has replaced it.`,
    },
    notYet: {
      title: 'Ask when it starts',
      detail: `This version is not open to learners yet. Ask ${awardingBody} or a college when it starts.`,
    },
    endPoint: {
      title: 'Find an apprenticeship',
      detail:
        'This award comes at the end of an apprenticeship. You need an employer and a training provider.',
    },
  }[availability];
  return [
    first,
    {
      title: 'Ask about cost and support',
      detail: 'You may get funding. If you need extra time or a reader, ask before you book.',
    },
    {
      title: 'Take their assessment',
      detail:
        'The centre assesses you, and the awarding body gives the certificate. They may ask for more study first.',
    },
  ];
}
