label: Write for impact
summary: Use rhetorical questions, antithesis, parenthesis and repetition, and move a reader without shouting.
requires: [argument, imagery]
related: [crafting, viewpoints, spoken-presentation]
builds: [persuade, write-copy]
glossary:
  - word: rhetoric
    meaning: The craft of using language to persuade.
  - word: rhetorical question
    meaning: A question that makes a point, and needs no reply.
  - word: antithesis
    meaning: Two opposite ideas, balanced in one sentence. Say an-TITH-uh-sis.
  - word: parenthesis
    meaning: An aside between brackets, dashes or commas. Say puh-REN-thuh-sis.
  - word: extended metaphor
    meaning: One comparison that is carried on over several sentences.
  - word: AFOREST, or DAFOREST
    meaning: 'A way to remember persuasive devices: Alliteration, Facts, Opinions, Rhetorical questions, Emotive language, Statistics, Threes. The D is Direct address.'
  - word: rule of three
    meaning: Three words or points in a row, such as "quick, cheap and easy".
  - word: emotive language
    meaning: Words that are chosen to stir feelings.
  - word: anaphora
    meaning: Starting several sentences or clauses with the same words.
misconceptions:
  - id: checklist
    name: Using every device at once
    repair: Devices are not a checklist. Too many drown the point. Choose one that suits the moment.
  - id: open-question
    name: Asking a question that could go either way
    repair: A rhetorical question should leave only one reasonable answer, which is yours.
  - id: shouting
    name: Shouting instead of showing
    repair: Strong adjectives tell readers what to feel. One exact detail makes them feel it.
  - id: mixed
    name: Mixing metaphors
    repair: That brings in a different picture. Stay with the one that you began.
lessons:
  - id: devices
    title: Shape a sentence to persuade
    askedAs: persuasive techniques, triples
    blocks:
      - type: explanation
        heading: Four tools of rhetoric
        text: |-
          **Rhetoric** is the craft of persuading. These tools make a point easy to remember.

          A **rhetorical question** leads readers to your answer: *Who would choose to be cold?*

          **Antithesis** balances two opposites: *They get the profit; we get the bill.* Keep both halves the same shape, so that the difference stands out.

          **Parenthesis** slips in an aside, as if you had leaned over to whisper: *The repairs (promised in March) have not begun.* The sentence must still work without it.

          **Repetition** of an opening builds force: *We wrote. We rang. We waited.*

          Have a point first. Then choose one tool to sharpen it. One in a paragraph is plenty.
        plain:
          - A rhetorical question makes the reader think of your answer.
          - Antithesis puts two opposite ideas side by side.
          - Parenthesis adds a comment in brackets, dashes or commas.
          - Repeating the first words of sentences adds force.
          - Use only one of these at a time.
        anotherWay: These tools are like seasoning. A pinch brings out the flavour of a good point. The whole spice rack ruins it, and no amount will replace the meal.
      - type: diagram
        diagram:
          kind: comparison
          title: Antithesis balances like scales
          columns:
            - heading: One side
              tone: cool
              points:
                - They get the profit;
                - It takes years to grow a tree
            - heading: The other side
              tone: caution
              points:
                - we get the bill.
                - and minutes to fell one.
        caption: The two halves have the same shape and opposite meanings.
      - type: example
        heading: Sharpen a plain point
        situation: 'Dom has written: *Carers do important work and are not paid much.*'
        steps:
          - 'He sees two opposites in it: the work is worth a lot, and the pay is little.'
          - 'He gives both halves the same shape: We trust them with... We pay them...'
          - He finishes each half with an opposite word.
        result: We trust carers with everything, and we pay them next to nothing.
      - type: question
        questionIds: [q1, t1, q2, q3]
      - type: recap
        points:
          - Start with a point, and then choose a tool.
          - Antithesis balances opposites.
          - Parenthesis adds a pointed aside.
  - id: feeling
    title: Move your reader
    askedAs: emotions, feelings
    blocks:
      - type: explanation
        heading: One person, one picture
        text: |-
          Readers are not moved by being told that something is "terrible". They are moved by what they can see.

          **Choose the feeling.** Do you want anger, pity, pride or hope? Many strong pieces move from anger to hope.

          **Show one person.** "Many people are hungry" is easy to pass over. A mother who says that she has "already eaten" is not.

          **Stay calm.** Capitals and rows of exclamation marks make you easier to ignore.

          **Carry one image through.** If debt is a hole, people can slip, dig and need a ladder. That is an **extended metaphor**, and it ties a piece together.

          Put your strongest words at the **end** of the paragraph, where they ring on.
        plain:
          - Decide what you want the reader to feel.
          - Describe one person with one exact detail.
          - Do not shout with capitals or exclamation marks.
          - Keep to one comparison, and build on it.
          - End the paragraph with your strongest words.
        anotherWay: A charity poster seldom shows a crowd. It shows one face and gives one name. We find it hard to feel for a million people, and easy to feel for one.
      - type: diagram
        diagram:
          kind: comparison
          title: Two ways to write about cold homes
          columns:
            - heading: Shouting
              tone: caution
              points:
                - It is absolutely disgusting!
                - So many people are suffering terribly!
            - heading: Showing
              tone: good
              points:
                - Mr Ellis goes to bed at six.
                - He is not tired. It is the only warm place.
        caption: The quieter version is harder to forget.
      - type: example
        heading: Extend a metaphor
        situation: 'Bryony is arguing for adult education. She begins: *Education is a train.*'
        steps:
          - 'She lists words that belong with trains: miss, platform, ticket, next.'
          - 'She uses two for the problem: Some of us missed it at sixteen, and were left on the platform.'
          - She keeps one for her last line, to turn to hope.
        result: 'She ends: All we ask is that there should be another train.'
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Show one person and one detail.
          - Stay calm.
          - Carry one image through, and end strongly.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each line to its device.
    pairs:
      - Is that too much to ask?: Rhetorical question
      - Rents go up; standards come down.: Antithesis
      - The plan (if you can call it that) has failed.: Parenthesis
      - It is our street. It is our park. It is our town.: Repetition
    explanation: 'Each has a shape that you can see: a question mark, a balance, brackets or a repeat.'
    hints:
      - Look at how the sentence is built.
      - Is there a question, a pair of opposites, an aside or a repeat?
      - The punctuation gives two of them away.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You want safer crossings. Which rhetorical question works best?
    options:
      - What do you think about our crossings?: open-question
      - Why? Why, oh why? Is it fair, right or just?: checklist
      - Are crossings really worth all the money?: That invites the reader to doubt your own case.
      - Must a child be hurt before we act?
    explanation: No reader can answer yes, so they arrive at your view by themselves.
    hints:
      - Look at how the sentence is built.
      - Is there a question, a pair of opposites, an aside or a repeat?
      - Answer each question. Which leaves you no choice?
  - id: q3
    type: chooseSeveral
    difficulty: 3
    prompt: Which sentences use parenthesis to make a criticism?
    options:
      - The roof is old, cracked and dangerous.: That is a list. Nothing can be lifted out as an aside.
      - Our new roof, all £2 million of it, leaks.
      - The minister (who has a driver) says that the buses are fine.
      - The meeting (in Room 4) starts at six.: That is parenthesis, but it only gives information.
    explanation: Each aside slips in one fact that makes the main statement look absurd.
    hints:
      - Look at how the sentence is built.
      - Is there a question, a pair of opposites, an aside or a repeat?
      - Find each aside. Does it change how you feel about the rest?
  - id: q4
    type: match
    difficulty: 1
    prompt: Match each line to the feeling that it aims for.
    pairs:
      - They knew that it was unsafe, and they said nothing.: Anger
      - He still sets out her cup each morning.: Pity
      - We built this town with our own hands.: Pride
      - By spring, this yard could be a garden.: Hope
    explanation: None of the lines names its feeling. Each gives the reader a reason to feel it.
    hints:
      - Ask what the reader should feel.
      - Look for one clear picture.
      - Which line blames? Which looks ahead?
  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: Which sentence would most move a reader to care about loneliness?
    options:
      - Iris buys one stamp at a time, so that she has a reason to go back tomorrow.
      - Lonely? Alone? Like a lost, lonely lamb?: checklist
      - A number of people experience reduced social contact.: That is too general and cold to picture.
      - Loneliness is a truly awful, dreadful, terrible thing!: shouting
    explanation: One person and one small habit let readers discover the sadness themselves.
    hints:
      - Ask what the reader should feel.
      - Look for one clear picture.
      - Which one has a person whom you can see?
  - id: q6
    type: tap
    difficulty: 2
    prompt: Tap the sentence that breaks the extended metaphor.
    text: A town is a garden. Its small shops are seedlings. [We must put them back in the driving seat.] Without care, they wither. Water them now, and we shall all share the harvest.
    misconception: mixed
    explanation: A driving seat belongs to a car. Every other sentence stays in the garden.
    hints:
      - Ask what the reader should feel.
      - Look for one clear picture.
      - Which picture does not belong with the others?
  - id: q7
    type: gaps
    difficulty: 3
    prompt: Keep one metaphor going, and end on hope.
    text: Debt is deep water. At first you are only [paddling|climbing|sweating]. Then one large bill takes you [out of your depth|off the rails|up in smoke]. Free advice is the [lifebelt|anchor|last straw].
    misconception: mixed
    explanation: All three belong to water. An anchor does too, but it would pull you down.
    hints:
      - Ask what the reader should feel.
      - Look for one clear picture.
      - Each choice must belong to water, and the last must save you.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the sentence that uses antithesis.
    text: '[They lost a little money, and we lost a whole town.] The factory shut in May, after ninety years on the same site. Who was asked? The gates (newly painted) are locked.'
    explanation: It balances "they" against "we", and "little" against "whole".
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: quiz2
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which line uses parenthesis?
    options:
      - The lift, as usual, was broken.
      - Why is the lift always broken?: That is a question.
      - The lift was old, slow and dirty.: That is a list.
    explanation: '"As usual" can be lifted out, and it adds a complaint.'
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: quiz3
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the antithesis.
    text: Trust is hard to win and [easy|sad|wrong] to [lose|earn|see].
    explanation: Both words have their opposites in the first half.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: You want a pool to stay open. Which rhetorical question works best?
    options:
      - Do you like swimming, or not?: open-question
      - In a town beside the sea, can we afford children who cannot swim?
      - What should be done about the pool?: open-question
    explanation: It leaves only one reasonable answer.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Does each line shout or show?
    groups:
      Shouts:
        - This is an utter, total outrage!
        - It is so, so sad!
      Shows:
        - She does her homework on the stairs.
        - His coat is his blanket.
    explanation: A detail lets the reader feel it.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: 'A speech begins: "Our health service is an old engine." Which lines extend the metaphor?'
    options:
      - It is the jewel in our crown.: mixed
      - It is drowning in a sea of forms.: mixed
      - We have run it for years without oil.
      - Listen, and you can hear it knocking.
    explanation: Oil and knocking both belong to an engine.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
templates:
  - id: t1
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | pair
      A lie is quick to tell and [slow|easy|wrong] to undo. | "Quick" and "slow"
      We have more ways to talk and [less|plenty|things] to say. | "More" and "less"
      They promised us the best and gave us the [worst|news|keys]. | "Best" and "worst"
      It is cheap to buy and [costly|simple|pleasant] to run. | "Cheap" and "costly"
      The few decide, and the [many|managers|rules] pay. | "Few" and "many"
      They remember our mistakes and [forget|check|know] our names. | "Remember" and "forget"
      They praise us in public and ignore us in [private|winter|general]. | "Public" and "private"
      Each time a retail park opens, a corner shop [closes|stands|waits]. | "Opens" and "closes"
    prompt: Complete the antithesis.
    text: $line
    explanation: $pair are opposites, so the two halves balance.
    hints:
      - Antithesis needs a pair of opposites.
      - Find the key word in the first half.
      - Choose the word that is most unlike it.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each line to its device.
    pairs:
      - Who could say no?: Rhetorical question
      - Small cost, great reward.: Antithesis
      - The fee (yes, another) is due.: Parenthesis
    explanation: Look for the question, the opposites and the aside.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the antithesis.
    text: We arrive in the dark so that they can work in the [light|office|building].
    explanation: '"Dark" and "light" are opposites.'
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which line would most move a reader?
    options:
      - Some households lack certain furniture.: That is too general to picture.
      - Poverty is really shocking and horrible!: shouting
      - Tom, aged six, has never had a bed.
    explanation: It shows one child and one fact.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Tap the sentence that breaks the extended metaphor.
    text: Reading is a key. It opens door after door. Nobody should ever be locked out. [It is the icing on the cake.]
    explanation: The others all belong to keys and doors.
    hints:
      - Say it aloud in your head.
      - Look at how the sentence is built.
      - Ask what the reader is meant to feel.
