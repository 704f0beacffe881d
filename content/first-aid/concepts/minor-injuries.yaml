label: Treat small injuries
summary: Treat cuts, grazes, bruises, splinters and nosebleeds, and notice when one needs more help.
builds: [first-aid, wound-care]
related: [bleeding, first-aider]
glossary:
  - word: Graze
    meaning: A wound where the top layer of skin is scraped off.
  - word: Bruise
    meaning: Bleeding under unbroken skin.
  - word: Sterile
    meaning: Free from germs, and sealed until it is used.
  - word: Tetanus
    meaning: A serious infection from germs in soil or dirt. A vaccine prevents it.
  - word: RICE
    meaning: 'A way to remember care for a sprain: Rest, Ice wrapped in a cloth, Comfortable support (or Compression), Elevation.'
  - word: Concussion
    meaning: A brain injury after a knock to the head. Call 999 if they were knocked out, are drowsy or confused, have a seizure or cannot see or walk properly. If not, call 111.
  - word: Fracture
    meaning: A broken or cracked bone. Keep it still, and get medical help.
misconceptions:
  - id: head-back
    name: Tip the head back for a nosebleed
    repair: Blood then runs down the throat, and can cause vomiting or choking. Lean forward.
  - id: dig-out
    name: Dig a splinter out
    repair: Digging pushes germs in and causes damage. If you cannot grip the end, get medical advice.
  - id: bare-ice
    name: Ice goes straight on the skin
    repair: Bare ice can damage skin. Wrap it in a cloth, and use it for no more than 20 minutes.
lessons:
  - id: skin
    title: Cuts, grazes and splinters
    askedAs: plaster, clean a small cut, tweezers
    blocks:
      - type: explanation
        heading: Clean it, dry it, cover it
        text: |-
          The main risk from a small wound is infection. Clean your hands and put on gloves.

          Press until any bleeding stops. **Rinse** the wound under drinking water, or use a sterile wipe. **Pat it dry** with gauze. **Cover** it with a plaster or dressing.

          Ask about allergy to plasters. People who handle food use **blue** ones, which are easy to see.

          For a **splinter**, clean the skin. Grip the end with clean tweezers. Pull it out **along the line that it went in**. Then clean and cover it.

          Do not dig for a deep splinter.

          Get medical advice for a bite, a gaping cut or dirt that will not rinse out. A dirty wound may need a **tetanus** injection.

          Spreading redness, heat, swelling or pus means **infection**. Call the GP or 111 that day.
        plain:
          - The main risk from a small wound is infection. Clean your hands and put on gloves.
          - Press until any bleeding stops. Rinse the wound under drinking water, or use a sterile wipe. Pat it dry with gauze. Cover it with a plaster or dressing.
          - Ask about allergy to plasters. People who handle food use blue ones, which are easy to see.
          - For a splinter, clean the skin. Grip the end with clean tweezers. Pull it out along the line that it went in. Then clean and cover it.
          - Do not dig for a deep splinter.
          - Get medical advice for a bite, a gaping cut or dirt that will not rinse out. A dirty wound may need a tetanus injection.
          - Spreading redness, heat, swelling or pus means infection. Call the GP or 111 that day.
        anotherWay: Skin is a wall that keeps germs out. A cut is a gap in the wall. First wash out whatever got in. Then put up a temporary wall, the plaster, until the body repairs the real one.
      - type: diagram
        diagram:
          kind: steps
          title: A small cut
          steps:
            - label: Gloves on
            - label: Stop the bleeding
            - label: Rinse
            - label: Pat dry
            - label: Cover
        caption: Do not use cotton wool. Its fibres stick in the wound.
      - type: example
        heading: A splinter from a pallet
        situation: Wes has a splinter in his palm. Its end sticks out.
        steps:
          - Anita puts on gloves and cleans the skin.
          - She grips it with tweezers, close to the skin.
          - She draws it back along the line that it went in.
          - She cleans the spot, asks about allergy and puts on a plaster.
        result: It comes out whole. She tells Wes to get advice if it becomes hot or swollen.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Rinse, dry and cover a small wound.
          - Pull a splinter out the way that it went in. Never dig.
          - Bites, dirty wounds and infection need medical advice.
  - id: knocks
    title: Nosebleeds, bruises and bumps
    askedAs: head back or forward, nose, bang on the head, ice pack
    blocks:
      - type: explanation
        heading: Lean forward, and use cold
        text: |-
          For a **nosebleed**, sit the person down, leaning **forward**. They pinch the **soft part** of the nose for **10 to 15 minutes**, and breathe through the mouth.

          They need A&E if it is still bleeding after that, is very heavy, or followed a blow to the head. Get advice if they take medicine that thins the blood. Afterwards, they should not blow their nose.

          A **bruise** is bleeding under the skin. Rest and raise the part. Hold a **wrapped** cold pack on it for up to **20 minutes**.

          After a **bump to the head**, use a cold pack and keep watching. An adult should stay with them for 24 hours.

          Call **999** if they were knocked out, are drowsy or confused, have a seizure or cannot see or walk properly.

          Call **111** if they vomit, or take medicine that thins the blood.
        plain:
          - For a nosebleed, sit the person down, leaning forward. They pinch the soft part of the nose for 10 to 15 minutes, and breathe through the mouth.
          - They need A&E if it is still bleeding after that, is very heavy, or followed a blow to the head. Get advice if they take medicine that thins the blood. Afterwards, they should not blow their nose.
          - A bruise is bleeding under the skin. Rest and raise the part. Hold a wrapped cold pack on it for up to 20 minutes.
          - After a bump to the head, use a cold pack and keep watching. An adult should stay with them for 24 hours.
          - Call 999 if they were knocked out, are drowsy or confused, have a seizure or cannot see or walk properly.
          - Call 111 if they vomit, or take medicine that thins the blood.
        anotherWay: A nosebleed is a small wound just inside the nostril. Pinching is direct pressure on that wound. The bony top of the nose does not squash, so pinching there presses on nothing.
      - type: diagram
        diagram:
          kind: comparison
          title: A nosebleed
          columns:
            - heading: Do
              tone: good
              points: [Sit and lean forward, Pinch the soft part, Hold for 10 to 15 minutes]
            - heading: Do not
              tone: danger
              points: [Tip the head back, Keep letting go, Blow the nose]
        caption: Ask them to spit out any blood. Swallowed blood causes sickness.
      - type: example
        heading: At the till
        situation: Farah's nose starts to bleed. She tips her head back.
        steps:
          - Joel asks her to sit and lean forward.
          - He shows her where to pinch, just above the nostrils.
          - He times 10 minutes, and she does not let go.
          - It has stopped. He advises her not to blow her nose today.
        result: Steady pressure gave the clot time to form.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - For a nosebleed, lean forward and pinch the soft part.
          - Wrap a cold pack, and use it for up to 20 minutes.
          - Drowsiness or confusion after a head bump means 999.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the care for a graze in order.
    items: [Put on gloves, Rinse it, Pat it dry, Cover it]
    explanation: Protect yourself, and then clean, dry and cover.
    hints:
      - Start with your hands.
      - Dirt must come out.
      - A plaster needs dry skin.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A splinter is deep under the skin, with no end showing. What do you do?
    options:
      - Cover it and get advice
      - Dig it out with a clean needle: dig-out
      - Cut the skin over it: dig-out
      - Push it through: dig-out
    explanation: A first aider removes only a splinter that can be gripped.
    hints:
      - Can tweezers reach it?
      - More damage lets in more germs.
      - Know your limit.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Does each wound need medical advice?
    groups:
      Get advice: [A dog bite that broke the skin, A cut that gapes open, A graze with grit stuck in it]
      First aid is enough: [A clean paper cut, A graze that rinsed clean]
    explanation: Bites, gaping edges and trapped dirt need more than a plaster.
    hints:
      - Think about germs.
      - Will it close by itself?
      - Two are small and clean.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Three days after a cut, which two sentences suggest infection?
    text: "[The skin round it is hot and swollen.] A scab has formed at one end. It itches a little. [Thick yellow fluid is coming out.]"
    explanation: Heat, swelling and pus need medical advice that day.
    hints:
      - Some changes are normal healing.
      - Scabs and mild itching are usual.
      - Look for heat and pus.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the care for a nosebleed.
    text: Lean [forward|back|sideways]. Pinch the [soft|bony] part of the nose for at least [10] minutes.
    explanation: This puts pressure on the bleeding point, and keeps blood out of the throat.
    hints:
      - Where should the blood go?
      - Pinch what can be squashed.
      - A clot takes many minutes.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: How do you treat a bruised shin?
    options:
      - Hold bare ice on it until it goes numb: bare-ice
      - Raise it, with a wrapped cold pack
      - Rub it hard: Rubbing causes more bleeding.
      - Use a hot water bottle: Heat increases swelling.
    explanation: Cold and height reduce bleeding under the skin.
    hints:
      - A bruise is bleeding.
      - What slows blood flow?
      - Protect the skin too.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A man bumped his head an hour ago. Now he is muddled and very sleepy. What do you do?
    options:
      - Let him sleep: Drowsiness can mean bleeding inside the skull.
      - Use another cold pack: That treats only the skin.
      - Call 999 now
      - Send him home: He needs emergency care.
    explanation: These signs suggest a brain injury.
    hints:
      - What has changed?
      - Which organ is affected?
      - It is no longer minor.
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: Which nosebleeds need A&E?
    options:
      - One that is very heavy
      - One after a hard blow to the head
      - One that stopped in 10 minutes: That needs only rest.
      - One still flowing after 20 minutes of pinching
    explanation: Go if it is long, heavy or follows a head injury.
    hints:
      - Think about time.
      - Think about cause and amount.
      - Only one has settled.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each injury to its treatment.
    pairs:
      - Graze: Rinse and cover
      - Bruise: Wrapped cold pack
      - Splinter: Clean tweezers
      - Nosebleed: Lean forward and pinch
    explanation: Each has one simple treatment.
    hints:
      - Which has unbroken skin?
      - Which needs a tool?
      - Which needs pressure?
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Dee sits the man on a chair. [She tips his head back.] He pinches the soft part of his nose. She times ten minutes on her watch.
    misconception: head-back
    explanation: He should lean forward.
    hints:
      - Follow the blood.
      - Where will it run?
      - Look at his position.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A gardener cuts her hand on a muddy fork. It is small but deep. Why does she need advice?
    options:
      - Every cut at work must go to hospital: Most small cuts do not.
      - She needs a tourniquet: That is for life-threatening bleeding.
      - Plasters need a prescription: They do not.
      - She may need a tetanus injection
    explanation: Soil in a deep wound can carry tetanus.
    hints:
      - Think about the mud.
      - Some germs live in soil.
      - A vaccine prevents it.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What can you use to clean a graze?
    options:
      - Drinking water from a tap
      - Cotton wool: Its fibres stick.
      - A used tea towel: It carries germs.
      - A sterile wipe
    explanation: Use something clean that leaves nothing behind.
    hints:
      - Think about germs.
      - Think about fluff.
      - Two are right.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the care for a bruise.
    text: '[Wrap|Unwrap|Warm] the cold pack. Use it for up to [20] minutes.'
    explanation: A cloth and a time limit protect the skin.
    hints:
      - Ice can harm skin.
      - Put something between.
      - The time matches cooling a burn.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the removal of a splinter in order.
    items:
      - Clean the skin
      - Grip the end with tweezers
      - Pull it back the way it went in
      - Clean again and cover
    explanation: Clean before and after, and follow its own path.
    hints:
      - Start clean.
      - Grip before you pull.
      - End with a plaster.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How should a casualty with a nosebleed sit?
    options:
      - Leaning forward
      - With the head tipped back: head-back
      - Lying flat: Blood runs down the throat.
      - With legs raised: That does not help.
    explanation: Blood drains out, and not down the throat.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What do you use to clean a graze?
    options:
      - Cotton wool: Its fibres stick.
      - Clean water
      - Hand gel: It stings and harms the wound.
      - Kitchen disinfectant: It harms skin.
    explanation: Rinse it with drinking water.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What reduces the swelling of a bruise?
    options:
      - A covered hot water bottle: Heat increases swelling.
      - Firm rubbing: That causes more bleeding.
      - A wrapped cold pack
      - Ice on the bare skin: bare-ice
    explanation: Cold slows bleeding under the skin.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How do you remove a small splinter that sticks out?
    options:
      - Dig under it with a needle: dig-out
      - Cut round it: dig-out
      - Scrub it with a brush: That can break it.
      - Pull it with tweezers
    explanation: Draw it out along the line that it went in.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: What does each injury need?
    groups:
      First aid only:
        - A small, clean cut
        - A bruised arm
      Medical advice today: [A cat bite that bled, A wound with pus]
      Call 999: [Confusion after a head bump, A seizure after a head bump]
    explanation: Infection risks need advice. Signs of brain injury need 999.
    hints:
      - Find the brain signs.
      - Find the germ risks.
      - The rest are minor.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the advice for a nosebleed.
    text: The person should [sit|lie flat|walk about] and lean [forward|back]. They breathe through the [mouth]. Afterwards they should not [blow their nose|speak|sit still].
    explanation: Sit, lean forward and protect the clot.
    hints:
      - Keep blood out of the throat.
      - The nose is pinched.
      - A clot is fragile.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Kit puts on gloves and rinses the graze. [He dries it with cotton wool.] He asks about allergy and puts on a plaster. [He holds bare ice on the bruise beside it.] He records the injury.
    explanation: Cotton wool sticks, and bare ice damages skin.
    hints:
      - Look at what touches the skin.
      - One leaves fibres.
      - One is too cold.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which suggest that a wound is infected?
    options:
      - Pus
      - A dry scab: That is normal healing.
      - Spreading redness
      - Heat and swelling
      - Less pain each day: That is normal healing.
    explanation: An infected wound gets worse, not better.
    hints:
      - Which show healing?
      - Leave those out.
      - Three remain.
  - id: s5
    type: order
    difficulty: 1
    prompt: A small cut is bleeding. Put the steps in order.
    items:
      - Put on gloves
      - Press until the bleeding stops
      - Rinse the cut
      - Dry round it
      - Put on a plaster
    explanation: Protect, stop, clean, dry and cover.
    hints:
      - Your hands come first.
      - Stop the blood before cleaning.
      - Cover last.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each mistake to its harm.
    pairs:
      - Tipping the head back: Blood runs down the throat
      - Digging for a splinter: Germs are pushed in
      - Using bare ice: The skin is damaged by cold
      - Letting go of the nose early: The clot breaks
    explanation: Knowing the reason helps you to remember the rule.
    hints:
      - Two are about the nose.
      - One is about cold.
      - One is about infection.
