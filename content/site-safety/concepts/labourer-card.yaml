label: Plan how to get your Labourer card
summary: Know the two separate passes that the green CSCS card needs, and how to prepare for each.
builds: [site-safety]
related: [method-statements, site-hazards]
glossary:
  - word: CSCS
    meaning: Construction Skills Certification Scheme. Its cards show a worker's training.
  - word: CITB
    meaning: Construction Industry Training Board. It sets the health, safety and environment test.
  - word: Labourer card
    meaning: The green CSCS card for general site labourers.
  - word: Operatives test
    meaning: The version of the CITB health, safety and environment test that labourers take.
misconceptions:
  - id: one-test
    name: One pass gets you the card
    repair: 'You need two separate passes: the Level 1 Award or an accepted alternative, and the CITB test.'
  - id: app-is-award
    name: Finishing this course gives you the award
    repair: Stepwell helps you to prepare. You must take the award with an approved centre, and book the CITB test separately.
lessons:
  - id: route
    title: Two passes, then the card
    askedAs: green card, apply, cost, how long it lasts
    blocks:
      - type: explanation
        heading: What you need
        text: |-
          Most large sites ask for a **CSCS card**. The law does not require one, but it shows your training. For the green **Labourer card**, you need **two separate passes**.

          - The **Level 1 Award** in Health and Safety in a Construction Environment, or another course that CSCS accepts. You take it with an approved centre.
          - The **CITB Health, safety and environment test** for operatives, passed in the last two years.

          Then you **apply to CSCS**. Each of the three has its own fee. **Stepwell gives you none of them.** It helps you to prepare.

          A first Labourer card lasts **two years**. You can renew it for five, with proof that you work as a labourer. Apprentices and trainees apply for a different card. The Labourer card does not qualify you to drive plant or build scaffolds.
        plain:
          - Most large sites ask for a CSCS card.
          - For the green card, pass the Level 1 Award with an approved centre.
          - Also pass the CITB test for operatives. It is a different test.
          - Then apply to CSCS. Each step has a fee.
          - Stepwell helps you to prepare. It does not give you the award or the card.
          - A first card lasts two years. Apprentices get a different card.
        anotherWay: It is like a driving licence. You pass two different tests, booked separately, and then the licence is issued. A revision app helps you to pass, but it is not one of the tests.
      - type: diagram
        diagram:
          kind: steps
          title: Getting the green card
          steps:
            - label: Prepare
              detail: Use this course, and CITB's own revision material.
            - label: Pass the Level 1 Award
              detail: Book with a college or training centre.
            - label: Pass the CITB test
              detail: Book through CITB.
            - label: Apply to CSCS
              detail: You need proof of both passes.
        caption: You can take the two tests in either order. Check the CSCS website for today's rules and fees.
      - type: example
        heading: Checking before paying
        situation: 'Reece sees an advert: "Green card, no tests, pay today."'
        steps:
          - He knows that a real card needs two passes, so he ignores it.
          - He asks his Jobcentre work coach and a local college about funded courses.
          - He books the CITB test on CITB's own website, to avoid extra charges.
        result: Reece gets a real card. Sites can scan cards, and a fake one is fraud.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - You need the Level 1 Award and the CITB test.
          - Then you apply to CSCS.
          - A first Labourer card lasts two years.
  - id: tests
    title: Getting ready for both tests
    askedAs: touch screen test, revise
    blocks:
      - type: explanation
        heading: Two different tests
        text: |-
          This course and its mock follow the **Level 1 Award**. Each awarding body sets its own assessment. Many use multiple choice, with a pass mark of about **80%**.

          The **CITB test** is taken on a screen at a test centre. It has **50 questions in 45 minutes**, and you need **45 right**. It covers more topics, in more detail. So study **CITB's official revision material** as well. Stepwell's questions are not CITB's.

          In both, read every word. Look for **first**, **best** and **not**. Check how many answers are wanted. Answer every question.

          Ask for support **before you book**. CITB offers a voice-over that reads the questions aloud, and can arrange other help. On the day, bring the ID that your booking asks for, or you may be turned away.
        plain:
          - This course follows the Level 1 Award. Its pass mark is often about 80%.
          - The CITB test has 50 questions in 45 minutes. You need 45 right.
          - The CITB test covers more. Use CITB's own revision material too.
          - Look for the words "first", "best" and "not". Answer every question.
          - Ask for support before you book.
          - Bring the right ID.
        anotherWay: Think of two matches in the same sport, at different grounds. The same training helps with both. But you must turn up to each one, and learn its rules.
      - type: diagram
        diagram:
          kind: table
          title: Side by side
          rows:
            - Feature | Level 1 Award | CITB test
            - Book with | A centre | CITB
            - Questions | It varies | 50
            - Pass mark | Often 80% | 90%
            - Mock here | Yes | No
        caption: Tests change, so check the details when you book.
      - type: example
        heading: The word "first"
        situation: 'A question asks, "You find a fire. What should you do first?" Two options look right: "Go to the assembly point" and "Raise the alarm".'
        steps:
          - Lara reads it again, and notices the word "first".
          - She pictures herself there. Both actions are needed.
          - Other people must be warned before she leaves.
        result: She chooses "Raise the alarm". One word decided the answer.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The CITB test has 50 questions, and you need 45 right.
          - Use CITB's own material as well as this course.
          - Ask for support before you book.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which two passes lead to a Labourer card?
    options:
      - The CITB test for operatives
      - The Level 1 Award
      - A driving test: You do not need to drive.
      - A Stepwell mock: app-is-award
    explanation: You need both, and they are booked separately.
    hints:
      - There are two passes and one application.
      - One is a qualification, and one is a test.
      - Practice papers do not count.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each one to what it does.
    pairs:
      - CSCS: Issues the card
      - CITB: Sets the operatives test
      - An approved centre: Runs the Level 1 Award
      - Stepwell: Helps you to prepare
    explanation: You deal with three organisations to get the card.
    hints:
      - There are two passes and one application.
      - The card is named after one of them.
      - The test is named after another.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The Labourer card is [green|red|gold]. A first one lasts [two|five|ten] years.
    explanation: It can then be renewed for five years, with proof of labouring work.
    hints:
      - There are two passes and one application.
      - People often call it by its colour.
      - The first card is shorter than a renewal.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mo has passed the Level 1 Award, and nothing else. What is his next step?
    options:
      - Wait for the card to arrive: one-test
      - Book the CITB test
      - Take the award again: He has already passed it.
      - Apply for the card now: one-test
    explanation: He needs both passes before he applies.
    hints:
      - There are two passes and one application.
      - Count his passes.
      - Which one is missing?
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the facts about the CITB test.
    text: It has [50|20|100] questions. You need [45|25|35] right.
    explanation: The pass mark is 90%.
    hints:
      - The award and the CITB test are different.
      - There is just under a minute for each question.
      - You can get only five wrong.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Which test does each describe?
    groups:
      Level 1 Award:
        - Booked with a college or centre
        - Has a mock in this course
      CITB test:
        - Has a pass mark of 90%
        - Always has 50 questions
        - Has its own official revision material from CITB
    explanation: They are separate, and you need both.
    hints:
      - The award and the CITB test are different.
      - One varies between awarding bodies.
      - The other is the same for all operatives.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You find reading hard. When should you ask for support?
    options:
      - Only after you have failed once: You can have support the first time.
      - Before you book
      - When you sit down at the screen: It may be too late to arrange.
      - Never: Support is there to be used.
    explanation: Support takes time to arrange.
    hints:
      - The award and the CITB test are different.
      - The centre has to set it up.
      - Earlier is better.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the one word that turns this test question into its opposite.
    text: Which of these is [not] a safe way to use a ladder?
    explanation: '"Not" means that you must find the unsafe way.'
    hints:
      - The award and the CITB test are different.
      - Read it slowly, one word at a time.
      - It is a short word.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put these in order.
    items:
      - Study and practise
      - Pass the award and the CITB test
      - Apply to CSCS
      - Show your card on site
    explanation: You apply once you have both passes.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You finish this course and pass its mock. What do you now hold?
    options:
      - A CITB test pass: app-is-award
      - A temporary Labourer card: app-is-award
      - No award or card yet
      - The Level 1 Award: app-is-award
    explanation: You are ready to book the real assessments.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[The green card lets me drive a dumper.] Most large building sites will ask to see my card. [One fee to CITB covers the award, the test and the card.] Apprentices use a different card.'
    explanation: Plant needs its own training, and each step has its own fee.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What helps on the day of a test?
    options:
      - Always choosing the longest answer: Length tells you nothing.
      - Reading each question twice
      - Bringing the right ID
      - Leaving hard questions blank: A blank can never score.
    explanation: Be prepared, and read with care.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Asha scores 43 out of 50 in the CITB test.
    text: She needed [2] more right answers to pass.
    explanation: The pass mark is 45, and 45 − 43 = 2.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Why should you use CITB's material as well as this course?
    options:
      - It lets you skip the test itself: Everyone must sit the test.
      - It replaces the Level 1 Award: one-test
      - Its test covers more topics
      - It comes with a free green card: The card has its own fee.
    explanation: This course follows the award, and the CITB test is wider.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the route to the card.
    text: Pass the Level [1] Award. Pass the CITB test for [operatives|managers|supervisors]. Then apply to [CSCS|the HSE|the council].
    explanation: There are two passes and one application.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Who is ready to apply for a first Labourer card?
    groups:
      Ready:
        - Has the award, and passed the CITB test last month
        - Passed both in the last six months
      Not ready:
        - Has only the CITB test
        - Has the award, and a CITB pass from six years ago
        - Has only finished this course
    explanation: You need both passes, and the CITB pass must be recent.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: Which are true of the Labourer card?
    options:
      - It qualifies you to build scaffolds: That needs its own training.
      - Sites can check that it is real
      - The law requires it on every site: It is an industry scheme, not a law.
      - Renewing it needs proof of labouring work
      - It can be bought with no tests: That would be a fake.
    explanation: The card shows basic safety training for labourers.
    hints:
      - There are two passes and one application.
      - A centre runs the award, CITB sets the test and CSCS issues the card.
      - Stepwell only helps you to prepare.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Type the numbers for the CITB operatives test.
    text: There are [50] questions, and the pass mark is [45] right answers.
    explanation: You have 45 minutes.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which are true of the CITB test?
    options:
      - Its questions are the ones in Stepwell: Stepwell's questions are its own.
      - It is booked separately from the award
      - You can ask for a voice-over
      - It is taken on a screen
      - Half marks is a pass: You need 45 out of 50.
    explanation: It is a separate test, with support if you ask.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two mistakes in Jo's plan.
    text: I will take the mock test here to find my weak topics. [That means I can skip CITB's revision material.] I will ask for a voice-over when I book my test place. [I will leave my ID at home to keep it safe.] I will answer every question.
    explanation: The CITB test is wider than this course, and she needs her ID to sit it.
    hints:
      - The award and the CITB test are different.
      - The CITB test is wider, and has a higher pass mark.
      - Read every word, and ask for support before you book.
