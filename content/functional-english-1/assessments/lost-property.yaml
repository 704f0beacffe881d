type: writing
title: Ask about a lost bag
concepts: [sentences, commas, apostrophes]
minutes: 12
task: |-
  You borrowed your sister's bag, and left it on a bus. Write a short message to the bus company.

  Say when and where you lost it. Say whose it is, and list three things inside. Ask a question. You can make up the details.
words: [50, 90]
plan:
  - Which bus, and which day?
  - Whose bag is it? What is inside?
  - What do you want to ask?
starters:
  - I left a bag on
  - It is my
  - Inside, there is
  - Could you
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Says that a bag was left on a bus.
      - Gives the day and the route.
      - Says whose bag it is, and lists three things inside.
      - Asks a clear question.
    nextStep: Give the bus and the day, list what is inside and ask your question.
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
      Hello,

      On Tuesday morning, I left a bag on the number 14 bus to Bolton.
    note: The day and the town have capitals. A comma follows the opener.
  - text: It is my sister's bag. It is dark green and has two straps.
    note: '"Sister''s" shows belonging. "Straps" is a plain plural, so it has no apostrophe.'
  - text: Inside, there is a purse, a blue notebook and a set of keys.
    note: A comma and the word "and" keep the three items apart.
  - text: |-
      Has anyone handed it in? I can collect it on any afternoon.

      Thank you,
      Dina Ward
    note: The direct question ends with a question mark.
