label: Help someone who is choking
summary: Tell mild choking from severe, and know each step for an adult, a child, a baby and a pregnant person.
builds: [first-aid, emergencies]
requires: [cpr]
related: [cpr, anaphylaxis]
glossary:
  - word: Mild choking
    meaning: The airway is partly blocked. The person can cough, speak and breathe.
  - word: Severe choking
    meaning: The airway is blocked. The person cannot speak or cough properly.
  - word: Back blow
    meaning: A sharp hit between the shoulder blades with the heel of your hand.
  - word: Abdominal thrust
    meaning: A sharp pull inwards and upwards, just above the belly button.
  - word: Chest thrust
    meaning: A sharp push on the breastbone.
  - word: Heimlich manoeuvre
    meaning: Another name for abdominal thrusts. Never give them to a baby or a pregnant person.
misconceptions:
  - id: water-helps
    name: A drink will wash it down
    repair: The blockage is in the airway, not the food pipe. A drink cannot move it, and can make things worse.
  - id: finger-sweep
    name: Feel in the mouth for it
    repair: A finger can push the object deeper. Remove only something that you can see and easily reach.
  - id: hit-cougher
    name: Slap anyone who coughs
    repair: A strong cough clears the airway better than you can. Encourage it, and watch.
  - id: thrust-all
    name: Abdominal thrusts suit everyone
    repair: Never give them to a baby or a pregnant person. Use chest thrusts instead.
  - id: out-is-over
    name: Once it is out, they are fine
    repair: Thrusts can cause injuries inside the body. Anyone who has had them needs a medical check straight away.
lessons:
  - id: adult
    title: Cough, back blows, thrusts
    askedAs: back slaps, Heimlich, still stuck, goes unconscious, floppy or passes out, collapses, fingers in the mouth, water
    blocks:
      - type: explanation
        heading: Five and five
        text: |-
          Ask, “Are you choking?” If they can speak or cough loudly, it is **mild**. Encourage them to **cough**, and stay with them.

          If they cannot speak, breathe or cough properly, it is **severe**. It is often silent. Shout for help.

          1. Lean them forward and support their chest. Give **up to 5 back blows** between the shoulder blades, with the heel of your hand.
          2. Stand behind them. Put your fist between the belly button and the ribs. Hold it with your other hand, and pull sharply in and up. Give **up to 5 abdominal thrusts**.
          3. If it is still stuck, **call 999** on speaker. Keep **repeating** 5 blows and 5 thrusts.
          4. If they become unresponsive, lower them to the floor and **start CPR**.

          Check after each blow or thrust, and stop when it clears. Give no drink. Never feel in the mouth for something that you cannot see.
        plain:
          - Ask, “Are you choking?” If they can speak or cough loudly, it is mild. Encourage them to cough, and stay with them.
          - If they cannot speak, breathe or cough properly, it is severe. It is often silent. Shout for help.
          - Lean them forward and support their chest. Give up to 5 back blows between the shoulder blades, with the heel of your hand.
          - Stand behind them. Put your fist between the belly button and the ribs. Hold it with your other hand, and pull sharply in and up. Give up to 5 abdominal thrusts.
          - If it is still stuck, call 999 on speaker. Keep repeating 5 blows and 5 thrusts.
          - If they become unresponsive, lower them to the floor and start CPR.
          - Check after each blow or thrust, and stop when it clears. Give no drink. Never feel in the mouth for something that you cannot see.
        anotherWay: Think of a cork in a plastic bottle. You can knock the bottle to shake the cork loose. That is a back blow. Or you can squeeze the bottle so that the air pushes the cork out. That is a thrust.
      - type: diagram
        diagram:
          kind: steps
          title: Severe choking
          steps:
            - label: Up to 5 back blows
              detail: Lean them forward.
            - label: Up to 5 abdominal thrusts
              detail: Pull in and up.
            - label: Call 999
              detail: A helper can call sooner.
            - label: Repeat 5 and 5
              detail: Check after each one.
            - label: Unresponsive?
              detail: Start CPR.
        caption: Never practise thrusts on a person. A trainer will give you a manikin.
      - type: example
        heading: A silent table
        situation: At lunch, Carl suddenly stands and holds his throat. He makes no sound.
        diagram:
          kind: pictures
          title: A common sign of choking
          things: [choking]
        steps:
          - Meena asks, “Are you choking?” He nods. She shouts for help.
          - She leans him forward and gives 5 back blows, checking after each.
          - It is still stuck, so she starts abdominal thrusts.
          - On the second thrust, the food comes out. She stops.
        result: Five is the limit for each turn. Meena stopped as soon as Carl could breathe.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - If they can cough, encourage coughing.
          - If not, give up to 5 back blows, then up to 5 abdominal thrusts.
          - Call 999 and repeat. If they become unresponsive, start CPR.
  - id: others
    title: Babies, pregnancy and afterwards
    askedAs: baby, child, pregnant, hospital after
    blocks:
      - type: explanation
        heading: When the method changes
        text: |-
          For a **child over 1**, use back blows and abdominal thrusts, with less force than for an adult.

          **Never give a baby abdominal thrusts.** Lay the baby face down along your thigh, with the head low and supported. Give up to 5 back blows.

          Then turn the baby face up. Give up to 5 sharp **chest thrusts** on the breastbone. Use two thumbs, as in CPR. Older advice uses two fingers. Call 999, and repeat.

          If someone is clearly **pregnant**, or you cannot reach round them, give back blows and then chest thrusts. Your fist goes on the middle of the breastbone.

          If someone is in a **wheelchair**, put on the brakes and lean them forward. Treat them where they sit.

          Thrusts can cause hidden injuries. Anyone who has had them needs a **medical check straight away**. So does anyone who still coughs or finds it hard to swallow.
        plain:
          - For a child over 1, use back blows and abdominal thrusts, with less force than for an adult.
          - Never give a baby abdominal thrusts. Lay the baby face down along your thigh, with the head low and supported. Give up to 5 back blows.
          - Then turn the baby face up. Give up to 5 sharp chest thrusts on the breastbone. Use two thumbs, as in CPR. Older advice uses two fingers. Call 999, and repeat.
          - If someone is clearly pregnant, or you cannot reach round them, give back blows and then chest thrusts. Your fist goes on the middle of the breastbone.
          - If someone is in a wheelchair, put on the brakes and lean them forward. Treat them where they sit.
          - Thrusts can cause hidden injuries. Anyone who has had them needs a medical check straight away. So does anyone who still coughs or finds it hard to swallow.
        anotherWay: 'The plan is always the same: five on the back, then five on the front. Only the place on the front changes. If the belly is too delicate or too large to squeeze, move up to the chest.'
      - type: diagram
        diagram:
          kind: comparison
          title: After 5 back blows
          columns:
            - heading: Abdominal thrusts
              tone: cool
              points: [Most adults, A child over 1]
            - heading: Chest thrusts
              tone: caution
              points: [A baby under 1, A pregnant person, Someone you cannot reach round]
        caption: Back blows come first for everyone. Anyone who becomes unresponsive needs CPR.
      - type: example
        heading: A baby goes quiet
        situation: A baby of 9 months is eating. She turns red, and cannot cry or cough.
        steps:
          - Tariq shouts for someone to call 999.
          - He lays her face down along his thigh and supports her jaw. He gives 5 back blows.
          - He turns her over. He sees nothing in her mouth, so he keeps his fingers out.
          - On the third chest thrust, a piece of apple comes out. She cries.
        result: She had chest thrusts, so the crew take her to be checked.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use chest thrusts for a baby or a pregnant person.
          - Treat a wheelchair user in the chair, with the brakes on.
          - Anyone who has had thrusts needs a medical check.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is the choking mild or severe?
    groups:
      Mild:
        - Coughs loudly
        - Says “It went down the wrong way”
      Severe:
        - Cannot speak
        - Tries to cough, with no sound
        - Cannot breathe in
    explanation: Sound needs air. Silence means that the airway is blocked.
    hints:
      - Listen to the person.
      - A voice needs moving air.
      - The quiet signs are the dangerous ones.
  - id: q2
    type: order
    difficulty: 2
    prompt: An adult is choking and cannot cough. You are alone, and nothing clears it. Put the steps in order.
    items:
      - Give 5 back blows
      - Give 5 abdominal thrusts
      - Call 999 on speaker
      - Repeat blows and thrusts
      - Start CPR when they collapse
    explanation: Try blows, then thrusts. Call, and keep going.
    hints:
      - Start with the back.
      - Try both methods before the call.
      - CPR is for an unresponsive person.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A woman is coughing loudly on a crisp. She says, “Give me a second.” What do you do?
    options:
      - Give five sharp back blows: hit-cougher
      - Give her water: water-helps
      - Encourage her to cough
      - Feel in her mouth for it: finger-sweep
    explanation: She can speak, so air is moving. Stay in case it gets worse.
    hints:
      - Is it mild or severe?
      - She can talk.
      - Her body is already doing the best thing.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the method.
    text: Give up to [5] back blows, between the [shoulder blades|hips|lower ribs]. For a thrust, pull in and [up|down|sideways].
    explanation: Five is the limit for each turn. Pulling in and up forces air out of the lungs.
    hints:
      - The limit is the same for blows and thrusts.
      - Hit behind the chest.
      - Push air towards the mouth.
  - id: q5
    type: sort
    difficulty: 2
    prompt: Back blows have not worked. Which thrusts does each person need?
    groups:
      Abdominal thrusts: [A man of 40, A girl of 7]
      Chest thrusts: [A baby of 8 months, A woman who is 8 months pregnant, A man you cannot reach round]
    misconception: thrust-all
    explanation: Use the chest when the abdomen is unsafe or out of reach.
    hints:
      - Think about each belly.
      - Age 1 is the dividing line.
      - Three need the chest.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: Your abdominal thrusts clear a man's airway. He feels fine and wants to go back to work. What does he need?
    options:
      - A short rest and a drink: out-is-over
      - Nothing more: out-is-over
      - A GP visit next month: An injury inside him cannot wait.
      - A medical check now
    explanation: Thrusts can injure organs, even when the person feels well.
    hints:
      - Think about the force you used.
      - Some injuries cannot be seen.
      - It should not wait.
  - id: q7
    type: order
    difficulty: 2
    prompt: A baby cannot cry or cough. A helper is calling 999. Put the steps in order.
    items:
      - Lay the baby face down, head low
      - Give up to 5 back blows
      - Turn the baby face up
      - Give up to 5 chest thrusts
    explanation: Back blows come first, with the head low so that gravity helps.
    hints:
      - Position comes before each action.
      - The back is first.
      - You must turn the baby to reach the chest.
  - id: q8
    type: tap
    difficulty: 3
    prompt: A man in a wheelchair is choking silently. Which sentence shows a mistake?
    text: Eve puts on the brakes. She leans him forward. She gives five back blows. [She sees nothing in his mouth, so she feels down his throat.] She gives abdominal thrusts.
    misconception: finger-sweep
    explanation: A finger can push the object deeper.
    hints:
      - She may treat him in the chair.
      - Look at what she does with her hands.
      - Could she see the object?
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are signs of severe choking?
    options:
      - No voice
      - A loud cough: A loud cough means that air is moving.
      - A silent cough
      - Being unable to breathe
      - Asking for water: A person who can speak has mild choking.
    explanation: With a blocked airway, a person can make little or no sound.
    hints:
      - Think about air.
      - Sound needs air.
      - Choose the quiet signs.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each choking adult to what they need now.
    pairs:
      - Coughing loudly: Encouragement to cough
      - Silent, and holding the throat: Back blows
      - Still choking after 5 back blows: Abdominal thrusts
      - Unresponsive: CPR
    explanation: Each step follows when the one before is not enough.
    hints:
      - Go from mild to worst.
      - Blows come before thrusts.
      - Collapse changes the treatment.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A heavily pregnant woman is choking. Five back blows have failed. What next?
    options:
      - Chest thrusts
      - Abdominal thrusts: thrust-all
      - A drink: water-helps
      - Ten more back blows: After 5, change method.
    explanation: Chest thrusts force air out without pressing on the baby.
    hints:
      - The method must change.
      - Avoid her abdomen.
      - Move your fist higher.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the method for an abdominal thrust.
    text: Stand [behind|beside|in front of] the person. Put your fist just [above|below] the belly button. Give up to [5] thrusts.
    explanation: From behind, you can pull in and up under the ribs.
    hints:
      - Your arms go round them.
      - You are pushing air from the lungs.
      - The limit matches the back blows.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Noor sees that Bill cannot speak or cough. She leans him forward. Her second back blow clears the food. [She gives three more blows to make five.] She stays with him.
    explanation: Check after each blow, and stop once the airway is clear.
    hints:
      - Five is a limit.
      - When did it clear?
      - Did he need more?
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Why do you lean a choking person forward?
    options:
      - So they can swallow it more easily: It is in the airway, so it cannot be swallowed.
      - So the object can fall out
      - So they do not faint: Leaning does not prevent that.
      - So they can take a drink: water-helps
    explanation: A loosened object then moves towards the mouth.
    hints:
      - Think about gravity.
      - The blow loosens it.
      - Which way should it go?
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which sign shows that choking is severe?
    options:
      - They are coughing loudly: Air is still moving.
      - They ask you for help: Speech needs air.
      - They cannot speak
      - Their eyes are watering: That happens in mild choking too.
    explanation: No voice means that no air is moving.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: An adult is choking and cannot cough. What do you give first?
    options:
      - Abdominal thrusts: Those come second.
      - Water: water-helps
      - Rescue breaths: Those are part of CPR.
      - Back blows
    explanation: Give up to 5 back blows first.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where does your fist go for an abdominal thrust?
    options:
      - Between the belly button and the ribs
      - Between the belly button and the hips: That is too low.
      - On the left side of the ribs: That could break ribs and move no air.
      - Between the shoulder blades, on the spine: That is the place for back blows.
    explanation: Pull sharply in and up from there.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A choking adult becomes unresponsive. An ambulance is coming. What do you do?
    options:
      - Continue abdominal thrusts: They now need CPR.
      - Start CPR on the floor
      - Use the recovery position: They are not breathing normally.
      - Sweep the throat: finger-sweep
    explanation: Compressions move blood, and may also move the object.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Five back blows and five thrusts have not worked. The casualty is still awake. What next?
    options:
      - Give only thrusts from now on: Keep changing between the two.
      - Stop and wait for help: They cannot breathe. Keep going.
      - Call 999 and repeat both
      - Lay them down for CPR: CPR is for an unresponsive person.
    explanation: Get help coming, and repeat 5 and 5.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A casualty is coughing loudly after food goes down the wrong way. What do you do?
    options:
      - Give abdominal thrusts: hit-cougher
      - Give five back blows: hit-cougher
      - Encourage coughing
      - Offer a glass of water: water-helps
    explanation: A strong cough is the best way to clear mild choking.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: An adult has severe choking. Complete the treatment.
    text: Give up to [5] [back blows|abdominal thrusts|rescue breaths] first. If the person becomes unresponsive, [start CPR|give more thrusts|give water].
    explanation: Back blows come first. Collapse means CPR.
    hints:
      - Recall the limit.
      - Start behind the chest.
      - An unresponsive person needs compressions.
  - id: s2
    type: order
    difficulty: 2
    prompt: A man's choking gets steadily worse. Put your actions in order.
    items:
      - Ask if he is choking
      - Encourage him to cough
      - Give back blows
      - Give abdominal thrusts
      - Lower him to the floor
      - Start CPR
    explanation: Move to the next step only when the last is not enough.
    hints:
      - Begin with a question.
      - Use the gentlest help first.
      - CPR needs him lying down.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Sort these actions for a choking baby.
    groups:
      Right: [Support the head, Keep the head low, Give chest thrusts]
      Wrong: [Give abdominal thrusts, Sweep the mouth with a finger, Offer milk]
    explanation: Use back blows and chest thrusts, with the head low and supported.
    hints:
      - A baby's belly is delicate.
      - Nothing goes into the mouth.
      - Three are right.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: The blockage has cleared. Who needs a medical check straight away?
    options:
      - A man who had one abdominal thrust
      - A baby who had chest thrusts
      - A man who coughed up a crumb and feels well: Mild choking that clears fully needs no check.
      - A woman who now finds it hard to swallow
    explanation: Thrusts, or symptoms that continue, need a check.
    hints:
      - Who had thrusts?
      - Who still has a problem?
      - One cleared it alone.
  - id: s5
    type: tap
    difficulty: 3
    prompt: An adult is choking silently. Which two sentences show mistakes?
    text: '[Raj offers her a glass of water.] He leans her forward and gives five back blows. [He then gives twelve abdominal thrusts in a row.] He calls 999 on speaker. He goes back to back blows.'
    explanation: A drink cannot help. Give no more than 5 thrusts before going back to blows.
    hints:
      - Where is the blockage?
      - Count each turn.
      - The limit is five.
  - id: s6
    type: match
    difficulty: 2
    prompt: Each person has severe choking. Match them to the change that you make.
    pairs:
      - A baby: Lay them along your thigh
      - A pregnant woman: Put your fist on the breastbone
      - A wheelchair user: Put on the brakes first
      - A child of 8: Use gentler abdominal thrusts
    explanation: The plan stays the same, but the position and force change.
    hints:
      - Start with the chair.
      - Who is small enough to hold?
      - Who must not have the belly squeezed?
