type: writing
title: Describe a place in three shots
concepts: [description, crafting]
minutes: 20
task: |-
  Describe a kitchen at the end of a long day. You can use the picture for ideas, or a kitchen that you know.

  Write three short paragraphs: a wide view, one small object and one person. Keep to one mood.
materials:
  - kind: scene
    title: A kitchen
    backdrop: kitchen
    things:
      - clock
      - sink
      - pan
      - bin-overflowing
      - cook
words: [100, 220]
plan:
  - What is your mood, in one word?
  - What can be seen and heard in the whole room?
  - Which small object will you look at closely?
  - What is the person doing?
starters:
  - At last,
  - Above the sink,
  - In the corner,
  - Slowly,
rubric:
  - id: detail
    title: Detail and mood
    description: Lets the reader see and feel the place.
    marks: 6
    keyPoints:
      - Keeps to one mood.
      - Uses exact details, including a sound, smell or touch.
      - Has one fresh image.
    nextStep: Swap a feeling word for something that a camera could film.
  - id: shape
    title: Shape
    description: Moves the focus on purpose.
    marks: 2
    keyPoints:
      - Moves from a wide view to an object and a person.
    nextStep: Give each camera shot its own paragraph.
  - id: sentences
    title: Sentences
    description: Varies sentences, and keeps them correct.
    marks: 2
    accuracy: true
    keyPoints:
      - Openers and lengths vary.
      - Sentences end in the right places.
    nextStep: Start one sentence with where, and make another very short.
goodAnswer:
  - text: At last, the fans have stopped. The kitchen ticks as it cools, and the smell of onions settles over everything like dust. Along the wall, the ladles hang their heads.
    note: Sound and smell set a tired mood, without the word "tired".
  - text: In the sink, one pan has been left to soak. A grey skin has formed on the water, and a single pea drifts across it, slowly, like the last swimmer in a pool.
    note: The focus narrows to something tiny, with an image that suits closing time.
  - text: The cook sits on an upturned bucket. She has undone one shoe, and seems to be gathering her strength for the other. Above her, the clock shoves its hand towards midnight, while the tap counts out the seconds until she must come back. Drip. Drip.
    note: One small action shows her exhaustion. A long sentence gives way to two fragments.
