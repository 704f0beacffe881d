type: writing
title: 'Writing paper 3: a letter to the council'
concepts: [formats, plan-and-check]
minutes: 30
task: |-
  The council plans to turn part of your local park into a car park. It has asked what people think.

  Write a letter to the Planning Office, Town Hall, Norton NT1 1AA. You do not know the reader's name.

  Give your view and your reasons. Say what you think the council should do.
words: [150, 220]
plan:
  - What goes at the top? Which greeting will you use?
  - Are you for or against?
  - What are your two reasons? Give an example for each.
  - What should the council do?
starters:
  - I am writing about
  - Firstly,
  - In addition,
  - I understand that
  - I suggest that
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Gives a clear view on the plan.
      - Gives at least two reasons.
      - Develops the reasons with details.
      - Says what the council should do.
    nextStep: State your view, give two reasons and make a suggestion.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has both addresses and a date.
      - Has a greeting and a sign-off that match.
      - Uses paragraphs in a sensible order.
    nextStep: With no name, use "Dear Sir or Madam" and "Yours faithfully".
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Uses formal words.
      - Puts the view politely.
    nextStep: Keep it formal, even where you feel strongly.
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
      41 Lime Road
      Norton NT2 8HB

      Planning Office
      Town Hall
      Norton NT1 1AA

      2 June 2027

      Dear Sir or Madam,
    note: There is no name, so this greeting is right.
  - text: I am writing about your plan to build a car park in Victoria Park. I am against it for two reasons.
    note: The reader knows the subject and the view at once.
  - text: Firstly, many families here live in flats. The park is the only safe place where their children can run about. My son learned to ride his bike on the grass that you plan to cover.
    note: One reason is developed with an example.
  - text: In addition, a car park would bring more traffic to Lime Road. This would be dangerous because the entrance is close to a school.
  - text: I understand that shoppers need somewhere to park. However, the old market site has been empty for three years. I suggest that you use that land instead. It is closer to the shops, and no trees would have to be cut down to make room.
    note: It is fair to the other side, and offers an answer.
  - text: |-
      Thank you for considering my views.

      Yours faithfully,
      Maria Costa
    note: '"Faithfully" goes with "Sir or Madam".'
