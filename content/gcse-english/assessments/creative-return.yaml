type: writing
title: 'Creative writing: going back'
concepts: [description, narrative, crafting]
minutes: 45
task: |-
  A website is collecting creative writing. Choose **one** task.

  **Either:** Describe a building that has been left empty.

  **Or:** Write a story about returning something.

  Plan for five minutes, and leave five to check. In the real exam, one choice may come with a photograph. The good answer here is a story.
words: [350, 600]
plan:
  - Which task will you do?
  - Who is there, and what do they want? Or what is your mood?
  - What is in the way? Or what will you look at closely?
  - What will change?
  - What is your last line?
starters:
  - The door was
  - For eleven years,
  - Inside,
  - Without a word,
  - On the way out,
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
  - text: |-
      The book was twenty-six years overdue.

      Danny had worked out the fine on the bus, and then wished that he had not. Now he stood in the doorway of the library in his work boots, dripping on the mat, with a carrier bag held against his chest like something that he had run over.
    note: The first line raises a question. We have one person, one place and one problem.
  - text: 'Everything had shrunk. The shelves, which he remembered as cliffs, barely reached his shoulder. Only the smell was the same: radiators, raincoats and glue. Beside the door was a metal slot marked RETURNS, and he saw at once how easy it would be. One push, and he could be back on the bus.'
    note: Exact details set the scene, and he is given a choice.
  - text: He had been nine when he borrowed it. He had chosen it for the shark on the cover, and because it was thick, and because Lee Barker had been watching. For three weeks he had carried it everywhere, turning a page whenever the others turned theirs. He had not been able to read a line. Taking it back would have meant that it had beaten him, so it had gone under the bed, and then into a box, and then into four different lofts.
    note: A short flashback, marked by "had", shows why it matters.
  - text: He walked past the slot.
    note: The choice has a paragraph to itself.
  - text: |-
      The librarian had green hair and looked about fifteen. She opened the cover, studied the faded date and raised one eyebrow.

      "Slow reader?" she asked.

      The old heat rushed up his neck. He thought of two years of Tuesday evenings, of his tutor's patient finger, and of last night at the kitchen table, when he had turned a page and found that there were no more.

      "Yes," he said. "But I finished it."
    note: A little dialogue carries the climax. Each speaker has a new line.
  - text: |-
      She looked at him properly then. Without a word, she tapped at her keyboard, frowned and tapped again.

      "It's not on the system," she said. "So I can't charge you. Was it any good?"

      Danny considered. "Not really. The shark's hardly in it."

      She laughed so loudly that a man looked up from his newspaper. Then she reached under the desk, and slid a new plastic card towards him, with a thicker book beneath it.
    note: We see her only from the outside, so the viewpoint stays with Danny.
  - text: Outside, the rain had thinned to a shine. He found a seat on the bus, wiped his hands on his jacket and checked the slip inside the cover. He had three weeks.
    note: The ending echoes the opening, and does not explain the lesson.
