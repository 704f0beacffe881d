gcse-maths:
  follows: AQA GCSE Mathematics
  serves:
    - { level: 1/2, title: GCSE Mathematics }
  modules:
    Number:
      Calculating with integers and decimals: Do brackets, then powers, then multiply or divide, then add or subtract | Two negatives multiply to a positive | Line up decimal points to add
      Factors, multiples and primes: A prime has exactly two factors | Every whole number above 1 is a prime or a product of primes | Prime factors give the HCF and LCM
      Fractions: Add with a common denominator | Multiply tops and bottoms | To divide, multiply by the reciprocal
      Powers and standard form: Add indices when multiplying powers of one base | A negative index gives a reciprocal | Standard form is a number from 1 to under 10 times a power of 10
      Rounding and estimating: Significant figures start at the first non-zero digit | Estimate by rounding to one significant figure | An error interval gives the possible values
      Surds and bounds [higher]: Simplify a surd by taking out square factors | Rationalise to clear a root from a denominator | A quotient is greatest with the upper bound over the lower
    Algebra:
      Expressions and formulae: Collect like terms | Expanding removes brackets and factorising puts them in | Change the subject with inverse operations
      Linear equations and inequalities: Do the same to both sides | Dividing by a negative reverses an inequality | Check by substituting
      Straight-line graphs: In y = mx + c, m is the gradient | The line crosses the y-axis at c | Parallel lines have equal gradients
      Sequences: A linear sequence has a constant difference | Its nth term starts with that difference times n | A geometric sequence has a constant multiplier
      Simultaneous equations: Eliminate one unknown | Substitute back for the other | The solution is where the graphs cross
      Quadratics and other graphs: A quadratic graph is a parabola | Factorise and set each bracket to zero | Cubic and reciprocal graphs have their own shapes
    Ratio and proportion:
      Ratio: Simplify by dividing every part equally | To share, find one part first | A ratio can be written as fractions of the whole
      Percentages: A 15% rise multiplies by 1.15 | Divide by the multiplier to find the original | Compound interest repeats the multiplier
      Direct and inverse proportion: In direct proportion the ratio stays constant | In inverse proportion the product stays constant | Compare value by unit price
      Compound measures: Speed is distance over time | Density is mass over volume | Pressure is force over area
    Geometry:
      Angles and polygons: A triangle’s angles add to 180° | Alternate angles on parallel lines are equal | A polygon’s exterior angles add to 360°
      Perimeter, area and volume: A triangle’s area is half base times height | A circle has area πr² and circumference πd | A prism’s volume is cross-section times length
      Transformations and vectors: Reflection, rotation and translation keep size | An enlargement needs a centre and a scale factor | Add column vectors part by part
      Constructions and bearings: A perpendicular bisector is equally far from two points | A locus is all points that fit a rule | Bearings run clockwise from north in three figures
      Congruence and similarity: Congruent shapes match in shape and size | Similar shapes have equal angles | Their sides share one scale factor
      Pythagoras and trigonometry: In a right-angled triangle, a² + b² = c² | Sine is opposite over hypotenuse | Inverse functions find angles
    Probability and statistics:
      Probability: All the outcomes’ probabilities add to 1 | Relative frequency estimates probability | Expected frequency is probability times trials
      Combined events: Multiply along a tree diagram’s branches | Add the separate routes | Venn diagrams show overlapping sets
      Averages and range: The mean is the total over the count | The median is the middle value in order | Use midpoints to estimate a grouped mean
      Charts and scatter graphs: A pie chart shares out 360° | A line of best fit gives estimates | Correlation does not prove cause
    Higher algebra:
      Solving harder quadratics [higher]: The quadratic formula finds any real roots | Completing the square gives the turning point | A sketch solves a quadratic inequality
      Algebraic fractions and proof [higher]: Factorise before cancelling | Write an odd number as 2n + 1 | A proof must cover every case
      Functions and iteration [higher]: In fg(x), apply g first | An inverse function undoes the original | Iteration feeds each answer back in
      Working with curves [higher]: A tangent’s gradient is a rate of change | Area under a speed-time graph is distance | The graph of f(x + a) moves left by a
    Higher geometry and data:
      Circle theorems [higher]: The angle at the centre is twice that at the circumference | Opposite angles of a cyclic quadrilateral add to 180° | A tangent meets the radius at 90°
      Sine and cosine rules [higher]: The sine rule pairs sides with opposite angles | The cosine rule links three sides and one angle | Area is half of ab sin C
      Vector proof and similar solids [higher]: Parallel vectors are multiples of each other | Area scales by the factor squared | Volume scales by the factor cubed
      Histograms and cumulative frequency [higher]: Frequency density is frequency over class width | A cumulative graph gives the quartiles | Box plots compare median and spread

gcse-statistics:
  follows: Pearson Edexcel GCSE Statistics
  serves:
    - { level: 1/2, title: GCSE Statistics }
  modules:
    Collecting and showing data:
      Planning a statistical enquiry: Start with a testable hypothesis | Data is qualitative, discrete or continuous | Primary data is collected first-hand
      Sampling and questionnaires: A random sample gives everyone an equal chance | A stratified sample keeps groups in proportion | Questions should not lead
      Statistical diagrams: Choose a chart to suit the data | Cumulative frequency graphs give quartiles | A cut axis can mislead
      Averages and spread: Outliers affect the mean more than the median | The interquartile range covers the middle half | Compare both centre and spread
    Analysing data and chance:
      Correlation: A scatter graph shows association | Extrapolation is unreliable | Rank correlation runs from −1 to 1
      Time series and index numbers: Moving averages show a trend | Seasonal variation repeats | An index compares with a base of 100
      Estimating from samples: A sample’s mean estimates the population’s | Larger samples are more reliable | A biased sample misleads at any size
      Probability and risk: More trials give a better estimate | Tree diagrams combine events | Relative risk compares two groups
      Standard deviation and distributions [higher]: Standard deviation measures spread about the mean | About 95% of normal data is within two of them | A binomial model counts successes in fixed trials

gcse-biology:
  follows: AQA GCSE Biology
  serves:
    - { level: 1/2, title: GCSE Biology }
  modules:
    Cells and organisation:
      Cells and microscopes: Plant and animal cells have a nucleus, and bacteria do not | Specialised cells suit their jobs | Magnification is image size over real size
      Cell division: Mitosis makes two identical cells | It is used for growth and repair | Stem cells can become other types
      Moving in and out of cells: Diffusion runs from high to low concentration | Osmosis moves water through a partially permeable membrane | Active transport needs energy
      Digestion and enzymes: An enzyme’s active site fits its substrate | Heat or the wrong pH denatures it | Bile emulsifies fat
      Heart, blood and health: The heart pumps blood round two circuits | Red cells carry oxygen | Smoking and diet affect the risk of disease
      Plant tissues: Xylem carries water upwards | Phloem carries sugars | Stomata control gas exchange and water loss
    Disease and energy in living things:
      Communicable disease: Pathogens include viruses, bacteria, fungi and protists | They spread by air, water and contact | White blood cells engulf them and make antibodies
      Vaccines and medicines: A vaccine prepares the immune system | Antibiotics kill bacteria but not viruses | New drugs are tested for safety, effect and dose
      Monoclonal antibodies [higher] [unshared]: They come from one clone of cells | They bind to one antigen | Pregnancy tests use them
      Plant disease [unshared]: Lack of nitrate stunts growth | Lack of magnesium yellows leaves | Plants have physical and chemical defences
      Photosynthesis: Light turns carbon dioxide and water into glucose and oxygen | It happens in chloroplasts | Light, temperature and carbon dioxide limit its rate
      Respiration: Aerobic respiration uses glucose and oxygen | Without oxygen, muscles make lactic acid | Yeast makes ethanol and carbon dioxide
    Control in the body:
      The nervous system: Receptors detect stimuli | Neurones carry impulses to effectors | Reflexes are fast and automatic
      The brain, eye and kidneys [unshared]: Parts of the brain have different jobs | The lens changes shape to focus | Kidneys filter blood and balance water
      Hormones and blood glucose: Glands release hormones into the blood | Insulin lowers blood glucose | In type 2 diabetes, cells stop responding to it
      Hormones in reproduction: FSH matures an egg and LH releases it | Oestrogen and progesterone maintain the womb lining | Contraception can be hormonal or not
      Negative feedback and fertility treatment [higher]: Negative feedback reverses a change | Thyroxine sets the metabolic rate | IVF uses FSH and LH to mature eggs
      Plant hormones [unshared]: Shoots grow towards light | Roots grow with gravity | Uneven auxin causes the bending
    Inheritance and ecology:
      Reproduction and DNA: Meiosis makes gametes with half the chromosomes | A gene is a section of DNA | Asexual reproduction makes clones
      Genetic crosses: One dominant allele is enough to show | A Punnett square predicts the chances | Females usually have XX and males XY
      Evolution: Mutation causes variation | The best suited survive and breed | Fossils and resistant bacteria are evidence
      Breeding, engineering and classifying: Selective breeding chooses parents | Genetic engineering transfers genes | A species is named by genus and species
      Ecosystems: Organisms compete and depend on each other | Quadrats estimate numbers | Carbon and water are recycled
      People and biodiversity: Pollution and land use reduce biodiversity | Greenhouse gases warm the planet | Conservation protects habitats

gcse-chemistry:
  follows: AQA GCSE Chemistry
  serves:
    - { level: 1/2, title: GCSE Chemistry }
  modules:
    Atoms and bonding:
      Atoms, elements and mixtures: Atomic number counts protons | Electrons fill shells | Mixtures separate by physical methods
      The periodic table: A group shares its number of outer electrons | Group 1 gets more reactive downwards | Group 7 gets less reactive downwards
      Chemical bonds: Ionic bonding transfers electrons | Covalent bonding shares them | Metals have delocalised electrons
      Structure and properties: Giant structures melt at high temperatures | Small molecules have weak forces between them | Graphite conducts and diamond does not
      Masses in reactions: Mass is conserved | Equations must balance | Formula mass adds the atomic masses
      Moles [higher]: Moles are mass over formula mass | An equation gives the mole ratio | The limiting reactant fixes the amount of product
    Chemical changes:
      Reactivity of metals: A more reactive metal displaces a less reactive one | Oxidation is gain of oxygen | Carbon extracts metals less reactive than itself
      Acids and salts: Acids have a pH below 7 | An acid and an alkali make a salt and water | Carbonates also give carbon dioxide
      Yield and titration [unshared]: Yield compares actual and theoretical mass | Atom economy is the share that becomes useful product | Titration finds reacting volumes
      Electrolysis: Ions move when molten or dissolved | Positive ions go to the cathode | Aluminium is extracted this way
      Energy changes: Exothermic reactions warm their surroundings | Endothermic ones cool them | Activation energy is the least needed to react
      Rates and reversible reactions: Heat, concentration and surface area speed reactions | Catalysts lower activation energy | At equilibrium both directions have the same rate
    Carbon, analysis and the Earth:
      Crude oil: Fractional distillation separates hydrocarbons | Complete burning gives carbon dioxide and water | Cracking makes alkenes
      Alcohols, acids and polymers [unshared]: Alkenes have a carbon-carbon double bond | Alcohols oxidise to carboxylic acids | Monomers join into polymers
      Chemical analysis: A pure substance melts at one temperature | Chromatography separates dissolved substances | Carbon dioxide turns limewater milky
      Testing for ions [unshared]: Flame colours identify some metals | Silver nitrate tests for halides | Barium chloride tests for sulfates
      The atmosphere: Air is about four-fifths nitrogen and one-fifth oxygen | Algae and plants made the oxygen | Carbon dioxide and methane trap heat
      Using resources: Drinking water is filtered and sterilised | A life cycle assessment covers making, use and disposal | Recycling saves finite resources

gcse-physics:
  follows: AQA GCSE Physics
  serves:
    - { level: 1/2, title: GCSE Physics }
  modules:
    Energy and electricity:
      Energy stores and transfers: Energy is never created or destroyed | Kinetic energy is half of mass times speed squared | Power is energy transferred each second
      Efficiency and energy resources: Efficiency is useful output over total input | Insulation reduces waste | Renewable resources are replaced as they are used
      Circuits: Potential difference is current times resistance | Current is the same all round a series circuit | Parallel branches have the same potential difference
      Mains electricity: UK mains is about 230 V at 50 Hz | Power is potential difference times current | The grid uses high voltage to cut losses
      Static electricity [unshared]: Rubbing transfers electrons | Like charges repel | A charge has an electric field round it
    Particles and atoms:
      Density and states of matter: Density is mass over volume | Changing state conserves mass | Gas pressure comes from particle collisions
      Heating and latent heat: Heating raises internal energy | Specific heat capacity is the energy to warm 1 kg by 1°C | Temperature holds steady while state changes
      Radioactive decay: Unstable nuclei give out alpha, beta or gamma | Half-life is the time for activity to halve | Contamination differs from irradiation
      Nuclear fission and fusion [unshared]: Fission splits a large nucleus | Its neutrons can start a chain reaction | Fusion joins light nuclei
    Forces:
      Forces, work and springs: Weight is mass times gravitational field strength | Work is force times distance | Extension is proportional to force up to a limit
      Moments and pressure [unshared]: A moment is force times perpendicular distance | Levers and gears transmit turning effects | Pressure is force over area
      Describing motion: Velocity is speed in a direction | A distance-time graph’s gradient is speed | Acceleration is change in velocity over time
      Newton’s laws and stopping: Balanced forces leave velocity unchanged | Resultant force is mass times acceleration | Stopping distance is thinking plus braking distance
      Momentum [higher]: Momentum is mass times velocity | It has direction | It is conserved in a closed system
    Waves and magnetism:
      Wave properties: Waves are transverse or longitudinal | Speed is frequency times wavelength | They carry energy and not matter
      Electromagnetic waves: The spectrum runs from radio to gamma | All travel at one speed in a vacuum | Ultraviolet, X-rays and gamma can harm tissue
      Lenses and colour [unshared]: A convex lens brings rays to a focus | A concave lens spreads them | An object’s colour is the light that it reflects
      Magnets and electromagnets: Like poles repel | A current makes a magnetic field | An iron core strengthens a solenoid
      The motor effect [higher]: A current across a magnetic field feels a force | The left-hand rule gives its direction | This turns a motor’s coil
      Generators and transformers [higher] [unshared]: A changing field induces a potential difference | Alternators make alternating current | A transformer’s voltages follow its turns ratio
    Space:
      The solar system and stars [unshared]: Gravity keeps planets in orbit | Fusion powers stars | A star’s mass decides how it ends
      The expanding universe [unshared]: Light from distant galaxies is red-shifted | Further galaxies recede faster | This supports the Big Bang theory

gcse-combined-science:
  follows: 'AQA GCSE Combined Science: Trilogy'
  serves:
    - { level: 1/2, title: GCSE Combined Science }
  modules:
    Cells and organisation: gcse-biology
    Disease and energy in living things: gcse-biology
    Control in the body: gcse-biology
    Inheritance and ecology: gcse-biology
    Atoms and bonding: gcse-chemistry
    Chemical changes: gcse-chemistry
    Carbon, analysis and the Earth: gcse-chemistry
    Energy and electricity: gcse-physics
    Particles and atoms: gcse-physics
    Forces: gcse-physics
    Waves and magnetism: gcse-physics

gcse-computer-science:
  follows: OCR GCSE Computer Science
  serves:
    - { level: 1/2, title: GCSE Computer Science }
  modules:
    Computer systems:
      The CPU: It fetches, decodes and executes instructions | Registers hold data and addresses | Clock speed, cache and cores affect performance
      Memory and storage: RAM loses its contents without power | ROM holds start-up instructions | Storage is magnetic, optical or solid state
      Binary and data: A byte is eight bits | Text, images and sound are stored as numbers | Compression is lossy or lossless
      Networks and protocols: A LAN covers one site | Routers pass data between networks | Protocols are rules for communication
      Network security: Threats include malware and phishing | Firewalls filter traffic | Encryption makes stolen data unreadable
      System software and the law: An operating system manages hardware, files and users | Utilities maintain a computer | Laws cover data, misuse and copyright
    Algorithms and programs:
      Designing algorithms: Decompose a problem and remove needless detail | Use flowcharts or pseudocode | A trace table follows the values
      Searches and sorts: Linear search checks each item | Binary search halves a sorted list | Bubble, insertion and merge sort put data in order
      Programming basics: Variables have data types | Selection chooses and iteration repeats | Arrays and subprograms organise code
      Robust programs: Validate input | Test with normal, boundary and invalid data | A logic error runs but gives the wrong result
      Logic and languages: AND needs both inputs true | OR needs at least one | Compilers and interpreters translate high-level code
