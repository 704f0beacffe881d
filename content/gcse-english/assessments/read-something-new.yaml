type: practical
title: Map a page that you have never read
concepts: [unseen-texts, themes]
minutes: 20
task: |-
  Find the first page or two of a story that is new to you. Use a book at home, a library book or a free sample.

  Read it as you would in the exam, and make a map of it on separate paper. If you normally listen to text, you can do that. Photograph only your own notes.
steps:
  - id: choose
    text: Choose a story. Note its title and its writer.
    needsEvidence: false
  - id: read
    text: Read the opening once. Keep going past any hard words.
    needsEvidence: false
  - id: map
    text: Write two or three words for each paragraph. Take a photo of your notes.
    needsEvidence: true
  - id: four
    text: Note who is there, where they are, what happens and what changes.
    needsEvidence: false
  - id: sum
    text: Sum up the opening in one sentence.
    needsEvidence: false
reflectionPrompts:
  - What did you read? Sum it up in one sentence.
  - What changed between the start and the end?
  - What did you do at a hard word?
  - What will you do again in the exam?
rubric:
  - id: read
    title: What you understood
    description: Gives the main points of the opening.
    marks: 2
    keyPoints:
      - Says briefly who is there and what happens.
      - Names a change in mood, feeling or focus.
    nextStep: Compare the first paragraph with the last.
  - id: method
    title: How you read
    description: Reflects on your way into the text.
    marks: 2
    keyPoints:
      - Describes a way of getting past a hard word.
      - Names a method to use again.
    nextStep: Name one step that helped, and say why.
goodAnswer: |-
  I read the start of a crime novel from the library. A woman goes back to her old village and finds that her brother's house is empty. She is cheerful at first, but by the end she is uneasy.

  I did not know "derelict". The next sentence had broken windows, so I guessed that it meant ruined, and carried on. I will label the paragraphs again, because I could find things without rereading it all.
