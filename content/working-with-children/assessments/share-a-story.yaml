type: practical
title: Rehearse a story time
concepts: [talk, play]
minutes: 15
task: 'Practise sharing a picture book aloud. You need no child: read to a toy or an empty chair. Use a library book, or make up a story. Keep people out of your photographs.'
steps:
  - id: choose
    text: Choose a short story with a repeated line or a rhyme.
    needsEvidence: false
  - id: plan
    text: Note two new words, a place to pause and something to count. Photograph your notes.
    needsEvidence: true
  - id: read
    text: Read it aloud slowly. Make a comment, and wait for ten seconds.
    needsEvidence: false
  - id: again
    text: Read it again, and change one thing.
    needsEvidence: false
reflectionPrompts:
  - How would your reading get a child talking?
  - A child says, “The bear goed home.” What do you reply, and why?
  - What did you change the second time?
rubric:
  - id: turns
    title: Taking turns
    description: Says how a child joins in.
    marks: 2
    keyPoints: [Pauses or waits for the child, Comments more than questions]
    nextStep: Say where you paused, and what you said.
  - id: reply
    title: Your reply
    description: Responds to the child.
    marks: 2
    keyPoints:
      - Says it back with “went”
      - Does not make the child repeat it
    nextStep: Write your exact words.
  - id: reflect
    title: Improving
    description: Looks back.
    marks: 2
    keyPoints: [Names one change, Says why it would help a child]
    nextStep: Give one thing that you did differently.
goodAnswer: |-
  I paused before the repeated line, so that a child could say it. I made comments such as “He looks worried”, and asked only one question.

  I would say, “Yes, the bear went home.” I would not ask her to repeat it, because that puts children off talking.

  The second time I read more slowly, so that a child would have time to look and think.
