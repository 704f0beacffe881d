type: writing
title: Tell one moment in controlled sentences
concepts: [functional-english-1/sentences, functional-english-1/commas, functional-english-1/apostrophes, functional-english/punctuation-range, functional-english/complex-sentences]
minutes: 15
task: |-
  Write about a time when you were waiting for something. It can be true or invented.

  Include one sentence that begins with "Although" or "When", one apostrophe, and one colon or semicolon. Then check where every sentence ends.
words: [60, 140]
plan:
  - Where were you, and what were you waiting for?
  - What did you notice while you waited?
  - How did the wait end?
starters:
  - When I arrived,
  - Although
  - There was only one
  - At last,
rubric:
  - id: moment
    title: The moment
    description: Tells one event clearly.
    marks: 2
    keyPoints:
      - Makes clear what the wait was for.
      - Tells it in an order that is easy to follow.
    nextStep: Say where you were, and how the wait ended.
  - id: control
    title: Sentences and punctuation
    description: Uses the marks that the task asks for.
    marks: 4
    accuracy: true
    keyPoints:
      - Each sentence has a capital letter and an end mark, with no comma splices.
      - A sentence that begins with Although or When has its comma in the right place.
      - An apostrophe is used correctly.
      - A colon or semicolon is used correctly.
    nextStep: Look at each comma. If both sides could stand alone, use a full stop.
goodAnswer:
  - text: When I reached the airport, my sister's flight was already two hours late. I bought a tea, found a seat and watched the doors.
    note: A comma ends the "When" part. The apostrophe shows whose flight it is.
  - text: 'Although we spoke every week, I had not seen her for nine years. One thought kept coming back: I might not know her.'
    note: The colon introduces the thought.
  - text: At last, the doors slid open. Her hair was grey; her walk was exactly the same.
    note: The semicolon joins two full sentences that belong together.
