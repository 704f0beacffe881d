type: writing
title: Rehearse your turn in a discussion
concepts: [speaking-up, listening]
minutes: 8
spoken: true
task: |-
  Your group is discussing whether shops should stop taking cash.

  Lee says: "I think they should. Cards are quicker, and everyone has one now."

  Lee has finished. Take your turn aloud. Respond to his point, give your own view with evidence, and invite someone else to speak.
words: [50, 130]
plan:
  - What did Lee say?
  - What do you think, and why?
  - What example can you give?
  - Who will you ask next?
starters:
  - Can I add something?
  - I see your point, but
  - I agree, and
  - For example,
  - What do you think,
rubric:
  - id: respond
    title: Responding to others
    description: Shows that you have followed what was said.
    marks: 4
    keyPoints:
      - Refers to what Lee said.
      - Invites another person to speak.
    nextStep: Mention Lee's point first. End with a question for someone else.
  - id: ideas
    title: What you say
    description: Gives clear, relevant ideas and supports them.
    marks: 4
    keyPoints:
      - essential: Gives a view on the subject.
      - Supports it with a reason and an example.
    nextStep: Add a reason and an example to your view.
  - id: manner
    title: Words for your listeners
    description: Chooses words that suit the people and the situation.
    marks: 3
    keyPoints:
      - Agrees or disagrees politely.
    nextStep: Talk about the idea, not the person.
goodAnswer:
  - text: Can I add something? I see your point, Lee. Cards are quicker.
    note: The speaker asks for a turn, and shows that they listened.
  - text: But I think shops should still take cash, because some people depend on it. For example, my gran takes out her money each Monday, so that she can see what's left.
    note: A view, a reason and an example.
  - text: What do you think, Priya? Do many people pay with cash where you work?
    note: A question passes the turn on.
