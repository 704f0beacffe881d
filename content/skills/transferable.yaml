# Skills that many kinds of work share. Under its group, each is `id: Name | Description`. An id never changes.

Communicating:
  listen: Listen carefully | Give full attention and check that you have understood.
  explain-clearly: Explain things clearly | Put information in words that suit the listener.
  write-clearly: Write clearly | Write messages and letters that are easy to act on.
  write-reports: Write reports | Set out facts, findings and advice in order.
  technical-writing: Write instructions | Describe how something works so that others can follow.
  present: Speak to a group | Give a talk that people can follow and remember.
  phone-calls: Handle phone calls | Answer, help and pass on messages accurately.
  interview-people: Interview people | Ask questions that bring out the facts.
  persuade: Persuade people | Give reasons that change minds or win support.
  negotiate: Negotiate | Reach an agreement that both sides accept.
  read-complex: Understand long documents | Find what matters in rules, contracts or reports.
  adapt-communication: Adapt how you communicate | Use signs, pictures or simpler words when someone needs them.
  use-radio: Use a radio | Pass short, exact messages to colleagues.
  give-advice: Give advice | Set out the choices so that someone can decide.

Working with people:
  teamwork: Work in a team | Do your part, share information and help others.
  reassure: Reassure people | Help someone who is worried or upset to feel safe.
  build-trust: Build trust | Be honest and steady so that people rely on you.
  calm-conflict: Calm a conflict | Lower the tension and help people to find a way forward.
  treat-fairly: Treat people fairly | Respect differences and remove barriers.
  patience: Be patient | Give people the time that they need.
  motivate: Encourage people | Help others to keep trying.
  confidentiality: Keep information private | Share personal details only with those who need them.
  safeguarding: Protect people from harm | Notice signs of abuse or neglect and report them.
  work-with-families: Work with families | Keep parents or relatives informed and involved.
  work-with-agencies: Work with other services | Plan and share work with people in other organisations.
  client-relationships: Look after clients | Keep in touch and understand what each client needs.
  network: Make useful contacts | Meet people and keep working relationships going.

Serving customers:
  welcome-people: Welcome people | Greet customers or visitors and put them at ease.
  customer-needs: Find out what a customer needs | Ask and listen before you suggest anything.
  advise-products: Explain products and services | Give accurate information that helps people to choose.
  answer-enquiries: Answer enquiries | Find the right answer, or the person who has it.
  handle-complaints: Handle a complaint | Listen, apologise and agree how to put it right.
  take-payments: Take payments | Use a till or card machine for sales and refunds.
  handle-cash: Handle cash | Count, record and store money safely.
  take-bookings: Take bookings | Make and change appointments or reservations.
  sell: Sell | Match an offer to a need and ask for the sale.
  check-identity: Check identity and documents | Make sure that papers are real, complete and in date.
  customer-records: Update customer records | Log each contact on a computer system.

Organising yourself:
  manage-time: Manage your time | Plan your work so that it is finished when promised.
  prioritise: Decide what comes first | Put the most urgent and important tasks first.
  check-details: Check details | Notice and correct small mistakes.
  follow-procedures: Follow procedures | Do a task in the agreed way every time.
  work-alone: Work on your own | Keep going and make sensible choices without a supervisor.
  work-at-pace: Work quickly and accurately | Keep your standard when it is busy.
  stay-calm: Stay calm under pressure | Think clearly when things go wrong.
  stay-alert: Stay alert | Keep your attention on a task for a long time.
  adapt-to-change: Adapt to change | Change your plan when the situation changes.
  keep-learning: Keep learning | Keep your knowledge up to date and use feedback.
  keep-records: Keep accurate records | Write down what happened, clearly and on time.
  professional-ethics: Follow a professional code | Act honestly and stay within what you are trained to do.

Thinking and numbers:
  solve-problems: Solve problems | Find the cause, try a fix and check that it worked.
  make-decisions: Make decisions | Weigh the choices and take responsibility for one.
  research: Find things out | Search reliable sources and sum up what they say.
  weigh-evidence: Weigh evidence | Judge how far the facts support a claim.
  create-ideas: Think of new ideas | Find several possible answers and develop the best.
  everyday-maths: Use everyday maths | Work with amounts, percentages and time.
  measure: Measure accurately | Use the right tool and unit, and check the result.
  estimate-quantities: Work out quantities | Calculate the materials or time that a job needs.
  analyse-data: Analyse data | Find patterns in figures and say what they mean.
  statistics: Use statistics | Test whether a pattern is real or only chance.
  present-data: Show data clearly | Make charts and tables that answer a question.
  advanced-maths: Use advanced maths | Describe real problems with algebra and models.
  forecast: Make forecasts | Use past figures to estimate what will happen.

Using computers:
  use-computer: Use a computer for work | Use email, files and everyday work systems.
  documents: Produce documents | Lay out letters, reports and slides.
  spreadsheets: Use spreadsheets | Sort figures and calculate with formulas.
  enter-data: Enter data | Put information into a system without mistakes.
  protect-data: Protect personal data | Store and share information as the law requires.
  social-media: Use social media for work | Plan posts and reply for an organisation.

Leading and managing:
  lead-team: Lead a team | Give direction and support each person.
  delegate: Share out work | Match tasks to people and check progress.
  give-feedback: Give feedback | Say what went well and what to change.
  coach: Train a colleague | Show a task, watch it done and help them to improve.
  plan-rotas: Plan rotas | Have the right people at work at the right times.
  set-targets: Set and track targets | Agree clear goals and measure progress.
  manage-performance: Manage staff | Review people's work and deal with problems fairly.
  recruit: Recruit people | Advertise, interview and choose fairly.
  run-meetings: Run meetings | Keep to the purpose and agree who does what.
  manage-budget: Manage a budget | Plan spending and keep it within limits.
  plan-projects: Plan a project | Set out the tasks, people, costs and dates.
  manage-risks: Manage business risks | See what could go wrong and plan for it.
  improve-processes: Improve how work is done | Find waste or errors and remove their cause.
  lead-change: Lead a change | Help people to move to a new way of working.
  strategy: Set long-term plans | Decide what an organisation should do, and why.
  stakeholders: Keep people informed and agreed | Manage the needs of everyone whom the work affects.
  manage-suppliers: Manage suppliers | Agree what they deliver and check that they do.
  run-business: Run a small business | Find customers, set prices and keep accounts.
  quote-jobs: Price a job | Work out the cost and give a clear quote.
  apply-regulations: Apply rules and regulations | Know the rules for your work and make sure that they are met.
  organise-events: Organise events | Arrange the place, people and timing.

Working safely:
  work-safely: Work safely | Follow safety rules and wear the right protection.
  assess-risk: Assess risks | Find what could cause harm and reduce the chance of it.
  lift-safely: Lift and carry safely | Move loads without hurting yourself or others.
  first-aid: Give first aid | Help someone who is hurt or ill until more help comes.
  emergencies: Act in an emergency | Raise the alarm and get people to safety.
  fire-safety: Prevent fires | Notice fire risks and keep escape routes clear.
  use-chemicals: Use chemicals safely | Read the label, then mix and store as it says.
  work-at-height: Work safely at height | Use ladders, platforms and harnesses correctly.
  incident-reports: Report incidents | Record exactly what happened and who was there.
  infection-control: Prevent infection | Use hand washing, protection and cleaning to stop germs.

Practical work:
  hand-tools: Use hand tools | Choose, use and look after the right tool.
  power-tools: Use power tools | Drill, cut and sand safely.
  fine-handwork: Do precise work by hand | Make small, steady and exact movements.
  stamina: Do physical work | Stay active through a whole shift.
  read-drawings: Read technical drawings | Take sizes and details from plans and diagrams.
  find-faults: Find faults | Test step by step to learn why something has failed.
  maintain-equipment: Look after equipment | Clean, check and service what you use.
  operate-machines: Operate machines | Start, watch, adjust and stop a machine safely.
  check-quality: Check quality | Compare work with the standard and act on faults.
  control-stock: Control stock | Count what you have and order what you need.
  keep-clean: Keep a work area clean | Tidy and clean as you go.
  drive-safely: Drive safely | Drive with care in all traffic and weather.
  plan-routes: Plan routes | Choose the best way and allow for delays.
  inspect-sites: Carry out inspections | Visit a place, check it against rules and record what you find.
