type: writing
title: 'Viewpoint writing: an article on failure'
concepts: [forms, argument, rhetoric]
minutes: 45
task: |-
  "If you have not succeeded at something by the age of eighteen, you should accept that it is not for you."

  Write an article for a magazine, in which you argue your point of view on this statement.

  Plan for five minutes, and leave five to check. You can invent believable examples, as the good answer does.
words: [350, 600]
plan:
  - What is your view, in one sentence?
  - Which person or moment will you open with?
  - What are your two main points, and their evidence?
  - What would the other side say, and how will you answer?
  - How will you end?
starters:
  - Meet
  - We are told that
  - Consider
  - It is true that
  - So the next time
rubric:
  - id: voice
    title: Convincing the reader
    description: Argues in a way that suits a magazine.
    marks: 12
    keyPoints:
      - essential: Gives a clear view on the statement.
      - Reads as an article, with a headline or a lively opening.
      - Keeps a register that suits general readers.
      - Uses rhetorical devices that sharpen its points.
    nextStep: Add a headline, and show one person whom the reader can picture.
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
      Best Before Eighteen?

      My aunt Denise failed her driving test five times before she was twenty. On the last attempt, the examiner asked to walk back. She is now fifty-two, and if you live in our town you may have met her, because she drives the number 9 bus.
    note: A headline and one person open the article with a surprise.
  - text: According to some people, Denise should have known her limits. They believe that we come stamped with a date, like yoghurt, and that whatever we have not achieved by eighteen should be poured away. I believe that this idea is lazy, wasteful and wrong.
    note: The line of argument is clear, and the headline's image is explained.
  - text: Consider, first, what being a teenager is like. You are tested on everything at the very moment when you can concentrate on nothing. Some pupils are caring for a parent. Some have dyslexia that nobody has noticed. Others (I was one) are simply busy being idiots. An exam result shows where you were on one morning in June; it cannot show how far you will go.
    note: The point is developed with examples, a parenthesis and an antithesis.
  - text: 'Adults, on the other hand, bring something that no school can supply: a reason. "At fifteen, fractions were a punishment," says Marcus Bell, who retrained as a nurse at forty. "Now they are somebody''s medicine." Multiply Marcus by every ward, building site and classroom that is short of staff. Can we really afford to throw such people away?'
    note: A cited quotation supports the point, which then widens to the country.
  - text: It is true that effort cannot achieve everything. I shall never play in goal for England, and it would be cruel to tell me otherwise. Trying again also costs time and money, which many people lack. However, that is an argument for cheaper courses, not for smaller lives. Most of us are not chasing a miracle. We want to pass a test, learn a trade or help with our children's homework, and those things give way to practice.
    note: It states the other side fairly, and turns it.
  - text: |-
      So think of the thing that you decided, years ago, was not for you. Who made that decision? It was a tired, embarrassed child, and you would not let that child choose anything else for you today. Find the class. Fill in the form. Peel off the label.

      If you need a lift, the number 9 stops right outside the college.
    note: Commands call for action. The ending returns to the label and to Denise.
