type: writing
title: 'Viewpoint writing: a speech on neighbours'
concepts: [forms, argument, rhetoric]
minutes: 45
task: |-
  "People today are too busy to help their community. Volunteering is a thing of the past."

  Write a speech for a meeting at your college or workplace, in which you argue your point of view on this statement.

  Plan for five minutes, and leave five to check. You can invent believable examples, as the good answer does.
words: [350, 600]
plan:
  - What is your view, in one sentence?
  - How will you involve your listeners at the start?
  - What are your two main points, and their evidence?
  - What would the other side say, and how will you answer?
  - What line do you want them to remember?
starters:
  - Good afternoon.
  - Put your hand up if
  - Let me tell you about
  - Some of you will say
  - So here is what I ask
rubric:
  - id: voice
    title: Convincing the listeners
    description: Argues in a way that suits a speech.
    marks: 12
    keyPoints:
      - essential: Gives a clear view on the statement.
      - Greets the listeners, and speaks to them throughout.
      - Keeps a register that suits the meeting.
      - Uses rhetorical devices that sharpen its points.
    nextStep: Greet the room, and use "you" and "we" all the way through.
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
  - text: Good afternoon, everyone. Please put your hand up if you are a volunteer. I can see three. Now put your hand up if, this year, you have taken in a parcel, collected someone else's child or dragged a neighbour's bin up the path. Look around you. Does that look like a thing of the past?
    note: The opening could only belong to a speech. It makes the audience its evidence.
  - text: We are told that we have become too busy to care. I think that we care as much as ever, and that we are simply being asked in the wrong way.
    note: The line of argument is short enough to remember.
  - text: Let me take you back to the flood two winters ago. Nobody sent a rota. Nobody offered a wage. Yet by seven in the morning, there were sixty people in Mill Street with buckets and brooms. One of them, a chef called Adam, had come straight from a twelve-hour shift. I asked him why. "I could see what needed doing," he said. When the need is plain, we turn up.
    note: Repetition and a quotation support the first point.
  - text: 'And we get something back. I began helping at the food bank in a year when I had no job and very little reason to get dressed. I thought that I was going there to fill bags. In fact, those Thursday mornings filled my week: they gave me friends, a reference and the feeling of being expected. I arrived with nothing to offer, and I left with something to lose.'
    note: Personal experience develops a second point, which ends in antithesis.
  - text: Some of you will say that you really are exhausted, and I believe you. You have shifts that change, children who wake and assignments that are due (in some cases) last Friday. You cannot promise every Tuesday for the rest of your life. However, that does not mean that you have nothing to give. It means that charities must stop asking for a marriage, and start asking for an hour.
    note: It respects the objection, and uses humour to answer it.
  - text: |-
      So here is what I ask. There is a list by the door, and every job on it takes sixty minutes. There are two hundred of us in this room. One hour each would make five weeks of full-time work, and none of us would miss more than an episode of television.

      You have put your hand up once today. Please do it once more. Thank you.
    note: It asks for one small action, and returns to the raised hands.
