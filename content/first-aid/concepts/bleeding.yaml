label: Control bleeding and treat shock
summary: Stop heavy bleeding with pressure, know when a tourniquet is needed, and recognise and treat shock.
builds: [first-aid, emergencies]
requires: [primary-survey]
related: [minor-injuries, first-aider]
glossary:
  - word: Direct pressure
    meaning: Pressing firmly on the wound itself.
  - word: Dressing
    meaning: A clean pad that covers a wound.
  - word: Haemostatic dressing
    meaning: A dressing that helps blood to clot. It is packed into a deep wound.
  - word: Tourniquet
    meaning: A band that is tightened round an arm or leg to stop its blood flow. Say TOR-ni-kay.
  - word: Shock
    meaning: Too little blood reaching the organs. It is not the same as a fright.
misconceptions:
  - id: pull-out
    name: Pull the object out
    repair: The object may be plugging the wound. Leave it in, and press on each side of it.
  - id: peek
    name: Lift the pad to check
    repair: Letting go breaks the clot that is forming. Keep pressing.
  - id: loosen
    name: Loosen a tourniquet now and then
    repair: Loosening it restarts the bleeding. Only a healthcare professional releases it.
  - id: sweet-tea
    name: Sweet tea is good for shock
    repair: A person in shock may vomit, or need an operation. Give nothing to eat or drink.
lessons:
  - id: pressure
    title: Stop the bleeding
    askedAs: glass or knife stuck in, pull it out, soaks through, will not stop, deep cut
    blocks:
      - type: explanation
        heading: Press hard, and keep pressing
        text: |-
          Bleeding is **life-threatening** if it spurts, pours, makes a pool or soaks through dressings. It can kill in minutes. Call 999 on speaker.

          Put on gloves if you can. **Press hard on the wound** with a dressing, a cloth or your hand. Do not lift it to look.

          When the bleeding is controlled, bandage the pad firmly. If blood soaks through, use a fresh pad and press harder, exactly where it bleeds.

          If an **object** is stuck in the wound, leave it in. Press on each side of it.

          If pressure cannot stop life-threatening bleeding from an **arm or leg**, use a **tourniquet**. Put it **5 to 7 cm above** the wound, and not on a joint.

          Tighten it until the bleeding stops. It will hurt. **Note the time, and never loosen it.**

          Some kits have a **haemostatic dressing** to pack into a deep wound. Keep pressing on it. The call handler will guide you.
        plain:
          - Bleeding is life-threatening if it spurts, pours, makes a pool or soaks through dressings. It can kill in minutes. Call 999 on speaker.
          - Put on gloves if you can. Press hard on the wound with a dressing, a cloth or your hand. Do not lift it to look.
          - When the bleeding is controlled, bandage the pad firmly. If blood soaks through, use a fresh pad and press harder, exactly where it bleeds.
          - If an object is stuck in the wound, leave it in. Press on each side of it.
          - If pressure cannot stop life-threatening bleeding from an arm or leg, use a tourniquet. Put it 5 to 7 cm above the wound, and not on a joint.
          - Tighten it until the bleeding stops. It will hurt. Note the time, and never loosen it.
          - Some kits have a haemostatic dressing to pack into a deep wound. Keep pressing on it. The call handler will guide you.
        anotherWay: Think of a split hose. A cloth laid on top only soaks up water. Pressing hard on the split stops the leak. If that fails, you squeeze the hose shut nearer to the tap. That is what a tourniquet does.
      - type: diagram
        diagram:
          kind: steps
          title: Heavy bleeding
          steps:
            - label: Press hard
              detail: Call 999 on speaker.
            - label: Add a dressing
              detail: Keep pressing.
            - label: Limb still pouring?
              detail: Use a tourniquet. Note the time.
            - label: Lay them down
              detail: Keep them warm.
        caption: Pressure stops most bleeding. Never practise with a tight tourniquet on a person.
      - type: example
        heading: Glass in the arm
        situation: A window breaks. Stefan has a large piece of glass in his forearm, and blood is flowing.
        steps:
          - Cara tells a colleague to call 999. She puts on gloves.
          - She helps Stefan to lie down, away from the broken glass.
          - She presses firmly on each side of the piece.
          - She builds up pads round it, and bandages without pressing on it.
        result: The glass is removed in hospital, where the bleeding can be controlled.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Press hard on the wound, and call 999.
          - Leave an object in, and press beside it.
          - A tourniquet is for a limb that will not stop bleeding. Never loosen it.
  - id: shock
    title: Shock
    askedAs: pale, cold, legs up, drink
    blocks:
      - type: explanation
        heading: Not enough blood to go round
        text: |-
          **Shock** means that too little blood is reaching the organs. It can follow heavy bleeding or large burns. The bleeding may be hidden inside the body.

          The skin is **pale, cold and clammy**. On brown or black skin, look for grey lips, gums or palms. Breathing and pulse are **fast**.

          The person may feel sick, thirsty or dizzy. Confusion or drowsiness means that it is getting worse.

          1. **Treat the cause**, such as bleeding, and **call 999**.
          2. **Lay them down.** You can raise their legs if the legs, hips and back are not hurt.
          3. **Keep them warm** with a coat or blanket, and loosen tight clothes.
          4. Give **nothing to eat or drink**. Keep checking their response and breathing.
        plain:
          - Shock means that too little blood is reaching the organs. It can follow heavy bleeding or large burns. The bleeding may be hidden inside the body.
          - The skin is pale, cold and clammy. On brown or black skin, look for grey lips, gums or palms. Breathing and pulse are fast.
          - The person may feel sick, thirsty or dizzy. Confusion or drowsiness means that it is getting worse.
          - Treat the cause, such as bleeding, and call 999.
          - Lay them down. You can raise their legs if the legs, hips and back are not hurt.
          - Keep them warm with a coat or blanket, and loosen tight clothes.
          - Give nothing to eat or drink. Keep checking their response and breathing.
        anotherWay: When a phone battery is low, it switches off the less important things. The body does the same. It takes blood from the skin and stomach to save the brain and heart. That is why the person is cold, pale and sick.
      - type: diagram
        diagram:
          kind: table
          title: Why the signs appear
          rows:
            - Sign | Reason
            - Cold, pale skin | Blood is sent to the organs
            - Fast pulse | The heart works harder
            - Fast breathing | The body needs oxygen
            - Confusion | The brain is short of blood
        caption: Shock can kill. Do not wait for every sign.
      - type: example
        heading: No blood to see
        situation: A pallet hits Gary in the stomach. Ten minutes later he is grey, sweaty and thirsty.
        steps:
          - Lin suspects bleeding inside him, and calls 999.
          - She lays him on a coat and covers him.
          - He asks for water. She explains why he must not drink.
          - She keeps him talking, and watches his breathing.
        result: Gary needs an operation. Lin saw the shock, although she saw no blood.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Pale, cold, clammy skin and fast breathing suggest shock.
          - Treat the cause, call 999, lay them down and keep them warm.
          - Give nothing to eat or drink.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is the bleeding life-threatening?
    groups:
      Life-threatening: [It spurts, It is making a pool, It soaks through two dressings]
      Minor: [It oozes from a graze, It stops under a plaster]
    explanation: Fast or unstoppable blood loss can kill in minutes.
    hints:
      - Think about speed.
      - Think about amount.
      - Two are slow and small.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A nail is stuck deep in a man's leg. The wound is bleeding. What do you do?
    options:
      - Pull it out, then press hard: pull-out
      - Press down on top of it: That drives it deeper.
      - Press on each side of it
      - Rinse it under a tap: Control the bleeding first.
    explanation: Pressure beside the nail slows the blood and does not move it.
    hints:
      - The nail may be a plug.
      - It must not move.
      - You still need pressure.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the rules for a tourniquet.
    text: Put it 5 to 7 cm [above|below] the wound. Tighten it until the [bleeding stops|pain starts|skin is warm]. Then note the [time|pulse|temperature].
    explanation: It goes between the wound and the heart. The hospital needs to know how long it has been on.
    hints:
      - Blood comes from the heart.
      - It will hurt before it works.
      - Doctors ask how long.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A tourniquet has stopped the bleeding. The woman begs you to loosen it. What do you do?
    options:
      - Loosen it for a minute: loosen
      - Swap it for a bandage: loosen
      - Move it onto the knee: It cannot work on a joint, and moving it restarts the bleeding.
      - Keep it tight, and reassure her
    explanation: It hurts because it is tight enough to work.
    hints:
      - Why was it needed?
      - What would happen without it?
      - Only a professional releases it.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which are signs of shock?
    options:
      - Warm, dry skin: In shock, blood leaves the skin.
      - Thirst and dizziness
      - A slow, strong pulse: The pulse is fast and weak.
      - Fast breathing
      - Cold, clammy skin
    explanation: The body speeds up, and takes blood from the skin.
    hints:
      - There is too little blood.
      - The heart and lungs work harder.
      - Three are signs.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A woman in shock asks for a drink. What do you give her?
    options:
      - Nothing to drink
      - Sweet tea: sweet-tea
      - A glass of cold water: sweet-tea
      - A small brandy: Alcohol makes shock worse.
    explanation: She may vomit or need an operation.
    hints:
      - Think what happens next.
      - Her stomach is not working well.
      - She may need surgery.
  - id: q7
    type: order
    difficulty: 2
    prompt: A man's arm is pouring blood, and he looks grey. A helper is calling 999. Put your actions in order.
    items:
      - Press on the wound
      - Lay him down, still pressing
      - Cover him with a coat
      - Keep checking him until help comes
    explanation: Stop the loss first. Then help the blood that is left to reach his organs.
    hints:
      - Treat the cause first.
      - Position comes before warmth.
      - Checking continues to the end.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Jo fell from a platform. She has no wound. Which two sentences suggest shock?
    text: "[Her lips are grey and her skin is clammy.] Her elbow is sore. She remembers everything about the fall. [Her breathing is fast and shallow.] Her sleeve is torn."
    explanation: These signs suggest bleeding inside her body. Call 999.
    hints:
      - Bleeding can be hidden.
      - Look at her skin.
      - Look for something speeding up.
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What is the first treatment for a deep, bleeding cut with nothing in it?
    options:
      - A long rinse: Heavy bleeding must be stopped first.
      - Firm pressure
      - Antiseptic cream: Cream does not stop bleeding.
      - A loose cover: That only soaks up blood.
    explanation: Pressure slows the flow so that a clot can form.
    hints:
      - Think of a leak.
      - You need only a hand.
      - Soaking up is not stopping.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each problem to its treatment.
    pairs:
      - A deep cut with nothing in it: Press on the wound
      - Glass stuck in a wound: Press on each side
      - A leg that pours despite pressure: Use a tourniquet
      - Cold and faint after blood loss: Lay them down and cover them
    explanation: Choose the treatment from what you see.
    hints:
      - Start with the simplest.
      - Never press on an object.
      - One is shock.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Una puts on gloves. She presses a clean pad firmly on the wound. [She lifts it every few seconds to look.] She asks Joe to call 999 for an ambulance.
    misconception: peek
    explanation: A clot needs steady pressure.
    hints:
      - How does bleeding stop?
      - A clot is fragile.
      - Look for a break in pressure.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Pressure has not stopped life-threatening bleeding. Where could a tourniquet be used?
    options:
      - The stomach: It works only on a limb.
      - The upper arm
      - Over the elbow: It cannot squeeze the vessels at a joint.
      - The thigh
      - The neck: It would stop air and blood to the brain.
    explanation: A tourniquet goes on an arm or leg, and not on a joint.
    hints:
      - It must go round a limb.
      - Avoid joints.
      - Two places work.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the description of shock.
    text: Too little [blood|sugar|water] reaches the organs. The skin is [cold|hot|itchy] and the pulse is [fast|slow|normal].
    explanation: The heart speeds up, and blood leaves the skin.
    hints:
      - Think of the cause.
      - The skin gets less.
      - The heart tries harder.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man in shock was anxious. Now he is quiet and drowsy. What does this mean?
    options:
      - He is recovering well: Drowsiness means that his brain is short of blood.
      - He needs sugar: sweet-tea
      - He is getting worse
      - He should be left to sleep: Keep checking his response and breathing.
    explanation: Tell the call handler, and be ready to give CPR.
    hints:
      - Quiet is not always good.
      - Think about his brain.
      - It needs blood to stay alert.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the first way to control severe bleeding?
    options:
      - Cold running water: That washes away clots.
      - An ice pack: That is for bruises.
      - A loose bandage: That only soaks up blood.
      - Direct pressure
    explanation: Press firmly on the wound.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do you leave an object in a wound?
    options:
      - It may be plugging the wound
      - It keeps the wound free of germs: It is not clean.
      - It is evidence: The reason is medical.
      - It stops the pain: It may still hurt.
    explanation: Removing it can cause more bleeding and damage.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: When is a tourniquet needed?
    options:
      - Any cut on a limb needs a dressing: Most bleeding stops with pressure.
      - Pressure cannot stop a limb pouring blood
      - A neck wound is bleeding heavily: It is only for a limb.
      - A nosebleed will not stop: It is only for a limb.
    explanation: It is for life-threatening bleeding from an arm or leg.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which suggests life-threatening bleeding?
    options:
      - Blood oozes from a graze: That is slow loss.
      - A bruise appears: A small bruise is minor.
      - Blood spurts from the wound
      - The cut stings: Pain does not show blood loss.
    explanation: Spurting blood is lost very fast.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How does the skin of a casualty in shock usually feel?
    options:
      - Hot and dry: Blood leaves the skin in shock.
      - Warm and itchy: Blood leaves the skin in shock.
      - Rough and red: Those are not signs of blood loss.
      - Cold and clammy
    explanation: Blood is sent away from the skin.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which position suits a casualty in shock after blood loss?
    options:
      - Lying down
      - Sitting on a chair: Less blood reaches the brain.
      - Standing: They may collapse.
      - Leaning forward: That is for a nosebleed.
    explanation: Lying down helps blood to reach the brain.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is shock, in first aid?
    options:
      - A strong fright after seeing an accident: That is the everyday meaning.
      - Too little blood reaching the organs
      - A burst of activity in the brain: That is a seizure.
      - A blocked airway: That is choking.
    explanation: The organs are short of oxygen, so it can kill.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do you cover a casualty who is in shock?
    options:
      - To hide the wound from them: The reason is warmth.
      - To help them sleep: You want them to stay awake.
      - To stop heat loss
      - To soak up the blood: Bleeding needs pressure.
    explanation: A person in shock gets cold quickly, and cold blood clots badly.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Blood is soaking through the pad on a wound. What does this tell you?
    options:
      - It is clotting in the normal way: It is still bleeding.
      - It needs to be washed: Washing removes clots.
      - The pad is too tight: More pressure is needed, not less.
      - It needs better pressure
    explanation: Press harder with a fresh pad, exactly where it bleeds.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 2
    prompt: A leg wound is spurting. Help is coming. Put the steps in order.
    items:
      - Press hard on the wound
      - See that pressure is not stopping it
      - Put a tourniquet above the wound
      - Tighten until the bleeding stops
      - Note the time
    explanation: Use pressure first. If it fails, use a tourniquet.
    hints:
      - Start with your hands.
      - Place it before you tighten.
      - Finish with a record.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these actions for a person in shock.
    groups:
      Do: [Lay them down, Cover them, Loosen a tight collar]
      Do not: [Give sweet tea, Walk them about, Leave them alone]
    explanation: Keep them flat, warm and watched, with nothing by mouth.
    hints:
      - Help blood to reach the brain.
      - Nothing goes in the mouth.
      - Three are right.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Al calls 999 and puts on gloves. [He pulls a metal spike out of the leg.] Pressure fails, so he uses a tourniquet. He notes the time. [He loosens it after ten minutes.]
    explanation: Leave an object in, and never loosen a tourniquet.
    hints:
      - Both restart bleeding.
      - One removes a plug.
      - One removes the squeeze.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: For heavy bleeding, first use direct [pressure]. A tourniquet must not go over a [joint|muscle|thigh]. It goes [above|below] the wound.
    explanation: Press first. A tourniquet goes above the wound, clear of a joint.
    hints:
      - Use your hands.
      - Think of knees and elbows.
      - Go nearer to the heart.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: A woman was crushed by a trolley. You see no blood. Which signs suggest bleeding inside her?
    options:
      - A fast pulse
      - Growing confusion
      - Warm, dry hands: In shock, the hands are cold and clammy.
      - Slow, easy breathing: In shock, breathing is fast.
      - Grey lips
    explanation: Signs of shock with no wound suggest hidden bleeding.
    hints:
      - Think of shock.
      - Skin, heart and brain all change.
      - Three are signs.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: Which bleeding needs 999?
    options:
      - Blood that spurts
      - Bleeding with signs of shock
      - Blood that pools on the floor
      - A graze that oozes: That is minor.
      - A paper cut: That is minor.
    explanation: Fast loss, large loss and shock are emergencies.
    hints:
      - Think speed.
      - Think amount.
      - Look at the whole person too.
