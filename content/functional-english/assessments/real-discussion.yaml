type: practical
title: Take part in a real discussion
concepts: [discussions, presentations, following-speakers]
minutes: 20
task: |-
  The real assessment is in a group, so practise with one or two people that you feel at ease with. A call is fine. Choose something to decide together, such as a day out.

  Do not record the other people.
steps:
  - id: step1
    text: Note your view, two reasons and some useful phrases. Take a photo of your notes.
    needsEvidence: true
  - id: step2
    text: Explain your view for about two minutes, and take questions.
    needsEvidence: false
  - id: step3
    text: Ask an exact question about someone else's view.
    needsEvidence: false
  - id: step4
    text: Build on an idea, or offer a compromise.
    needsEvidence: false
  - id: step5
    text: Sum up. Ask for one piece of feedback, and write it down.
    needsEvidence: true
reflectionPrompts:
  - What did you ask, and what did you learn?
  - How did you move the discussion forward?
  - What feedback did you get, and what will you do about it?
rubric:
  - id: ask
    title: Your question
    description: Shows that you followed another person.
    marks: 2
    keyPoints:
      - Reports a relevant question.
      - Reports what was learned.
    nextStep: Point to what they said, and ask one exact thing.
  - id: move
    title: Moving it on
    description: Describes a constructive turn.
    marks: 2
    keyPoints:
      - Describes building, redirecting or a compromise.
      - Says what came of it.
    nextStep: Give your words, and what happened next.
  - id: feedback
    title: Feedback
    description: Responds to a comment.
    marks: 2
    keyPoints:
      - Reports the feedback.
      - Names a change.
    nextStep: Name one change that you will make.
goodAnswer: |-
  My brother said that the coast was too far. I asked how long he was willing to drive, and he said an hour.

  I suggested the lake, because it has a beach and is forty minutes away. Everyone agreed.

  My sister said that I talked over her once. Next time, I will wait for the end of the sentence before I come in.
