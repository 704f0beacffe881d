label: Use the recovery position
summary: Keep the airway open when a person is unresponsive but breathing normally, and keep checking them.
builds: [first-aid]
requires: [primary-survey]
related: [cpr, seizures]
glossary:
  - word: Recovery position
    meaning: Lying on the side, with the head tilted back so that fluid can drain from the mouth.
  - word: Monitor
    meaning: To keep checking for any change.
  - word: Spine
    meaning: The bones of the neck and back.
misconceptions:
  - id: side-for-all
    name: Everyone who collapses goes on their side
    repair: The recovery position is only for normal breathing. A person who is not breathing normally needs CPR, on their back.
  - id: job-done
    name: Once they are on their side, I can leave
    repair: Breathing can stop at any time. Stay, and keep watching it until help takes over.
  - id: drink-wakes
    name: A drink will wake them
    repair: A person who is not fully awake cannot swallow safely. Give nothing by mouth.
lessons:
  - id: turning
    title: Why and how to turn someone
    askedAs: which side, roll over, unconscious but breathing, pregnant
    blocks:
      - type: explanation
        heading: On the side, the airway stays open
        text: |-
          When an unresponsive person lies on their back, the tongue or vomit can block the airway. On their side, the tongue falls forward and fluid drains out.

          Use the **recovery position** when someone is **unresponsive and breathing normally**. Call 999. Kneel beside them, take off their glasses and straighten their legs.

          1. Put the **near arm** out at a right angle, palm up.
          2. Hold the back of the **far hand** against their near cheek.
          3. Pull up the **far knee**, so that the foot is flat.
          4. Pull on that knee to **roll them towards you**.
          5. **Tilt the head back**, with the mouth pointing down. Check their breathing.
        plain:
          - When an unresponsive person lies on their back, the tongue or vomit can block the airway. On their side, the tongue falls forward and fluid drains out.
          - Use the recovery position when someone is unresponsive and breathing normally. Call 999. Kneel beside them, take off their glasses and straighten their legs.
          - Put the near arm out at a right angle, palm up.
          - Hold the back of the far hand against their near cheek.
          - Pull up the far knee, so that the foot is flat.
          - Pull on that knee to roll them towards you.
          - Tilt the head back, with the mouth pointing down. Check their breathing.
        anotherWay: 'Stand an open bottle upright, and the water stays in. Lay it on its side, and the water runs out. You want fluid to run out of the mouth, and not down into the lungs. Remember five words: arm, hand, knee, roll, tilt.'
      - type: diagram
        diagram:
          kind: pictures
          title: Before and after
          things: [collapsed, recovery-position]
          labels: [Airway at risk, Airway protected]
        caption: The hand supports the head. The bent knee stops the person rolling onto their front.
      - type: example
        heading: A much larger person
        situation: Priya finds a tall customer unresponsive. He is breathing normally and is not injured. She has called 999.
        steps:
          - She places his near arm out, and holds his far hand against his cheek.
          - She pulls up his far knee.
          - The knee works as a lever, so he rolls towards her easily.
          - She tilts his head back and watches his chest.
        result: He vomits a minute later. It drains out, and he keeps breathing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use it for a person who is unresponsive and breathing normally.
          - Arm, hand, knee, roll, tilt.
          - It keeps the tongue and vomit out of the airway.
  - id: watching
    title: While you wait
    askedAs: neck or back injury, sick, leave them, stops breathing
    blocks:
      - type: explanation
        heading: Keep watching
        text: |-
          Breathing can stop at any time. Stay, and **watch their breathing all the time**. If it stops being normal, roll them onto their back, tell the call handler and start CPR.

          Keep them warm and talk to them. Give **nothing to eat or drink**.

          After **30 minutes**, turn them onto the other side. This eases pressure on the lower arm.

          Put a heavily pregnant person on their **left** side, and keep them on it. The baby's weight then stays off a large vein.

          After a fall from height or a crash, the **spine** may be injured. If they are breathing normally, leave them as they are and hold the head still. The call handler will help you to keep the airway open.

          The airway still comes first. If vomit or blood is blocking it, roll them, with the head and body in line.
        plain:
          - Breathing can stop at any time. Stay, and watch their breathing all the time. If it stops being normal, roll them onto their back, tell the call handler and start CPR.
          - Keep them warm and talk to them. Give nothing to eat or drink.
          - After 30 minutes, turn them onto the other side. This eases pressure on the lower arm.
          - Put a heavily pregnant person on their left side, and keep them on it. The baby's weight then stays off a large vein.
          - After a fall from height or a crash, the spine may be injured. If they are breathing normally, leave them as they are and hold the head still. The call handler will help you to keep the airway open.
          - The airway still comes first. If vomit or blood is blocking it, roll them, with the head and body in line.
        anotherWay: 'The recovery position gives you time, but it cures nothing. Whatever made the person collapse is still there. So you act like the monitor beside a hospital bed: always on, and quick to raise the alarm.'
      - type: diagram
        diagram:
          kind: comparison
          title: An unresponsive person
          columns:
            - heading: On their side
              tone: good
              points: [Breathing normally, No serious injury]
            - heading: Keep still
              tone: caution
              points: [Breathing normally, Spine may be hurt, Airway is clear]
            - heading: CPR
              tone: danger
              points: [Not breathing normally, Whatever the injury]
        caption: Call 999 for all three.
      - type: example
        heading: The breathing changes
        situation: Owen has put a colleague in the recovery position. The ambulance is coming.
        steps:
          - He covers her with a coat and watches her chest.
          - Her breathing slows to an occasional gasp.
          - He tells the call handler, and rolls her onto her back.
          - He starts CPR.
        result: Owen saw the change within seconds, because he never stopped watching.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Watch their breathing all the time.
          - If it stops being normal, start CPR.
          - If the spine may be hurt, keep them still unless the airway is at risk.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps of the recovery position in order.
    items:
      - Put the near arm out
      - Hold the far hand to the cheek
      - Pull up the far knee
      - Roll them towards you
      - Tilt the head back
    explanation: Arm, hand, knee, roll, tilt.
    hints:
      - Start with the arms.
      - Get the lever ready before you roll.
      - Finish with the airway.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: What does the recovery position do?
    options:
      - It restarts the heart: side-for-all
      - It removes the need for 999: An unresponsive person always needs 999.
      - It lets vomit drain out
      - It keeps the tongue forward
    explanation: It protects the airway. It does not treat the cause.
    hints:
      - Think about the mouth.
      - What can block an airway?
      - Two things can.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Who needs the recovery position?
    options:
      - An unresponsive man who breathes normally
      - An unresponsive man who gives a few slow gasps: side-for-all
      - An alert man with a sore ankle: He can protect his own airway.
      - A man who is not breathing at all: side-for-all
    explanation: 'Both things must be true: no response, and normal breathing.'
    hints:
      - There are two conditions.
      - One is about response.
      - The other is about breathing.
  - id: q4
    type: match
    difficulty: 2
    prompt: Match each part of the position to its job.
    pairs:
      - The hand under the cheek: Supports the head
      - The bent knee: Stops them rolling over
      - The head tilted back: Opens the airway
      - The mouth pointing down: Lets fluid drain
    explanation: Each part keeps the person steady or keeps the airway clear.
    hints:
      - Picture the position.
      - Two parts keep them steady.
      - Fluid runs downhill.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Turn a person onto their other side after [30] minutes. Keep a heavily pregnant person on their [left side|right side|back|front].
    explanation: Turning protects the lower arm. The left side keeps the baby's weight off a large vein.
    hints:
      - Think about pressure.
      - The time is half an hour.
      - The large vein is on the right of the spine.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A man in the recovery position starts to gasp slowly. What do you do?
    options:
      - Turn him over onto his other side instead: side-for-all
      - Roll him onto his back and start CPR
      - Give him a sip of water: drink-wakes
      - Go and look for the ambulance: job-done
    explanation: His breathing is no longer normal, so he needs CPR.
    hints:
      - What has changed?
      - Is gasping normal?
      - You need to reach his chest.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A roofer has fallen 4 metres. She is unresponsive, with a clear airway and normal breathing. Help is coming. What do you do?
    options:
      - Sit her up against a wall: Moving her could damage her spine.
      - Carry her indoors: Moving her could damage her spine.
      - Hold her head still where she lies
      - Put a folded coat under her head: That bends the neck and can close the airway.
    explanation: Her spine may be hurt, and her airway is clear. Keep her still and watch her breathing.
    hints:
      - Think what a fall can break.
      - Is her airway at risk now?
      - Movement could do harm.
  - id: q8
    type: sort
    difficulty: 2
    prompt: Someone is in the recovery position. Sort these actions.
    groups:
      Do: [Watch their chest, Cover them with a coat, Talk to them]
      Do not: [Give them sweet tea, Go back to your work]
    explanation: Stay, watch and keep them warm. They cannot swallow safely.
    hints:
      - They are not awake.
      - Could they choke?
      - Could their breathing change?
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Which picture shows the recovery position?
    diagram:
      kind: pictures
      title: Three casualties
      things: [cpr, collapsed, recovery-position]
      labels: [A, B, C]
    options:
      - Picture A: That is CPR.
      - Picture C
      - Picture B: On the back, the airway can block.
    explanation: The person is on their side, with a bent knee and a hand under the cheek.
    hints:
      - Think about draining.
      - Look at the knee.
      - Find the person on their side.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the method.
    text: Pull up the [far|near] knee. Roll the person [towards|away from] you. Then tilt the head [back|forward].
    explanation: The far knee is your lever. Rolling towards you keeps control, and the tilt opens the airway.
    hints:
      - Picture yourself kneeling.
      - Pulling gives more control than pushing.
      - Finish by opening the airway.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Each person is unresponsive. What do they need?
    groups:
      Recovery position:
        - Slid from a sofa, breathing normally
        - Very drunk, breathing normally
      Keep still:
        - Hit by a van, clear airway, breathing normally
      CPR:
        - Fell from a ladder, not breathing
        - Found in a chair, only gasping
    explanation: Breathing decides first. Then think about injury to the spine.
    hints:
      - Sort by breathing first.
      - CPR comes before worry about the spine.
      - A crash can injure the neck.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Sam rolls the woman onto her side. He tilts her head back to open her airway. He covers her with a coat. [He goes off to wait outside.]
    misconception: job-done
    explanation: Someone must watch her breathing all the time.
    hints:
      - The position is right.
      - What could change?
      - Who is watching her?
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What must be true before you use the recovery position?
    options:
      - The person is breathing normally
      - The person has no pulse: side-for-all
      - A relative has agreed: You need nobody's permission to protect an airway.
      - The person is not responding properly
    explanation: It is for a person who breathes normally but cannot protect their own airway.
    hints:
      - Think of DR ABC.
      - One is about R.
      - One is about B.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: An unresponsive cyclist may have a neck injury. He is on his back and starts to vomit. What do you do?
    options:
      - Roll him, with head and body in line
      - Keep him flat on his back, whatever happens: Vomit can block his airway and kill him.
      - Twist only his head to one side: Twisting the neck can damage the spine.
      - Sit him up: That bends the spine, and he cannot hold his head.
    explanation: The airway comes first. Keeping him in line protects his spine as far as you can.
    hints:
      - Which danger kills faster?
      - The vomit must drain.
      - Avoid twisting his neck.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the main reason for the recovery position?
    options:
      - To keep the casualty warm: A cover does that.
      - To keep the airway clear
      - To get the heart beating again: side-for-all
      - To protect a broken arm or leg: It is for the airway.
    explanation: The tongue falls forward and fluid drains out.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How often do you check the breathing of a casualty in the recovery position?
    options:
      - Only once: job-done
      - Every half hour: job-done
      - All the time
      - Only if they move: job-done
    explanation: Breathing can stop at any moment.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A heavily pregnant woman is unresponsive and breathing normally. How do you place her?
    options:
      - On her right side: The baby can press on a large vein.
      - On her back: Her airway and blood flow are at risk.
      - Sitting in a chair: She cannot hold her airway open.
      - On her left side
    explanation: The left side keeps the baby's weight off a large vein.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A casualty in the recovery position stops breathing normally. What do they need?
    options:
      - CPR, on their back
      - A turn to the other side: side-for-all
      - Five back blows: Those are for choking.
      - Their legs raised: That will not move blood round the body.
    explanation: Tell the call handler, and start CPR at once.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 2
    prompt: A woman is unresponsive and breathing normally. You have called 999. Put the steps in order.
    items:
      - Kneel and straighten her legs
      - Place her arms
      - Bend her far knee
      - Pull her onto her side
      - Tilt her head and recheck breathing
    explanation: Prepare the arms and the knee, roll, and then open the airway.
    hints:
      - Get ready first.
      - Arms come before the knee.
      - The airway check is last.
  - id: s2
    type: match
    difficulty: 3
    prompt: Each person is unresponsive. Match them to the right position.
    pairs:
      - Heavily pregnant, breathing normally: On the left side
      - Fell from a roof, breathing normally, airway clear: As found, with the head held still
      - Only gasping: On the back, for CPR
      - On one side for half an hour: On the other side
    explanation: Breathing, injury, pregnancy and time each change the position.
    hints:
      - Find who needs CPR.
      - Find who may have a hurt spine.
      - Pregnancy decides the side.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: What do you do while a person is in the recovery position?
    options:
      - Give sips of water: drink-wakes
      - Check on them every 15 minutes: job-done
      - Keep them warm
      - Tell the call handler about any change
      - Watch their breathing all the time
    explanation: Stay, watch and report changes. Give nothing by mouth.
    hints:
      - Breathing can stop at any time.
      - They cannot swallow.
      - Three are right.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: Use the recovery position when an unresponsive person is [breathing normally|only gasping|not breathing]. It protects the [airway|spine|heart|ribs]. Change sides after [30] minutes.
    explanation: It keeps the airway clear in a person who breathes normally.
    hints:
      - Who does not need CPR?
      - Think of the tongue.
      - The time is half an hour.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Jan finds a man unresponsive and calls 999. He is breathing normally, so she rolls him onto his side. [She tucks his chin down to his chest.] She watches him closely. [When he starts to gasp slowly, she keeps him on his side.]
    explanation: The head must tilt back. Slow gasps mean that he needs CPR.
    hints:
      - Check the airway.
      - Check her response to change.
      - Gasps are not normal.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What can block the airway of an unresponsive person on their back?
    options:
      - A lifted chin: Lifting the chin opens the airway.
      - Their tongue
      - Blood in the mouth
      - Vomit
      - A bent knee: The knee does not affect the airway.
    explanation: The tongue falls back, and fluids collect in the throat.
    hints:
      - Think of the throat.
      - One is part of the body.
      - Two are fluids.
