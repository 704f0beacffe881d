btec-business:
  follows: Pearson BTEC National Extended Certificate in Business
  serves:
    - { level: 3, title: Business, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Exploring business:
      Features of businesses: Ownership decides liability | Sectors are private, public and not-for-profit | Stakeholders influence decisions
      How businesses are organised: Structures are hierarchical, flat or matrix | Functional areas depend on each other | Objectives turn aims into targets
      The business environment: PESTLE reviews outside forces | Supply and demand affect price | Innovation brings growth and risk
    Developing a marketing campaign:
      Researching a market: Use primary and secondary data | Check that it is valid and current | Identify the target market
      Planning a campaign: Set marketing objectives | Choose a consistent mix | Justify the budget and timescale
    Personal and business finance:
      Personal finance: Compare accounts, borrowing, saving and insurance | APR shows the yearly cost of credit | Regulators protect consumers
      Accounting and sources of finance: Capital spending buys lasting assets | Revenue spending covers running costs | Finance is internal or external
      Cash flow and break-even: Closing balance is opening balance plus net cash flow | Break-even is fixed costs over contribution per unit | Margin of safety is sales above that
      Financial statements and ratios: Statements show profit and financial position | Depreciation spreads an asset’s cost | Ratios measure profitability, liquidity and efficiency

btec-health-and-social-care:
  follows: Pearson BTEC National Extended Certificate in Health and Social Care
  serves:
    - { level: 3, title: Health and Social Care, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Human lifespan development:
      Development through life: Development is physical, intellectual, emotional and social | Each life stage has usual milestones | Piaget and Bowlby explain parts of it
      Factors in development: Genes and environment interact | Income and housing affect health | Life events may be expected or not
      The effects of ageing: Some diseases become more likely | Loss can affect confidence | An older population needs more services
    Working in health and social care:
      Roles in health and care: Workers treat, support and safeguard | They follow codes of practice | Teams work across professions
      Care organisations: Providers are public, private or voluntary | Regulators inspect services | People can face barriers to access
    Meeting individual needs:
      Equality and care values: Treat people with dignity | Challenge discrimination | Build trust through empathy
      Ethics in care: Balance choice against risk | Resources are limited | Law guides hard decisions
      Personalised care: Put the person at the centre of planning | Adapt communication | Share information only when it is needed

btec-applied-science:
  follows: Pearson BTEC National Extended Certificate in Applied Science
  serves:
    - { level: 3, title: Applied Science, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Principles of science:
      Elements and bonding: Electron arrangement explains periodic trends | Bonding explains physical properties | Moles link mass to equations
      Cells and tissues: Organelles have distinct jobs | Specialised cells form tissues | Nerves carry action potentials
      Waves in communication: Speed is frequency times wavelength | Optical fibres use total internal reflection | Intensity falls with distance squared
    Scientific techniques:
      Titration and colorimetry: Calibrate equipment first | Make a standard solution | Read concentration from a calibration curve
      Cooling curves: Record temperature at regular times | A flat part shows a change of state | The gradient gives the rate of cooling
      Chromatographic techniques: Components move at different rates | Rf values help to identify them | Solvent polarity affects separation
    Investigation skills:
      Planning a scientific investigation: State a hypothesis | Identify and control variables | Assess the risks
      Processing and evaluating results: Calculate means and standard deviations | Use a suitable statistical test | Explain errors and improvements

btec-sport:
  follows: Pearson BTEC National Extended Certificate in Sport
  serves:
    - { level: 3, title: Sport, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Anatomy and physiology:
      The skeleton in sport: Synovial joints allow movement | Ligaments join bone to bone | Weight-bearing exercise strengthens bone
      Muscles in sport: Contractions are concentric, eccentric or isometric | Fibre types suit different events | Training causes hypertrophy
      Breathing and circulation in sport: Exercise raises breathing and heart rate | Blood is sent to working muscles | Training lowers resting heart rate
      Energy for sport: ATP powers contraction | Two anaerobic systems fuel short efforts | The aerobic system fuels long ones
    Fitness and careers:
      Lifestyle and screening: Sleep, diet, alcohol and smoking affect health | Screen clients before training | Compare test results with norms
      Nutrition for training: Balance energy in and out | Carbohydrate fuels and protein repairs | Replace lost fluid
      Designing a training programme: Match methods to goals | Set frequency, intensity, time and type | Plan in cycles
      Careers in sport: Research roles and their requirements | Audit your skills | Practise applications and interviews

btec-it:
  follows: Pearson BTEC National Extended Certificate in Information Technology
  serves:
    - { level: 3, title: Information Technology, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Information technology systems:
      Devices and software: Choose hardware for users’ needs | An operating system manages resources | Software is open source or proprietary
      Transmitting data: Networks range from personal to wide area | Protocols govern transfer | Bandwidth and latency affect performance
      Operating online: Cloud services give remote storage and software | A VPN secures remote access | Online communities raise privacy questions
      Protecting data: Threats are accidental or deliberate | Use permissions, backups and encryption | Law protects personal data
      The impact of IT: Systems change how organisations work | Data must be accurate to be useful | Access is unequal
    Managing information:
      Relational database design: Keys link tables | Normalising removes duplication | Validation protects accuracy
      Building and testing a database: Queries select data | Forms and reports serve users | Test with normal, extreme and wrong data
      Social media in business: Set aims and an audience | Plan and schedule content | Measure engagement

btec-engineering:
  follows: Pearson BTEC National Extended Certificate in Engineering
  serves:
    - { level: 3, title: Engineering, kind: .*(Certificate|Diploma), body: Pearson.* }
  modules:
    Engineering principles:
      Algebra and trigonometry for engineers: Rearrange and solve equations | Use indices and logarithms | Resolve vectors with sine and cosine
      Static systems: Forces and moments balance in equilibrium | Stress is force over area | Strain is extension over original length
      Dynamic and fluid systems: Force is mass times acceleration | Energy and momentum are conserved | Fluid pressure rises with depth
      Direct current circuits: Voltage is current times resistance | Kirchhoff’s laws solve networks | Capacitors store charge
      Magnetism and alternating current: Changing flux induces a voltage | A sine wave’s RMS value is its peak over √2 | Impedance combines resistance and reactance
    Processes and design:
      Engineering processes and teamwork: Choose a process for the product | Assess its risks | Agree roles and check quality
      Engineering drawing: Orthographic views show each face | Dimensions carry tolerances | CAD layers organise a drawing
      Product design and manufacture: Turn needs into a specification | Choose materials and processes | Improve the design in cycles

applied-criminology:
  follows: WJEC Level 3 Applied Diploma in Criminology
  serves:
    - { level: 3, title: '(Applied )?Criminology', kind: .*Diploma }
  modules:
    Awareness and theories of crime:
      Unreported crime: Fear and shame stop people reporting | Some crimes have no obvious victim | This distorts statistics
      Media and campaigns: Coverage shapes fear of crime | Campaigns can change law | They need a clear aim and audience
      Theories of criminality: Biological theories look at genes and the brain | Individual theories look at learning and personality | Sociological theories look at society
      Crime and policy: What counts as crime varies by time and place | Theories inform policy | Social values change law
    From crime scene to punishment:
      Criminal investigations: Police, scientists and prosecutors have distinct roles | Evidence is physical or testimonial | Suspects and victims have rights
      Trials and verdicts: Prosecution needs enough evidence and a public interest | Rules limit what evidence is heard | Unsafe verdicts can be appealed
      Social control and punishment: Control is internal or external | Aims include retribution and rehabilitation | Sentences meet those aims unevenly
      Criminal justice agencies: They include police, courts, prisons and probation | Funding limits their work | Reoffending is one measure of success

t-level-health:
  follows: T Level Technical Qualification in Health
  serves:
    - { level: 3, title: T Level Health }
  modules:
    Working in health:
      The healthcare sector: Care is primary, secondary or tertiary | Providers are public, private or charitable | Staff work within their scope of practice
      Safety and infection control: Assess risks and report incidents | Hand hygiene breaks the chain of infection | Separate clinical waste
      Health information: Record accurately and promptly | Keep personal data confidential | Share it only with a lawful reason
      Person-centred care: Involve people in decisions | Protect dignity and choice | Presume mental capacity
      Health, wellbeing and safeguarding: Prevention reduces illness | Know the signs of abuse | Report concerns at once
    Science for health:
      Cells, molecules and genes: Organelles have distinct jobs | Enzymes control reactions | DNA codes for proteins
      Microbes and immunity: Pathogens spread by direct and indirect routes | Antibodies are specific to antigens | Vaccines create memory cells
      Body systems: Organ systems work together | Homeostasis keeps conditions steady | Vital signs have normal ranges
      Diseases and disorders: Link symptoms to the system affected | Lifestyle and genes affect risk | Treatments manage causes or symptoms
      Your health specialism and placement: Practise one occupational specialism | The industry placement lasts at least 315 hours | Reflect on feedback

t-level-education:
  follows: T Level Technical Qualification in Education and Early Years
  serves:
    - { level: 3, title: T Level Education and (Early Years|Childcare) }
  modules:
    Supporting education:
      The education system: The early years framework covers birth to five | The national curriculum has four key stages | Settings and roles differ
      How children learn: Behaviourists stress reinforcement | Constructivists stress active discovery | Scaffolding is help that is slowly removed
      Safeguarding children: Know the signs of abuse | Report to the safeguarding lead | Never promise secrecy
      Children’s behaviour: Behaviour reflects development and circumstances | Set clear, consistent expectations | Help children to regulate themselves
      Working with families and agencies: Parents are partners | Families differ | Share information with the right professionals
    Meeting each child’s needs:
      Child development and transitions: Language develops in a usual order | Secure attachment supports learning | Prepare children for change
      Observation and assessment: Formative assessment guides next steps | Summative assessment sums up | Record objectively
      Inclusion and additional needs: Remove barriers to taking part | Make reasonable adjustments | Value a child’s home language
      Reflective practice on placement: Use a model of reflection | Act on feedback | Plan your development

t-level-software:
  follows: T Level Technical Qualification in Digital Software Development
  serves:
    - { level: 3, title: 'T Level Digital (Software Development|Production, Design and Development)' }
  modules:
    Solving problems with code:
      Problem solving and algorithms: Decompose a problem and look for patterns | Express steps as flowcharts or code | Trace them to find errors
      Programming in Python: Choose suitable data types and structures | Use selection, loops and functions | Validate input
      Testing software: Test units, then the whole | Use valid, boundary and invalid data | Find the root cause of faults
      Digital law and emerging issues: Law covers data, misuse and copyright | Products should be accessible | New technology raises ethical questions
    Software at work:
      Data in organisations: Data has types and formats | Quality affects decisions | Control who has access
      Digital environments: Systems are physical, virtual or in the cloud | Networks use layered protocols | Redundancy makes them resilient
      Digital security: Protect confidentiality, integrity and availability | Threats are technical and human | Use several layers of defence
      Building a solution for a client: Analyse requirements | Design, build and test in cycles | Improve it from feedback

t-level-management:
  follows: T Level Technical Qualification in Management and Administration
  serves:
    - { level: 3, title: T Level Management and Administration }
  modules:
    How organisations work:
      Business context: Organisations differ in purpose and legal form | Outside forces shape strategy | Governance holds leaders to account
      People in organisations: Employment runs from recruitment to leaving | Law protects equality and safety | Leadership style affects motivation
      Quality and compliance: Standards define quality | Audits check it | Regulators can penalise failures
      Finance in organisations: Budgets plan income and spending | Profit differs from cash | Reports inform decisions
    Getting work done:
      Policies and procedures: A policy states intent | A procedure gives the steps | Indicators measure performance
      Managing projects: Balance scope, time and cost | Track risks | Review the results
      Supporting change: Explain why it is needed | Involve those affected | Check that it lasts
      Business behaviours: Suit communication to its audience | Prioritise your work | Act professionally

t-level-construction-design:
  follows: T Level Technical Qualification in Design, Surveying and Planning for Construction
  serves:
    - { level: 3, title: 'T Level Design, Surveying and Planning for Construction' }
  modules:
    Construction principles:
      Construction health and safety: Clients, designers and contractors have legal duties | Risk assessments lead to method statements | Remove hazards by design where possible
      Construction science: Materials respond to load and weather | U-values measure heat loss | Light and sound affect comfort
      Measurement and construction maths: Use consistent units and scales | Calculate areas and volumes | Trigonometry gives heights and angles
      Building technology: The substructure carries loads to the ground | The superstructure stands above it | Parts can be made off site
    The construction industry:
      Designing buildings: Start from the client’s brief | Site, cost and planning limit a design | Drawings communicate it
      Digital construction: Building information modelling shares one set of data | Survey instruments capture a site | Data must be accurate and secure
      Sustainable construction: Consider a building’s whole life | Cut energy use and waste | Source materials responsibly
      Construction projects and law: Work is won by tender | Contracts set duties | Planning permission and building regulations are separate

t-level-engineering:
  follows: T Level core in Engineering and Manufacturing
  serves:
    - { level: 3, title: 'T Level (.* for Engineering and Manufacturing|Engineering, Manufacturing, Processing and Control)' }
  modules:
    Engineering principles: btec-engineering
    Engineering in industry:
      Engineering materials: Structure decides properties | Heat treatment changes metals | Tests reveal strength and hardness
      Engineering representations: Drawings follow standard conventions | Symbols show components | Tolerances set limits of size
      Mechatronics and control: Sensors give inputs and actuators act | Controllers run programs | A closed loop uses feedback
      Safety and quality in engineering: Assess and control risk | Follow standard procedures | Improve continuously
      Commercial engineering: Cost includes materials, labour and overheads | Manage stock and assets | Plan projects against time and budget
