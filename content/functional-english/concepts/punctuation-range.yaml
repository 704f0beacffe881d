label: Use a wide range of punctuation
summary: Use pairs of commas, brackets, colons, semicolons and quotation marks correctly.
requires: [functional-english-1/sentences, functional-english-1/commas]
related: [functional-english-1/apostrophes, complex-sentences]
builds: [write-clearly]
glossary:
  - word: colon
    meaning: Two dots that bring in a list or an explanation.
  - word: semicolon
    meaning: A dot above a comma. It joins two closely linked sentences.
  - word: comma splice
    meaning: The mistake of joining two sentences with only a comma.
  - word: inverted commas
    meaning: Another name for quotation marks.
  - word: reported speech
    meaning: What someone said, given in your own words.
  - word: hyphen
    meaning: A short line that joins words, as in "part-time".
  - word: ellipsis
    meaning: Three dots that show a pause or missing words.
misconceptions:
  - id: half-pair
    name: Opening a pair and not closing it
    repair: Extra information needs a mark at each end. Lift it out, and check that the sentence still works.
  - id: comma-join
    name: Joining two sentences with a comma
    repair: A comma cannot join two whole sentences, even with "however". Use a semicolon or a full stop.
  - id: early-colon
    name: Putting a colon after half a sentence
    repair: The words before a colon should make sense alone.
  - id: quote-reported
    name: Putting reported speech in quotation marks
    repair: Quotation marks go only around the exact words that were said.
lessons:
  - id: pairs
    title: Marks that come in pairs
    askedAs: brackets, dashes, where commas go
    blocks:
      - type: explanation
        heading: Fence off the extra part
        text: |-
          You can drop extra information into the middle of a sentence. Put a mark at **each end** of it.

          **Commas** are the usual choice: "Our manager, who is new, starts today." **Brackets** suit a small detail: "The fee (£20) is due." **Dashes** are less formal.

          Test it by lifting the extra part out. What is left must be a whole sentence, with the same main meaning.

          If the words tell you **which** one, they are not extra. "Staff who drive need a permit" takes no commas.
        plain:
          - Extra information needs a mark before it and after it.
          - Use two commas, two brackets or two dashes.
          - The sentence must make sense without the extra part.
          - Do not use commas if the words say which person or thing you mean.
        anotherWay: Think of the two marks as handles on a tray. You can lift the tray out and carry it away. With only one handle, it spills into the rest of the sentence.
      - type: diagram
        diagram:
          kind: table
          title: Lift out the middle
          rows:
            - Start | Extra | End
            - My van, | which is old, | broke down.
            - Ms Roy, | our tutor, | is away.
            - The form | (page 2) | must be signed.
        caption: Leave out the middle column and its pair of marks. Each sentence still works.
      - type: example
        heading: Close the pair
        situation: 'Dan writes: "The lift, which was mended last week has broken again."'
        steps:
          - The extra part is "which was mended last week".
          - Without it, the sentence reads "The lift has broken again." That works.
          - He has opened the pair, but not closed it.
        result: The lift, which was mended last week, has broken again.
      - type: question
        questionIds: [q1, close-the-pair, q2, q3]
      - type: recap
        points:
          - Put a mark at each end of extra information.
          - Lift it out to test it.
          - Words that say which one take no commas.
  - id: colons
    title: Colons and semicolons
    askedAs: two dots, dot and comma
    blocks:
      - type: explanation
        heading: One points forward, and one balances
        text: |-
          A **colon** points forward to a list or an explanation. The words before it should make a whole sentence.

          "Bring three things: a pen, a photo and your ID."

          A **semicolon** joins two whole sentences that are closely linked. You could use a full stop in its place.

          "The shop was shut; we went home."

          Words such as **however** and **therefore** cannot join sentences with only a comma. Put a semicolon or a full stop before them, and a comma after.
        plain:
          - A colon brings in a list or an explanation.
          - The words before a colon should make sense alone.
          - A semicolon joins two whole sentences.
          - A full stop would also work in its place.
          - When "however" starts a new idea, put a semicolon or a full stop before it.
        anotherWay: A colon says "and here it is". A semicolon is the middle of a see-saw, with a whole sentence sitting on each side.
      - type: diagram
        diagram:
          kind: table
          title: Which mark?
          rows:
            - Before | Mark | After
            - Whole sentence | Colon | List or explanation
            - Whole sentence | Semicolon | Whole sentence
            - Opener | Comma | Whole sentence
        caption: Look at what stands on each side of the mark.
      - type: example
        heading: Mend a comma splice
        situation: 'Eve writes: "I paid in May, however, I have had no receipt."'
        steps:
          - '"I paid in May" is a whole sentence.'
          - '"I have had no receipt" is a whole sentence too.'
          - The first comma is too weak to join them.
        result: I paid in May; however, I have had no receipt.
      - type: question
        questionIds: [q4, which-mark, q5, q6]
      - type: recap
        points:
          - A colon points to a list or an explanation.
          - A semicolon needs a whole sentence on each side.
          - If in doubt, use a full stop.
  - id: quotations
    title: Quotation marks
    askedAs: speech marks, full stop inside
    blocks:
      - type: explanation
        heading: Exact words only
        text: |-
          **Quotation marks**, or **inverted commas**, go around someone's exact words. Single or double marks are both right, if you keep to one kind.

          For a whole spoken sentence, put a comma before it, and start with a capital. Its end mark goes inside: Jo said, "We are ready."

          A few quoted words need no comma or capital: Your advert promised a "quiet room". Titles can go in these marks too.

          **Reported speech** uses your own words, so it has no marks: Jo said that they were ready.
        plain:
          - Put quotation marks around exact words.
          - Put a comma after words such as "Jo said".
          - Start the spoken sentence with a capital letter.
          - Put its end mark inside the quotation marks.
          - Do not use the marks when you report in your own words.
        anotherWay: Imagine a recording. Quotation marks are the play and stop buttons. Only what would be on the recording goes between them.
      - type: diagram
        diagram:
          kind: steps
          title: Punctuate what was said
          steps:
            - label: Who spoke, and a comma
              detail: Ali asked,
            - label: Open the marks, and use a capital
              detail: '"Is'
            - label: The exact words
              detail: it ready
            - label: End mark, and close
              detail: ?"
        caption: Work from left to right.
      - type: example
        heading: Quote in a complaint
        situation: An assistant told Mel that she would have a refund by Friday. Mel wants to quote his exact words.
        steps:
          - She writes who spoke, and adds a comma.
          - She opens the marks, and starts with a capital.
          - She puts the full stop before the closing mark.
        result: Your assistant said, "You will have your refund by Friday."
      - type: question
        questionIds: [q7, q8, q9, q10]
      - type: recap
        points:
          - Quote only the exact words.
          - A spoken sentence keeps its capital and its end mark.
          - Reported speech has no quotation marks.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Which two words need a comma after them?
    text: Mr [Adeyemi] our new [supervisor] starts on Monday.
    explanation: '"Our new supervisor" is extra information about Mr Adeyemi.'
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which uses brackets correctly?
    options:
      - The test (one hour is) easy.: Without the brackets' words, the sentence has no verb.
      - The trip (two days is cheap.: half-pair
      - The course (ten weeks long) is free.
    explanation: '"The course is free" still makes sense.'
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Only some visitors have a cough. Which notice tells just those people to stay away?
    options:
      - Visitors who have a cough must stay away.
      - Visitors, who have a cough, must not come in.: The commas make it mean that all visitors have a cough.
      - Visitors, who have a cough must go home.: half-pair
    explanation: The words say which visitors, so they take no commas.
    hints:
      - Try lifting out the words about the cough.
      - Does the notice still mean the same?
      - Words that say which people are not extra.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which three words could go in brackets?
    text: The deposit [just fifty pounds] is due today.
    explanation: '"The deposit is due today" works without them.'
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: quiz2
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Add a pair of commas.
    text: Our oldest [customer>customer,] who lives in [Hull>Hull,] has ordered again.
    explanation: '"Who lives in Hull" is extra information.'
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: q4
    type: correct
    difficulty: 1
    prompt: Add a colon.
    text: We sell three [sizes>sizes:] small, medium and large.
    explanation: '"We sell three sizes" is a whole sentence, and the list follows it.'
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: Which uses a colon correctly?
    options:
      - 'My two jobs at the moment are: cook and cleaner.': early-colon
      - 'I have two jobs: cook and cleaner.'
      - 'I have: two jobs.': early-colon
    explanation: '"I have two jobs" makes sense alone.'
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: q6
    type: chooseSeveral
    difficulty: 3
    prompt: Which two are punctuated correctly?
    options:
      - It was late. However, we went on.
      - Because it was late; we stopped.: The first part is not a whole sentence.
      - It was wet, however, we played.: comma-join
      - It was late; we stopped.
    explanation: Two whole sentences need a semicolon or a full stop between them.
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: quiz3
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word should have a colon after it?
    text: The apprenticeship has two [drawbacks] long hours and low pay.
    explanation: The list of drawbacks follows a whole sentence.
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: quiz4
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Change one comma to a semicolon.
    text: The pay is [good,>good;] however, the hours are long.
    explanation: A whole sentence stands on each side of the semicolon.
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: q7
    type: sort
    difficulty: 1
    prompt: Does each sentence need quotation marks?
    groups:
      Needs them:
        - Tom said, I am lost.
        - Where is it? she asked.
      Does not:
        - Tom said that he was lost.
        - She asked where it was.
    misconception: quote-reported
    explanation: Only exact words need the marks.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Would a recording have those very words?
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: Which is punctuated correctly?
    options:
      - She asked, "Are you free?"
      - '"He asked, is it far?"': '"He asked" is not part of what he said.'
      - She asked "if I was free.": quote-reported
      - Jo asked, "Can we go"?: The question mark belongs to her words, so it goes inside.
    explanation: A comma comes first, and the whole question sits inside the marks.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
  - id: q9
    type: correct
    difficulty: 2
    prompt: Add the missing quotation mark.
    text: The driver said, "This is the last [stop.>stop."] We all got off.
    misconception: half-pair
    explanation: His words end at "stop". The closing mark follows the full stop.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
  - id: q10
    type: correct
    difficulty: 3
    marks: 2
    prompt: Add one comma and one capital letter.
    text: The nurse [said>said,] "[please>Please] take a seat."
    explanation: A comma follows "said". The spoken sentence starts with a capital.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which three words go inside quotation marks?
    text: As we left, the guard shouted, [Mind the step!]
    explanation: Only the guard's exact words are quoted.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which two are correct?
    options:
      - He said that it was fine.
      - He said, "It is fine."
      - She said "that she was busy.": quote-reported
      - Al said, "We are ready.: half-pair
    explanation: Exact words take a pair of marks. Reported speech takes none.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
templates:
  - id: close-the-pair
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | Mrs Shaw, who is [ninety>ninety,] walks every day. | The extra part is "who is ninety".
      construction | The roof, which was [leaking>leaking,] has been repaired. | The extra part is "which was leaking".
      food | [Marco>Marco,] our head chef, wrote the menu. | The extra part is "our head chef".
      business | The report, which I sent on [Monday>Monday,] explains the costs. | The extra part is "which I sent on Monday".
      digital | Our main [server>server,] which is ten years old, failed today. | The extra part is "which is ten years old".
      teaching | Leo, the youngest [child>child,] has settled in well. | The extra part is "the youngest child".
      retail | [Saturday>Saturday,] our busiest day, needs more staff. | The extra part is "our busiest day".
      any | My sister, a keen [runner>runner,] has entered the race. | The extra part is "a keen runner".
    prompt: One comma of a pair is missing. Add it.
    text: $line
    misconception: half-pair
    explanation: $why
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: which-mark
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | why
      The kit has three items[:|;|.] gloves, wipes and tape. | A whole sentence points forward to a list.
      The day shift was busy[;|,] the night shift was quiet. | A whole sentence stands on each side.
      Although the day shift was busy[,|;|:] we finished on time. | The first part is an opener, and cannot stand alone.
      You need two skills[:|;] patience and tact. | A whole sentence points forward to a list.
      I rang twice[;|,] however, nobody answered. | A whole sentence stands on each side.
      If the parts arrive today[,|;|:] we will fit them. | The first part is an opener, and cannot stand alone.
      There is one problem[:|;] money. | A whole sentence points forward to an explanation.
      The road is shut[;|,] therefore, we will be late. | A whole sentence stands on each side.
    prompt: Choose the right mark.
    text: $line
    explanation: $why
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
sealedQuestions:
  - id: s1
    type: correct
    difficulty: 2
    prompt: Complete the pair of commas.
    text: The canteen, which opens at [eight>eight,] sells toast.
    explanation: The extra part ends at "eight".
    hints:
      - Find the main sentence.
      - Find the part that could be lifted out.
      - That part needs a mark at each end.
  - id: s2
    type: gaps
    difficulty: 3
    prompt: Choose both marks.
    text: We visited three cities[:|;|.] Leeds, York and Hull. Leeds was busy[;|,] York was calm.
    explanation: A colon brings in the list. A semicolon joins two sentences.
    hints:
      - Check whether the first part makes sense alone.
      - Then check the second part.
      - Is the second part a list, or a sentence?
  - id: s3
    type: correct
    difficulty: 1
    prompt: Add the comma that comes before the speech.
    text: My tutor [said>said,] "Well done."
    explanation: A comma comes before the opening mark.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
  - id: s4
    type: chooseOne
    difficulty: 2
    prompt: Which quotes an advert correctly?
    options:
      - You "promised a sea view from the room.: half-pair
      - '"You advertised" a large pool.': '"You advertised" are the writer''s words, and not the advert''s.'
      - You promised a "sea view".
    explanation: Only the advert's own words go inside the marks.
    hints:
      - Find the exact words that were said.
      - Check what comes just before them.
      - Check how they start and end.
