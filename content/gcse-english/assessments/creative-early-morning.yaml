type: writing
title: 'Creative writing: early morning'
concepts: [description, narrative, crafting]
minutes: 45
task: |-
  A magazine wants creative writing from adult learners. Choose **one** task.

  **Either:** Describe a town early in the morning.

  **Or:** Write the opening of a story about someone who cannot sleep.

  Plan for five minutes, and leave five to check. In the real exam, one choice may come with a photograph. The good answer here is a description.
words: [350, 600]
plan:
  - Which task will you do, and in what mood?
  - What is your first view or first line?
  - Which object and which person will you show?
  - What will change?
  - How will your ending echo the opening?
starters:
  - At five o'clock,
  - Under the street lamp,
  - Somewhere,
  - Then, little by little,
  - By the time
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
  - text: At five o'clock, the high street belongs to nobody. The traffic lights go through their colours for an empty road, like actors rehearsing before the audience arrives. Every shutter is down. It has rained in the night, and the pavements hold long, trembling copies of the lamps. It is so quiet that you can hear the fridges humming inside the butcher's shop.
    note: A wide shot sets a hushed mood. The theatre image will come back.
  - text: Outside the bank, someone has left a single silver shoe. It stands upright on the step, with its strap undone and a spoonful of rainwater in its toe. A few hours ago it must have been dancing. Now a snail is climbing the heel, patiently, drawing its own thin line of silver behind it. A fox stops to consider them both; then it trots away down the middle of the bus lane, as if it had a ticket.
    note: The focus closes in on one object. Exact details do the work.
  - text: Only one window is awake. Behind the steamed glass of the bakery, a woman is folding dough, pushing it away and gathering it back, pushing it away and gathering it back. Flour has turned her eyebrows white. She does not look at her hands, which have known the way for years, but gazes out at the dark with the calm face of someone who has the world to herself. When she opens the oven, the smell rolls under the door and across the street, warm as a blanket from an airing cupboard.
    note: One person does one thing. The repetition copies her movement.
  - text: 'Then, little by little, the sky begins to thin. Black fades to the grey of dishwater, and the grey to a faint, surprised pink. Chimneys step forward. A blackbird tries one note, waits, and tries another. Far off, a lorry clears its throat, and suddenly the sounds are arriving from everywhere at once: bottles, bolts, footsteps, a radio, the long metal yawn of the first shutter going up.'
    note: The light and the sound change. The list speeds up as the town wakes.
  - text: The lamps go out.
    note: One short paragraph marks the turning point.
  - text: By eight, the high street belongs to everybody. Buses shoulder their way to the kerb, and the puddles have been trodden to pieces. People hurry past the bank with their heads down and their breakfasts in paper bags. Not one of them notices the shoe. Above them all, the traffic lights go through their colours, word perfect, to a full house.
    note: The ending returns to the first line and the first image, both changed.
