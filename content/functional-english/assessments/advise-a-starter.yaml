type: writing
title: Write advice for a new starter
concepts: [grammar-modals, harder-spelling]
minutes: 18
task: |-
  A new colleague, Jamie, starts next week. Write a friendly email of advice.

  Say how long you have been there. Give one firm rule, some advice and something that might happen. Mention one thing that you should have done differently. You can make up the details.
words: [100, 160]
plan:
  - How long have you worked there?
  - What must Jamie do?
  - What should Jamie do? What might happen?
  - What do you wish that you had done?
starters:
  - I have worked here for
  - You must
  - I would recommend
  - You might find
  - I should have
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Says how long the writer has been there.
      - essential: Gives a rule and some advice, and makes clear which is which.
      - Says what might happen.
      - Says what the writer should have done.
    nextStep: Use must for the rule, should for advice and might for what is possible.
  - id: spelling
    title: Spelling
    description: Spells a wide range of words correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Everyday words, and words that sound alike, are spelt correctly.
      - Longer and less common words are nearly all correct.
      - Specialist words for the topic are correct.
    nextStep: Split each long word into its parts, and check one part at a time.
  - id: punctuation
    title: Punctuation
    description: Uses a range of punctuation marks correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Sentences are marked correctly, and none are joined by a comma alone.
      - Commas and apostrophes are nearly all right.
      - At least one other mark, such as a colon, brackets or quotation marks, is used correctly.
    nextStep: Test each comma. If a whole sentence stands on each side of it, use a full stop or a semicolon.
  - id: grammar
    title: Grammar
    description: Controls longer sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Verbs agree with their subjects, and tenses and modal verbs fit the meaning.
      - Complex sentences are complete and clear.
    nextStep: Find the subject and main verb of each long sentence, and check that they match.
goodAnswer:
  - text: |-
      Hello Jamie,

      Welcome to the team. I have worked here for two years, so here is some advice.
    note: '"Have worked" reaches up to now. The noun "advice" has a c.'
  - text: You must sign in every morning, because the list of names is used if there is a fire. You should also bring a jumper, as the stockroom is usually cold. Lunch is not provided, but there is a fridge.
    note: '"Must" gives a rule, and "should" gives advice. "The list" takes "is".'
  - text: You might find the schedule confusing at first. I had been here a month before I understood it, and I should have asked sooner. Each of your colleagues is happy to help, so I recommend asking immediately.
    note: '"Had been" shows the earlier past. It is "should have", and "each" takes "is".'
  - text: |-
      I am looking forward to meeting you on Monday.

      Best wishes,
      Robin
