label: Use apostrophes
summary: Use an apostrophe for missing letters and for belonging, and leave it out of plain plurals.
requires: [sentences]
related: [homophones, reading-punctuation]
builds: [write-clearly]
glossary:
  - word: apostrophe
    meaning: A small raised mark that shows missing letters or belonging.
  - word: contraction
    meaning: Two words made into one short form, such as don't.
  - word: plural
    meaning: A word for more than one, such as boxes.
  - word: possessive
    meaning: Showing who or what something belongs to.
misconceptions:
  - id: plural-apostrophe
    name: Adding an apostrophe to every s
    repair: A plain plural needs no apostrophe. Use one only for missing letters or belonging.
  - id: its-mix
    name: Mixing up its and it's
    repair: '"It''s" always means "it is" or "it has". For belonging, write "its", like "his".'
  - id: wrong-side
    name: Putting the apostrophe on the wrong side of the s
    repair: Write the owner first, whether that is one or many. The apostrophe goes straight after the owner.
lessons:
  - id: missing-letters
    title: Apostrophes for missing letters
    askedAs: its or it's, shortened words, dont, where it goes
    blocks:
      - type: explanation
        heading: The mark goes where letters came out
        text: |-
          When we speak, we often join two words. "Do not" becomes "don't". This short form is a **contraction**.

          The **apostrophe** goes exactly where letters are missing. It does not mark the join.

          One odd form to learn is **won't**, which means "will not".

          **It's** means "it is" or "it has". If you cannot say either, write **its**.

          "Could've" sounds like "could of", but it is short for **could have**. In a formal letter, write the full words.
        plain:
          - A contraction is two words joined into one.
          - The apostrophe goes where letters are missing.
          - Won't means will not.
          - It's means it is or it has.
          - Write could have, and never could of.
          - Use the full words in formal writing.
        anotherWay: Think of the apostrophe as a bookmark. You take a letter out, and you leave the bookmark in its place. In "is not", the o comes out, so you get "isn't".
      - type: diagram
        diagram:
          kind: table
          title: Full and short forms
          rows:
            - Full | Short | Missing
            - did not | didn't | o
            - I am | I'm | a
            - we have | we've | ha
            - she will | she'll | wi
            - it is | it's | i
        caption: Look at which letters have gone.
      - type: example
        heading: It's or its?
        situation: 'Ola writes: "Its raining, and the van has lost its wiper."'
        steps:
          - She tries "it is" in the first place. "It is raining" makes sense, so it needs an apostrophe.
          - She tries the second. "The van has lost it is wiper" makes no sense.
          - So the second one stays as it is.
        result: It's raining, and the van has lost its wiper.
      - type: question
        questionIds: [shorten, q1, q2, q3]
      - type: recap
        points:
          - Put the apostrophe where the letters are missing.
          - Test it's by saying "it is".
          - Use full forms in formal writing.
  - id: belonging
    title: Apostrophes for belonging
    askedAs: before or after the s, name ends in s, owns, plurals, more than one owner
    blocks:
      - type: explanation
        heading: Find the owner first
        text: |-
          An apostrophe can show that something belongs to someone. One method works every time.

          Ask who the owner is, and write that word. Put the apostrophe straight after it. Then add **s**, unless the owner is a plural that already ends in s.

          One nurse: the **nurse's** bags. Several nurses: the **nurses'** bags. Children: the **children's** bags.

          A plain **plural** owns nothing, so it has no apostrophe: "two nurses". The words hers, ours, yours and theirs never have one.
        plain:
          - Ask who the owner is.
          - Write the owner.
          - Put the apostrophe straight after the owner.
          - Add s, unless the owner is a plural that ends in s.
          - A word that only means more than one has no apostrophe.
        anotherWay: 'Turn the phrase round. "The drivers room" becomes "the room of the drivers". The last word is the owner. The apostrophe goes straight after its last letter: drivers''.'
      - type: diagram
        diagram:
          kind: table
          title: Owner first
          rows:
            - Owner | Write
            - Sam | Sam's van
            - one boy | the boy's coats
            - two boys | the boys' coats
            - the men | the men's coats
        caption: The apostrophe always comes straight after the owner.
      - type: example
        heading: A sign for a door
        situation: Three cleaners share a room. Hal must make a sign for it, and a label for their mops.
        steps:
          - He asks who owns the room. It is the cleaners.
          - He writes "cleaners", and puts the apostrophe after it. It already ends in s.
          - The mops own nothing. That word is a plain plural.
        result: The sign says "Cleaners' room". The label says "Mops".
      - type: question
        questionIds: [q4, owner, q5, q6]
      - type: recap
        points:
          - Write the owner, and then the apostrophe.
          - Add s, unless the plural already ends in s.
          - Plain plurals have no apostrophe.
questions:
  - id: q1
    type: gaps
    difficulty: 2
    prompt: Choose the right word for each gap.
    text: I think [it's|its] time to go. The shop has shut [its|it's] doors.
    misconception: its-mix
    explanation: '"It is time" makes sense. "Shut it is doors" does not.'
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - Try "it is" in each gap.
  - id: q2
    type: correct
    difficulty: 2
    marks: 2
    prompt: Add the two missing apostrophes.
    text: I [cant>can't] come today because [Im>I'm] at work.
    explanation: '"Can''t" is short for "cannot". "I''m" is short for "I am".'
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: q3
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two mistakes.
    text: You [should of>should have|should've] told me that it [was'nt>wasn't|was not] ready.
    explanation: Write "should have". In "wasn't", the apostrophe replaces the o of "not".
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - One word is written as it sounds. One mark is in the wrong place.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Type the short form.
    text: The short form of "have not" is [haven't].
    explanation: The apostrophe replaces the o.
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: quiz2
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Add the missing apostrophe.
    text: The keys [arent>aren't] in the drawers.
    explanation: '"Aren''t" is short for "are not". "Keys" and "drawers" are plain plurals.'
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: quiz3
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the note.
    text: The firm has changed [its|it's] name. [It's|Its] been in the news. You might [have|of] seen it.
    explanation: The name belongs to the firm. "It's been" means "it has been". Write "might have".
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: q4
    type: tap
    difficulty: 1
    prompt: Which word needs an apostrophe?
    text: The boxes and bags are in [Marias] car.
    misconception: plural-apostrophe
    explanation: The car belongs to Maria, so write "Maria's". Boxes and bags are plain plurals.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - Whose car is it?
  - id: q5
    type: sort
    difficulty: 2
    prompt: Is the apostrophe right or wrong?
    groups:
      Right:
        - Tom's boots
        - the cat's bowl
      Wrong:
        - fresh egg's
        - two coffee's
    misconception: plural-apostrophe
    explanation: Tom and the cat own something. Eggs and coffees are plain plurals.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - Look for the thing that is owned.
  - id: q6
    type: correct
    difficulty: 3
    marks: 2
    prompt: One apostrophe is missing, and one should not be there.
    text: The [mens>men's] toilets are closed on [Monday's>Mondays].
    explanation: The owners are the men, so write "men's". "Mondays" is a plain plural.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - Check each word that ends in s.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: One word is missing its apostrophe. Which is it?
    text: The plates and cups are on [Bens] table.
    explanation: The table belongs to Ben.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
  - id: quiz5
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the sentence.
    text: Both of my [sisters|sister's|sisters'] live in [Mum's|Mums|Mums'] old house.
    explanation: '"Sisters" is a plain plural. The owner of the house is Mum.'
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
  - id: quiz6
    type: correct
    difficulty: 3
    pool: quiz
    prompt: Add one apostrophe.
    text: All three [drivers>drivers'] vans need new tyres.
    explanation: The owners are the three drivers, so the apostrophe follows the s.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
templates:
  - id: shorten
    type: gaps
    difficulty: 1
    pool: practice
    rows: |
      full | short | gone
      do not | don't | o
      is not | isn't | o
      could not | couldn't | o
      they have | they've | ha
      you will | you'll | wi
      we are | we're | a
      has not | hasn't | o
      does not | doesn't | o
    prompt: Type the short form, with its apostrophe.
    text: The short form of "$full" is [$short].
    explanation: Write $short. The apostrophe takes the place of "$gone".
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: owner
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | One resident has lost a hat. It is the [resident's|residents'|residents] hat. | The owner is one resident.
      construction | Four builders share a van. It is the [builders'|builder's|builders] van. | The owners are the builders.
      food | One chef owns these knives. They are the [chef's|chefs'|chefs] knives. | The owner is one chef.
      teaching | These pegs are for the children. They are the [children's|childrens'|childrens] pegs. | The owners are the children. That word does not end in s.
      retail | Many customers use this lift. It is the [customers'|customer's|customers] lift. | The owners are the customers.
      business | One manager uses this desk. It is the [manager's|managers'|managers] desk. | The owner is one manager.
      sport | All the players use this door. It is the [players'|player's|players] door. | The owners are the players.
      any | This team is for women. It is the [women's|womens'|womens] team. | The owners are the women. That word does not end in s.
    prompt: Choose the right form.
    text: $line
    misconception: wrong-side
    explanation: $why
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type this as one word.
    text: The short form of "would not" is [wouldn't].
    explanation: The apostrophe replaces the o of "not".
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Choose its or it's.
    text: The dog wants [its|it's] dinner, but [it's|its] too early.
    explanation: Only the second can be read as "it is".
    hints:
      - Say the short form as two full words.
      - Work out which letters have gone.
      - The mark goes in their place.
  - id: s3
    type: correct
    difficulty: 2
    prompt: Take out the apostrophe that is wrong.
    text: Jan's shop sells [card's>cards] and gifts.
    explanation: '"Cards" is a plain plural.'
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Choose the right forms.
    text: The [people's|peoples'|peoples] choice was the two [teachers'|teacher's|teachers] idea.
    explanation: The owners are "people" and "teachers". The apostrophe follows each.
    hints:
      - Ask whether anything belongs to anyone.
      - Is there one owner, or more than one?
      - The mark goes straight after the owner.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the note. One manager has an office.
    text: The [keys|key's|keys'] are in the [manager's|managers|managers'] office, but [it's|its|its'] locked.
    explanation: A plain plural has no apostrophe. One owner takes 's. "It's" means "it is".
  - id: s6
    type: sort
    difficulty: 3
    prompt: Sort these phrases by their apostrophes.
    groups:
      Right:
        - the children's coats
        - two nurses' badges
        - we don't know
      Wrong:
        - fresh apple's for sale
        - the dog hurt it's paw
        - she is'nt here
    explanation: Write the owner and then the apostrophe. In a short form, it goes where the letters are missing.
