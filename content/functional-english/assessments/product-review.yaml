type: writing
title: 'Writing paper 3: a review'
concepts: [documents, cohesion, complex-sentences]
minutes: 30
task: |-
  A consumer website wants detailed reviews. Write a review of a product or a service that you have used. It can be real or made up.

  Describe your experience, weigh its strengths and weaknesses, and say who it would suit.
words: [200, 300]
plan:
  - What is your title?
  - What did you buy, and why?
  - What are its strengths?
  - What are its weaknesses?
  - What is your verdict?
starters:
  - Having used
  - Its greatest strength
  - On the other hand,
  - Although
  - Overall,
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Says what was used, and why.
      - Develops strengths, with examples.
      - Develops weaknesses, with examples.
      - essential: Gives a verdict.
    nextStep: Support each judgement with something that happened.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a title.
      - Uses a paragraph for each topic.
      - Links ideas with markers.
    nextStep: Add a title, and lead the reader to your verdict.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a register that suits the public.
      - Uses exact, descriptive words.
    nextStep: Use exact, lively words for other shoppers.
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
  - text: 'The Swift air fryer: quick, but not quiet'
    note: The title gives the verdict in a few words.
  - text: Having listened to my sister praise her air fryer for a year, I finally bought my own for £65. I have now used it almost daily for three months, mostly to cook for two people after a late shift.
    note: The opening shows why the reader can trust this review.
  - text: 'Its greatest strength is speed. A baked potato, which takes over an hour in my oven, is ready in thirty-five minutes. The controls are refreshingly simple: one dial for heat and one for time. In addition, the basket can go in the dishwasher, and it still looks new.'
    note: Each judgement has an exact example.
  - text: On the other hand, it is surprisingly loud. If you enjoy the radio while you cook, you will have to choose between them. The box also claims that it "feeds the whole family", which could only be true of a family with very small appetites. When my parents visited, I had to cook in three batches. By the time that the last chips were ready, the first were cold.
    note: A marker signals the turn. Gentle humour suits the audience.
  - text: Overall, I would recommend the Swift to anyone who lives alone or as a couple. Although it has its faults, it has saved me time and cut down my takeaways. Larger households, however, should spend a little more on a bigger model.
    note: The verdict says who it suits, and who it does not.
