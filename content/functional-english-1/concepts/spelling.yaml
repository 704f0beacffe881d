label: Spell everyday and work words
summary: Learn tricky words in a way that lasts, and add endings and plurals correctly.
related: [homophones, word-meanings]
builds: [write-clearly, check-details]
glossary:
  - word: syllable
    meaning: One beat in a word. "Hospital" has three.
  - word: vowel
    meaning: One of the letters a, e, i, o and u.
  - word: consonant
    meaning: Any letter that is not a vowel.
  - word: base word
    meaning: A word before anything is added to it.
  - word: plural
    meaning: A word for more than one.
misconceptions:
  - id: by-sound
    name: Spelling only by sound
    repair: Many words have letters that we do not say. Split the word into parts, and learn the tricky part.
  - id: just-add
    name: Adding an ending without checking the base word
    repair: Look at the end of the base word first. You may need to double a letter, drop an e or change a y.
lessons:
  - id: tricky-words
    title: Make a spelling stick
    askedAs: bad speller, learn words, because, necessary
    blocks:
      - type: explanation
        heading: Learn only the tricky part
        text: |-
          Finding spelling hard says nothing about how clever you are. Most wrong spellings are nearly right. So find the one tricky part, and work on that.

          **Split it.** Say it as it is spelt: Wed-nes-day, Feb-ru-ary, dif-fer-ent.

          **Find a word inside.** There is "a rat" in sep**arat**e, and a "bus" in **bus**iness.

          **Make a saying.** Ne**c**e**ss**ary has one **c**ollar and two **s**leeves.

          Then look, say, cover, write and check. Try again tomorrow, and next week. Five words at a time is plenty.
        plain:
          - Find the part of the word that you get wrong.
          - Split the word into parts, and say each part.
          - Look for a small word inside it.
          - Cover the word, write it and check it.
          - Practise again tomorrow and next week.
        anotherWay: You do not learn a phone number as eleven separate digits. You learn it in chunks, with a rhythm. Long words go into your memory in the same way.
      - type: diagram
        diagram:
          kind: table
          title: Words worth learning
          rows:
            - Word | Memory help
            - because | be + cause
            - believe | has "lie" in it
            - receive | e before i, after c
            - definitely | de + finite + ly
            - address | add + ress
            - government | govern + ment
            - sincerely | since + rely
            - equipment | equip + ment
            - tomorrow | one m, two r's
            - friend | has "end" at the end
        caption: These words often come up in letters and at work.
      - type: example
        heading: A word for work
        situation: Lou works in a kitchen, and often needs the word "hygiene".
        steps:
          - She checks her try against the real word. Only the middle was wrong.
          - 'She splits it: hy-gi-ene. She writes "gi" in colour.'
          - She covers it, writes it and checks it. She does the same the next day.
        result: Lou has two letters to remember, and not seven.
      - type: question
        questionIds: [q1, choose-spelling, q2, q3]
      - type: recap
        points:
          - Find the tricky part.
          - Split it, find a word inside or make a saying.
          - Look, say, cover, write and check.
  - id: endings
    title: Adding ing and ed
    askedAs: double the letter, drop the e
    blocks:
      - type: explanation
        heading: Double, drop or change
        text: |-
          The **vowels** are a, e, i, o and u. Other letters are **consonants**. Most words just add an ending: help, helping. Three kinds of word change first.

          **Double.** A one-beat word that ends in one vowel and one consonant doubles that consonant: stop, sto**pp**ing. Never double w, x or y.

          **Drop.** Take off a silent e before ing or ed: make, making.

          **Change.** After a consonant, y becomes i before ed: try, tr**i**ed. Keep the y before ing: trying.
        plain:
          - Look at the end of the base word.
          - Most words just add the ending.
          - 'Short words like stop double the last letter: stopping.'
          - 'Words like make drop the e: making.'
          - 'Words like try change y to i before ed: tried.'
        anotherWay: Say "hopping" and "hoping". The double letter keeps the vowel short, as in "hop". With one p, the vowel says its name, as in "hope". The spelling tells the reader which sound to make.
      - type: diagram
        diagram:
          kind: table
          title: Four patterns
          rows:
            - Base | What to do | Result
            - work | Just add | working
            - plan | Double | planning
            - write | Drop the e | writing
            - apply | Change the y | applied
        caption: The end of the base word tells you what to do.
      - type: example
        heading: A line for a job form
        situation: Ade wants to add endings to "manage", "plan" and "carry".
        steps:
          - '"Manage" ends in a silent e. He drops it: managing.'
          - '"Plan" has one beat, one vowel and one last consonant. He doubles it: planned.'
          - '"Carry" ends in a consonant and y. He changes the y: carried.'
        result: While managing the shop, I planned rotas and carried out checks.
      - type: question
        questionIds: [q4, add-ending, q5, q6]
      - type: recap
        points:
          - Write the base word first.
          - Look at how it ends.
          - Double, drop, change or just add.
  - id: plurals
    title: More than one
    askedAs: plurals, s or es, ies, make a word plural
    blocks:
      - type: explanation
        heading: Listen, then look at the last letters
        text: |-
          A **plural** means more than one. Most words add **s**: jobs, tables.

          If a word ends in s, x, sh or the ch of "lunch", add **es**. You can hear the extra beat: box, box**es**.

          If it ends in a consonant and y, change the y to **ies**: baby, bab**ies**. After a vowel, just add s: days.

          Many words that end in f or fe change to **ves**: shelf, shel**ves**. A few change completely: child, children.

          A plain plural never needs an apostrophe.
        plain:
          - Most plurals add s.
          - Add es after s, x, sh or ch.
          - After a consonant, change y to ies.
          - Many words that end in f change to ves.
          - A few words change completely, such as child and children.
        anotherWay: Say the plural and tap the beats. "Cup" and "cups" both have one tap, so add s. "Dish" has one, but "dishes" has two. The extra tap is the es.
      - type: diagram
        diagram:
          kind: table
          title: Making plurals
          rows:
            - One | More than one
            - key | keys
            - brush | brushes
            - party | parties
            - knife | knives
            - woman | women
        caption: Find the row that matches your word.
      - type: example
        heading: A stock list
        situation: Fran needs more than one tray, battery and glass.
        steps:
          - '"Tray" has a vowel before the y. She just adds s.'
          - '"Battery" has a consonant before the y. It changes to ies.'
          - '"Glass" ends in s. She adds es.'
        result: We need trays, batteries and glasses.
      - type: question
        questionIds: [q7, make-plural, q8, q9]
      - type: recap
        points:
          - Most words add s.
          - Add es when you hear an extra beat.
          - A consonant and y becomes ies.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to the small word that hides inside it.
    pairs:
      - separate: rat
      - believe: lie
      - business: bus
      - friend: end
    explanation: The small word holds the letters that people most often get wrong.
    hints:
      - Take one small word.
      - Move your finger along each long word.
      - Look for the same three letters in a row.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which word is spelt wrongly?
    text: My friend starts her new job on [Wensday] because the shop is shut tomorrow.
    explanation: 'Say it as it is spelt: Wed-nes-day.'
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - One word has letters that we do not say.
  - id: q3
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two spelling mistakes.
    text: I [beleive>believe] that the [goverment>government] has changed the rules.
    explanation: '"Believe" has "lie" in it. "Government" is govern + ment.'
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the spellings.
    text: I am late [because|becuase] my [friend|freind] is ill.
    explanation: Think of be + cause, and the "end" in friend.
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: quiz2
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Two words are spelt wrongly. Correct them.
    text: Did you [recieve>receive] my new [adress>address]?
    explanation: '"Receive" has e before i. "Address" has a double d.'
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: q4
    type: sort
    difficulty: 1
    prompt: What happens when you add ing?
    groups:
      Double the last letter:
        - run
        - shop
      Drop the e:
        - drive
        - take
      Just add:
        - clean
        - lift
    explanation: Run and shop end in one vowel and one consonant. Drive and take end in a silent e. Clean has two vowels, and lift ends in two consonants.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: q5
    type: gaps
    difficulty: 2
    prompt: Choose the right words.
    text: I am [hoping|hopping|hopeing] to start soon. I have [planned|planed] my journey.
    explanation: Hope drops its e. Plan doubles its n.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: q6
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two endings.
    text: She [sliped>slipped] while she was [moveing>moving] the boxes.
    explanation: Slip doubles its p before ed. Move drops its e before ing.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: quiz3
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Add the ending, and type the word.
    text: Add "ing" to "sit" to make [sitting].
    explanation: Sit has one vowel and one last consonant, so the t doubles.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: quiz4
    type: gaps
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Type both new words.
    text: Add "ed" to "reply" to make [replied]. Add "ed" to "stay" to make [stayed].
    explanation: In "reply", a consonant comes before the y, so it changes. In "stay", a vowel does, so it stays.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: q7
    type: sort
    difficulty: 1
    prompt: How does each word make its plural?
    groups:
      Add s:
        - chair
        - day
      Add es:
        - bus
        - lunch
    explanation: '"Buses" and "lunches" have an extra beat.'
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which plural is spelt wrongly?
    text: The nurses took the [babys] and their toys to the benches.
    explanation: '"Baby" ends in a consonant and y, so the plural is "babies".'
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
  - id: q9
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two plurals.
    text: Put the [knifes>knives] on the [traies>trays].
    explanation: Knife changes to "knives". Tray has a vowel before the y, so it just adds s.
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - The single words are "knife" and "tray".
  - id: quiz5
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the plural.
    text: We sold ten [watches|watchs|watch's] today.
    explanation: '"Watch" ends in ch, so add es.'
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
  - id: quiz6
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Type the plural of this word.
    text: One city, two [cities].
    explanation: A consonant comes before the y, so it changes to ies.
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
templates:
  - id: choose-spelling
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | why
      Please send it to my home [address|adress]. | Think of add + ress.
      I did not [receive|recieve] your letter. | After c, the e comes before the i.
      I will [definitely|definately] be there. | It has "finite" inside it.
      Keep raw meat in a [separate|seperate] box. | It has "a rat" inside it.
      It is not [necessary|neccesary] to book. | It has one collar and two sleeves: one c and a double s.
      The course starts in [February|Febuary]. | Say Feb-ru-ary.
      Put the [equipment|equiptment] away. | It is equip + ment.
      She runs her own [business|buisness]. | It starts with "bus".
      I will ring you [tomorrow|tommorow]. | It has one m and a double r.
      Try a [different|diffrent] size. | Say dif-fer-ent.
    prompt: Choose the right spelling.
    text: $line
    misconception: by-sound
    explanation: $why
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: add-ending
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      base | ending | word | why
      stop | ed | stopped | Double the last letter.
      write | ing | writing | Drop the silent e.
      apply | ed | applied | Change the y to i.
      get | ing | getting | Double the last letter.
      come | ing | coming | Drop the silent e.
      worry | ed | worried | Change the y to i.
      wait | ing | waiting | There are two vowels, so just add the ending.
      trip | ed | tripped | Double the last letter.
      use | ing | using | Drop the silent e.
      study | ing | studying | Keep the y before ing.
    prompt: Type the new word.
    text: Add "$ending" to "$base" to make [$word].
    misconception: just-add
    explanation: $why The word is "$word".
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: make-plural
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      one | many | why
      delivery | deliveries | A consonant comes before the y.
      box | boxes | It ends in x, so add es.
      shelf | shelves | The f changes to ves.
      company | companies | A consonant comes before the y.
      holiday | holidays | A vowel comes before the y.
      dish | dishes | It ends in sh, so add es.
      family | families | A consonant comes before the y.
      address | addresses | It ends in s, so add es.
    prompt: Type the plural.
    text: One $one, two [$many].
    misconception: just-add
    explanation: $why Write "$many".
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: Choose the spelling to end a letter.
    text: Yours [sincerely|sincerly|sinserely]
    explanation: It is since + rely.
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: s2
    type: correct
    difficulty: 3
    prompt: Correct the spelling mistake.
    text: Good [hygeine>hygiene] is necessary in a kitchen.
    explanation: 'Split it: hy-gi-ene.'
    hints:
      - Split the word into parts.
      - Say each part as it is spelt.
      - Think of its memory help from the lesson.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Type the word with its ending.
    text: Add "ing" to "save" to make [saving].
    explanation: Drop the silent e.
    hints:
      - Look at the last two letters of the base word.
      - Is there a silent e, a y, or one vowel and one consonant?
      - Choose from double, drop, change and just add.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Make this word plural.
    text: One factory, two [factories].
    explanation: A consonant comes before the y.
    hints:
      - Say the plural aloud.
      - Look at the last two letters of the word.
      - Think of a word from the lesson that ends in the same way.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Choose the right spellings.
    text: We are [planning|planing|plannning] two [parties|partys|partyes], and I am [making|makeing|makking] the food.
    explanation: Double the n in "plan". A consonant and y becomes ies. Drop the e in "make".
  - id: s6
    type: correct
    difficulty: 2
    prompt: Correct the two plurals that are wrong.
    text: Put the [brushs>brushes] and the [batterys>batteries] on the shelf.
    explanation: Add es when you hear an extra beat. A consonant and y becomes ies.
