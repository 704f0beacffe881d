label: Protect yourself from noise and vibration
summary: Know when noise and vibration do harm, what your employer must do, and which early signs to report.
builds: [work-safely]
requires: [risk-assessment]
related: [ppe, equipment, health]
glossary:
  - word: Decibel
    meaning: The unit for the level of a sound. It is written dB.
  - word: Exposure
    meaning: How much noise or vibration reaches you. It depends on the level and the time.
  - word: Tinnitus
    meaning: Ringing or buzzing in your ears, with no sound outside to cause it.
  - word: Action value
    meaning: An amount of exposure at which the law says that your employer must act.
  - word: Limit value
    meaning: An amount of exposure that you must not go above.
  - word: Health surveillance
    meaning: Regular checks, such as hearing tests, that find harm from work early.
  - word: HAVS
    meaning: Hand-arm vibration syndrome. It is damage to the nerves, blood vessels and joints of the hands and arms.
  - word: Whole-body vibration
    meaning: Shaking and jolts that reach you through a seat or your feet.
misconceptions:
  - id: used-to-it
    name: Your body gets used to it
    repair: Your body does not toughen up. If you notice it less, you may already be losing hearing or feeling.
  - id: will-heal
    name: The damage heals with rest
    repair: Early signs may fade, but the damage builds up and becomes permanent. Report the first signs.
  - id: ppe-first
    name: Protective equipment comes first
    repair: It helps only the wearer, and only if it fits. The employer must first cut the noise where it is made.
  - id: gloves-stop-it
    name: Gloves stop vibration
    repair: Gloves keep your hands warm, but you cannot rely on them to cut vibration. Use a better tool, for less time.
lessons:
  - id: hearing
    title: How noise harms hearing
    askedAs: too loud, deaf, ringing
    blocks:
      - type: explanation
        heading: How loud, and how long
        text: |-
          Loud noise damages tiny cells inside your ears. They **do not grow back**. It can happen in a factory, a bar, a kitchen or through a headset.

          Sound is measured in **decibels (dB)**. Your **exposure** depends on **how loud** it is and **how long** it lasts. An extra **3 dB doubles** the sound energy, so it gives the same exposure in half the time. One very loud bang can do harm at once.

          Must you **raise your voice** to talk to someone **2 metres** away? Then the noise may be harmful. Noise can also hide alarms and moving vehicles.

          Report early signs: muffled hearing, trouble following speech, or ringing in your ears. The ringing is called **tinnitus**.
        plain:
          - Loud noise can damage your hearing for life.
          - Louder noise does more harm. So does a longer time.
          - Sound is measured in decibels, or dB. An extra 3 dB doubles its energy.
          - If you must raise your voice at 2 metres, the noise may be harmful.
          - Noise can hide alarms and vehicles.
          - Report muffled hearing, or ringing in your ears. The ringing is tinnitus.
        anotherWay: Think of a lawn. Walk over it once, and the grass springs back. Walk the same way every day, and you wear a bare path. In your ears, that path never grows back.
      - type: diagram
        diagram:
          kind: table
          title: Four ways to get the same exposure
          rows:
            - Level | Time
            - 85 dB | 8 hours
            - 88 dB | 4 hours
            - 91 dB | 2 hours
            - 94 dB | 1 hour
        caption: Each extra 3 dB halves the time, though it sounds only a little louder.
      - type: example
        heading: Ringing after a shift
        situation: Nadia works in a bar with live music. Her ears ring when she gets home. By morning, the ringing has gone.
        steps:
          - She notices that she must shout to a colleague 2 metres away.
          - She tells her manager about the shouting and the ringing.
          - She asks her GP about her ears.
        result: The manager has the noise assessed, and turns the speakers away from the bar.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Harm depends on how loud the noise is and how long it lasts.
          - Raising your voice at 2 metres is a warning.
          - The damage is permanent, so report early signs.
  - id: noise-controls
    title: Controlling noise
    askedAs: ear plugs, 80, 85
    blocks:
      - type: explanation
        heading: What must happen at 80 and 85 dB
        text: |-
          The Control of Noise at Work Regulations 2005 set two **action values**. Each is your exposure **averaged over a working day or week**.

          At **80 dB**, the lower value, your employer must assess the risk and give you information and training. They must give you hearing protection **if you ask**.

          At **85 dB**, the upper value, they must have a plan to cut the noise and mark **hearing protection zones**. You **must wear** protection. If you are often exposed, you get hearing checks. This is **health surveillance**.

          The **limit value** is **87 dB**, after allowing for your protection. You must not go above it.

          Protection is the last step. First, remove the noise or choose a quieter machine. Next, enclose it. Then cut people's time near it.

          Protection is free. Wear it **all the time** in a zone, with no hair or hat under the seal. Report any damage.
        plain:
          - Action values are averages over a working day or week.
          - At 80 dB, the risk is assessed and you get training. You can ask for hearing protection.
          - At 85 dB, you must wear it. Zones are marked, and your hearing is checked.
          - The limit is 87 dB, after allowing for your protection.
          - Your employer must try to cut the noise first.
          - Protection is free. Keep it on, with nothing under the seal. Report damage.
        anotherWay: Think of a leaking pipe. You would mend the pipe before you gave everyone boots. Noise is the same. Stop it where it starts, and protect people from what is left.
      - type: diagram
        diagram:
          kind: table
          title: Three numbers in the law
          rows:
            - Exposure | Name | For you
            - 80 dB | Lower action value | Protection if you ask
            - 85 dB | Upper action value | Protection must be worn
            - 87 dB | Limit value | Never go above it
        caption: Only the limit value allows for the protection that you wear.
      - type: example
        heading: A loud laundry
        situation: Staff in a hotel laundry have a daily exposure of 86 dB. Most of it comes from one old dryer.
        steps:
          - This is above 85 dB. The manager marks a zone and gives out ear defenders for now.
          - She arranges training and hearing checks.
          - She replaces the dryer with a quieter one.
        result: Exposure falls to 78 dB. That protects everyone, whatever they wear.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - At 80 dB, you get training and can ask for protection.
          - At 85 dB, protection must be worn.
          - Cutting the noise comes before protection.
  - id: vibration
    title: Vibration
    askedAs: white finger, tingling, drills
    blocks:
      - type: explanation
        heading: Through your hands, or through your seat
        text: |-
          **Hand-arm vibration** comes from tools such as drills, sanders and hedge trimmers. Regular use can damage nerves, blood vessels and joints for life. This is hand-arm vibration syndrome, or **HAVS**.

          Report early signs: **tingling**, **numbness**, a **weak grip**, or fingertips that go **white** in the cold.

          Use a low-vibration tool, and keep it sharp. Do not grip harder than you need to. Break up the job with work that has no vibration. Gloves keep your hands warm, which helps blood to flow. **Do not rely on gloves** to cut vibration.

          **Whole-body vibration** comes through a seat or your feet, as on a tractor or forklift. It is linked to **back pain**. Set the seat for your weight, slow down on rough ground, take breaks and report potholes.

          The Control of Vibration at Work Regulations 2005 set a daily action value and limit for each kind. Your employer must assess and reduce the risk, and train you. If your hands are at risk, you get health surveillance.
        plain:
          - Tools that shake can damage your hands for life. This is called HAVS.
          - Report tingling, numbness, a weak grip or white fingertips.
          - Use a sharp, low-vibration tool for short spells. Do not grip too hard.
          - Gloves keep hands warm. They do not stop vibration.
          - Jolts through a seat or your feet are whole-body vibration. They can cause back pain.
          - Set the seat for your weight, slow down and report potholes.
          - Your employer must assess the risk, reduce it and train you.
        anotherWay: Bend a paper clip once, and it seems fine. Bend it again and again, and it weakens. Vibration is thousands of tiny bends, so both the strength and the time matter.
      - type: diagram
        diagram:
          kind: comparison
          title: Two kinds of vibration
          columns:
            - { heading: Hand-arm, tone: caution, points: [Comes through your grip, Drills and sanders, Numb or white fingers] }
            - { heading: Whole-body, tone: cool, points: [Comes through a seat or your feet, Tractors and forklifts, Back pain] }
        caption: For both kinds, cut the shaking and cut the time.
      - type: example
        heading: Trouble with buttons
        situation: Owen looks after a school's grounds. After days of hedge trimming, his fingers tingle and he struggles with buttons.
        steps:
          - He tells his supervisor that day.
          - She arranges a health check and reviews the risk.
          - He gets a low-vibration trimmer, and a daily time limit for using it.
        result: Owen spoke up early, so he has the best chance of keeping the feeling in his hands.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Hand-arm vibration harms hands. Whole-body vibration is linked to back pain.
          - Use better equipment, for less time.
          - Report tingling, numbness or white fingers at once.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these can be signs of hearing damage?
    options:
      - Ringing in your ears
      - Itchy eyes: Noise does not affect your eyes.
      - Muffled hearing after work
      - A blocked nose: Noise does not cause that.
      - Trouble following speech
    explanation: Report any of these signs early.
    hints:
      - Think about how your ears feel after a concert.
      - You may hear less than before.
      - You may also hear a sound that is not there.
  - id: q2
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Sound is measured in [decibels|degrees|volts]. Ringing in the ears is called [tinnitus|dermatitis|asthma].
    explanation: Decibels measure sound. Tinnitus can be a sign of damage.
    hints:
      - One word is a unit. The other is a health problem.
      - The unit is written dB.
      - Dermatitis affects skin. Asthma affects lungs.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A colleague says that a loud machine no longer bothers him. What is the best reply?
    options:
      - Your ears must have grown stronger: used-to-it
      - You may be losing some hearing
      - A weekend off will put it right: will-heal
      - Then it is safe now: The machine is as loud as before.
    explanation: Noise can seem quieter because hearing is damaged. He should report it.
    hints:
      - The machine has not changed.
      - Ask what has changed in him.
      - Ears cannot toughen up.
  - id: q4
    type: gaps
    difficulty: 3
    prompt: A machine goes from 88 dB to 91 dB. Complete the facts.
    text: The sound energy is now [double|almost the same|three times as much]. You get the same exposure in [half|twice|a third of] the time.
    explanation: An extra 3 dB doubles the energy, so the time halves.
    hints:
      - Find the size of the rise.
      - A small rise in dB is a big rise in energy.
      - Think how the times changed in the lesson's table.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each daily exposure to its name.
    pairs:
      - 80 dB: Lower action value
      - 85 dB: Upper action value
      - 87 dB: Limit value
    explanation: The duties grow as the exposure rises.
    hints:
      - Put the numbers in order.
      - Action starts before the limit is reached.
      - The limit is the highest number.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these noise controls in order. Start with the best.
    items:
      - Remove the noisy task
      - Enclose the machine
      - Cut the time spent near it
      - Give out earplugs
    explanation: The best controls deal with the noise where it is made.
    hints:
      - Ask which control leaves no noise.
      - Controls on the machine come before rules for people.
      - Protection is the last step.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Dee works in a hearing protection zone. Tap her two mistakes.
    text: Dee checks her ear defenders for cracks. [She puts them on over a woolly hat.] She starts the machine. [She lifts one side to chat.] She takes them off once she has left the zone.
    explanation: A hat breaks the seal. Lifting one side lets the full noise in.
    hints:
      - Noise gets through any gap.
      - Look at what is under the seal.
      - Protection stays on all the time in a zone.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Your daily noise exposure is 82 dB. What does the law say about hearing protection?
    options:
      - You must wear it for the whole shift: That duty starts at 85 dB.
      - You must buy your own: Your employer pays for it.
      - You must be given it if you ask
      - It need not be offered below 87 dB: It must be available from 80 dB.
    explanation: 82 dB is between the lower and upper action values.
    hints:
      - Recall the two action values.
      - Which one has been reached?
      - At the lower value, wearing it is your choice.
  - id: q9
    type: sort
    difficulty: 1
    prompt: Which kind of vibration does each job mainly give?
    groups:
      Hand-arm:
        - Sanding a door
        - Drilling a wall
        - Using a hedge trimmer
      Whole-body:
        - Driving a tractor over a field
        - Driving a forklift over potholes
    explanation: Tools shake your hands. Vehicles shake you through the seat.
    hints:
      - Ask where the shaking enters the body.
      - Some things are held.
      - Other things are sat on.
  - id: q10
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are signs of HAVS?
    options:
      - Numb fingers
      - An itchy rash: That suggests a skin problem.
      - Fingertips that go white in the cold
      - A weak grip
      - Ringing ears: That is a sign of harm from noise.
    explanation: HAVS harms feeling, blood flow and strength.
    hints:
      - HAVS affects the hands and arms.
      - It harms nerves and blood vessels.
      - Think about feeling, colour and strength.
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: Staff use an old sander for hours each day. Which change cuts their vibration most?
    options:
      - Thicker gloves for everyone: gloves-stop-it
      - A tighter grip on the handle: A tight grip passes on more vibration.
      - Waiting until they are used to it: used-to-it
      - A low-vibration sander
    explanation: A better tool cuts the vibration where it is made.
    hints:
      - Ask where the vibration starts.
      - The best control works there.
      - Gloves only keep hands warm.
  - id: q12
    type: tap
    difficulty: 2
    prompt: Raj drives a forklift. Which action adds to his whole-body vibration?
    text: Raj sets the seat for his weight. He reports a pothole by the gate. [He speeds over the rough yard.] He takes a break from driving.
    explanation: Speed makes each jolt harder.
    hints:
      - Think about jolts.
      - Three of these actions protect his back.
      - Look at how he drives.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which two things decide your noise exposure?
    options:
      - How loud it is
      - Whether you like the sound: Music can do as much harm as a machine.
      - How long it lasts
      - How used to it you are: used-to-it
    explanation: Exposure depends on the level and the time.
    hints:
      - Think about what noise does inside the ear.
      - The harm builds up slowly.
      - Any loud sound counts, wherever it comes from.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Tap the two statements that are wrong.
    text: '[Damaged cells in the ear grow back.] Noise can hide the sound of a reversing van. One loud bang can do harm. A headset can be too loud. [Only factories have harmful noise.]'
    explanation: The damage is permanent, and it can happen in any loud workplace.
    hints:
      - Think about what noise does inside the ear.
      - The harm builds up slowly.
      - Any loud sound counts, wherever it comes from.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the rules on noise.
    text: You can ask for hearing protection from [80|70|90] dB. You must wear it from [85|75|95] dB.
    explanation: These are the lower and upper action values.
    hints:
      - The duties grow as the noise rises.
      - There are two action values, and then a limit.
      - Cutting the noise comes before protection.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Who does each control protect?
    groups:
      Everyone nearby:
        - A quieter blender
        - A cover round a pump
      Only one person:
        - Foam earplugs
        - Ear defenders
    misconception: ppe-first
    explanation: Cutting noise where it is made protects everyone.
    hints:
      - The duties grow as the noise rises.
      - There are two action values, and then a limit.
      - Cutting the noise comes before protection.
  - id: z5
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each hazard to its harm.
    pairs:
      - Loud noise: Tinnitus
      - Hand-arm vibration: Numb fingers
      - Whole-body vibration: Back pain
    explanation: Each harms the part of the body that it reaches.
    hints:
      - Ask where the hazard enters the body.
      - Both its strength and the time matter.
      - Picture the person doing the job.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You use a hammer drill. What helps to protect your hands?
    options:
      - A sharp drill bit
      - Pushing as hard as you can: Force passes on more vibration.
      - Keeping your hands warm
      - Spells of work with no vibration
      - Using a sander in between: That adds more vibration.
    explanation: Cut the vibration and the time, and keep blood flowing.
    hints:
      - Ask where the hazard enters the body.
      - Both its strength and the time matter.
      - Picture the person doing the job.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is tinnitus?
    options:
      - Ringing in the ears
      - Numbness in the fingers: That is a sign of HAVS.
      - A skin rash: That may be dermatitis.
      - Pain in the lower back: Tinnitus affects the ears.
    explanation: It can be a sign of damage from noise.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must happen when daily noise exposure reaches 85 dB?
    options:
      - The workplace is closed: Work can go on with controls.
      - Hearing protection is worn
      - Staff buy earplugs: The employer pays.
      - Staff get extra pay: Pay does not protect hearing.
    explanation: 85 dB is the upper action value.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to control noise from a machine?
    options:
      - Give ear defenders to all staff: ppe-first
      - Put up a warning sign: A sign does not cut the noise.
      - Change to a quieter model
      - Test hearing each year: Tests find harm. They do not cut the noise.
    explanation: Cut the noise where it is made.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who is most at risk from whole-body vibration?
    options:
      - A joiner with a sander: That is hand-arm vibration.
      - A call centre worker: An office chair does not jolt.
      - A nightclub cleaner: The job has few jolts.
      - A tractor driver
    explanation: Jolts from rough ground come through the seat.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Your fingers often tingle after you use a grinder. What should you do?
    options:
      - Report it straight away
      - Wear thicker gloves for the job: gloves-stop-it
      - Rest your hands at the weekend: will-heal
      - Grip it harder: That passes on more vibration.
    explanation: Early action can stop HAVS from getting worse.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which of these best suggests that noise may be harming hearing?
    options:
      - You can hear traffic through a window: Hearing a sound does not make it harmful.
      - You must shout to talk at 2 metres
      - A fan hums all day: A quiet hum does not damage ears.
      - The radio annoys you: Harm depends on the level and the time.
    explanation: Having to raise your voice at 2 metres means that the noise should be assessed.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Which hazard does each sign point to?
    groups:
      Noise:
        - Buzzing in the ears
        - Speech sounds muffled
      Hand-arm vibration:
        - White fingertips
        - Trouble feeling small screws
      Whole-body vibration:
        - A sore back after driving off-road
    explanation: Report any of these signs early.
    hints:
      - Ask where the hazard enters the body.
      - Both its strength and the time matter.
      - Picture the person doing the job.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Tap the two beliefs that put hearing at risk.
    text: Loud music can do as much harm as a loud machine. [My ears will toughen up in time.] [Ringing that stops by morning does not matter.] An extra 3 dB doubles the sound energy. Noise can hide an alarm.
    explanation: Ears do not toughen up. Ringing is a warning even if it fades.
    hints:
      - Think about what noise does inside the ear.
      - The harm builds up slowly.
      - Any loud sound counts, wherever it comes from.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Complete the facts about daily noise exposure.
    text: The lower action value is [80|75|85] dB. The upper action value is [85|87|90] dB. The limit value is [87|90|100] dB.
    explanation: Action starts at 80 dB and grows at 85 dB. The limit is 87 dB.
    hints:
      - The duties grow as the noise rises.
      - There are two action values, and then a limit.
      - Cutting the noise comes before protection.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Packers have a noise exposure of 86 dB every day. What must their employer do?
    options:
      - Plan how to cut the noise
      - Let them choose whether to wear protection: It must be worn from 85 dB.
      - Mark a hearing protection zone
      - Arrange hearing checks
      - Charge them for earplugs: Protection is free.
    explanation: 86 dB is above the upper action value.
    hints:
      - The duties grow as the noise rises.
      - There are two action values, and then a limit.
      - Cutting the noise comes before protection.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Kim is drilling concrete. Tap her two mistakes.
    text: '[She fits a blunt bit to save a new one.] She keeps her hands warm. She holds the drill no harder than she needs to. She reports tingling in her fingers. [She drills all day with no other tasks.]'
    explanation: A blunt bit makes the job longer. Long spells add to her exposure.
    hints:
      - Ask where the hazard enters the body.
      - Both its strength and the time matter.
      - Picture the person doing the job.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: What cuts whole-body vibration for a forklift driver?
    options:
      - Filling potholes
      - Padded gloves: The jolts come through the seat.
      - Setting the seat for the driver's weight
      - Driving faster to finish sooner: Speed makes jolts harder.
      - Slowing down on rough ground
    explanation: Smooth ground, a well-set seat and a lower speed all soften jolts.
    hints:
      - Ask where the hazard enters the body.
      - Both its strength and the time matter.
      - Picture the person doing the job.
