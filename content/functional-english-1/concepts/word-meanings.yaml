label: Work out what words mean
summary: Use nearby words, word parts and a dictionary to understand new and specialist words.
related: [spelling, text-layout]
builds: [research, keep-learning]
glossary:
  - word: context
    meaning: The words and sentences around a word.
  - word: prefix
    meaning: A part added to the start of a word, such as un or re.
  - word: noun
    meaning: A word that names a person, place or thing.
  - word: verb
    meaning: A word for doing or being, such as lift or is.
  - word: adjective
    meaning: A word that describes a noun, such as heavy.
  - word: specialist word
    meaning: A word that belongs to one job or subject.
  - word: glossary
    meaning: A list of the specialist words in a text, with their meanings.
  - word: adverb
    meaning: A word that says how, when or where, such as "quickly".
  - word: synonym
    meaning: A word with the same or nearly the same meaning as another, such as "big" and "large".
  - word: antonym
    meaning: A word with the opposite meaning to another, such as "hot" and "cold".
  - word: idiom
    meaning: A saying whose words do not give its meaning. "Over the moon" means very happy.
  - word: slang, or colloquial language
    meaning: Casual words that people use in everyday talk, such as "quid".
misconceptions:
  - id: usual-meaning
    name: Choosing the meaning that you know best
    repair: The word can mean that, but not here. Put the meaning into the sentence, and check that it makes sense.
  - id: looks-alike
    name: Guessing from how a word looks
    repair: That meaning belongs to a word that looks similar. Use the rest of the sentence to check.
lessons:
  - id: clues
    title: Clues around and inside a word
    askedAs: word I do not know, guess, long words
    blocks:
      - type: explanation
        heading: A new word need not stop you
        text: |-
          Every reader meets new words. You can often work one out, even if you cannot say it.

          First use the **context**: the words around it. Cover the hard word and read on. Think of an easy word that would fill the gap.

          Then look inside the word. A **prefix** is a part added to the start. "Unpaid" is **un** + **paid**, so it means "not paid". Endings help too.

          Last, put your easy word into the sentence. Does it still make sense?
        plain:
          - Context means the words around a word.
          - Cover the hard word and read on.
          - Think of an easy word that fits.
          - Look for parts that you know, such as un or re.
          - Check your word in the sentence.
        anotherWay: When one piece of a jigsaw is missing, you can still tell what is on it. The pieces around it show you. A sentence does the same for a missing word.
      - type: diagram
        diagram:
          kind: table
          title: Word parts
          rows:
            - Part | Meaning | Example
            - un | not | unsafe
            - re | again | refill
            - pre | before | prepay
            - mis | wrongly | misread
            - less | without | cordless
            - able | can be | washable
        caption: One small part can help you with many words.
      - type: example
        heading: What does "mandatory" mean?
        situation: 'Joy reads: "The fire training is **mandatory**. Nobody can start work until they have done it."'
        steps:
          - 'She covers the word: "The fire training is something."'
          - She reads on. Nobody can start without it, so there is no choice.
          - She tries "required". "The fire training is required" makes sense.
        result: Mandatory means required. Joy did not need a dictionary.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Cover the word, and read on.
          - Look for parts that you know.
          - Test your meaning in the sentence.
  - id: dictionary
    title: Use a dictionary
    askedAs: look up, alphabetical, cannot spell it
    blocks:
      - type: explanation
        heading: Pick the meaning that fits
        text: |-
          A dictionary lists words from A to Z. Look up the short form of a word. For "charged", look up "charge".

          Many words have several meanings. The **word type** helps you to choose.

          A **noun** names something. It often follows "a" or "the". A **verb** is for doing or being. It often follows "to", "will" or "please". An **adjective** describes a noun, as in "a **heavy** box".

          You can usually use a dictionary in the reading exam. You cannot use one in the writing exam.
        plain:
          - A dictionary lists words from A to Z.
          - A word can have more than one meaning.
          - A noun names something. A verb is for doing or being. An adjective describes a noun.
          - Find the word type first.
          - Then test each meaning in your sentence.
        anotherWay: A dictionary entry is like a bunch of keys. The first key may not be the right one. Try each meaning in your sentence until one fits.
      - type: diagram
        diagram:
          kind: table
          title: One word, three types
          rows:
            - Sentence | Type of "light"
            - Turn on the light. | noun
            - Please light the oven. | verb
            - It is a light bag. | adjective
        caption: The same spelling can do three different jobs.
      - type: example
        heading: Which "charge"?
        situation: 'Femi reads: "There is a **charge** for late returns." He looks it up.'
        diagram:
          kind: document
          title: Dictionary
          style: notice
          text: |-
            **charge**
            1. (verb) to fill a battery with power
            2. (verb) to rush forward
            3. (noun) an amount that you must pay
        steps:
          - '"Charge" follows "a", so it is a noun.'
          - Only meaning 3 is a noun.
          - 'He tests it: "There is an amount to pay for late returns."'
        result: Meaning 3 fits. The first meaning in the list was not the right one.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Look up the short form of the word.
          - Decide whether it is a noun, a verb or an adjective.
          - Test the meaning in the sentence.
  - id: specialist-words
    title: Words that belong to a job
    askedAs: jargon, technical
    blocks:
      - type: explanation
        heading: Every subject has its own words
        text: |-
          A **specialist word** belongs to one job or subject. A payslip has "deductions". A tenancy has a "deposit".

          Some are everyday words with a new meaning. In a shop, "stock" is the goods for sale. In a kitchen, it is a liquid for soup. So ask first: what is this text about?

          Writers often explain a specialist word straight after it. Look for brackets, or for "or", "this is" or "which means".

          Some texts have a **glossary**. This is a list of their specialist words, with meanings.
        plain:
          - A specialist word belongs to one job or subject.
          - An everyday word can have a special meaning at work.
          - Ask what the text is about.
          - Look for a meaning just after the word.
          - Look for a glossary at the end.
        anotherWay: Think about your first week in any job or hobby. People used words that you did not know. You learned them from what was going on around you. You can do that with a text too.
      - type: diagram
        diagram:
          kind: table
          title: Same word, different work
          rows:
            - Word | Where | Meaning
            - float | Shop | Cash put in a till at the start
            - float | Pool | An aid for swimmers
            - course | Building | One row of bricks
            - course | Kitchen | One part of a meal
        caption: The subject tells you which meaning to use.
      - type: example
        heading: A word on a care plan
        situation: 'Tom reads: "Mrs Day has poor **mobility**, so bring her frame and walk beside her."'
        steps:
          - The text is about caring for someone.
          - The clues are "frame" and "walk beside her".
          - 'He tests a meaning: "Mrs Day is not able to move about well."'
        result: Mobility means being able to move about. Tom checks with his senior too, because safety depends on it.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Ask what the text is about.
          - Look just after the word, and look for a glossary.
          - At work, ask if you are not sure.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Use the word parts. Match each word to its meaning.
    pairs:
      - reheat: Warm again
      - preheat: Warm before use
      - unheated: Not warmed
    explanation: Re means again. Pre means before. Un means not.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Cover "heat", and look at what comes before it.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: '"The road closure is **temporary**. It will open again on Friday." What does "temporary" mean?'
    options:
      - To do with heat: looks-alike
      - For a short time
      - For ever: The road will open again.
      - Against the law: Nothing here is about the law.
    explanation: The road opens again on Friday, so the closure does not last.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - The second sentence is the clue.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which word means "buy"?
    text: You can [purchase] a ticket from the machine. Please retain it until you leave.
    explanation: You pay a machine for a ticket, so "purchase" means buy. "Retain" means keep.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Try "buy" in place of each long word.
  - id: q4
    type: gaps
    difficulty: 3
    prompt: '"Parking is scarce, so arrive early. Spaces near the entrance are reserved for patients."'
    text: The word in the text that means "in short supply" is [scarce].
    explanation: You need to arrive early because there is not much parking. "Scarce" means in short supply.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Why would you need to arrive early?
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each word to its meaning.
    pairs:
      - misuse: Use wrongly
      - reuse: Use again
      - unused: Not used
    explanation: Mis means wrongly, re means again and un means not.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Test your meaning in a sentence.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which word means "start"?
    text: The course will [commence] in May and conclude in July.
    explanation: May comes first, so "commence" means start.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Test your meaning in a sentence.
  - id: q5
    type: match
    difficulty: 1
    prompt: '"Please sweep the dusty floor." Match each word to its type.'
    pairs:
      - sweep: Verb
      - dusty: Adjective
      - floor: Noun
    explanation: Sweep is the action. Floor is the thing. Dusty describes the floor.
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - Find the action first.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: '"We will **issue** your pass on Monday." Which meaning fits?'
    diagram:
      kind: document
      title: Dictionary
      style: notice
      text: |-
        **issue**
        1. (noun) a problem
        2. (noun) one edition of a magazine
        3. (verb) to give out
    options:
      - To give out
      - A problem: usual-meaning
      - One edition of a magazine: usual-meaning
    explanation: '"Issue" follows "will", so it is a verb. They will give out your pass.'
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - It comes after "will".
  - id: q7
    type: sort
    difficulty: 3
    prompt: Is "book" or "order" a noun or a verb in each sentence?
    groups:
      Noun:
        - Sign the book.
        - Your order is ready.
      Verb:
        - Please book a room.
        - We will order more.
    explanation: '"The book" and "your order" name things. "Please book" and "will order" are actions.'
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - Look at the word just before it.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: 'You read: "The flight was delayed." Type the short form that you would look up.'
    text: To find "delayed", look up [delay].
    explanation: Take off the ending "ed". The dictionary lists "delay".
    hints:
      - Dictionaries list words without their endings.
      - Look at the end of the word.
      - Take off two letters.
  - id: quiz3
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word is an adjective?
    text: Put the [fragile] parcel on the shelf.
    explanation: '"Fragile" describes the parcel.'
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - Look at the word just before it.
  - id: quiz4
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: '"Please pay the **outstanding** amount by Friday." Which meaning fits?'
    diagram:
      kind: document
      title: Dictionary
      style: notice
      text: |-
        **outstanding** (adjective)
        1. extremely good
        2. easy to see
        3. not yet paid
    options:
      - Extremely good: usual-meaning
      - Not yet paid
      - Easy to see: usual-meaning
    explanation: The sentence is about money that is still owed.
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - Look at the word just before it.
  - id: q9
    type: chooseOne
    difficulty: 1
    prompt: 'A shop notice says: "Count the **stock** before we open." What is the stock?'
    options:
      - The goods for sale
      - A liquid for making soup: usual-meaning
      - The staff who are on duty: Stock is things, not people.
    explanation: In a shop, stock is the goods for sale.
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - This notice is in a shop.
  - id: q10
    type: tap
    difficulty: 2
    prompt: Which specialist word does this sentence explain?
    text: Always [dilute] the cleaner, which means adding water to make it weaker.
    explanation: '"Which means" brings in the meaning of "dilute".'
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Look before "which means".
  - id: q11
    type: sort
    difficulty: 2
    prompt: Where would you expect to read each word?
    groups:
      A letter about renting:
        - tenant
        - landlord
      A medicine label:
        - dose
        - tablets
      A bank statement:
        - balance
        - overdraft
    explanation: Each subject has its own set of words.
    hints:
      - Start with the words that you know.
      - Think where you have seen each one.
      - There are two words for each text.
  - id: q12
    type: parts
    difficulty: 3
    prompt: Read this page from a staff guide. Then answer the questions.
    text: |-
      ## Understanding your payslip

      You will get a payslip on the last Friday of each month. Many people look only at the bottom line. It is worth checking the rest, because mistakes can happen.

      ### What you have earned

      The first figure is your **gross pay**. This is everything that you have earned, before any money is taken off. It includes your basic hours and any overtime. If you work overtime after the 20th of the month, it will appear on your next payslip.

      ### What is taken off

      Next comes a list of **deductions** (amounts taken from your pay). The usual ones are income tax and National Insurance. If you are in our pension scheme, you will see your contribution here too.

      ### What you receive

      The last figure is your **net pay**, or take-home pay. This is the sum that goes into your bank account.

      ### If something looks wrong

      Keep your own note of the hours that you work, and compare it with your payslip. If you find a discrepancy, such as a missing shift, tell payroll within five days. We will rectify it quickly, so that you get the right money.

      ### Glossary

      **Contribution:** money that you pay in.

      **Payroll:** the team that works out wages.

      **Tax code:** letters and numbers that tell us how much tax to take.
    parts:
      - type: match
        prompt: Match each term to its meaning.
        marks: 2
        pairs:
          - Gross pay: Pay before anything is taken off
          - Net pay: Pay that reaches your bank
          - Deductions: Amounts that are taken off
      - type: chooseOne
        prompt: What does "discrepancy" mean here?
        options:
          - A difference
          - A secret: looks-alike
          - An extra payment: A missing shift is not an extra payment.
      - type: gaps
        prompt: Look under "If something looks wrong".
        text: The word that means "put right" is [rectify].
      - type: gaps
        prompt: Use the glossary.
        text: The team that works out wages is called [payroll].
    explanation: The three pay terms are explained beside each word. A discrepancy is a difference between your note and the payslip. To rectify is to put right. The glossary explains payroll.
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Look for brackets, "this is" and "or".
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'A builder''s note says: "Lay the first **course** of bricks, then check that it is level." What is a course?'
    options:
      - A set of lessons: usual-meaning
      - A row
      - Part of a meal: usual-meaning
    explanation: Bricks are laid in rows, and each row must be level.
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Test your meaning in the sentence.
  - id: quiz6
    type: tap
    difficulty: 3
    pool: quiz
    prompt: Which specialist word means "a bill"?
    text: When the goods arrive, check the docket. We will send an [invoice] later, which you must pay within a month.
    explanation: An invoice is the thing that you must pay.
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Test your meaning in the sentence.
  - id: ma3
    type: parts
    difficulty: 2
    pool: mock
    prompt: Find these words in Text A. You may use a dictionary.
    parts:
      - type: chooseOne
        prompt: What does "reimburse" mean?
        options:
          - Pay back
          - Check carefully: The text says that you get the money back.
          - Reduce: You get all of the money back.
          - Collect: The club gives the money to you.
      - type: chooseOne
        prompt: What does "escort" mean here?
        options:
          - Count: The aim is that nobody travels alone.
          - Go with
          - Charge a fare to: No fare is mentioned for guests.
          - Cook for: This job is on the minibus.
      - type: gaps
        prompt: Copy one word from Text A.
        text: A first session for a new person is called an [induction].
      - type: chooseOne
        prompt: Which word could replace "spare" in the first sentence?
        options:
          - extra: usual-meaning
          - give
          - waste: The writer does not think that the time is wasted.
    explanation: To reimburse is to pay back. To escort is to go with someone. The brackets explain "induction". Here, "spare" is a verb that means give.
  - id: mb3
    type: parts
    difficulty: 2
    pool: mock
    prompt: Work out these words from Text A. You may use a dictionary.
    parts:
      - type: chooseOne
        prompt: What does "audible" mean?
        options:
          - Able to be reached easily: The test is about sound.
          - Fitted: The alarms are in the hall and on the landing.
          - Able to be heard
          - Easy to see: You could not see it through a shut door.
      - type: chooseOne
        prompt: What does "installed" mean here?
        options:
          - Delayed: looks-alike
          - Sold: The tenant does not buy them.
          - Downloaded: usual-meaning
          - Fitted
      - type: gaps
        prompt: Copy one word from under the table.
        text: The word that means "faulty" is [defective].
      - type: chooseOne
        prompt: '"There is no charge." What does "charge" mean here?'
        options:
          - Battery power: usual-meaning
          - Rush: usual-meaning
          - Cost
    explanation: Audible means able to be heard. Installed means fitted. Defective means faulty. "No charge" means that the new alarm is free.
  - id: mc3
    type: parts
    difficulty: 2
    pool: mock
    prompt: These words are in Text A. You may use a dictionary.
    parts:
      - type: match
        prompt: Match each word to its meaning in the text.
        marks: 2
        pairs:
          - notify: tell
          - reduce: make smaller
          - review: look at again
          - register: sign up
      - type: gaps
        prompt: Copy one word from Text A.
        text: Your journey to and from work is your [commute].
      - type: chooseOne
        prompt: The scheme is "voluntary". What does this mean here?
        options:
          - You can choose
          - It is run by a charity: usual-meaning
          - It is valuable: looks-alike
          - It is new: The clue is "nobody has to join".
    explanation: Test each meaning in its sentence. The brackets explain "commute". "Nobody has to join" explains "voluntary".
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 2
    prompt: Which word means "enough"?
    text: We have [sufficient] paint for the hall, so do not order additional tins.
    explanation: No more paint is needed, so "sufficient" means enough.
    hints:
      - Look around the word, and inside it.
      - Think of an easy word that would fit.
      - Test your meaning in a sentence.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: '"The manager will **address** your complaint today." Which meaning fits?'
    diagram:
      kind: document
      title: Dictionary
      style: notice
      text: |-
        **address**
        1. (noun) where someone lives
        2. (noun) a speech
        3. (verb) to deal with
    options:
      - Where someone lives: usual-meaning
      - A speech: usual-meaning
      - To deal with
    explanation: It follows "will", so it is the verb.
    hints:
      - Ask what job the word does in the sentence.
      - Does it name, do or describe?
      - Look at the word just before it.
  - id: s3
    type: tap
    difficulty: 1
    prompt: Which specialist word is explained in this sentence?
    text: Let the sauce [simmer] (bubble gently) for ten minutes.
    explanation: The brackets explain "simmer".
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Test your meaning in the sentence.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: '"Check the tread on each tyre. If these grooves are worn flat, the van may skid."'
    text: The specialist word for the grooves on a tyre is [tread].
    explanation: '"These grooves" points back to "tread".'
    hints:
      - Ask what subject the text is about.
      - Read the words just before and after the hard word.
      - Test your meaning in the sentence.
