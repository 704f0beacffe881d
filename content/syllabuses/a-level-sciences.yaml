a-level-biology:
  follows: AQA A level Biology
  serves:
    - { level: 3, title: A level Biology }
  modules:
    Biological molecules:
      Carbohydrates: Condensation joins monosaccharides by glycosidic bonds | Starch and glycogen store glucose, and cellulose strengthens cell walls | Benedict’s reagent tests for reducing sugars
      Lipids: A triglyceride is glycerol joined to three fatty acids by ester bonds | Unsaturated fatty acids have carbon-carbon double bonds | Phospholipids have a polar head and two non-polar tails
      Proteins: Peptide bonds join amino acids | Hydrogen, ionic and disulfide bonds hold the tertiary structure | Biuret reagent turns purple with protein
      Enzymes: Enzymes lower activation energy | The active site moulds round its substrate | Temperature, pH, concentration and inhibitors change the rate
      Nucleic acids and replication: A nucleotide is a pentose, a phosphate and a base | In DNA, A pairs with T and C with G | Replication is semi-conservative, using helicase and DNA polymerase
      ATP, water and ions: Hydrolysing ATP to ADP releases energy | Water is a solvent and a metabolite, and buffers temperature | Iron ions are part of haemoglobin
    Cells:
      Cell structure: Eukaryotic cells have a nucleus and membrane-bound organelles | Prokaryotes have circular DNA and smaller ribosomes | Viruses are not cells
      Studying cells: Magnification is image size divided by real size | Electron microscopes resolve more detail than optical ones | Centrifuging separates the heaviest organelles first
      Mitosis and the cell cycle: DNA is copied in interphase | Mitosis gives two genetically identical cells | Uncontrolled division forms tumours
      Transport across membranes: A membrane is a phospholipid bilayer with proteins | Water moves by osmosis to a lower water potential | Active transport uses ATP and carrier proteins
      The immune system: Phagocytes engulf pathogens and present their antigens | Helper T cells stimulate B cells, which make antibodies | Memory cells make a second response faster
    Exchange and transport:
      Gas exchange: Larger organisms have less surface for their volume | Fish gills keep a gradient by counter-current flow | Alveoli give a large, thin surface
      Digestion and absorption: Enzymes hydrolyse large molecules into small ones | Glucose is absorbed by co-transport with sodium ions | Micelles carry fatty acids to the gut lining
      Haemoglobin and circulation: Binding one oxygen makes the next easier to bind | Carbon dioxide lowers haemoglobin’s affinity for oxygen | Pressure differences open and close the heart’s valves
      Transport in plants: Transpiration pulls water up the xylem | Cohesion keeps the water column whole | Phloem moves sucrose from source to sink
    Genes and variation:
      DNA and protein synthesis: Three bases code for one amino acid | Transcription makes mRNA, and splicing removes introns | Ribosomes and tRNA translate mRNA
      Mutation and meiosis: Deleting a base shifts the reading frame | Meiosis gives four different haploid cells | Crossing over and independent segregation make variation
      Natural selection: Useful alleles become more frequent over generations | Directional selection favours one extreme | Stabilising selection favours the middle
      Classification and biodiversity: Members of a species can have fertile offspring together | DNA and protein sequences show relationships | An index of diversity counts species and their numbers
    Energy transfers:
      The light-dependent reaction: Light excites electrons from chlorophyll | Photolysis of water gives protons, electrons and oxygen | The products are ATP and reduced NADP
      The Calvin cycle: Rubisco joins carbon dioxide to RuBP | ATP and reduced NADP turn GP into triose phosphate | Light, carbon dioxide or temperature can limit the rate
      Respiration: Glycolysis makes pyruvate in the cytoplasm | The link reaction and Krebs cycle reduce coenzymes | Oxygen is the last electron acceptor in oxidative phosphorylation
      Energy in ecosystems: Net primary production is gross production less respiration | Energy is lost at each trophic level | Farming raises yield by cutting those losses
      Nutrient cycles: Saprobionts release ammonium ions from dead matter | Bacteria fix nitrogen, nitrify and denitrify | Leached fertiliser causes eutrophication
    Responding to change:
      Stimuli and receptors: Taxes, kineses and tropisms aid survival | Pressure opens sodium channels in a Pacinian corpuscle | Rods are more sensitive, and cones give sharper colour vision
      Nerve impulses: The sodium-potassium pump keeps the resting potential | An action potential is all or nothing | Myelin speeds conduction
      Synapses: Calcium ions trigger the release of neurotransmitter | Transmission goes one way | Summation lets weak signals reach the threshold
      Muscles: Myosin heads pull actin and shorten the sarcomere | Calcium ions expose the binding sites | Slow fibres respire aerobically and resist fatigue
      Control of blood glucose: Insulin lowers blood glucose and glucagon raises it | Adrenaline acts through a second messenger | In type 1 diabetes the body makes too little insulin
      Control of water potential: The glomerulus filters blood under pressure | The loop of Henle keeps a salt gradient | ADH makes the collecting duct more permeable
    Populations and evolution:
      Inheritance: Alleles may be dominant, recessive or codominant | Linkage and epistasis change the expected ratios | Chi-squared compares observed and expected numbers
      Population genetics: A gene pool is all of a population’s alleles | Hardy-Weinberg gives p² + 2pq + q² = 1 | It assumes random mating and no selection, mutation or migration
      Speciation: New species need reproductive isolation | Allopatric speciation follows geographical separation | Genetic drift matters most in small populations
      Populations in ecosystems: Biotic and abiotic factors set the carrying capacity | Quadrats and mark-release-recapture estimate numbers | Succession runs from pioneers to a climax community
    Gene expression:
      Stem cells: Totipotent cells can become any type of cell | Cells specialise by expressing only some genes | Transcription factors can make adult cells pluripotent
      Controlling genes: Transcription factors switch genes on or off | More DNA methylation reduces transcription | RNA interference stops mRNA being translated
      Genes and cancer: Oncogenes drive cell division | Tumour suppressor genes slow it | Malignant tumours spread to other tissues
      Recombinant DNA: Restriction enzymes cut DNA and ligase joins it | PCR copies DNA in cycles of heating and cooling | Marker genes show which cells took up a vector
      Genomes and genetic testing: Labelled probes bind to a particular allele | Electrophoresis separates DNA fragments by length | Genetic fingerprints compare repeated sequences
    Practical biology:
      Biological investigations: Change one variable and control the others | Random sampling avoids bias | Repeats show anomalies and give a better mean
      Analysing biological data: Standard deviation shows spread about the mean | A result is usually called significant when p is below 0.05 | Correlation does not prove cause

as-level-biology:
  follows: AQA AS Biology
  serves:
    - { level: 3, title: AS level Biology }
  modules:
    Biological molecules: a-level-biology
    Cells: a-level-biology
    Exchange and transport: a-level-biology
    Genes and variation: a-level-biology
    Practical biology: a-level-biology

a-level-chemistry:
  follows: AQA A level Chemistry
  serves:
    - { level: 3, title: A level Chemistry }
  modules:
    Atoms, moles and bonds:
      Atomic structure and mass spectra: Isotopes differ in their number of neutrons | A mass spectrum gives relative atomic mass | Ionisation energies are evidence for shells and sub-shells
      Amount of substance: Moles equal mass divided by molar mass | For an ideal gas, pV = nRT | A balanced equation gives the reacting ratio
      Bonding and structure: Ionic bonds are attractions between opposite ions | A covalent bond is a shared pair of electrons | Structure explains melting point and conductivity
      Shapes and intermolecular forces: Electron pairs repel, and lone pairs repel most | A difference in electronegativity makes a bond polar | Hydrogen bonding needs H joined to N, O or F
    Energy, rates and equilibrium:
      Enthalpy changes: Exothermic reactions have a negative enthalpy change | Calorimetry uses q = mcΔT | By Hess’s law the route does not alter the enthalpy change
      Collision theory: Particles react only with at least the activation energy | Heating gives many more particles that energy | A catalyst gives a route with lower activation energy
      Equilibria and Kc: At equilibrium the forward and reverse rates are equal | The position moves to oppose a change | Only temperature changes Kc
      Redox equations: Oxidation is loss of electrons | An oxidising agent accepts electrons | Half-equations combine so that the electrons cancel
    The periodic table:
      Periodicity: Atomic radius falls across a period | First ionisation energy generally rises across it | Melting point follows structure and bonding
      Group 2: Reactivity rises down the group | Hydroxides become more soluble and sulfates less | Acidified barium chloride tests for sulfate
      The halogens: Oxidising power falls down the group | Silver nitrate and ammonia tell halide ions apart | Chlorine disproportionates in water
    First organic chemistry:
      Naming and isomers: A name gives the longest chain and its groups | Structural isomers join the same atoms differently | E and Z isomers arise because a double bond cannot rotate
      Alkanes: Fractional distillation separates crude oil | Cracking gives shorter alkanes and alkenes | Chlorination is free-radical substitution
      Halogenoalkanes: Nucleophiles attack the polar carbon-halogen bond | Hot ethanolic hydroxide causes elimination | Chlorine radicals break down ozone
      Alkenes: Alkenes react by electrophilic addition | The more stable carbocation gives the major product | They form addition polymers
      Alcohols: Primary alcohols oxidise to aldehydes, then acids | Secondary alcohols oxidise to ketones | Dehydration gives alkenes
      Organic analysis: Alkenes decolourise bromine water | Aldehydes give a silver mirror with Tollens’ reagent | Infrared absorptions identify bonds
    Further physical chemistry:
      Thermodynamics: A Born-Haber cycle gives lattice enthalpy | Entropy measures disorder | A reaction is feasible when ΔH − TΔS is zero or less
      Rate equations: Orders are found by experiment | The slowest step decides the rate equation | The Arrhenius equation links the rate constant to temperature
      Gas equilibria and Kp: Partial pressure is mole fraction times total pressure | Kp is written with partial pressures | A catalyst does not change Kp
      Electrode potentials: Potentials are measured against the standard hydrogen electrode | The more positive half-cell is reduced | A fuel cell works while fuel and oxygen are supplied
      Acids, bases and buffers: An acid donates a proton | The pH is minus the log of the hydrogen ion concentration | A weak acid with its salt resists changes in pH
    Further inorganic chemistry:
      Period 3 oxides: Sodium and magnesium oxides are basic | Aluminium oxide is amphoteric | Oxides of phosphorus and sulfur are acidic
      Transition metals: Ligands give lone pairs to a central ion | Colour comes from d electrons absorbing light | Variable oxidation states make them good catalysts
      Ions in solution: Aqua ions with a 3+ charge are more acidic than 2+ ones | Bases precipitate metal hydroxides | Excess ammonia turns copper(II) deep blue
    Further organic chemistry:
      Carbonyls and optical isomers: A carbon with four different groups is chiral | Carbonyls react by nucleophilic addition | Attack on a flat carbonyl group can give a racemic mixture
      Carboxylic acids and esters: An acid and an alcohol form an ester | Alkaline hydrolysis of fats makes soap | Acyl chlorides react by addition-elimination
      Aromatic chemistry: Delocalised electrons make benzene stable | It reacts by electrophilic substitution | Nitration needs concentrated nitric and sulfuric acids
      Amines: The lone pair makes amines bases and nucleophiles | Reducing a nitrile gives a primary amine | Aromatic amines are weaker bases than ammonia
      Polymers, proteins and DNA: Polyesters and polyamides form by condensation | Amino acids exist as zwitterions | Hydrogen bonds hold DNA’s base pairs
    Synthesis and spectra:
      Organic synthesis: A route changes one functional group at a time | Each step needs its reagents and conditions | Fewer steps and high atom economy cut waste
      NMR spectroscopy: Each signal is one chemical environment | Integration gives the ratio of hydrogen atoms | A signal with n neighbouring hydrogens splits into n + 1
      Chromatography: Substances divide between a moving and a stationary phase | Rf is spot distance divided by solvent distance | Gas chromatography compares retention times
    Practical chemistry:
      Titration and uncertainty: A standard solution has a known concentration | Concordant titres agree within 0.10 cm³ | A larger reading has a smaller percentage uncertainty
      Preparing and purifying: Reflux heats without losing vapour | Distillation separates by boiling point | Percentage yield compares actual and theoretical amounts

as-level-chemistry:
  follows: AQA AS Chemistry
  serves:
    - { level: 3, title: AS level Chemistry }
  modules:
    Atoms, moles and bonds: a-level-chemistry
    Energy, rates and equilibrium: a-level-chemistry
    The periodic table: a-level-chemistry
    First organic chemistry: a-level-chemistry
    Practical chemistry: a-level-chemistry

a-level-physics:
  follows: AQA A level Physics
  serves:
    - { level: 3, title: A level Physics }
  modules:
    Measurement and particles:
      Units and uncertainty: Derived units are built from SI base units | Repeats reduce random error but not systematic error | Add percentage uncertainties when multiplying or dividing
      Nuclei and antiparticles: The strong force holds nucleons together | Each particle has an antiparticle of equal mass | Annihilation turns mass into photons
      Quarks and leptons: Baryons have three quarks, and mesons a quark and an antiquark | Beta decay is a weak interaction | Charge, baryon number and lepton number are conserved
      Quantum phenomena: A photon’s energy is hf | Photoemission needs light above a threshold frequency | Electron diffraction shows that particles act as waves
    Waves:
      Progressive and stationary waves: Wave speed is frequency times wavelength | Only transverse waves can be polarised | Neighbouring nodes are half a wavelength apart
      Interference and diffraction: Coherent sources keep a constant phase difference | Double-slit fringe spacing is λD/s | For a grating, d sin θ = nλ
      Refraction: Refractive index is the speed of light in a vacuum over that in the material | Light reflects totally beyond the critical angle | Dispersion broadens pulses in an optical fibre
    Mechanics and materials:
      Vectors and moments: A vector resolves into perpendicular parts | A moment is force times perpendicular distance | In equilibrium, forces and moments both balance
      Motion and projectiles: The gradient of a velocity-time graph is acceleration | Its area is displacement | Horizontal and vertical motion are independent
      Newton’s laws and momentum: Resultant force is the rate of change of momentum | Momentum is conserved with no external force | Elastic collisions also conserve kinetic energy
      Work, energy and power: Work is force times distance in the force’s direction | Power is the rate of doing work | Efficiency is useful output over input
      Materials: Extension is proportional to force up to a limit | The Young modulus is stress over strain | The area under a force-extension graph is work done
    Electricity:
      Current and resistance: Current is the rate of flow of charge | Resistance is potential difference over current | Resistivity is RA/L
      Circuits and potential dividers: Charge is conserved at a junction | Resistances in series add | A potential divider shares voltage in the ratio of its resistances
      EMF and internal resistance: EMF is the energy given to each unit of charge | Terminal voltage falls as current rises | EMF equals I(R + r)
    Periodic motion and heat:
      Circular motion: Angular speed is v/r | The acceleration points to the centre | Centripetal force is mv²/r
      Simple harmonic motion: Acceleration is proportional and opposite to displacement | Resonance occurs at the natural frequency | Damping removes energy
      Thermal energy: Internal energy is the particles’ kinetic and potential energy | Heating needs Q = mcΔθ | Temperature stays constant during a change of state
      Ideal gases: An ideal gas obeys pV = nRT | Pressure comes from molecules hitting the walls | Mean kinetic energy is proportional to absolute temperature
    Fields:
      Gravitational fields: Gravity follows an inverse-square law | Potential is zero at infinity | An orbit’s period squared is proportional to its radius cubed
      Electric fields: Field strength is force per unit charge | Point charges follow an inverse-square law | A uniform field has strength V/d
      Capacitors: Capacitance is charge per volt | The energy stored is half of QV | Discharge is exponential, with time constant RC
      Magnetic fields: A wire at right angles to a field feels a force BIl | A charge moving across a field feels BQv | That force bends its path into a circle
      Induction and transformers: Induced EMF is the rate of change of flux linkage | It opposes the change that causes it | A transformer’s voltage ratio is its turns ratio
    Nuclear physics:
      Radioactivity: Alpha ionises most and penetrates least | Decay is random and exponential | Half-life is ln 2 over the decay constant
      The size of the nucleus: Alpha scattering showed a small, charged nucleus | Radius grows with the cube root of nucleon number | Nuclear density is nearly constant
      Fission and fusion: Binding energy is the mass defect times c² | Binding energy per nucleon peaks near iron | A moderator slows neutrons and control rods absorb them
    One further topic in physics [option]:
      Astrophysics: Wider telescopes resolve finer detail | Hotter stars peak at shorter wavelengths | Red shift shows that the universe expands
      Medical physics: Lenses correct defects of vision | Ultrasound reflects at tissue boundaries | X-rays weaken exponentially in tissue
      Engineering physics: Torque is moment of inertia times angular acceleration | A p-V loop’s area is the work per cycle | No heat engine is fully efficient
      Turning points in physics: Millikan showed that charge is quantised | Light has the same speed for all inertial observers | Moving clocks run slow
      Electronics: Operational amplifiers use feedback to set gain | Logic gates process digital signals | Modulation puts information on a carrier wave

as-level-physics:
  follows: AQA AS Physics
  serves:
    - { level: 3, title: AS level Physics }
  modules:
    Measurement and particles: a-level-physics
    Waves: a-level-physics
    Mechanics and materials: a-level-physics
    Electricity: a-level-physics
