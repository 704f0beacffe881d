type: writing
title: 'Writing paper 2: an article'
concepts: [formats, paragraphs, plan-and-check]
minutes: 30
task: |-
  Your college or work newsletter wants articles about ways to relax. Write an article about an activity that you enjoy.

  Explain what it is and how it helps you. Tell readers how they can start.
words: [150, 220]
plan:
  - What is your headline?
  - How will you catch the reader's interest?
  - What is the activity, and how does it help?
  - How can a reader start?
starters:
  - Do you ever
  - I started
  - The best thing about
  - All you need is
  - Why not
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Explains an activity.
      - Says how it helps, with details.
      - Tells readers how to start.
    nextStep: Say what it is, how it helps and how to start.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a headline.
      - Has an opening and an ending.
      - Uses a paragraph for each topic.
    nextStep: Add a headline, an opening and an ending.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Speaks to the reader in a friendly way.
      - Uses a language feature to add interest.
    nextStep: Speak to the reader as "you". Try a question or a rule of three.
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
  - text: Walk your worries away
    note: The headline is short, and uses alliteration.
  - text: Do you ever get home with your head still full of work? I used to feel like that every night, until I started going for an evening walk.
    note: A question draws the reader in.
  - text: I walk for half an hour after dinner. I usually follow the canal, where I see ducks, boats and the same old man with his dog. I leave my phone in my pocket because I want a real break.
    note: Details help the reader to picture it.
  - text: Walking has helped me in several ways. I sleep better, and I no longer get out of breath on the stairs. When I have a problem, I often find the answer on the way home. My family say that I am much easier to live with, too.
    note: The topic sentence tells you what the paragraph is about.
  - text: It is easy to start. All you need is a coat and some comfortable shoes. If you would like company, a group meets outside the library on Sundays.
  - text: Walking is simple, healthy and free. Why not try ten minutes today?
    note: It ends with a rule of three and something to do.
