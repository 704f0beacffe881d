label: Log and prioritise tickets
summary: Record each problem clearly, decide what comes first and pass it on when you need to.
builds: [support-users, prioritise, keep-records]
related: [helping-users, troubleshooting]
glossary:
  - word: Service desk
    meaning: The team that people contact for IT help. It is also called a help desk.
  - word: Ticket
    meaning: The record of one problem or request.
  - word: Incident
    meaning: Something that has stopped working properly.
  - word: Service request
    meaning: A routine request for something, such as new software.
  - word: Knowledge base
    meaning: A library of written fixes and guides.
  - word: SLA
    meaning: Service level agreement. The agreed times for responding to and fixing problems.
  - word: Escalate
    meaning: To pass a ticket to someone with more skill or authority.
  - word: ITIL
    meaning: A widely used set of good practices for managing IT services.
misconceptions:
  - id: no-ticket
    name: A quick fix needs no ticket
    repair: Log every job. Tickets show repeated faults, and tell the next person what was done.
  - id: loudest-first
    name: The loudest or most senior person comes first
    repair: 'Priority comes from impact and urgency: how much work is stopped, and how soon it matters.'
  - id: escalate-fail
    name: Escalating means that I failed
    repair: Passing a ticket on in time, with good notes, is part of the job.
lessons:
  - id: tickets
    title: Write a useful ticket
    askedAs: log a call, what to write, incident or request
    blocks:
      - type: explanation
        heading: If it is not written down, it is lost
        text: |-
          A **service desk** is where people ask for IT help. Each job gets a **ticket**. An **incident** is something that has stopped working. A **service request** asks for something routine, such as a new mouse.

          Write so that someone else could take over. Record **who** it is, **which device**, **what happens** and **when it began**. Copy any error exactly. Add each thing that you try, and its result. Keep to facts, and never record a password.

          Search the **knowledge base**, which holds written fixes. Check that the guide is for the right version, and read it all before you start. Close the ticket when the user confirms the fix.
        plain:
          - Each job gets a ticket.
          - An incident is a fault. A service request asks for something routine.
          - Record who, which device, what happens and when it began.
          - Write what you tried, and the result. Never write a password.
          - The knowledge base holds written fixes. Check the version before you follow one.
          - Close the ticket when the user confirms the fix.
        anotherWay: A ticket is like a patient's chart in hospital. Staff change shifts, but the chart stays. Anyone can read what is wrong and what has been tried, so the patient does not have to repeat it.
      - type: diagram
        diagram:
          kind: document
          title: A good ticket
          style: form
          heading: Incident 2041
          boxes:
            - User | Asha Rao, Accounts, extension 214
            - Device | Laptop LT-042
            - Problem | Payroll app shows "Cannot reach server"
            - Began | 09:10 today. Nobody else is affected.
            - Tried | Restarted the laptop. Same error.
        caption: Another technician could carry on from this without ringing Asha.
      - type: example
        heading: From vague to useful
        situation: A caller tells Jamie, "My computer is broken."
        steps:
          - Jamie asks for her name and the label on the device.
          - He asks, "What do you see?" The screen says "No signal".
          - He asks when it began. Her desk was moved this morning.
          - He finds the guide for that message. She pushes a loose cable back in.
        result: She confirms that it works. Jamie records the cause and the fix, and closes the ticket.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Log every job.
          - Record facts, exact errors and what you tried.
          - Confirm the fix before you close.
  - id: priority
    title: What comes first
    askedAs: priority, urgent, pass it on, second line, which ticket first
    blocks:
      - type: explanation
        heading: Impact and urgency
        text: |-
          You cannot do everything at once. **Impact** is how much work is affected. **Urgency** is how soon it matters. Together they give the **priority**. A possible security attack is always urgent.

          A **service level agreement**, or **SLA**, sets target times for each priority. The **response time** is for first contact. The **resolution time** is for the fix.

          **First line** support takes calls and fixes common problems. **Second line** and **third line** have deeper skills. **Escalate** a ticket to them if you lack the skill or permission, or may miss the target. Include your notes, and tell the user what happens next.
        plain:
          - Impact is how much work is affected. Urgency is how soon it matters.
          - Together they give the priority.
          - An SLA sets target times to respond and to fix.
          - First line fixes common problems. Second and third line take harder ones.
          - Escalate if you lack the skill, permission or time.
          - Include your notes, and tell the user.
        anotherWay: In a hospital emergency department, people are not seen in the order that they arrive. A nurse checks how serious each case is. A service desk does the same with tickets.
      - type: diagram
        diagram:
          kind: table
          title: One firm's SLA
          rows:
            - Priority | Example | Respond in | Fix in
            - High | A whole site cannot work | 15 minutes | 4 hours
            - Medium | One person cannot work | 1 hour | 1 day
            - Low | A nuisance, but work goes on | 4 hours | 5 days
        caption: Each employer sets its own targets.
      - type: example
        heading: Three tickets at nine o'clock
        situation: A director wants a nicer keyboard. One clerk's laptop will not start. All the tills in a shop are down.
        steps:
          - The tills stop a whole shop from trading now. That is high priority.
          - The laptop stops one person. That is medium.
          - The director can still work. That is low.
        result: Priya escalates the tills at once, then rings the clerk. She tells the director when to expect the keyboard.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Priority comes from impact and urgency.
          - An SLA sets the target times.
          - Escalate early, with notes.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one an incident or a service request?
    groups:
      Incident: [The printer has jammed, Email will not open]
      Service request: [Set up a new starter, Order a second screen]
    explanation: An incident is a fault. A request asks for something routine.
    hints: [Ask whether something has broken., An incident interrupts work., A request asks for something new.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which ticket note is the most useful?
    options:
      - The computer is not working, and I tried a few things.: It does not say which computer, or what was tried.
      - PC-17 shows "Disk full". A restart did not help.
      - This user has broken it again.: That is blame, not a fact about the fault.
      - Some kind of error.: Copy the exact words.
    explanation: It names the device, the exact error and what was tried.
    hints:
      - Imagine taking over this job.
      - You need to know the device and the error.
      - You also want to avoid repeating work.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence must not be in a ticket?
    text: Ben cannot sign in on laptop LT-09. It began at about 08:30 this morning. He has checked that Caps Lock is off. [His password is GreenFoxTable.]
    explanation: Many people can read tickets. Never record a password.
    hints: [Many staff can read a ticket., Most of these facts help with the fault., One is a secret.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You fix the same scanner in two minutes, most mornings. Why log it each time?
    options:
      - There is no need, as it is so quick: no-ticket
      - So that the user can be blamed for it: Tickets are for facts.
      - The pattern shows a deeper fault
      - To make the queue look longer: The record has a real use.
    explanation: Twenty tickets for one scanner show that it needs a proper repair.
    hints:
      - Think what a manager sees in a month of tickets.
      - One ticket says little.
      - Many tickets for one device say more.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Impact: How much work is affected
      - Urgency: How soon it matters
      - SLA: Agreed target times
      - Escalate: Pass to a higher level
    explanation: These words are used on every service desk.
    hints: [An escalator takes you up., The A in SLA is for agreement., Urgent things cannot wait.]
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these tickets in order, from the highest priority.
    items:
      - Nobody in the call centre can take calls
      - One designer cannot work at all
      - A manager's spare screen flickers
    misconception: loudest-first
    explanation: The more work that is stopped, the higher the priority.
    hints: [Ignore job titles., Count the people who cannot work., One person can still work normally.]
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A fix needs a permission that you do not have. What do you do?
    options:
      - Borrow a senior colleague's login: Never use another person's account.
      - Keep trying until the target passes: escalate-fail
      - Close the ticket: The user still has the problem.
      - Escalate it with your notes
    explanation: Pass it to someone who is allowed to do it, and tell the user.
    hints:
      - More effort will not give you permission.
      - Someone else has it.
      - They will need to know what you found.
  - id: q8
    type: time
    difficulty: 3
    prompt: A ticket is logged at 09:40. The SLA says to respond in 15 minutes and fix in 4 hours, both from when it is logged. By when must it be fixed?
    answer: '13:40'
    mistakes:
      - 09:55: That is the response target.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Choose the target
          - label: Count on
      steps: [Pick the time that is allowed for the fix., Add it to the time that the ticket was logged.]
    explanation: Four hours after 09:40 is 13:40.
    hints: [There are two targets., You need the one for the fix., Count on four hours.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The record of one job is a [ticket|target|line]. Written fixes are kept in the [knowledge base|SLA|queue].
    explanation: Tickets record jobs. The knowledge base records solutions.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: When should you close a ticket?
    options:
      - When the user confirms the fix
      - As soon as you have thought of a fix: It may not work.
      - When the target time is about to pass: That hides an unsolved problem.
      - When you escalate it: It stays open for the next team.
    explanation: Only the user can confirm that they can work again.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: One person reports each of these. Which is the most urgent?
    options:
      - A director is angry about his wallpaper: loudest-first
      - Payroll will not run, and wages are due at noon
      - A trainer needs a cable next week: That can wait.
      - A clerk's mouse squeaks: She can still work.
    explanation: One person's fault can have a close deadline and a wide effect.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What should you do before you follow a knowledge base guide? Choose all that apply.
    options:
      - Check that it is for the right version
      - Read all of it
      - Close the ticket: The fault is not fixed yet.
    explanation: A guide for another version can make things worse.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: z5
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Response time: How soon you make contact
      - Resolution time: How soon it is fixed
      - First line: The team that takes the call
    explanation: An SLA usually sets both times.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is an opinion that should be removed from the ticket?
    text: The screen went blank at 10:15. [The user is hopeless with computers.] The power light is on. A second cable made no difference.
    explanation: Keep to facts. The user may read the ticket.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these tickets.
    groups:
      Incident: [Wi-Fi keeps dropping, A laptop will not charge, An app crashes]
      Service request: [Install a drawing app, Provide a headset]
    explanation: Incidents are faults. Requests are for something new.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: s2
    type: order
    difficulty: 1
    prompt: Put the life of a ticket in order.
    items: [Log the details, Set its priority, Work on the fix, Confirm with the user, Close it]
    explanation: The user confirms the fix before it is closed.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in a ticket? Choose all that apply.
    options:
      - What has been tried
      - Your opinion of the user: Keep to facts.
      - The user's password: Never record a password.
      - The device's label
      - The exact error
    explanation: Write what the next technician needs.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: s4
    type: match
    difficulty: 2
    prompt: Match each ticket to its priority.
    pairs:
      - The whole warehouse cannot send orders: High
      - One worker cannot sign in: Medium
      - One key sticks a little: Low
    explanation: Priority follows impact and urgency.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: Which are good reasons to escalate? Choose all that apply.
    options:
      - The target is likely to be missed
      - The job is dull: That is not a reason.
      - You lack the permission
      - It needs a specialist's skill
      - You have not yet asked what is wrong: Gather the facts first.
    explanation: Escalate for skill, permission or time.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two actions were wrong?
    text: Kit logged the call. [He put it first because the caller shouted.] He searched the knowledge base for a known fix. He noted what he tried. [He escalated it without telling the user.]
    explanation: Priority is not about who shouts, and users need to know what is happening.
    hints:
      - Think what the next technician would need.
      - Ask how many people are affected, and how soon it matters.
      - Keep the record and the user up to date.
