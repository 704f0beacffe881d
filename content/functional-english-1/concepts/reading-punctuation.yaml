label: Use punctuation to understand a text
summary: Read punctuation marks as signs that show how a sentence works and who is speaking.
related: [sentences, commas, apostrophes]
builds: [check-details]
glossary:
  - word: punctuation
    meaning: Marks that show how to read a sentence, such as full stops and commas.
  - word: brackets
    meaning: A pair of curved marks that hold extra information.
  - word: colon
    meaning: Two dots, one above the other. It brings in a list or an explanation.
  - word: quotation marks
    meaning: Marks around the exact words that someone said.
  - word: apostrophe
    meaning: A small raised mark. It shows missing letters or belonging.
  - word: semicolon
    meaning: The mark ; that joins two full sentences which are closely linked.
  - word: hyphen
    meaning: A short line that joins words, as in "part-time".
  - word: ellipsis
    meaning: Three dots that show a pause or missing words.
misconceptions:
  - id: marks-ignored
    name: Reading past the marks
    repair: The marks change the meaning. Stop at each one, and ask what job it is doing.
  - id: quote-is-writer
    name: Taking a quotation for the writer's view
    repair: Words in quotation marks belong to the person who said them. The writer may not agree.
lessons:
  - id: chunks
    title: Marks that break up a sentence
    askedAs: dots, dashes, what brackets are for
    blocks:
      - type: explanation
        heading: Read in chunks
        text: |-
          **Punctuation** cuts writing into chunks. Take one chunk at a time, and you have less to hold in your head.

          A **full stop** ends an idea. A **question mark** shows that something is asked. An **exclamation mark** shows strong feeling or a warning.

          **Commas** separate the items in a list. A **colon** tells you that a list or an explanation is coming.

          **Brackets**, or a pair of commas, hold extra information. In a long sentence, skip the extra part at first. Then go back for it.
        plain:
          - Punctuation divides writing into small parts.
          - A full stop ends an idea.
          - An exclamation mark shows strong feeling or a warning.
          - A colon comes before a list or an explanation.
          - Brackets, or two commas, hold extra information.
          - Read the sentence without the extra part first.
        anotherWay: When people talk, their voice rises, drops and pauses. Writing has no voice, so it uses marks. Brackets are like lowering your voice to add something.
      - type: diagram
        diagram:
          kind: table
          title: What the marks tell you
          rows:
            - Mark | It tells you
            - Full stop . | This idea has ended
            - Question mark ? | This is asking
            - Exclamation mark ! | Strong feeling or warning
            - 'Colon : | More is coming'
            - Brackets ( ) | This part is extra
        caption: Each mark is a sign for the reader.
      - type: example
        heading: How many people?
        situation: 'Ela reads: "Mr Cole, the site manager, will meet you at the gate."'
        steps:
          - She sees a pair of commas.
          - 'She skips the part between them: "Mr Cole will meet you at the gate."'
          - She goes back. "The site manager" tells her who Mr Cole is.
        result: One person will meet her. Mr Cole is the site manager.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Read one chunk at a time.
          - A colon means that more is coming.
          - Skip the extra part, and then go back for it.
  - id: whose-words
    title: Who said it, and whose is it?
    askedAs: speech marks, quotes
    blocks:
      - type: explanation
        heading: Small marks above the line
        text: |-
          **Quotation marks** go around the exact words that someone said. They are also called speech marks or inverted commas.

          Those words belong to the speaker. The writer may not agree with them. Look just before or after for the speaker's name.

          The same marks can go around a title, such as the name of a course.

          An **apostrophe** can show missing letters: "we'll" means "we will". It can also show belonging. "The nurse's room" is for one nurse. "The nurses' room" is for more than one.
        plain:
          - Quotation marks go around a person's exact words.
          - Look nearby for the name of the speaker.
          - They can also go around a title.
          - An apostrophe can show missing letters.
          - An apostrophe can show who owns something.
          - In nurses', the apostrophe comes after the s. There is more than one nurse.
        anotherWay: Think of a speech bubble in a cartoon. Quotation marks are the edges of the bubble. Everything inside comes from one person's mouth.
      - type: diagram
        diagram:
          kind: comparison
          title: One or more?
          columns:
            - heading: One owner
              tone: cool
              points:
                - the driver's keys
                - my sister's flat
            - heading: More than one
              tone: good
              points:
                - the drivers' keys
                - my sisters' flat
        caption: Cover the apostrophe and anything after it. What is left is the owner.
      - type: example
        heading: Who thinks so?
        situation: Ben reads this in the local paper.
        diagram:
          kind: document
          title: Market to move
          style: article
          text: The market will move in June. "It is a terrible idea," said trader Sue Lin. The council says that the new site is larger.
        steps:
          - He finds the quotation marks.
          - He looks just after them, and finds "said trader Sue Lin".
          - The other sentences are the reporter's own words.
        result: Sue Lin thinks that the idea is terrible. We do not know what the reporter thinks.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Quotation marks show exact words, or a title.
          - A speaker's view may not be the writer's view.
          - An apostrophe shows missing letters or belonging.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each message to what it does.
    pairs:
      - The van is here.: Gives a calm fact
      - The van is here?: Asks if it is true
      - The van is here!: Shows strong feeling
    explanation: The words are the same. Only the end mark changes the meaning.
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Look only at the last mark.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: '"Bring these items: a pen, your ID and a photo." What does the colon do?'
    options:
      - It ends the whole idea: A full stop ends an idea.
      - It shows that someone is speaking: Quotation marks do that.
      - It brings in a list
    explanation: The colon tells you that the items are coming next.
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Look at what comes after the two dots.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: '"Rosa, my supervisor, and I shared a desk for two." Who is Rosa?'
    options:
      - The writer's supervisor
      - A friend of the supervisor: marks-ignored
      - The person who is writing: The writer is "I".
    explanation: 'The pair of commas holds extra information about Rosa. There are two people: Rosa and the writer.'
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Skip the words between the commas, and then go back.
  - id: q4
    type: tap
    difficulty: 2
    prompt: Which three words are extra information that you could skip?
    text: The canteen, [which opened yesterday], sells hot meals.
    explanation: '"The canteen sells hot meals" still makes sense without them.'
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Look for a pair of commas.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: 'A sign says: "Wet paint!" Why does it have an exclamation mark?'
    options:
      - To ask a question: That needs a question mark.
      - To give a warning
      - To start a list: That needs a colon.
    explanation: An exclamation mark can make a warning stand out.
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Ask what job the mark is doing.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which three words does the punctuation mark as extra information?
    text: Our driver, [a former nurse], knew what to do.
    explanation: The pair of commas holds the extra information.
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Ask what job the mark is doing.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: 'An order says: "Send chocolate, milk, orange juice and bread." Which two of these are on the order?'
    options:
      - Chocolate milk: marks-ignored
      - Orange juice
      - Milk
      - Oranges: There is no comma between "orange" and "juice".
    explanation: 'The commas show four items: chocolate, milk, orange juice and bread.'
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Ask what job the mark is doing.
  - id: q5
    type: tap
    difficulty: 1
    prompt: Which sentence has someone's exact words?
    text: The shop opened on Monday. The owner said that she was pleased. ["We sold out by noon," she added.] It opens again today.
    explanation: Only the third sentence has quotation marks.
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Look for a pair of marks.
  - id: q6
    type: sort
    difficulty: 2
    prompt: What does the apostrophe show?
    groups:
      Missing letters:
        - We're closed.
        - Don't run.
      Belonging:
        - Amir's van
        - the chef's hat
    explanation: '"We''re" is "we are", and "don''t" is "do not". The van belongs to Amir, and the hat to the chef.'
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Try saying each one as two full words.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: '"The cleaners'' cupboard is locked." What does this tell you?'
    options:
      - There is more than one cleaner
      - There is only one cleaner: That would be "the cleaner's cupboard".
      - There is more than one cupboard: The apostrophe tells you about the owners.
    explanation: The word before the apostrophe is "cleaners", so there is more than one.
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Cover the apostrophe, and read the word that is left.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this news story. Use the punctuation to help you.
    text: |-
      ## Repair café saves its 500th item

      A toaster has become the 500th item to be mended at Denby Repair Café. The café, which is run by volunteers, opens in the Scout hut on the first Saturday of each month.

      The idea is simple. You bring something broken, and a volunteer shows you how to mend it. There is no charge (although gifts of biscuits are welcome). Three kinds of item come in most often: lamps, bikes and trousers.

      The toaster belongs to Len Price, a retired bus driver. He had been about to throw it away. "It took them ten minutes!" he said. "I'll never bin anything again."

      Not everyone is so pleased. Carol Webb runs a repair shop in the High Street. "I have rent to pay, and I can't compete with free," she said.

      The café's founder, Asha Rao, understands the worry. She says that the volunteers take on only small jobs, and that they send bigger ones to local shops. She hopes to meet Mrs Webb next week.

      Next month, the café starts a new class called "Sew It Yourself". There are twelve places, and all the volunteers' tools will be there to borrow. Could you be the owner of item 501?
    parts:
      - type: chooseOne
        prompt: Who is worried about competing with the café?
        options:
          - Carol Webb
          - The reporter: quote-is-writer
          - Asha Rao: She understands the worry, but she did not say those words.
      - type: chooseOne
        prompt: Why is "Sew It Yourself" in quotation marks?
        options:
          - It is something that Len said: Nobody is speaking here.
          - It is the name of a class
          - It is a warning to the reader: It follows the word "called".
      - type: chooseOne
        prompt: What does the exclamation mark in Len's words show?
        options:
          - Anger: He is pleased, and says that he will never bin anything again.
          - A question: That needs a question mark.
          - Surprise
      - type: gaps
        prompt: Use the comma in paragraph 3.
        text: Len Price used to drive a [bus].
    explanation: Carol Webb's words are in quotation marks. The same marks show the title of the class. Len is surprised at the speed. The words after his name tell you his old job.
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - For each quotation, find the nearest name.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"You''ll need a coat." What does the apostrophe show?'
    options:
      - The coat has an owner: '"You''ll" is short for "you will".'
      - Letters are missing
      - It is the title of something: A title has a pair of marks.
    explanation: '"You''ll" means "you will".'
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Are they about speech, a title, missing letters or an owner?
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: How many owners are there?
    groups:
      One:
        - the guest's bags
        - the dog's bowls
      More than one:
        - the guests' table
        - the dogs' bed
    explanation: 'Read the word before the apostrophe: guest, dog, guests, dogs.'
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Are they about speech, a title, missing letters or an owner?
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Who says that the fares are too high?
    diagram:
      kind: document
      title: Fares rise
      style: article
      text: Fares went up today, manager Al Reed confirmed. "They are far too high," Jo Bell told our reporter, Max Hill.
    options:
      - Max Hill: quote-is-writer
      - Al Reed: He only confirmed the rise.
      - Jo Bell
    explanation: Jo Bell's name comes straight after the quotation.
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Are they about speech, a title, missing letters or an owner?
  - id: ma8
    type: parts
    difficulty: 2
    pool: mock
    prompt: Look at the punctuation in Text B.
    parts:
      - type: chooseOne
        prompt: What does the colon in paragraph 2 do?
        options:
          - It brings in a list
          - It shows that someone is speaking: Quotation marks do that.
          - It shows great surprise: An exclamation mark does that.
      - type: chooseOne
        prompt: Who said "You're the reason I come in"?
        options:
          - Marcus: quote-is-writer
          - A customer
          - The shop manager: Look at the words just before the quotation.
    explanation: The colon leads to three things in the shop. The quotation marks hold a customer's exact words.
  - id: mb8
    type: parts
    difficulty: 2
    pool: mock
    prompt: Use the punctuation in the two texts.
    parts:
      - type: chooseOne
        prompt: Why does Text A use brackets?
        options:
          - To show someone's exact words: Quotation marks do that.
          - To start a list of items: A colon does that.
          - To explain a term
      - type: chooseOne
        prompt: In Text B, who is "a retired firefighter"?
        options:
          - Joanne's dad
          - Joanne: marks-ignored
          - Joanne's neighbour: marks-ignored
    explanation: The brackets explain "heat alarm". The pair of commas holds extra information about Joanne's dad.
  - id: mc8
    type: parts
    difficulty: 2
    pool: mock
    prompt: Look at how the writers use punctuation.
    parts:
      - type: chooseOne
        prompt: Why does Text A use quotation marks?
        options:
          - To show the title of the new scheme: The words follow "have asked".
          - To show what staff have said
          - To give the reader a clear warning: They hold a question.
      - type: chooseOne
        prompt: What does the exclamation mark in "No chance!" show?
        options:
          - That a list is coming: A colon does that.
          - Doubt: Tariq was very sure.
          - Strong feeling
    explanation: The quotation marks hold the staff's question. The exclamation mark shows how strongly Tariq felt.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each mark to its job.
    pairs:
      - Colon: Brings in a list
      - Brackets: Hold extra information
      - Full stop: Ends an idea
    explanation: A colon leads on, brackets add and a full stop ends.
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Ask what job the mark is doing.
  - id: s2
    type: chooseOne
    difficulty: 3
    prompt: '"Kim, who trained Joe, is leaving." Who is leaving?'
    options:
      - Joe only: marks-ignored
      - Kim and Joe: marks-ignored
      - Kim only
    explanation: Without the extra part, it says "Kim is leaving."
    hints:
      - Find each punctuation mark.
      - Read one chunk at a time.
      - Ask what job the mark is doing.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: 'A note says: Please read "Lifting Safely" before Monday. What do the quotation marks show?'
    options:
      - A title
      - A shout: A shout would have an exclamation mark.
      - An owner: An apostrophe shows an owner.
    explanation: '"Lifting Safely" is the name of something to read.'
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Are they about speech, a title, missing letters or an owner?
  - id: s4
    type: sort
    difficulty: 2
    prompt: What job does each apostrophe do?
    groups:
      Missing letters:
        - I've paid.
        - It isn't here.
      Belonging:
        - Mia's desk
        - the firm's name
    explanation: '"I''ve" is "I have", and "isn''t" is "is not". The others show an owner.'
    hints:
      - Find the small marks above the line.
      - Look at what comes just before and after them.
      - Are they about speech, a title, missing letters or an owner?
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each line to what its punctuation shows.
    pairs:
      - The van is here?: Someone is asking
      - The van is here!: Someone feels strongly
      - '"The van is here," said Jo.': These are someone's exact words
      - The van (a blue one) is here.: There is extra information
    explanation: Punctuation changes what the same words mean.
