label: Manage performance
summary: Agree measurable objectives, review them regularly, and find the cause when work falls short.
related:
  - feedback
  - fair-procedures
  - budgets-measures
  - delegation
builds: [set-targets, manage-performance]
glossary:
  - word: Objective
    meaning: A result that someone agrees to achieve.
  - word: SMART
    meaning: Specific, measurable, achievable, relevant and time-bound.
  - word: Performance gap
    meaning: The difference between the standard and the actual work.
  - word: Capability
    meaning: Whether a person can do the work.
  - word: Conduct
    meaning: How a person chooses to behave.
  - word: Appraisal
    meaning: A planned review of a person's work and development.
  - word: PIP
    meaning: Performance improvement plan. It sets out what must improve, the support and the date.
misconceptions:
  - id: gap-is-laziness
    name: Poor results mean poor effort
    repair: Check the standard, the tools, the time and the person's skill before you blame effort.
  - id: speed-only
    name: A target for speed is enough
    repair: A speed target alone can damage quality. Pair it with a quality standard.
lessons:
  - id: set-objectives
    title: Agree clear objectives
    askedAs: targets, goals
    blocks:
      - type: explanation
        heading: Make success checkable
        text: |-
          An **objective** states a result that supports the team's goal. A common version of **SMART** says it should be:

          - **Specific:** it names one result.
          - **Measurable:** you can check it.
          - **Achievable:** the person has the means and enough control.
          - **Relevant:** it serves the team's goal.
          - **Time-bound:** it has a date.

          Agree it together, and review it in regular one-to-one meetings.

          Clear, challenging goals usually raise performance, but SMART wording cannot tell you whether a goal is wise. A speed target alone can damage quality, so pair it with a quality standard. For new, complex work, set a **learning goal** before an output target.
        plain:
          - An objective states a result that supports the team's goal.
          - SMART means specific, measurable, achievable, relevant and time-bound.
          - Achievable means the person has the means and enough control.
          - Agree the objective together. Review it in regular one-to-one meetings.
          - Clear, challenging goals usually help. But a SMART goal can still be unwise.
          - Pair a speed target with a quality standard.
          - For new, complex work, set a learning goal first.
        anotherWay: '"Get fitter" is a wish. "Run five kilometres without stopping by 1 June" is an objective. The test is simple: on that date, could two people look at the evidence and agree whether it had been done?'
      - type: diagram
        diagram:
          kind: steps
          title: From company aim to one person
          steps:
            - label: Organisation
              detail: Keep more customers
            - label: Team
              detail: Answer 90% of emails within a day
            - label: Person
              detail: Clear the returns inbox by 3 pm daily
        caption: A relevant objective can be traced back to the organisation's aim.
      - type: example
        heading: Better than "be quicker"
        situation: Moira leads a lettings team in Aberdeen. Tenants wait too long for repairs. She meets Jamal, who books them.
        steps:
          - 'They find the starting point: 60% of repairs are booked within one day.'
          - They agree on 85% by 31 March. Jamal controls booking, but not how quickly plumbers arrive.
          - 'They add a quality standard: no more than two bookings a month with wrong details.'
        result: Both of them can now check progress at each one-to-one.
      - type: task
        heading: Make it SMART
        instruction: Rewrite "learn more about leadership" as an objective for yourself.
        lookFor:
          - It has a result that someone else could check.
          - It has a date.
          - It is within your control.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
          - q5
      - type: recap
        points:
          - An objective needs a result, a measure and a date.
          - Pair speed with quality.
          - Use learning goals for new, complex work.
  - id: performance-gaps
    title: When work falls short
    askedAs: lazy, always late, poor performance
    blocks:
      - type: explanation
        heading: Find the cause first
        text: |-
          A **performance gap** is the difference between the agreed standard and the actual work. Show the evidence, ask about the cause, agree a plan and review it.

          Check your own part first. Was the standard clear? Did they have the tools and time? If many people share the same gap, suspect the process.

          Then separate two causes.

          - **Capability:** they cannot yet do it. Give training, support and reasonable time.
          - **Conduct:** they can, but choose not to. State the standard and what will happen if it continues.

          Ask whether health or disability plays a part. Write down the target, the support and the review date.
        plain:
          - A performance gap is the difference between the agreed standard and the actual work.
          - Show the evidence. Ask about the cause. Agree a plan. Review it.
          - Check that the standard, tools and time were right. If many people have the gap, suspect the process.
          - Capability means they cannot yet do it. Give training, support and time.
          - Conduct means they choose not to. State the standard and what will happen if it continues.
          - Ask whether health or disability plays a part.
          - Write down the target, the support and the review date.
        anotherWay: When a lamp does not light, you do not throw it away. You check the socket, then the bulb, then the switch. If every lamp in the house is off, you check the supply. The same poor result can have very different causes.
      - type: diagram
        diagram:
          kind: comparison
          title: Three causes, three responses
          columns:
            - heading: Process
              tone: neutral
              points:
                - Many people have the gap
                - Fix tools, time or instructions
            - heading: Capability
              tone: cool
              points:
                - Tries but cannot yet
                - Train and allow time
            - heading: Conduct
              tone: caution
              points:
                - Can but chooses not to
                - State standard and consequence
        caption: A warning does not teach a skill, and training does not mend a broken tool.
      - type: example
        heading: Slow invoices
        situation: The agreed standard in a Stoke accounts office is 40 invoices a day. Peter averages 28. Everyone else meets it.
        steps:
          - His leader, Salma, shows him four weeks of figures and asks what makes it hard.
          - He has no health problem. He missed the training on importing invoices, so he types each one.
          - 'They write a plan: training on Monday, 40 a day within a month, and a review every Friday.'
        result: This was capability. A warning would not have taught him the missing skill.
      - type: question
        questionIds:
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Check the process before you blame the person.
          - Capability is "cannot yet". Conduct is "chooses not to".
          - Record the target, the support and the review date.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each SMART word to the question that it asks.
    pairs:
      - left: Measurable
        right: How will we check it?
      - left: Achievable
        right: Does the person have the means?
      - left: Relevant
        right: Does it serve the team's goal?
      - left: Time-bound
        right: When is it due?
    explanation: Each word is one test of a well-written objective.
    hints:
      - Put each word into everyday language.
      - Start with the one about a date.
      - Relevant means connected to the wider goal.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which objective is both measurable and time-bound?
    options:
      - text: Do your very best to pack every order well
        feedback: This has no measure and no date.
      - text: Cut packing errors to 2% as soon as possible
        feedback: '"As soon as possible" is not a date.'
      - text: Take much more care with packing by 30 June
        feedback: '"More care" cannot be measured.'
      - text: Cut packing errors from 5% to 2% by 30 June
        right: true
    explanation: It gives a figure to check and a date to check it.
    hints:
      - Two things are needed.
      - Look for a number and a date.
      - Only one has both.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: 'A receptionist is given this objective: "Raise the whole hotel''s profit by 10% by December." What is its main weakness?'
    options:
      - text: It is unrelated to the hotel's aims
        feedback: Profit is one of the hotel's aims.
      - text: It depends mostly on other people
        right: true
      - text: It has no date for completion
        feedback: It is due by December.
      - text: It has no figure that can be checked
        feedback: A 10% rise can be checked.
    explanation: An objective is achievable only if the person has enough control over the result.
    hints:
      - Test it against each SMART word.
      - Ask what decides a hotel's profit.
      - Most of that is outside her job.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Advisers must now finish calls within four minutes. They meet the target, but more customers ring back with the same problem. What is the best change?
    options:
      - text: Cut it to three minutes to clear the extra calls
        feedback: Shorter calls would leave even more problems unsolved.
        misconception: speed-only
      - text: Add a measure of problems solved first time
        right: true
      - text: Offer a bonus for meeting the four minutes
        feedback: This increases the pressure that causes the problem.
        misconception: speed-only
      - text: Replace the target with "do your best"
        feedback: A vague goal gives no clear standard.
    explanation: A speed target alone can damage quality. Pair it with a quality measure.
    hints:
      - What does the target leave out?
      - Think about why customers ring again.
      - Quality needs measuring too.
  - id: q5
    type: chooseOne
    difficulty: 3
    prompt: Rhys starts next week on complex insurance claims, which are new to him. Which first objective fits best?
    options:
      - text: Learn three claim types and pass a check by 1 May
        right: true
      - text: Close as many claims as the experts by 1 May
        feedback: An output target comes too early for new, complex work.
      - text: Settle in at whatever pace feels comfortable
        feedback: This sounds kind, but it gives him nothing to aim for.
      - text: Close each claim within 20 minutes from day one
        feedback: A speed target would make him rush before he has learned.
    explanation: For new, complex work, begin with a learning goal that can still be checked.
    hints:
      - The work is new and difficult.
      - Decide between learning and output.
      - Choose a learning goal with a date.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: What does a capability problem mean?
    options:
      - text: The leader has never explained the standard
        feedback: That is the leader's own gap.
      - text: The person cannot yet meet the standard
        right: true
      - text: The equipment stops anyone meeting the standard
        feedback: That is a problem with the process.
      - text: The person chooses to ignore the standard
        feedback: That is a conduct problem.
    explanation: Capability is about being able. Conduct is about choice.
    hints:
      - Think about the word "capable".
      - Separate ability from choice.
      - The person may be trying hard.
  - id: q7
    type: order
    difficulty: 1
    prompt: Put the steps for handling a performance gap in order.
    items:
      - Show the evidence of the gap
      - Ask about the cause
      - Agree a written plan
      - Review progress
    explanation: The evidence starts the conversation, and the cause decides the plan.
    hints:
      - Start with facts.
      - A plan depends on knowing why.
      - Reviewing comes last.
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in a written improvement plan? Choose all that apply.
    options:
      - text: A description of the person's character
        feedback: The plan is about work, not personality.
      - text: A ranking against named colleagues
        feedback: The comparison is with the agreed standard.
      - text: The support to be given
        right: true
      - text: The date of the review
        right: true
      - text: The standard to be reached
        right: true
    explanation: A plan records the target, the support and the review date.
    hints:
      - Think about what both people need to check later.
      - Keep what helps the work to improve.
      - Leave out personality and other people.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: After a software update, seven of eight experienced clerks begin missing their target. What should their leader do first?
    options:
      - text: Remind them of the consequences of missing it
        feedback: Nothing suggests that they are choosing to be slow.
        misconception: gap-is-laziness
      - text: Examine how the update has changed their work
        right: true
      - text: Lower the target to protect their morale
        feedback: This hides the gap before its cause is known.
      - text: Start an improvement plan for each clerk
        feedback: This treats one shared cause as seven personal problems.
    explanation: When many people share a new gap, suspect the process.
    hints:
      - Count how many are affected.
      - Ask what happened at the same time.
      - They all use the same tool.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: If someone cannot yet do the work, it is a matter of [capability]. If they choose not to, it is [conduct].
    bank: [capacity, conflict]
    explanation: The two need different responses.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which objective is SMART?
    text: Try much harder to give every customer an excellent experience. Be the best team ever. Reduce errors soon. [Cut wrong orders from 10 a week to 5 by 31 March.]
    explanation: It has one result, a measure and a date.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these causes of a gap.
    groups:
      Capability: [Has not mastered the software, Needs more practice]
      Conduct: [Skips a check that he can do, Ignores an agreed rule]
      The leader's part: [The standard was never stated, The tools are broken]
    explanation: Check your own part first.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: All eight packers miss a new target. What do you examine first?
    options:
      - Each packer's attitude to work: gap-is-laziness
      - Who should be given a warning: You do not know the cause yet.
      - The target and the process
      - Who is the slowest of them all: All eight have the same gap.
    explanation: A gap that everyone shares points to the process.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: '"Answer more emails." What does this objective lack? Choose all that apply.'
    options:
      - A quality standard
      - A penalty: An objective does not need a threat.
      - A number to reach
      - A date
    explanation: It cannot be checked, and it could reward poor replies.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Calls have got shorter since a new target began, but more customers ring back. What is the best change?
    options:
      - Make the target for call length tighter: speed-only
      - Warn the staff with most repeat calls: The target is causing this.
      - Stop measuring: You still need to know how it is going.
      - Add a measure of problems solved
    explanation: Pair speed with quality.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In SMART, what makes an objective relevant?
    options:
      - text: It can be checked with a figure
        feedback: That makes it measurable.
      - text: It has a clear finishing date
        feedback: That makes it time-bound.
      - text: It is within the person's control
        feedback: That helps to make it achievable.
      - text: It supports the team's goal
        right: true
    explanation: A relevant objective connects one person's work to a wider goal.
    hints:
      - Match each choice to a SMART word.
      - Set aside dates, figures and means.
      - Ask why the objective matters.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Vic is trained, well, and has time to fill in the vehicle log. He says that he skips it because it is boring. What response fits?
    options:
      - text: Allow him three months to build the skill
        feedback: Time to learn is for capability problems.
      - text: Book him on the training course again
        feedback: He already knows how.
      - text: State the standard and the consequence
        right: true
      - text: Give the log to a more willing driver
        feedback: This rewards his choice and burdens someone else.
    explanation: He can do it but chooses not to, so this is conduct.
    hints:
      - Is it "cannot" or "will not"?
      - Check skill, health and time.
      - Nothing is stopping him.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Room attendants have a target of 14 rooms a shift. Which second measure best guards against rushing?
    options:
      - text: Share of rooms passing inspection
        right: true
      - text: Average minutes spent on each room
        feedback: This is another measure of speed.
      - text: Number of rooms finished by midday
        feedback: This adds more pressure to rush.
      - text: Total rooms cleaned in each month
        feedback: This measures quantity again.
    explanation: A speed target should be paired with a quality standard.
    hints:
      - What does rushing damage?
      - Set aside measures of speed or quantity.
      - Look for a check on how clean the rooms are.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader is unhappy that Nell's reports arrive on Wednesdays. He wants them on Mondays, but finds that he has never said so. What should he do?
    options:
      - text: Offer her training in time management
        feedback: There is no evidence that she lacks a skill.
      - text: Agree the Monday deadline with her now
        right: true
      - text: Say nothing, since the fault was his own
        feedback: The work is still needed on Mondays.
      - text: Record it as a first conduct problem
        feedback: She cannot choose to break a standard that she was never told.
    explanation: There is no performance gap until there is a clear standard.
    hints:
      - Check the leader's own part.
      - Ask what Nell knew.
      - The standard must come first.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each faulty objective to what it lacks.
    pairs:
      - '"Sell 20 plans."': A date
      - '"Be friendlier by June."': A measure
      - '"Stop all rain delays by May."': Control over the result
    explanation: An objective must be timed, measurable and achievable.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: A worker misses a standard. What do you check before you treat it as conduct? Choose all that apply.
    options:
      - Whether they were trained
      - Whether they had the tools and time
      - Whether the standard was clear
      - Whether colleagues like them: That is not evidence.
      - Whether health plays a part
    explanation: Rule out other causes first.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
  - id: s7
    type: gaps
    difficulty: 3
    prompt: Ria is starting complex work that is new to her. Tom can do his checks, but skips them.
    text: Give Ria [a learning goal|an output target|a warning] first. Tom's gap is one of [conduct|capability|process], so [state the standard|retrain him|lower the target].
    explanation: Fit the response to the cause.
    hints:
      - Ask how you would check the result.
      - Look for the cause before the cure.
      - Separate "cannot yet" from "chooses not to", and check your own part.
