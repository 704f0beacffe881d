type: writing
title: 'Writing paper 1: a letter of complaint'
concepts: [formats, plan-and-check]
minutes: 30
task: |-
  You bought a sofa. It came late, and it was damaged. You rang the shop, but nobody rang back.

  Write a letter to the manager, Mr Howe, at Comfort Rooms, 20 Bridge Street, Norton NT1 5DA.

  Say what you bought, what went wrong and what you want him to do.
words: [150, 220]
plan:
  - What goes at the top of a letter?
  - What did you buy, and when?
  - What went wrong? How did it affect you?
  - What do you want, and by when?
starters:
  - I am writing to complain about
  - When it arrived,
  - Although I rang
  - I would like you to
  - I look forward to
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Says what was bought, and when.
      - essential: Explains what went wrong.
      - Says what the manager should do.
      - Gives enough detail for him to act.
    nextStep: Cover all three points, and add an exact detail to each.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has both addresses and a date.
      - Has a greeting and a sign-off that match.
      - Uses paragraphs in a sensible order.
    nextStep: Give both addresses and the date. A name takes "Yours sincerely".
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Uses formal words.
      - Is firm and polite.
    nextStep: Use facts, with no slang or insults.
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
  - text: |-
      5 Hill View
      Norton NT3 2PQ

      Comfort Rooms
      20 Bridge Street
      Norton NT1 5DA

      18 May 2027

      Dear Mr Howe,
    note: Both addresses and the date come before the greeting.
  - text: I am writing to complain about a grey sofa that I bought from your shop on 20 April. It cost £450, and my order number is 7731.
    note: The first sentence gives the purpose. The details help him to find the order.
  - text: I was told that it would come on 4 May, so I took a day off work. However, it did not arrive until a week later. When I unwrapped it, I found a long tear in one arm. One of the legs is also loose, so it is not safe for my family to sit on.
    note: The problems are in time order, with their effect.
  - text: Although I have rung your shop twice, nobody has called me back. I am disappointed because I have always had good service from you before.
    note: '"Although" and "because" make complex sentences. The tone stays polite.'
  - text: I would like you to replace the sofa by the end of this month. If that is not possible, please collect it and give me a full refund.
    note: It says exactly what should happen, and by when.
  - text: |-
      Yours sincerely,
      Alex Turner
    note: The greeting used a name, so the sign-off is "sincerely".
