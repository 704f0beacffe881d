Office work:
  manage-diaries: Manage diaries | Arrange meetings and travel without clashes.
  take-minutes: Take minutes | Record decisions and actions.
  file-records: Organise files | Store records so that they can be found.
  type: Type quickly | Type accurately from notes or speech.
  handle-post: Deal with post and email | Sort, answer and pass on messages.
  process-forms: Process forms and orders | Check each one and move it to the next stage.
  order-supplies: Order supplies | Buy what is needed at a fair price.
  track-progress: Track a project | Keep plans, actions and reports up to date.
  map-processes: Analyse how a business works | Describe each step and find what should change.
  manage-buildings: Keep a building running | Arrange cleaning, repairs and safety checks.
  procure: Buy for an organisation | Compare bids and choose the best value.
  employment-law: Apply employment law | Follow the rules on contracts, pay and fair treatment.
  staff-cases: Handle staff concerns | Deal with absence, complaints and discipline.
  training-needs: Plan staff training | Find gaps in skills and arrange how to fill them.
  governance: Advise a board | Help directors or trustees to meet their duties.

Money:
  bookkeeping: Keep the books | Record every sale and purchase by double entry.
  invoices: Process invoices | Raise, check and pay bills.
  reconcile: Reconcile accounts | Match records with the bank and explain differences.
  payroll: Run a payroll | Work out pay, tax and pensions on time.
  accounting-software: Use accounting software | Enter transactions and run reports.
  prepare-accounts: Prepare accounts | Produce statements of profit and financial position.
  tax: Work out tax | Apply tax rules and complete returns.
  audit: Audit records | Test whether records and controls can be trusted.
  analyse-finances: Analyse finances | Explain what the figures say about a business.
  chase-debts: Collect money owed | Ask for payment and agree a fair plan.
  assess-credit: Assess lending | Judge whether someone can afford to repay.
  financial-advice: Advise about money | Recommend products that suit a person's needs.
  investments: Understand investments | Weigh the risk and return of markets and funds.
  price-risk: Price insurance risk | Decide what to cover and what to charge.
  handle-claims: Handle claims | Check a claim against the rules and settle it.
  spot-fraud: Notice fraud | See warning signs and report them.

Sales and marketing:
  find-customers: Find new customers | Research and approach people who may buy.
  write-bids: Write bids and proposals | Make the case for a contract or a grant.
  research-markets: Research a market | Learn about customers and competitors.
  plan-campaigns: Plan campaigns | Choose the audience, message and channels.
  write-copy: Write to persuade | Write adverts and pages that people act on.
  online-marketing: Market online | Use search, email and paid adverts.
  measure-campaigns: Measure results | Find out which activity brings customers.
  manage-brand: Manage a brand | Keep its look and message consistent.
  media-relations: Work with the media | Offer stories and answer journalists.
  raise-funds: Raise funds | Ask people and organisations to give.
  plan-ranges: Plan ranges and prices | Decide what to stock and what to charge.
  manage-web-content: Manage a website's content | Keep pages and listings accurate.

Law and government:
  legal-research: Research the law | Find the rules and cases that apply.
  legal-documents: Draft legal documents | Write contracts and court papers exactly.
  legal-advice: Give legal advice | Explain rights, risks and choices.
  present-case: Present a case | Argue it before a court or panel.
  court-procedure: Follow court procedure | Meet the rules and dates of a case.
  conveyancing: Transfer property | Do the searches and contracts for a sale.
  develop-policy: Develop policy | Compare options and advise those who decide.
  decide-applications: Decide applications | Apply the rules fairly and give reasons.

Protecting people:
  patrol: Patrol an area | Look for risks and be seen.
  control-entry: Control who comes in | Check passes and refuse entry politely.
  monitor-cctv: Watch CCTV | Follow events on cameras and save the evidence.
  search-people: Search people and bags | Search lawfully and with respect.
  legal-powers: Know your legal powers | Know what the law lets you do, and its limits.
  restrain-safely: Use safe restraint | Use the least force, only when you must.
  investigate: Investigate | Gather facts and statements to learn what happened.
  preserve-evidence: Preserve evidence | Collect and record it so that it can be trusted.
  manage-crowds: Manage crowds | Keep people moving and safe.
  fight-fires: Fight fires | Use hoses and breathing equipment.
  rescue: Rescue people | Reach someone in danger and bring them out.
  emergency-calls: Handle emergency calls | Get the key facts fast and send help.
  supervise-custody: Supervise people in custody | Keep order and treat people decently.
  military-skills: Use military skills | Handle weapons safely and live in the field.
