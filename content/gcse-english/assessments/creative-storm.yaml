type: writing
title: 'Creative writing: the storm'
concepts: [description, narrative, crafting]
minutes: 45
task: |-
  Your college is running a writing competition. Choose **one** task.

  **Either:** Describe a place during a storm.

  **Or:** Write the opening of a story about an unexpected visitor.

  Plan for five minutes, and leave five to check. In the real exam, one choice may come with a photograph. The good answer here is the opening of a story.
words: [350, 600]
plan:
  - Which task will you do, and in what mood?
  - Which viewpoint and tense will you keep to?
  - Which details will bring the place to life?
  - What will change?
  - Where will you stop?
starters:
  - Nobody came
  - All evening,
  - At first,
  - It was only when
  - Behind me,
rubric:
  - id: content
    title: Holding the reader
    description: Creates a place, a person or a moment that a reader can believe in.
    marks: 12
    keyPoints:
      - essential: Is a description or a story that answers the chosen task.
      - Builds a clear mood.
      - Shows feelings or atmosphere through exact details.
      - Uses at least one fresh image that suits the mood.
    nextStep: Find a sentence that names a feeling. Replace it with something that could be seen or heard.
  - id: shape
    title: Organisation
    description: Gives the piece a shape that the reader can feel.
    marks: 12
    keyPoints:
      - The opening draws the reader into one scene.
      - Each paragraph moves the focus on.
      - Something changes, while the viewpoint stays steady.
      - The ending feels chosen, such as an echo or a question.
    nextStep: Plan your last line first. Make it bring back something from your opening.
  - id: sentences
    title: Sentences and punctuation
    description: Controls sentences, and varies them for effect.
    marks: 8
    accuracy: true
    keyPoints:
      - Sentences nearly always begin and end in the right place.
      - Sentence lengths and openers vary.
      - Uses some punctuation beyond full stops and commas correctly.
      - Grammar is Standard English, with steady tenses.
    nextStep: Read each sentence alone. Mend any comma that joins two sentences, and put one short sentence at a key moment.
  - id: words
    title: Vocabulary and spelling
    description: Chooses exact words, and spells them accurately.
    marks: 8
    accuracy: true
    keyPoints:
      - Uses precise and varied words.
      - Common words are spelt correctly.
      - Most longer or less common words are spelt correctly.
      - Words that sound alike, such as their and there, are used correctly.
    nextStep: Swap three vague words for exact ones. Then check the words that you often misspell.
goodAnswer:
  - text: Nobody comes to the Seaview Hotel in January. That was why I had taken the job.
    note: The opening gives a place and a voice, and hints at a secret.
  - text: From ten at night until six, I sat behind the desk with twenty-nine keys hanging at my back, and one empty hook. The key to Room 12 had been missing for longer than anyone could remember. Mrs Garrity, who owned the place, would not have the lock changed; she would not discuss it, either. Every Friday she dusted the outside of the door.
    note: An odd detail is planted early, to be used later.
  - text: That night, the storm had been working on the building for hours, trying each window in turn like a thief. Buckets stood along the corridor, plinking. At midnight the radio announced that the coast road was closed in both directions, and at ten past, the lights shivered and died. I found a candle in the drawer. I had just persuaded it to burn when somebody rang the bell on the desk.
    note: The simile suits the uneasy mood. The closed road makes a visitor seem impossible.
  - text: I had not heard the door.
    note: A one-line paragraph gives the first shock.
  - text: |-
      He was a small, neat man of about seventy, with a brown suitcase and a hat, which he removed. His face was creased and weathered, like a map that had been folded too often. He looked round at the stairs, the stopped clock and the bald patch in the carpet, and he nodded to each of them.

      "You've moved the piano," he said.

      "We haven't got a piano."

      "No," he agreed sadly. "I suppose she wouldn't have kept it."
    note: The dialogue is short, and each line adds to the mystery.
  - text: I opened the register, mainly to give my hands something to do. Rain hurled itself at the glass. I explained that the boiler was off and the kitchen was shut, but that he could have any room he liked, and I heard my own voice going on and on, high and bright, like a kettle. Above us, a floorboard creaked. Mrs Garrity, who took two tablets every night and slept through anything, was out of bed.
    note: The narrator's fear is shown, and never named.
  - text: |-
      "That's kind," said the man, "but I have a room."

      He felt in his coat, and laid something on the desk between us. It was worn almost smooth. I had to bring the candle close before I could read the number.
    note: It stops on purpose. The missing key returns, and the reader supplies the number.
