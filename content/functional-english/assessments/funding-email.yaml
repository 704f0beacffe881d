type: writing
title: 'Writing paper 3: a persuasive email'
concepts: [persuasive-writing, documents, proofreading]
minutes: 30
task: Read the notice. Write an email to Mr Rahman, to persuade him to give the money to a group or project of your choice. It can be real or made up.
materials:
  - kind: document
    title: Community fund
    style: notice
    text: Aldbury Building Society has £2,000 for one local project. Tell us what your project does, who would benefit and how you would spend the money. Email Yusuf Rahman, Community Manager.
words: [220, 320]
plan:
  - What is your subject line?
  - What does the project do?
  - Who benefits? What is your evidence?
  - How would you spend the money?
  - What might he doubt? What should he do next?
starters:
  - I am writing to apply
  - At present,
  - The grant would
  - You may wonder whether
  - I would be delighted
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Asks for the money for a named project.
      - Explains what it does.
      - Shows who would benefit, with evidence.
      - Says how the money would be spent.
    nextStep: Cover all three points in the notice, with exact details.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a subject line, a greeting and a sign-off.
      - Uses paragraphs in a logical order.
      - Links ideas clearly.
    nextStep: Use email layout. Put the purpose first and the action last.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a formal register.
      - Uses persuasive techniques.
    nextStep: Stay formal, and give him reasons to choose you.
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
      Subject: Community fund application from Second Spin

      Dear Mr Rahman,

      I am writing to apply for the £2,000 community grant on behalf of Second Spin, a volunteer group that repairs unwanted bicycles.
    note: The reader knows at once who is asking, and for what.
  - text: We give the bicycles to people who cannot afford to travel to work. Last year, we helped 45 residents. One of them, a young father, had been walking five miles to a night shift; he now gets there in twenty-five minutes and is home in time for breakfast.
    note: A figure shows the scale. An anecdote makes it personal.
  - text: |-
      Unfortunately, we cannot keep up with demand. Thirty people are on our waiting list, while donated bicycles are rusting outside because we have nowhere to store them. Last month, a woman had to turn down a job because we could not help her in time. We do not want that to happen again.

      The grant would solve both problems. We would spend £1,200 on a secure shed, £500 on parts and £300 on lights and helmets. As a result, we could double the number of people that we help.
    note: The need comes before the request, and the sums add up.
  - text: You may wonder whether such a small group will last. We have been running for six years, and we pay no wages or rent. Every pound would therefore go towards making our town healthier, greener and fairer.
    note: It answers a likely doubt, and ends with a rule of three.
  - text: |-
      I would be delighted to show you our work on any Saturday morning. Thank you for considering our application.

      Kind regards,
      Carys Morgan
