gcse-english-language:
  follows: AQA GCSE English Language
  serves:
    - { level: 1/2, title: GCSE English Language }
  modules:
    Reading fiction:
      Finding and inferring meaning: Explicit information is stated | Implicit meaning is suggested | Support an inference with a short quotation
      Analysing language: Choose words and images that stand out | Explain their effect in context | Naming a technique is not enough
      Analysing structure: Notice where the focus shifts | Compare the opening and the ending | Explain why the writer chose that order
      Evaluating a text: Say how far you agree | Use the writer’s methods as evidence | Keep to the lines that you are given
    Reading non-fiction:
      Summarising two texts: Select details on the stated focus | Link them across the texts | Say what they imply
      Comparing viewpoints: Identify each writer’s attitude | Compare how they convey it | Move between both texts
      Reading nineteenth-century writing: Use context for unfamiliar words | Split long sentences into parts | Allow for the attitudes of the time
    Writing and speaking:
      Descriptive writing: Choose precise detail | Shift the focus between paragraphs | Keep one mood in mind
      Narrative writing: Use few characters and one main event | Keep viewpoint and tense steady | Plan the ending first
      Writing a viewpoint: Suit the form, audience and purpose | Develop one argument in order | Answer the opposing view
      Sentences and punctuation: Mark where each sentence ends | Vary sentences for effect | A comma alone cannot join two sentences
      Spelling and vocabulary: Use Standard English | Choose exact words | Leave time to check
      A spoken presentation: Organise ideas for your listeners | Answer their questions | It is reported apart from your grade

gcse-english-literature:
  follows: AQA GCSE English Literature
  serves:
    - { level: 1/2, title: GCSE English Literature }
  modules:
    Plays and novels:
      Shakespeare’s plot and characters: Know the order of key scenes | Track how characters change | Link an extract to the whole play
      Shakespeare’s language and themes: A soliloquy shows private thought | Repeated images build themes | Consider the first audience’s beliefs
      The nineteenth-century novel: Notice the narrator’s viewpoint | Link setting and character to themes | Relate it to the society of its time
      Modern prose or drama: Explain the writer’s message | Analyse structure or stagecraft | Learn short quotations, as no extract is given
    Poetry and essays:
      The poetry anthology: Know each poem’s speaker and ideas | Link form and imagery to meaning | Group poems by theme
      Comparing poems: Choose a second poem that suits the question | Compare ideas and methods | Use context where it helps
      Unseen poetry: Read for overall meaning first | Look for a change in tone | Analyse a few details closely
      Writing a literature essay: Open with a clear argument | Support it with references | Explain what the writer’s choices do

gcse-history:
  follows: AQA GCSE History
  serves:
    - { level: 1/2, title: GCSE History }
  modules:
    Thinking historically:
      Causes and consequences: Events have several causes | Some act slowly and some are triggers | Judge which mattered most
      Change and significance: Compare periods for similarity and difference | Factors include war, religion and technology | Significance can change over time
      Using historical sources: Read the content closely | Consider who made it and why | Test it against what you know
      Judging interpretations: Say how accounts differ | Explain why they might | Decide which is more convincing
    The four studies:
      A period study: Follow one country over about fifty years | Cover political, economic and social change | Explain the effects on people’s lives
      A wider world depth study: Explain why a conflict began | Trace how it developed | Say why it was hard to resolve
      A British thematic study: Follow one theme from medieval times to now | Identify turning points | Weigh the factors behind change
      A British depth study and site: Study government and life in one period | Link a site’s design to its use | Connect the site to wider events
    Common choices [option]:
      Germany from 1890 to 1945: Defeat and inflation weakened the Weimar Republic | The Depression raised Nazi support | Hitler became chancellor in 1933
      Conflict and tension from 1918 to 1939: Germans resented the Treaty of Versailles | The League failed in Manchuria and Abyssinia | Appeasement did not prevent war
      Health and the people: Medieval medicine relied on the four humours | Germ theory changed surgery and public health | The NHS began in 1948
      Elizabethan England: Religion and the succession caused plots | Poverty led to the Poor Laws | The Armada was defeated in 1588

gcse-geography:
  follows: AQA GCSE Geography
  serves:
    - { level: 1/2, title: GCSE Geography }
  modules:
    Hazards and the living world:
      Tectonic hazards: Most earthquakes and volcanoes are at plate margins | Effects are primary or secondary | Planning and protection reduce risk
      Weather hazards: Tropical storms form over warm oceans | They bring wind, rain and storm surges | The UK has floods, storms and heatwaves
      Climate change: Causes are natural and human | Mitigation reduces the causes | Adaptation copes with the effects
      Ecosystems and rainforests: Producers, consumers and decomposers are linked | Farming and logging clear rainforest | Selective logging and ecotourism can sustain it
      Hot deserts or cold environments: Plants and animals adapt to extremes | Development brings chances and difficulties | These environments are easily damaged
    UK landscapes:
      Coasts: Erosion forms cliffs, arches and stacks | Longshore drift builds spits | Defences are hard or soft
      Rivers: Erosion forms waterfalls and gorges | Meanders and flood plains form downstream | Land use affects flood risk
    People and resources:
      Urban growth: Migration and natural increase grow cities | Fast growth strains housing and services | Planning can improve life
      UK cities: Industry’s decline left derelict land | Regeneration brings new uses | Sustainable cities save water and energy
      The development gap: Income and the HDI measure development | Causes are physical, economic and historical | Investment, aid and fair trade can narrow it
      Changing economies: Manufacturing drives many emerging economies | The UK economy is mostly services | Its regions are unequal
      Managing resources: Food, water and energy are unevenly shared | Demand is rising | Supply can be made more sustainable
    Geographical skills:
      Maps and graphs: Read eastings before northings | Close contours mean steep ground | Describe patterns with figures
      Fieldwork and decisions: Carry out a physical and a human enquiry | Evaluate methods and conclusions | Justify a decision with evidence

gcse-religious-studies:
  follows: AQA GCSE Religious Studies A
  serves:
    - { level: 1/2, title: GCSE Religious Studies }
  modules:
    Studying two religions:
      Beliefs and teachings: Explain each religion’s central beliefs | Refer to its sources of authority | Show how beliefs influence people
      Religious practices: Describe worship and festivals | Explain why they matter | Compare traditions within a religion
      Religion in British society: Christianity is Britain’s main religious tradition | Many people follow other faiths or none | Compare contrasting beliefs on an issue
      Evaluating a religious claim: Give reasons for and against | Use religious teaching | Reach a justified conclusion
    Commonly chosen themes:
      Relationships and families: Religions teach about marriage and sex | Views on divorce and contraception differ | Gender equality is debated
      Religion and life: Believers read creation stories in different ways | Stewardship is a duty of care for the Earth | Sanctity of life shapes views on abortion and euthanasia
      Peace and conflict: A just war must meet conditions | Pacifists reject war | Religions work for reconciliation
      Crime and punishment: Punishment aims at retribution, deterrence or reform | Religions teach forgiveness | Views on the death penalty differ
    Other choices [option]:
      Christianity: Christians believe in one God as Trinity | Jesus’s death and resurrection bring salvation | Baptism and Holy Communion are central for most
      Islam: Tawhid is the oneness of God | The Qur’an was revealed to Muhammad | The Five Pillars shape Sunni practice
      God and revelation: Design and first cause are arguments for God | Suffering is an argument against | Revelation is general or special
      Human rights and social justice: Religions oppose prejudice | They teach responsible use of wealth | Freedom of belief is a human right

gcse-french:
  follows: AQA GCSE French
  serves:
    - { level: 1/2, title: GCSE French }
  modules:
    Themes in another language:
      People and lifestyle: Describe yourself, family and friends | Talk about healthy living | Discuss education and work
      Popular culture: Talk about free time | Describe customs and festivals | Give views on celebrity culture
      The world around us: Describe travel and places | Discuss media and technology | Talk about the environment and where you live
    French grammar:
      French nouns and adjectives: Nouns are masculine or feminine | Adjectives agree with their noun | Most adjectives follow it
      The French present tense: Endings follow the subject | Être, avoir, aller and faire are irregular | Ne and pas go round the verb
      French past and future: The perfect tense uses avoir or être | The imperfect says what used to happen | Aller with an infinitive gives the future
      Longer French sentences [higher]: The future and conditional share a stem | Relative pronouns join clauses | Depuis takes the present for something still going on
    Skills in another language:
      Listening and dictation: Link sounds to spellings | Listen for negatives and time words | Check the grammar of what you write
      Speaking tasks: Give clear answers in a role play | Read a short text aloud | Describe photos and develop a conversation
      Reading and translating: Find the gist, then the detail | Infer new words from context | Keep the tense when translating
      Writing tasks: Cover every point in the task | Use past, present and future | Give opinions with reasons

gcse-spanish:
  follows: AQA GCSE Spanish
  serves:
    - { level: 1/2, title: GCSE Spanish }
  modules:
    Themes in another language: gcse-french
    Spanish grammar:
      Spanish nouns and adjectives: Nouns are masculine or feminine | Adjectives agree with their noun | Most adjectives follow it
      The Spanish present tense: Verbs end in -ar, -er or -ir | Ser and estar both mean to be | Gustar agrees with the thing liked
      Spanish past and future: The preterite is for finished events | The imperfect says what used to happen | Ir a with an infinitive gives the future
      Longer Spanish sentences [higher]: Acabar de says what has just happened | Relative pronouns join clauses | The subjunctive follows wishes about other people
    Skills in another language: gcse-french

gcse-german:
  follows: AQA GCSE German
  serves:
    - { level: 1/2, title: GCSE German }
  modules:
    Themes in another language: gcse-french
    German grammar:
      German nouns and cases: Nouns have three genders and a capital letter | Articles change with case | Prepositions decide the case
      German verbs and word order: The verb is a main clause’s second idea | Weil sends the verb to the end | Modal verbs take an infinitive
      German past and future: The perfect tense uses haben or sein | Its participle goes last | Werden with an infinitive gives the future
      Longer German sentences [higher]: Relative clauses end with their verb | Um and zu express purpose | The simple past is common in written stories
    Skills in another language: gcse-french

gcse-business:
  follows: Pearson Edexcel GCSE Business
  serves:
    - { level: 1/2, title: 'GCSE Business( Studies)?' }
  modules:
    Starting a small business:
      Enterprise: Ideas come from changing needs and technology | Entrepreneurs take risks for reward | A business adds value
      Spotting an opportunity: Research finds what customers need | Segments group similar customers | A market map shows gaps
      Revenue, costs and cash: Profit is revenue less costs | At break-even they are equal | Net cash flow is inflows less outflows
      Making a start-up work: Limited liability protects owners’ own money | Location and the marketing mix affect sales | A plan helps to raise finance
      Outside influences on business: Stakeholders want different things | Law protects customers and staff | Interest rates and incomes affect demand
    Building a business:
      Growing a business: Growth is internal or by takeover | Globalisation opens markets | Ethics can conflict with profit
      Marketing decisions: Products have a life cycle | Price depends on costs and competition | The four parts of the mix must fit together
      Operations: Production is job, batch or flow | Just-in-time keeps little stock | Quality keeps customers
      Financial decisions: Gross profit is revenue less cost of sales | Net profit also takes off other costs | Average rate of return compares investments
      Human resources: Structures are tall or flat | Recruitment is internal or external | Pay, training and responsibility motivate

gcse-sociology:
  follows: AQA GCSE Sociology
  serves:
    - { level: 1/2, title: GCSE Sociology }
  modules:
    Sociology, families and schools:
      Sociological perspectives: Functionalists stress shared values | Marxists stress class conflict | Feminists stress gender inequality
      Social research: Methods include surveys, interviews and observation | A sample should be representative | Research needs consent
      Family forms and functions: Families socialise children | Forms include nuclear, extended and lone-parent | Perspectives disagree about who benefits
      Changing families: Couples’ roles can be joint or segregated | Law and attitudes made divorce easier | Fewer people marry
      Education and achievement: Schools teach skills and values | Results differ by class, gender and ethnicity | Labelling and setting affect pupils
    Crime and inequality:
      Crime and social control: Deviance breaks norms and crime breaks laws | Control is formal or informal | Explanations include strain and labelling
      Data on crime: Much crime goes unrecorded | Victim surveys reveal some of it | Patterns vary between social groups
      Social stratification: Class affects life chances | Status is ascribed or achieved | Mobility is movement between classes
      Poverty and power: Poverty is absolute or relative | Weber named three kinds of authority | Power is unequal in daily life

gcse-psychology:
  follows: AQA GCSE Psychology
  serves:
    - { level: 1/2, title: GCSE Psychology }
  modules:
    Cognition and behaviour:
      Memory: Information is encoded, stored and retrieved | First and last items are recalled best | Memories are reconstructed
      Perception: Perception interprets sensation | Depth cues show distance | Expectation affects what we see
      Development: Piaget described four stages | Nature and nurture both shape the brain | Dweck linked mindset to effort
      Psychological research: A hypothesis predicts how variables relate | Other variables must be controlled | Participants must be treated ethically
    Social context and behaviour:
      Social influence: People conform to groups | They tend to obey authority | Bystanders weigh the cost of helping
      Language and communication: Theories differ on whether thought or language comes first | Animal communication is more limited | Posture and eye contact carry meaning
      The brain and neurons: Neurons communicate across synapses | The four lobes have different roles | Scans show structure and activity
      Depression and addiction: Both have biological and psychological explanations | Treatments include medicine and therapy | They affect individuals and society

gcse-citizenship:
  follows: AQA GCSE Citizenship Studies
  serves:
    - { level: 1/2, title: GCSE Citizenship Studies }
  modules:
    Life and rights in Britain:
      Values and identity: Shared values include democracy and the rule of law | The UK has four nations | Migration has shaped its people
      The media and the wider world: A free press holds power to account | The UK belongs to the UN, NATO and the Commonwealth | It left the EU in 2020
      The justice system: Criminal and civil law have different courts | Everyone is presumed innocent | Citizens serve as jurors and magistrates
      Human rights: Rights come with responsibilities | The Human Rights Act protects them in UK law | Rights sometimes conflict
    Politics and taking part:
      Parliament and government: Parliament makes law | Government proposes policy and runs services | Taxes pay for public spending
      Elections and local power: MPs are elected by first past the post | Some powers are devolved | Councils run local services
      Bringing about change: Citizens can vote, petition and campaign | Pressure groups and unions act together | Digital tools widen participation
      Your citizenship action: Research a real issue | Plan and take action | Evaluate its effect
