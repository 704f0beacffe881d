type: writing
title: Answer a question aloud
concepts: [interview-answers]
minutes: 12
task: |-
  An interviewer says, "Tell me about a time when something went wrong, and what you did about it."

  Answer with one true example from work, home, study or volunteering. Only your words are marked. Pauses and accent do not matter.
words:
  - 70
  - 160
spoken: true
plan:
  - Where were you?
  - What needed doing?
  - What did you do yourself? Give two or three actions.
  - What happened in the end?
starters:
  - Last year, I was
  - I needed to
  - First, I
  - In the end
rubric:
  - id: scene
    title: The event
    description: Sets the scene briefly.
    marks: 2
    keyPoints: [Describes one real event., Says what needed doing.]
    nextStep: Start with where you were and what went wrong.
  - id: action
    title: Your part
    description: Shows your own skill.
    marks: 3
    keyPoints:
      - essential: Says what they did themselves.
      - Gives at least two clear actions.
      - Spends most of the answer on the actions.
    nextStep: Use "I", and give your actions one at a time.
    mistakes:
      - wrong: Say only what you usually do, or would do.
        follows: The interviewer has no real event to score.
  - id: result
    title: The ending
    description: Finishes the example.
    marks: 1
    keyPoints: [Says what happened because of the actions.]
    nextStep: End with the result, or with what you learnt.
goodAnswer:
  - text: Last summer, I was organising my niece's party. The hall cancelled two days before, and I needed a place for 15 children.
    note: The situation and task take only two sentences.
  - text: First, I listed five places nearby and phoned each one. I found a scout hut that was free, and I visited to check that it was safe. Then I messaged every parent, and rang the three who did not reply.
    note: This is the longest part. Every action begins with "I".
  - text: In the end, all 15 children came to the right place. Now I always confirm a booking a week before.
    note: It gives a result and something learnt.
