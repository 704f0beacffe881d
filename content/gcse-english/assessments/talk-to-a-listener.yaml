type: practical
title: Give your talk to a listener
concepts: [spoken-presentation]
minutes: 30
task: |-
  Give your talk to one person whom you trust, in the room or on a call. Aim for about four minutes, and then take questions.

  If nobody is free, record yourself. Write three questions beforehand, and answer them aloud. This is a rehearsal, and does not count as the real assessment.
steps:
  - id: cards
    text: Make five cue cards, with a few words on each. Take a photo of them.
    needsEvidence: true
  - id: talk
    text: Give the talk from your cards, and time it.
    needsEvidence: false
  - id: questions
    text: Take three questions. Answer, explain and extend.
    needsEvidence: false
  - id: feedback
    text: Ask what was clearest and what was hard to follow, or listen to your recording.
    needsEvidence: false
  - id: change
    text: Change one card, using what you learned.
    needsEvidence: false
reflectionPrompts:
  - What was your talk's question, and how did you organise it?
  - Give one question that you answered, and your reply.
  - What did you notice about your Standard English?
  - What will you change?
rubric:
  - id: talk
    title: The talk
    description: Describes what you presented.
    marks: 2
    keyPoints:
      - Gives the subject and how it was organised.
      - Comments on the use of Standard English.
    nextStep: Name your question and your main points.
  - id: respond
    title: Responding
    description: Shows how you dealt with questions and feedback.
    marks: 2
    keyPoints:
      - Reports an answer that had a reason or an example.
      - Names a change to make next time.
    nextStep: Give your reply in full, with its reason.
goodAnswer: |-
  My question was whether children should have to learn to swim. I opened with a story, made three points and ended with my answer.

  My brother asked who would pay. I said that councils should, because lessons cost less than rescues. I noticed that I said "we was" twice, so I am practising "we were". He found my second point rushed, so I will add an example and write "pause" on that card.
