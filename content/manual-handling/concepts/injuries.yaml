label: Explain how handling causes injury
summary: Recognise manual handling, know what it can do to the body and act on early signs.
builds: [lift-safely]
related: [lifting, assess-a-lift]
glossary:
  - word: Manual handling
    meaning: Moving or supporting a load by hand or with the force of your body.
  - word: Load
    meaning: The thing that is moved. It can be an object, a person or an animal.
  - word: Disc
    meaning: A tough, soft-centred pad between two bones of the spine.
  - word: Ligament
    meaning: A strong band that joins bone to bone.
  - word: Musculoskeletal disorder
    meaning: Pain or damage in the muscles, joints or back. It is often shortened to MSD.
  - word: Cumulative
    meaning: Building up a little at a time.
  - word: RSI
    meaning: Repetitive strain injury. Pain that comes from repeating a movement.
  - word: Hernia
    meaning: A bulge where part of the inside of the body pushes through weak muscle.
  - word: Sciatica
    meaning: Pain down the leg, from a pressed nerve in the lower back.
misconceptions:
  - id: only-lifting
    name: Manual handling means only lifting
    repair: It also means lowering, carrying, pushing, pulling and holding a load.
  - id: only-heavy
    name: Only heavy loads cause injury
    repair: Light loads cause harm too, if you repeat the movement, twist or reach.
  - id: work-through
    name: It is best to work through pain
    repair: Pain is an early warning. Report it, so that the task is changed before the harm gets worse.
lessons:
  - id: back
    title: What lifting does to your back
    askedAs: spine, slipped disc, light things
    blocks:
      - type: explanation
        heading: Your back works like a crane
        text: |-
          **Manual handling** means moving or supporting a load with your body. It includes **lifting, lowering, carrying, pushing, pulling** and holding. It is one of the most common causes of injury at work.

          Your spine is a stack of bones called **vertebrae**. Between them are **discs**, which act as cushions. **Ligaments** hold the bones together, and **muscles** move them.

          When you reach or stoop, your back works like the long arm of a crane. The **further away** the load is, the **greater the strain**. Most of it falls on your **lower back**. Twisting at the same time makes it worse.
        plain:
          - Manual handling is lifting, lowering, carrying, pushing, pulling or holding a load.
          - The bones of the spine are called vertebrae. Discs are cushions between them.
          - Ligaments join the bones. Muscles move them.
          - A load far from your body strains you more than a load held close.
          - The lower back takes most of the strain. Twisting adds more.
        anotherWay: Imagine hugging a full shopping bag. You could stand like that for minutes. Now imagine holding it straight out in front. You would last seconds. The weight is the same. Only the distance has changed.
      - type: diagram
        diagram:
          kind: pictures
          title: One box, two ways
          things: [lift-bad, lift-good]
          labels:
            - 'Far away: high strain'
            - 'Held close: less strain'
        caption: When you stoop, your back lifts your upper body as well as the box.
      - type: example
        heading: The back of the van
        situation: Leon needs a 10 kg box from deep inside a van.
        steps:
          - He could lean in and lift it at arm's length. That would strain his lower back.
          - So he slides it to the edge first.
          - Then he lifts it close to his waist.
        result: The box weighs the same, but his back does far less work.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Manual handling is any moving or holding of a load with your body.
          - The further away the load, the greater the strain.
          - The lower back is most at risk.
  - id: signs
    title: Injuries and early signs
    askedAs: aches, bad back, hurt my back, report pain
    blocks:
      - type: explanation
        heading: Sudden harm and slow harm
        text: |-
          Some injuries are **sudden**, or acute. One bad lift tears a muscle. A dropped load breaks a toe. A sharp edge cuts a hand.

          Others are **cumulative**. They build up over months of bending, gripping or twisting, even with light loads. Harm to the back, joints or muscles is called a **musculoskeletal disorder**, or MSD. It can cost you sleep, hobbies and wages.

          Early signs are **aching, stiffness, tingling, numbness** and a **weak grip**. Tell your manager early, and get medical advice if they last. Most back pain gets better, and gentle movement helps more than staying in bed.

          Call 999 or go to A&E if back pain comes with pain, tingling, weakness or numbness in both legs. Do the same for numbness between your legs, new bladder or bowel problems, or chest pain.
        plain:
          - Some injuries happen at once. Others build up slowly.
          - Light loads can harm you if you move them many times.
          - An MSD is harm to the back, joints or muscles.
          - Early signs are aching, stiffness, tingling, numbness and a weak grip. Report them.
          - Gentle movement helps most back pain.
          - Back pain is an emergency if both legs hurt, tingle, or go weak or numb.
          - So is back pain with numbness between your legs, new bladder or bowel problems, or chest pain.
        anotherWay: You can break a paper clip with one hard pull. You can also break it by bending it gently, again and again. No single bend seems to matter. Your body can heal between bends, but only if it gets rest.
      - type: diagram
        diagram:
          kind: table
          title: Common handling injuries
          rows:
            - Injury | What it is
            - Strain | A stretched or torn muscle
            - Sprain | A stretched or torn ligament
            - Slipped disc | A disc bulges, and may press on a nerve
            - Hernia | Part of the gut pushes through muscle
            - Fracture | A broken bone
        caption: A slipped disc is also called a prolapsed disc.
      - type: example
        heading: Only small parcels
        situation: Marta packs 600 light parcels in a shift. Her wrist has started to tingle at night.
        steps:
          - She cannot remember any accident. This is cumulative harm.
          - She tells her supervisor that week.
          - He raises her bench, and changes her task every hour.
        result: The tingling goes. If she had waited, she might have needed months off work.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Injuries can be sudden or cumulative.
          - Light loads can cause harm too.
          - Report aching, tingling or weakness early.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are manual handling?
    options:
      - Pushing a trolley
      - Lowering a crate from a shelf
      - Watching a conveyor belt: The machine does the work.
      - Reading a delivery note: No load is moved or supported.
      - Holding a door in place while it is fitted
    misconception: only-lifting
    explanation: Pushing, lowering and holding all use the force of your body.
    hints:
      - Think about what your body has to do.
      - It is more than lifting.
      - Ask whether a person's muscles move or support a load.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each part of the back to its job.
    pairs:
      - Vertebrae: The bones of the spine
      - Discs: Cushion the bones
      - Ligaments: Hold bones together
      - Muscles: Move the body
    explanation: Poor handling can harm any of these.
    hints:
      - Think about what your body has to do.
      - Start with the word that you know best.
      - Discs sit between the vertebrae.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The boxes weigh the same. Whose back is under more strain?
    options:
      - B, because the box is further away
      - A, because the box touches the body: Holding it close reduces the strain.
      - A, because the knees are bent: Bent knees let the legs share the work.
      - Neither, because the weight is equal: Distance matters as well as weight.
    explanation: Reaching with a bent back multiplies the strain.
    hints:
      - Think about what your body has to do.
      - Look at the gap between each person and the box.
      - Think of a crane with a long arm.
    diagram:
      kind: pictures
      title: Two lifts
      things: [lift-good, lift-bad]
      labels:
        - A
        - B
  - id: q4
    type: order
    difficulty: 3
    prompt: Put these ways of holding one box in order, from least strain to most.
    items:
      - Hugged to your waist
      - Held a little way out
      - Held at arm's length
      - Held at arm's length while you twist
    explanation: Strain grows with distance, and twisting adds more.
    hints:
      - Think about what your body has to do.
      - Begin with the closest.
      - Two problems together are worse than one.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which are early signs of a handling injury?
    options:
      - Feeling hungry after a shift: That is normal.
      - A blocked nose: Handling does not cause this.
      - An ache that keeps coming back
      - A weaker grip
      - Tingling fingers
    explanation: Aches, tingling and weakness are warnings. Report them.
    hints:
      - Harm can be sudden, or it can build up.
      - Think of muscles, joints and nerves.
      - Three of these affect how you move or grip.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each injury to what it is.
    pairs:
      - Strain: A torn muscle
      - Sprain: A torn ligament
      - Slipped disc: A bulging pad in the spine
      - Hernia: Gut pushing through muscle
    explanation: These are all common after poor lifting.
    hints:
      - Harm can be sudden, or it can build up.
      - Do the spine and the gut first.
      - You sprain a joint, where ligaments are.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Is each injury sudden or cumulative?
    groups:
      Sudden:
        - A toe broken by a dropped crate
        - A hand cut by a sharp edge
      Cumulative:
        - A sore wrist after months of packing
        - Back pain after years of stooping
    explanation: Cumulative harm builds up with no single accident.
    hints:
      - Harm can be sudden, or it can build up.
      - Could you name the moment that it happened?
      - Look for words about time.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Your shoulder aches after every shift of stacking light boxes. What should you do?
    options:
      - Ignore it, as they are light: only-heavy
      - Carry on while you still can: work-through
      - Tell your manager about it now
      - Take painkillers before each shift: That hides the warning and leaves the cause.
    explanation: An early report lets the task be changed before the harm lasts.
    hints:
      - Harm can be sudden, or it can build up.
      - The ache keeps coming back for a reason.
      - Choose the action that could change the task.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Lifting puts most strain on the [lower|upper] back. The cushions in the spine are called [discs|ligaments|vertebrae].
    explanation: The discs of the lower back take the greatest load.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each one manual handling?
    groups:
      'Yes':
        - Pulling a wheelie bin
        - Carrying a tray
        - Lifting a dog onto a table
      'No':
        - Signing for a parcel
        - Counting boxes on a shelf
    explanation: It is manual handling if your body moves or supports a load.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two actions that add strain to Ali's back.
    text: Ali walks up to the pallet. [He reaches across it for the far box.] He hugs the box to his waist. [He twists to put it on the belt.] He stands up straight.
    explanation: Reaching and twisting both add strain.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Harm that builds up slowly is [cumulative|acute|sudden]. An MSD affects the back, joints or [muscles|lungs|hearing].
    explanation: Musculoskeletal disorders often build up over time.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each event to its likely injury.
    pairs:
      - A slab is dropped on a foot: A fracture
      - A hand slides along a metal edge: A cut
      - An ankle turns on a step: A sprain
      - A heavy lift is made with a twist: A slipped disc
    explanation: Handling can harm hands and feet as well as backs.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Which person with back pain needs emergency help?
    options:
      - Ken, who is sore when he bends: He should report it, but it is not an emergency.
      - Jan, who has gone numb in both legs
      - Mo, who wakes up stiff: He should report it, but it is not an emergency.
      - Liz, who aches at the end of a long shift: She should report it, but it is not an emergency.
    explanation: Numbness in both legs can mean that nerves are being crushed.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is manual handling?
    options:
      - Lifting, but not pushing or pulling: only-lifting
      - Lifting heavy boxes, but not light ones: only-heavy
      - Moving or supporting a load by bodily force
      - Driving a machine that has hand controls: The machine moves the load.
    explanation: It covers lifting, lowering, carrying, pushing, pulling and holding.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which part of the body takes most strain in a poor lift?
    options:
      - The top of the neck: The strain is greatest lower down.
      - The ankle joints: These take little of it.
      - The front of the shins: These take little of it.
      - The lower back
    explanation: The lower back carries the load and the upper body.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What do the discs in the spine do?
    options:
      - Carry blood to the legs: Blood vessels do that.
      - Cushion the bones
      - Send messages to the brain: Nerves do that.
      - Move the arms: Muscles do that.
    explanation: Discs are pads between the vertebrae.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why is a load harder on your back at arm's length?
    options:
      - The load itself becomes heavier: Its weight stays the same.
      - Your hands cannot feel the weight properly: The problem is the distance.
      - Your legs take all of the weight: Your back takes more of it.
      - The distance multiplies the strain
    explanation: Your back works like a crane with a long arm.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these can be caused by poor lifting?
    options:
      - A hernia
      - Food poisoning: Germs cause this.
      - Asthma: This affects the airways.
      - Deafness: Noise causes this.
    explanation: Straining can push part of the gut through the muscle wall.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is a cumulative injury?
    options:
      - One that comes from a single fall: That is a sudden injury.
      - One that heals within a day or two: Cumulative injuries can last a long time.
      - One that builds up over time
      - One that spreads to other people: Injuries do not spread.
    explanation: Small strains add up when they are repeated.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a musculoskeletal disorder affect?
    options:
      - The eyes and ears: These are not muscles or bones.
      - The skin and nails: Those are skin disorders.
      - The lungs and airways: Those are breathing disorders.
      - Muscles, joints and the back
    explanation: The word joins "muscle" and "skeleton".
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is a sprain?
    options:
      - A torn ligament
      - A deep cut in the skin: That is a wound.
      - A bulging disc: That is a slipped disc.
      - A broken bone: That is a fracture.
    explanation: A sprain stretches or tears a ligament.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why should you report tingling in your hands early?
    options:
      - Your employer must then send you home for a week: There is no such rule.
      - The task can be changed before harm lasts
      - It proves that the loads are too heavy: only-heavy
      - It means that you can never lift again: Most people recover fully.
    explanation: Early action stops a small problem from becoming a lasting one.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Tap the three words that show manual handling.
    text: Eva checks the order, [pulls] a cage to the aisle, [lifts] a tray, reads its label and [carries] it to the shelf.
    explanation: Pulling, lifting and carrying all move a load.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the explanation.
    text: The bones of the spine are [vertebrae|discs|ligaments]. They are held together by [ligaments|discs|nerves]. Strain on them grows as a load moves [further away|closer|more slowly].
    explanation: Distance from the body multiplies the strain.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A box must be lifted from a deep shelf. Its weight cannot change. What would reduce the strain?
    options:
      - Sliding it to the edge first
      - Lifting it with straight arms: That holds it far from the body.
      - Snatching it quickly: A jerk adds force.
      - Standing sideways and twisting: Twisting adds strain.
      - Standing close and facing it
    explanation: Bring the load close, and avoid twisting.
    hints:
      - Think about what your body has to do.
      - Any effort to move or hold a load counts.
      - Reaching, stooping and twisting all add strain.
  - id: s4
    type: match
    difficulty: 1
    prompt: Match each injury to the part that is harmed.
    pairs:
      - Fracture: Bone
      - Sprain: Ligament
      - Strain: Muscle
      - Prolapsed disc: A cushion in the spine
    explanation: Each name tells you which part is damaged.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Tap the two things that Joe should report.
    text: '[His fingers go numb on most afternoons.] He is thirsty after unloading a van. [His back is stiffer each week.] He feels warm when he works. He sleeps well.'
    explanation: Numbness and growing stiffness are early signs of an MSD.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Which statements about handling injuries are true?
    options:
      - They can happen with no single accident
      - Light loads can cause them
      - It is best to work through the pain: work-through
      - They affect only the back: Arms, hands, legs and feet are harmed too.
      - Gentle movement helps most back pain
    explanation: Harm can build up from small loads. Report it early and keep gently active.
    hints:
      - Harm can be sudden, or it can build up.
      - Light loads can harm you if you repeat the movement.
      - Report aches, tingling and weakness early.
