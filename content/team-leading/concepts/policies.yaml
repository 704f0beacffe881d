label: Work within policies and the law
summary: Use policies and procedures, shape the team's culture, and keep to the law on safety, hours and pay.
builds: [follow-procedures, apply-regulations, employment-law]
related: [fair-procedures, role-strategy]
glossary:
  - word: Policy
    meaning: A statement of an organisation's rule and its reason.
  - word: Procedure
    meaning: The steps for carrying out a policy.
  - word: Culture
    meaning: How people really behave in a workplace.
  - word: Compliance
    meaning: Keeping to laws and rules, and being able to show it.
  - word: Whistleblowing
    meaning: Reporting wrongdoing at work in the public interest.
misconceptions:
  - id: paper-is-practice
    name: A written rule means that it is followed
    repair: People copy what leaders do and allow. Check the work, and follow the rule yourself.
  - id: busy-excuses
    name: Legal rules can wait when we are busy
    repair: Being busy does not remove duties on safety, rest or pay. Change the plan, or escalate.
lessons:
  - id: procedures
    title: Policies, procedures and culture
    askedAs: rules, policy or procedure
    blocks:
      - type: explanation
        heading: The rule, the steps and the habit
        text: |-
          A **policy** states a rule and its reason. A **procedure** gives the steps. Together they make work safe, fair and the same on every shift.

          - **Operational** ones cover the work, such as ordering, quality checks and cash handling.
          - **People** ones cover staff, such as absence, leave, flexible working and conduct.

          Use the current version. Explain the reason, check that it is followed, and ask HR when you are unsure.

          If a procedure does not work, ask its owner to change it. Do not let a secret shortcut grow.

          **Culture** is how people really behave. It comes from what leaders do, praise and ignore.
        plain:
          - A policy is a rule and its reason. A procedure is a list of steps. They keep work safe, fair and the same on each shift.
          - Operational policies are about the work. Examples are ordering, quality checks and cash.
          - People policies are about staff. Examples are sickness, leave, flexible working and behaviour.
          - Use the newest version. Tell people the reason, and check that they follow it. Ask HR if you are unsure.
          - If a procedure does not work, ask the person in charge of it to change it. Do not let people skip steps in secret.
          - Culture is how people really behave. They notice what leaders do, praise and ignore.
        anotherWay: A road has a speed limit, which is the policy. Driving lessons teach the steps, which are the procedure. The speed that everyone really drives is the culture. A new driver soon copies the traffic, whatever the sign says.
      - type: diagram
        diagram:
          kind: comparison
          title: Cash at closing time
          columns:
            - heading: Policy
              tone: cool
              points: [Cash is always checked by two people]
            - heading: Procedure
              tone: good
              points: [Count it, A colleague counts again, Both sign]
            - heading: Culture
              tone: caution
              points:
                - Do people really count twice when they are tired?
        caption: A leader's work is to make the third match the first two.
      - type: example
        heading: Signed, but not counted
        situation: Imran finds that staff sign the cash sheet without a second count.
        steps:
          - He asks why. The second person's shift ends before the till closes.
          - He explains that the count protects staff from false blame.
          - His manager agrees to move that shift by 15 minutes. Imran has his own till counted too.
        result: The procedure now works, and the team sees that it applies to everyone.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A policy is the rule. A procedure is the steps.
          - Get a bad procedure changed openly.
          - What you ignore becomes the culture.
  - id: law
    title: Laws that shape each shift
    askedAs: breaks, hours, working time
    blocks:
      - type: explanation
        heading: Safety, hours and pay
        text: |-
          **Compliance** means keeping to the law, with records that show it. Your industry may have extra rules.

          - **Safety:** under the Health and Safety at Work Act 1974 and its regulations, employers assess risks and train people. Workers must take care too. Stop unsafe work.
          - **Breaks:** adults who work over 6 hours get a 20-minute break. They usually get 11 hours of rest between working days.
          - **Hours:** the limit is 48 a week on average, unless an adult freely opts out in writing. Under-18s have stricter limits.
          - **Holiday:** workers get 5.6 weeks of paid leave a year. Part-time staff do too.
          - **Pay:** all working time counts towards the minimum wage, including required training and closing up.

          **Whistleblowing** is reporting wrongdoing in the public interest. Nobody may be punished for it.
        plain:
          - Compliance means obeying the law, and keeping records that prove it. Your industry may have more rules.
          - The Health and Safety at Work Act 1974 is the main safety law. Employers must check risks and train people. Workers must take care. Stop any unsafe work.
          - An adult who works more than 6 hours gets a 20-minute break. They usually get 11 hours of rest between working days.
          - The limit is 48 hours a week on average. An adult can choose in writing to work more. People under 18 have lower limits.
          - Workers get 5.6 weeks of paid holiday a year. This includes part-time staff.
          - Pay must be at least the minimum wage for all working time. Required training and closing up are working time.
          - Whistleblowing is reporting something wrong that affects other people too. You must not punish anyone for it.
        anotherWay: Think of the lines round a pitch. Inside them you can choose any plan you like. The law on safety, rest and pay draws those lines. A rota that crosses one is not a clever plan, however busy the day is.
      - type: diagram
        diagram:
          kind: table
          title: Usual rules for adults
          rows:
            - Rule | Amount
            - Break, if over 6 hours | 20 minutes
            - Rest between days | 11 hours
            - Average week | Up to 48 hours
            - Paid holiday | 5.6 weeks
        caption: These come from the Working Time Regulations 1998. Some jobs and shift changes have special rules, so ask HR.
      - type: example
        heading: A late finish
        situation: Carl's draft rota has Mina finishing at 11 pm and starting at 7 am.
        steps:
          - From 11 pm to 7 am is 8 hours.
          - The usual rest is 11 hours, so she should not start before 10 am.
          - He gives the early start to someone who finishes at 6 pm.
        result: The shift is covered, and nobody drives to work exhausted.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Stop unsafe work.
          - Check each rota for breaks, rest and hours.
          - Required training and closing up are working time.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to its example.
    pairs:
      - Policy: '"We check all goods, to protect customers."'
      - Procedure: '"Count the boxes, check the seals, then sign."'
      - Culture: '"Nobody here bothers on Fridays."'
    explanation: They are the rule, the steps and the real habit.
    hints:
      - Separate the rule, the steps and the real habit.
      - One gives steps in order.
      - One says what really happens.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Sort these policies.
    groups:
      Operational: [Stock ordering, Quality checks, Cash handling]
      People: [Sickness absence, Flexible working, Annual leave]
    explanation: One group covers the work, and the other covers staff.
    hints:
      - Separate the rule, the steps and the real habit.
      - Would HR own it?
      - HR deals with staff matters.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A form asks for the same details twice, and staff have begun to skip it. What do you do?
    options:
      - Keep using it, and ask its owner to change it
      - Let them skip it, as long as nobody else finds out: A secret shortcut may lose something that matters.
      - Assume that it is fine, since the rule is written: paper-is-practice
      - Make your own form: Shifts would then work differently.
    explanation: Improve a procedure openly.
    hints:
      - Separate the rule, the steps and the real habit.
      - Who can change the form for everyone?
      - What should happen until then?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which two actions teach the team that safety rules do not matter?
    text: '[Val crosses the yard in trainers.] She explains the rule on safety boots. [She praises a driver who saved time by skipping his checks.] She orders boots for a new starter.'
    misconception: paper-is-practice
    explanation: People learn from what a leader does and praises.
    hints:
      - Separate the rule, the steps and the real habit.
      - Look past what she says.
      - Find what she does and what she rewards.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each rule for adults to its amount.
    pairs:
      - Break in a shift of over 6 hours: 20 minutes
      - Rest between working days: 11 hours
      - Average weekly limit: 48 hours
      - Paid holiday each year: 5.6 weeks
    explanation: These are the usual legal rules.
    hints:
      - Recall the rules on safety, rest and pay.
      - Order them from short to long.
      - A break is the shortest.
  - id: q6
    type: gaps
    difficulty: 2
    prompt: Leo, who is 30, finishes at 10 pm. Tomorrow he works for 8 hours. Use the usual rules.
    text: His earliest start is [9 am|6 am|7 am|11 am]. His break must be at least [20|10|45|60] minutes.
    explanation: Eleven hours after 10 pm is 9 am.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count on the hours of daily rest.
      - Two of those hours take you to midnight.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which count as working time for the minimum wage? Choose all that apply.
    options:
      - Cashing up after closing
      - The usual journey from home: Ordinary travel to work does not count.
      - A required briefing before opening
      - Required training
    explanation: If the employer requires the work, the time counts.
    hints:
      - Recall the rules on safety, rest and pay.
      - Ask whether the person is doing what the employer requires.
      - It need not be during opening hours.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A machine's guard breaks on your busiest day. The operator offers to carry on carefully. What do you do?
    options:
      - Let her finish today's orders first: busy-excuses
      - Ask her to sign that she accepts the risk: A signature does not remove the duty.
      - Stop the machine and report it
      - Run it yourself: It is just as unsafe for you.
    explanation: Unsafe work stops, whatever the deadline.
    hints:
      - Recall the rules on safety, rest and pay.
      - Does her offer remove the danger?
      - The employer's duty stays the same.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A rule and its reason is a [policy]. The steps to follow are a [procedure].
    bank: [culture, strategy]
    explanation: The procedure carries out the policy.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What shapes a team's culture most? Choose all that apply.
    options:
      - The length of the handbook: paper-is-practice
      - What gets ignored
      - What the leader does
      - What gets praised
    explanation: Culture is learned from behaviour.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker asks about leave to care for her father. You do not know the rule. What do you do?
    options:
      - Tell her what your last employer allowed: Policies differ.
      - Check the current policy, or ask HR
      - Refuse, to be safe: She may have a legal right.
      - Agree in secret, as a favour: That is unfair to others, and leaves no record.
    explanation: Use the policy, so that everyone is treated consistently.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Keeping to laws and rules is [compliance]. Reporting wrongdoing in the public interest is [whistleblowing].
    bank: [culture, misconduct]
    explanation: The law protects people who report.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: These staff are adults. Which line of the rota breaks the usual rules?
    text: Ann works a 5-hour morning shift with no break. Cat has 12 hours of rest between two shifts. Dee works 40 hours this week. [Bob works 8 hours with a 10-minute break.]
    explanation: Over 6 hours needs a break of 20 minutes.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Sort these requests by a leader.
    groups:
      Lawful: [Asking for volunteers for paid overtime, Requiring paid safety training]
      Not lawful:
        - Forcing someone to opt out of the 48-hour limit
        - Cutting shifts because someone reported a danger
    explanation: An opt-out must be free, and people who report are protected.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Why do organisations have procedures? Choose all that apply.
    options:
      - To treat people fairly
      - To stop all improvement: Procedures can be changed openly.
      - To get the same result on each shift
      - So that leaders need not check: paper-is-practice
      - To keep work safe
    explanation: They make good practice repeatable.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: s2
    type: order
    difficulty: 2
    prompt: Staff keep skipping a step. Put your response in order.
    items:
      - Ask why they skip it
      - Propose a fix to the procedure's owner
      - Brief the team on the approved version
      - Check that it is followed
    explanation: Find the cause, and then change it openly.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: s3
    type: match
    difficulty: 3
    prompt: Match each event to the policy that you would open.
    pairs:
      - A worker rings in ill: Absence
      - A worker asks to change her hours for good: Flexible working
      - A till is £20 short: Cash handling
      - A batch is the wrong size: Quality checks
    explanation: Know where to look before you answer.
    hints:
      - Separate the rule, the steps and the real habit.
      - Think about what the team learns from the leader.
      - Follow the current procedure, and get it changed openly if it fails.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Type the usual legal figures for adults.
    text: A shift of over 6 hours needs a break of [20] minutes. Rest between days is [11] hours. The average weekly limit is [48] hours.
    explanation: They come from the Working Time Regulations.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True':
        - Part-time staff get paid holiday
        - Under-18s have stricter limits on hours
        - Workers have safety duties too
      'False': [Required training is not working time, Safety rules pause at busy times]
    misconception: busy-excuses
    explanation: Legal duties apply to all staff, on every day.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Staff on the minimum wage clean up unpaid for 20 minutes each night. One reports it. What should you do? Choose all that apply.
    options:
      - Make sure that she is not punished
      - Raise it with your manager or payroll
      - Record the real hours
      - Call it voluntary teamwork: Required work must be paid.
      - Give her fewer shifts: That punishes her for raising a legal right.
    explanation: The unpaid time takes them below the minimum wage.
    hints:
      - Recall the rules on safety, rest and pay.
      - Count the hours with care.
      - Being busy does not change a legal duty.
