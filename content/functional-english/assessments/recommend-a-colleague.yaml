type: writing
title: Put a colleague forward for an award
concepts: [punctuation-range, complex-sentences]
minutes: 18
task: |-
  Your workplace or college gives an award to a helpful person. Write a short statement to put someone forward. They can be made up.

  Say who they are, list their qualities and quote something that was said about them. Try to use a pair of commas, a colon and quotation marks.
words: [90, 150]
plan:
  - Who is it? What extra fact can go between commas?
  - Which three qualities will you list?
  - What example shows them?
  - What did someone say?
starters:
  - I would like to nominate
  - She has three qualities
  - Although
  - One customer said,
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Names a person for the award.
      - Gives their qualities.
      - Gives an example.
      - Quotes someone.
    nextStep: Name the person, and support their qualities with an example and a quotation.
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
  - text: I would like to nominate Grace Obi, who runs our front desk, for this year's award.
    note: A pair of commas holds the extra information.
  - text: 'She has three qualities that we all rely on: patience, humour and a remarkable memory.'
    note: A whole sentence comes before the colon.
  - text: When the computers failed in March, Grace ran the whole day's bookings from her notebook. The rest of us were panicking; she was making tea for the queue. Not one appointment was missed, and nobody left unhappy at the end of the day.
    note: A complex sentence is followed by two linked sentences, joined with a semicolon.
  - text: One customer said, "She is the reason I keep coming back." Although Grace would never ask for thanks, nobody deserves them more.
    note: The quotation has a comma before it, a capital and its full stop inside.
