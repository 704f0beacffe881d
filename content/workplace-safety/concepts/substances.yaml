label: Work safely with hazardous substances
summary: Know how substances harm you, read their labels and follow the controls.
builds: [use-chemicals]
related: [ppe, risk-assessment]
glossary:
  - word: COSHH
    meaning: The Control of Substances Hazardous to Health Regulations 2002. Say "cosh".
  - word: Inhalation
    meaning: Breathing something in.
  - word: Ingestion
    meaning: Swallowing something.
  - word: Absorption
    meaning: Something passing through the skin or eyes.
  - word: Corrosive
    meaning: Able to burn skin and eyes.
  - word: Dermatitis
    meaning: Sore, itchy, cracked skin.
  - word: Safety data sheet
    meaning: The supplier's facts about a product's dangers.
misconceptions:
  - id: no-smell
    name: If I cannot see or smell it, it is safe
    repair: Many harmful dusts and gases give no warning, and some harm takes years to show.
  - id: no-label
    name: Only things with a hazard label can harm you
    repair: Dust, fumes and germs have no label. Nor does a chemical in the wrong bottle.
  - id: stronger
    name: Mixing products, or using more, works better
    repair: Mixing can make poisonous gas, and a stronger mix can burn. Follow the label exactly.
lessons:
  - id: harm
    title: How substances harm you
    askedAs: breathe in, skin, bleach, fumes
    blocks:
      - type: explanation
        heading: Four ways in
        text: |-
          Hazardous substances include **chemicals, dusts, fumes, gases and germs**. Even flour and wood dust count. They get into you in four ways.

          - **Inhalation:** you breathe them in. This is the most common.
          - **Absorption:** they pass through your skin or eyes.
          - **Ingestion:** you swallow them, often from dirty hands.
          - **Injection:** they enter through a cut or a needle.

          Some harm is quick, such as a burn. Some takes years, such as **asthma** or cancer. **Dermatitis** is sore, cracked skin, often from chemicals or wet work.

          Labels warn you with a **red-edged diamond**. But dust and fumes that the work makes have no label.
        plain:
          - Chemicals, dust, fumes, gases and germs can all harm you.
          - Inhalation is breathing in. It is the most common way.
          - Absorption is through the skin. Ingestion is swallowing. Injection is through a cut or needle.
          - Some harm is quick. Some takes years.
          - Dermatitis is sore, cracked skin.
          - A red diamond on a label is a warning. Dust and fumes have no label.
        anotherWay: 'Think of your body as a house with four doors: the nose, the mouth, the skin and a wound. For each substance, ask which door it would use. That tells you which door to shut.'
      - type: diagram
        diagram:
          kind: table
          title: Pictures in the red diamond
          rows:
            - Picture | Meaning
            - 'Skull and crossbones | Toxic: can kill quickly'
            - Flame | Flammable
            - Liquid burning a hand | Corrosive
            - Exclamation mark | Irritates or harms
            - Person with a star on the chest | Serious long-term harm
            - Dead tree and fish | Harms the environment
        caption: Read the words on the label too. They say how to use the product safely.
      - type: example
        heading: A hairdresser's hands
        situation: Chloe washes hair all day. After six months, her hands are itchy and cracked.
        steps:
          - Shampoo seems harmless, but her skin is wet with it for hours.
          - She tells her manager. It is dermatitis.
          - She now wears gloves, dries her hands well and uses cream.
        result: A mild substance caused harm because she met it so often.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Substances get in by breathing, skin, swallowing or wounds.
          - Harm can be quick or take years.
          - Red diamonds warn you, but not every hazard has a label.
  - id: control
    title: 'COSHH: staying in control'
    askedAs: symbols, labels, mix chemicals, unlabelled bottle
    blocks:
      - type: explanation
        heading: Read, protect, put away
        text: |-
          The law is the **Control of Substances Hazardous to Health** Regulations, or **COSHH**. Your employer must assess each substance, and prevent or control your contact with it. A safer product or an extractor comes before PPE.

          The supplier's **safety data sheet** gives facts about the product. The **COSHH assessment** says how to use it in your job.

          - Read the label, and use the stated amount.
          - **Never mix products.** Bleach and some cleaners make poisonous gas.
          - Keep products in their **own labelled containers**, shut and locked away.
          - Wear the gloves, goggles or mask that the assessment names.
          - **Wash your hands** before you eat, drink or smoke.
          - Report spills, symptoms and unlabelled containers. Keep spills out of drains.
        plain:
          - COSHH is the law on hazardous substances.
          - A safety data sheet describes the product. A COSHH assessment says how to use it in your job.
          - Follow the label. Never mix products.
          - Keep each product in its own labelled container. Lock it away.
          - Wear the right gloves, goggles or mask.
          - Wash your hands before you eat, drink or smoke.
          - Report spills, and keep them out of drains.
        anotherWay: Treat a chemical like a strong medicine. You read the label and take the right dose. You do not mix it with others, or move it to a different bottle. You lock it away afterwards.
      - type: diagram
        diagram:
          kind: steps
          title: A chemical splash in the eye
          steps:
            - label: Rinse at once
              detail: Use plenty of clean, running water.
            - label: Keep rinsing
              detail: Go on for at least 20 minutes.
            - label: Get medical help
              detail: Have someone call 999 while you rinse.
            - label: Show the label
              detail: It tells the medical staff what the chemical is.
        caption: Find the nearest tap or eyewash before you open a product.
      - type: example
        heading: The lemonade bottle
        situation: Idris finds a lemonade bottle of clear liquid in the cleaning cupboard.
        steps:
          - He does not smell it or use it.
          - He keeps it where nobody can drink it.
          - He tells his supervisor, who has it disposed of safely.
        result: It was drain cleaner. People have died after drinking chemicals from drinks bottles.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Follow the label and the COSHH assessment.
          - Never mix products or put them in other bottles.
          - Wash before you eat, and rinse a splash at once.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each event to the way that the substance gets in.
    pairs:
      - Breathing paint spray: Inhalation
      - Eating with oily hands: Ingestion
      - Solvent soaking into skin: Absorption
      - A prick from a used needle: Injection
    explanation: These are the four routes into the body.
    hints:
      - Ask how the substance could get into the body.
      - To inhale is to breathe in.
      - A sponge absorbs. A stomach digests.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each picture on a label to its meaning.
    pairs:
      - Skull and crossbones: Toxic
      - Flame: Flammable
      - Liquid burning a hand: Corrosive
      - Dead tree and fish: Harms the environment
    explanation: Each picture sits in a red-edged diamond.
    hints:
      - Ask how the substance could get into the body.
      - Each picture shows what the product can do.
      - Toxic means poisonous.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these can be hazardous substances?
    options:
      - A steep staircase: It is a hazard, but not a substance.
      - Loud noise: It is a hazard, but not a substance.
      - Welding fumes
      - Germs in blood
      - Flour dust
    misconception: no-label
    explanation: Dusts, fumes and germs count, though they have no label.
    hints:
      - Ask how the substance could get into the body.
      - A substance can get inside your body.
      - It does not have to come in a bottle.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A joiner has breathed wood dust for a year. He feels well. What does that show?
    options:
      - Nothing, as harm can take years
      - The dust must be harmless: no-smell
      - Natural materials are safe: Wood dust can cause asthma and cancer.
      - His lungs have got used to the dust: Lungs do not get used to dust.
    explanation: Feeling well today does not mean that no harm is being done.
    hints:
      - Ask how the substance could get into the body.
      - Recall the two speeds of harm.
      - Think about how asthma or cancer begins.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: What does COSHH stand for?
    text: Control of [Substances|Sites|Systems] Hazardous to [Health|Hands|Homes].
    explanation: COSHH covers chemicals, dusts, fumes and germs.
    hints:
      - Follow the label and the COSHH assessment.
      - It is about chemicals, dust and fumes.
      - It protects your whole body.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Safe:
        - Measuring the stated amount
        - Washing hands before lunch
        - Locking products away
      Unsafe:
        - Keeping bleach in a water bottle
        - Rinsing a spill into an outside drain
    explanation: Follow the label, keep it labelled and keep it out of drains.
    hints:
      - Follow the label and the COSHH assessment.
      - Could someone else be harmed by it?
      - Outside drains often lead to rivers.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Toilet cleaner has not shifted a stain. A colleague suggests adding bleach. What do you say?
    options:
      - Yes, if we both wear gloves: Gloves do not protect your lungs.
      - Yes, but only a little: stronger
      - No, it could make poisonous gas
      - Yes, if we open the window first: stronger
    explanation: Bleach reacts with some cleaners to give off chlorine.
    hints:
      - Follow the label and the COSHH assessment.
      - Think about what two chemicals can make.
      - One rule began with "never".
  - id: q8
    type: match
    difficulty: 3
    prompt: Match each need to the right place or action.
    pairs:
      - The supplier's full facts about a product: Safety data sheet
      - How to use it safely in your job: COSHH assessment
      - A quick warning as you pick it up: The label
      - A splash in your eye: Running water
    explanation: The data sheet is about the product. The assessment is about your task.
    hints:
      - Follow the label and the COSHH assessment.
      - One is written by the supplier, and one by your employer.
      - In an emergency, act before you read.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: What do these two labels mean?
    text: Label A means [toxic|corrosive|flammable]. Label B means [flammable|toxic|corrosive].
    explanation: The skull means that it can poison you. The flame means that it catches fire easily.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
    diagram:
      kind: pictures
      title: Two labels
      things: [sign-toxic, sign-flammable]
      labels:
        - A
        - B
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each kind of harm quick or slow?
    groups:
      Quick:
        - An acid burn
        - Stinging eyes from a splash
      Slow:
        - Asthma from flour
        - Cancer from dust
    explanation: Slow harm is easy to ignore until it is too late.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two ways that Max could swallow a chemical.
    text: Max sprays weedkiller. [He eats a sandwich without washing.] [He bites his nails.] Some spray lands on his arm. He breathes in the mist.
    explanation: Dirty hands carry chemicals to the mouth. The arm is absorption, and the mist is inhalation.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: A chemical splashes in your eye. What do you do first?
    options:
      - Find the safety data sheet: Rinse first. Someone else can fetch it.
      - Rinse it with water
      - Fill in the accident book: That comes later.
      - Rub it with a tissue: That spreads the chemical.
    explanation: Rinse at once, for at least 20 minutes, and get medical help.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You find a container with no label. What should you do?
    options:
      - Pour it down the sink: It could react, or pollute water.
      - Label it with your best guess: A wrong label is dangerous.
      - Leave it unused
      - Smell it: The fumes could harm you.
      - Report it
    explanation: Never guess what a substance is.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
  - id: z6
    pool: quiz
    type: order
    difficulty: 3
    prompt: A solvent gives staff headaches. Put these controls in order, best first.
    items:
      - Change to a water-based product
      - Fit an extractor
      - Give out masks
    explanation: A safer product comes first, and PPE comes last.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the most common way for harmful substances to enter the body?
    options:
      - Through the ears: This is not a main route.
      - Swallowing: This is less common.
      - Through a cut: This is less common.
      - Breathing in
    explanation: Dust, fumes and vapour are all inhaled.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does this symbol on a container mean?
    options:
      - Toxic
      - Flammable: That is a flame.
      - Harms the environment: That is a dead tree and fish.
      - Corrosive: That is liquid burning a hand.
    explanation: A small amount can poison or kill.
    diagram:
      kind: pictures
      title: On the label
      things: [sign-toxic]
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is dermatitis?
    options:
      - A lung disease: Asthma is an example of that.
      - A skin condition
      - An injury to the back: Poor lifting causes that.
      - A kind of hearing loss: Noise causes that.
    explanation: The skin becomes sore, itchy and cracked.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which hazardous substance is least likely to have a warning label?
    options:
      - Bleach: It comes in a labelled container.
      - Oven cleaner: It comes in a labelled container.
      - Dust made by sanding
      - Paint thinner from a shop: It comes in a labelled container.
    explanation: Substances that the work makes have no label.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What do the COSHH Regulations cover?
    options:
      - Work at height: That has its own regulations.
      - Lifting and carrying loads: That has its own regulations.
      - Accident reports: Those come under RIDDOR.
      - Hazardous substances
    explanation: COSHH is the Control of Substances Hazardous to Health.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What tells you how to use a chemical safely in your own job?
    options:
      - The COSHH assessment
      - The accident book: That records injuries.
      - Its smell: no-smell
      - The delivery note for it: That only lists what arrived.
    explanation: The assessment sets out the controls for your task.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why should you wash your hands before you eat at work?
    options:
      - To avoid breathing in fumes: Washing does not protect your lungs.
      - To keep the canteen tables clean: The main reason is your health.
      - To make your gloves last: The main reason is your health.
      - To avoid swallowing harmful substances
    explanation: Dirty hands carry substances to your mouth.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which PPE suits pouring a corrosive liquid?
    options:
      - Ear defenders and boots: Your hands and eyes are bare.
      - Chemical-resistant gloves and goggles
      - Cloth gloves and a dust mask: Cloth soaks up liquid, and your eyes are bare.
      - A hard hat and hi-vis: These do not stop a splash.
    explanation: Corrosives burn the skin and eyes.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Most substances enter the body by [inhalation|injection|ingestion]. A hazard label is a red-edged [diamond|circle|triangle]. Sore, cracked skin is [dermatitis|asthma|absorption].
    explanation: Breathing in is the most common route.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each word to its meaning.
    pairs:
      - Corrosive: Burns skin and eyes
      - Toxic: Poisonous
      - Flammable: Catches fire easily
      - Ingestion: Swallowing
    explanation: You will meet these words on labels.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Anything that has no label is safe.] Germs can be hazardous substances. Some chemicals pass through skin. Wet work can damage hands. [A harmful gas always has a smell.]'
    explanation: Many hazards have no label and no smell.
    hints:
      - Ask how the substance could get into the body.
      - You can breathe it, swallow it, absorb it or be pricked by it.
      - A red diamond warns you, but dust and fumes have no label.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which are COSHH rules for workers?
    options:
      - Keep products in their own containers
      - Mix products to save time: stronger
      - Use double for a tough job: stronger
      - Wash before eating
      - Wear the PPE that is named
    explanation: Follow the label and the assessment exactly.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
  - id: s5
    type: hazards
    difficulty: 2
    prompt: Find the two places where a chemical is out of control.
    backdrop: warehouse
    hazards: [drum-leaking, chemicals]
    safe: [sink, boxes, first-aid-kit, worker]
    explanation: The drum is leaking, and the bleach has been left out and open.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the cleaner's two mistakes.
    text: She reads the label on the bottle before she starts. She puts on gloves. [She pours descaler into a mug to carry it upstairs.] She opens a window. [She eats a biscuit with her gloves still on.]
    explanation: Someone could drink from the mug. Dirty gloves carry chemicals to her mouth.
    hints:
      - Follow the label and the COSHH assessment.
      - Keep products in their own containers, and never mix them.
      - Wash before you eat, and report spills and symptoms.
