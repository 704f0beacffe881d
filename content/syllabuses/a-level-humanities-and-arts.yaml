a-level-history:
  follows: AQA A level History
  serves:
    - { level: 3, title: A level History }
  modules:
    The breadth study:
      Change and continuity: The study covers about a century | Track politics, economy, society and ideas | Judge the pace and extent of change
      Cause and consequence: Separate long-term causes from triggers | Show how causes link | Weigh individuals against wider forces
      Historians’ interpretations: Find each extract’s main argument | Test it against your own knowledge | Judge how convincing it is
    The depth study:
      A period in depth: Learn a close chronology of events | Explain the motives of key people | Connect political, social and economic developments
      Primary sources: Consider who made a source, when and why | Read its tone and emphasis | Judge its value for the question in context
      The history essay: Answer the exact question | Support each point with precise evidence | Sustain a judgement to the end
    The historical investigation:
      Choosing a historical question: Set it in about 100 years | Choose an issue that historians dispute | Do not repeat your examined topics
      Researching and writing history: Evaluate several primary sources | Compare two historians’ views | Reference everything that you use

a-level-geography:
  follows: AQA A level Geography
  serves:
    - { level: 3, title: A level Geography }
  modules:
    Water and carbon:
      The water cycle: A system has inputs, stores, flows and outputs | The water balance links rainfall, runoff and evaporation | A hydrograph shows a river’s response to rain
      The carbon cycle: Rock is the largest carbon store | Photosynthesis removes carbon from the air | Burning fuel and clearing land release it
      Water, carbon and climate: Feedback can amplify or damp change | Rainforests link both cycles | Mitigation cuts emissions or stores carbon
    Global systems and places:
      Global systems: Capital, labour, goods and information flow between countries | Interdependence is unequal | Transnational firms spread production
      Global governance: International bodies set norms and laws | The global commons belong to no state | A treaty system protects Antarctica
      Changing places: A place is a location with meaning | Internal and external factors shape its character | Insiders and outsiders see it differently
    Geographical investigation:
      Geographical data: Maps and GIS show patterns | Statistical tests check relationships | Qualitative sources show experience
      Independent fieldwork: Set your own question from the course | Collect primary data with a justified sample | Analyse, conclude and evaluate
    One landscape [option]:
      Coastal systems: Waves erode, carry and deposit sediment | Changing sea level shapes coasts | Management can be hard or soft
      Glacial systems: A glacier’s budget balances gain and loss | Ice and meltwater make distinct landforms
      Hot desert systems: Wind and rare floods shape deserts | Climate and land use drive desertification
    One physical and one human topic [option]:
      Hazards: Plate movement causes earthquakes and volcanoes | Storms and wildfires depend on climate | Vulnerability decides the impact
      Ecosystems under stress: Energy and nutrients flow through ecosystems | Human activity reduces biodiversity
      Urban environments: Cities grow, decline and regenerate | They alter climate and drainage
      Population and the environment: Climate and soils affect food and health | Birth and death rates fall with development
      Resource security: Water, energy and minerals are unevenly spread | Supply has political and environmental costs

a-level-english-literature:
  follows: AQA A level English Literature A
  serves:
    - { level: 3, title: A level English Literature }
  modules:
    Reading set texts:
      A Shakespeare play: Analyse verse, prose and imagery | Treat the play as something staged | Link an extract to the whole
      Poetry before 1900: Relate form and metre to meaning | Identify the speaker and tone | Place a poem in its tradition
      The novel: Ask who narrates and how reliably | Trace structure, setting and motif | Treat characters as the writer’s constructions
      Modern drama and poetry: Read stage directions as closely as speech | Notice where writers break conventions | Connect texts through their shared period
      Unseen poetry and prose: Form an overall reading first | Choose a few telling details | Explain how methods shape meaning
    Literary argument:
      Literary context: Texts reflect when they were written | Readers in other times respond differently | Use context only where it explains the text
      Critical views: A text allows several readings | Feminist and Marxist critics ask about power | Test a view against the words
      Comparing texts: Organise by idea and not by text | Compare methods as well as themes | Keep a clear line of argument
      The independent critical study: Compare two texts, one from before 1900 | Frame a question that invites debate | Cite sources and give a bibliography

a-level-english-language:
  follows: AQA A level English Language
  serves:
    - { level: 3, title: A level English Language }
  modules:
    Analysing language:
      Words and grammar: Lexis is vocabulary and semantics is meaning | Words build phrases and clauses | Voice and modality shape a viewpoint
      Sound, pragmatics and discourse: Phonology studies speech sounds | Pragmatics studies implied meaning | Discourse is how whole texts are organised
      Meanings and representations: Audience, purpose, genre and mode shape a text | Texts position their readers | Compare texts from different times
    Children’s language:
      Learning to speak: Children move from single words to telegraphic speech | Errors such as "runned" show rule learning | Theories weigh inborn ability against interaction
      Learning to read and write: Children link letters to sounds | Early spelling is often phonetic | They learn the conventions of genres
    Diversity and change:
      Regional and social variation: Accent is pronunciation, and dialect includes words and grammar | Speakers converge or diverge | Prestige can be overt or covert
      Gender, occupation and ethnicity: Groups use language to show identity | Dominance and difference models are contested | Jargon includes and excludes
      Language change and world Englishes: Words are borrowed, coined and changed in meaning | Printing and dictionaries spread a standard | English has many global varieties
      Attitudes to language: Prescriptivists judge usage | Descriptivists record it | Opinion writing must explain ideas to non-specialists
    Language in action:
      A language investigation: Ask a focused question | Collect data ethically | Analyse it with linguistic methods
      Original writing and commentary: Write to persuade, tell a story or inform | Study a style model | Explain your language choices

a-level-religious-studies:
  follows: OCR A level Religious Studies
  serves:
    - { level: 3, title: A level Religious Studies }
  modules:
    Philosophy of religion:
      Ancient philosophy and the soul: Plato held that the Forms are most real | Aristotle explained things by four causes | Dualists separate mind and body
      Arguments for God: Design arguments start from order | Cosmological arguments seek a first cause | Ontological arguments start from the idea of God
      Religious experience: James described mystical experience | Conversion can change a life | Psychology offers other explanations
      The problem of evil: Evil challenges a good, all-powerful God | Augustine blamed misused free will | Hick saw suffering as soul-making
      God and religious language: Foreknowledge raises questions about freedom | Aquinas spoke of God by analogy | Ayer called unverifiable claims meaningless
    Religion and ethics:
      Natural law and situation ethics: Aquinas drew precepts from human purpose | Double effect separates intention from side effect | Fletcher made love the only rule
      Kant and utilitarianism: Kant grounded duty in universal law | People must never be treated only as means | Utilitarians seek the greatest happiness
      Applied ethics: Euthanasia sets sanctity against quality of life | Business ethics weighs profit and responsibility | Theories differ on sexual ethics
      Meta-ethics and conscience: Naturalists treat good as a fact | Emotivists treat it as a feeling | Aquinas linked conscience to reason, and Freud to the superego
    Thought in one religion:
      Beliefs and sources of authority: Study teaching on human nature and ultimate reality | Scripture is read in different ways | Thinkers develop a tradition over time
      Religion and modern society: Traditions respond to pluralism | Views on gender differ within them | Secularism challenges their public role

a-level-art:
  follows: AQA A level Art and Design
  serves:
    - { level: 3, title: 'A level Art and Design( \(.*)?' }
  modules:
    Developing as an artist:
      Researching artists: Analyse how and why a work was made | Place it in its culture and time | Let it inform your own ideas
      Recording observations: Draw or photograph from first-hand sources | Use line, tone, colour and form | Annotate what you notice
      Experimenting with media: Try materials and processes with a purpose | Review each result | Refine the most promising
      Composition and meaning: Scale, balance and contrast direct attention | Imagery carries associations | Choices should serve your intention
    Assessed art:
      The personal investigation: Sustain one theme of your own | Show the path from idea to outcome | It carries 60% of the marks
      Writing about your art: Write 1,000 to 3,000 words of continuous prose | Link it to your practical work | List your sources
      The externally set assignment: Choose one starting point | Prepare studies beforehand | Make the outcome in 15 supervised hours

a-level-media:
  follows: Eduqas A level Media Studies
  serves:
    - { level: 3, title: A level Media Studies }
  modules:
    The media framework:
      Media language: Signs denote and connote | Genres repeat and vary conventions | Narratives disrupt and restore order
      Representation: Representations are selected and constructed | Stereotypes reflect unequal power | Media offer models of identity
      Media industries: Ownership is concentrated | Firms reduce risk with stars and formats | Digital media are hard to regulate
      Media audiences: Producers target and categorise audiences | Readings can be preferred, negotiated or oppositional | Fans make content too
    Media forms:
      Advertising and music video: Images and words build a brand | Intertextuality borrows meanings | Products reflect their time
      Newspapers and magazines: Selection shows political values | Layout addresses a readership | Print has moved online
      Television, radio and film: Public service broadcasters have a remit | Marketing and distribution reach global audiences | Regulators classify or restrict content
      Games and online media: Users take an active part | Platforms converge | Creators build a personal brand
      A cross-media production: Work to a set brief | Make linked products in two forms | Address a stated audience

a-level-pe:
  follows: AQA A level Physical Education
  serves:
    - { level: 3, title: A level Physical Education }
  modules:
    The body in sport:
      Heart and lungs in exercise: Cardiac output is stroke volume times heart rate | Blood is redirected to working muscle | Receptors regulate breathing
      Muscles and movement: Muscles work in antagonistic pairs | Fibre types suit endurance or power | Movement occurs in three planes
      Energy systems: Phosphocreatine fuels about ten seconds of effort | Anaerobic glycolysis makes lactate | The aerobic system fuels long effort
      Training, diet and injury: Training needs specificity and progressive overload | Periodisation times a peak | Injuries are acute or chronic
      Biomechanics: Newton’s laws explain sporting motion | Most levers in the body are third class | Tucking speeds up a spin
    The mind in sport:
      Learning skills: Learners pass through cognitive, associative and autonomous stages | Practice should suit the skill | Feedback guides improvement
      Processing information: Selective attention filters cues | More choices slow reaction | Anticipation saves time
      Arousal and motivation: Performance often peaks at moderate arousal | Anxiety is cognitive or somatic | Motivation is intrinsic or extrinsic
      Teams and confidence: Cohesion helps a team | Social loafing reduces effort | Past success builds self-efficacy
    Sport and society:
      The growth of modern sport: Industry and railways spread organised sport | Public schools wrote down rules | Barriers to taking part remain unequal
      Money, ethics and technology in sport: Sport, media and sponsors depend on each other | Doping and violence break its ethics | Data guides training and officials
      Performance and its analysis: Perform or coach in one activity | Identify weaknesses | Use theory to correct them

a-level-french:
  follows: AQA A level French
  serves:
    - { level: 3, title: A level French }
  modules:
    French-speaking society:
      Family, technology and volunteering in France: Discuss changing family forms | Weigh the benefits and dangers of life online | Explain what volunteers give and gain
      Diversity, exclusion and crime in France: Discuss life in a diverse society | Describe help for people on the margins | Compare prison with other penalties
      French-speaking heritage, music and cinema: Explain how heritage is preserved | Discuss contemporary music | Describe cinema’s place as the seventh art
      Politics in the French-speaking world: Discuss young people and voting | Explain strikes and union power | Debate immigration policy
      Advanced French grammar: Use the subjunctive after doubt, wish and necessity | Match tenses in sentences with si | Recognise the past historic
    Advanced language skills:
      Listening, reading and summarising: Find the main points and opinions | Infer meaning from context | Summarise in your own words
      Translating both ways: Carry over the whole meaning | Check tense and agreement | Write naturally in each language
      Writing about a book or film: Know its themes, characters and setting | Analyse its techniques | Argue in the language with evidence
      Speaking and the research project: Research a topic from a country that speaks the language | Present your findings briefly | Defend your views in discussion

a-level-spanish:
  follows: AQA A level Spanish
  serves:
    - { level: 3, title: A level Spanish }
  modules:
    Hispanic society:
      Values, technology and equality in the Hispanic world: Discuss changes in family and religion | Weigh the influence of the internet | Describe progress on equal rights
      Immigration and integration in the Hispanic world: Explain why people migrate | Discuss racism and laws against it | Describe how cultures live together
      Hispanic culture and regional identity: Discuss the influence of celebrities | Compare Spain’s regional customs and languages | Describe artistic and historic heritage
      Politics in the Hispanic world: Discuss young people and unemployment | Compare monarchy and dictatorship | Explain popular protest
      Advanced Spanish grammar: Choose between ser and estar | Use the present and imperfect subjunctive | Match tenses in sentences with si
    Advanced language skills: a-level-french

a-level-drama:
  follows: AQA A level Drama and Theatre
  serves:
    - { level: 3, title: A level Drama and Theatre }
  modules:
    Interpreting theatre:
      Interpreting set plays: Read as a performer, director and designer | Use the play’s social and historical context | Justify choices by their effect on an audience
      Theatre design: Set and costume establish a world | Light and sound shape mood | The stage layout fixes the audience’s view
      Evaluating live theatre: Identify the production’s aims | Describe exact moments | Judge how well they worked
    Making theatre:
      Theatre practitioners: Stanislavski sought truthful acting | Brecht kept audiences thinking critically | Apply one practitioner’s methods consistently
      Creating original drama: Devise from research and improvisation | Shape the piece as a group | Record decisions in a working notebook
      Performing extracts: Explore extracts from three plays | Perform or design the last for assessment | Reflect on your interpretation

a-level-product-design:
  follows: 'AQA A level Design and Technology: Product Design'
  serves:
    - { level: 3, title: 'A level Design and Technology: Product Design' }
  modules:
    Technical principles:
      Materials and their properties: Hardness, toughness and strength are different properties | Thermoplastics can be reshaped by heat | Composites combine materials’ strengths
      Forming, joining and finishing: Processes add, remove or reshape material | Injection moulding suits high volumes | Finishes protect and decorate
      Industrial and digital manufacture: Scale runs from one-off to mass production | CAD models can drive machines | Lean production cuts waste
      Safety and protecting designs: Risk assessment controls hazards | Products must meet safety law | Patents protect inventions
    Designing and making:
      Design history: The Arts and Crafts movement valued handwork | The Bauhaus joined function to industry | New technology changes products
      Design methods: Start from users’ needs | Anthropometric data guides size | Prototype, test and repeat
      Responsible design: Consider the whole life cycle | Design for repair and reuse | Reduce energy and packaging
      Accuracy and evaluation: A tolerance is the variation allowed | Jigs make work repeatable | Test against the specification

extended-project:
  follows: AQA Level 3 Extended Project
  serves:
    - { level: 3, title: '(Extended )?Project( Qualification)?' }
  modules:
    Planning and researching a project:
      Choosing a project title: Go beyond your other courses | Make the question narrow enough to answer | Agree it with your supervisor
      Managing your project: Set aims and dates | Keep a production log | Explain each change of plan
      Using sources: Draw on a wide range | Judge reliability and bias | Reference them to avoid plagiarism
      Research ethics: Get informed consent | Protect personal data | Assess risks first
    Finishing a project:
      Analysing your findings: Compare evidence on each side | Link it to your question | Admit its limits
      Writing the project report: A report alone is about 5,000 words | An artefact needs a report of at least 1,000 | Reach a supported conclusion
      Presenting your project: Speak to non-specialists | Cover process and findings | Answer live questions
      Reviewing your project: Judge it against your aims | Say what you learned | Say what you would change

a-level-film:
  follows: Eduqas A level Film Studies
  serves:
    - { level: 3, title: A level Film Studies }
  modules:
    How films work:
      Cinematography and mise-en-scène: Framing and lighting guide attention | Setting and costume carry meaning | Camera movement places the viewer
      Editing, sound and performance: Continuity editing hides its cuts | Diegetic sound belongs to the story’s world | Acting styles vary
      Narrative, ideology and the spectator: A plot orders a story’s events | Films carry values | Spectators respond in different ways
    Kinds of cinema:
      American cinema: Studios controlled classical Hollywood | New Hollywood gave directors more freedom | Independent films work outside the mainstream
      British and global film: Films reflect their society | Funding shapes what is made | National cinemas have their own styles
      Documentary, silent and experimental film: Documentaries construct their account of reality | Silent movements developed visual storytelling | Experimental films break conventions
      Making a short film or screenplay: Work to a set brief | Learn from other short films | Evaluate your choices

a-level-philosophy:
  follows: AQA A level Philosophy
  serves:
    - { level: 3, title: A level Philosophy }
  modules:
    Knowledge and morality:
      Defining knowledge: The traditional view is justified true belief | Gettier cases challenge it | Replies add or replace a condition
      Perception, reason and doubt: Realists and idealists dispute what we perceive | Rationalists claim knowledge without experience | Descartes tested belief by doubt
      Normative ethical theories: Utilitarians judge consequences | Kant judges maxims | Aristotle asks what a virtuous person would do
      Moral language and its application: Realists hold that there are moral facts | Anti-realists deny it | Apply theories to lying, stealing and eating animals
    God and mind:
      The concept and existence of God: Divine attributes may conflict | Arguments are ontological, teleological or cosmological | Evil is evidence against
      The meaning of religious claims: Cognitivists treat them as true or false | Flew asked what would falsify them | Hick appealed to verification after death
      Dualism: Substance dualists separate mind from body | Property dualists appeal to consciousness | Interaction is hard to explain
      Physicalism and functionalism: Behaviourists analyse mind as dispositions | Identity theorists equate it with brain states | Functionalists define it by causal role
