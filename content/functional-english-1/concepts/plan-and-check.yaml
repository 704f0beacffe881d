label: Plan, develop and check your writing
summary: Turn an exam task into a plan, write the right amount, and find your own mistakes.
requires: [formats, grammar, homophones]
related: [paragraphs, spelling]
builds: [write-clearly, check-details]
glossary:
  - word: plan
    meaning: Short notes that put your ideas in order before you write.
  - word: relevant
    meaning: To do with the task.
  - word: develop
    meaning: Add a reason, a detail or an example to a point.
  - word: proofread
    meaning: Read your writing to find and correct mistakes.
misconceptions:
  - id: more-is-better
    name: Thinking that more words earn more marks
    repair: Extra words help only if the reader needs them. Keep to the task.
  - id: reader-knows
    name: Assuming that the reader already knows
    repair: Your reader was not there. Give the exact thing, date or place.
  - id: one-look
    name: Checking everything in one quick read
    repair: Your brain sees what you meant to write. Check slowly, for one kind of mistake at a time.
lessons:
  - id: plan
    title: From task to plan
    askedAs: what to write, ideas, getting started, how much, how many words
    blocks:
      - type: explanation
        heading: Five minutes that make the rest easier
        text: |-
          It is hard to think of ideas and spell at the same time. A **plan** lets you do one job and then the other.

          Read the task, and find three things. What **format** is it? Who is the **reader**? What is the **purpose**?

          Most tasks list points to cover. Make each one a paragraph, and note a few words for it.

          Then **develop** each point with a reason, a detail or an example. You may make these up. Four or five short paragraphs will give you about 150 to 200 words.
        plain:
          - Find the format, the reader and the purpose.
          - Make each point in the task a paragraph.
          - Write a few words for each.
          - Add a reason, a detail or an example to each point.
          - Leave out anything that the reader does not need.
          - Keep near the number of words that the task asks for.
        anotherWay: A plan is a shopping list. You make it before you go, so that you do not have to remember everything in the shop. Nobody marks the spelling on a shopping list.
      - type: diagram
        diagram:
          kind: steps
          title: Using your time
          steps:
            - label: 'Plan: 5 minutes'
              detail: Find the format, reader and purpose. Note your points.
            - label: 'Write: 20 minutes'
              detail: Write one paragraph at a time.
            - label: 'Check: 5 minutes'
              detail: Look for one kind of mistake at a time.
        caption: This is one way to share 30 minutes for one task.
      - type: example
        heading: Plan an answer
        situation: 'The task says: "Email your landlord about a leak. Say what is wrong, how it affects you and what you want."'
        steps:
          - 'Dee notes: email, landlord, get it mended.'
          - 'What is wrong: pipe under sink, since Monday.'
          - 'How it affects me: wet floor, cannot wash up.'
          - 'What I want: plumber by Friday.'
        result: She has three paragraphs ready. Each has an exact detail.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Find the format, reader and purpose.
          - Give each point a paragraph.
          - Develop it with a reason, detail or example.
  - id: proofread
    title: Find your own mistakes
    askedAs: check my work, read it back, handwriting
    blocks:
      - type: explanation
        heading: Check for one thing at a time
        text: |-
          To **proofread** is to look for mistakes. It is hard, because your brain shows you what you meant to write.

          So slow it down. Point at each word with your pen, and say it in your head. This catches missing words and doubled words.

          Then go through again for each kind of mistake. For spelling, start at the last word and work backwards.

          Spelling, punctuation and grammar earn about two fifths of the writing marks. You cannot use a dictionary or a spellchecker. You can copy spellings from the task.
        plain:
          - Proofreading means looking for mistakes.
          - Point at each word as you read it.
          - Check full stops and capitals.
          - Check the verbs.
          - Check spellings, from the last word to the first.
          - Copy spellings from the task when you can.
        anotherWay: Before a long drive, you check the fuel, then the tyres, then the lights. You do not just glance at the car. Check your writing in the same way, one thing at a time.
      - type: diagram
        diagram:
          kind: steps
          title: Four checks
          steps:
            - label: Sense
              detail: Is a word missing, or there twice?
            - label: Sentences
              detail: Look at full stops, capitals and apostrophes.
            - label: Verbs
              detail: Do they match? Is the tense right?
            - label: Spelling
              detail: Go backwards. Watch words that sound alike.
        caption: Start with the kind of mistake that you make most.
      - type: example
        heading: Four checks on one line
        situation: 'Max has written: "i went the shop and they was closed untill two."'
        steps:
          - 'Sense: "to" is missing after "went".'
          - 'Sentences: "i" needs a capital.'
          - 'Verbs: "they was" should be "they were".'
          - 'Spelling: "until" has one l.'
        result: I went to the shop and they were closed until two.
      - type: question
        questionIds: [q5, proofread-two, q6, q7]
      - type: recap
        points:
          - Point at each word.
          - Check one kind of mistake at a time.
          - Leave five minutes for checking.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: 'The task says: "Write a letter to your MP, asking for more buses." Match the parts.'
    pairs:
      - Format: A letter
      - Reader: Your MP
      - Purpose: To ask for more buses
    explanation: Format is the kind of text. The reader receives it. The purpose is why you write.
    hints:
      - Ask what kind of text it is.
      - Ask who gets it.
      - Ask why it is written.
  - id: q2
    type: sort
    difficulty: 2
    prompt: You are emailing a shop about a faulty iron. Which notes belong in your plan?
    groups:
      Keep:
        - The date that I bought it
        - What is wrong with it
        - I want a refund
      Leave out:
        - I dislike ironing
        - It rained that day
    misconception: more-is-better
    explanation: The shop needs the date, the fault and your request.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which sentence gives the right amount of detail for a repair request?
    options:
      - Something is wrong with it again.: reader-knows
      - The hot tap in Flat 2 has dripped since Monday.
      - My aunt came for tea and saw the tap drip.: more-is-better
    explanation: It says what, where and since when, and nothing more.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Your point is "The staff room is too small." Which sentence develops it best?
    options:
      - It really is not big enough at all.: That says the same thing again.
      - The car park is full.: That is a new topic.
      - Twelve of us share four chairs.
    explanation: It adds a fact that proves the point.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Which one adds something new about the same point?
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word in this task tells you the format?
    text: Write a [review] of a shop for other customers.
    explanation: A review is the kind of text.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: quiz2
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: You are inviting staff to a meeting. Which two details do they need most?
    options:
      - The room
      - Who built the office: more-is-better
      - What you had for lunch: more-is-better
      - The date and time
    explanation: They cannot come unless they know when and where.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: 'A task says: "Say what happened, how you felt and what you want." Kit writes only about what happened and what he wants. What should he add?'
    options:
      - A paragraph on how he felt
      - More about what happened: more-is-better
      - A longer greeting: That would not cover the missing point.
    explanation: Every point in the task needs to be covered.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: q5
    type: correct
    difficulty: 1
    prompt: One word is there twice. Take it out.
    text: Please send the form to [the the>the] office.
    misconception: one-look
    explanation: '"The" was written twice. Small words are easy to miss.'
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Look closely at the small words.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each line to its kind of mistake.
    pairs:
      - We was early.: Verb
      - See you in june.: Capital letter
      - I went work.: Missing word
      - It is definately here.: Spelling
    explanation: They should read "We were", "June", "went to work" and "definitely".
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
  - id: q7
    type: correct
    difficulty: 3
    marks: 3
    prompt: Proofread this line from a job application. It has three mistakes.
    text: Last year [i>I] worked in a [resturant>restaurant], where I [help>helped] the chef.
    explanation: '"I" is a capital. Split rest-au-rant to spell it. "Last year" needs the past tense.'
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Check one capital, one verb and one long word.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word has a mistake?
    text: I will meet you at the station on [saturday] morning.
    explanation: A day takes a capital.
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
  - id: quiz5
    type: correct
    difficulty: 3
    pool: quiz
    marks: 3
    prompt: Find and correct three mistakes.
    text: My [neighbours>neighbour's|neighbours'] dog barks all night, and [its>it's|it is] keeping me awake. Can you [help.>help?]
    explanation: The dog has an owner. "It's" means "it is". The last sentence is a question.
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
templates:
  - id: proofread-two
    type: correct
    difficulty: 2
    pool: practice
    marks: 2
    rows: |
      work | line | why
      care | Mrs Bell [have>has|had] a visitor. | One person takes "has".
      construction | The [bricks was>bricks were|brick was] left outside. | "Bricks" means more than one.
      food | The fridge is [to>too] warm. | "Too" means more than it should be.
      retail | Two [customer's>customers] are waiting. | A plain plural has no apostrophe.
      business | The meeting is on [thursday>Thursday]. | A day takes a capital.
      any | I am [writeing>writing] with some news. | Drop the e before ing.
    rows2: |
      line2 | why2
      Please ring me [tommorow>tomorrow]. | "Tomorrow" has one m and a double r.
      Thank you for [you're>your] help. | The help belongs to you.
      I [dont>don't|do not] need a reply. | "Don't" needs an apostrophe.
      I will send [a>an] email later. | "Email" starts with a vowel sound.
    prompt: Proofread this message. Each sentence has one mistake.
    text: $line $line2
    explanation: $why $why2
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
  - id: proofread-quiz
    type: correct
    difficulty: 2
    pool: quiz
    marks: 2
    rows: |
      line | why
      The [lifts is>lifts are|lift is] out of order. | "Lifts" means more than one.
      We are [moveing>moving] next week. | Drop the e before ing.
      [Their>There] is a new rota. | Write "there is".
    rows2: |
      line2 | why2
      Please tell Mr [jones>Jones]. | A name takes a capital.
      I hope that it [isnt>isn't|is not] a problem. | "Isn't" needs an apostrophe.
      Let me [no>know] what you think. | "Know" is about your mind.
    prompt: Check this note. There is one mistake in each sentence.
    text: $line $line2
    explanation: $why $why2
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put these steps in order.
    items:
      - Read the task
      - Make a plan
      - Write the paragraphs
      - Check for mistakes
    explanation: Read, plan, write and check.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Which sentence would help a lost property office most?
    options:
      - I left my things on there earlier.: reader-knows
      - I left a red bag on the 9:10 bus today.
      - I lose things a lot.: more-is-better
    explanation: It gives the item, the place and the time.
    hints:
      - Think about who will read it.
      - Ask what they need in order to act.
      - Look for what is exact and to the point.
  - id: s3
    type: correct
    difficulty: 2
    marks: 2
    prompt: Correct two mistakes in this message.
    text: We [has>have|had] run out of [boxs>boxes].
    explanation: '"We" takes "have". "Box" adds es.'
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
  - id: s4
    type: correct
    difficulty: 3
    marks: 2
    prompt: Proofread this sentence.
    text: "[I seen>I saw|I have seen|I've seen] your advert and would like [too>to] apply."
    explanation: Write "I saw" and "to apply".
    hints:
      - Point at each word as you say it.
      - Check capitals and apostrophes first.
      - Then check the verbs, and last the spellings.
  - id: s5
    type: match
    difficulty: 1
    prompt: 'The task says: "Write an email to your landlord. Ask her to mend the heating." Match each part of the plan.'
    pairs:
      - Format: An email
      - Reader: Your landlord
      - Purpose: To ask for a repair
      - A useful detail: It broke on Monday
    explanation: Find the format, the reader and the purpose before you write.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: 'The task says: "Write a letter to the council to complain about missed bin collections." Complete the plan.'
    text: The format is [a letter|an article|an advert]. The reader is [the council|a neighbour|a friend]. The purpose is to [complain|thank|invite].
    explanation: The task itself tells you the format, the reader and the purpose.
  - id: s7
    type: order
    difficulty: 1
    prompt: Put the steps of a writing task in order.
    items:
      - Read the task
      - List your points
      - Write a paragraph for each point
      - Check what you have written
    explanation: Plan first, and leave five minutes to check.
  - id: s8
    type: correct
    difficulty: 1
    prompt: Check this sentence. Correct the two mistakes.
    text: On [friday>Friday] my manager and [i>I] went to the bank.
    explanation: Days and the word "I" take capital letters.
  - id: s9
    type: sort
    difficulty: 2
    prompt: Your point is "The park needs more bins". Sort the sentences.
    groups:
      Develops the point:
        - There is only one, and it is always full
        - Last week I saw cans in the pond
        - More bins would keep rats away
      Does not belong:
        - My cousin has a new dog
        - The library shuts at five
    explanation: Develop a point with a reason, a detail or an example.
  - id: s10
    type: sort
    difficulty: 2
    prompt: You are planning an email to ask for a day off. Sort the notes.
    groups:
      Put it in:
        - The date that I need
        - Why I need it
        - Who can cover my shift
      Leave it out:
        - What I had for lunch
        - My view of the new uniform
    explanation: Keep only the points that serve your purpose.
  - id: s11
    type: correct
    difficulty: 2
    prompt: Check this message. Correct the two mistakes.
    text: I am sorry that I [mist>missed] your call. I will ring you [tomorow>tomorrow].
    explanation: Point at each word as you check. "Missed" is miss + ed, and "tomorrow" has a double r.
  - id: s12
    type: match
    difficulty: 2
    prompt: Match each sentence to its mistake.
    pairs:
      - I went to to the shop.: A word is there twice
      - Please send the me form.: Two words are in the wrong order
      - I live in york.: A capital is missing
      - Where is the key.: The end mark is wrong
    explanation: Point at each word, and check for one kind of mistake at a time.
  - id: s13
    type: match
    difficulty: 3
    prompt: Your point is "The bus service is poor". Match each sentence to how it develops the point.
    pairs:
      - This is because so few buses run.: A reason
      - For instance, I waited an hour on Monday.: An example
      - The last one leaves at 6:10.: A detail
      - The service is not good.: It only repeats the point
    explanation: A reason, a detail or an example adds something new.
  - id: s14
    type: correct
    difficulty: 3
    prompt: Check this line from a letter. Correct the two mistakes.
    text: The chairs [was>were] broken when they came, so I would like [too>to] return them.
    explanation: '"Chairs" takes "were". "Too" means also, or more than enough.'
  - id: s15
    type: sort
    difficulty: 3
    prompt: You have five minutes left in a writing test. Sort the actions.
    groups:
      A good use of the time:
        - Pointing at each word as you read
        - Checking the full stops, then the capitals
        - Making sure that each point is covered
      A poor use of the time:
        - Starting again with a new plan
        - Copying it all out more neatly
    explanation: Use the last five minutes to check, one kind of mistake at a time.
  - id: s16
    type: gaps
    difficulty: 3
    prompt: Choose the words that make this message correct.
    text: Thank you for [your|you're|yore] letter. We [were|was|where] glad to [hear|here|heer] from you.
    explanation: Check words that sound alike one at a time. "We" takes "were".
