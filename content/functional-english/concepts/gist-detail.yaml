label: Read for the gist or for detail
summary: Decide when the main points are enough, and when you must read every word.
requires: [functional-english-1/main-points]
related: [reference-sources, functional-english-1/text-layout]
builds: [read-complex, check-details]
glossary:
  - word: gist
    meaning: The general meaning of a text.
  - word: summary
    meaning: The main points, in a few words.
  - word: close reading
    meaning: Reading every word with care.
  - word: condition
    meaning: Something that must be true before a rule applies.
misconceptions:
  - id: all-one-way
    name: Reading everything in the same way
    repair: Match your reading to your need. Ask what a missed detail would cost you.
  - id: detail-as-summary
    name: Giving one detail as a summary
    repair: That is only one part of the text. A summary covers the whole of it.
  - id: missed-condition
    name: Missing a condition
    repair: Read to the end of the rule. Words such as unless, only and provided change who it applies to.
lessons:
  - id: gist
    title: When the main points are enough
    askedAs: read it all, skim, scan, slow reader, takes ages, questions first
    blocks:
      - type: explanation
        heading: Spend your effort where it counts
        text: |-
          Skilled readers do not read everything closely. They choose.

          The **gist** is the general meaning. It is enough when you are following the news, or deciding whether a text is useful. Skim the heading, the first sentences and the ending.

          You need the **details** when you must act on a text: signing, paying, applying or following a safety rule. Ask: what would it cost me to miss something?

          A good **summary** gives the gist. It keeps the main points, and drops the examples.
        plain:
          - The gist is the general meaning.
          - The gist is enough when you only need to know the subject and main point.
          - Read every word before you sign, pay or follow a safety rule.
          - A summary gives the main points.
          - A summary leaves out examples.
        anotherWay: When you plan a long drive, a map of the whole country is enough. For the last mile, you need the street names. Reading has the same two scales.
      - type: diagram
        diagram:
          kind: comparison
          title: How closely should I read?
          columns:
            - heading: Gist is enough
              tone: cool
              points:
                - Choosing which article to read
                - Following a news story
                - Seeing whether a job interests you
            - heading: Details matter
              tone: caution
              points:
                - Signing a contract
                - Reading a medicine label
                - Applying for that job
        caption: The same text can need either. It depends on what you must do next.
      - type: example
        heading: One advert, two readings
        situation: Nadia has twelve job adverts and half an hour.
        steps:
          - She skims each one for the kind of work and the place.
          - She drops ten, without reading them fully.
          - She reads the other two word by word. One says that applications must be sent by noon.
        result: Skimming saved her effort. Close reading saved her from missing the deadline.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Decide why you are reading.
          - Skim when the gist is enough.
          - Read closely when a mistake would cost you.
  - id: small-print
    title: Read the small print
    askedAs: terms, contract, miss details
    blocks:
      - type: explanation
        heading: Find the words that limit a rule
        text: |-
          Rules often come with a **condition**: something that must be true first.

          Look for **if**, **provided that**, **unless**, **only** and **except**. Notice **must**, which is a rule, and **may**, which is a choice or a possibility.

          Break a long rule into a checklist. Then test your own case against each item.

          In the exam, wrong options often use words from the text, but miss a condition. Read to the end of the sentence, and then read the next one.
        plain:
          - A condition is something that must be true first.
          - Look for if, provided that, unless, only and except.
          - Must means that there is no choice.
          - Turn a long rule into a short list.
          - Check each item on the list.
        anotherWay: Think of a door with three locks. Having two of the keys does not get you in. Each condition in a rule is one lock.
      - type: diagram
        diagram:
          kind: table
          title: Words that limit
          rows:
            - Phrase | Meaning
            - provided that | only if
            - unless | except if
            - at least 5 | 5 or more
            - up to 5 | 5 or fewer
            - within 5 days | before 5 days are over
        caption: These small phrases often decide the answer.
      - type: example
        heading: Can he get a refund?
        situation: Leon bought shoes in a sale ten days ago. He has the receipt.
        diagram:
          kind: document
          title: Returns
          style: notice
          text: We refund goods returned within 28 days, provided that you have a receipt. Sale items may only be exchanged, unless they are faulty.
        steps:
          - Within 28 days? Yes.
          - A receipt? Yes.
          - He reads on. They are sale items, and they are not faulty.
        result: Leon can exchange the shoes, but he cannot have a refund.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Look for words that limit a rule.
          - Turn the rule into a checklist.
          - Read the next sentence too.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is the gist enough, or do you need the details?
    groups:
      The gist:
        - Seeing if a blog is useful
        - Catching up on club news
      The details:
        - Agreeing to a loan
        - Checking a label for nuts
    misconception: all-one-way
    explanation: A missed detail in a loan or on a food label could do real harm.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which is the best summary?
    diagram:
      kind: document
      title: Library changes
      style: article
      text: Book loans have halved in ten years. Yet the library is busier than ever. People come to use computers, attend classes or simply keep warm. On Fridays, sixty turn up for a job club.
    options:
      - People now use the library in new ways
      - The Friday job club attracts about sixty people: detail-as-summary
      - Book loans have fallen: detail-as-summary
      - Fewer people go to the library: The text says that it is busier than ever.
    explanation: It covers both the fall in loans and the rise in other uses.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - A summary must cover the whole text.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Three people get an email about a new expenses system. Who most needs the details?
    options:
      - Kofi, who must claim today
      - Jen, who never has any expenses: The gist is enough for her.
      - Al, who wants to know if anything is changing: The first sentence would tell him.
    explanation: Kofi has to act on it, so a missed step could delay his money.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: q4
    type: tap
    difficulty: 3
    prompt: You are summarising this for your manager. Which two sentences hold the main points?
    text: '[Deliveries are often late.] On Monday, one came at four. Another did not come until Wednesday. [As a result, we are losing customers.] Mrs Cole, for instance, now shops elsewhere.'
    explanation: The other three sentences are examples.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Examples often name one day or one person.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: When would the main points be enough?
    options:
      - Filling in a passport application: One error could delay the passport.
      - Choosing a film from reviews
      - Setting up a new burglar alarm: Every step matters.
    explanation: You need only a general idea of each film.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence gives the gist of this paragraph?
    text: '[Flexible hours have become normal here.] Some staff now start at seven and leave at three. Others work four long days. A few share one job.'
    explanation: The others are examples of flexible hours.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: 'A report says: "Sickness fell after we bought better chairs, which are blue. Output rose too. Jo says that hers is comfy." Which two points belong in a summary?'
    options:
      - More work was done
      - Jo likes her chair: detail-as-summary
      - The chairs are blue: detail-as-summary
      - Staff were ill less often
    explanation: The two results are the main points.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each phrase to its meaning.
    pairs:
      - unless: except if
      - provided that: only if
      - at least ten: ten or more
      - up to ten: ten or fewer
    explanation: Each phrase sets a limit on a rule.
    hints:
      - Put the phrase in a sentence of your own.
      - Swap in a meaning.
      - Check that the sentence still says the same.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: '"Parking is free for up to two hours, provided that you display a ticket." Who parks free?'
    options:
      - 'Bob: half an hour, with no ticket': missed-condition
      - 'Cy: three hours, with a ticket': missed-condition
      - 'Ann: one hour, with a ticket'
    explanation: Only Ann meets both conditions.
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence gives something that you have no choice about?
    text: You may bring a friend. [Bags must be left at the desk.] We suggest arriving ten minutes early. Drinks are available in the foyer.
    explanation: '"Must" shows a rule. The other sentences offer or advise.'
    hints:
      - Look at the verb in each sentence.
      - Some offer, and some advise.
      - Find the one that orders.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Skim this policy first. Then read closely for each question.
    text: |-
      ## Help with the cost of learning

      Hartwell Foods wants its staff to develop their skills. This policy explains how the company can support you if you take a course outside work.

      ### Who can apply

      You may apply if you have worked here for at least six months. Part-time staff have the same rights as full-time staff. Agency workers are not covered, and should speak to their own agency.

      ### What we pay

      We will pay up to £400 a year towards course fees, provided that the course is relevant to your present job or to another role in the company. English and maths courses are always treated as relevant. We do not pay for travel or books. Exam fees are covered for a first attempt only.

      ### Time off

      You may take one paid day of study leave for each exam. You must request this from your line manager at least two weeks ahead.

      ### How to apply

      Send form L2 to the Training Office before you enrol. We cannot consider a course that you have already started. You will normally have a decision within ten working days.

      ### If you leave

      If you leave the company within twelve months of finishing your course, you must repay half of what we paid, unless you are leaving because of redundancy or ill health.
    parts:
      - type: chooseOne
        prompt: What is the gist of the policy?
        options:
          - The firm helps staff to study
          - Staff get one day of paid leave for an exam: detail-as-summary
          - All staff must study: It says "may apply".
      - type: chooseOne
        prompt: Who can apply?
        options:
          - A full-timer whose course has begun: missed-condition
          - A part-timer of two years, yet to enrol
          - An agency worker of one year: missed-condition
      - type: sort
        prompt: Will the company pay?
        marks: 2
        groups:
          'Yes':
            - A first exam fee
            - A £200 maths course
          'No':
            - A resit fee
            - A textbook
      - type: chooseOne
        prompt: Mia is made redundant a month after her course. What must she repay?
        options:
          - Half of the fees: missed-condition
          - All of the fees: Nobody repays more than half.
          - Nothing
    explanation: Staff need six months of service, and must apply before enrolling. Books and resits are not covered. Redundancy is an exception to the rule on repaying.
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Use the subheadings to find each rule.
  - id: quiz4
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: '"Children must be at least eight to swim without an adult."'
    text: A child who is exactly eight [can|cannot] swim without an adult. A child of seven [cannot|can].
    explanation: '"At least eight" includes eight.'
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: '"Delivery is free on orders over £30, except for furniture." Which two are delivered free?'
    options:
      - A £90 table: missed-condition
      - A £60 kettle
      - A £45 coat
      - A £20 lamp: missed-condition
    explanation: The order must be over £30, and must not be furniture.
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: '"You will lose your deposit if you cancel, unless you give a week''s notice or we resell the room." Sam cancels two days before. The room is resold. What happens?'
    options:
      - He gets his deposit back
      - He loses it, as his notice was too short: missed-condition
      - He gets half of his deposit back: The rule says nothing about half.
    explanation: '"Or" means that either exception is enough.'
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: ma1
    type: parts
    difficulty: 2
    pool: mock
    prompt: Your employer is thinking about a four-day week. Read Text A, and answer the questions.
    text: |-
      ## Text A: Report on the four-day week trial

      *Prepared for the directors of Penfold Packaging*

      ### 1. Background

      Between January and June, 84 employees worked four days a week with no reduction in pay. The trial was open to all permanent staff, provided that they had completed their probation.

      ### 2. Findings

      **2.1 Output.** Productivity rose sufficiently to offset most of the lost hours. Total output fell by only 1%. Staff attributed this to shorter meetings and fewer interruptions.

      **2.2 Staffing.** Absence and attrition both declined.¹

      | Measure | Before | During |
      | --- | --- | --- |
      | Sick days | 210 | 126 |
      | Resignations | 9 | 3 |

      **2.3 Difficulties.** Results were less favourable in Customer Service, where telephones must be answered on all five days. Waiting times increased on Fridays, and a quarter of that team described their working days as more stressful. For the proposed response, see 3.2.

      ### 3. Recommendations

      **3.1** The arrangement should be extended for twelve months, unless output falls by more than 3% in any quarter.

      **3.2** Two part-time advisers should be recruited.

      **3.3** Staff should be surveyed again in December.

      ### Glossary

      **Attrition:** the loss of staff who choose to leave.

      **Probation:** an employee's first three months.

      **Productivity:** the amount produced in each hour worked.

      ¹ Compared with the same months last year, when a flu outbreak may have raised absence.
    parts:
      - type: chooseOne
        prompt: Which is the best summary of Text A?
        options:
          - The trial mostly worked, and should go on
          - Customers waited longer on Fridays: detail-as-summary
          - Meetings became shorter: detail-as-summary
          - The trial failed in most teams: Only one team had difficulties.
      - type: chooseOne
        prompt: Who could take part in the trial?
        options:
          - A permanent worker of twelve months
          - A permanent worker in her first month: missed-condition
          - A temporary worker of six months: missed-condition
      - type: chooseOne
        prompt: Who most needs to read the details of Text A?
        options:
          - A customer who is curious: The gist would be enough.
          - A director who must approve the plan
          - A neighbour of the factory: The gist would be enough.
    explanation: The report finds mostly good results. Staff had to be permanent and past probation. A director must act on the report, so needs its details.
  - id: mb1
    type: parts
    difficulty: 2
    pool: mock
    prompt: You are finding out about paying for goods in stages. Read Text A, and answer the questions.
    text: |-
      ## Text A: Spreading the cost

      *A guide from Norton Money Advice*

      Many shops now invite you to take goods home and pay in instalments. This can be a sensible way to manage a large purchase. However, it is still borrowing, and it is worth taking a few minutes to understand the terms.

      ### 1. How the plans compare

      | Plan | Payments | Notes |
      | --- | --- | --- |
      | Slice | 3 | L |
      | Paylo | 6 | L, D |
      | Evenly | 12 | I |

      **Key:** D = deposit needed. I = interest charged. L = late fees.

      ### 2. Before you agree

      Ask yourself whether you would still buy the item if you had to pay in full today. You may find it helpful to list every plan that you already have, because small sums soon accumulate. Among our clients,¹ the average was four plans at once.

      ### 3. Sending goods back

      Continue to pay until the shop has confirmed your return. Otherwise, you may be treated as being in arrears.

      ### 4. If you cannot pay

      Contact the lender before the payment is due. Many will agree to a new date, provided that you have not already missed a payment. Try to avoid taking out one plan to pay for another. Our advisers offer free, confidential help on weekdays.

      ### Glossary

      **Arrears:** money that is overdue.

      **Instalment:** one of a series of payments.

      ¹ People who came to us for help with debt last year.
    parts:
      - type: chooseOne
        prompt: What is the gist of Text A?
        options:
          - Keep paying after a return: detail-as-summary
          - These plans can help, but need care
          - Nobody should borrow: It says that a plan can be sensible.
          - Advice is free on weekdays: detail-as-summary
      - type: chooseOne
        prompt: When can you stop paying for goods that you send back?
        options:
          - As soon as you post them: missed-condition
          - After three payments: The guide does not say this.
          - When the shop confirms the return
      - type: chooseOne
        prompt: Who is most likely to be given a new payment date?
        options:
          - Jo, who is up to date and rings early
          - Al, who missed last month's payment: missed-condition
          - Di, who rings a week late: missed-condition
    explanation: The guide is balanced. Section 3 says to wait for confirmation. Section 4 says to ring early, before any payment is missed.
  - id: mc1
    type: parts
    difficulty: 2
    pool: mock
    prompt: Your council plans to close the High Street to traffic. Read Text A, and answer the questions.
    text: |-
      ## Text A: High Street consultation

      *Issued by Aldbury Borough Council*

      ### 1. The proposal

      The council proposes to pedestrianise the High Street between 10 am and 6 pm each day, for a trial period of eighteen months. No decision has yet been taken, and residents are invited to comment.

      ### 2. Reasons

      Approximately 7,000 vehicles use the street daily, of which the majority pass through without stopping. Nineteen pedestrians have been injured in five years. In addition, footfall has declined by a fifth.¹

      ### 3. Access

      **3.1** Emergency vehicles would be exempt at all times.

      **3.2** Deliveries would be permitted only outside the hours of closure, unless they consist of medicines.

      **3.3** Buses would be diverted to Castle Road, about 300 metres away. It is recognised that this may disadvantage passengers with limited mobility (see 4.2).

      ### 4. Support

      **4.1** Parking at the Corn Street car park would be free for the first hour.

      **4.2** Mobility scooters would be available on loan, without charge.

      ### 5. How to respond

      Comments must be received by 30 April. A form is provided in Appendix A, and a map of the diversion in Appendix B. Anonymous responses cannot be considered.

      ### Glossary

      **Exempt:** not bound by a rule.

      **Footfall:** the number of people who visit on foot.

      **Pedestrianise:** close to motor vehicles.

      ¹ Based on counts taken on Saturdays only.
    parts:
      - type: chooseOne
        prompt: What is the main point of Text A?
        options:
          - The street will be closed for good: No decision has been taken.
          - Buses will use Castle Road: detail-as-summary
          - The council wants views on a trial closure
          - Parking will be free for an hour: detail-as-summary
      - type: chooseSeveral
        prompt: Which two deliveries would be allowed?
        marks: 2
        options:
          - Bread at 7 am
          - Newspapers at 3 pm: missed-condition
          - Meat at 5 pm: missed-condition
          - Medicines at noon
          - Flowers at 11 am: missed-condition
    explanation: It is a consultation on a trial. Deliveries must be before 10 am or after 6 pm, unless they are medicines.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: How should you read each one?
    groups:
      Skim it:
        - A magazine in a waiting room
        - Today's headlines
      Read it closely:
        - A tenancy agreement
        - Exam instructions
    explanation: Read closely when you must act on the text.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which sentence would you keep as a summary?
    text: A loaf of bread is up by 20p since May. [The weekly shop is getting dearer.] Eggs cost more than they did last year. Even tea has risen.
    explanation: It covers all three examples.
    hints:
      - Think about why the person is reading.
      - Separate the main points from the examples.
      - Ask what would happen if a small point were missed.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: '"The gym is open to members only. Under-18s must leave by 7 pm." Which two can use it at 8 pm?'
    options:
      - A member aged 17: missed-condition
      - A member aged 50
      - A member aged 18
      - A visitor aged 30: missed-condition
    explanation: They must be members, and 18 or over.
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: '"Repairs are free within a year, provided that the fault was not caused by water." Which repair is free?'
    options:
      - A phone that fell in the bath after a week: missed-condition
      - A dead battery after five months
      - A screen that fails after two years: missed-condition
    explanation: It is within a year, and water did not cause it.
    hints:
      - Find the rule that applies.
      - List each of its conditions.
      - Test the case against every one.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort each task by the kind of reading that it needs.
    groups:
      A quick read for the gist:
        - Seeing what a newsletter is about
        - Deciding if an article is worth reading
      A close read for detail:
        - Following the dose on a medicine
        - Checking a contract before you sign
        - Following steps to fit a smoke alarm
    explanation: Read quickly for the general idea, and closely when every word matters.
