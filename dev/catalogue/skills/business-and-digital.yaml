Office work:
  Write business documents: Produce clear letters, emails and reports in the house style.
  Organise meetings and diaries: Arrange times, send agendas and record the agreed actions.
  Keep accurate files: Name, store and update records so that others can find them.
  Handle calls and visitors: Greet people, take full messages and pass them on promptly.
Working with information:
  Build a spreadsheet: Lay out data and use formulas, sorting and filters.
  Protect personal data: Collect only what is needed, keep it secure and report any breach.
  Give a presentation: Make a few clear points with slides that support them.
  Prioritise your work: Order tasks by importance and deadline, and warn people of delays.
Leading people:
  Set team objectives: Agree clear, measurable goals that fit the organisation's plans.
  Share out work: Give tasks to the right people, with the authority and support that they need.
  Develop your staff: Use coaching and regular reviews to help each person improve.
  Deal with poor performance: Raise a problem early, find its cause and agree what will change.
Managing an organisation:
  Plan a strategy: Study the market and your strengths, and choose where to focus.
  Manage a budget: Forecast costs, track spending and act on differences.
  Lead people through change: Explain the reasons, involve those affected and support them.
  Manage business risk: Rank what could go wrong and plan how to prevent it or recover.
Managing projects:
  Define a project's scope: Agree what will be delivered, for whom and why.
  Schedule tasks: Order the work, estimate its length and find what cannot slip.
  Keep stakeholders informed: Tell each interested person what they need to know, in time to act.
  Track and close a project: Compare progress with the plan, control changes and record the lessons.
Bookkeeping:
  Use double entry: Record each transaction as a matching debit and credit.
  Process invoices and payments: Check, record and chase what is owed and owing.
  Reconcile a bank statement: Match the books to the bank and explain each difference.
  Prepare a trial balance: List the account balances and correct any errors.
Accounting:
  Prepare financial statements: Turn the books into a profit and loss account and a balance sheet.
  Account for VAT: Apply the right rate and complete a return.
  Run a payroll: Calculate pay, tax and National Insurance, and report them on time.
  Work out costs and break-even: Separate fixed and variable costs to support a decision.
Marketing:
  Research a market: Find out who the customers are, what they want and who else serves them.
  Plan a campaign: Choose the goal, message, channels and budget.
  Create online content: Write posts and pages that people find, read and act on.
  Measure marketing results: Use visits, sign-ups and sales to decide what to change.
Selling:
  Find new customers: Identify likely buyers and make a first contact.
  Present an offer: Link what you sell to the problem that the buyer has.
  Negotiate and close a sale: Answer doubts and agree terms that suit both sides.
  Look after accounts: Keep in touch and keep records so that customers return.
People management:
  Recruit fairly: Describe a role, shortlist against it and interview consistently.
  Apply employment law: Follow the rules on contracts, pay, leave and discrimination.
  Welcome new starters: Plan an induction that makes people safe and useful quickly.
  Handle grievances: Follow a fair process and keep a record of each step.
Law:
  Know the legal system: Describe how laws are made and which courts hear which cases.
  Apply contract law: Decide whether an agreement is binding and what follows a breach.
  Apply criminal law: Identify the act and the state of mind that make an offence.
  Research a legal question: Find the current statutes and cases and summarise what they mean.
Programming:
  Design an algorithm: Break a problem into exact steps that a computer can follow.
  Write a program: Use variables, conditions, loops and functions.
  Test and debug code: Try normal and unusual inputs, and trace a fault to its cause.
  Query a database: Use SQL to find, join and update records.
Building software:
  Build web pages: Use HTML, CSS and JavaScript to make pages that work on any screen.
  Use version control: Record changes, work on branches and review other people's code.
  Design for all users: Test with real people and meet accessibility guidelines.
  Release software safely: Automate checks, deploy in small steps and watch for errors.
Computer systems:
  Know computer hardware: Explain what the processor, memory and storage do.
  Set up a network: Connect devices and give them addresses and access.
  Install and update software: Set up operating systems and apps and keep them patched.
  Troubleshoot for users: Ask questions, test likely causes and record the fix.
Cyber security:
  Recognise cyber threats: Explain how phishing, malware and weak settings are used in attacks.
  Control access to systems: Give each person only the access that they need, with strong sign-in.
  Protect data with encryption and backups: Keep information private and recoverable.
  Respond to a security incident: Contain the problem, keep the evidence and restore the service.
Analysing data:
  Clean a data set: Find and fix missing, repeated and impossible values.
  Combine data sources: Join tables on a shared key and check the result.
  Build a dashboard: Choose charts that answer a question at a glance.
  Explain what data shows: Give the finding, its limits and what to do next in plain words.
Art and design:
  Draw from observation: Record shape, tone and proportion from what you see.
  Use colour and composition: Arrange elements to lead the eye and set a mood.
  Develop a creative idea: Research, sketch and test options before choosing one.
  Build a portfolio: Select and present work that shows your range and process.
Graphic design:
  Work to a client's brief: Agree the audience, message and deadline, and respond to feedback.
  Set type and layout: Use typefaces, grids and space to make information clear.
  Edit digital images: Crop, correct and combine pictures without losing quality.
  Prepare artwork for print and screen: Export files at the right size, colour mode and resolution.
Photography and film:
  Control a camera: Set exposure and focus to get the picture that you intend.
  Light a subject: Use daylight and lamps to shape a scene.
  Plan a shoot: Prepare a shot list, locations, permissions and kit.
  Edit video and sound: Cut clips and balance audio to tell a story.
Journalism and media:
  Find and check a story: Follow leads and confirm each fact with a reliable source.
  Interview people: Prepare questions, listen and quote accurately.
  Write for an audience: Lead with what matters most, in the style of the outlet.
  Follow media law and ethics: Avoid libel and respect privacy, copyright and court rules.
Music production:
  Record sound: Choose and place microphones and set clean levels.
  Sequence a track: Arrange audio and software instruments on a timeline.
  Mix music: Balance level, tone and effects so that each part is clear.
  Set up live sound: Connect and check a sound system and prevent feedback.
