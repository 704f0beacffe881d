label: Recognise language features
summary: Name the ways that writers use words, and say what each does to the reader.
requires: [purpose-audience]
related: [fact-opinion, text-layout]
builds: [weigh-evidence, persuade]
glossary:
  - word: direct address
    meaning: Speaking to the reader as "you".
  - word: rule of three
    meaning: Three words or ideas in a row.
  - word: rhetorical question
    meaning: A question that makes you think, and needs no reply.
  - word: alliteration
    meaning: Words close together that start with the same sound.
  - word: emotive language
    meaning: Words chosen to stir your feelings.
  - word: exaggeration
    meaning: Making something sound bigger or better than it is.
  - word: simile
    meaning: A comparison that uses "like" or "as", such as "as cold as ice".
  - word: metaphor
    meaning: A comparison that says one thing is another, such as "the office was a zoo".
  - word: hyperbole
    meaning: Exaggeration that is not meant as fact, such as "I waited a million years".
  - word: AFOREST
    meaning: 'A way to remember persuasive features: Alliteration, Facts, Opinions, Rhetorical questions, Emotive language, Statistics, Threes.'
misconceptions:
  - id: any-question
    name: Thinking that every question is rhetorical
    repair: That question needs a real answer. A rhetorical question is asked only to make you think.
  - id: layout-language
    name: Giving layout when asked for language
    repair: That is how the page looks. A language feature is in the words, so you could hear it on the radio.
  - id: vague-effect
    name: Giving an effect that fits any text
    repair: Say what these words make this reader think, feel or do.
lessons:
  - id: involve
    title: Words that pull you in
    askedAs: techniques, adverts, persuade
    blocks:
      - type: explanation
        heading: Writers talk to you on purpose
        text: |-
          A **language feature** is a way of using words to affect the reader. You hear them in adverts every day.

          **Direct address** uses "you" or "your". It makes the message feel personal.

          A **rhetorical question** needs no reply. "Who wants to pay more?" makes you answer in your head.

          A **command** starts with an action word, as in "Call now". It pushes you to act.

          The **rule of three** puts three things in a row, as in "quick, clean and cheap". Three are easy to remember.
        plain:
          - A language feature is a way of using words.
          - Direct address uses the word "you".
          - A rhetorical question does not need an answer.
          - A command tells you to do something.
          - The rule of three lists three things.
        anotherWay: Listen to a market trader. "Want a bargain? You, madam! Fresh, sweet and juicy! Grab a bag!" That is a question, direct address, a rule of three and a command.
      - type: diagram
        diagram:
          kind: table
          title: Four features
          rows:
            - Feature | Example
            - Direct address | This is your town.
            - Rhetorical question | Why wait?
            - Command | Join today.
            - Rule of three | Safe, warm and dry
        caption: In the exam, name the feature and copy a short example.
      - type: example
        heading: A poster at the bus stop
        situation: Lena looks for language features.
        diagram:
          kind: document
          title: Take the train
          style: notice
          text: Tired of traffic jams? The train is fast, clean and calm. Book your seat today.
        steps:
          - '"Tired of traffic jams?" is a rhetorical question. It reminds drivers of a problem.'
          - '"Fast, clean and calm" is a rule of three. It piles up the good points.'
          - '"Book your seat" is a command, with direct address.'
        result: The poster names a problem, offers an answer and tells her to act.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Language features are in the words, not the layout.
          - Name the feature, and give an example.
          - Say what it makes the reader think or do.
  - id: feelings
    title: Words that stir feelings
    askedAs: emotional, over the top
    blocks:
      - type: explanation
        heading: Some words are chosen to move you
        text: |-
          **Emotive language** stirs a feeling. "A dog was left outside" gives a fact. "A helpless puppy was abandoned" makes you feel pity.

          **Exaggeration** makes something sound bigger than it is: "The queue was a million miles long."

          **Alliteration** repeats a first sound, as in "big, bold burgers". **Repetition** repeats a whole word. Both help a message to stay in your mind.

          To explain an effect, name the feeling. Use this pattern: The word "helpless" makes the reader feel pity.
        plain:
          - Emotive words make you feel something.
          - Exaggeration makes something sound bigger than it is.
          - Alliteration repeats the first sound of words.
          - Repetition uses the same word again.
          - To explain an effect, name the word and the feeling.
        anotherWay: Music in a film tells you when to feel sad or afraid. Emotive words do that job in a text. Swap one for a plain word, and it is like turning the music off.
      - type: diagram
        diagram:
          kind: comparison
          title: Plain and emotive
          columns:
            - heading: Plain
              tone: neutral
              points:
                - The club will close.
                - The room was not clean.
            - heading: Emotive
              tone: caution
              points:
                - Our beloved club will be destroyed.
                - The room was filthy.
        caption: The facts stay the same. The feeling changes.
      - type: example
        heading: Explain the effect
        situation: 'A charity writes: "This winter, frail pensioners will shiver alone." Raj must say how the words affect the reader.'
        steps:
          - 'He picks the strongest words: "frail", "shiver" and "alone".'
          - 'He names the feature: emotive language.'
          - He names the feeling, and what it might lead to.
        result: 'He writes: The emotive word "shiver" makes readers feel sorry for the pensioners, so they want to help.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Emotive words stir feelings.
          - Exaggeration makes a point seem bigger.
          - Give the word, the feature and the feeling.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each example to its feature.
    pairs:
      - Why pay more?: Rhetorical question
      - Ring now.: Command
      - Light, strong and cheap: Rule of three
      - The choice is yours.: Direct address
    explanation: One asks, one orders, one lists three things and one speaks to the reader.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Start with the question mark.
  - id: q2
    type: tap
    difficulty: 1
    prompt: Which sentence is a command?
    text: '[Come early.] Our sale starts on Friday. Everything is half price. Who could say no?'
    explanation: '"Come early" starts with an action word, and tells you what to do.'
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Look at the first word of each sentence.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which is a rhetorical question?
    options:
      - What time does your shift end?: any-question
      - Who doesn't love a day off?
      - Which size do you need?: any-question
    explanation: Nobody is expected to reply. It is asked to make you agree.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Which one needs no reply?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: '"Your garden could be tidy, bright and peaceful." Which two language features are used?'
    options:
      - Direct address
      - Bullet points: layout-language
      - A command: It does not tell you to do anything.
      - Rule of three
    explanation: '"Your" is direct address. "Tidy, bright and peaceful" is a rule of three.'
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Look at the first word, and then count the describing words.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence uses the rule of three?
    text: Hungry? Try a pie today. We bake them all in our own kitchen. [They are hot, fresh and filling.]
    explanation: Hot, fresh and filling are three things in a row.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Check each feature in turn.
  - id: quiz2
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Is each one a language feature or a layout feature?
    groups:
      Language:
        - Command
        - Direct address
        - Rhetorical question
      Layout:
        - Subheading
        - Table
    explanation: Language is in the words. Layout is how the page looks.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Check each feature in turn.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"Why put up with a cold home? Call us." Which two features are used?'
    options:
      - Bold print: layout-language
      - Command
      - Rule of three: There is no list of three.
      - Rhetorical question
    explanation: The question needs no reply, and "Call us" is a command.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Check each feature in turn.
  - id: q5
    type: tap
    difficulty: 1
    prompt: Which word is emotive?
    text: The council made a [cruel] decision to close the day centre in March.
    explanation: '"Cruel" makes you feel angry about the decision. The other words give facts.'
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Which word could go, and leave all the facts?
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each example to its feature.
    pairs:
      - Fresh, fast food: Alliteration
      - This bag weighs a ton.: Exaggeration
      - No queues. No hidden costs.: Repetition
    explanation: The f sound repeats. No bag really weighs a ton. The word "no" is used twice.
    hints:
      - Say each one aloud.
      - Listen for a sound or a word that repeats.
      - Which one cannot be true?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: 'A leaflet says: "Speeding drivers put our precious children in danger." Which best explains the effect?'
    options:
      - It adds interest: vague-effect
      - It makes you read on: vague-effect
      - It makes parents feel worried
    explanation: '"Precious" and "danger" make parents fear for their children.'
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Choose the answer that names a feeling.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this leaflet. Look at how it uses words.
    text: |-
      ## Protect our precious pool

      Where did you learn to swim? If you grew up in Harby, the answer is probably Cross Street Baths. Now the council plans to close the building in September, and we need your help.

      The pool is used by 900 people each week. Six schools bring their pupils here. On Tuesday mornings, it is the only place where some lonely older people hear a friendly voice. Closing it would be heartbreaking.

      The council says that we can all use the new pool at Westfield. That is nine miles away, and the bus takes for ever. Who has time for that after a day at work?

      It is true that the roof needs repair. However, a local builder has offered to do the job at cost price. With a little care, our pool could be safe, warm and welcoming for another fifty years.

      Councillors will vote on 14 June. They think that nobody minds. Let us show them that they are wrong. This is our pool, in our street, and it is our job to save it.

      Sign the petition at the front desk. Write to your councillor. Then join us outside the town hall at 6 pm on the night of the vote.
    parts:
      - type: chooseOne
        prompt: Which feature is in the heading?
        options:
          - Rhetorical question: The heading does not ask anything.
          - Repetition: No whole word is repeated.
          - Alliteration
      - type: match
        prompt: Match each quotation to its feature.
        marks: 2
        pairs:
          - the bus takes for ever: Exaggeration
          - safe, warm and welcoming: Rule of three
          - Sign the petition: Command
          - heartbreaking: Emotive language
      - type: chooseOne
        prompt: Why does the writer repeat "our" in paragraph 5?
        options:
          - To make readers feel that the pool is theirs
          - To show that the writer owns it: '"Our" means everyone in the town.'
          - To make it stand out: vague-effect
    explanation: The heading repeats the p sound. The bus does not really take for ever. Repeating "our" makes readers feel that they share the pool, and the job of saving it.
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Find each quotation, and read its whole sentence.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"I have told you a million times." Which feature is this?'
    options:
      - Exaggeration
      - Alliteration: The point is the size of the number.
      - Rule of three: There is no list.
    explanation: Nobody has really said it a million times.
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Ask what has been lost in the plain version.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which word is chosen to make you feel pity?
    text: We found the [starving] kitten behind a shop on Monday.
    explanation: '"Starving" is much stronger than "hungry".'
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Ask what has been lost in the plain version.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: 'An advert says: "Sink into our soft, snug sofas." What is the effect?'
    options:
      - You want to read on: vague-effect
      - You imagine feeling comfortable
      - You worry about sinking: Here, "sink" means settle in.
    explanation: '"Sink", "soft" and "snug" all suggest comfort.'
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Ask what has been lost in the plain version.
  - id: ma7
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: Match each quotation to its language feature.
    pairs:
      - a million bags of odd socks: Exaggeration
      - warm, welcoming and fun: Rule of three
      - Apply today!: Command
      - So why do I keep going?: Rhetorical question
    explanation: There are not really a million bags. Three describing words make a rule of three. "Apply" gives an order. Marcus does not expect the reader to answer.
  - id: mb7
    type: parts
    difficulty: 2
    pool: mock
    prompt: Look at the language of Text B.
    parts:
      - type: tap
        prompt: Which word is chosen to show the children's fear?
        text: I grabbed my two [terrified] kids, and we were out on the street.
      - type: chooseSeveral
        prompt: '"Isn''t your family worth ten seconds?" Which two features does this use?'
        marks: 2
        options:
          - Command: It asks, and does not order.
          - Subheading: layout-language
          - Direct address
          - Rule of three: There is no list.
          - Rhetorical question
    explanation: '"Terrified" is emotive. The question needs no reply, and "your" speaks to the reader.'
  - id: mc7
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: Name the feature in each quotation from Text B.
    pairs:
      - takes about a year: Exaggeration
      - cheap, cheerful and chatty: Alliteration
      - Go and see Alan.: Command
      - what are you waiting for?: Rhetorical question
    explanation: Boots do not take a year. The ch sound repeats. "Go" gives an order. The question needs no reply.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which word is direct address?
    text: The new library has something for [you] every day.
    explanation: '"You" speaks straight to the reader.'
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Check each feature in turn.
  - id: s2
    type: match
    difficulty: 2
    prompt: Name the feature in each line of this advert.
    pairs:
      - Isn't it time for a change?: Rhetorical question
      - Sun, sea and rest: Rule of three
      - Book today.: Command
    explanation: The advert asks, lists three things and gives an order.
    hints:
      - Say the words in your head.
      - Listen for "you", a question, an order or a list.
      - Check each feature in turn.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence uses alliteration?
    text: '[Try our crisp, crunchy crackers.] They are a good choice for a packed lunch. You can find a box in every good shop. Pick some up today.'
    explanation: Crisp, crunchy and crackers start with the same sound.
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Ask what has been lost in the plain version.
  - id: s4
    type: sort
    difficulty: 3
    prompt: Is each headline plain or emotive?
    groups:
      Plain:
        - Rents rise in May
        - Factory to close
      Emotive:
        - Families crushed by rents
        - Loyal workers betrayed
    explanation: '"Crushed", "loyal" and "betrayed" stir feelings.'
    hints:
      - Find the strongest words.
      - Try saying the same thing in a plain way.
      - Ask what has been lost in the plain version.
