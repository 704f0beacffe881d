label: Use data and software
summary: Choose the right software, gather sound figures and report them to suit the audience.
builds: [analyse-data, present-data, use-computer]
related: [budgets-measures, data-protection/personal-data]
glossary:
  - word: Spreadsheet
    meaning: Software that holds figures in rows and columns, and calculates with them.
  - word: CRM
    meaning: Customer relationship management. A system that records each contact with a customer.
  - word: Collate
    meaning: Bring information together in one place.
  - word: Trend
    meaning: The general direction of figures over time.
  - word: Dashboard
    meaning: A screen that shows the latest key figures.
misconceptions:
  - id: computer-is-right
    name: If the computer says it, it is right
    repair: Software repeats the errors that are put in, and AI tools can invent facts. Check before you rely on it.
  - id: same-report
    name: Everyone needs the same report
    repair: People make different decisions. Give each audience the figures that it can act on.
lessons:
  - id: software
    title: The right tool for the job
    askedAs: software, AI
    blocks:
      - type: explanation
        heading: One place for each kind of record
        text: |-
          Most teams use a few kinds of software.

          - A **spreadsheet** calculates and draws charts. A **dashboard** shows the latest key figures.
          - A **task board** shows who is doing what. Chat, video and shared calendars keep people in touch.
          - A **CRM** holds customer contacts. An **HR system** holds leave and absence. A **finance system** holds orders and bills.

          Keep **one shared version** of each record. Give access only to those who need it, and remove it when they leave.

          Use only tools that your employer approves. Never put personal or secret details into an unapproved app or AI tool.

          Check what software gives you. AI tools can state false things with confidence.
        plain:
          - A spreadsheet does sums and draws charts. A dashboard shows the newest important figures.
          - A task board shows who is doing each job. Chat, video and shared calendars help people to work together.
          - A CRM stores contacts with customers. An HR system stores leave and absence. A finance system stores orders and bills.
          - Keep one copy of each record, and share that copy.
          - Let people open only the records that they need. Stop their access when they leave.
          - Use only tools that your employer allows. Never put personal or secret details into any other app or AI tool.
          - Check the results that software gives. An AI tool can be wrong when it sounds sure.
        anotherWay: A kitchen has one order board. If each cook kept a private copy, a changed order would reach only one of them. Shared software is that board. It works only if everyone uses the same one.
      - type: diagram
        diagram:
          kind: comparison
          title: Sharing a rota
          columns:
            - heading: Emailed copies
              tone: danger
              points: [Five versions, Nobody knows the latest, Leavers keep theirs]
            - heading: One shared file
              tone: good
              points: [One version, Changes show at once, Access can be removed]
        caption: Send a link to the record, and not a copy of it.
      - type: example
        heading: Two people on leave
        situation: Holiday requests reach Gus by text, email and sticky note. He approves two for the same week by mistake.
        steps:
          - He asks everyone to use the HR system.
          - He shows each person how, and checks that it works with Jo's screen reader.
          - He stops accepting notes after a month.
        result: Everyone can see which weeks are free, and the clashes stop.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Choose the tool that fits the job.
          - Keep one version, with the right access.
          - Use approved tools, and check their results.
  - id: reporting
    title: Turn figures into a message
    askedAs: charts, report
    blocks:
      - type: explanation
        heading: Collect, check, compare, tell
        text: |-
          Start with a question, such as "Why are orders late?" **Collate** the data: bring it together, with the same units and dates.

          Numbers show **what** is happening. Comments from people help to show **why**.

          **Check** for gaps, repeats and impossible values. A handful of replies may not speak for everyone.

          **Compare** with the target and with earlier periods. Two things that rise together may not cause each other.

          Use a **line chart** for change over time, a **bar chart** to compare groups and a **pie chart** for shares of a whole.

          Suit the **audience**. Senior managers need the headline and the decision. Your team needs what to do next. Specialists need the detail.
        plain:
          - First, choose a question. Then collate the data. This means putting it in one place, with the same units and dates.
          - Numbers show what happened. People's comments help to show why.
          - Look for figures that are missing, repeated or impossible. A few replies may not show what most people think.
          - Compare the figures with the target and with earlier figures.
          - Two things can rise at the same time without one causing the other.
          - A line chart shows change over time. A bar chart compares groups. A pie chart shows parts of a total.
          - Give senior managers the main finding and the decision needed. Tell your team what to do. Give specialists the detail.
        anotherWay: A weather service collects millions of readings. A pilot gets wind speeds. A farmer gets rainfall. You get "Take an umbrella." The data is the same, but each person gets what helps them to decide.
      - type: diagram
        diagram:
          kind: chart
          title: Late orders
          style: line
          unit: orders
          points:
            - label: Jan
              value: 8
            - label: Feb
              value: 9
            - label: Mar
              value: 14
            - label: Apr
              value: 19
            - label: May
              value: 24
        caption: One high month could be chance. Four rises in a row suggest a trend.
      - type: example
        heading: One finding, two messages
        situation: Late orders have tripled since January. Wen finds that most were placed after 3 pm.
        steps:
          - She removes repeated entries, and asks the packers why. The last van leaves at four.
          - She tells her manager, "Late orders have tripled. I suggest a 3 pm cut-off."
          - She tells the team, "Pack afternoon orders first."
        result: Each audience gets something that it can act on.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check data before you trust it.
          - Choose the chart for the question.
          - Give each audience what it can act on.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each job to a tool.
    pairs:
      - Adding up weekly costs: A spreadsheet
      - Seeing a customer's past calls: A CRM
      - Approving leave: An HR system
      - Seeing who is doing each job: A task board
    explanation: Each tool holds one kind of record.
    hints:
      - Think about what each tool is made for.
      - The C in CRM stands for customer.
      - HR deals with staff.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: An AI tool drafts your monthly report. It includes a sales figure that you do not recognise. What do you do?
    options:
      - Check it against the sales records
      - Keep it, as the tool has more data than you: computer-is-right
      - Ask the tool whether it is quite sure: It may repeat the error.
      - Round it down: It may still be false.
    explanation: You answer for the report.
    hints:
      - Think about what each tool is made for.
      - Where does the true figure live?
      - AI tools can invent things.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Good practice:
        - Sharing a link to one file
        - Removing a leaver's access
      Poor practice: [Sharing one password, Keeping sick notes in a team folder, Emailing copies of the rota]
    explanation: Keep one version, seen only by those who need it.
    hints:
      - Think about what each tool is made for.
      - Who could see it?
      - How many versions would there be?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which action puts personal data at risk?
    text: Mel tracks jobs on the team's board. She charts output in a spreadsheet. [She pastes absence records into a free AI website.] She books reviews in the shared calendar, with no private details.
    explanation: The site is not approved, and the records are private.
    hints:
      - Think about what each tool is made for.
      - Find the information about people.
      - Where does it leave the employer's systems?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each purpose to a chart.
    pairs:
      - Sales over twelve months: Line chart
      - Output of four teams: Bar chart
      - Each cost's share of the budget: Pie chart
    explanation: Lines show time, bars compare and pies show shares.
    hints:
      - Ask what question the figures should answer.
      - A pie is a whole, cut up.
      - A line moves through time.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which rows should you check before you use this data? Choose all that apply.
    options:
      - Wednesday: That is a normal figure.
      - Thursday
      - Tuesday
      - Monday: That is a normal figure.
    explanation: Nobody works 80 hours in a day, and Thursday is missing.
    hints:
      - Ask what question the figures should answer.
      - Look for an impossible value.
      - Look for a gap.
    diagram:
      kind: table
      title: Hours that Sam worked
      rows:
        - Day | Hours
        - Monday | 8
        - Tuesday | 80
        - Wednesday | 7
        - Thursday | Not entered
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A director has two minutes for your results. What do you give her?
    options:
      - The full spreadsheet that the analyst had: same-report
      - Each worker's tasks for tomorrow: That is for the team.
      - The main finding and your suggestion
      - Only the good figures: That would mislead her.
    explanation: She needs the headline and the decision.
    hints:
      - Ask what question the figures should answer.
      - What does she have to do with it?
      - Think of the umbrella.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which conclusion goes beyond the data?
    text: We have 900 customers. Five answered the survey. Four of them liked the new hours. [So most of our customers like the new hours.]
    explanation: Five replies cannot speak for 900 people.
    hints:
      - Ask what question the figures should answer.
      - Three sentences are plain facts.
      - How many people were heard?
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Customer contacts are kept in a [CRM]. The latest key figures appear on a [dashboard].
    bank: [calendar, payslip]
    explanation: Each system has its own job.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Three people have three different copies of the stock list. What is the best fix?
    options:
      - Email a fresh copy to all each day: Copies will drift apart again.
      - Keep one shared list
      - Trust whichever was saved last: computer-is-right
      - Print it out: Paper goes out of date too.
    explanation: One version removes the doubt.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You are bringing in a new app. What should you do? Choose all that apply.
    options:
      - Check that disabled staff can use it
      - Give everyone full access to everything: Access should follow need.
      - Show people how to use it
      - Check that it is approved
    explanation: A tool helps only if it is safe and usable.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: z4
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the steps of using data in order.
    items:
      - Ask a question
      - Collate the data
      - Check it for errors
      - Work out what it shows
      - Report it
    explanation: Check before you interpret.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each audience to what it needs.
    pairs:
      - A senior manager: The headline and the decision
      - Your team: What to do differently
      - An analyst: The full figures and the method
    misconception: same-report
    explanation: One finding can need three messages.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Cold drink sales and staff sickness both rose in July. What can you conclude?
    options:
      - The cold drinks must be making the staff unwell: Rising together does not show a cause.
      - Staff who are unwell are buying more cold drinks: That is a guess too.
      - The data is wrong: Both figures can be right.
      - They rose together, and the cause is unknown
    explanation: Something else, such as heat, may affect both.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each question to the system that answers it.
    pairs:
      - Has this bill been paid?: Finance system
      - How much leave has Jo left?: HR system
      - What did we promise this client?: CRM
      - Which jobs are stuck?: Task board
    explanation: Know where each record lives.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are safe ways to use software at work? Choose all that apply.
    options:
      - Checking an AI draft before sending it
      - Trusting any total in a spreadsheet: computer-is-right
      - Using a personal app for customer details: It is not approved.
      - Limiting who can open staff records
      - Closing a leaver's account
    explanation: Control access, and check results.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two facts need action?
    text: '[A worker who left in May can still sign in.] The rota is in one file that the whole team shares. Leave is booked and approved in the HR system. [The spreadsheet says that Al worked 400 hours last week.]'
    explanation: One is a security gap. The other is an entry error.
    hints:
      - Think about what each tool is made for.
      - Ask who can see the information.
      - Use one approved, shared record, and check what comes out.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Choose the charts.
    text: To show a trend over a year, use a [line] chart. To compare five shops, use a [bar] chart. To show shares of one total, use a [pie] chart.
    bank: [Gantt]
    explanation: Choose the chart for the question.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: You are joining figures from three sites. What should you check? Choose all that apply.
    options:
      - Nothing is counted twice
      - They cover the same dates
      - They use the same colours: That does not affect the figures.
      - They support your own view: Report what the data shows.
      - They use the same units
    explanation: Compare like with like.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: The target is no more than 10 complaints a month. Read the table.
    text: The trend is [falling|rising|level]. The target was first met in [May|March|April|June].
    explanation: Complaints fell each month, and reached 10 in May.
    hints:
      - Ask what question the figures should answer.
      - Check the data, and compare like with like.
      - Think about what this audience has to decide.
    diagram:
      kind: table
      title: Complaints
      rows:
        - Month | Number
        - March | 18
        - April | 13
        - May | 10
        - June | 7
