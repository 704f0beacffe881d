Using artificial intelligence:
  Explain what AI can and cannot do: Describe how models learn from data.
  Choose a task that suits AI: Weigh benefit, cost and risk.
  Use AI tools and check their output: Give clear instructions and verify results.
  Use AI lawfully and fairly: Consider privacy, bias and ownership.
  Plan and review the use of AI: Involve people and measure results.

Cloud systems:
  Explain cloud services and virtual machines: Compare ways to host a system.
  Set up cloud computing, storage and networks: Follow a design.
  Control access to cloud systems: Manage identities and protect data.
  Monitor and troubleshoot cloud systems: Use logs and alerts.
  Manage cloud cost and recovery: Plan capacity and backups.

Financial services:
  Describe financial markets and products: Cover saving, borrowing, investing and pensions.
  Follow financial regulation: Treat customers fairly and act ethically.
  Assess a client's financial needs: Include their aims and attitude to risk.
  Compare financial risk, return and tax: Calculate what each choice means.
  Explain and record a financial recommendation: Show why it is suitable.

Insurance:
  Explain risk and insurance: Describe how the market shares losses.
  Apply the legal principles of insurance: Include disclosure and indemnity.
  Compare insurance cover: Read terms, limits and exclusions.
  Describe underwriting and claims: Follow a policy from quote to payment.
  Follow insurance regulation: Treat customers fairly and handle complaints.

Risk and compliance:
  Identify an organisation's risks and duties: Include fraud, disruption and regulation.
  Assess and rank business risks: Judge likelihood and impact.
  Design compliance controls: Prevent, detect and report problems.
  Plan for a crisis: Keep vital work going and communicate clearly.
  Monitor and report on compliance: Give leaders evidence to act on.

Property agency:
  Apply the law on selling and letting property: Protect clients, buyers and tenants.
  Inspect and value a property: Use its condition and market evidence.
  Market a property: Describe it truthfully and arrange viewings.
  Agree a property sale or tenancy: Negotiate and make the required checks.
  Manage a property and clients' money: Deal with repairs, deposits and disputes.

Legal practice:
  Research a point of law: Use legislation and cases.
  Take a client's legal instructions: Find the facts and check for conflicts.
  Apply the law to a client's case: Explain the options and their risks.
  Draft legal documents: Use accurate words and the right form.
  Follow legal procedure and ethics: Meet time limits and keep confidence.

Winning contracts:
  Decide which contracts to bid for: Judge fit, competition and cost.
  Analyse a buyer's requirements: Read the tender and how it is scored.
  Plan and price a bid: Agree the offer and who writes what.
  Write a persuasive bid: Answer each question with evidence.
  Learn from a bid's result: Ask for feedback and act on it.

Leading change:
  Analyse an organisation's position: Use evidence about customers and performance.
  Develop ideas for innovation: Test them early with those affected.
  Make a business case: Set out costs, benefits and risks.
  Win support for a change: Explain it and deal with concerns.
  Measure the results of a change: Compare them with its aims.

Sustainable working:
  Explain climate change and resource use: Link them to everyday work.
  Measure carbon and environmental impact: Find the largest sources.
  Follow environmental law and standards: Know what applies to your work.
  Plan ways to cut energy, waste and carbon: Set targets and actions.
  Report honestly on sustainability: Support each claim with evidence.

Rights at work:
  Explain an employment contract: Cover pay, hours and leave.
  Describe employees' rights and responsibilities: Include safety and equality.
  Follow workplace procedures: Know how to raise a problem.
  Find advice about employment: Use managers, unions and official services.
  Describe careers in your sector: Know its roles and ways to progress.
