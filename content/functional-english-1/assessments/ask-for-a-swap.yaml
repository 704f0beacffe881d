type: writing
title: Email to ask for a change of hours
concepts: [formats, paragraphs]
minutes: 20
task: |-
  You want to take a course on Tuesday evenings, but you work then. Write an email to your manager, Mrs Doyle.

  Say what you want and why. Suggest how your shift could be covered. You can make up the details.
words: [90, 150]
plan:
  - What will the subject line say?
  - What are you asking for?
  - Why do you want it?
  - How could the shift be covered?
starters:
  - I am writing to ask
  - This is because
  - Although
  - If you agree,
  - Please could you
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Asks clearly for a change of hours.
      - Gives the reason, with a detail such as the dates.
      - Suggests how the shift could be covered.
    nextStep: Ask for the change, give your reason and offer a way to cover the shift.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a subject line, a greeting and a sign-off.
      - Uses a paragraph for each topic.
    nextStep: Add a subject line, a greeting and a sign-off. Give each topic a paragraph.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Is polite, with no slang.
    nextStep: Ask politely, in full words.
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
      Subject: Request to change my Tuesday shift

      Dear Mrs Doyle,
    note: The subject line names the topic.
  - text: I am writing to ask if I can stop working on Tuesday evenings for ten weeks, from 7 September.
    note: The request comes first, with exact dates.
  - text: I have been offered a place on a computer course, which runs only on that night. It will help me at work because I will learn to use spreadsheets.
    note: This paragraph gives the reason. "Because" makes a complex sentence.
  - text: Although Tuesdays are busy, Karl has said that he can cover them. If you agree, I will work his Thursday shift instead.
    note: It solves the manager's problem before she has to ask.
  - text: |-
      Please could you let me know by Friday?

      Kind regards,
      Sam Okoro
