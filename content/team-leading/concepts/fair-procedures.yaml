label: Follow fair procedures
summary: Play your part in disciplinary and grievance cases in line with the Acas Code.
related:
  - equality
  - objectives
  - conflict
builds: [staff-cases, employment-law]
glossary:
  - word: Acas Code
    meaning: The official guide to fair discipline and grievances.
  - word: Grievance
    meaning: A concern that an employee raises with their employer.
  - word: Gross misconduct
    meaning: Behaviour so serious that it can justify dismissal the first time.
  - word: Dismissal
    meaning: When an employer ends someone's job.
  - word: Redundancy
    meaning: Dismissal because the work is no longer needed.
  - word: Probation
    meaning: A trial period at the start of a job.
misconceptions:
  - id: obvious-needs-no-process
    name: An obvious case needs no process
    repair: However clear it seems, investigate and hear the person before anyone decides.
  - id: two-years
    name: Staff cannot claim unfair dismissal for two years
    repair: From 1 January 2027, the usual qualifying time is six months. Some reasons are unfair from the first day.
lessons:
  - id: discipline
    title: Fair discipline
    askedAs: warning, disciplinary, investigate
    blocks:
      - type: explanation
        heading: The Acas Code
        text: |-
          The **Acas Code** sets out fair handling of discipline and grievances in England, Scotland and Wales. Northern Ireland has its own rules and a Labour Relations Agency code.

          A private conversation often solves a minor problem. For formal action, **investigate**, explain the case **in writing**, hold a **meeting**, **decide**, and allow an **appeal**. Act promptly and consistently. Where possible, different people investigate, decide and hear the appeal.

          The usual outcomes are a written warning, a final written warning, then dismissal. **Gross misconduct**, such as theft, can justify dismissal for a first offence, but only after a fair process. Check your own authority with HR.
        plain:
          - The Acas Code covers discipline and grievances in England, Scotland and Wales.
          - Northern Ireland has its own rules and a Labour Relations Agency code.
          - A private conversation often solves a minor problem.
          - 'The formal steps are: investigate, write to the person, meet, decide and allow an appeal.'
          - Be prompt and consistent. If possible, different people investigate, decide and hear the appeal.
          - The usual outcomes are a written warning, a final written warning, then dismissal. Ask HR what you are allowed to do.
          - Gross misconduct, such as theft, can justify dismissal the first time. A fair process is still needed.
        anotherWay: Imagine that you were wrongly accused at work. You would want someone to check the facts, tell you the accusation and hear your answer before deciding. If they still got it wrong, you would want a different person to look again. The Code gives everyone those things.
      - type: diagram
        diagram:
          kind: steps
          title: A fair disciplinary process
          steps:
            - label: Investigate
              detail: Gather facts from all sides
            - label: Write
              detail: Give the allegation and evidence
            - label: Meet
              detail: Hear their answer
            - label: Decide
              detail: Confirm it in writing
            - label: Allow an appeal
              detail: Someone new, if possible
        caption: The decision comes after the meeting, however clear the case seems.
      - type: example
        heading: Missing cash
        situation: A till in a Preston shop is £80 short after Liam's shift. The team leader, Farah, is asked to investigate.
        steps:
          - She collects the till records and speaks to everyone who used it, including Liam.
          - She looks for evidence that clears him as well as evidence against him.
          - She finds an £80 refund that was paid correctly but not recorded. She reports this to her manager.
        result: Nothing was stolen. Acting on the first suspicion would have been unfair.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Investigate, write, meet, decide, allow an appeal.
          - Gross misconduct still needs a fair process.
          - Try a private conversation for a minor problem.
  - id: grievances
    title: Grievances and the right to a companion
    askedAs: complaint, bring someone, union
    blocks:
      - type: explanation
        heading: When a worker complains
        text: |-
          A **grievance** is a concern that an employee raises with their employer. If informal talks do not solve it, they put it in writing. The employer holds a meeting without unreasonable delay, investigates, replies in writing and allows an appeal. The manager who is complained about should not handle it.

          At a formal disciplinary or grievance hearing, workers have a right to a **companion**: a colleague or a trade union representative. The companion can put the case, but cannot answer questions for them.

          Tribunals can change compensation by **up to 25%** (50% in Northern Ireland) if either side unreasonably ignores the Code. Keep dated, factual, confidential notes.
        plain:
          - A grievance is a concern that an employee raises with their employer.
          - If informal talks fail, the employee puts it in writing.
          - The employer meets them promptly, investigates, replies in writing and allows an appeal. The manager who is complained about should not handle it.
          - At a formal disciplinary or grievance hearing, a worker has a right to bring a colleague or trade union representative.
          - This companion can put the case, but cannot answer questions for the worker.
          - A tribunal is a court for work disputes. It can change compensation by up to 25% if either side unreasonably ignores the Code. Under Northern Ireland's code, the limit is 50%.
          - Keep notes that are dated, factual and confidential.
        anotherWay: 'A grievance is discipline in the opposite direction. In discipline, the employer has a concern about the employee. In a grievance, the employee has a concern about work. Both use the same protections: writing, a meeting, a companion and an appeal.'
      - type: diagram
        diagram:
          kind: comparison
          title: The companion's role
          columns:
            - heading: Can
              tone: good
              points:
                - Put the worker's case
                - Sum up
                - Talk privately with the worker
            - heading: Cannot
              tone: danger
              points:
                - Answer questions for the worker
                - Stop the employer explaining
        caption: The worker chooses the companion from among colleagues or union representatives.
      - type: example
        heading: A complaint about you
        situation: Simon leads porters in a Newport hospital. Agnes hands him a letter saying that he shares overtime unfairly. He disagrees.
        steps:
          - He treats the letter as a formal grievance, although it does not use that word.
          - It is about him, so he passes it to his manager that day.
          - He supplies the overtime records, and treats Agnes exactly as before.
        result: Another manager hears the case, with Agnes's union representative present.
      - type: task
        heading: Write a factual note
        instruction: Invent a short conversation in which a worker complains about a rota. Write a note of three lines that the worker could fairly read.
        lookFor:
          - It has a date and says who was there.
          - It records what was said, with no opinion of the person.
          - It says what will happen next.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Deal with a grievance promptly, and never judge one about yourself.
          - A companion is a colleague or a union representative.
          - Ignoring the Acas Code can change compensation by up to 25%.
  - id: dismissal
    title: Dismissal and the law in 2027
    askedAs: sack, fire, unfair
    blocks:
      - type: explanation
        heading: A fair reason and a fair process
        text: |-
          A fair dismissal needs a **fair reason** and a **fair process**. A team leader rarely decides it, but your records will be evidence.

          Five reasons can be fair: conduct, capability, redundancy, a legal ban on doing the job, or some other substantial reason.

          The **Employment Rights Act 2025** changed the law in England, Scotland and Wales on 1 January 2027. Employees can now claim unfair dismissal after **six months**. It used to be two years.

          The Act also removed the upper limit on compensation for lost earnings.

          Some reasons are **automatically unfair from the first day**. They include pregnancy, whistleblowing and asking for a legal right, such as the minimum wage. Discrimination is also unlawful from the start.

          **Probation** does not remove these rights. Raise concerns early, give support and keep notes.

          Never threaten dismissal to force a change in pay or hours. Ask HR first.
        plain:
          - To dismiss someone is to end their job. The employer needs a fair reason and fair steps. Your notes will be evidence.
          - Five reasons can be fair. Conduct is behaviour. Capability is being able to do the job. Redundancy means that the job is no longer needed. The others are a legal ban, or another strong reason.
          - Since 1 January 2027, an employee can claim unfair dismissal after six months in the job. Before, it was two years. This covers England, Scotland and Wales.
          - The Employment Rights Act 2025 made that change. It also removed the limit on the money that can be awarded for lost pay.
          - Some reasons are always unfair, from the first day. Examples are pregnancy, whistleblowing and asking for a legal right. Discrimination is against the law from the first day too.
          - People on probation have these rights. Tell them about problems early. Help them, and keep notes.
          - Never threaten to dismiss someone to make them accept different pay or hours. Ask HR first.
        anotherWay: Think of two locks on one door. One is the reason, and the other is the process. The employer needs both keys. A good reason with no hearing does not open it. Nor does a perfect hearing with a bad reason.
      - type: diagram
        diagram:
          kind: comparison
          title: When protection begins
          columns:
            - heading: From the first day
              tone: cool
              points: [Discrimination, Dismissal for pregnancy, Dismissal for whistleblowing]
            - heading: After six months
              tone: good
              points: [Ordinary unfair dismissal]
        caption: A longer probation in the contract does not change these times.
      - type: example
        heading: A slow start
        situation: Owen's new clerk makes many errors in her first month. Her probation lasts five months.
        steps:
          - Owen shows her the errors in week four, and asks about causes, including health.
          - They agree training and a target, and he writes it down.
          - They review it every two weeks, and he keeps HR informed.
        result: She reaches the standard in month three. If she had not, the employer would have had fair evidence.
      - type: question
        questionIds: [q11, q12, q13, q14]
      - type: recap
        points:
          - Dismissal needs a fair reason and a fair process.
          - From January 2027, the usual qualifying time is six months.
          - Some reasons are unfair from the first day.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps of a formal disciplinary process in order.
    items:
      - Investigate the facts
      - Explain the case in writing
      - Hold a meeting
      - Decide the outcome
      - Allow an appeal
    explanation: The person must know the case and be heard before any decision.
    hints:
      - Facts come first.
      - The person needs to prepare before the meeting.
      - An appeal can only follow a decision.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Where does the Acas Code on discipline and grievances apply?
    options:
      - text: All four nations of the UK
        feedback: Northern Ireland has its own code.
      - text: England, Scotland and Wales
        right: true
      - text: England and Wales only
        feedback: It applies in Scotland too.
      - text: England and Northern Ireland only
        feedback: It covers Scotland and Wales, but not Northern Ireland.
    explanation: The Code covers Great Britain. Northern Ireland has a Labour Relations Agency code.
    hints:
      - One nation has a different body.
      - Recall where the Labour Relations Agency works.
      - Leave out only Northern Ireland.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A reliable worker has been ten minutes late twice this month. Nobody has spoken to her about it. What should her leader do first?
    options:
      - text: Talk to her informally in private
        right: true
      - text: Invite her to a disciplinary meeting
        feedback: A minor first problem can usually be solved informally.
      - text: Give her a first written warning
        feedback: A formal warning needs a formal process, and this is minor.
      - text: Keep a secret record until there is more
        feedback: Problems should be raised promptly.
    explanation: A prompt, private conversation often solves a minor problem.
    hints:
      - How serious is this?
      - Ask what has been tried so far.
      - Start with the least formal step that deals with it.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A camera seems to show a worker stealing stock. The manager wants to dismiss him today, with no meeting. What is the right advice?
    options:
      - text: Dismiss today, but offer him an appeal
        feedback: An appeal does not replace the earlier steps.
        misconception: obvious-needs-no-process
      - text: Give a warning, as it is his first offence
        feedback: This also decides without hearing him, and theft can justify dismissal.
      - text: Investigate and hear him before deciding
        right: true
      - text: Dismiss today, as theft is gross misconduct
        feedback: Gross misconduct still needs a fair process.
        misconception: obvious-needs-no-process
    explanation: Even strong evidence of gross misconduct must go through a fair process.
    hints:
      - Does the seriousness change the steps?
      - Look at which choices decide the outcome already.
      - He has not yet had a chance to answer.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Whom does a worker have a legal right to bring to a formal disciplinary hearing? Choose all that apply.
    options:
      - text: A trade union representative
        right: true
      - text: A solicitor from outside
        feedback: An employer may allow this, but there is no general right to it.
      - text: A colleague
        right: true
      - text: A relative from outside
        feedback: An employer may allow this, but there is no general right to it.
    explanation: The right covers a fellow worker or a trade union representative. An employer can allow others, for example as a disability adjustment.
    hints:
      - The legal list is short.
      - Think of people connected with the workplace.
      - Lawyers and family are not on the list.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: At a disciplinary hearing, the manager asks Joe where he was at 3 pm. His companion starts to answer for him. Which statement is correct?
    options:
      - text: The companion must stay silent throughout
        feedback: A companion can speak to put the case and sum up.
      - text: The manager can ask Joe to answer himself
        right: true
      - text: The manager can now choose another companion
        feedback: The worker chooses the companion.
      - text: The companion has a right to answer for Joe
        feedback: A companion can put the case, but has no right to answer questions.
    explanation: A companion can speak for the worker's case, but has no right to answer questions for them.
    hints:
      - A companion's role has one main limit.
      - Separate putting a case from giving answers.
      - The question was put to Joe.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which entries belong in a leader's note of a complaint? Choose all that apply.
    options:
      - text: '"4 May: Ali said that he had missed two breaks."'
        right: true
      - text: '"Ali is the type who likes to complain."'
        feedback: This is an opinion of the person, not a fact.
      - text: '"He is probably just trying to get more pay."'
        feedback: This guesses at a motive.
      - text: '"We agreed that I would check the rota by 6 May."'
        right: true
    explanation: Notes should be dated and factual.
    hints:
      - Imagine Ali reading the note.
      - Separate facts from opinions.
      - Keep what was said and agreed.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A team leader receives a written grievance about her own behaviour. She is sure that it is a misunderstanding. What should she do?
    options:
      - text: Hear it herself, with an open mind
        feedback: Nobody can fairly judge a complaint about themselves.
      - text: Pass it promptly to another manager
        right: true
      - text: Kindly ask the worker to withdraw it
        feedback: This puts pressure on the worker, however kindly it is done.
      - text: Hold it for a month while feelings settle
        feedback: A grievance must be handled without unreasonable delay.
    explanation: The manager who is complained about should not handle the grievance.
    hints:
      - Who is the complaint about?
      - Think about fairness and delay.
      - Someone else must deal with it.
  - id: q9
    type: number
    difficulty: 3
    prompt: A tribunal in England awards a dismissed employee £8,000 for lost earnings. The employer unreasonably ignored the Acas Code, so the tribunal adds the largest increase allowed. What does this award become?
    answer: 10000
    unit: £
    sum: 8000 + 8000 * 25 / 100
    mistakes:
      - value: 2000
        feedback: That is the increase alone. Add it to the award.
      - value: 6000
        feedback: The employer was at fault, so the award goes up.
    scaffold:
      diagram:
        kind: barModel
        title: The award and the increase
        bars:
          - label: Before
            parts:
              - size: 8000
                label: £8,000
                tone: cool
          - label: After
            parts:
              - size: 8000
                label: £8,000
                tone: cool
              - size: 2000
                label: '?'
                tone: caution
      steps:
        - Recall the largest percentage that a tribunal can add.
        - Find that percentage of £8,000.
        - Add it to £8,000.
    explanation: The largest increase is 25%. £8,000 ÷ 4 = £2,000, and £8,000 + £2,000 = £10,000.
    hints:
      - Recall the limit on the change.
      - Find the increase, then add it.
      - 25% is one quarter. Add a quarter of £8,000.
  - id: q11
    type: gaps
    difficulty: 1
    prompt: Complete the law from 1 January 2027.
    text: An employee can usually claim unfair dismissal after [six months|two years|one year]. The employer needs a fair reason and a fair [process|profit|reference].
    misconception: two-years
    explanation: The qualifying time fell from two years to six months.
    hints:
      - Think about both the reason and the process.
      - The time became much shorter.
      - Think of the two locks.
  - id: q12
    type: sort
    difficulty: 2
    prompt: Sort these reasons for dismissal.
    groups:
      Can be fair: [Theft, Still unable to do the job after support, The work has ended]
      Automatically unfair: [Being pregnant, Whistleblowing, Asking for the minimum wage]
    explanation: The fair ones are conduct, capability and redundancy.
    hints:
      - Think about both the reason and the process.
      - Recall the five fair reasons.
      - Nobody may be dismissed for using a legal right.
  - id: q13
    type: chooseOne
    difficulty: 2
    prompt: It is March 2027. Kai has worked for eight months of a twelve-month probation. Can he claim unfair dismissal?
    options:
      - No, he is still in his probation period: Probation does not remove legal rights.
      - No, he needs two years' service: two-years
      - Only if he is in a union: Membership makes no difference.
      - Yes, he has over six months' service
    explanation: The law counts service, whatever the contract calls it.
    hints:
      - Think about both the reason and the process.
      - Compare his service with the qualifying time.
      - Can a contract change that time?
  - id: q14
    type: tap
    difficulty: 3
    prompt: Which two things that this manager says are wrong?
    text: '[She has been here a week, so we can dismiss her for being pregnant.] [He admitted it, so we need no meeting.] We should keep notes of each review. We should ask HR first.'
    misconception: obvious-needs-no-process
    explanation: Pregnancy is protected from the first day, and a fair process is still needed.
    hints:
      - Think about both the reason and the process.
      - Some rights need no service.
      - A clear case still needs a process.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the usual outcomes for repeated misconduct in order.
    items: [An informal talk, A written warning, A final written warning, Dismissal]
    explanation: Each step gives a chance to improve.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: What has a companion a right to do at a hearing?
    groups:
      Has a right to:
        - Put the worker's case
        - Sum up
        - Talk privately with the worker
      Has no right to: [Answer questions for the worker, Decide the outcome]
    explanation: The companion supports. The worker answers.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A concern raised by an employee is [a grievance]. Asking for a decision to be looked at again is [an appeal].
    bank: [a warning, an investigation]
    explanation: Both are part of the Acas Code.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which claims need no minimum service? Choose all that apply.
    options:
      - Dismissal for pregnancy
      - Dismissal for whistleblowing
      - Race discrimination
      - Ordinary unfair dismissal: That needs six months.
    explanation: These protections begin on the first day.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which step made this process unfair?
    text: Pat gathered statements from both sides. She sent Lee the evidence. [She signed his dismissal letter before the meeting.] Lee brought a colleague.
    explanation: The decision must come after the hearing.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: In 2027, a worker with 14 months' service is dismissed for lateness, with no warning or meeting. Which is true?
    options:
      - He can claim, and the process looks unfair
      - He cannot claim until he has served two years: two-years
      - It is fair, because the clock records are clear: obvious-needs-no-process
      - It is a redundancy: The work is still needed.
    explanation: Conduct can be a fair reason, but a fair process is needed too.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is a grievance?
    options:
      - text: An offence that justifies dismissal
        feedback: That describes gross misconduct.
      - text: A concern that an employee raises
        right: true
      - text: A warning that an employer gives
        feedback: A warning is a disciplinary outcome.
      - text: A claim that a tribunal has upheld
        feedback: A grievance is raised inside the workplace.
    explanation: A grievance is a concern or complaint that an employee takes to their employer.
    hints:
      - Think about who starts it.
      - It goes in the opposite direction from discipline.
      - It comes from the worker.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: In a large firm, Ms Cole investigated a case and Mr Diaz gave the warning. The worker appeals. Who should hear the appeal?
    options:
      - text: Mr Diaz, who can explain his reasons
        feedback: He would be judging his own decision.
      - text: Ms Cole, who knows the evidence best
        feedback: She has already been involved.
      - text: A manager who has had no part in the case
        right: true
      - text: A colleague whom the worker chooses
        feedback: The worker chooses a companion, not the person who decides.
    explanation: Where possible, an appeal is heard by someone who has not been involved.
    hints:
      - What is an appeal for?
      - Ask who could look at it without a prior view.
      - Two managers have already played a part.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A worker is called, without notice, into a formal disciplinary meeting. She first hears the allegation there. Which step was missed?
    options:
      - text: Offering her an appeal before the meeting began
        feedback: An appeal follows a decision.
      - text: Preparing the outcome letter in advance
        feedback: The outcome must not be decided before the meeting.
      - text: Telling her team about the allegation first
        feedback: Disciplinary matters are confidential.
      - text: Explaining the case in writing beforehand
        right: true
    explanation: She needs the allegation and evidence in writing, so that she can prepare.
    hints:
      - List the steps in order.
      - Find what comes just before the meeting.
      - She had no chance to prepare.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Two workers with similar records break the same rule in the same way. The popular one gets an informal reminder. The other gets a final warning after a prompt hearing. Which principle was broken?
    options:
      - text: Keeping matters confidential
        feedback: Nothing says that information was shared.
      - text: Acting without delay
        feedback: The hearing was prompt.
      - text: Acting consistently
        right: true
      - text: Meeting before deciding
        feedback: A hearing was held before the warning.
    explanation: Similar cases should be treated in a similar way, unless there is a relevant difference.
    hints:
      - Compare the two cases.
      - Look for a good reason for the difference.
      - Popularity is not a good reason.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each case to its reason for dismissal.
    pairs:
      - A worker falsifies expenses: Conduct
      - A worker cannot reach the standard after training: Capability
      - A branch closes: Redundancy
      - A driver loses his licence: A legal ban
    explanation: Each can be fair, after a fair process.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the law in England in 2027.
    text: Ordinary unfair dismissal needs [6|12|24|3] months' service. Ignoring the Acas Code can change compensation by up to [25|10|50|75] per cent.
    explanation: The first figure changed on 1 January 2027.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: s7
    type: chooseSeveral
    difficulty: 3
    prompt: A worker is accused of gross misconduct. What must still happen? Choose all that apply.
    options:
      - A vote by the team: The matter is confidential.
      - A meeting, with a right to a companion
      - An investigation
      - A chance to appeal
      - The case is given in writing
    misconception: obvious-needs-no-process
    explanation: Serious cases need every step.
    hints:
      - Think about both the reason and the process.
      - Ask whether the person knew the case and was heard.
      - Fairness means facts first, a hearing, and someone impartial.
  - id: s8
    type: match
    difficulty: 2
    prompt: Match each situation to the fair next step.
    pairs:
      - A good worker makes one small slip: Have a private conversation
      - Money is missing, and nobody knows why: Find out the facts
      - An investigation shows a case to answer: Send the case in writing
      - A worker says that a warning was unfair: Arrange an appeal
    explanation: Small problems start with a talk. Formal action goes from the facts to a written case, a meeting, a decision and an appeal.
    hints:
      - Ask how far each case has got.
      - Not every problem needs formal action.
      - Facts come before a case is put to anyone.
