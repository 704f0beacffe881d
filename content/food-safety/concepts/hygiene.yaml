label: Maintain personal hygiene
builds: [food-hygiene]
summary: Wash your hands properly, dress for food work and know when you are not fit to work.
related: [cross-contamination, bacteria, law]
glossary:
  - word: Hand basin
    meaning: A sink that is only for washing hands.
  - word: Fit for work
    meaning: Free from any illness or infection that could spread through food.
  - word: Symptom
    meaning: A sign of illness, such as vomiting.
misconceptions:
  - id: gloves-replace
    name: Gloves or gel replace washing
    repair: Neither replaces soap and water. Wash before each new pair of gloves.
  - id: feel-better
    name: I can work as soon as I feel better
    repair: You can still spread germs. Stay away until you have had no symptoms for 48 hours.
lessons:
  - id: hands
    title: Washing your hands
    askedAs: how long to wash, gloves, hand gel, when
    blocks:
      - type: explanation
        heading: Hands carry germs to food
        text: |-
          Your hands touch everything in a kitchen, so they spread germs easily. Use the **hand basin**, never the food sink. Rub with soap and warm water for **at least 20 seconds**. Dry well with a paper towel, because damp hands spread more germs.

          Wash **before** you handle food. Wash again **after** you:

          - use the toilet or take a break
          - touch raw meat, eggs or unwashed vegetables
          - touch bins, money, your phone or your face
          - cough, sneeze or clean.

          Hand gel does not replace washing. Gloves do not replace it either. Wash before you put on each new pair.
        plain:
          - Hands spread germs. Wash them at the hand basin, never in the food sink.
          - Rub with soap and warm water for at least 20 seconds.
          - Dry with a paper towel. Damp hands spread more germs.
          - Wash before you handle food.
          - Wash after the toilet, a break, coughing, sneezing or cleaning.
          - Wash after touching raw meat, eggs, unwashed vegetables, bins, money, your phone or your face.
          - Gel and gloves do not replace washing. Wash before each new pair of gloves.
        anotherWay: Imagine that raw chicken is covered in wet red paint. You touch it, then the fridge, a knife and a bread roll. Soon there is paint all round the kitchen. Germs travel in the same way, but you cannot see them. Washing ends the trail.
      - type: diagram
        diagram:
          kind: steps
          title: A proper hand wash
          steps:
            - label: Wet
              detail: Use warm running water.
            - label: Add soap
              detail: Liquid soap is best.
            - label: Rub for 20 seconds
              detail: Palms, backs, between fingers, thumbs and fingertips.
            - label: Rinse
              detail: Water carries the germs away.
            - label: Dry
              detail: Use a paper towel, then turn off the tap with it.
        caption: You turned the tap on with dirty hands, so do not touch it with clean ones.
      - type: example
        heading: The breakfast rush
        situation: Kofi works alone in a sandwich van in Reading. A customer orders a bacon and tomato roll and pays in cash.
        steps:
          - Kofi takes the money. Then he washes his hands.
          - He lays raw bacon on the griddle. Then he washes his hands again.
          - With clean hands, he cuts the roll and the tomato.
          - He lifts the cooked bacon into the roll with clean tongs.
        result: One order needed two hand washes. Kofi washed each time that he changed from a dirty job to a clean one.
      - type: task
        heading: Time your hand wash
        opener: true
        instruction: Rub your hands as if you were washing them. Stop when you usually would. Then do it again with a timer set to 20 seconds.
        lookFor:
          - You noticed whether your usual wash is too short.
          - You rubbed both thumbs and all your fingertips.
          - You rubbed between your fingers and the backs of your hands.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Rub with soap for at least 20 seconds, then rinse and dry.
          - Wash before handling food and after every dirty job.
          - Gel and gloves do not replace washing.
  - id: fit-for-work
    title: Dressed and fit for work
    askedAs: ring, nails, hair, beard, cut, plaster, sick, off work, apron, piercing, wear a watch
    blocks:
      - type: explanation
        heading: Protect the food from you
        text: |-
          Work clothes protect the food. Put on clean ones at work, not before you travel. Tie back and cover your hair. Keep nails short, with no varnish. Remove watches and jewellery, except a plain wedding ring. Never eat, smoke or vape near food.

          Cover cuts with a **brightly coloured waterproof plaster**. Blue is easy to see in food. Report infected cuts and sores before you start work.

          If you have **diarrhoea or vomiting**, tell your manager at once. You must not handle food or enter food areas. Stay away until you have had **no symptoms for 48 hours**. You can still spread germs after you feel better.
        plain:
          - Work clothes protect the food. Put on clean ones when you arrive at work.
          - Tie back and cover your hair. Keep nails short, with no varnish.
          - Take off watches and jewellery. Most kitchens allow a plain wedding ring.
          - Never eat, smoke or vape near food.
          - Cover cuts with a bright waterproof plaster. Blue is easy to see in food. Report infected cuts and sores before you start work.
          - If you have diarrhoea or vomiting, tell your manager at once. Stay out of food areas.
          - Return after 48 hours with no symptoms. You can spread germs even when you feel better.
        anotherWay: A surgeon wears a cap and gown to protect the patient. She changes at the hospital, removes her watch and stays at home when she has a stomach illness. You do these things for the same reason. You are protecting the person who will eat the food.
      - type: diagram
        diagram:
          kind: comparison
          title: Check before your shift
          columns:
            - heading: Ready
              tone: good
              points: [Clean apron, Hair covered, Short bare nails, Blue plaster on a cut]
            - heading: Not ready
              tone: danger
              points: [Uniform worn on the bus, Watch or bracelet, False nails, Vomited yesterday]
        caption: Each problem could put germs or objects into food.
      - type: example
        heading: When can Niamh return?
        situation: Niamh works in a school kitchen in Belfast. She is ill during Sunday night. She vomits for the last time at 8 am on Monday.
        diagram:
          kind: numberLine
          title: Hours since the last symptom
          from: 0
          to: 48
          step: 24
          marks:
            - at: 0
              label: Mon 8 am
            - at: 24
              label: Tue 8 am
            - at: 48
              label: Wed 8 am
          zones:
            - from: 0
              to: 48
              label: Stay away
              tone: danger
        steps:
          - She phones her manager. She does not go to the kitchen.
          - She counts from her last symptom, not her first.
          - At 8 am on Tuesday she feels well, but only 24 hours have passed.
          - At 8 am on Wednesday, 48 hours have passed with no symptoms.
        result: Niamh can return at 8 am on Wednesday.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Change into clean work clothes at work.
          - Cover cuts with a bright waterproof plaster. Report infected ones.
          - After diarrhoea or vomiting, wait 48 hours from the last symptom.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the stages of washing your hands in order.
    items:
      - Wet your hands with warm water
      - Rub with soap for 20 seconds
      - Rinse under running water
      - Dry with a paper towel
      - Use the towel to turn off the tap
    explanation: Soap and rubbing loosen germs. Rinsing removes them. The towel dries your hands and keeps them off the dirty tap.
    hints:
      - Picture yourself at the basin.
      - Ask what the soap needs before it works, and what removes it.
      - Start with water. End with the tap.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Where should you wash your hands in a work kitchen?
    options:
      - text: In the sink used for washing up
        feedback: Germs from your hands could reach plates and utensils.
      - text: In the sink used for vegetables
        feedback: Germs from your hands could reach the food.
      - text: In whichever sink is nearest
        feedback: The nearest sink may be used for food or equipment.
      - text: In the basin kept for that purpose
        right: true
    explanation: A separate hand basin keeps the germs that you wash off away from food and equipment.
    hints:
      - Think about where the germs go when you rinse.
      - Ask what will be put in each sink next.
      - Choose the place that food and dishes never touch.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Ravi is making sandwiches with clean hands. After which of these must he wash them again? Choose all that apply.
    options:
      - text: Checking his phone
        right: true
      - text: Picking up a clean knife
        feedback: A clean knife does not make his hands dirty.
      - text: Cracking raw eggs
        right: true
      - text: Buttering a slice of bread
        feedback: This is part of the same clean job.
      - text: Lifting the bin lid
        right: true
    explanation: Phones, raw eggs and bins can all carry germs that must not reach sandwiches.
    hints:
      - Think about what each item has touched before.
      - Separate the clean items from the possible sources of germs.
      - Three of these could put germs on his hands.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Jade wears gloves to shape raw burgers. Next she will slice buns. What should she do first?
    options:
      - text: Rub hand gel all over both of the gloves
        feedback: Gel does not remove meat juice or make gloves clean.
      - text: Throw away both gloves and wash her hands well
        right: true
      - text: Change straight into a new pair of gloves
        feedback: Germs get onto her hands as she removes the gloves. She must wash first.
      - text: Rinse the gloves under the hot tap
        feedback: Rinsing leaves germs on the gloves.
    explanation: Gloves carry germs just as skin does. Jade must remove them and wash before she touches the buns or a new pair.
    hints:
      - Think about what is on the outside of the gloves.
      - Ask what her fingers touch as she pulls them off.
      - Only one choice uses soap.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Why are kitchen plasters usually blue?
    options:
      - text: They are easy to see in food
        right: true
      - text: The blue dye kills bacteria
        feedback: The colour does nothing to bacteria. The waterproof cover keeps them in.
      - text: Blue shows that a cut is infected
        feedback: Blue plasters are for any cut. An infected cut must be reported.
      - text: They help a cut to heal faster
        feedback: Colour does not change how a cut heals.
    explanation: Very few foods are blue, so a lost plaster is easy to find.
    hints:
      - Plasters sometimes fall off.
      - Try to name some foods that are blue.
      - A skin-coloured plaster would be hard to find in pastry.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Omar's diarrhoea starts on Monday. It stops at noon on Tuesday. When is the earliest that he can handle food at work?
    options:
      - text: As soon as he feels well
        feedback: He can still spread germs after he feels better.
      - text: Noon on Wednesday
        feedback: That is only 24 hours after his last symptom.
      - text: Noon on Thursday
        right: true
      - text: Noon on Friday
        feedback: That is 72 hours. He can return sooner if he stays well.
    scaffold:
      diagram:
        kind: numberLine
        title: Hours since the last symptom
        from: 0
        to: 72
        step: 24
        marks:
          - at: 0
            label: Tue noon
      steps:
        - Recall how many hours he must be free of symptoms.
        - Each gap on the line is one day.
        - Count the days forward from noon on Tuesday.
    explanation: Count 48 hours from the last symptom. Two days after noon on Tuesday is noon on Thursday.
    hints:
      - Recall the waiting time after diarrhoea or vomiting.
      - Count from when the symptoms stopped, not from when they began.
      - Add two whole days to noon on Tuesday.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Why should a chef not wear her work jacket on the bus to work?
    options:
      - text: It could look creased to the customers
        feedback: Creases do not make food unsafe.
      - text: It could bring germs into the kitchen
        right: true
      - text: It could wear out more quickly than usual
        feedback: The rule is about safe food, not the cost of clothes.
      - text: It could leave food smells on the seats
        feedback: The risk is what the jacket picks up, not what it leaves.
    explanation: Work clothes protect the food. Outside, they pick up germs, dirt and hairs.
    hints:
      - Recall what work clothes are meant to protect.
      - Ask what the jacket touches on the journey.
      - Whatever is on the bus seat travels with her to the food.
  - id: q8
    type: number
    difficulty: 3
    prompt: Bea vomits on Friday morning, and once more at 9 pm on Friday. It is now 9 am on Sunday and she is well. How many more hours must she wait before she handles food at work?
    answer: 12
    unit: hours
    sum: 48 - (24 + 12)
    mistakes:
      - value: 36
        feedback: That is how long she has already waited. Take it away from 48.
      - value: 0
        feedback: Count from her last symptom on Friday night, not from her first.
      - value: 48
        feedback: That is the whole wait. Some of it has already passed.
    scaffold:
      diagram:
        kind: numberLine
        title: Hours since the last symptom
        from: 0
        to: 72
        step: 24
        marks:
          - at: 0
            label: Fri 9 pm
          - at: 24
            label: Sat 9 pm
      steps:
        - Recall how many hours the whole wait lasts.
        - Use the line to find the day and time when it ends.
        - Count the hours from 9 am on Sunday to that time.
    explanation: The 48 hours start at 9 pm on Friday and end at 9 pm on Sunday. So far, 36 hours have passed. 48 − 36 = 12.
    hints:
      - Decide which symptom starts the count.
      - Find the time when the wait ends. Then count forward from now.
      - Her wait ends at 9 pm on Sunday.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A cut on Stefan's thumb is swollen and leaking yellow fluid. He is due to fill cream cakes. What should he do?
    options:
      - text: Cover it with a blue plaster and start
        feedback: A plaster is enough for a clean cut. This one is infected.
      - text: Wash it well and leave it open to dry
        feedback: Bacteria from the cut could get straight into the cream.
      - text: Put hand gel on it between batches
        feedback: Gel does not cure an infection or keep it out of food.
      - text: Tell his manager before he starts work
        right: true
    explanation: An infected cut holds very large numbers of bacteria. The manager must decide what work is safe for Stefan.
    hints:
      - Think about what the swelling and fluid show.
      - The rule for an infected cut differs from the rule for a clean one.
      - Stefan should not make this decision alone.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the best way to dry your hands in a kitchen?
    options:
      - On a clean tea towel: Shared cloths gather bacteria.
      - On your apron: An apron may be dirty.
      - On a paper towel
      - By shaking them: Damp hands spread bacteria.
    explanation: A single-use towel does not put bacteria back on clean hands.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You were sick during the night, and are due at work. What should you do?
    options:
      - Go in, and wear gloves for the whole shift: Gloves do not stop the spread.
      - Go in, as long as you feel better now: You can still pass it on.
      - Take some medicine and go in as usual: Medicine only hides symptoms.
      - Phone your manager and stay away
    explanation: Report it, and do not handle food until 48 hours after the last symptom.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the main purpose of a food handler's protective clothing?
    options:
      - To protect the food
      - To keep your own clothes clean: That is not its main purpose.
      - To look smart: Looks do not make food safe.
      - To show who is in charge: It is worn for hygiene.
    explanation: Clean work clothes keep dirt, hair and bacteria off food.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why should a wristwatch be taken off before preparing food?
    options:
      - Steam and water could damage it: The rule protects the food.
      - It traps dirt and bacteria
      - It distracts you from your work: The risk is contamination.
      - It affects the readings on a probe: It has no effect on a probe.
    explanation: Watches trap bacteria, and parts can fall into food.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A cook sneezes into a tissue while making salads, then bins the tissue. What must she do next?
    options:
      - Put gloves on and carry on: Dirty hands contaminate gloves.
      - Use hand gel: Gel does not replace washing.
      - Wash her hands with soap and water
      - Wipe her hands on her apron: That spreads bacteria.
    explanation: Bacteria from the nose pass through a tissue onto hands.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the safe way to taste a sauce?
    options:
      - Use a washed finger: Skin carries bacteria.
      - Sip from the stirring spoon: It goes back into the pan.
      - Keep one spoon for the whole shift: It would carry saliva to the food.
      - Use a clean spoon each time
    explanation: Anything that has touched your mouth must not go back into food.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two times.
    text: Rub your hands with soap for [20] seconds. Stay away for [48] hours after vomiting stops.
    explanation: Both stop germs reaching food.
    hints:
      - The first is under half a minute.
      - The second is two days.
      - Change days to hours.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each allowed while you handle food?
    groups:
      Allowed: [A plain wedding ring, A blue plaster, Covered hair]
      Not allowed: [A watch, Nail varnish]
    explanation: Nothing should trap germs or fall into food unseen.
    hints:
      - Could it flake or trap dirt?
      - One ring is allowed.
      - Three are fine.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You have emptied a bin, and will now make sandwiches. What comes first?
    options:
      - Putting on a pair of gloves: gloves-replace
      - Using plenty of hand gel: gloves-replace
      - Wiping your hands on a cloth: That spreads germs.
      - Washing your hands
    explanation: Only soap and water removes the germs.
    hints:
      - What is on your hands?
      - What removes it?
      - Go to the basin.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Kit uses the hand basin. He rubs with soap for twenty seconds. [He dries his hands on his apron.] He starts work.
    explanation: Use a paper towel. An apron puts germs back.
    hints:
      - The washing is right.
      - What touches his clean hands?
      - Look at drying.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A cook last vomited at 6 pm on Friday. She feels well on Saturday. When can she return?
    options:
      - Sunday at 6 pm
      - Saturday at 6 pm: That is only 24 hours.
      - Saturday morning: feel-better
      - Now, in gloves: gloves-replace
    explanation: That is 48 hours after her last symptom.
    hints:
      - Count from Friday evening.
      - She needs two days.
      - Feeling well is not the test.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: When must you wash your hands?
    options:
      - After a break
      - Only when they look dirty: Germs cannot be seen.
      - After touching your phone
      - After cracking eggs
    explanation: Wash after anything that could put germs on them.
    hints:
      - Germs are invisible.
      - Phones carry them.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What should you use to dry your hands in a work kitchen?
    options:
      - text: A tea towel
        feedback: A tea towel collects germs each time that it is used.
      - text: Your apron
        feedback: An apron picks up germs as you work.
      - text: A paper towel
        right: true
      - text: A shared hand towel
        feedback: A shared towel passes germs from person to person.
    explanation: A paper towel is used once, so it cannot pass on germs.
    hints:
      - Your hands are clean and must stay clean.
      - Ask what each item has already touched.
      - Choose something that is used only once.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A baker is about to knead dough. Which item is she usually allowed to keep on?
    options:
      - text: A plain wedding ring
        right: true
      - text: A waterproof watch
        feedback: The strap traps germs and stops her from washing properly.
      - text: A ring with a small stone
        feedback: The stone traps dirt and could fall out.
      - text: Clear nail varnish
        feedback: Varnish of any colour can chip into food.
    explanation: A plain band has no parts that can fall off, and it is easy to clean.
    hints:
      - Think about both germs and small objects.
      - Ask whether each item could trap dirt or break into pieces.
      - Choose the item that is one smooth piece.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A waiter vomits in the staff toilet during a busy shift. Afterwards he feels better. What should he do?
    options:
      - text: Wash his hands twice and carry on serving
        feedback: Washing is not enough. He could still infect many people.
      - text: Move to washing up until the shift ends
        feedback: He would still be in a food area, touching plates.
      - text: Wear gloves and a mask while he serves
        feedback: These do not make it safe for him to be near food.
      - text: Tell his manager and stay out of the food areas
        right: true
    explanation: He must tell his manager at once. He must stay away from food until he has had no symptoms for 48 hours.
    hints:
      - Feeling better does not mean that the germs have gone.
      - Ask whether each choice keeps him near food or plates.
      - His manager needs to know now.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A cook has had no stomach symptoms for 40 hours. Then she has diarrhoea once more. What happens to her wait before returning to work?
    options:
      - text: It ends in eight hours, as planned
        feedback: She needs 48 hours in a row with no symptoms.
      - text: It starts again from the beginning
        right: true
      - text: It is made longer by just one day
        feedback: That would leave fewer than 48 hours since her last symptom.
      - text: It ends as soon as she feels well again
        feedback: She can still spread germs after she feels well.
    explanation: The 48 hours are always counted from the most recent symptom.
    hints:
      - Recall the exact rule about 48 hours.
      - Ask which symptom you count from.
      - Her last symptom has only just happened.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two sentences show mistakes?
    text: '[Bea travels to work by bus in her chef''s whites.] She ties back her hair before she starts. She takes off her watch. [She washes her hands in the food sink.] She covers a small cut with a blue plaster.'
    explanation: Change at work, and use the hand basin.
    hints:
      - Think about the journey.
      - Think about the sink.
      - Three are good habits.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What must you report before you start work?
    options:
      - Vomiting
      - Tiredness: That does not contaminate food.
      - An infected cut
      - Diarrhoea
      - A bruised knee: That cannot affect food.
    explanation: Each could put germs into food.
    hints:
      - Think of germs.
      - Two are stomach symptoms.
      - One is on the skin.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: A plaster must be waterproof and [brightly coloured|skin-coloured|clear]. Dry hands with a [paper towel|tea towel|dishcloth]. Keep nails [short|varnished|long].
    explanation: Each keeps germs and objects out of food.
    hints:
      - It must be easy to see.
      - Use it once.
      - Dirt hides under nails.
  - id: s8
    type: sort
    difficulty: 3
    prompt: May each person handle food today?
    groups:
      'Yes':
        - Last had diarrhoea three days ago
        - Has a clean, covered cut
      'No':
        - Vomited yesterday, but feels well
        - Has diarrhoea, but wears gloves
        - Last vomited 30 hours ago
    explanation: A person needs 48 hours with no symptoms.
    hints:
      - Count the hours.
      - Gloves change nothing.
      - Two may work.
