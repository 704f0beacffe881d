type: writing
title: Write accurately about then and now
concepts: [functional-english-1/grammar, functional-english-1/homophones, functional-english/harder-spelling, functional-english/cohesion]
minutes: 15
task: |-
  Write two paragraphs about a place that has changed. Say what it was like before, and what it is like now.

  Use at least two of these words: there, their, they're. Then check your verbs and your spelling.
words: [70, 150]
plan:
  - Which place will you choose?
  - What was it like before?
  - What is it like now?
  - Which words will link the paragraphs?
starters:
  - Ten years ago,
  - There were
  - Today, however,
  - As a result,
rubric:
  - id: link
    title: Linked paragraphs
    description: Guides the reader from the past to the present.
    marks: 2
    keyPoints:
      - One paragraph is about the past, and one is about now.
      - Linking words show the change.
    nextStep: Begin the second paragraph with a time phrase.
  - id: accurate
    title: Grammar and spelling
    description: Keeps verbs and spellings accurate.
    marks: 3
    accuracy: true
    keyPoints:
      - Tenses are right, and verbs match their subjects.
      - At least two of there, their and they're are used correctly.
      - Nearly all other words are spelt correctly.
    nextStep: Read only the verbs. Then test each "there" and "their".
goodAnswer:
  - text: Ten years ago, the canal behind our estate was a disgrace. There were trolleys in the water, and the path was covered in glass. Parents told their children to stay away, and most of us listened.
    note: The verbs stay in the past. "There" and "their" each do their own job.
  - text: Today, however, it is the most beautiful part of the neighbourhood. Volunteers have cleared the rubbish, and they're planting a separate garden beside the lock. As a result, families walk there every weekend. Occasionally, somebody even sees a kingfisher.
    note: '"Today, however" signals the change of time and of view.'
