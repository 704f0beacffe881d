type: practical
title: Read a real leaflet or web page
concepts: [main-points, text-layout, word-meanings]
minutes: 15
task: |-
  Choose a leaflet, a notice or a web page that is useful to you. Try your reading methods on it.

  Do not use anything that shows private details.
steps:
  - id: step1
    text: Take a photo or a screenshot of the text.
    needsEvidence: true
  - id: step2
    text: Skim the heading and the first sentences. Say the main point.
    needsEvidence: false
  - id: step3
    text: Think of one question. Scan for its answer.
    needsEvidence: false
  - id: step4
    text: Find two layout features.
    needsEvidence: false
  - id: step5
    text: Choose one hard word. Note your guess at its meaning, and then check it in a dictionary.
    needsEvidence: true
reflectionPrompts:
  - What was the main point, and what detail did you find?
  - Which layout features helped, and how?
  - How did you work out the hard word?
rubric:
  - id: point
    title: Main point and detail
    description: Says what you found out.
    marks: 2
    keyPoints:
      - Gives the main point of the text.
      - Gives one exact detail.
    nextStep: Give the main point in one sentence, and then one exact detail.
  - id: layout
    title: Layout
    description: Explains how the layout helped.
    marks: 2
    keyPoints:
      - Names two layout features.
      - Says how a feature helped.
    nextStep: Name two features, and say what one of them helped you to do.
  - id: word
    title: A hard word
    description: Describes your method.
    marks: 2
    keyPoints:
      - Gives a word and its meaning.
      - Says how the meaning was found or checked.
    nextStep: Give the word, its meaning and the clue that you used.
goodAnswer: |-
  My leaflet said that the chemist can treat some illnesses without an appointment. I scanned for Saturday, and found that it shuts at 1 pm.

  It had subheadings and bullet points. The subheadings took me straight to the opening times.

  I did not know "consultation". The next sentence was about talking in a private room, so I guessed that it meant a talk. The dictionary said that it is a meeting to get advice.
