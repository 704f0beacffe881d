type: scenario
title: Compare two views in writing
concepts: [compare-views, formality-bias, arguments]
minutes: 15
situation: Your college is thinking of banning phones in class. You have been asked to read two views, and compare them for the student council.
materials:
  - kind: document
    title: 'Text A: A tutor''s report'
    style: article
    text: Phones can be a distraction. In a trial with six classes, the share of work finished rose from 70% to 85% when phones were put away. However, some students rely on them for reading support. A limited ban may therefore be appropriate.
  - kind: document
    title: 'Text B: A student''s post'
    style: article
    text: 'Sure, we all sneak a look sometimes. But a ban? We''re adults, not toddlers! My phone is my lifeline: it''s how the nursery reaches me. The control freaks who dreamed this up clearly don''t have kids.'
question: Compare the writers' views, and how they convey them. Quote both texts. Say which is more balanced, and why.
rubric:
  - id: views
    title: Their views
    description: Finds a likeness and a difference.
    marks: 2
    keyPoints:
      - Says that both accept that phones distract, or that some people need them.
      - Says that A favours a limited ban, whereas B opposes a ban.
    nextStep: Look for one point that both accept.
  - id: methods
    title: Their methods
    description: Compares how the views are put.
    marks: 3
    keyPoints:
      - Names a method in A, such as statistics or a formal tone.
      - Names a method in B, such as a metaphor or personal experience.
      - Quotes from both texts.
    nextStep: Name a method in each text, and quote it.
    mistakes:
      - wrong: Describe only one text.
        follows: The council hears one side, and cannot compare.
  - id: bias
    title: Balance
    description: Judges how fair each is.
    marks: 1
    keyPoints:
      - Says which is more balanced, with a reason.
    nextStep: Look for loaded words.
goodAnswer: Both writers accept that phones distract. Text A calls them "a distraction", and Text B admits "we all sneak a look". However, A supports "a limited ban", whereas B is against a ban. A uses a formal tone and statistics, such as "85%", to seem reliable. In contrast, B uses personal experience and the metaphor "my lifeline" to win sympathy. Text A is more balanced, because it weighs both sides. Text B insults its opponents as "control freaks".
