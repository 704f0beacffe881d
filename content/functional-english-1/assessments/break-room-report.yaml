type: writing
title: 'Writing paper 3: a short report'
concepts: [formats, plan-and-check]
minutes: 30
task: |-
  Your manager wants to improve the room where staff take their breaks. You asked 20 staff what they think.

  Write a report for your manager. Say what is good, what the problems are and what you recommend. Use the table, and add ideas of your own.
materials:
  - kind: table
    title: What 20 staff said
    rows:
      - Comment | Staff
      - The room is clean | 17
      - There are too few chairs | 15
      - One microwave is not enough | 12
words: [150, 220]
plan:
  - What is your title?
  - What is the report for?
  - What is good? What are the problems?
  - What do you recommend, and why?
starters:
  - The purpose of this report is
  - Most staff said
  - The main problem is
  - As a result,
  - I recommend
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Says what is good.
      - Explains the problems, using the table.
      - essential: Recommends at least one change.
    nextStep: Use figures from the table, and match your advice to the problems.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a title.
      - Has subheadings.
      - Puts findings before recommendations.
    nextStep: Use a title and subheadings. Put your advice last.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Is formal and factual.
    nextStep: Keep to facts and formal words.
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
      Report on the staff break room

      Purpose
      This report looks at how the break room could be improved. I asked 20 staff for their views last week.
    note: A report has a title, and no greeting. It says where its facts came from.
  - text: |-
      What works well
      Most staff are happy with the cleaning. Seventeen people said that the room is clean, and several said that they like the large window.
    note: A subheading lets the manager find each part.
  - text: |-
      Problems
      The main problem is seating. Fifteen people said that there are too few chairs. As a result, some staff eat in their cars. Others stand up, although they have already been on their feet all morning. This is worst at one o'clock.

      Twelve people said that one microwave is not enough. When the room is busy, they spend half of their break in a queue.
    note: Each problem has a figure and an effect.
  - text: |-
      Recommendations
      I recommend that we buy six more chairs and a second microwave. If there is not enough money for both, the chairs should come first. These changes would help staff to have a proper rest.
    note: The advice matches the problems, and says which matters most.
