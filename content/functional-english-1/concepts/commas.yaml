label: Use commas
summary: Use commas in lists and after an opening phrase, and know where a comma is wrong.
requires: [sentences]
related: [paragraphs, reading-punctuation]
builds: [write-clearly]
glossary:
  - word: comma
    meaning: A mark that separates parts inside a sentence.
  - word: opener
    meaning: A word or phrase that comes before the main part of a sentence.
  - word: comma splice
    meaning: The mistake of joining two whole sentences with only a comma.
  - word: fronted adverbial
    meaning: A school name for an opener that says when, where or how, such as "After lunch".
  - word: Oxford comma
    meaning: A comma before the last "and" in a list. In British English, it is optional.
misconceptions:
  - id: breath-comma
    name: Putting a comma wherever you breathe
    repair: People breathe in different places. Use a comma only when you can name its job.
  - id: comma-join
    name: Joining two sentences with a comma
    repair: A comma cannot join two whole sentences. Use a full stop, or add a word such as and, but or so.
lessons:
  - id: lists
    title: Commas in lists
    askedAs: before and, where I breathe, too many commas
    blocks:
      - type: explanation
        heading: Keep the items apart
        text: |-
          In a list of three or more things, a **comma** keeps the items apart. Put **and** or **or** before the last one.

          "We need tea, milk and sugar."

          An item can be several words long. "Paper towels" is one item, so no comma goes inside it.

          Do not put a comma before the first item. In British English, you do not usually need one before the final "and". Two items need no comma at all.
        plain:
          - Use commas in a list of three or more things.
          - Put a comma between the items.
          - Use "and" or "or" before the last item.
          - Do not put a comma before the first item.
          - Do not put a comma inside an item.
        anotherWay: A child might say "tea and milk and bread and jam". Each comma takes the place of one "and". You keep only the last one.
      - type: diagram
        diagram:
          kind: table
          title: Lists of different lengths
          rows:
            - Items | How to write them
            - Two | pens and paper
            - Three | pens, paper and tape
            - Four | pens, paper, tape and glue
        caption: Count the items first.
      - type: example
        heading: An order for supplies
        situation: 'Ivan writes: "Please send bin bags rubber gloves soap and cloths."'
        steps:
          - 'He finds the items: bin bags, rubber gloves, soap, cloths.'
          - He puts a comma after "bags" and after "gloves".
          - '"And" already separates the last two.'
        result: Please send bin bags, rubber gloves, soap and cloths.
      - type: question
        questionIds: [list-comma, q1, q2, q3]
      - type: recap
        points:
          - Find the items first.
          - Put commas between them.
          - Use and before the last one.
  - id: openers
    title: Commas after an opener
    askedAs: after however, start of a sentence, comma or full stop
    blocks:
      - type: explanation
        heading: Show where the main part starts
        text: |-
          Many sentences begin with an **opener**. It may say when, or link to the last idea. A comma shows where the opener ends and the main part starts.

          "**After lunch,** we cleaned the van."

          "**If it rains,** we will stay in."

          Test it: the main part makes sense alone, but the opener does not.

          If **both** parts make sense alone, a comma is too weak. That mistake is a **comma splice**. Use a full stop, or add and, but or so.
        plain:
          - An opener comes before the main part of a sentence.
          - Put a comma after the opener.
          - The main part makes sense alone.
          - If both parts make sense alone, do not join them with only a comma.
          - Use a full stop, or add and, but or so.
        anotherWay: An opener is like the porch of a house. It cannot stand by itself. The comma is the front door, where you step into the main part.
      - type: diagram
        diagram:
          kind: table
          title: Opener and main part
          rows:
            - Opener | Main part
            - However, | the shop was shut.
            - On my first day, | I got lost.
            - When you arrive, | please sign in.
        caption: Cover the opener. What is left is still a sentence.
      - type: example
        heading: A comma that prevents a muddle
        situation: 'Zoe writes: "After eating the children went outside."'
        steps:
          - A reader might see "After eating the children", and have to start again.
          - The main part is "the children went outside".
          - The opener is "After eating", so the comma goes there.
        result: After eating, the children went outside.
      - type: question
        questionIds: [q4, opener-comma, q5, q6]
      - type: recap
        points:
          - Put a comma after an opener.
          - The main part must make sense alone.
          - A comma alone cannot join two sentences.
questions:
  - id: q1
    type: chooseOne
    difficulty: 2
    prompt: Which list is correct?
    options:
      - She is, kind, quick and very careful.: No comma goes before the first item.
      - He is fit strong and, keen.: breath-comma
      - I am honest, calm and reliable.
    explanation: One comma separates "honest" from "calm". "And" does the rest.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: q2
    type: correct
    difficulty: 2
    prompt: Add the missing comma.
    text: You can pay by [cash card>cash, card|cash, card,] or cheque.
    explanation: The three items are cash, card and cheque.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: q3
    type: correct
    difficulty: 3
    marks: 2
    prompt: Add the two missing commas.
    text: The job involves answering the [phone>phone,] taking [bookings greeting guests>bookings, greeting guests|bookings, greeting guests,] and sorting post.
    explanation: Each item is an action of two or three words. A comma goes after each of the first two.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - Each item starts with a word that ends in ing.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: A comma is missing from this list. Which word should it follow?
    text: I work on [Mondays] Tuesdays and Fridays.
    explanation: The comma separates the first two days.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: quiz2
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Add one comma to this list.
    text: The room has a double [bed a desk>bed, a desk|bed, a desk,] and a shower.
    explanation: '"A double bed" is the first item.'
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: quiz3
    type: tap
    difficulty: 3
    pool: quiz
    prompt: Which two words need a comma after them?
    text: Lock the back [door] close the [windows] set the alarm and leave.
    explanation: There are four actions. Commas follow the first two.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: q4
    type: tap
    difficulty: 1
    prompt: Which word should have a comma after it?
    text: '[Unfortunately] the part is out of stock.'
    explanation: '"Unfortunately" is the opener. The rest makes sense alone.'
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
  - id: q5
    type: sort
    difficulty: 3
    prompt: Is the comma right, or is it joining two whole sentences?
    groups:
      Right:
        - If you are ill, ring us.
        - Last week, I was away.
      Comma splice:
        - I was ill, I stayed at home.
        - The van is old, it often stalls.
    misconception: comma-join
    explanation: '"I was ill" and "The van is old" are whole sentences. They need a full stop or a joining word.'
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - Does the first part make sense alone too?
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which sentence uses its comma correctly?
    options:
      - The bus was late, so I walked.
      - The bus was late, I had to walk.: comma-join
      - The train, was full so I stood.: breath-comma
    explanation: The joining word "so" links the two ideas. The comma comes before it.
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - Two whole ideas need a joining word.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: This sentence needs one comma. Which word comes before it?
    text: '[Finally] I would like to thank the staff.'
    explanation: '"Finally" is the opener.'
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
  - id: quiz5
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Add one comma to this sentence.
    text: If you need a [receipt>receipt,] please ask at the till.
    explanation: The main part starts at "please".
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which two are comma splices?
    options:
      - I like Jo, but she is loud.: '"But" joins the two ideas.'
      - It was cold, we went in.
      - As it was dark, we stopped.: '"As it was dark" cannot stand alone, so the comma is right.'
      - I like Jo, she is kind.
    explanation: In each splice, both parts are whole sentences with no joining word.
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
templates:
  - id: list-comma
    type: tap
    difficulty: 1
    pool: practice
    rows: |
      work | line | why
      care | Please bring [towels] soap and a comb. | The items are towels, soap and a comb.
      construction | We need [sand] cement and gravel. | The items are sand, cement and gravel.
      food | Chop the [onions] carrots and leeks. | The items are onions, carrots and leeks.
      business | Order some [pens] stamps and envelopes. | The items are pens, stamps and envelopes.
      digital | Check the [cables] screens and keyboards. | The items are cables, screens and keyboards.
      teaching | Put out the [paints] brushes and aprons. | The items are paints, brushes and aprons.
      sport | Collect the [cones] bibs and balls. | The items are cones, bibs and balls.
      land | Feed the [hens] goats and pigs. | The items are hens, goats and pigs.
    prompt: Which word needs a comma after it?
    text: $line
    explanation: $why
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: opener-comma
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      any | When you [arrive>arrive,] please sign the book. | The main part is "please sign the book".
      any | If the alarm [rings>rings,] we must all leave. | The main part is "we must all leave".
      food | Before you [cook>cook,] you must wash your hands. | The main part is "you must wash your hands".
      care | After her [walk>walk,] Mrs Hill had a rest. | The main part is "Mrs Hill had a rest".
      construction | Once the plaster is [dry>dry,] we can paint it. | The main part is "we can paint it".
      retail | Although we were [busy>busy,] nobody had to wait. | The main part is "nobody had to wait".
      business | As the room is [booked>booked,] we will meet online. | The main part is "we will meet online".
      digital | If the screen [freezes>freezes,] you should restart it. | The main part is "you should restart it".
    prompt: Add the comma after the opener.
    text: $line
    explanation: $why
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Where does the comma go? Choose the word before it.
    text: The shirt comes in [small] medium and large.
    explanation: The items are small, medium and large.
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: s2
    type: correct
    difficulty: 2
    prompt: Put the missing comma into this list.
    text: Bring a warm [coat strong boots>coat, strong boots|coat, strong boots,] and a drink.
    explanation: '"A warm coat" is the first item.'
    hints:
      - Find where the list starts.
      - Count the items. Some may be two words long.
      - The last two items are already kept apart.
  - id: s3
    type: correct
    difficulty: 2
    prompt: Show where the opener ends. Add a comma.
    text: While I was [waiting>waiting,] my phone rang.
    explanation: The main part is "my phone rang".
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Which sentence is correct?
    options:
      - It stopped, open the door.: comma-join
      - When it stops, open the door.
      - When, it beeps take out the card.: breath-comma
    explanation: '"When it stops" is an opener, so a comma follows it.'
    hints:
      - Find the part that makes sense alone.
      - Look at what comes before it.
      - A comma marks where the opener ends.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these sentences by how they use commas.
    groups:
      Right:
        - After lunch, we cleaned the van.
        - Bring a pen, a ruler and a pencil.
        - Sadly, the shop was shut.
      Wrong:
        - The bus was late, I missed the start.
        - We sell, tea coffee and milk.
    explanation: Use a comma after an opener, and between the items of a list. A comma alone cannot join two sentences.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each sentence to what it needs.
    pairs:
      - Before you go lock the door.: A comma after the opener
      - Pack soap towels and socks.: A comma in the list
      - It was cold, we went in.: A full stop in place of the comma
      - I like tea and toast.: No change
    explanation: Commas follow openers and separate items. Two whole ideas need more than a comma.
