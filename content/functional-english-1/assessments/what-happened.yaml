type: writing
title: Write down what happened
concepts: [grammar, spelling, homophones]
minutes: 15
task: |-
  Yesterday, you and a workmate saw a customer slip on a wet floor. The customer was not badly hurt. Your manager asks for a short written account.

  Say what happened, what you both did and what will be done in future. You can make up the details.
words: [70, 120]
plan:
  - When and where did it happen?
  - What did you see?
  - What did you both do?
  - What will change?
starters:
  - Yesterday at
  - We saw
  - After that,
  - In future, we will
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Says when and where it happened.
      - essential: Says what happened to the customer.
      - Says what the staff did, in order.
      - Says what will be done in future.
    nextStep: Tell it in time order. End with what will change.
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
  - text: Yesterday at two o'clock, Ben and I were filling the shelves near the main door.
    note: Two people take "were". "Shelf" becomes "shelves".
  - text: We saw a customer come in from the rain. She slipped on the wet floor and dropped her shopping.
    note: Every verb is in the past. "Slipped" and "dropped" double their last letter.
  - text: I checked that she was not hurt, and Ben brought a chair. After that, we dried the floor. There was no warning sign, because it was in the store room.
    note: '"Dry" changes its y to make "dried". "There was" uses the right "there".'
  - text: In future, we will keep a sign by the door. We will put a mat there too.
    note: The time really changes here, so the tense changes too.
