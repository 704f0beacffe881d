type: writing
title: 'Writing paper 1: a review'
concepts: [formats, paragraphs, plan-and-check]
minutes: 30
task: |-
  A local website wants reviews of places to visit. Write a review of a café, a park or another place. It can be real or made up.

  Describe the place. Say what was good and what could be better. Say who you would recommend it to.
words: [150, 220]
plan:
  - What is your title?
  - Where did you go, and what is it like?
  - What was good?
  - What could be better?
  - Who would enjoy it?
starters:
  - Last month, I visited
  - The best thing was
  - However,
  - If you
  - I would recommend
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Describes the place.
      - essential: Gives opinions about it.
      - Supports good and bad points with details.
      - Says who it would suit.
    nextStep: Give good and bad points, with an example of each.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a title.
      - Uses a paragraph for each topic.
      - Ends with overall advice.
    nextStep: Add a title. Give each topic its own paragraph.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Uses describing words.
      - Has a friendly tone that suits the public.
    nextStep: Use describing words, and speak to the reader.
  - id: spelling
    title: Spelling
    description: Spells everyday and work words correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Everyday words are nearly all spelt correctly.
      - Words that sound alike, such as their and there, are the right ones.
      - Word endings, and words taken from the task, are spelt correctly.
    nextStep: Check one word at a time, from the last word back to the first.
  - id: punctuation
    title: Punctuation
    description: Uses capital letters and punctuation marks correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Sentences end with the right mark.
      - Sentences, names and the word I have capital letters.
      - Commas and apostrophes are mostly right.
    nextStep: Find where each whole idea ends. Check for an end mark, and then a capital letter.
  - id: grammar
    title: Grammar
    description: Writes whole, correct sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Verbs match their subjects, and the tense changes only when the time does.
      - Some sentences join ideas correctly with words such as because, if or although.
    nextStep: Check each verb. Then join two short sentences with because, if or although.
goodAnswer:
  - text: A cheap day out at Brook Farm
    note: The title names the place, and hints at the opinion.
  - text: Last month, I visited Brook Farm with my two children. It is a small, friendly farm on the edge of town, and the bus stops right outside. A family ticket costs £12. You can stay all day, and children under three go in free.
    note: The opening gives the facts that a visitor needs.
  - text: The best thing was feeding the lambs. The staff were patient, and they made sure that every child had a turn. There is also a huge barn full of straw, slides and toy tractors. When it started to rain, we played in there for an hour.
    note: A topic sentence is followed by examples.
  - text: However, the café could be better. We waited twenty minutes for two sandwiches because only one person was serving. The paths were also very muddy, so it would be hard to push a wheelchair.
    note: '"However" signals the change to bad points. Each has a reason.'
  - text: Overall, I would recommend Brook Farm to anyone with young children. If you take your boots and a picnic, you will have a lovely day.
    note: The ending gives advice, and speaks to the reader.
