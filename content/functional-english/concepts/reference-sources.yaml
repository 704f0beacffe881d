label: Use footnotes, keys and glossaries
summary: Follow the signs in a complex text to its notes, definitions and other sections.
requires: [functional-english-1/text-layout, functional-english-1/word-meanings]
related: [gist-detail]
builds: [read-complex, research]
glossary:
  - word: footnote
    meaning: A note at the bottom of a text, linked to it by a small number or symbol.
  - word: key
    meaning: A list that explains the symbols or letters in a table, chart or map. It is also called a legend.
  - word: appendix
    meaning: Extra material at the end of a document.
  - word: cross-reference
    meaning: A note that sends you to another part of a text.
  - word: thesaurus
    meaning: A book or website that lists words with similar meanings.
misconceptions:
  - id: skipped-note
    name: Skipping the note
    repair: A footnote or key can change the meaning. Follow the symbol before you answer.
  - id: everyday-meaning
    name: Using the everyday meaning of a defined word
    repair: When a document defines a word, its own meaning is the one that counts.
lessons:
  - id: notes-keys
    title: Footnotes and keys
    askedAs: asterisk, little star, small number, bottom of the page
    blocks:
      - type: explanation
        heading: Follow the small sign
        text: |-
          A small number or symbol after a word points to a **footnote** at the bottom. It may explain the word, give the source of a fact or add a condition.

          Tables, charts and maps save space with letters and symbols. A **key**, also called a **legend**, says what each one means.

          Keep a finger on your place. Read the note. Then read the sentence again with the note in mind.

          Never guess a symbol. The same letter can mean different things in different texts.
        plain:
          - A small number or symbol points to a footnote.
          - The footnote is at the bottom of the text.
          - A key explains the symbols in a table or map.
          - Legend is another word for key.
          - Read the note, and then read the sentence again.
        anotherWay: A footnote is like someone adding "mind you..." after a promise. The promise sounds simple until you hear the rest.
      - type: diagram
        diagram:
          kind: table
          title: Coaches to the airport
          rows:
            - Leaves | Arrives | Note
            - 07:10 | 08:30 | F
            - 08:25 | 09:45 | R
            - 09:40 | 11:00 | None
        caption: 'Key: F means Fridays only. R means that you must reserve a seat. On a Monday, with no booking, only the 09:40 is any use.'
      - type: example
        heading: What does it really cost?
        situation: Ros is choosing broadband.
        diagram:
          kind: document
          title: Broadband offer
          style: notice
          text: |-
            Fast broadband for just £18 a month¹

            ¹ For the first three months, then £34. Minimum term 24 months.
        steps:
          - She notices the small 1 after "month".
          - She finds the matching 1 at the bottom.
          - She reads the offer again. The low price lasts for only three months.
        result: For most of the contract, she would pay £34 a month.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A symbol sends you to a note.
          - A key explains letters and symbols.
          - Read again with the note in mind.
  - id: long-documents
    title: Find your way in a long document
    askedAs: contents, index, handbook
    blocks:
      - type: explanation
        heading: Let the document direct you
        text: |-
          Long documents have numbered sections. Section 3.2 is the second part of section 3.

          A **cross-reference**, such as "see 4.1", sends you to another section. An **appendix** holds extra material, such as forms, at the end.

          A **glossary** gives the meaning of a word in this document. Try it before a dictionary, because the meaning may be narrower than usual.

          A **text box** sets one key point apart. On a website, **tabs** and **links** take you to other pages.
        plain:
          - Long documents have numbered sections.
          - A cross-reference sends you to another section.
          - An appendix is extra material at the end.
          - A glossary says what words mean in this document.
          - A dictionary gives general meanings.
          - A thesaurus gives similar words.
        anotherWay: A long document is like a large building. Section 3.2 is floor 3, room 2. A cross-reference is a sign on the door that sends you to another room.
      - type: diagram
        diagram:
          kind: table
          title: Where to look
          rows:
            - You want | Use
            - A word's meaning in this text | Glossary
            - A word's general meaning | Dictionary
            - A similar word | Thesaurus
            - Every page on one topic | Index
            - A form or extra table | Appendix
        caption: Choose the tool that answers your question.
      - type: example
        heading: Does Saturday count?
        situation: 'On Friday, Idris reads: "Report any damage within two working days (see Glossary)."'
        steps:
          - He thinks of Saturday as a working day, because he works then.
          - He follows the cross-reference.
          - 'The glossary says: "Working day: Monday to Friday."'
        result: The document's own meaning counts. He has until Tuesday.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Follow each cross-reference.
          - Try the glossary before a dictionary.
          - Look in an appendix for extra material.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each footnote to its job.
    pairs:
      - Town survey, 2026: Gives a source
      - New customers only: Adds a condition
      - Arrears means unpaid rent: Explains a word
    explanation: Footnotes give sources, add conditions and explain words.
    hints:
      - Read one note at a time.
      - Ask what it tells you.
      - One says where a fact came from.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: When can a child eat free?
    diagram:
      kind: document
      title: The Bell Café
      style: notice
      text: |-
        Children eat free every day!¹

        ¹ Before 5 pm, with an adult's main meal.
    options:
      - At 6 pm, with a main meal: skipped-note
      - At noon, when Mum has a coffee: skipped-note
      - At noon, when Dad has a main meal
    explanation: 'The footnote adds two conditions: the time, and an adult''s main meal.'
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Use this key. V means vegetarian. N means that it contains nuts. H means hot and spicy.
    diagram:
      kind: table
      title: Menu
      rows:
        - Dish | Notes
        - Curry | V, H
        - Pasta | V, N
        - Risotto | V
        - Pie | None
    text: A vegetarian who wants no nuts and no spice should choose the [risotto].
    explanation: Only the risotto has V without N or H.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which two things does the footnote tell you?
    diagram:
      kind: document
      title: A shampoo advert
      style: article
      text: |-
        90% of people prefer our shampoo.¹

        ¹ From a survey of 20 of our own staff.
    options:
      - Few people were asked
      - Scientists tested it: No test is mentioned.
      - Most shoppers prefer it: skipped-note
      - They may not be neutral
    explanation: Twenty is a small number, and they work for the maker.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: A map has small blue triangles on it. Where do you find what they mean?
    options:
      - In the legend
      - In a thesaurus: A thesaurus lists words.
      - In the title: The title names the map.
    explanation: A legend, or key, explains symbols.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: quiz2
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: 'The key to this rota says: E means early, L means leave and N means night.'
    diagram:
      kind: table
      title: Monday's rota
      rows:
        - Name | Shift
        - Asha | N
        - Bill | L
        - Cara | E
    text: The person who is not working is [Bill|Asha|Cara].
    explanation: In this key, L means leave, and not late.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Who can use this offer?
    diagram:
      kind: document
      title: Rail offer
      style: notice
      text: |-
        Half-price travel¹ for all students²

        ¹ After 10 am.
        ² Full-time courses only.
    options:
      - A part-time student in the afternoon: skipped-note
      - A full-time student at noon
      - Any student who travels at 9 am: skipped-note
    explanation: Both footnotes apply.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to the best place to look.
    pairs:
      - Another word for "good": Thesaurus
      - What "term" means in this contract: Glossary
      - A form at the end of a policy: Appendix
      - Every page that mentions pay: Index
    explanation: Each tool answers a different kind of question.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these sections in the order that they would appear.
    items:
      - Section 2.4
      - Section 3.1
      - Section 3.2
      - Appendix A
    explanation: The first number is the main section. An appendix comes at the end.
    hints:
      - Look at the number before the dot.
      - If it is the same, look at the number after.
      - Extra material comes last.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: 'A policy gives leave to care for "family". Its glossary says: "Family: a partner, parent or child." Who is covered?'
    options:
      - Your sister: everyday-meaning
      - Your father
      - Your aunt: everyday-meaning
      - Your grandmother: everyday-meaning
    explanation: The glossary limits the word to three kinds of relative.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Use the sections, notes and glossary of this guide.
    text: |-
      ## Your phone insurance: a short guide

      This guide sums up your cover. Please keep it somewhere safe, as you will need it if you make a claim.

      ### 1. What is covered

      **1.1** We will repair or replace your phone if it is stolen or accidentally damaged.¹ A replacement may be a refurbished model.

      **1.2** Cover applies in the UK, and for up to 30 days a year abroad.

      ### 2. What is not covered

      **2.1** We do not pay for scratches or other marks that do not affect how the phone works.

      **2.2** We do not pay for theft if the phone was left unattended.

      ### 3. Making a claim

      **3.1** Tell us within seven days. For theft, you must first follow the steps in 3.2.

      **3.2** Report a theft to the police, and ask for a crime reference number. Then ask your network to block the phone.

      **3.3** You must pay the excess before we settle a claim. The amount for each model is in Appendix A.

      ### 4. Ending your cover

      You may cancel at any time. Your cover will lapse if you miss two premiums.

      ### Glossary

      **Excess:** the part of a claim that you pay yourself.

      **Lapse:** come to an end.

      **Premium:** your monthly payment.

      **Unattended:** out of your sight or out of your reach.

      ¹ No more than two claims in any twelve months.
    parts:
      - type: gaps
        prompt: Use the glossary.
        text: The amount that you pay each month is the [premium].
      - type: chooseOne
        prompt: Your phone is stolen. What must you do first?
        options:
          - Tell the insurance company: Section 3.1 sends you to 3.2 first.
          - Tell the police
          - Pay the excess: That comes later.
      - type: chooseOne
        prompt: Your phone was stolen from a table across the room. You could see it. Are you covered?
        options:
          - Yes, because you were watching it: everyday-meaning
          - Yes, every kind of theft is covered: Section 2.2 sets a limit.
          - No, it was out of reach
      - type: chooseOne
        prompt: Where do you learn that there is a limit on claims?
        options:
          - The footnote
          - The glossary: The glossary explains words.
          - Appendix A: That lists the excess for each model.
    explanation: A premium is the monthly payment. Section 3.2 comes first for theft. "Unattended" includes being out of reach. The footnote allows two claims a year.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Where would you usually find an appendix?
    options:
      - At the end of a document
      - On the front cover: The cover has the title.
      - In a map key: A key explains symbols.
    explanation: An appendix is extra material at the end.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence has a cross-reference?
    text: Staff must wear a badge. [For lost badges, see section 6.] Visitors sign in at the desk. The desk opens at eight.
    explanation: It sends you to another section.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: You are ill on a Sunday. Who do you ring?
    diagram:
      kind: document
      title: Staff handbook
      style: notice
      text: |-
        **2.1** If you are ill, ring your supervisor. At weekends, see 2.3.

        **2.2** Send fit notes to Payroll.

        **2.3** Ring the duty manager.
    options:
      - Your usual supervisor: skipped-note
      - The duty manager
      - The Payroll office: Payroll takes fit notes.
    explanation: Section 2.1 sends you to 2.3 at weekends.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: ma2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Use the sections, notes and glossary of Text A.
    parts:
      - type: gaps
        prompt: Copy one word from Text A.
        text: The word for losing staff who decide to go is [attrition].
      - type: chooseOne
        prompt: What does the footnote suggest?
        options:
          - A flu outbreak during the trial made many more of the staff ill: The outbreak was last year.
          - The trial may not explain all of the fall in sick days
          - The figures were invented: It only adds a caution.
      - type: chooseOne
        prompt: What is the proposed response to the problem in Customer Service?
        options:
          - Asking the staff again in December: Section 2.3 sends you to 3.2.
          - Closing the lines on Fridays: This is not proposed.
          - Hiring more advisers
      - type: chooseOne
        prompt: Which feature lets you compare figures at a glance?
        options:
          - The table
          - The glossary: It explains words.
          - The title: It names the report.
    explanation: The glossary explains attrition. The footnote warns that last year's absence was unusual. The cross-reference leads to 3.2. The table sets figures side by side.
  - id: mb2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Use the key, the footnote and the glossary in Text A.
    parts:
      - type: gaps
        prompt: Use the table and its key.
        marks: 2
        text: The plan that charges interest is [Evenly|Slice|Paylo]. The plan that needs a deposit is [Paylo|Slice|Evenly].
      - type: gaps
        prompt: Copy one word from Text A.
        text: Money that should already have been paid is called [arrears].
      - type: chooseOne
        prompt: What does the footnote tell you about the average of four plans?
        options:
          - It comes from a survey of the whole country: skipped-note
          - It may not be true of all shoppers
          - It is ten years old: It is from last year.
    explanation: In the key, I is interest and D is deposit. The glossary explains arrears. The average covers only people who were already in debt.
  - id: mc2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Find your way round Text A.
    parts:
      - type: gaps
        prompt: Copy one word from Text A.
        text: A vehicle that does not have to follow the rule is [exempt].
      - type: chooseOne
        prompt: What help is offered to bus passengers who cannot walk far?
        options:
          - An hour of free parking in Corn Street: Section 3.3 sends you to 4.2.
          - A free taxi to the shops: This is not offered.
          - A scooter to borrow
      - type: chooseOne
        prompt: Where would you see the new bus route?
        options:
          - Appendix B
          - Appendix A: That holds the form.
          - The glossary: That explains words.
      - type: chooseOne
        prompt: What does the footnote show about the fall in visitors?
        options:
          - It has happened on every day of the week: skipped-note
          - Weekdays were not measured
          - It is only a guess: Counts were taken.
    explanation: The glossary explains "exempt". The cross-reference leads to scooters. Section 5 names Appendix B. The counts were on Saturdays only.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: 'The key says: P means parking, W means wheelchair access and D means dogs allowed.'
    diagram:
      kind: table
      title: Cottages
      rows:
        - Name | Features
        - Oak | P, D
        - Elm | W, D
        - Ash | P, W
    text: For wheelchair access and a dog, choose [Elm|Oak|Ash].
    explanation: Elm has both W and D.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: What is this footnote for?
    diagram:
      kind: document
      title: Cycling grows
      style: article
      text: |-
        Cycling in the town has doubled.¹

        ¹ Norton Council traffic count, 2026.
    options:
      - To explain a difficult word: No word is explained.
      - To give an opinion: It names a record.
      - To show where the fact came from
    explanation: It gives the source, so that readers can check.
    hints:
      - Look for a small number, letter or symbol.
      - Find the note that explains it.
      - Read again with that note in mind.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each feature to what it does.
    pairs:
      - Cross-reference: Sends you to another section
      - Text box: Sets one point apart
      - Key: Explains symbols
    explanation: Each helps the reader to find or understand information.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: 'A hire contract bans "night use". Its glossary says: "Night: 8 pm to 8 am." When can you use the machine?'
    options:
      - At 7 am, in full daylight: everyday-meaning
      - At 9 pm, on a light evening: everyday-meaning
      - At 7 pm, in the dark
    explanation: The contract goes by its own hours, and not by daylight.
    hints:
      - Decide what kind of information you need.
      - Think which part or tool holds it.
      - Follow any note that sends you elsewhere.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each need to the best place to look.
    pairs:
      - Another word for "good": A thesaurus
      - How to spell a word: A dictionary
      - Every page that mentions a topic: An index
      - A manual's own list of its special terms: A glossary
    explanation: Choose the source that fits what you need to know.
  - id: s6
    type: match
    difficulty: 3
    prompt: A dictionary gives four meanings of "charge". Match each sentence to the one that fits.
    pairs:
      - There is no charge for delivery.: A price
      - Jo is in charge today.: Control
      - The drill has lost its charge.: Stored power
      - He denied the charge in court.: An accusation
    explanation: When a word has several meanings, try each one in the sentence.
