label: Act on a data breach
summary: Recognise a personal data breach, limit the harm and report it in time.
builds: [protect-data, incident-reports]
requires: [personal-data]
related: [handling, phishing]
glossary:
  - word: Personal data breach
    meaning: A security failure in which personal data is lost, destroyed, changed, or seen by the wrong person.
  - word: Contain
    meaning: To stop a problem from getting worse.
  - word: Near miss
    meaning: A mistake that was caught before any data was affected.
  - word: Breach log
    meaning: An organisation's record of all its breaches.
misconceptions:
  - id: only-hackers
    name: A breach means hacking
    repair: Accidents count too. A wrong address, a lost file or a deleted record can be a breach.
  - id: fix-quietly
    name: I can fix it quietly
    repair: Report it even if you think that it is fixed. The organisation must judge the risk and record it.
  - id: working-days
    name: The 72 hours are working hours
    repair: The 72 hours include nights and weekends. They start when the organisation becomes aware of the breach.
lessons:
  - id: recognise
    title: Recognise it and report it
    askedAs: wrong person, lost laptop, sacked, in trouble, my fault
    blocks:
      - type: explanation
        heading: Accidents count
        text: |-
          A **personal data breach** is when personal data is **lost, destroyed, changed or seen** when it should not be. Many breaches are accidents, such as an email to the wrong person.

          **Report it at once** to your manager or data protection lead. Do not wait until you are sure. Say what happened, when, whose data it was and what you have done.

          If a quick, safe step will **contain** it, take that too. You could pick up the papers, or turn off a shared link. Keep the evidence.

          A mistake that is caught in time is a **near miss**. Report it as well, so that the cause can be fixed.
        plain:
          - A breach is when personal data is lost, destroyed, changed or seen wrongly.
          - Accidents count.
          - Tell your manager or data protection lead at once.
          - Say what happened, when, whose data it was and what you did.
          - Stop it from getting worse if you can. Keep the evidence.
          - Report near misses too.
        anotherWay: Treat it like a water leak. You turn off the tap if you can, and you tell someone straight away. Putting a rug over the wet floor only lets the damage spread.
      - type: diagram
        diagram:
          kind: comparison
          title: Three kinds of breach
          columns:
            - heading: Seen wrongly
              tone: danger
              points: [A letter to the wrong house, Reading a record out of interest]
            - heading: Changed wrongly
              tone: caution
              points:
                - Notes saved over another person's record
            - heading: Lost
              tone: cool
              points: [The only copy is deleted, Files are locked by ransomware]
        caption: Nobody has to steal anything for it to be a breach.
      - type: example
        heading: The wrong Chris
        situation: At 2 pm, Holly emails a sick note to Chris, a customer. She meant to send it to Chris in payroll.
        steps:
          - She phones her manager at 2:05.
          - She says what was sent, when and to whom.
          - They ask the customer to delete it, and to confirm that he has.
          - She keeps the sent email as evidence.
        result: The harm is limited, and the manager can decide who else must be told.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Lost, changed or wrongly seen data is a breach.
          - Report it at once, even if you are unsure.
          - Contain it, and keep the evidence.
  - id: notify
    title: Who must be told
    askedAs: how long to report, 72 hours, ICO, tell the customer
    blocks:
      - type: explanation
        heading: The 72-hour rule
        text: |-
          The organisation must **record every breach**. Then it judges the **risk to the people** whose data it is. Could they suffer fraud, danger, discrimination or distress?

          Unless a risk is unlikely, it must tell the **ICO within 72 hours** of becoming aware. That is three days, and **weekends count**. It can send more details later.

          If the risk is **high**, it must also **tell the people affected** without undue delay. They can then protect themselves.

          Sensitive data raises the risk, even for one person. Strong encryption, which scrambles data, lowers it. You do not make this decision yourself. Your quick report gives others time to make it.
        plain:
          - The organisation records every breach.
          - It judges the risk to the people affected.
          - Unless a risk is unlikely, it tells the ICO within 72 hours.
          - Weekends count in the 72 hours.
          - If the risk is high, it tells the people affected too.
          - Sensitive data raises the risk. Encryption lowers it.
        anotherWay: 'Think of three stairs. Every breach reaches the first: write it down. A risky one reaches the second: tell the ICO. A high-risk one reaches the third: tell the people too.'
      - type: diagram
        diagram:
          kind: table
          title: More risk, more people to tell
          rows:
            - Risk to people | Record it | Tell the ICO | Tell the people
            - Unlikely | Yes | No | No
            - A risk | Yes | Yes | Not required
            - High risk | Yes | Yes | Yes
        caption: The test is harm to people. It is not embarrassment to the organisation.
      - type: example
        heading: A stolen folder
        situation: At 3 pm on Friday, a care agency learns that a folder was stolen. It holds clients' addresses, health notes and door codes.
        steps:
          - The manager records it, and judges the risk to be high.
          - She phones the clients that afternoon, and has the codes changed.
          - 'She counts 72 hours: Saturday, Sunday, then 3 pm on Monday.'
        result: She tells the ICO on Friday evening, well inside the limit.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Every breach is recorded.
          - The ICO is told within 72 hours, unless a risk is unlikely.
          - People are told if the risk is high.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one a personal data breach?
    groups:
      A breach:
        - A client file is left on a bus
        - A payslip goes to the wrong person
        - The only copy of staff records is wiped
      Not a breach: [A box of blank forms is lost, Old files are shredded as planned]
    misconception: only-hackers
    explanation: A breach needs personal data, and something that should not have happened.
    hints:
      - Check that personal data is involved.
      - Then ask whether it was meant to happen.
      - Losing data counts, as well as showing it.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You send a customer's details to the wrong person. He says that he has deleted them. What now?
    options:
      - Report it at once
      - Do nothing, as it is fixed: fix-quietly
      - Delete your sent email: That removes evidence.
      - Wait a week: The organisation may have a legal deadline.
    explanation: It is still a breach. The organisation must assess and record it.
    hints:
      - The wrong person did receive it.
      - Think whose job it is to judge the risk.
      - They can do so only if they know.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What should your report of a breach include? Choose all that apply.
    options:
      - Who you think should be punished: Give facts. Blame does not help.
      - What you have done so far
      - What happened and when
      - Whose data it was
    explanation: These facts let the organisation judge the risk quickly.
    hints: [The reader must decide what to do next., They need facts., Leave out blame.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: On Friday evening you cannot find your work phone. It holds client details. It may be at a friend's house. What do you do?
    options:
      - Search all weekend before you report it: IT could lock it now. Do not wait to be sure.
      - Report it now, and keep looking
      - Report it only if it was stolen: only-hackers
      - Buy another one quietly: fix-quietly
    explanation: An early report lets IT lock the phone. If you find it, no harm is done.
    hints:
      - You do not need to be sure.
      - Think what could happen over two days.
      - Compare the cost of reporting early and late.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: A breach that puts people at risk goes to the ICO within [72 hours|30 days|one week]. [Every|No|Only a large] breach must be recorded.
    explanation: The limit is 72 hours. Even small breaches go in the log.
    hints: [The limit is short., It is three days., Recall the first of the three stairs.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A firm learns of a risky breach at 10 am on Friday. When is its deadline to tell the ICO?
    options:
      - 10 am on Wednesday: working-days
      - 10 am on Saturday: That is only 24 hours.
      - 10 am on Monday
      - 5 pm on Friday: Sooner is good, but the limit is 72 hours.
    explanation: Three full days from Friday is Monday. Weekends count.
    hints: [72 hours is three days., Count every day., Saturday is the first.]
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each level of risk to what must be done.
    pairs:
      - Risk is unlikely: Record it only
      - There is a risk: Record it and tell the ICO
      - The risk is high: Record it, and tell the ICO and the people
    explanation: Each level adds one duty.
    hints:
      - Every breach is recorded.
      - More risk means more people are told.
      - The people affected are told at the top level.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Which breach has the highest risk?
    options:
      - A locked, strongly encrypted laptop is lost: Nobody can read the data.
      - A list of 200 staff names goes to the wrong team: Many people are named, but harm is unlikely.
      - A lunch order goes to the wrong café: Harm is very unlikely.
      - One woman's new address is sent to her abuser
    explanation: Risk is about how badly someone could be harmed. One person is enough.
    hints:
      - Do not just count the people.
      - Imagine what could happen next in each case.
      - Look for danger to someone's safety.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are personal data breaches? Choose all that apply.
    options:
      - A lost box of leaflets: They hold no personal data.
      - A record read out of curiosity
      - A stolen diary of client visits
      - A customer reading her own record: She has that right.
    explanation: Theft and looking without a reason are both breaches.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: You discover a breach. Who do you tell first?
    options:
      - Your manager or data protection lead
      - The people whose data it is: The organisation decides how to tell them.
      - Your followers online: That could spread the harm.
      - Nobody, if it was an accident: only-hackers
    explanation: Report it inside your organisation at once.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: When must the people affected be told about a breach?
    options:
      - After every breach, however small: Small breaches are recorded, but people need not be told.
      - When the risk to them is high
      - Only if they ask: They may not know to ask.
      - Only when it was hacking: only-hackers
    explanation: They are told so that they can protect themselves.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: A charity learns of a risky breach at noon on Thursday.
    text: It must tell the ICO by noon on [Sunday|Friday|Monday|Tuesday].
    misconception: working-days
    explanation: Friday, Saturday and Sunday make 72 hours.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which action was wrong?
    text: Lou saw that a private file was shared with everyone. She turned off the link. [She decided that nobody needed to know.] She noted the time.
    misconception: fix-quietly
    explanation: Containing a breach does not replace reporting it.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: z6
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Near miss: A mistake caught in time
      - Contain: Stop it getting worse
      - Breach log: A record of what went wrong
    explanation: All three help an organisation to limit harm and learn.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the missing number.
    text: A reportable breach must reach the ICO within [72] hours.
    explanation: The time runs from when the organisation becomes aware.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these events.
    groups:
      A breach:
        - Ransomware locks patient files
        - A letter is opened at the wrong house
        - A record is overwritten by mistake
      A near miss: [You spot a wrong address before sending, You notice a wrong attachment and remove it]
    explanation: In a near miss, no data is affected. Report both kinds.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Ian emailed a staff list to a stranger by mistake. Which two of his next actions were wrong?
    text: He noted the time when the email was sent. [He deleted the sent email to hide it.] He asked the stranger not to share it with anyone. [He waited four days to tell his manager.] He answered her questions honestly.
    explanation: Keep the evidence, and report at once.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: A breach has a high risk for customers. What must the organisation do? Choose all that apply.
    options:
      - Tell those customers
      - Tell the ICO
      - Wait until it knows every detail: It can send more details later.
      - Record it
      - Name the worker in public: That is not required, and would be unfair.
    explanation: A high risk brings all three duties.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: s5
    type: sort
    difficulty: 3
    prompt: Does each fact raise or lower the risk from a breach?
    groups:
      Raises it: [It includes health notes, A criminal has it, It includes bank details]
      Lowers it: [It is strongly encrypted, It came back unopened]
    explanation: Ask how likely harm is, and how bad it would be.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: Report a possible breach [at once|when you are sure|within a month]. The ICO's time limit [includes|leaves out|doubles at] weekends. The risk that matters is to [the people affected|the firm's image|your job].
    explanation: A quick report gives the organisation time to protect people.
    hints:
      - Ask what has happened to the data.
      - Think how much harm people could suffer.
      - Your part is to report at once.
