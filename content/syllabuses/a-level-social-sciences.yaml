a-level-psychology:
  follows: AQA A level Psychology
  serves:
    - { level: 3, title: A level Psychology }
  modules:
    Social influence and memory:
      Conformity: People conform to be liked or to be right | Asch varied group size, unanimity and difficulty | Compliance is public, and internalisation is private too
      Obedience and resistance: Milgram found that proximity, location and uniform affect obedience | Social support helps people resist | A consistent, committed minority can persuade
      Models of memory: The multi-store model has sensory, short-term and long-term stores | They differ in coding, capacity and duration | Working memory is run by a central executive
      Forgetting and eyewitnesses: Interference and missing cues cause forgetting | Leading questions can distort testimony | The cognitive interview improves recall
    Attachment and mental health:
      Explaining attachment: Harlow’s monkeys chose comfort over food | Learning theory links attachment to feeding | Bowlby proposed a critical period and an internal working model
      Types of attachment and deprivation: The Strange Situation finds secure, avoidant and resistant types | Their shares vary between cultures | Romanian orphans adopted early recovered best
      Defining mental health conditions: One test is statistical rarity | Others are breaking social norms and failing to function | Jahoda described ideal mental health
      Phobias, depression and OCD: Conditioning can start and maintain a phobia | CBT challenges negative thoughts | OCD is linked to genes and serotonin
    Approaches and methods:
      Learning approaches: Classical conditioning is learning by association | Operant conditioning is learning by consequence | Bandura showed learning by imitation
      Cognitive and biological approaches: Schemas shape how we interpret events | Mental processes are inferred from behaviour | Genes and neurochemistry affect behaviour
      Designing research: An experiment changes one variable and measures another | Designs use independent groups, repeated measures or matched pairs | Ethics need consent and protection from harm
      Describing research data: Data can be quantitative or qualitative | Mean, median and mode show the centre | Correlation does not show cause
    Brain, debates and testing:
      Psychodynamic and humanistic approaches: Freud stressed the unconscious | Defence mechanisms protect the ego | Maslow and Rogers stressed free will and growth
      Neurons and hormones: Neurotransmitters excite or inhibit the next neuron | Glands release hormones into the blood | Adrenaline drives fight or flight
      The brain: Some functions are localised or lateralised | The brain can reorganise after injury | Scans and recordings differ in their detail of place and time
      Issues and debates: Research can carry gender or cultural bias | Nature and nurture interact | Reductionism explains behaviour by its simplest parts
      Inferential testing: The design and level of data decide the test | The usual significance level is 0.05 | A Type I error rejects a true null hypothesis
    First option [option]:
      Relationships: Self-disclosure and similarity affect attraction | Rusbult links commitment to investment | Duck describes phases of breakdown
      Gender: Chromosomes and hormones affect sex development | Children form gender schemas | Culture and media influence gender roles
      Cognition and development: Piaget described four stages | Vygotsky stressed help from others | Theory of mind is understanding others’ beliefs
    Second and third options [option]:
      Schizophrenia: Symptoms are positive or negative | Explanations include dopamine and family stress | Treatments include antipsychotics and CBT
      Eating behaviour: Food preferences are evolved and learned | Ghrelin raises appetite and leptin lowers it
      Stress: Long-term stress raises cortisol | Hardiness and social support help people cope
      Aggression: The limbic system and testosterone play a part | Aggression can be learned by watching
      Forensic psychology: Profiling is top-down or bottom-up | Responses to offending include custody and restorative justice
      Addiction: Addiction involves tolerance and withdrawal | Reward and cues maintain it

as-level-psychology:
  follows: AQA AS Psychology
  serves:
    - { level: 3, title: AS level Psychology }
  modules:
    Social influence and memory: a-level-psychology
    Attachment and mental health: a-level-psychology
    Approaches and methods: a-level-psychology

a-level-sociology:
  follows: AQA A level Sociology
  serves:
    - { level: 3, title: A level Sociology }
  modules:
    Education:
      The role of education: Functionalists say that schools teach shared values | Marxists say that they reproduce class inequality | The New Right favours competition
      Differences in achievement: Results differ by class, gender and ethnicity | Material deprivation limits learning | Cultural capital favours the middle class
      Inside schools: Labels can become self-fulfilling | Streaming can create subcultures | The hidden curriculum teaches unstated norms
      Education policy: Comprehensives replaced most selection at 11 | The 1988 Act brought in market forces | Globalisation and privatisation shape policy
    Theory and methods:
      Sociological research methods: Questionnaires are reliable but can lack depth | Observation and interviews can give valid detail | Choice depends on practical, ethical and theoretical factors
      Researching schools: Pupils are a vulnerable group | Heads act as gatekeepers | A researcher’s status affects answers
      Sociological theories: Consensus theories stress shared values | Marxism and feminism stress conflict | Action theories start from people’s meanings
      Science, values and policy: Positivists seek social laws | Interpretivists seek understanding | Sociologists dispute whether research can be free of values
    Crime and deviance:
      Explaining crime: Merton linked crime to blocked goals | Becker said that deviance is a label | Realists focus on practical causes and remedies
      Patterns of crime: Official figures miss unreported crime | Recorded offending varies by class, gender and ethnicity | Policing shapes those patterns
      Global crime and the media: Globalisation opens new criminal markets | States and firms commit crimes too | The media can start moral panics
      Control, punishment and victims: Prevention can target places or social causes | Foucault described control by surveillance | The risk of being a victim is unequal
    First option [option]:
      Families and households: Family forms have become more diverse | Domestic work is still shared unequally | Childhood is socially constructed
      Culture and identity: Socialisation passes on culture | Class, gender and ethnicity shape identity
      The sociology of health: Illness is partly socially defined | Health and access to care are unequal
      Work, poverty and welfare: Poverty can be absolute or relative | State, private and voluntary bodies give welfare
    Second option [option]:
      Beliefs in society: Religion can preserve or change society | Churches, sects and cults differ | Secularisation is disputed
      The media in society: Ownership can shape content | News is selected and constructed
      Global development: Modernisation and dependency theories disagree | Aid and trade have mixed effects
      Stratification: Class, status and power affect life chances | Social mobility is hard to measure

a-level-business:
  follows: Pearson Edexcel A level Business
  serves:
    - { level: 3, title: 'A level Business( Studies)?' }
  modules:
    Marketing and people:
      Meeting customer needs: Markets can be mass or niche | Research is primary or secondary | Segmentation groups similar customers
      Demand, supply and elasticity: Price settles where demand meets supply | Price elasticity compares percentage changes in demand and price | Raising the price raises revenue when demand is inelastic
      Marketing strategy: The mix is product, price, place and promotion | Products pass through a life cycle | The Boston Matrix compares market share and growth
      Managing people: Structures can be tall, flat or matrix | Taylor stressed pay, and Herzberg the work itself | Leadership style should suit the situation
      Entrepreneurs and ownership: Entrepreneurs take risks for reward | Companies give owners limited liability | Every choice has an opportunity cost
    Managing a business:
      Raising finance: Retained profit is an internal source | Loans cost interest and shares dilute control | A cash-flow forecast shows when money is needed
      Financial planning: Contribution is price less variable cost | Break-even output is fixed costs over contribution per unit | A variance is the gap between budget and actual
      Profit and liquidity: Profit is not the same as cash | A margin is profit as a share of revenue | The current ratio compares current assets and liabilities
      Managing resources: Productivity is output per unit of input | Just-in-time cuts stock | Quality assurance prevents faults
      External influences: Interest and exchange rates affect costs and demand | Law protects consumers and workers | Competition limits prices
    Business strategy:
      Objectives and strategy: Ansoff’s Matrix pairs products with markets | Porter contrasts low cost with differentiation | SWOT and PESTLE review a firm’s position
      Business growth: Growth is organic or by merger and takeover | Economies of scale cut unit cost | Overtrading strains cash
      Decision-making techniques: Net present value discounts future returns | Decision trees weigh outcomes by probability | The critical path sets a project’s shortest time
      Culture and stakeholders: Culture shapes how decisions are made | Stakeholders’ aims can conflict | Ethics can trade off against profit
      Assessing competitiveness: Gearing shows reliance on long-term debt | Return on capital employed measures profitability | Labour turnover shows how many staff leave
      Managing change: Change has internal and external causes | People resist what they fear | Continuity plans prepare for shocks
    Global business:
      Globalisation and trade: Cheaper transport and communication increase trade | Tariffs and quotas protect home firms | Trading blocs lower barriers between members
      Entering global markets: Saturated home markets push firms abroad | Joint ventures share risk | Marketing may need adapting to local culture
      Multinationals: They bring jobs and investment | They can shift profits to cut tax | Governments and pressure groups try to control them

a-level-economics:
  follows: Pearson Edexcel A level Economics A
  serves:
    - { level: 3, title: A level Economics }
  modules:
    Markets and market failure:
      The economic problem: Resources are scarce and wants are not | Opportunity cost is the next best choice given up | Specialisation raises output
      Supply, demand and price: Prices ration, signal and give incentives | Elasticity measures how strongly quantity responds | Taxes and subsidies shift supply
      Market failure: Externalities fall on third parties | Public goods are non-rival and non-excludable | Information gaps misallocate resources
      Government intervention: Tools include taxes, price limits and regulation | Permits put a price on pollution | Government failure leaves a net welfare loss
    The national economy:
      Measuring the economy: Real GDP removes the effect of inflation | The CPI tracks a weighted basket of prices | Unemployment counts those seeking and available for work
      Aggregate demand and supply: Aggregate demand is C + I + G + (X − M) | Costs shift short-run supply | Productive capacity sets long-run supply
      National income and growth: Injections add to the circular flow | The multiplier magnifies a change in spending | An output gap compares actual and potential output
      Macroeconomic policy: Monetary policy uses interest rates and asset purchases | Fiscal policy uses tax and spending | Supply-side policy raises capacity
    Firms and workers:
      Costs, revenue and profit: Profit is greatest where marginal cost equals marginal revenue | Returns diminish in the short run | Economies of scale cut long-run average cost
      The growth and aims of firms: Integration is horizontal, vertical or conglomerate | Owners’ and managers’ aims can differ | Firms may pursue revenue or sales instead of profit
      Market structures: Perfect competition leaves normal profit in the long run | Oligopolists depend on each other’s choices | Barriers to entry protect monopoly
      The labour market: Demand for labour is derived from demand for output | A monopsony can hold wages down | Immobility causes shortages and unemployment
      Competition policy: Regulators examine mergers | Price caps limit monopoly power | A regulator can be captured by its industry
    The global economy:
      International trade: Comparative advantage rests on opportunity cost | Tariffs raise prices and cut imports | Terms of trade compare export and import prices
      Exchange rates and the balance of payments: A weaker currency makes exports cheaper | The current account records trade, income and transfers | Productivity affects competitiveness
      Inequality and development: The Gini coefficient measures inequality | The HDI combines health, education and income | Strategies can be market-led or interventionist
      The financial sector and the state: Banks channel savings to borrowers | Moral hazard encourages risk | Yearly deficits add to the national debt

a-level-politics:
  follows: Pearson Edexcel A level Politics
  serves:
    - { level: 3, title: A level Politics }
  modules:
    UK politics:
      Democracy and participation: Democracy can be direct or representative | The vote was widened in stages from 1832 | Pressure groups seek influence and not office
      Political parties: Parties choose candidates and form governments | Each holds rival traditions | Their funding is disputed
      Electoral systems: First past the post favours concentrated support | Proportional systems match seats to votes more closely | Referendums put one question to voters
      Voting and the media: Age, class and education affect voting | Leaders and competence matter too | The media help to set the agenda
    UK government:
      The constitution: It is uncodified | Its sources include statute, common law and convention | Devolution passed powers to the nations
      Parliament: It makes law, scrutinises and represents | The Commons has primacy over the Lords | Select committees examine departments
      The prime minister and cabinet: The prime minister appoints ministers | Ministers share collective responsibility | Power depends on the majority and on events
      Relations between the branches: The Supreme Court cannot strike down an Act | Judicial review tests ministers’ actions | Parliament holds legal sovereignty
    Political ideas:
      Liberalism: It puts individual freedom first | Classical liberals want a minimal state | Modern liberals want an enabling one
      Conservatism: It values order and tradition | One-nation thinking stresses social duty | The New Right joins free markets to authority
      Socialism: It values equality and cooperation | Marx expected revolution | Social democrats seek to reform capitalism
      One further political idea: The choices are anarchism, ecologism, feminism, multiculturalism and nationalism | Compare its strands on human nature, state, society and economy
    Comparative politics [option]:
      US government and politics: The codified constitution separates powers | Federalism shares power with the states | The Supreme Court can strike down laws
      Global politics: Realists stress states and power | Liberals stress cooperation | Globalisation challenges sovereignty

a-level-law:
  follows: AQA A level Law
  serves:
    - { level: 3, title: A level Law }
  modules:
    The legal system:
      The nature of law: Criminal law punishes and civil law settles disputes | Law and morality overlap | The rule of law binds government too
      Making legislation: A bill normally passes both Houses and gets Royal Assent | An Act can delegate law-making | Parliament and the courts control delegated law
      Statutory interpretation: The literal rule takes the plain meaning | The golden rule avoids absurdity | The purposive approach asks what Parliament intended
      Judicial precedent: Higher courts bind lower ones | The ratio is the binding reason | A case can be distinguished on its facts
      Courts and legal people: Magistrates hear most criminal cases | Juries decide guilt in the Crown Court | Judges are independent of government
    Criminal law:
      Elements of a crime: Actus reus is the guilty act | Mens rea is the guilty mind | Causation must be factual and legal
      Non-fatal offences: Assault makes someone expect immediate unlawful force | Battery applies unlawful force | Grievous bodily harm is really serious harm
      Murder and manslaughter: Murder needs intent to kill or cause serious harm | Loss of control and diminished responsibility are partial defences | Manslaughter can be by unlawful act or gross negligence
      Theft, robbery and attempts: Theft is dishonestly appropriating another’s property, meaning to deprive them permanently | Robbery is theft with force or its threat | An attempt goes beyond mere preparation
      Criminal defences: Self-defence allows reasonable force | Duress is no defence to murder | Voluntary intoxication does not excuse crimes of basic intent
    Tort:
      Negligence: The claimant proves duty, breach and damage | The standard is the reasonable person | The kind of damage must be foreseeable
      Occupiers’ liability: The 1957 Act protects lawful visitors | The 1984 Act gives trespassers less protection | An adequate warning can discharge the duty
      Nuisance and vicarious liability: Private nuisance interferes with the use of land | Rylands v Fletcher covers dangerous escapes | Employers answer for torts in the course of employment
      Defences and remedies in tort: Contributory negligence reduces damages | Consent is a full defence | An injunction orders conduct to stop
    One further area of law [option]:
      Contract law: A contract needs agreement, consideration and legal intent | Terms are express or implied | Breach gives a right to damages
      Human rights law: The Human Rights Act gives effect to the European Convention | Articles 8, 10 and 11 are qualified rights | Limits must be lawful and proportionate
