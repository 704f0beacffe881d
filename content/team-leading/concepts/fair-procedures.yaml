label: Follow fair procedures
summary: Play your part in disciplinary and grievance cases in line with the Acas Code.
related:
  - equality
  - objectives
  - conflict
lessons:
  - id: discipline
    title: Fair discipline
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
      - text: Give a warning, as it is his first offence
        feedback: This also decides without hearing him, and theft can justify dismissal.
      - text: Investigate and hear him before deciding
        right: true
      - text: Dismiss today, as theft is gross misconduct
        feedback: Gross misconduct still needs a fair process.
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
