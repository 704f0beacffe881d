label: Write a story
summary: Plan a small story round one change, open and end it well, and keep the viewpoint and tense steady.
requires: [characters, structure]
related: [description, crafting]
builds: [tell-stories, create-ideas]
glossary:
  - word: narrative
    meaning: A story.
  - word: viewpoint
    meaning: The person through whose eyes a story is told.
  - word: tense
    meaning: The form of a verb that shows past, present or future.
  - word: echo
    meaning: A detail from earlier that comes back.
misconceptions:
  - id: too-big
    name: Planning a whole film
    repair: That needs far more than a few pages. Choose one moment, and give it room.
  - id: warm-up
    name: Starting long before the story
    repair: The reader does not need the waking up or the life history. Start close to the problem.
  - id: cheat-end
    name: Escaping from the ending
    repair: A dream or a sudden disaster throws the story away. Show what has changed for the character.
  - id: drift
    name: Drifting between tenses or viewpoints
    repair: Choose one tense and one viewpoint at the start, and keep to them.
lessons:
  - id: plan
    title: Keep it small
    askedAs: story ideas, no imagination, plot, how long, true or made up, prepared story
    blocks:
      - type: explanation
        heading: One person, one moment, one change
        text: |-
          You have about 45 minutes. That is enough for one scene told well.

          Limit yourself to **one or two people**, **one place** and **less than an hour** of their lives.

          Then answer four questions.

          - What does my character **want**?
          - What is **in the way**?
          - What do they **choose** to do?
          - What is **different** afterwards?

          Ordinary life is your best material: a first shift, a hard phone call or a visit to a ward. You know the details, and you can change anything. You never have to write about something painful.

          A task may ask for only the **opening** of a story. Then set up the person, the place and the problem, and stop on a question.
        plain:
          - Use one or two characters and one place.
          - Cover a short time.
          - Decide what the character wants and what stops them.
          - Give them a choice that changes something.
          - Check whether the task asks for a whole story or an opening.
        anotherWay: A story in an exam is like a small suitcase. If you pack for a month, everything is crushed. Pack for one night, and each thing has room.
      - type: diagram
        diagram:
          kind: steps
          title: A plan in four lines
          steps:
            - label: Want
              detail: Dan wants to leave his key and go.
            - label: Obstacle
              detail: His dad is at home after all.
            - label: Choice
              detail: Slip away, or knock?
            - label: Change
              detail: He knocks. Two mugs come out.
        caption: Know your last line before you write your first.
      - type: example
        heading: Shrink the idea
        situation: 'The task is: *Write a story about a risk.* Chloe''s first idea has a robbery, a chase, a trial and ten years in prison.'
        steps:
          - She sees that each event would get only a few lines.
          - 'She picks one moment: the driver, waiting outside with the engine running.'
          - He wants the money. Then his daughter rings to say goodnight.
          - He chooses to switch off the engine and walk away.
        result: The story now covers five minutes in one car. Chloe has room for detail and feeling.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Keep to one place and a short time.
          - Plan a want, an obstacle, a choice and a change.
          - Use what you know.
  - id: ends
    title: Openings and endings
    askedAs: start or end my story, first line, hook, dream
    blocks:
      - type: explanation
        heading: Arrive late, leave early
        text: |-
          Start as close to the problem as you can. Skip the alarm clock and the breakfast.

          A good first line makes the reader ask a question. You can open with:

          - an **action**: *Mo hid the letter in the freezer.*
          - **speech**: *"That is not your coat," said the woman.*
          - an **odd detail**: *There were three cups on the table, and we lived alone.*

          End just after the change. Show it with a small action, or with an **echo** of the opening. Trust the reader, and do not explain the lesson.

          Avoid "It was all a dream". It tells readers that nothing they cared about happened.
        plain:
          - Start near the problem.
          - Make the reader ask a question.
          - End soon after the character changes.
          - Bring back a detail from the opening.
          - Do not end with a dream.
        anotherWay: Be a good party guest. Arrive when things have got going. Leave while people still wish that you would stay.
      - type: diagram
        diagram:
          kind: table
          title: Endings that echo
          rows:
            - First line | Last line
            - I never answer the door. | I put the door on the latch.
            - Dad's boots were too big for me. | I tightened the laces.
        caption: The same detail returns, and its meaning has changed.
      - type: example
        heading: Find the real start
        situation: 'Liam''s draft begins: *I woke up at seven. I had toast. I got the bus to the hospital. The nurse asked if I was the father.*'
        steps:
          - He asks where a reader would first become curious. It is the fourth sentence.
          - 'He cuts the first three, and turns it into speech: "Are you the father?"'
          - He plans an echo for the end. He holds the baby, and at last he answers, "Yes."
        result: The story now has a question at the start, and its answer at the end.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Start close to the problem.
          - Raise a question in the first line.
          - End with a small action or an echo.
  - id: steady
    title: Keep it steady
    askedAs: switch tenses, first or third person
    blocks:
      - type: explanation
        heading: One viewpoint, one tense
        text: |-
          Before you start, make two choices. Write them at the top of your plan.

          **Viewpoint:** "I", or "he" or "she"? Stay inside that one head. Your narrator cannot know what other people think, and can only see what they do.

          **Tense:** past or present? The past is usually easier to keep up. Use "had" for anything earlier: *She had seen him before.*

          Slips come at the exciting part. You start to live the scene, so "she ran" turns into "she runs", or even "I run". When you check your work, go to that part first and read only the verbs.
        plain:
          - Choose "I", "he" or "she", and keep to it.
          - Give only that person's thoughts.
          - Choose past or present tense, and keep to it.
          - Use "had" for earlier events.
          - Check the most exciting part for slips.
        anotherWay: It is like choosing a seat at a match. You see the whole game from there. If you jump to the other stand without warning, the reader loses track of the ball.
      - type: diagram
        diagram:
          kind: comparison
          title: Drifting and steady
          columns:
            - heading: Drifting
              tone: danger
              points:
                - Kim opened the door.
                - She sees the smoke.
                - I ran.
            - heading: Steady
              tone: good
              points:
                - Kim opened the door.
                - She saw the smoke.
                - She ran.
        caption: Read only the verbs, and the word before each.
      - type: example
        heading: Stay in one head
        situation: 'Aisha has written: *I handed over my form. The clerk thought that I looked a mess.*'
        steps:
          - Her narrator is "I", who cannot hear the clerk's thoughts.
          - She asks what the narrator could see.
          - 'She writes: The clerk''s eyes travelled down to my shoes, and stayed there.'
        result: The viewpoint is steady, and the sentence now shows instead of telling.
      - type: question
        questionIds: [q9, t1, q10, q11]
      - type: recap
        points:
          - Choose a viewpoint and a tense before you start.
          - Show other people from the outside.
          - Check the exciting part first.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each line of this plan to its job.
    pairs:
      - Bea hopes to pass her driving test.: Want
      - A funeral procession blocks the road.: Obstacle
      - She decides to wait, and not to squeeze past.: Choice
      - For the first time, she trusts herself.: Change
    explanation: These four lines are enough to plan a whole story.
    hints:
      - Think of want, obstacle, choice and change.
      - You have only a few pages.
      - Look for the words that show hoping and deciding.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: The task is to write a story about a new start. Which idea best fits the time?
    options:
      - A list of reasons why change is good for you.: That is an argument, and not a story.
      - Six friends survive a war and rebuild their city.: too-big
      - A girl grows up, moves abroad and becomes a star.: too-big
      - A man stands outside his first evening class.
    explanation: 'It has one person, one place and a choice: will he go in?'
    hints:
      - Think of want, obstacle, choice and change.
      - You have only a few pages.
      - Which could happen in ten minutes?
  - id: q3
    type: tap
    difficulty: 2
    prompt: Tap the line that makes this plan too big.
    text: Asha finds a purse on the night bus. She is behind with her rent. Inside is a child's drawing. She hands the purse to the driver. [Over the next twenty years, she travels the world to find the child.]
    misconception: too-big
    explanation: Without that line, the whole story happens on one bus.
    hints:
      - Think of want, obstacle, choice and change.
      - You have only a few pages.
      - Which line leaves the place and the time?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: The task asks for the opening of a story about a secret. What should your writing do?
    options:
      - Begin with the character's birth and school days: warm-up
      - Bring one character and a place to life
      - Raise a question that is not yet answered
      - Explain the secret and tie up every thread: An opening should leave the reader wanting the rest.
    explanation: An opening is still a full, shaped piece. It sets things up, and stops on purpose.
    hints:
      - Think of want, obstacle, choice and change.
      - You have only a few pages.
      - What does the first page of a good book do?
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these first lines.
    misconception: warm-up
    groups:
      Raises a question:
        - The key no longer fitted.
        - '"Don''t tell Mum," said Jay.'
      Slow start:
        - I got up and cleaned my teeth.
        - My name is Sam and I am twenty.
    explanation: The strong lines make you ask why, or what.
    hints:
      - A good opening raises a question.
      - A good ending shows a change, and does not explain it.
      - After which lines do you want to ask something?
  - id: q6
    type: tap
    difficulty: 2
    prompt: Tap the sentence where this story should begin.
    text: It was a normal Tuesday. I had a shower and drove to work. [Someone had emptied my locker.] I went straight to find the supervisor. She was on the phone.
    explanation: This is the first thing that is out of the ordinary.
    hints:
      - A good opening raises a question.
      - A good ending shows a change, and does not explain it.
      - Find the first sign of a problem.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each opening to the ending that echoes it.
    pairs:
      - Gran never shared her recipe.: The card was in her writing, and began with butter.
      - I always sat at the back.: There was one seat free in the front row.
      - The dog would not come near me.: Something warm leaned on my leg.
    explanation: Each ending returns to the opening, and shows that something has changed.
    hints:
      - A good opening raises a question.
      - A good ending shows a change, and does not explain it.
      - Look for the same subject, turned round.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A story is about a woman who is too proud to ask for help. Which is the best last line?
    options:
      - She put down the box, and knocked on her neighbour's door.
      - Then she woke up, and it had all been a dream.: cheat-end
      - So she learned that we all need help.: That explains the lesson. Let an action show it.
      - Just then, the whole building exploded.: cheat-end
    explanation: One small action shows the change, and the reader understands it.
    hints:
      - A good opening raises a question.
      - A good ending shows a change, and does not explain it.
      - Which line lets you see that she is different?
  - id: q9
    type: tap
    difficulty: 1
    prompt: This story is in the past tense. Tap the verb that slips.
    text: Omar reached the platform and looked for her. The whistle blew. He [jumps] onto the train.
    misconception: drift
    explanation: It should be "jumped", to match "reached", "looked" and "blew".
    hints:
      - Find the viewpoint and the tense of the first sentence.
      - Check each later sentence against it.
      - Read only the action words.
  - id: q10
    type: tap
    difficulty: 2
    prompt: Tap the sentence that breaks the viewpoint.
    text: I laid the ring on the counter. The jeweller picked it up. [He secretly remembered his own divorce.] I waited, and tried not to look at my hand.
    explanation: The narrator cannot know the jeweller's secret thoughts.
    hints:
      - Find the viewpoint and the tense of the first sentence.
      - Check each later sentence against it.
      - Which sentence gives something that "I" could not see or hear?
  - id: q11
    type: gaps
    difficulty: 3
    prompt: Keep the viewpoint and the tense steady.
    text: Ruth pushed the shed door. It [was|is|will be] unlocked, although she [had locked|locks|has locked] it the night before. [Her|My|Your] mouth went dry.
    misconception: drift
    explanation: The story is in the past tense and the third person. "Had locked" marks the earlier event.
    hints:
      - Find the viewpoint and the tense of the first sentence.
      - Check each later sentence against it.
      - One of these events happened before the story began.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: How much should an exam story usually cover?
    options:
      - A whole life, from birth: too-big
      - As many events as possible: too-big
      - One main event
    explanation: One event leaves room for detail.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: This story is in the past tense. Tap the verb that slips.
    text: The lift stopped. Jan pressed the alarm and [shouts] for help. Nobody came.
    explanation: It should be "shouted".
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: quiz3
    type: order
    difficulty: 2
    pool: quiz
    prompt: Put this plan in the order want, obstacle, choice, change.
    items:
      - Eli longs to speak at his sister's wedding.
      - His notes are missing.
      - He stands up without them.
      - He finds that he never needed them.
    explanation: The choice answers the obstacle, and leads to the change.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which is the strongest first line?
    options:
      - On the morning of the sale, Dad chained himself to the tractor.
      - I woke up and got dressed as usual.: warm-up
      - This story is going to be about a farm.: That announces the story, and does not begin it.
    explanation: It starts at the problem, and makes us ask why.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: quiz5
    type: correct
    difficulty: 2
    pool: quiz
    prompt: This story is about Meg, in the third person. Correct the one word that slips.
    text: Meg ran to the edge. She looked down, and [my>her|Meg's] knees went weak.
    explanation: The viewpoint must stay with "she" and "her".
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: 'A story opens: "Nobody touched Grandad''s chair." Which endings echo it and show a change?'
    options:
      - I sat down, and the old cushion sighed.
      - The moral is that life goes on.: That explains the lesson, and has no echo.
      - Mum lifted the baby into Grandad's chair.
      - I woke up, and Grandad was fine.: cheat-end
    explanation: Both return to the chair, and let an action carry the meaning.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
templates:
  - id: t1
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      first | was
      Tia opened the gate and [walks>walked] in. | walked
      The lights failed, and Tia [screams>screamed]. | screamed
      Tia knocked twice and [waits>waited]. | waited
    rows2: |
      second | was2
      A dog [barks>barked], so she stopped. | barked
      She [turns>turned] round and saw a man. | turned
      Something [moves>moved], and she froze. | moved
    prompt: This story should stay in the past tense. Correct the two verbs that slip.
    text: $first $second
    explanation: The verbs should be "$was" and "$was2", to match the others.
    hints:
      - Find the viewpoint and the tense of the first sentence.
      - Check each later sentence against it.
      - Each sentence has one verb in the present tense.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: This story is in the past tense. Tap the verb that slips.
    text: Val lifted the lid and [stares] inside. The box was empty.
    explanation: It should be "stared".
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these ideas for an exam story.
    groups:
      The right size:
        - Waiting for a test result
        - Returning a borrowed coat
      Too big:
        - The rise and fall of an empire
        - A footballer's whole career
    explanation: One moment can be told in detail.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which is the strongest first line?
    options:
      - I was born in Derby, and went to school there.: warm-up
      - The bride was not in the car.
      - First I had my breakfast, and then a shower.: warm-up
    explanation: It raises a question at once.
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Keep the viewpoint and the tense steady.
    text: I knew the voice, because I [had heard|hear|will hear] it years before. The man [frowned|frowns|felt secretly afraid], and I stepped back.
    explanation: '"Had heard" is earlier. The narrator can see a frown, but not a secret feeling.'
    hints:
      - A short story needs one person, one problem and one change.
      - Check who is telling it, and when.
      - Look for what makes a reader ask a question.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each part of a story plan to its name.
    pairs:
      - Mina longs to catch the last train: The want
      - A lost child blocks her way: The obstacle
      - She stops to help: The choice
      - She no longer minds being late: The change
    explanation: A short story needs a want, an obstacle, a choice and a change.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Your story is told by Dan, as "I", in the past tense. Sort the sentences.
    groups:
      Fits:
        - I gripped the rail
        - Mum looked away and said nothing
        - I wondered what she knew
      Slips:
        - Suddenly I am falling
        - Dan felt sick
        - Mum secretly thought of her own father
    explanation: Keep one tense and one viewpoint. Dan can show other people only from the outside.
