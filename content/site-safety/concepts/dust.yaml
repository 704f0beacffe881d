label: Protect your lungs and skin
summary: Control dust, wear a mask that fits, and guard against cement, germs and sun.
builds: [site-safety, use-chemicals]
requires: [workplace-safety/substances]
related: [asbestos, workplace-safety/ppe]
glossary:
  - word: Silica
    meaning: A mineral in concrete, brick and stone. Its fine dust scars the lungs.
  - word: RPE
    meaning: Respiratory protective equipment. It is a mask or hood that protects your lungs.
  - word: FFP3
    meaning: The highest grade of disposable dust mask.
  - word: Face fit test
    meaning: A test that shows whether one model of mask seals on your face.
  - word: Weil's disease
    meaning: A serious infection from rat urine. It is also called leptospirosis.
misconceptions:
  - id: mask-enough
    name: A mask is all that you need for dust
    repair: Stop the dust first, with water or extraction. A mask deals only with what is left, and protects only you.
  - id: any-mask
    name: Any mask will do
    repair: A mask must be the right type, and must seal on your face. Stubble or a poor fit lets dust in.
  - id: no-pain
    name: If it does not hurt, it is doing no harm
    repair: Wet cement can burn deeply before you feel it. Wash it off at once.
lessons:
  - id: lungs
    title: Dust and fumes
    askedAs: which mask, beard, cutting, sweeping
    blocks:
      - type: explanation
        heading: The dust that you cannot see
        text: |-
          Cutting concrete, brick or stone makes **silica** dust. The finest part is invisible. It scars the lungs and can cause cancer. **Wood dust** can cause asthma. The damage cannot be undone.

          Stop dust where it is made. Use **water**, or an **extractor** on the tool. Clean up with an M or H class vacuum. **Never sweep dry dust.**

          You often need a mask too. Masks are called **RPE**. For site dust, the usual one is **FFP3**. It must seal, so you need a **face fit test** and must be **clean-shaven**. If you have a beard, ask for a powered hood.

          A dust mask does **not** stop gases or vapours. Petrol engines give off **carbon monoxide**, which has no smell and can kill. Never run one in an enclosed space.
        plain:
          - Concrete, brick and stone make silica dust. It damages lungs for life.
          - Use water or an extractor to stop dust.
          - Use a proper vacuum. Do not sweep dry dust.
          - Wear an FFP3 mask as well. It must be tested on your face.
          - A mask does not seal over a beard. Ask for a powered hood.
          - A dust mask does not stop gas. Never run a petrol engine indoors.
        anotherWay: Swimming goggles leak if one hair is under the seal. You notice, because you feel the water. A mask leaks in the same way, but you feel nothing. That is why it must be tested.
      - type: diagram
        diagram:
          kind: steps
          title: Control dust in this order
          steps:
            - label: Make less
              detail: Order materials cut to size.
            - label: Catch it
              detail: Use water, or extraction on the tool.
            - label: Keep others away
            - label: Wear RPE
              detail: Use the right type, fit tested.
        caption: People working nearby breathe the dust too.
      - type: example
        heading: The water runs out
        situation: Lewis is helping to cut paving slabs. The saw's water bottle runs dry, and a cloud of dust rises.
        steps:
          - He signals to the operator to stop.
          - He refills the bottle, though only two cuts are left.
          - They both check the seal of their masks before they go on.
        result: The water catches most of the dust. The masks deal with the rest.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Control dust with water or extraction.
          - Wear a fit-tested FFP3 mask as well.
          - A dust mask does not stop gas.
  - id: skin
    title: Skin and hygiene
    askedAs: cement burns, rats, wash hands
    blocks:
      - type: explanation
        heading: Keep it off, and wash it off
        text: |-
          **Wet cement** causes chemical burns and **dermatitis**, which is sore, cracked skin. You may feel nothing at first. Wear waterproof gloves and boots. If it gets inside them, take them off and **wash at once**. Barrier cream does not replace gloves.

          Wash with **soap and warm water** before you eat, drink or smoke. That stops you from swallowing things such as **lead** from old paint. Never clean skin with white spirit. Change out of dirty clothes, so that you do not take dust home.

          Rat urine can cause **Weil's disease**. It gets in through cuts, and starts like flu. Cover cuts, and leave no food about. If you feel ill, tell the doctor where you work.

          **Sun** causes skin cancer. Keep your top on, use factor 30 or more, and drink water.
        plain:
          - Wet cement burns skin, even if it does not hurt at first. Wash it off at once.
          - Wear waterproof gloves and boots.
          - Wash with soap and warm water before you eat, drink or smoke. Never use white spirit.
          - Change your dirty clothes before you go home.
          - Rat urine can cause Weil's disease. It feels like flu. Cover any cuts.
          - In the sun, cover up and use sun cream.
        anotherWay: Imagine that everything you touch on site is wet blue paint. By lunch it is on your sandwich. By evening it is in your car and on your children. Washing and changing stop it from travelling.
      - type: diagram
        diagram:
          kind: table
          title: Four risks
          rows:
            - Source | Harm | Protection
            - Wet cement | Burns | Gloves and boots
            - Old lead paint | Poisoning | Control dust, and wash
            - Rat urine | Weil's disease | Cover cuts
            - Sun | Skin cancer | Cover up
        caption: Check your skin often. Report redness or cracks, and show a doctor any mole that changes.
      - type: example
        heading: Concrete in a boot
        situation: Wet concrete spills over the top of Pavel's boot. It does not hurt, and the pour is nearly done.
        steps:
          - He stops straight away.
          - He takes off the boot and sock, and rinses his leg with plenty of clean water.
          - He sees the first aider, and puts on clean, dry things.
        result: An hour in that boot could have meant a deep burn and a skin graft.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Wash wet cement off at once.
          - Wash with soap and water before you eat.
          - Cover cuts, and cover up in the sun.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which give off silica dust when they are cut?
    options:
      - Copper pipe: Metal holds no silica.
      - Brick
      - Pine: This makes wood dust, which is also harmful.
      - Concrete
      - Sandstone
    explanation: Silica is in most stone, and in things made from sand.
    hints:
      - Stop dust where it is made.
      - Silica is found in sand and rock.
      - Leave out the metal and the wood.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A floor is covered in dry concrete dust. How should you clean it?
    options:
      - With a broom, and the windows open: Sweeping still lifts the dust.
      - With a leaf blower: That fills the air with dust.
      - With an M or H class vacuum
      - With a broom, wearing a mask: mask-enough
    explanation: The right vacuum traps the fine dust.
    hints:
      - Stop dust where it is made.
      - Which one keeps the dust out of the air?
      - Think of the other people in the room.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the advice on masks.
    text: For silica dust, wear [an FFP3 mask|a scarf|a surgical mask]. First you need a [face fit|hearing|blood] test. It will not seal over [stubble|sun cream|freckles].
    explanation: The mask must filter fine dust, and seal on your skin.
    hints:
      - Stop dust where it is made.
      - Air takes the easiest way in.
      - Hair holds a mask off the skin.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: It is raining. A workmate wants to run a petrol generator in the basement. What do you say?
    options:
      - No, its fumes could kill us
      - Yes, until we can smell fumes: Carbon monoxide has no smell.
      - Yes, if we leave the door ajar: The gas still builds up.
      - Yes, if we both wear FFP3 masks: A dust mask does not stop gas.
    explanation: Carbon monoxide builds up fast in an enclosed space.
    hints:
      - Stop dust where it is made.
      - What comes out of the exhaust?
      - Is that a dust or a gas?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each source to the harm that it causes.
    pairs:
      - Wet cement: Chemical burns
      - Rat urine: Weil's disease
      - Strong sun: Skin cancer
      - Old paint: Lead poisoning
    explanation: Each can be prevented by covering up and washing.
    hints:
      - Think what is on your skin, and where it goes next.
      - Start with the sun.
      - Old paint can contain a poisonous metal.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Wet mortar has soaked through the knees of your trousers. It does not hurt. What do you do?
    options:
      - Change, and wash your skin now
      - Rub in barrier cream: That does not remove the cement.
      - Let it dry, and then brush it off: no-pain
      - Wait until it starts to sting: no-pain
    explanation: Cement burns without warning while it stays on the skin.
    hints:
      - Think what is on your skin, and where it goes next.
      - Remember Pavel's boot.
      - The burn starts before the pain.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Healthy:
        - Covering a cut
        - Washing before a cigarette
        - Changing before going home
      Harmful:
        - Cleaning hands with white spirit
        - Leaving food scraps about
    explanation: Solvents damage skin, and food attracts rats.
    hints:
      - Think what is on your skin, and where it goes next.
      - Think what each one does to your skin.
      - What would bring rats to a site?
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Last week you cleared a ditch where there were rats. Now you seem to have flu. What should you do?
    options:
      - Take painkillers and keep working: It could become very serious.
      - Get medical advice today, and mention the rats
      - Rest at home and see how it goes: Weil's disease needs early treatment.
      - Wash your work clothes again: That does not treat an infection.
    explanation: Weil's disease starts like flu. The doctor needs to know about your work.
    hints:
      - Think what is on your skin, and where it goes next.
      - One infection looks like flu at first.
      - A doctor would not guess where you have been.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each substance to its harm.
    pairs:
      - Silica dust: Scarred lungs
      - Wood dust: Asthma
      - Carbon monoxide: Sudden poisoning
    explanation: Dust harms you slowly. Carbon monoxide can kill in minutes.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Does each one control dust or spread it?
    groups:
      Controls it:
        - Wet cutting
        - Extraction on the tool
        - Ordering blocks cut to size
      Spreads it:
        - Dry sweeping
        - Shaking out overalls
    explanation: Keep dust out of the air.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Amrit has a beard for religious reasons. He needs protection from dust. What should he be given?
    options:
      - A tighter FFP3 mask: any-mask
      - A powered hood
      - Two masks, one over the other: any-mask
      - A damp scarf: any-mask
    explanation: A hood does not need to seal on the face.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Clean your hands with [soap and water|white spirit|diesel]. Sore, cracked skin is called [dermatitis|silicosis|tinnitus].
    explanation: Solvents strip the skin and can cause dermatitis.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
  - id: z5
    pool: quiz
    type: hazards
    difficulty: 2
    prompt: Find the two signs of a risk of Weil's disease.
    backdrop: site
    hazards: [rat, bin-overflowing]
    safe: [bin, boxes, worker, hole-fenced]
    explanation: Rubbish attracts rats, and their urine carries the infection.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Barrier cream is as good as gloves.] Wet cement can burn without any pain at first. Dust carried home on my clothes can harm my family. [A tan means that I can work with no top on.] Germs can enter through cuts.'
    explanation: Cream does not replace gloves, and a tan does not prevent skin cancer.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the best way to reduce dust when concrete is cut?
    options:
      - Use water or extraction
      - Sweep up often: Dry sweeping lifts more dust.
      - Cut as quickly as possible: The same dust is made.
      - Stand to one side: The dust still spreads.
    explanation: Control dust where it is made.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do you need a face fit test?
    options:
      - To check how strong your lungs are: That is a health check.
      - To find the right size of hard hat: It is for masks.
      - To take a photo for your card: It is for masks.
      - To check that a mask seals
    explanation: A mask that leaks does not protect you.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What can years of breathing silica dust cause?
    options:
      - Permanent hearing loss: That comes from noise.
      - Weil's disease: That comes from rat urine.
      - Serious lung disease
      - White finger: That comes from vibration.
    explanation: It causes silicosis and lung cancer.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What can wet cement do to your skin?
    options:
      - Only dry it: It causes chemical burns.
      - Nothing at all: no-pain
      - Burn it
      - Protect it: It damages skin.
    explanation: It causes burns and dermatitis.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How do site workers usually catch Weil's disease?
    options:
      - From too much sun: That damages the skin.
      - From breathing in brick dust: That causes lung disease.
      - From vibrating tools: They damage the hands.
      - From water that has rat urine in it
    explanation: It enters through cuts, the mouth or the eyes.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why should you not clean your hands with white spirit?
    options:
      - Its smell can attract rats: The reason is skin damage.
      - It can cause dermatitis
      - It can make your gloves slip off: The reason is skin damage.
      - It costs too much to waste: The reason is your health.
    explanation: Solvents strip the oils that protect your skin.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Dust from concrete contains [silica|asbestos|lead]. The most harmful dust is too [fine|heavy|wet] to see. Masks and hoods are called [RPE|RCD|RAMS].
    explanation: Fine silica dust goes deep into the lungs.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: s2
    type: order
    difficulty: 2
    prompt: Put these dust controls in order, best first.
    items:
      - Order slabs that need no cutting
      - Cut with a water feed
      - Limit each person's time near the saw
      - Rely on a mask
    explanation: Avoid the dust, then catch it. A mask comes last.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[One fit test covers every mask.] Dust can harm other people who work nearby. Lung scarring from dust is permanent. Spraying water on a cut keeps the dust down. [An FFP3 mask stops exhaust gas.]'
    explanation: A fit test is for one model. Dust masks do not stop gases.
    hints:
      - Stop dust where it is made.
      - Use water or extraction first, and a mask as well.
      - A mask works only if it is the right type and it seals.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: When should you wash your hands on site?
    options:
      - Before eating
      - Only at home: You would swallow traces at lunch.
      - After working with cement
      - Before smoking
      - Only when they look dirty: Harmful traces can be invisible.
    explanation: Washing stops substances from reaching your mouth or harming your skin.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each job to its main protection.
    pairs:
      - Standing in wet concrete: Waterproof boots
      - Clearing a drain with a grazed hand: A waterproof plaster and gloves
      - Working outside in July: A top and sun cream
      - Eating after stripping old paint: Washing first
    explanation: Keep the hazard off your skin and out of your mouth.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
  - id: s6
    type: order
    difficulty: 3
    prompt: Wet cement gets inside your glove. Put the actions in order.
    items:
      - Take off the glove
      - Rinse your hand well
      - Have the first aider look at it
      - Go back to work in clean gloves
    explanation: Get it off your skin first.
    hints:
      - Think what is on your skin, and where it goes next.
      - Keep it off, and wash it off quickly.
      - Use soap and warm water before you eat, drink or smoke.
