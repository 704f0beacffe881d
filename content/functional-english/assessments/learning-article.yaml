type: writing
title: 'Writing paper 1: an article'
concepts: [documents, persuasive-writing, cohesion]
minutes: 30
task: |-
  A local magazine wants articles with the theme "It is never too late to learn".

  Write an article that encourages adults to learn something new. You could cover the benefits, the worries that people have and how to begin.
words: [220, 320]
plan:
  - What are your headline and hook?
  - What are two benefits? What is your evidence?
  - Which worry will you answer?
  - How can readers begin?
  - How will you end?
starters:
  - When did you last
  - The most obvious benefit
  - As well as
  - You may be thinking
  - So why not
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Encourages adults to learn.
      - Develops at least two points.
      - Deals with a worry.
      - Says how to begin.
    nextStep: Develop each point with a reason or an example.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a headline.
      - Has an engaging opening and a clear ending.
      - Uses linked paragraphs.
    nextStep: Use a headline, a hook and an ending that gives an action.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a lively register that suits a magazine.
      - Uses persuasive techniques.
    nextStep: Speak to the reader, and use a few techniques.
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
      Back to class at forty-six

      When did you last do something for the first time? For me, it was a wet Tuesday in September, when I sat outside a college for twenty minutes, too frightened to go in.
    note: A headline, a question and a short story make the hook.
  - text: I am glad that I opened the door. The most obvious benefit of learning is that it can lead to better work. Of the twelve people in my bookkeeping class, five have since been promoted, and one has started her own business.
    note: A point is followed by evidence.
  - text: The rewards go well beyond money, however. Mastering something difficult changes the way that you see yourself. I now question my bills, help with my son's homework and speak up in meetings. I have also gained a group of friends who would never otherwise have met.
    note: The topic sentence looks back, and then moves on.
  - text: 'You may be thinking that you were no good at school. Many of us felt the same. Adult classes are different: nobody shouts, everybody has chosen to be there and your experience of life counts. If time is the problem, plenty of courses run online or in the evening.'
    note: It names the reader's worry, and answers it.
  - text: |-
      Getting started is easier than you might expect. Ask at the library, visit an open evening or simply ring your nearest college. Some courses are even free.

      A year from now, you will be a year older whatever you do. Why not open that door?
    note: The ending returns to the door in the opening.
