type: writing
title: Persuade your manager
concepts: [persuasive-writing, cohesion, documents]
minutes: 25
task: |-
  Write an email to your manager, Mr Lewis, to propose one change at work. It could be new equipment, different hours or some training.

  Explain the problem, argue for your idea and answer one objection. You can make up the details.
words: [170, 260]
plan:
  - What do you want?
  - What does Mr Lewis care about?
  - What are your two reasons, and your evidence?
  - What might he object to?
  - What should he do next?
starters:
  - I am writing to propose
  - At present,
  - Furthermore,
  - You may be concerned that
  - I would therefore
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Proposes a clear change.
      - Supports reasons with evidence.
      - Answers an objection.
      - Ends with a call to action.
    nextStep: Give reasons that matter to a manager, and answer his likely worry.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a subject line, a greeting and a sign-off.
      - Uses a paragraph for each point.
      - Links ideas with suitable markers.
    nextStep: Use email layout, and link each paragraph to the last.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a polite, formal register.
      - Uses a persuasive technique.
    nextStep: Stay polite, and use one or two persuasive techniques.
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
  - text: |-
      Subject: Proposal for a ten-minute handover

      Dear Mr Lewis,

      I am writing to propose that our day and evening shifts overlap by ten minutes.
    note: The purpose is clear from the subject line and the first sentence.
  - text: At present, one team leaves as the other arrives, so messages are easily lost. Last month, six orders were packed twice because nobody knew that they had been started. These errors cost us nearly £400. They also meant that two regular customers received their deliveries a day late, and one has since complained in writing.
    note: Point, evidence and why it matters. A manager cares about cost.
  - text: Furthermore, a handover would make the warehouse safer. Evening staff would hear about spills, faults and blocked aisles before they came across them.
    note: '"Furthermore" adds a second reason, with a list of three.'
  - text: You may be concerned about the extra wages. However, only the two team leaders would need to stay, which would cost far less than our mistakes do. Is ten minutes not a fair price for getting orders right?
    note: The objection is named politely, and then answered.
  - text: |-
      I would therefore like to suggest a trial during March. Could we meet this week to discuss it? I would be happy to keep a record of the results.

      Kind regards,
      Nina Shah
    note: It asks for one small, clear step.
