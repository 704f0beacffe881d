type: practical
title: Try your talk on a real listener
concepts: [speaking-up, listening]
minutes: 15
task: |-
  The real assessment is with other people, so it helps to practise with one. Choose someone that you feel at ease with. A phone or video call is fine.

  Do not record the other person.
steps:
  - id: step1
    text: Make a cue card with a few key words, and take a photo of it.
    needsEvidence: true
  - id: step2
    text: Give your talk for two or three minutes.
    needsEvidence: false
  - id: step3
    text: Ask your listener for two questions, and answer them.
    needsEvidence: false
  - id: step4
    text: Ask them an open question about the subject.
    needsEvidence: false
  - id: step5
    text: Note one thing that went well, and one thing to change.
    needsEvidence: true
reflectionPrompts:
  - What were you asked, and how did you answer?
  - What did you ask, and what did you learn?
  - What will you do differently next time?
rubric:
  - id: answers
    title: Answering
    description: Describes how you answered a question.
    marks: 2
    keyPoints:
      - Reports a question from the listener.
      - Reports an answer with a reason or an example.
    nextStep: Give one question, and what you said.
  - id: asking
    title: Asking
    description: Describes your own question.
    marks: 2
    keyPoints:
      - Reports an open question.
      - Gives the main point of the reply.
    nextStep: Ask a question that starts with how, what or why.
  - id: next
    title: Next time
    description: Looks back at the talk.
    marks: 2
    keyPoints:
      - Names something that went well.
      - Names something to change.
    nextStep: Name one thing to keep, and one to change.
goodAnswer: |-
  I talked to my cousin about fishing. She asked if it was expensive. I said no, because my first rod cost only £15.

  I asked what puts her off trying it. She said that she would not like sitting in the cold.

  My examples went well. I spoke too fast, so next time I will pause after each point.
