label: Prioritise and plan
summary: Sort work by urgency and importance, and build a plan that fits the hours and the order of tasks.
related:
  - delegation
  - budgets-measures
  - problem-solving
builds: [prioritise, manage-time]
glossary:
  - word: Urgent
    meaning: Needing attention soon.
  - word: Important
    meaning: Affecting safety, legal duties or the team's goals.
  - word: Capacity
    meaning: The hours that are really available for work.
  - word: Critical path
    meaning: The longest chain of tasks that depend on each other.
misconceptions:
  - id: urgent-is-important
    name: Whatever is urgent is important
    repair: Urgent is about time. Important is about results. Test each one separately.
  - id: speed-any-task
    name: Speeding up any task finishes the job sooner
    repair: Only the critical path sets the finish. Other tasks have time to spare.
lessons:
  - id: priorities
    title: Decide what comes first
    askedAs: too much to do, prioritise, time
    blocks:
      - type: explanation
        heading: Urgent is not the same as important
        text: |-
          A task is **urgent** if it needs attention soon. It is **important** if it affects safety, legal duties or the team's goals. The **Eisenhower matrix** uses these two tests.

          - Urgent and important: **do** it now.
          - Important but not urgent: **schedule** it.
          - Urgent but less important: **delegate** it.
          - Neither: **drop** it.

          Scheduled work, such as training and maintenance, prevents later emergencies. Protect the time for it.

          The matrix cannot rank two important tasks, or create more hours. Compare what happens if each one waits, and put safety first. If both cannot be done, tell your manager early and recommend which should move.
        plain:
          - Urgent means it needs attention soon. Important means it affects safety, legal duties or team goals.
          - The Eisenhower matrix sorts tasks by these two tests. Do urgent, important tasks now.
          - Schedule important tasks that are not urgent. They prevent later emergencies.
          - Delegate urgent tasks that are less important. Drop tasks that are neither.
          - The matrix cannot rank two important tasks. Compare what happens if each waits. Safety comes first.
          - If both cannot be done, tell your manager early. Recommend which should move.
        anotherWay: 'A ringing phone is urgent, but it may be only a sales call. A dental check is important, but it never rings. If you only respond to things that ring, you miss the check, and one day you have toothache: urgent and important together.'
      - type: diagram
        diagram:
          kind: comparison
          title: Four kinds of task
          columns:
            - heading: Do
              tone: danger
              points:
                - Urgent and important
                - A blocked fire exit
            - heading: Schedule
              tone: good
              points:
                - Important, not urgent
                - Staff training
            - heading: Delegate
              tone: cool
              points:
                - Urgent, less important
                - Booking today's taxi
            - heading: Drop
              tone: neutral
              points:
                - Neither
                - A report that nobody uses
        caption: Time spent on scheduled work reduces the number of emergencies.
      - type: example
        heading: Monday at eight
        situation: Tomasz leads a bakery team in Bolton. Four things are waiting for him.
        steps:
          - Oil has spilled by the ovens. He deals with it now.
          - A courier needs a signature. He asks Jen to go.
          - Mixer training is due next month. He books it for next Thursday.
          - A chart that nobody reads needs updating. He agrees with his manager to stop it.
        result: Only one of the four needed Tomasz at once.
      - type: task
        heading: Sort your own list
        instruction: Write down five things that you need to do this week. Mark each as do, schedule, delegate or drop.
        lookFor:
          - You judged urgency and importance separately.
          - Each scheduled task has a day and a time.
          - You did not mark everything as urgent.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Test urgency and importance separately.
          - Protect time for important work that is not urgent.
          - Raise a clash early, with a recommendation.
  - id: make-a-plan
    title: Build a plan that fits
    askedAs: rota, deadline, short staffed
    blocks:
      - type: explanation
        heading: Hours, order and risk
        text: |-
          Start with the result, list the tasks, estimate their times, then give each an owner and a date. People usually underestimate, so use **records of similar work**.

          Check your **capacity**: the hours available after breaks, meetings and leave.

          Some tasks cannot start until others finish. The longest chain of these is the **critical path**. It sets the earliest finish, so any delay on it delays the whole job. Other tasks can run alongside it. Making those faster does not make the job finish sooner.

          Finally, ask what could go wrong. Rate each risk by **likelihood and impact**, and prepare a backup for the biggest.
        plain:
          - Start with the result. List the tasks and estimate their times. Give each an owner and a date.
          - People usually guess too low. Use records of similar work.
          - Capacity is the hours left after breaks, meetings and leave.
          - The critical path is the longest chain of tasks that must follow each other. It sets the earliest finish.
          - A delay on that path delays the whole job. Speeding up other tasks does not help.
          - Rate each risk by how likely it is and how much harm it would do. Prepare a backup for the biggest.
        anotherWay: Think of a roast dinner. You heat the oven, roast the chicken and let it rest, in that order. The peas cook while that happens. Faster peas will not make dinner earlier, but a late oven makes everything late. The chicken is your critical path.
      - type: diagram
        diagram:
          kind: barModel
          title: Refitting a shop, in days
          bars:
            - label: Critical path
              parts:
                - size: 2
                  label: Clear 2
                  tone: caution
                - size: 3
                  label: Paint 3
                  tone: caution
                - size: 2
                  label: Stock 2
                  tone: caution
            - label: Alongside
              parts:
                - size: 4
                  label: Print signs 4
                  tone: cool
                - size: 3
                  label: Spare 3
                  tone: neutral
        caption: The refit takes 7 days. The signs could be 3 days late without delaying it.
      - type: example
        heading: Will the stock count fit?
        situation: Isla leads four people in an Inverness store. Last year's stock count took 30 hours of work. Her manager hopes to finish it in one day.
        steps:
          - Each person is in for 8 hours, with 1 hour of breaks and briefings. That leaves 7 hours.
          - Capacity is 4 × 7 = 28 hours.
          - The work needs 30 hours, so she needs 30 − 28 = 2 more hours.
        result: Isla asks for extra help a week ahead, before the shortage becomes a problem.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Estimate from records, and count only the hours that are available.
          - The longest chain sets the finish.
          - Rate risks by likelihood and impact.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each kind of task to the action in the Eisenhower matrix.
    pairs:
      - left: Urgent and important
        right: Do it now
      - left: Important, not urgent
        right: Schedule it
      - left: Urgent, less important
        right: Delegate it
      - left: Neither urgent nor important
        right: Drop it
    explanation: Importance decides whether it needs you. Urgency decides when.
    hints:
      - Start with the two extremes.
      - Important tasks need your own time, now or later.
      - If it is important and can wait, give it a date.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What makes a task important, rather than just urgent?
    options:
      - text: The effect that it has on safety or goals
        right: true
      - text: The number of reminders about it
        feedback: Reminders show pressure, not importance.
      - text: The closeness of its deadline
        feedback: That makes it urgent.
      - text: The length of time that it takes
        feedback: A long task can still matter very little.
    explanation: Importance is about consequences. Urgency is about time.
    hints:
      - One test is about time and one is not.
      - Ask what would happen if it were never done.
      - Look for consequences.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Only one person can run the payroll, and she leaves in three months. How should her leader treat training a replacement?
    options:
      - text: Stop all other work and do it today
        feedback: It is important, but it is not yet urgent.
      - text: Leave it until her final week at work
        feedback: This turns it into an emergency.
      - text: Book dates for it and protect them
        right: true
      - text: Fit it in whenever a quiet day comes
        feedback: Without a date, urgent work will keep replacing it.
    explanation: Important work that is not urgent should be scheduled.
    hints:
      - Apply both tests.
      - It matters a lot, but there is time.
      - It needs a place in the diary.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: On Monday, a leader sees that two important jobs are due on Friday. There are only enough hours for one. What should she do?
    options:
      - text: Tell her manager now and propose which to move
        right: true
      - text: Do half of each so that neither is neglected
        feedback: Both jobs would then be late.
      - text: Do the job for whoever has sent most reminders
        feedback: Reminders do not show which delay does more harm.
      - text: Shield her manager from it unless Friday goes badly
        feedback: By Friday, nobody can do anything about it.
    explanation: Compare the consequences, then raise the clash early with a recommendation.
    hints:
      - Can the matrix solve this?
      - Think about who needs to know, and when.
      - On Monday there is still time to change a deadline.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which two things are used to rate a risk in a plan?
    options:
      - text: How recently it was mentioned
        feedback: A recent mention does not make a risk bigger.
      - text: How much harm it would do
        right: true
      - text: How senior the person raising it is
        feedback: The size of a risk does not depend on who noticed it.
      - text: How likely it is to happen
        right: true
    explanation: Risks are rated by likelihood and impact.
    hints:
      - Think about the event itself.
      - Ask what makes one risk bigger than another.
      - One is about chance and one is about damage.
  - id: q6
    type: number
    difficulty: 2
    prompt: Five people are each at work for 8 hours. Each spends 2 hours on breaks and meetings. How many hours of capacity does the team have?
    answer: 30
    unit: hours
    sum: 5 * (8 - 2)
    mistakes:
      - value: 40
        feedback: That includes the breaks and meetings.
      - value: 38
        feedback: Take 2 hours from each person, not from the whole team.
    scaffold:
      diagram:
        kind: barModel
        title: One person's day
        bars:
          - label: 8 hours
            parts:
              - size: 6
                label: Available ?
                tone: good
              - size: 2
                label: 2 hours
                tone: neutral
      steps:
        - Take the breaks and meetings from one person's day.
        - Multiply by the number of people.
    explanation: Each person has 8 − 2 = 6 hours available. 5 × 6 = 30 hours.
    hints:
      - Not every hour is available.
      - Work out one person's hours first.
      - Multiply 6 hours by 5 people.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: The last three deep cleans took 11, 12 and 13 hours. Nothing has changed, but the team feels sure that it can do the next in 8. What should the plan be based on?
    options:
      - text: The times that the job has really taken
        right: true
      - text: A time halfway between 8 and 12 hours
        feedback: This mixes good evidence with a hopeful guess.
      - text: The time that the customer would like
        feedback: A wish does not change how long the work takes.
      - text: The team's figure, to show trust
        feedback: People usually underestimate, however sincere they are.
    explanation: Records of similar work are a better guide than hopeful estimates.
    hints:
      - Recall the usual error in estimates.
      - Ask which figure is evidence.
      - Nothing has changed since the last three.
  - id: q8
    type: number
    difficulty: 3
    prompt: An office move has four tasks. Packing takes 2 days, then transport takes 1 day, then unpacking takes 3 days. Updating the website takes 4 days, and someone else can do it from the start. What is the shortest time for the whole move?
    answer: 6
    unit: days
    sum: 2 + 1 + 3
    mistakes:
      - value: 10
        feedback: The website can be updated alongside the other tasks.
      - value: 4
        feedback: That is the longest single task. Look for the longest chain.
    scaffold:
      diagram:
        kind: barModel
        title: Two lines of work, in days
        bars:
          - label: The move
            parts:
              - size: 2
                label: '2'
                tone: caution
              - size: 1
                label: '1'
                tone: caution
              - size: 3
                label: '3'
                tone: caution
          - label: Website
            parts:
              - size: 4
                label: '4'
                tone: cool
      steps:
        - Add the tasks that must follow each other.
        - Compare that with the task that runs alongside.
        - Take the longer time.
    explanation: The critical path is 2 + 1 + 3 = 6 days. The website's 4 days fit alongside it.
    hints:
      - Some work can happen at the same time.
      - Find the longest chain of dependent tasks.
      - Add packing, transport and unpacking only.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A stand must be designed, built and then painted, which takes nine days. Leaflets take three days, alongside. The client wants everything a day sooner. Where will extra help work?
    options:
      - text: On producing the leaflets
        feedback: The leaflets are not on the critical path.
      - text: On whichever task is least popular
        feedback: Popularity has no effect on the finish date.
      - text: On any task, as all count equally
        feedback: Only tasks on the critical path set the finish.
        misconception: speed-any-task
      - text: On building the stand
        right: true
    explanation: Only shortening the critical path makes the job finish sooner.
    hints:
      - What sets the finish date?
      - Find the longest chain.
      - Choose a task in the nine-day chain.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: If a task is important but not urgent, [schedule] it. If it is urgent but less important, [delegate] it.
    bank: [drop, hide]
    explanation: Planned work prevents later emergencies.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: z2
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the steps of planning in order.
    items: [State the result, List the tasks, Estimate their times, Give each an owner and a date]
    explanation: Begin with what must be achieved.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: z3
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each task to the action.
    pairs:
      - A leak beside a socket: Do it now
      - Training that is due in two months: Schedule it
      - A routine parcel to sign for now: Delegate it
      - A report that nobody reads: Drop it
    misconception: urgent-is-important
    explanation: Test urgency and importance separately.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What do you take off paid hours to find capacity? Choose all that apply.
    options:
      - Time spent on the task itself: That is the capacity.
      - Breaks
      - Meetings
      - Leave
    explanation: Plan with the hours that are really free.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Painting takes 3 days, and then flooring takes 2. A sign takes 1 day, alongside them. What finishes the job sooner?
    options:
      - Making the sign faster: speed-any-task
      - Starting the sign earlier: speed-any-task
      - Nothing can: Shortening the longest chain can.
      - Faster painting
    explanation: Painting is on the critical path.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: Ordering takes 4 days. Fitting then takes 3 days. Training takes 5 days, alongside both. Type the numbers.
    text: The job takes [7] days. Training could run [2] days late without delaying it.
    explanation: The critical path is 4 + 3 = 7 days. Training has 7 − 5 = 2 days to spare.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is the critical path in a plan?
    options:
      - text: The set of tasks with the most danger
        feedback: It is about time, not safety.
      - text: The quickest group of tasks to finish
        feedback: The job is not done until the longest chain ends.
      - text: The longest chain of dependent tasks
        right: true
      - text: The list of the most expensive tasks
        feedback: It is about time, not cost.
    explanation: The longest chain of dependent tasks sets the earliest finish.
    hints:
      - It is about time.
      - Think about tasks that must follow each other.
      - It decides the finish date.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Four things reach a cinema team leader at once. Which should come first?
    options:
      - text: A supplier is waiting on the phone
        feedback: Someone else can take the call.
      - text: A delivery of boxes is blocking a fire exit
        right: true
      - text: A manager wants a sales figure soon
        feedback: This is urgent, but safety comes first.
      - text: An usher is upset about next month's rota
        feedback: This matters, but it can be scheduled.
    explanation: A present danger is both urgent and important.
    hints:
      - Compare what happens if each waits.
      - Look for the worst possible result.
      - Safety comes first.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A leader is planning an outdoor event. Which risk most needs a backup plan?
    options:
      - text: Very unlikely, and would stop the event
        feedback: The impact is the same, but it is far less likely.
      - text: Unlikely, and would cause a short delay
        feedback: Both the likelihood and the impact are low.
      - text: Likely, and would barely be noticed
        feedback: The impact is too small to come first.
      - text: Likely, and would stop the event
        right: true
    explanation: The biggest risks are high in both likelihood and impact.
    hints:
      - Use two tests.
      - Compare chance, then harm.
      - Look for one that is high on both.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A team keeps cancelling machine servicing to deal with breakdowns. Breakdowns are becoming more frequent. What will help most over time?
    options:
      - text: Thanking the team for handling emergencies
        feedback: Thanks does not reduce the emergencies.
      - text: Servicing only when there is a quiet week
        feedback: With more breakdowns, a quiet week will not come.
      - text: Setting dates for servicing and keeping to them
        right: true
      - text: Responding to each breakdown more quickly
        feedback: Faster repairs do not prevent the next breakdown.
    explanation: Servicing is important but not urgent. Protecting it prevents emergencies.
    hints:
      - Why are breakdowns increasing?
      - Place servicing in the matrix.
      - It needs protected time.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Is each task important?
    groups:
      Important: [A legal safety check, Planning cover for the busy season]
      Less important: [A sales caller who wants an answer now, Changing the colour of a folder]
    misconception: urgent-is-important
    explanation: Being urgent does not make a task important.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Four people are each at work for 7 hours. Each has 1 hour of breaks and meetings. A job needs 30 hours. Type the numbers.
    text: Capacity is [24] hours, so the team is [6] hours short.
    explanation: 4 × 6 = 24, and 30 − 24 = 6.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
  - id: s7
    type: chooseSeveral
    difficulty: 3
    prompt: Two important jobs cannot both be finished today. What should you do? Choose all that apply.
    options:
      - Promise both: That hides the problem until it is too late.
      - Tell your manager early
      - Compare what happens if each waits
      - Do the one that was asked for most loudly: urgent-is-important
      - Put any safety matter first
    explanation: Judge by consequences, and warn people in time.
    hints:
      - Ask what happens if this waits.
      - Look for tasks that depend on others.
      - Safety comes first, and the longest chain sets the finish.
