type: practical
title: Give a two-minute briefing
concepts:
  - briefing-listening
  - feedback
minutes: 25
task: |-
  Plan and give a short briefing to an imaginary team. Use this change, or invent one: from Monday, deliveries will come to the side door because the main entrance is being repaired.

  You can speak, sign or use a communication aid. Nobody else needs to be there. Use invented names. Then give yourself feedback and try again.
reflectionPrompts:
  - How did you order your briefing, and why?
  - How would you check understanding and reach anyone who was absent?
  - What feedback did you give yourself, and what changed the second time?
steps:
  - id: plan
    text: Write a plan with the main point, the reason, the actions and a checking question.
    needsEvidence: true
  - id: deliver
    text: Give the briefing and time it. Record it for yourself if that helps.
    needsEvidence: false
  - id: review
    text: Write feedback to yourself, giving the situation, the behaviour and its likely impact.
    needsEvidence: true
  - id: repeat
    text: Change one thing and give the briefing again.
    needsEvidence: false
  - id: note
    text: Write a short message for a team member who was absent.
    needsEvidence: true
rubric:
  - id: structure
    title: Structure
    description: Explains how the briefing was ordered.
    marks: 2
    keyPoints:
      - Gave the main point first, then the reason
      - Said who does what by when
    nextStep: Describe how you began and how you made the actions clear.
  - id: reach
    title: Reaching everyone
    description: Explains how you know that the message arrived.
    marks: 2
    keyPoints:
      - Asks someone to say the plan back
      - Gives absent people the details in writing
    mistakes:
      - wrong: Ask only "Is that clear?"
        follows: People nod when they are unsure, and you find out only when mistakes happen.
    nextStep: Give your checking question, and say how absent people will hear.
  - id: improve
    title: Improving
    description: Uses specific feedback to make a change.
    marks: 2
    keyPoints:
      - Describes one specific behaviour and its impact
      - Says what changed in the second attempt
    nextStep: Name something that a camera could have recorded, and what you did about it.
goodAnswer: |-
  I gave the main point first, then the reason, so that nobody missed the change. Then I said who does what by when: Asha puts up a sign by Friday.

  I would ask someone to say the plan back. I would give absent people the details in writing, and speak to them on their next shift.

  One specific behaviour was that I rushed the date. Its impact was that a listener could miss it. In my second attempt I changed that: I slowed down and said the date twice.
