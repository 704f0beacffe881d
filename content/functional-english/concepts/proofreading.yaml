label: Plan, edit and proofread
summary: Write the right amount in the time, cut what is not needed and correct your own mistakes.
requires: [functional-english-1/plan-and-check, punctuation-range, grammar-modals, harder-spelling]
related: [cohesion, documents]
builds: [check-details, write-clearly]
glossary:
  - word: edit
    meaning: Improve what a text says, by adding, cutting or moving words.
  - word: proofread
    meaning: Check a text for mistakes in spelling, punctuation and grammar.
  - word: concise
    meaning: Saying what is needed in few words.
misconceptions:
  - id: padding
    name: Padding to reach the word count
    repair: Saying it again adds nothing. Add a reason, an example or a result.
  - id: too-thin
    name: Leaving a point undeveloped
    repair: The reader needs more than that. Give the exact detail that lets them act.
  - id: one-look
    name: Checking everything in one quick read
    repair: You see what you meant to write. Check slowly, for one kind of mistake at a time.
lessons:
  - id: length
    title: The right length and detail
    askedAs: how many words, how much to write, too short
    blocks:
      - type: explanation
        heading: Develop, but do not pad
        text: |-
          Level 2 tasks often ask for about 200 to 350 words. Always check, because the task may give a number.

          Note the format, reader and purpose. Then plan five or six paragraphs. At about 50 words each, you will not need to count every word.

          If you are short, **develop** a point. Ask: why, for example, and so what?

          If you are long, be **concise**. Cut repeats, and anything that this reader does not need. "At this moment in time" is just "now".
        plain:
          - Check how many words the task asks for.
          - Plan five or six paragraphs.
          - To add length, give a reason, an example or a result.
          - Do not say the same thing twice.
          - Cut anything that the reader does not need.
        anotherWay: You can stretch a soup with water or with vegetables. Both fill the bowl, but only one feeds anyone. Repeats are water. Reasons and examples are vegetables.
      - type: diagram
        diagram:
          kind: table
          title: A word budget
          rows:
            - Paragraph | Words
            - Opening | 35
            - First point | 60
            - Second point | 60
            - Third point | 60
            - Ending | 35
        caption: This plan gives about 250 words. Allow 5 minutes to plan, 20 to write and 5 to check.
      - type: example
        heading: Grow a thin point
        situation: 'Gus has written only: "The bus service is bad."'
        steps:
          - Why? "The last bus leaves at six."
          - For example? "My shift ends at seven, so I pay £12 for a taxi."
          - So what? "That is nearly an hour's pay, and some of my colleagues have left because of it."
        result: He has a full paragraph, and every sentence adds something.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Plan the paragraphs to fit the length.
          - Develop with why, for example and so what.
          - Cut repeats.
  - id: proofread
    title: Proofread like a marker
    askedAs: check my work, spot mistakes, read it back, handwriting
    blocks:
      - type: explanation
        heading: Hunt for your own usual mistakes
        text: |-
          Spelling, punctuation and grammar earn about two fifths of the writing marks. You have no dictionary or spellchecker, so checking is worth five minutes.

          Most people make the same few mistakes again and again. Learn your top three, and look for those first.

          Check one sentence at a time, from the last to the first. That stops the meaning from carrying you along. Cover the other lines if it helps.

          On paper, cross out with one line, and write the correction above.
        plain:
          - Leave five minutes to check.
          - Know the three mistakes that you make most.
          - Look for one kind of mistake at a time.
          - Start at the last sentence and work backwards.
          - Cover the other lines.
        anotherWay: Looking for "anything wrong" is like looking for "something" in a drawer. Looking for your keys is much easier. Name the mistake before you search.
      - type: diagram
        diagram:
          kind: table
          title: What to hunt for
          rows:
            - Look at | Ask
            - Each comma | Is it joining two sentences?
            - Words ending in s | Is there an owner?
            - Each verb | Does it match its subject?
            - their, your, its | Does the swap test work?
            - Long words | Are all the parts there?
        caption: These are common places to lose marks at Level 2.
      - type: example
        heading: Three passes
        situation: 'Ida has written: "The companys prices has risen, this is dissapointing."'
        steps:
          - 'Punctuation: the prices belong to the company. The comma joins two sentences.'
          - 'Grammar: "prices" takes "have".'
          - 'Spelling: dis + appointing.'
        result: The company's prices have risen. This is disappointing.
      - type: question
        questionIds: [q5, proofread-mixed, q6, q7]
      - type: recap
        points:
          - Know your top three mistakes.
          - Check for one kind at a time.
          - Work from the last sentence to the first.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each long phrase to a concise one.
    pairs:
      - at this moment in time: now
      - due to the fact that: because
      - in the event that: if
      - on a daily basis: every day
    explanation: The short forms mean the same, and are easier to read.
    hints:
      - Put the long phrase in a sentence.
      - Try each short one in its place.
      - Keep the one that means the same.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which sentence is padding?
    text: The waiting room is cold. Yesterday it was 14 degrees. [It is just not warm enough.] Patients are keeping their coats on.
    misconception: padding
    explanation: It repeats the first sentence.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Your point is "The training was useful." Which sentence develops it best?
    options:
      - It was extremely helpful to me.: padding
      - It was good.: too-thin
      - I can now clear a jam without calling for help.
    explanation: It gives a result that proves the point.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: q4
    type: sort
    difficulty: 2
    prompt: Your manager wants a short email about a late delivery. What goes in?
    groups:
      Include:
        - The new delivery time
        - Which orders are affected
      Leave out:
        - The history of the supplier
        - What the driver was wearing
    explanation: She needs only what helps her to act.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word can be cut with no loss of meaning?
    text: Return the form [back] by Friday.
    explanation: '"Return" already means send back.'
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: A task asks for 250 to 300 words. You have 170. What should you do?
    options:
      - Add an example to each point
      - Say your opening again in different words: padding
      - Stop there, as you have said enough: too-thin
    explanation: Examples add length and value.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: You are asking a venue for a price. Which two details does it need?
    options:
      - That you hope it goes well: padding
      - The number of guests
      - Why you left your last venue: It does not affect the price.
      - The date of the event
    explanation: It cannot give a price without the date and the numbers.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each line to its mistake.
    pairs:
      - It is late, we must go.: Comma splice
      - The dogs lead is lost.: Missing apostrophe
      - Each of them are here.: Agreement
      - It arrived safley.: Spelling
    explanation: They need a full stop, "dog's", "is" and "safely".
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which sentence has a mistake?
    text: Thank you for your letter. [I have spoken to the driver, he remembers the parcel.] It was left with a neighbour. Please accept our apologies.
    misconception: one-look
    explanation: A comma joins two whole sentences. It needs a full stop or a semicolon.
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: q7
    type: correct
    difficulty: 3
    marks: 4
    prompt: Proofread this ending of a letter. It has four mistakes.
    text: Your [companys>company's] service has been [extremly>extremely] poor. My wife and I [was>were] promised a refund in [march>March].
    explanation: The service belongs to the company. Extreme + ly keeps its e. Two people take "were". A month takes a capital.
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word is wrong?
    text: The staff were helpful, but [there] manager was not available.
    explanation: The manager belongs to them, so write "their".
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: quiz5
    type: correct
    difficulty: 3
    pool: quiz
    marks: 3
    prompt: Find and correct three mistakes in this report.
    text: There [was>were] two accidents last month. Both [could of>could have|could've] been avoided with better [maintainance>maintenance].
    explanation: Two accidents take "were". Write "could have". "Maintenance" has "ten" in it.
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
templates:
  - id: proofread-mixed
    type: correct
    difficulty: 2
    pool: practice
    marks: 2
    rows: |
      work | line | why
      care | One of the residents [have>has|had] a visitor. | "One" takes "has".
      construction | The rain may [effect>affect] the concrete. | "Affect" is the action.
      food | The chef [has wrote>has written|wrote] a new menu. | Write "has written".
      business | The [commitee>committee] will meet at ten. | "Committee" has a double m, t and e.
      retail | The shop has changed [it's>its] hours. | "Its" shows belonging.
      digital | We [should of>should have|should've] saved the file. | Write "should have".
      any | Ms Lee, who trains [us>us,] is away today. | Extra information needs a comma at each end.
    rows2: |
      line2 | why2
      Please tell your [collegues>colleagues]. | "Colleague" ends in "league".
      There [is more details>are more details|is more detail] below. | "Details" means more than one.
      Ask me if you need [advise>advice]. | The noun has a c.
      I will reply [immediatly>immediately]. | It is immediate + ly.
    prompt: Proofread this. Each sentence has one mistake.
    text: $line $line2
    explanation: $why $why2
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: proofread-check
    type: correct
    difficulty: 2
    pool: quiz
    marks: 2
    rows: |
      line | why
      The [cost of repairs have>cost of repairs has|costs of repairs have] doubled. | The subject is "the cost".
      We were [dissapointed>disappointed] by the delay. | It is dis + appointed.
      The [childrens>children's] room is closed. | The owners are the children.
    rows2: |
      line2 | why2
      Please [except>accept] our apology. | "Accept" means agree to take.
      We [have spoke>have spoken|spoke] to the owner. | Write "have spoken".
      [Your>You're|You are] welcome to ring us. | It means "you are".
    prompt: Each sentence has one mistake. Correct both.
    text: $line $line2
    explanation: $why $why2
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which is the most concise, while still giving the reason?
    options:
      - We shut early owing to the fact that there was snow.: padding
      - We shut early because of snow.
      - We shut early.: too-thin
    explanation: It gives the fact and the reason, with no spare words.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which sentence adds nothing new?
    text: The app is hard to use. [Using it is not easy.] Booking takes nine steps. Many customers give up halfway.
    explanation: It repeats the first sentence.
    hints:
      - Ask what the reader needs.
      - Check whether each part adds something new.
      - Prefer exact facts to extra words.
  - id: s3
    type: correct
    difficulty: 2
    marks: 2
    prompt: Proofread this line from an email.
    text: I [have took>have taken|took] your advice and will [definately>definitely] apply.
    explanation: Write "have taken" and "definitely".
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: s4
    type: correct
    difficulty: 3
    marks: 3
    prompt: Correct three mistakes in this notice.
    text: Each of the rooms [have>has] [it's>its] own key. Please do not [loose>lose] it.
    explanation: '"Each" takes "has". "Its" shows belonging. "Lose" has one o.'
    hints:
      - Check the punctuation first.
      - Then check each verb.
      - Last, check the spellings, one word at a time.
  - id: s5
    type: correct
    difficulty: 1
    prompt: Proofread this sentence. Correct the two mistakes.
    text: We [recieved>received] your order on [tuesday>Tuesday].
    explanation: After c, write ei. A day takes a capital letter.
  - id: s6
    type: correct
    difficulty: 1
    prompt: Proofread this notice. Correct the two mistakes.
    text: Staff must sign [there>their] names before they [leaves>leave] the site.
    explanation: '"Their" shows belonging. "They" takes "leave".'
  - id: s7
    type: correct
    difficulty: 2
    prompt: Proofread this line from a complaint. Correct the two mistakes.
    text: The engineer should [of>have] come last week, but we [was>were] left waiting.
    explanation: Write "should have". "We" takes "were".
  - id: s8
    type: correct
    difficulty: 2
    prompt: Proofread this line from an application. Correct the two mistakes.
    text: I have worked in [leeds>Leeds] since last [Febuary>February].
    explanation: A place takes a capital letter. February has an r after the b.
  - id: s9
    type: correct
    difficulty: 3
    prompt: Proofread this line from a report. Correct the two mistakes.
    text: The company has changed [it's>its] hours, and the [affect>effect] has been good.
    explanation: '"Its" shows belonging. An effect is a result.'
  - id: s10
    type: correct
    difficulty: 3
    prompt: Proofread this line from an email. Correct the two mistakes.
    text: Please keep the two forms [seperate>separate] until [your>you're] ready to post them.
    explanation: '"Separate" has "a rat" in it. "You''re" means "you are".'
  - id: s11
    type: match
    difficulty: 1
    prompt: Match each slip to the kind of check that finds it.
    pairs:
      - We open on monday.: Capital letters
      - The shelfs are full.: Spelling
      - Yesterday I walk home.: Tense
      - Can you help me.: End punctuation
    explanation: Check for one kind of mistake at a time.
  - id: s12
    type: match
    difficulty: 2
    prompt: You are developing a paragraph. Match each sentence to its job.
    pairs:
      - We need a bus shelter.: The point
      - This is because the stop is open to the wind.: Why
      - Last Monday, ten people were soaked there.: An example
      - So a shelter would keep more people using the bus.: So what
    explanation: Develop a point with why, for example and so what.
  - id: s13
    type: sort
    difficulty: 2
    prompt: Your point is "The staff room is too small". Sort the sentences that could follow.
    groups:
      Develops the point:
        - It has six chairs for twenty people
        - Some staff have to eat in their cars
        - As a result, few of us get a proper rest
      Only repeats it:
        - It is not big enough
        - There is too little space in it
    explanation: A reason, an example or a result adds something. Cut a sentence that says the same again.
  - id: s14
    type: sort
    difficulty: 1
    prompt: Sort these ways of proofreading.
    groups:
      Finds more mistakes:
        - Looking for your own three usual slips
        - Starting from the last sentence
        - Checking one kind of mistake at a time
      Finds fewer mistakes:
        - Skimming it once at speed
        - Checking only the first paragraph
    explanation: Slow, separate checks help you to see what is really on the page.
  - id: s15
    type: order
    difficulty: 3
    prompt: You have to write a letter of about 250 words. Put the steps in order.
    items:
      - Read what the task asks for
      - Plan paragraphs to fit the length
      - Write and develop each point
      - Check the finished letter for slips
    explanation: Plan for the length first, and proofread last.
  - id: s16
    type: gaps
    difficulty: 3
    prompt: Choose the words that make this sentence correct.
    text: The list of repairs [was|were|are] sent last week, but the [tenants'|tenant's|tenants] names, all twelve of them, were [accidentally|accidently|acidentally] left off.
    explanation: '"List" counts as one. A plural owner takes the apostrophe after the s. The word is accidental + ly.'
