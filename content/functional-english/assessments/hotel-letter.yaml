type: writing
title: 'Writing paper 1: a formal complaint'
concepts: [documents, persuasive-writing, proofreading]
minutes: 30
task: |-
  You booked a room for a family celebration after reading this advert. Several things went wrong.

  Write a letter to the manager, Ms Carr, at The Grange Hotel, Mill Lane, Aldbury AL4 7RT. Explain what happened and how it affected the event. Persuade her to put things right.
materials:
  - kind: document
    title: Celebrate at The Grange
    style: notice
    text: A private room, a freshly cooked buffet and your own host for the evening. All for £600. We take care of everything, so that you can relax.
words: [220, 320]
plan:
  - What goes at the top of the letter?
  - What did you book, and when?
  - What was promised, and what happened?
  - What was the effect?
  - What do you want, and by when?
starters:
  - I am writing to complain about
  - Your advert promised
  - Furthermore,
  - Although I appreciate
  - I would therefore
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - Gives the background to the booking.
      - essential: Explains what went wrong.
      - Describes the effect.
      - Asks for a clear action, by a date.
    nextStep: Set each promise beside what happened. Ask for something exact.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has both addresses and a date.
      - Has a greeting and a matching sign-off.
      - Uses linked paragraphs in a logical order.
    nextStep: Use full letter layout, and link your paragraphs.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a formal register.
      - Persuades with evidence.
    nextStep: Be firm and calm. Use the advert as evidence.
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
      17 Rowan Close
      Aldbury AL2 9JD

      The Grange Hotel
      Mill Lane
      Aldbury AL4 7RT

      15 June 2027

      Dear Ms Carr,
  - text: I am writing to complain about my father's seventieth birthday party, which was held at your hotel on 12 June. I paid £600 in advance (booking 4418).
    note: The purpose and the reference come first.
  - text: 'Your advert promised three things: a private room, a fresh buffet and our own host. We received none of them. When we arrived, half of the room had been given to another group, whose music was so loud that my brother had to abandon his speech.'
    note: A colon brings in the list. A short sentence then adds force.
  - text: Furthermore, the "freshly cooked" buffet was served an hour late, and much of it was cold. Since no host ever appeared, I spent the evening searching for staff instead of sitting with my family. Several guests, some of whom had travelled a long way, left without eating. When I raised these problems at reception, I was told that a manager would ring me the next morning. Nobody has done so.
    note: It quotes the advert, and shows the effect.
  - text: I appreciate that Saturdays are busy; however, we booked six months ahead. We chose The Grange because of its good reputation, which I am sure you would wish to protect.
    note: It answers an excuse, and appeals to what the manager cares about.
  - text: |-
      The occasion cannot be repeated. I would therefore like a refund of £300 and a written apology to my father. Please reply by 30 June.

      Yours sincerely,
      Jordan Blake
    note: The request is exact, and has a date.
