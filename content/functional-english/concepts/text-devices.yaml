label: Explain how features shape meaning
summary: Say how a writer's language and layout work on a particular reader.
requires: [functional-english-1/language-features, functional-english-1/text-layout]
related: [persuasive-writing, style-voice]
builds: [weigh-evidence, persuade]
glossary:
  - word: device
    meaning: A technique that a writer uses on purpose.
  - word: simile
    meaning: A comparison that uses "like" or "as".
  - word: metaphor
    meaning: A comparison that says one thing is another.
  - word: anecdote
    meaning: A short story about a real person, used to make a point.
  - word: statistic
    meaning: A fact given as a number.
  - word: AFOREST, or DAFOREST
    meaning: 'A way to remember persuasive devices: Alliteration, Facts, Opinions, Rhetorical questions, Emotive language, Statistics, Threes. The D is Direct address.'
  - word: alliteration
    meaning: Nearby words that start with the same sound, such as "big, bold and bright".
  - word: rhetorical question
    meaning: A question that makes a point, and needs no answer.
  - word: rule of three
    meaning: Three words or points in a row, such as "quick, cheap and easy".
  - word: emotive language
    meaning: Words that are chosen to stir feelings.
  - word: hyperbole
    meaning: Exaggeration that is not meant as fact, such as "I waited a million years".
  - word: personification
    meaning: Describing a thing as if it were a person, such as "the wind screamed".
misconceptions:
  - id: name-only
    name: Naming a device without its effect
    repair: Naming it is only the first step. Say what it makes the reader think, feel or do.
  - id: vague-effect
    name: Giving an effect that fits any text
    repair: That could be said about any text. Link the effect to these words and this reader.
  - id: literal
    name: Reading a comparison as a fact
    repair: The writer is comparing two things. Ask what they have in common.
lessons:
  - id: devices
    title: A writer's tools
    askedAs: techniques, language features, spot them
    blocks:
      - type: explanation
        heading: Devices that picture, and devices that prove
        text: |-
          You already know some **devices**, such as the rule of three and rhetorical questions. Here are five more.

          Two make a picture. A **simile** compares with "like" or "as": "The office was like an oven." A **metaphor** says that one thing is another: "The office was an oven." Neither is meant as a fact. Ask what the two things share. Here, it is heat.

          Three help to convince. A **statistic** is a number. An **expert's words** add authority. An **anecdote** is one person's short story.
        plain:
          - A simile compares two things, using like or as.
          - A metaphor says that one thing is another thing.
          - Ask what the two things have in common.
          - A statistic is a fact in numbers.
          - An expert's words make a point seem reliable.
          - An anecdote is a short personal story.
        anotherWay: Suppose that you want a friend to try your dentist. You might give her rating, repeat what a nurse said or tell the story of your own visit. That is a statistic, an expert and an anecdote.
      - type: diagram
        diagram:
          kind: table
          title: Devices and effects
          rows:
            - Device | Usual effect
            - Simile or metaphor | Helps you to picture it
            - Statistic | Makes a claim seem proved
            - Expert's words | Builds trust
            - Anecdote | Makes you care about one person
        caption: Each device works on the reader in its own way.
      - type: example
        heading: Three devices in three lines
        situation: 'A leaflet says: "Debt is a trap. Last year, 600 local people asked us for help. One of them, Jim, had stopped opening his post."'
        steps:
          - '"Debt is a trap" is a metaphor. Both are easy to get into, and hard to leave.'
          - '"600 local people" is a statistic. It shows that the problem is common.'
          - Jim's story is an anecdote. It shows how debt feels.
        result: Together, they tell a worried reader that they are not alone.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Similes and metaphors make pictures.
          - Statistics and experts build trust.
          - Anecdotes make a point personal.
  - id: effects
    title: Explain the effect
    askedAs: why the writer used it, makes the reader
    blocks:
      - type: explanation
        heading: Link the feature to the reader
        text: |-
          At Level 2, you must say **why** a writer used a feature. Begin with two questions. Who is the reader? What does the writer want from them?

          Then **name** the feature, **quote** it and **explain** what it makes that reader think, feel or do.

          Layout shapes meaning too. A heading can set a mood. Bold print picks what you will remember. Small print plays something down.

          Avoid "It makes you read on". That fits any text, so it explains very little.
        plain:
          - Work out the reader and the purpose.
          - Name the feature.
          - Copy a short example.
          - Say what it makes that reader think, feel or do.
          - Layout can make one thing seem more important than another.
        anotherWay: A shop puts sweets by the till. Saying "there are sweets" only names the feature. Saying "bored customers add one while they queue" explains its effect.
      - type: diagram
        diagram:
          kind: steps
          title: Name, quote, explain
          steps:
            - label: Name
              detail: The writer uses a rhetorical question.
            - label: Quote
              detail: '"Could you stop in time?"'
            - label: Explain
              detail: It makes drivers doubt themselves, so that they slow down.
        caption: The third step is the one that people most often leave out.
      - type: example
        heading: Improve an answer
        situation: 'A poster for new parents says: "You are not alone." Cal writes: "It uses direct address to stand out."'
        steps:
          - He has named the feature, but "stand out" could fit anything.
          - 'He thinks about the reader: a tired parent, who may feel lonely.'
          - 'He thinks about the purpose: to get them to ask for help.'
        result: The direct address in "You are not alone" comforts new parents, so they feel able to ask for help.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Start from the reader and the purpose.
          - Name, quote and explain.
          - Make the effect fit these exact words.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each example to its device.
    pairs:
      - The ward was like a maze.: Simile
      - My inbox is a swamp.: Metaphor
      - One in five staff cycles.: Statistic
      - Last May, I missed my own party.: Anecdote
    explanation: A simile uses "like". A metaphor says "is". A statistic counts. An anecdote tells a story.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Is each one a simile or a metaphor?
    groups:
      Simile:
        - as quiet as a library
        - He eats like a horse.
      Metaphor:
        - a mountain of ironing
        - She is my rock.
    explanation: Similes use "like" or "as". Metaphors do not.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - Look for "like" or "as".
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: '"For many older people, the bus is a lifeline." What does the metaphor suggest?'
    options:
      - It carries rescue equipment: literal
      - They depend on it
      - It is a slow way to travel: A lifeline has nothing to do with speed.
    explanation: A lifeline is a rope that saves someone. They could not manage without the bus.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: q4
    type: tap
    difficulty: 2
    prompt: Which sentence uses an expert to build trust?
    text: Do you sleep badly? I used to lie awake for hours. [Dr Amin, a sleep researcher, advises a regular bedtime.] Try it tonight.
    explanation: The job title shows that Dr Amin knows the subject.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence has a simile?
    text: I like my new job. I work as a cook in a large hotel by the sea. [The kitchen is as hot as a furnace.] We serve two hundred meals every evening.
    explanation: '"As hot as a furnace" compares. "I like" does not.'
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: quiz2
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each device to its usual effect.
    pairs:
      - Statistic: Shows the size of a problem
      - Anecdote: Shows one person's experience
      - Metaphor: Creates a picture
    explanation: Numbers show scale, stories make it personal and metaphors help you to picture it.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"A tide of litter is drowning our town. Volunteers filled 300 bags in a day." Which two devices are used?'
    options:
      - An expert's words: Nobody is quoted.
      - Metaphor
      - Simile: There is no "like" or "as".
      - Statistic
    explanation: '"A tide" is a metaphor, and "300 bags" is a statistic.'
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this answer in the order name, quote, explain.
    items:
      - The writer uses a statistic.
      - It says that "nine in ten pass".
      - This reassures nervous learners.
    explanation: Name the device, give the words and then explain the effect.
    hints:
      - Find the name of a device.
      - Then find the quotation.
      - The effect on the reader comes last.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: 'An advert for locks says: "Burglars love an easy target." Which best explains the effect?'
    options:
      - It makes owners anxious about their doors
      - It grabs your attention: vague-effect
      - It is emotive language: name-only
    explanation: It names the reader and the feeling that might lead to a sale.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: An advert has "FREE TRIAL" in huge letters, and the monthly fee in tiny print. Why?
    options:
      - To make it easier to read: Tiny print is harder to read.
      - To draw attention away from the cost
      - To look interesting: vague-effect
    explanation: Size tells the reader what to notice, and what to overlook.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this appeal. Think about why each feature is there.
    text: |-
      ## Half an hour can change a week

      Edith is 87. Every Thursday, she does her hair, puts on her good cardigan and sits by the telephone. At two o'clock it rings. For the next thirty minutes, she and a volunteer called Josh argue happily about football. It is often the first time that she has used her voice since Sunday.

      Loneliness is a thief. It steals confidence, appetite and sleep. In our survey of 800 older people across the county, one in four said that they regularly go three days without a conversation.

      "I see the effects in my surgery every day," says Dr Helen Osei, a local GP. "A regular chat can do things that I cannot put on a prescription."

      ### Too busy to help?

      That is what Josh thought. But being a Phone Friend fits around your life:

      - no travelling
      - no paperwork
      - no experience needed

      You can call from your sofa, your van or your lunch break. We will train you, match you with someone who shares your interests and support you at every step.

      "I signed up to do a good deed," Josh admits. "Now it's like ringing my own nan."

      **Today, 140 people are on our waiting list. Their phones are silent.**

      Could you make one of them ring?
    parts:
      - type: chooseOne
        prompt: Why does the text open with Edith?
        options:
          - To prove how many older people are lonely: One story cannot show how many.
          - To use an anecdote: name-only
          - To make readers care about a real person
      - type: match
        prompt: Match each feature to its effect here.
        marks: 2
        pairs:
          - '"Loneliness is a thief"': Shows that it takes things from people
          - '"one in four"': Shows that the problem is common
          - The doctor's words: Add medical authority
          - The bullet points: Make helping look easy
      - type: chooseOne
        prompt: Why is the waiting list in bold?
        options:
          - To make the need feel urgent
          - To show that a new section is starting: It is not a subheading.
          - To make the page look attractive: vague-effect
    explanation: The anecdote makes you care. The metaphor, statistic and doctor show that the problem is serious. The list removes excuses, and the bold lines urge you to act now.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: A safety leaflet repeats "Stop" at the start of three lines. Why?
    options:
      - To add interest: vague-effect
      - It is repetition: name-only
      - To fix that action in your mind
    explanation: Repeating the word helps you to remember it in an emergency.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Does each comment explain an effect, or is it too vague?
    groups:
      Explains:
        - It makes parents feel guilty.
        - It reassures first-time buyers.
      Too vague:
        - It makes it flow.
        - It has an impact.
    explanation: A good comment names a reader and a response.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: quiz6
    type: match
    difficulty: 3
    pool: quiz
    prompt: A gym writes three adverts. Match each line to the reader that it is shaped for.
    pairs:
      - Smash your limits.: A keen athlete
      - Go gently, at your own pace.: A nervous beginner
      - In, out and done by nine.: A busy worker
    explanation: Each line appeals to what that reader wants.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: ma3
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Text B, and answer the questions.
    text: |-
      ## Text B: Give us back our Fridays

      *By Carla Mendes, of the campaign group Time to Live*

      Last winter, a warehouse supervisor called Dean told me that he had seen his daughter awake for just four hours in a whole working week. He was not lazy or badly organised. He was simply stuck on the same treadmill as the rest of us.

      The five-day week is a museum piece. It was designed for a world without computers, in which somebody else was at home to shop, cook and care. Our tools have changed beyond recognition. Why haven't our hours?

      When our group questioned 50 firms that had tried a four-day week, 44 said that they would keep it. Their staff took fewer days off sick, and far fewer left. "A rested worker simply gets more done in an hour," explains Dr Ruth Amadi, a workplace psychologist.

      Naturally, a few dinosaurs in the boardroom insist that the country cannot afford it. Their great-grandfathers said exactly the same about the weekend. Yet businesses adapted then, and they will adapt now.

      Dean's firm made the change in April. He now spends Fridays at the swimming pool, being splashed by a delighted three-year-old. His team's results have never been better.

      It is obviously the greatest idea of our age. **Show this article to your employer today.**
    parts:
      - type: match
        prompt: Match each quotation to its device.
        marks: 2
        pairs:
          - a museum piece: Metaphor
          - Why haven't our hours?: Rhetorical question
          - shop, cook and care: Rule of three
          - 44 said that they would keep it: Statistic
      - type: chooseOne
        prompt: Why does the writer return to Dean near the end?
        options:
          - To make it more interesting: vague-effect
          - To show how the change improves a life
          - To recommend swimming: The pool is only a detail.
      - type: chooseOne
        prompt: What does "treadmill" suggest about work?
        options:
          - It keeps people fit and healthy: literal
          - It is well paid: Nothing links it to pay.
          - It is tiring and never ends
    explanation: The metaphors make the five-day week seem outdated and exhausting. Dean's story shows life before and after the change.
  - id: mb3
    type: parts
    difficulty: 2
    pool: mock
    prompt: Now read Text B, and answer the questions.
    text: |-
      ## Text B: Love it? Slice it!

      You know the feeling. You've found the perfect coat, it's the last one in your size, and payday is a distant speck on the horizon. Why should you miss out?

      With Slice, you don't have to. We chop the price into three bite-sized pieces, so a £90 coat is just £30 today. There's no interest, no paperwork and no awkward chat with the bank. Signing up is as easy as sending a text.

      ### Join the smart crowd

      Two million savvy shoppers already use Slice, and 94% of our regular customers say they love it. Take Jess, from Derby. When her washing machine died a week before her twins started school, she didn't panic. She sliced it. "It was a total lifesaver," she says. "I had a new one the next morning."

      ### We've got your back

      Old-fashioned credit cards are sharks, circling for their next bite. We're different. Think of us as the mate who helps you out until Friday. We'll even send you a friendly nudge before each payment, so there's really nothing to worry about.

      Life's too short for wish lists. You work hard, and you deserve nice things now.

      **Look for the pink button at the checkout, and treat yourself today.**

      *A fee of £6 applies to each late payment. Missed payments may affect your ability to obtain credit.*
    parts:
      - type: match
        prompt: Name the device in each quotation.
        marks: 2
        pairs:
          - as easy as sending a text: Simile
          - credit cards are sharks: Metaphor
          - Take Jess, from Derby: Anecdote
          - Why should you miss out?: Rhetorical question
      - type: chooseOne
        prompt: What is the effect of "bite-sized pieces"?
        options:
          - The debt seems small and harmless
          - The reader thinks about food: literal
          - It stands out: vague-effect
      - type: chooseOne
        prompt: Why are the fees placed last, and not in bold?
        options:
          - They are its main point: The main point is in bold.
          - So that readers notice them less
          - To sum up the text: They are new information.
    explanation: The devices make Slice seem easy and safe, and its rivals dangerous. The layout plays down the fees.
  - id: mc3
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Text B. Then answer the questions.
    text: |-
      ## Text B: Don't let them kill our High Street

      *A leaflet from Aldbury Traders Together*

      For ninety years, my family has sold hardware on the High Street. We have survived a war, three floods and the internet. We may not survive the council.

      The pen-pushers at the town hall want to ban cars for eight hours a day. They claim that shoppers will come flocking. But passing traffic is the lifeblood of this street. Cut it off, and the place will be as silent as a graveyard by Christmas. Who is going to carry a stepladder half a mile to a car park?

      We asked 40 shopkeepers for their views, and 31 expect to lose trade. Everyone knows that these schemes never work. Customers will simply drive to the retail park, and they will not come back.

      Then think of Mrs Doyle, who is 88. Every Tuesday, the bus sets her down outside the chemist's door. Under this heartless plan, she will be dumped in Castle Road and left to struggle through the rain.

      Nobody denies that the street has been quieter lately, or that some drivers go too fast. A crossing and a speed camera would deal with the danger at a fraction of the cost.

      **Your shops. Your street. Your say.**

      Object before 30 April, while there is still something left to save.

      Frank Mercer, Mercer's Hardware
    parts:
      - type: match
        prompt: Which device does each quotation use?
        marks: 2
        pairs:
          - as silent as a graveyard: Simile
          - the lifeblood of this street: Metaphor
          - 31 expect to lose trade: Statistic
          - Object before 30 April: Command
      - type: chooseOne
        prompt: Why does the writer mention Mrs Doyle?
        options:
          - To prove that most shoppers use buses: One person cannot prove that.
          - To use an anecdote: name-only
          - To stir pity for those who would suffer
      - type: chooseOne
        prompt: What is the effect of repeating "Your" in the bold line?
        options:
          - Readers feel that it is their fight
          - Readers want to read on: vague-effect
          - It sounds formal: It is direct and personal.
    explanation: The comparisons suggest death. Mrs Doyle's story stirs pity. "Your" gives readers a share in the street, so that they will object.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which sentence has a metaphor?
    text: I started the course in May, after ten years in the same job. [The course was the key that unlocked my future.] I passed in July.
    explanation: The course is called a key, because it opened up chances.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: '"The new software is a tortoise." What does the writer mean?'
    options:
      - It has a picture of an animal: literal
      - It is green: Ask what a tortoise is best known for.
      - It is slow
    explanation: A tortoise is known for being slow.
    hints:
      - Ask whether it paints a picture or offers proof.
      - Look for a comparison, a number, a job title or a story.
      - For a comparison, ask what the two things share.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: 'A college advert says: "Join our family." Complete the comment.'
    text: The [metaphor|statistic|simile] makes new students feel [welcome|clever|worried].
    explanation: The college is called a family, which suggests care and belonging.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: 'A letter to councillors says: "Four thousand voters have signed." Why does it say "voters", and not "people"?'
    options:
      - To remind them that they could lose their seats
      - To make the letter more interesting: vague-effect
      - To give a statistic: name-only
    explanation: Councillors depend on votes, so this word puts pressure on them.
    hints:
      - Decide who the reader is.
      - Decide what the writer wants from them.
      - Link the words to that aim.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each line from an advert to its device.
    pairs:
      - Why pay more?: A rhetorical question
      - Quick, clean and safe: A list of three
      - As light as a feather: A simile
      - Book today.: A command
    explanation: Name the device, and then think about what it does to the reader.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: 'A charity''s leaflet says: "Could you sleep in a doorway? It is cold, hard and lonely. The wind cuts like a knife." Complete the comment.'
    text: It opens with a [rhetorical question|statistic|simile]. The second sentence uses a [list of three|simile|quotation]. The last uses a [simile|statistic|list of three].
    explanation: The question involves the reader, the three words build up and the simile makes the cold easy to feel.
