label: Link your role to the strategy
summary: Know what a team leader answers for, and turn the organisation's aims into the team's work.
builds: [lead-team, strategy]
related: [objectives, delegation]
glossary:
  - word: Mission
    meaning: Why an organisation exists.
  - word: Strategy
    meaning: Its long-term plan for achieving its mission.
  - word: Operational plan
    meaning: Who does what, day by day, to carry out the strategy.
  - word: Escalate
    meaning: Pass a matter to someone with more authority.
  - word: Accountable
    meaning: Having to answer for a result.
misconceptions:
  - id: best-worker
    name: A team leader should do the most tasks
    repair: Your job is to get results through the team. If you do all the tasks, nobody plans, checks or supports.
  - id: escalating-is-failing
    name: Asking a manager means that I have failed
    repair: Some decisions are outside your authority. Raise them early, with the facts and a suggestion.
  - id: strategy-not-mine
    name: Strategy is only for senior managers
    repair: Senior managers choose the strategy. It happens only through what teams do each day.
lessons:
  - id: your-role
    title: What a team leader is for
    askedAs: new leader, promoted over friends, leader or manager
    blocks:
      - type: explanation
        heading: Results through other people
        text: |-
          A team leader is the first level of management. You get results **through the team**.

          You plan the day's work, support people, check standards and pass information up and down.

          You are **accountable** to your manager for the team's results. That includes work that you did not do yourself.

          Your **authority** has limits, such as how much you may spend. Find them in your job description, and agree them with your manager.

          **Escalate** a matter when it is beyond those limits, or is a serious risk to safety, the law or a key deadline.

          When you escalate, give the facts, what you have done and what you suggest.
        plain:
          - A team leader is the first level of manager. Your job is to help the team to do its work.
          - You plan the day, support people and check the work. You pass news between the team and your manager.
          - You are accountable. This means that you must explain the team's results, even for work that others did.
          - Your authority is what you are allowed to decide. Check your job description, and agree it with your manager.
          - To escalate is to pass a problem to your manager. Do this if you are not allowed to decide it.
          - Also escalate a serious risk to safety, the law or an important deadline.
          - Tell your manager the facts, what you have done and what you suggest.
        anotherWay: A conductor does not play every instrument. She sets the pace, listens and helps each player to come in on time. If she sat down to play the violin, nobody would be doing her job.
      - type: diagram
        diagram:
          kind: steps
          title: Who decides what
          steps:
            - label: Senior leaders
              detail: The direction, over years
            - label: Managers
              detail: Budgets and plans, over months
            - label: Team leaders
              detail: People and tasks, over days and weeks
            - label: Team members
              detail: How to do each task well
        caption: Plans travel down. Facts about what is really happening must travel up.
      - type: example
        heading: The broken dishwasher
        situation: Joy leads a canteen team. She may spend up to £200. A repair will cost £650.
        steps:
          - She moves one person to washing by hand. That is her decision to make.
          - The repair is above her limit, so she rings her manager.
          - She gives the price and the cost of waiting, and suggests a repair today.
        result: Her manager agrees in two minutes, because Joy brought the facts.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - You get results through the team, and answer for them.
          - Know the limits of your authority.
          - Escalate early, with a suggestion.
  - id: strategy
    title: From strategy to today's work
    askedAs: vision, big picture
    blocks:
      - type: explanation
        heading: A line from the top to the task
        text: |-
          An organisation's **mission** says why it exists. Its **values** say how people should behave.

          Its **strategy** is the long-term plan. Its **objectives** are the results that will show progress.

          An **operational plan** turns those into tasks, people and dates. This is where you work.

          For each objective, ask, "What does my team do that changes this?" Set a team target for that.

          Tell people how their task helps. They can then make good choices when you are not there.

          When the strategy changes, review your targets. Tell your manager if a target works against it.
        plain:
          - A mission says why an organisation exists. Values say how its people should behave.
          - A strategy is its plan for the next few years. Objectives are the results that show if the plan is working.
          - An operational plan says who does each task, and when. Team leaders use this plan.
          - For each objective, find the work in your team that affects it. Set a target for that work.
          - Tell people how their task helps. Then they can decide well without you.
          - If the strategy changes, check your targets. Tell your manager if a target no longer helps.
        anotherWay: Think of a family that wants to visit relatives abroad. That is the mission. Saving for a year is the strategy. £2,400 by December is the objective. Packed lunches this week are the operational plan. Without the lunches, nobody flies.
      - type: diagram
        diagram:
          kind: steps
          title: One line through a bus company
          steps:
            - label: Mission
              detail: Connect our towns
            - label: Strategy
              detail: Win passengers by being reliable
            - label: Objective
              detail: 95% of buses on time by December
            - label: Team target
              detail: Every bus checked by 5:30 am
        caption: Each step serves the one above it.
      - type: example
        heading: Cleaners and waiting times
        situation: A hospital aims to cut the time that patients wait for a bed. Marta leads the cleaners.
        steps:
          - She asks what her team changes. A bed cannot be used until it is clean.
          - They agree to start each empty bed within 15 minutes, with no drop in hygiene scores.
          - She explains that each clean bed takes a patient off a trolley.
        result: The team now cleans empty beds before offices, without being told.
      - type: task
        heading: Draw your own line
        instruction: Choose an organisation that you know. Write its purpose, one aim and one daily task that helps.
        lookFor: [The task really affects the aim., You could explain the link in one sentence.]
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Mission leads to strategy, objectives and daily plans.
          - Set team targets that serve an objective.
          - Explain the link to the team.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are usually part of a team leader's role? Choose all that apply.
    options:
      - Checking standards
      - Planning the day's work
      - Doing every hard task personally: best-worker
      - Passing the team's concerns upwards
      - Setting the firm's five-year direction: Senior leaders do that.
    explanation: A team leader organises, supports and checks.
    hints:
      - Think about what only the leader can do.
      - Think in days and weeks.
      - The results come through other people.
  - id: q2
    type: sort
    difficulty: 2
    prompt: You may arrange shifts and spend up to £100. Sort these matters.
    groups:
      Decide yourself:
        - Swapping two breaks
        - Buying £30 of gloves
      Escalate:
        - A £900 repair
        - A request for a pay rise
        - Signs of fraud
    explanation: Escalate what is beyond your limits, or a serious risk.
    hints:
      - Think about what only the leader can do.
      - Compare each with your two powers.
      - Legal risks always go up.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A key order will be late unless overtime is approved. You cannot approve it. What do you do?
    options:
      - Say nothing, and hope that the team catches up: escalating-is-failing
      - Approve it yourself, and explain it next week: That is outside your authority.
      - Tell your manager now, and suggest overtime
      - Stay all night alone: best-worker
    explanation: Early warning leaves your manager with choices.
    hints:
      - Think about what only the leader can do.
      - Who can make this decision?
      - When is the news most useful to them?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which sentence turns this report into a suggestion?
    text: The van failed its safety check this morning. I have moved the urgent parcels to the car. Forty parcels are still waiting. [A hired van at £80 would clear them today.]
    explanation: It gives the manager something to approve.
    hints:
      - Think about what only the leader can do.
      - Three sentences give facts or past actions.
      - Find the one about what could happen next.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these in order, from the widest to the most detailed.
    items:
      - Mission
      - Strategy
      - The organisation's objectives
      - Team targets
      - Today's tasks
    explanation: Each level serves the one before it.
    hints:
      - Follow the line from the purpose down to the task.
      - Begin with why the organisation exists.
      - Recall the bus company.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each objective to a team target that serves it.
    pairs:
      - Keep more customers: Solve most complaints in one call
      - Cut costs: Halve wasted materials
      - Have fewer injuries: Clear the walkways on every shift
    explanation: The target is the team's part of the objective.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what each target would change.
      - Start with safety.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A shop's new strategy is to be known for expert advice. Which team target fits?
    options:
      - All staff pass their product training by the end of May
      - Each sale takes under a minute: Rushing works against advice.
      - Keep the old targets, as strategy is for directors: strategy-not-mine
      - Use less till roll: That does not affect advice.
    explanation: Staff need knowledge to give expert advice.
    hints:
      - Follow the line from the purpose down to the task.
      - What would a customer notice?
      - Expert advice needs something from the staff.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: The strategy is now quality, but your team's bonus rewards only speed. What should you do? Choose all that apply.
    options:
      - Suggest a quality measure
      - Change the bonus yourself: That is outside a team leader's authority.
      - Ignore the strategy: strategy-not-mine
      - Tell your manager about the clash
    explanation: Raise the clash, and bring a suggestion.
    hints:
      - Follow the line from the purpose down to the task.
      - What will the team do while the bonus stays?
      - Recall how to escalate.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A team leader answers for the team's results. This is called [accountability|authority|strategy]. A matter that you may not decide should be [escalated|delegated|postponed].
    explanation: You answer for results, within agreed limits.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each decision to who usually makes it.
    pairs:
      - Opening in a new country: Senior leaders
      - A department's yearly budget: A manager
      - Who covers the desk today: A team leader
    explanation: Higher levels look further ahead.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A new leader packs more boxes than anyone. The rota is late and a trainee is stuck. What should change?
    options:
      - She should pack faster, to free some time at the end: best-worker
      - The trainee should learn alone: Support is part of her role.
      - Her manager should write the rota from now on: That is her job.
      - She should spend more time planning and supporting
    explanation: Nobody else is doing the leader's work.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: z4
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each word to the question that it answers.
    pairs:
      - Mission: Why do we exist?
      - Values: How do we behave?
      - Strategy: What is our long-term plan?
      - Operational plan: Who does what this week?
    explanation: They run from purpose to action.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: A hotel's objective is more repeat guests. Which team target serves it best?
    text: Use cheaper soap. [Fix room faults within an hour.] Hold a staff meeting every morning. Repaint the staff room by spring.
    explanation: Guests return when problems are put right.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Why tell a team how its work serves the strategy? Choose all that apply.
    options:
      - People can choose priorities by themselves
      - They will no longer need targets: Targets still show progress.
      - It passes your accountability to them: You still answer for results.
      - The work has more meaning
    explanation: People who know the reason make better choices.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What should you give your manager when you escalate? Choose all that apply.
    options:
      - The facts
      - What you have done
      - Someone to blame: That does not help the decision.
      - Only the good news: They need the true picture.
      - What you suggest
    explanation: Make the decision easy to take.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True':
        - You answer for work that your team did
        - Your authority has limits
        - Information should travel up too
      'False': [Escalating shows weakness, The leader should be the fastest worker]
    explanation: The role is to get results through others.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Ed may spend £150 and arrange cover. Which two actions were outside his authority?
    text: '[He ordered a £400 printer.] [He promised Al a pay rise.] He moved Sue to the front desk. He bought £20 of printer paper.'
    explanation: Both needed his manager's decision.
    hints:
      - Think about what only the leader can do.
      - Ask whether it is within the leader's limits.
      - Act on what is yours, and pass up the rest with facts.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Why an organisation exists is its [mission]. Its long-term plan is its [strategy]. The results that show progress are its [objectives].
    bank: [rota, policies]
    explanation: Daily plans come from these three.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
  - id: s5
    type: sort
    difficulty: 2
    prompt: A firm's objective is to halve late deliveries. Sort these team targets.
    groups:
      Serves it: [Load every van by 7 am, Check addresses the day before, Report van faults at once]
      Does not serve it: [Sell more gift wrap, Redesign the logo]
    explanation: Ask whether it changes lateness.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
  - id: s6
    type: order
    difficulty: 3
    prompt: Put a charity's statements in order, from mission to task.
    items:
      - Nobody in our city goes hungry
      - Reach more people through schools
      - Supply 30 schools by July
      - Pack 200 boxes today
    explanation: Each is a more detailed step towards the first.
    hints:
      - Follow the line from the purpose down to the task.
      - Ask what the organisation is trying to achieve.
      - A good team target changes one of the organisation's objectives.
