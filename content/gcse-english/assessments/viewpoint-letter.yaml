type: writing
title: 'Viewpoint writing: a letter on going online'
concepts: [forms, argument, rhetoric]
minutes: 45
task: |-
  "Counters, ticket offices and cash are out of date. Every service should move online."

  Write a letter to your MP, in which you explain your point of view on this statement.

  Plan for five minutes, and leave five to check. Use invented names. You can invent believable examples, as the good answer does.
words: [350, 600]
plan:
  - What is your view, in one sentence?
  - Who is affected, and how?
  - What are your two main points, and their evidence?
  - What would the other side say, and how will you answer?
  - What do you want your MP to do?
starters:
  - Dear
  - I am writing because
  - For many people,
  - I accept that
  - I therefore ask you to
rubric:
  - id: voice
    title: Convincing the reader
    description: Explains a view in a way that suits an MP.
    marks: 12
    keyPoints:
      - essential: Gives a clear view on the statement.
      - Opens and closes as a formal letter.
      - Keeps a polite, formal register.
      - Uses rhetorical devices that sharpen its points.
    nextStep: Speak to your MP directly, and ask for one thing.
  - id: shape
    title: Organisation
    description: Leads the reader through one line of argument.
    marks: 12
    keyPoints:
      - The opening gains attention.
      - Develops at least two points in linked paragraphs, with reasons or evidence.
      - States an opposing view, and answers it.
      - Ends strongly, with a call to act or a return to the opening.
    nextStep: Give each point a paragraph with a reason and an example. Add one that begins "It is true that".
  - id: sentences
    title: Sentences and punctuation
    description: Controls sentences, and varies them for effect.
    marks: 8
    accuracy: true
    keyPoints:
      - Sentences nearly always begin and end in the right place.
      - Sentence lengths and openers vary.
      - Uses some punctuation beyond full stops and commas correctly.
      - Grammar is Standard English, with steady tenses.
    nextStep: Read each sentence alone. Mend any comma that joins two sentences, and put one short sentence at a key moment.
  - id: words
    title: Vocabulary and spelling
    description: Chooses exact words, and spells them accurately.
    marks: 8
    accuracy: true
    keyPoints:
      - Uses precise and varied words.
      - Common words are spelt correctly.
      - Most longer or less common words are spelt correctly.
      - Words that sound alike, such as their and there, are used correctly.
    nextStep: Swap three vague words for exact ones. Then check the words that you often misspell.
goodAnswer:
  - text: |-
      Dear Ms Harcourt,

      Last month my father, who spent forty years repairing aircraft, was defeated by a car park. The machine no longer took coins. The sign told him to download an app. After twenty minutes he drove home, and missed his hospital appointment. I am writing because I believe that online services should be a choice, and never the only door.
    note: A short story leads to the view. The door image will run through the letter.
  - text: My father is far from alone. Our town has lost both of its banks and its ticket office in three years. Each closure came with a cheerful poster, explaining that it was for our convenience. Yet many of your constituents cannot see a small screen, cannot remember a dozen passwords or cannot afford data at the end of the month. The people who most need public services are the least able to reach them.
    note: It widens from one man to the MP's own voters.
  - text: There is a second loss, which is harder to measure. A website can answer a question, but it cannot notice anything. Anita Rao, who worked at our bank until it closed, told me that she once stopped a widower from sending his savings to a criminal. "His form was perfect," she said. "It was his hands that were shaking." Which app would have seen that?
    note: A new point has its own evidence, and ends on a rhetorical question.
  - text: I accept that technology has made life easier for millions, including me. I also accept that counters cost money. However, closing them does not make the cost disappear; it merely moves it. It moves to the daughter who takes a morning off to fill in a form, to the library that has become an unpaid help desk, and to the clinic with an empty chair. What looks like a saving in one budget is a bill in another.
    note: It admits the other side's best point, and answers with a list and an antithesis.
  - text: |-
      I therefore ask you to do two things. Please press for every essential service to offer a way of reaching a human being. Please also support a shared counter in our high street, where the banks, the council and the railway could divide the rent between them.

      My father has a new appointment in March. He is not asking anyone to halt progress. He asks only that, as it goes through the door, it does not let it swing shut in his face.

      Yours sincerely,

      Joanna Price
    note: It asks for exact actions, returns to the opening and closes formally.
