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

Building software:
  Build web pages: Use HTML, CSS and JavaScript to make pages that work on any screen.
  Use version control: Record changes, work on branches and review other people's code.
  Design for all users: Test with real people and meet accessibility guidelines.
  Release software safely: Automate checks, deploy in small steps and watch for errors.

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
