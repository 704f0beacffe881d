label: Run a project and its resources
summary: Define and track a small project, and make the best use of people, materials and money.
builds: [plan-projects, track-progress, plan-rotas]
requires: [planning]
related: [budgets-measures, stakeholders]
glossary:
  - word: Project
    meaning: One-off work with a start, an end and a result.
  - word: Scope
    meaning: What a project will and will not do.
  - word: Sponsor
    meaning: The person who approves a project and its money.
  - word: Milestone
    meaning: A key point that shows progress.
  - word: Gantt chart
    meaning: A chart that shows tasks as bars along a calendar.
  - word: Resources
    meaning: The people, time, equipment, materials and money that work needs.
misconceptions:
  - id: free-extras
    name: Small extras cost nothing
    repair: Each extra uses time or money. Work out the effect, and ask the sponsor before you agree.
  - id: cheapest-is-best
    name: The lowest price is the best value
    repair: Compare the whole cost, including how long it lasts and the time that it takes.
lessons:
  - id: tools
    title: Keep a project on track
    askedAs: behind schedule, scope creep
    blocks:
      - type: explanation
        heading: Four stages and four tools
        text: |-
          A **project** is one-off work with an end. You **define** it, **plan** it, **deliver** it, and then **close** it with a review.

          - A **brief** states the aim, budget, deadline and **scope**: what is in and what is out. The **sponsor** approves it.
          - A **Gantt chart** shows tasks along a calendar. **Milestones** mark the key points.
          - A **RACI chart** shows who is responsible, accountable, consulted and informed. Each task has one accountable person.
          - A **risk log** lists what might go wrong, with an action and an owner.

          Scope, time and cost are linked. If someone asks for more, show the sponsor the effect before you agree.
        plain:
          - A project is work that is done once and has an end. The stages are define, plan, deliver and close. You review it when you close it.
          - A brief gives the aim, budget, deadline and scope. The scope says which work is included and which is not.
          - The sponsor is the person who approves the brief and the money.
          - A Gantt chart shows the dates of each task. A milestone is an important point in the plan.
          - A RACI chart names four roles. Responsible people do the task. One accountable person is in charge of the result. Consulted people are asked. Informed people are told.
          - A risk log lists what might go wrong, what to do and who will do it.
          - More work needs more time or money. Tell the sponsor how much before you agree to it.
        anotherWay: You agree to paint one room in a weekend for £60. Then someone adds the hall, and then the stairs. You now need more days, more paint or a worse finish. Writing down "one room" at the start lets you have that talk.
      - type: diagram
        diagram:
          kind: table
          title: A simple Gantt chart
          rows:
            - Task | Week 1 | Week 2 | Week 3
            - Clear the room | Work | - | -
            - Fit shelves | - | Work | -
            - Print labels | Work | Work | -
            - Restock | - | - | Work
        caption: Read across to see when a task runs. Read down to see what happens together.
      - type: example
        heading: One more room
        situation: Abi has three weeks and £900 to refit a stockroom. In week two, a colleague asks her to do the office too.
        steps:
          - She checks the brief. The office is out of scope.
          - She works out that it adds one week and £350.
          - She gives the sponsor both choices.
        result: The sponsor saves the office for later. The stockroom opens on time.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Define, plan, deliver and close.
          - Each tool answers a different question.
          - More scope needs more time or money.
  - id: resources
    title: Make the most of resources
    askedAs: people, money, equipment
    blocks:
      - type: explanation
        heading: Match what you have to the work
        text: |-
          **Resources** are people, time, equipment, materials and money.

          Work out what the plan needs. Compare that with what you have, and then close the gap.

          Use past records to put people where the demand is. Check their skills, and leave some time spare for surprises.

          **Cut waste before you ask for more.** Look for waiting, redoing work, needless walking and too much stock.

          For a short gap, you can move work, borrow, hire or offer overtime. For a lasting gap, train, recruit or buy.

          Compare the **whole cost**, and not only the price. Track what you have ordered as well as what you have paid.
        plain:
          - Resources are people, time, equipment, materials and money.
          - List what the plan needs. Compare it with what you have. Then get what is missing.
          - Use past records to find the busy times. Put people with the right skills there. Keep some time spare.
          - Reduce waste before you ask for more. Waste includes waiting, doing work twice, extra walking and too much stock.
          - If the need is for a short time, move work, borrow, hire or offer overtime. If it will last, train, recruit or buy.
          - Compare what each choice will cost over all the time that you use it.
          - When you check your budget, count what you have ordered and what you have paid.
        anotherWay: If a bucket leaks, you can keep fetching more water, or you can mend the hole. Asking for more staff or money is fetching water. Look for the hole first.
      - type: diagram
        diagram:
          kind: chart
          title: Customers each hour
          style: bar
          unit: customers
          points:
            - label: 10 am
              value: 10
            - label: 11 am
              value: 15
            - label: Noon
              value: 45
            - label: 1 pm
              value: 50
            - label: 2 pm
              value: 15
        caption: The same staffing all day would leave people idle at ten and rushed at one.
      - type: example
        heading: The lunch queue
        situation: Femi's café has long queues at lunch. He thinks that he needs another worker.
        steps:
          - His records show that mornings are quiet.
          - He sees staff making sandwiches during the rush.
          - He moves that job to 10 am, which frees one person to serve at noon.
        result: The queue halves, at no extra cost.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points: [Compare what you need with what you have., Cut waste first., Judge by the whole cost.]
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the stages of a project in order.
    items: [Define it, Plan it, Deliver it, Close and review it]
    explanation: Agree what it is before you plan how.
    hints:
      - Recall the four stages and the four tools.
      - You need an aim before a plan.
      - The review looks back.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each question to the tool that answers it.
    pairs:
      - What is included?: The brief
      - When does each task run?: The Gantt chart
      - Who must be consulted?: The RACI chart
      - What might go wrong?: The risk log
    explanation: Each tool has one job.
    hints:
      - Recall the four stages and the four tools.
      - One tool is a calendar.
      - The C in RACI is a clue.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Halfway through a project, a colleague asks for "a few small extras". What do you do?
    options:
      - Add them, as each one is only small: free-extras
      - Add them, and quietly skip the testing: That trades away quality in secret.
      - Show the sponsor their time and cost
      - Refuse all changes: A change may be worth it.
    explanation: The sponsor decides on changes to scope.
    hints:
      - Recall the four stages and the four tools.
      - Who approved the brief?
      - What would they need to know?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Training cannot start until installing ends. Installing slips by one week. What follows? Choose all that apply.
    options:
      - The guide must be delayed too: The guide does not depend on installing.
      - The finish is a week later
      - Nothing changes: Training has to wait.
      - Training moves to week 4
    explanation: A delay passes along tasks that depend on each other.
    hints:
      - Recall the four stages and the four tools.
      - Find when installing now ends.
      - Which task has to wait for it?
    diagram:
      kind: table
      title: New tills
      rows:
        - Task | Week 1 | Week 2 | Week 3
        - Install | Work | Work | -
        - Write guide | Work | - | -
        - Train | - | - | Work
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are waste? Choose all that apply.
    options:
      - Stock that goes out of date
      - Waiting for a shared printer
      - Redoing wrong orders
      - A required safety check: That protects people.
    explanation: Waste uses resources and gives nothing.
    hints:
      - Compare what is needed with what is there.
      - Would anyone miss it if it stopped?
      - Some checks are needed.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Choose a response for each gap.
    groups:
      Borrow, hire or overtime: [One busy weekend, A floor polisher needed once]
      Train, recruit or buy: [Orders have doubled for good, A tool needed every day]
    explanation: Match the fix to how long the gap lasts.
    hints:
      - Compare what is needed with what is there.
      - How long will each need last?
      - A lasting need deserves a lasting fix.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: You must pack 600 boxes today. One person packs 20 an hour, and has 6 working hours. Type the numbers.
    text: The job needs [30] hours, so you need [5] people.
    explanation: 600 ÷ 20 = 30 hours, and 30 ÷ 6 = 5 people.
    hints:
      - Compare what is needed with what is there.
      - Divide the boxes by the number packed in an hour.
      - Then divide by one person's hours.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mop A costs £6 and lasts one month. Mop B costs £15 and lasts six months. They clean equally well. Which is better value?
    options:
      - A, as it has the lower price to buy: cheapest-is-best
      - They cost the same over six months: Six of mop A cost £36.
      - A, as it is new more often: They clean equally well.
      - B, as it costs less for each month
    explanation: Over six months, A costs £36 and B costs £15.
    hints:
      - Compare what is needed with what is there.
      - Compare them over the same time.
      - How many of mop A would you buy?
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each one a project?
    groups:
      A project: [Moving to a new office, Bringing in a new till system]
      Routine work: [Opening the post, The daily cleaning round]
    explanation: A project is one-off and has an end.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: What a project includes is its [scope]. A key point in its progress is a [milestone]. Its money is approved by the [sponsor].
    bank: [variance, supplier]
    explanation: These are agreed at the start.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in a risk log? Choose all that apply.
    options:
      - What might go wrong
      - Who was to blame last time: The log looks ahead.
      - An owner
      - An action
    explanation: A risk needs someone to act on it.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: z4
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the steps of planning resources in order.
    items:
      - Work out what the plan needs
      - Compare it with what you have
      - Close the gap
      - Track what is used
    explanation: Start from the need.
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each waste to a fix.
    pairs:
      - Walking to a distant shelf: Move the stock closer
      - Redoing orders: Read each order back
      - Food going out of date: Order less, more often
    explanation: Remove the cause of each.
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: Your budget is £1,000. You have paid £550, and ordered another £300 of goods. Type the number.
    text: You have [150] pounds left to spend.
    explanation: 'Orders count too: 1,000 − 550 − 300 = 150.'
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a project brief? Choose all that apply.
    options:
      - What is out of scope
      - The budget and deadline
      - Each day's break times: That is too detailed.
      - The lessons learned: Those come at the close.
      - The aim
    explanation: The brief defines the project.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each person to their RACI role.
    pairs:
      - Jo fits the shelves: Responsible
      - Abi answers for the result: Accountable
      - The safety officer is asked first: Consulted
      - Reception is told the date: Informed
    explanation: Only one person is accountable.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two actions put this project at risk?
    text: Dan agreed a written brief with the sponsor before work began. [He made three people accountable for the same task.] [He added a second site without telling anyone.] He reviewed the risks with his team every Monday morning.
    explanation: A task needs one owner, and the sponsor decides the scope.
    hints:
      - Recall the four stages and the four tools.
      - 'Ask which question needs an answer: what, when, who or what if.'
      - Scope, time and cost move together, and the sponsor decides.
  - id: s4
    type: sort
    difficulty: 1
    prompt: Sort these resources.
    groups:
      People: [A trained driver, A first aider]
      Equipment: [A van, A scanner]
      Materials: [Flour, Packing tape]
    explanation: A plan needs the right mix.
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: There are 48 rooms to clean. One person cleans 2 an hour, and has 6 working hours. You have 3 people. Type the numbers.
    text: The job needs [24] hours. You have [18] hours.
    explanation: 48 ÷ 2 = 24, and 3 × 6 = 18. You are one person short.
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Your team is rushed on Mondays and idle on Thursdays. What should you try before recruiting? Choose all that apply.
    options:
      - Look for wasted time on Mondays
      - Buy the cheapest tools: cheapest-is-best
      - Ask who would swap hours to Monday
      - Move routine jobs to Thursday
      - Cancel Monday's legal breaks: Breaks are a legal right.
    explanation: Match what you have to the demand first.
    hints:
      - Compare what is needed with what is there.
      - Ask whether the gap is short or lasting.
      - Look for waste first, and compare whole costs.
