aat-2-accounting:
  follows: AAT Level 2 Certificate in Accounting
  serves:
    - { level: 2, title: Accounting, kind: Certificate }
  modules:
    Introduction to bookkeeping:
      Double entry: Assets less liabilities equal capital | Every debit has an equal credit | Debits increase assets and expenses
      Customer and supplier transactions: Check invoices against orders and delivery notes | Take off trade discount before adding VAT | Credit notes reduce what is owed
      Cash book and petty cash: The cash book records receipts and payments | Vouchers support petty cash | An imprest is topped up to a fixed sum
      Posting to the ledgers: Day books feed the ledgers | Codes identify accounts | Balance each account at the period’s end
    Bookkeeping controls:
      Control accounts: They summarise receivables, payables and VAT | Reconcile them with individual accounts | Investigate differences
      Bank reconciliation: Update the cash book from the statement | List unpresented payments and outstanding lodgements | The adjusted balances must agree
      The journal: It records items such as payroll and irrecoverable debts | It corrects errors | A suspense account holds a difference for a time
      The trial balance: Total debits should equal total credits | Some errors do not upset it | Redraft it after corrections
    Costing and business:
      Classifying costs: Costs are direct or indirect | They are fixed, variable or semi-variable | Elements are materials, labour and overheads
      Costing techniques: Value inventory issues by a stated method | Calculate time and piece rates | Absorb overheads by units or hours
      Budgets and variances: Compare actual with budget | A variance is favourable or adverse | Spreadsheets do the calculations
      The business environment: A contract needs offer, acceptance, consideration and intent | A company is separate from its owners | Tax and interest rates affect business

aat-2-bookkeeping:
  follows: AAT Level 2 Certificate in Bookkeeping
  serves:
    - { level: 2, title: 'Book-?keeping', kind: Certificate }
  modules:
    Introduction to bookkeeping: aat-2-accounting
    Bookkeeping controls: aat-2-accounting

aat-3-accounting:
  follows: AAT Level 3 Diploma in Accounting
  serves:
    - { level: 3, title: Accounting, kind: Diploma }
  modules:
    Preparing financial statements:
      Accounting principles: Accounts assume a going concern | Income and costs belong to the period in which they arise | Information must be relevant and faithful
      Non-current assets: Capitalise the cost of lasting assets | Depreciate by straight line or diminishing balance | A disposal gives a gain or loss
      Period-end adjustments: Accrue costs not yet billed | Carry prepayments forward | Value inventory at the lower of cost and net realisable value
      Sole trader and partnership accounts: Profit or loss shows performance | Financial position shows assets, liabilities and capital | Partners share profit as agreed
      Ratios and incomplete records: Margin is profit over sales | Mark-up is profit over cost | Control accounts reveal missing figures
    Tax processes:
      VAT rules: Businesses register above a turnover threshold | Supplies are standard, reduced, zero-rated or exempt | The tax point fixes the period
      VAT returns: VAT due is output tax less input tax | Keep digital records | Late or wrong returns can bring penalties
      Payroll principles: Employers deduct tax and National Insurance | They report to HMRC on or before payday | Records must be kept
    Management accounting and business:
      Overheads and costing methods: Allocate, apportion and absorb overheads | Marginal costing leaves fixed costs out of unit cost | Flex a budget to actual activity
      Short-term decisions and cash: Contribution is sales less variable costs | Break-even covers fixed costs | A cash budget shows shortfalls early
      Spreadsheets for accountants: Use formulas and lookups | Summarise with pivot tables and charts | Protect and check data
      Business awareness and ethics: PESTLE reviews outside forces | Five ethical principles bind accountants | Report suspected money laundering

aat-3-bookkeeping:
  follows: AAT Level 3 Certificate in Bookkeeping
  serves:
    - { level: 3, title: 'Book-?keeping', kind: Certificate }
  modules:
    Preparing financial statements: aat-3-accounting
    Tax processes: aat-3-accounting

aat-4-accounting:
  follows: AAT Level 4 Diploma in Professional Accounting
  serves:
    - { level: 4, title: '(Diploma for )?Professional Accounting( Technicians)?', kind: Diploma }
  modules:
    Applied management accounting:
      Planning and budgeting: Forecast from trends and indices | Start with the limiting factor | Budgets affect behaviour
      Standard costing: A standard is an expected unit cost | Variances split into price and usage | Investigate the significant ones
      Decisions and investment: Only future cash flows that change are relevant | Net present value discounts them | Payback ignores later returns
      Measuring performance: Use financial and other indicators | Compare like with like | Recommend action
    Company accounts and controls:
      Limited company statements: They follow international standards | They include cash flows and changes in equity | Standards govern assets, leases and revenue
      Consolidated accounts: A parent combines the companies that it controls | Remove trading within the group | Show goodwill and non-controlling interest
      Interpreting company accounts: Ratios cover profit, liquidity and gearing | Explain why they changed | State their limits
      Internal controls: Separate duties to deter fraud | Find weaknesses in a system | Weigh the cost and benefit of changes
    Two optional units [option]:
      Business tax: Adjust accounting profit for tax | Capital allowances replace depreciation
      Personal tax: Income is taxed in bands after allowances | Gains and inheritances have their own taxes
      Audit and assurance: Auditors must be independent | Evidence supports their opinion
      Cash and financial management: Forecast cash needs | Weigh risk, return and liquidity
      Credit and debt management: Assess customers before giving credit | Collect debts within the law

a-level-accounting:
  follows: AQA A level Accounting
  serves:
    - { level: 3, title: A level Accounting }
  modules:
    Financial accounting:
      The double entry model: Source documents feed books of prime entry | Each entry has a debit and a credit | Capital and revenue spending are kept apart
      Verifying records: A trial balance reveals only some errors | Control accounts check the ledgers | Bank reconciliation checks cash
      Accounting concepts: Accruals match income and costs to a period | Prudence avoids overstating profit | Consistency allows comparison
      Sole traders and partnerships: Adjust for depreciation, accruals and doubtful debts | Rebuild figures from incomplete records | An appropriation account shares partners’ profit
      Company accounts and ratios: Equity includes shares and reserves | A cash flow statement explains the change in cash | Ratios need comparison and context
    Management accounting:
      Budgeting and standard costs: Budgets plan and control | Variances compare actual with standard | One variance can cause another
      Marginal, absorption and activity costing: Contribution guides short-term decisions | Absorption shares out overheads | Activity costing uses cost drivers
      Investment appraisal: Payback is the time to recover the outlay | Net present value discounts cash flows | Other factors matter too
      Ethics for accountants: Act with integrity and objectivity | Keep competence and confidentiality | Behave professionally
