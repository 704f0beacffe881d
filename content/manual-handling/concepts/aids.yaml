label: Use trolleys and handling aids
summary: Choose the right aid, check it, and push and load it safely.
builds: [lift-safely]
related: [lifting, assess-a-lift]
glossary:
  - word: Handling aid
    meaning: Equipment that takes some or all of a load's weight.
  - word: Sack truck
    meaning: An upright trolley with two wheels.
  - word: Pallet truck
    meaning: A low trolley with forks that slide under a pallet.
  - word: Roll cage
    meaning: A tall wire cage on wheels.
  - word: PUWER
    meaning: The Provision and Use of Work Equipment Regulations 1998. They cover all work equipment.
  - word: LOLER
    meaning: The Lifting Operations and Lifting Equipment Regulations 1998.
  - word: Safe working load
    meaning: The most that a piece of equipment may carry. Also called the working load limit.
misconceptions:
  - id: still-works
    name: A faulty aid can be used with care
    repair: A faulty aid can fail without warning. Take it out of use, label it and report it.
  - id: pull
    name: Pulling is better than pushing
    repair: Pulling often makes you twist or walk backwards. Push when you can see and steer.
lessons:
  - id: choose
    title: Choose it and check it
    askedAs: trolley, which equipment, broken wheel
    blocks:
      - type: explanation
        heading: Let the equipment take the weight
        text: |-
          A **handling aid** saves your back, if it suits the load and the ground. Use only aids that you have been shown how to use.

          **Check it before each use.** Look at the wheels, handles, brakes and straps. If it is faulty, take it out of use, label it and report it.

          Never go over the **safe working load** that is marked on it.

          Two laws apply. **PUWER** says that all work equipment must be suitable and maintained. **LOLER** adds a **thorough examination** of lifting equipment by a competent person. That is usually every **6 months** for slings and for anything that lifts people. It is every **12 months** for other lifting equipment.
        plain:
          - Choose an aid that suits the load and the ground.
          - Check its wheels, handles, brakes and straps each time.
          - If it is faulty, do not use it. Label it and report it.
          - The safe working load is the most that it may carry.
          - PUWER is the law for all work equipment. LOLER is the law for lifting equipment.
          - Slings, and hoists for people, are examined every 6 months. Other lifting equipment is examined every 12 months.
        anotherWay: A car has an MOT each year, but you still look for a flat tyre before you drive. Lifting equipment is the same. An expert examines it at set times, and you check it every time.
      - type: diagram
        diagram:
          kind: table
          title: Which aid?
          rows:
            - Aid | Good for
            - Sack truck | A short stack of boxes
            - Pallet truck | A pallet on a level floor
            - Wheelbarrow | Sand or rubble on rough ground
            - Hoist | Raising a heavy load
            - Conveyor | A steady flow of items
            - Suction lifter | Glass or smooth slabs
        caption: Powered aids, such as hoists and forklifts, need their own training.
      - type: example
        heading: One trip or two?
        situation: Femi has eight 25 kg bags to move. The trolley's safe working load is 150 kg.
        steps:
          - He checks the wheels and the brake.
          - 'He works out the load: 8 × 25 = 200 kg.'
          - That is more than 150 kg, so he takes four bags at a time.
        result: Each trip carries 100 kg, which is well inside the limit.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Match the aid to the load and the ground.
          - Check it first, and keep within its safe working load.
          - Lifting equipment also needs a thorough examination.
  - id: pushing
    title: Pushing, pulling and stacking
    askedAs: push or pull, slope, ramp, how high
    blocks:
      - type: explanation
        heading: Wheels help, but take care
        text: |-
          Using a trolley is still manual handling. The hardest parts are **starting, turning and stopping**, so do them gently.

          **Push rather than pull**, if you can see and steer. Pushing uses your body weight and lets you face forwards. Keep both hands between hip and shoulder height. Go at **walking pace**.

          Load **heavy things at the bottom**. Keep the load below your eyes, and strap it if it could slide. Move one roll cage at a time.

          **Slopes and rough ground** need far more force. Get help or find another route. If a cage starts to tip, get clear.

          Put the brake on to load and unload. Build stacks low and straight, on firm ground, away from walkways.
        plain:
          - Start, turn and stop gently.
          - Push with both hands, at walking pace.
          - Put heavy things at the bottom. Make sure that you can see over the load.
          - Get help on slopes and rough ground.
          - If a cage tips, move away. Do not catch it.
          - Use the brake when you load. Keep stacks low, straight and out of walkways.
        anotherWay: Think of a full supermarket trolley. It is easy in the aisle. On the slope in the car park, it pulls away from you. A work cage can weigh ten times as much.
      - type: diagram
        diagram:
          kind: pictures
          title: Two stacks
          things: [boxes, boxes-leaning]
          labels:
            - Low and straight
            - Tall and leaning
        caption: On a trolley or on the floor, a high load tips more easily.
      - type: example
        heading: A cage of mixed stock
        situation: Hana has bottled water, tins and crisps to take to the shop floor.
        steps:
          - She puts the brake on.
          - She loads the water first, then the tins, then the crisps.
          - She stops loading while she can still see over the top.
          - She pushes it by the level route, though the ramp is shorter.
        result: The weight is low and her view is clear, so she can stop in time.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Push rather than pull, at walking pace.
          - Put heavy things at the bottom.
          - Get help on slopes, and never catch a tipping cage.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each load to the best aid.
    pairs:
      - Loose sand on rough ground: Wheelbarrow
      - A full pallet in a warehouse: Pallet truck
      - Three stacked boxes: Sack truck
      - A pane of glass: Suction lifter
    explanation: The right aid suits both the load and the ground.
    hints:
      - The aid must suit the load, and be in good order.
      - Picture each aid in use.
      - Suction needs a smooth surface.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A trolley has a loose wheel. What should you do?
    options:
      - Put it back and take another trolley: The next person could be hurt.
      - Take it out of use and report it
      - Push it slowly and carefully: still-works
      - Use it for light loads only: still-works
    explanation: Label it too, so that nobody else uses it.
    hints:
      - The aid must suit the load, and be in good order.
      - The wheel could come off at any time.
      - Think of the next person as well.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the rules for a hoist that lifts people.
    text: The user checks it [before each use|once a month|once a year]. It has a thorough examination every [6|12|24] months, under a law called [LOLER|TILE|PEEP].
    explanation: Equipment that lifts people is examined twice a year.
    hints:
      - The aid must suit the load, and be in good order.
      - There is a quick check and an expert check.
      - Lifting people has the shorter gap.
  - id: q4
    type: number
    difficulty: 3
    prompt: A trolley's safe working load is 130 kg. Each box weighs 20 kg. What is the most boxes that it may carry?
    answer: 6
    sum: floor(130 / 20)
    mistakes:
      - 7: That is 140 kg, which is over the limit.
    explanation: Six boxes weigh 120 kg. Seven would weigh 140 kg, which is too much.
    hints:
      - The aid must suit the load, and be in good order.
      - Count up in twenties.
      - Stop before you pass the limit.
    scaffold:
      diagram:
        kind: steps
        title: Load it one box at a time
        steps:
          - label: Add a box
          - label: Work out the total
          - label: Stop before the limit
      steps:
        - Count up in the weight of one box.
        - Count how many fit without going over.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the advice for trolleys.
    text: It is usually safer to [push|pull]. Put the heaviest things at the [bottom|top|front edge]. Move at [walking|jogging] pace.
    explanation: A low load, pushed slowly, is easiest to control.
    hints:
      - A load on wheels can still tip or run away.
      - You want to face the way that you are going.
      - Weight high up makes things tip.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put the steps for using a roll cage in order.
    items:
      - Put the brake on
      - Load the heavy items
      - Load the light items
      - Release the brake
      - Push off gently
    explanation: The cage stays still while you load it, with the weight low.
    hints:
      - A load on wheels can still tip or run away.
      - It must not move while you load.
      - What goes in first ends up at the bottom.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Tap Lee's two mistakes.
    text: Lee checks that the wheels on the cage turn freely. He puts the heaviest boxes at the bottom. [He loads the cage above his head.] [He takes a second cage with his other hand.] He walks at a steady pace.
    explanation: He needs a clear view, and both hands on one cage.
    hints:
      - A load on wheels can still tip or run away.
      - Can he see?
      - Can he steer and stop?
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A full roll cage catches on a kerb and starts to tip towards you. What do you do?
    options:
      - Get out of its way
      - Put your foot against a wheel: Your foot could be crushed.
      - Grab the boxes at the top: That keeps you under it.
      - Hold it up with your shoulder: It can weigh several times as much as you.
    explanation: Stock can be replaced. Get clear and warn others.
    hints:
      - A load on wheels can still tip or run away.
      - Think how much a full cage weighs.
      - You cannot stop it.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What should you check before you use a trolley?
    options:
      - Its colour: That says nothing about safety.
      - Its safe working load
      - Its wheels
      - Its price: That says nothing about safety.
      - Its brake
    explanation: Check that it works, and that it can take the load.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - PUWER: The law for all work equipment
      - LOLER: The law for lifting equipment
      - Safe working load: The most that it may carry
      - Thorough examination: A check by an expert at set times
    explanation: These keep handling aids safe to use.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 3
    prompt: How often does each usually need a thorough examination?
    groups:
      Every 6 months:
        - A hoist for patients
        - A lifting sling
      Every 12 months:
        - A hoist for goods only
        - A crane that lifts only materials
    explanation: Slings, and anything that lifts people, are examined more often.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Why is pushing usually better than pulling?
    options:
      - You can load it higher: You must still see over it.
      - You need only one hand: Use both hands.
      - You can go much faster: Keep to walking pace.
      - You face forwards and use your body weight
    explanation: Pushing avoids twisting and walking backwards.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: When does a trolley need the most force or control?
    options:
      - As it starts to move
      - Parked with the brake on: This needs none.
      - On rough ground
      - Rolling steadily on a smooth floor: This needs the least.
      - On a slope
    explanation: Starting, slopes and bumps all add strain.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: z6
    pool: quiz
    type: order
    difficulty: 3
    prompt: Put these on a trolley in order, from bottom to top.
    items:
      - Drums of cooking oil, 20 kg each
      - Trays of tins, 8 kg each
      - Boxes of cereal, 3 kg each
      - Packs of napkins, 1 kg each
    explanation: Heavy things go low, so that the trolley does not tip.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a manual handling aid?
    options:
      - A stepladder: That is for reaching a height.
      - A hard hat: That is protective equipment.
      - A sack truck
      - A warning sign: That takes no weight.
    explanation: An aid takes some of the load's weight.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: When should you check a handling aid?
    options:
      - Only once a year: Damage can happen on any day.
      - Only after an accident: The check is to prevent one.
      - Before each use
      - Only when it is new: It wears with use.
    explanation: A quick check finds faults before they cause harm.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does "safe working load" mean?
    options:
      - The most that one person may lift: It applies to equipment.
      - The most that the equipment may carry
      - The amount to move in one shift: It is about one load.
      - The weight of the equipment itself: It is about what it carries.
    explanation: Never go over the marked figure.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which aid best moves loose rubble over rough ground?
    options:
      - A wheelbarrow
      - A roll cage: It could tip on rough ground.
      - A suction lifter: It needs one smooth surface.
      - A pallet truck: It needs a pallet and a level floor.
    explanation: A wheelbarrow holds loose material, and its large wheel copes with bumps.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which law requires a thorough examination of hoists and slings?
    options:
      - The Fire Safety Order: That covers fire.
      - The Manual Handling Operations Regulations: Those cover handling by people.
      - The Working Time Regulations: Those cover hours.
      - The lifting equipment regulations, LOLER
    explanation: LOLER covers lifting equipment and its accessories.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Where should the heaviest items go on a trolley?
    options:
      - On the very top: The trolley could tip.
      - All on one side: The trolley could tip.
      - At the bottom
      - On the handle: The trolley could tip backwards.
    explanation: Low weight keeps it stable.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is usually the safest way to move a loaded trolley?
    options:
      - Pull it behind you with one hand: pull
      - Push it with both hands
      - Push it with one foot: You could not steer or stop it.
      - Pull it while you walk backwards: pull
    explanation: Pushing lets you see, steer and use your body weight.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How high should a trolley be loaded?
    options:
      - Up to the top of the doorway: It would hide your view and tip.
      - Low enough for you to see over
      - Any height, if it is light: You must still see ahead.
      - As high as you can reach: You could not see ahead.
    explanation: You need a clear view of the route.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why does a slope make a trolley more dangerous?
    options:
      - Its safe working load goes up: The limit does not rise.
      - The load on it becomes lighter: The weight is the same.
      - Much more force is needed to control it
      - Its brakes go on by themselves without warning: Most trolleys have no such brake.
    explanation: It is harder to push up, and it can run away going down.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each job to the best aid.
    pairs:
      - Raising an engine: Hoist
      - Moving parcels all day along one line: Conveyor
      - Taking rubble across a garden: Wheelbarrow
      - Moving a loaded pallet: Pallet truck
    explanation: Each aid is made for one kind of job.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: You find a frayed lifting strap. What should you do?
    options:
      - Label it
      - Tie a knot in the worn part: A knot weakens it further.
      - Take it out of use
      - Report it
      - Keep it for lighter loads: still-works
    explanation: Make sure that nobody can use it by mistake.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: A sack truck's safe working load is 100 kg. Each crate weighs 30 kg.
    text: The most crates that it may carry is [3]. They weigh [90] kg in all.
    explanation: Three crates weigh 90 kg. Four would be 120 kg.
    hints:
      - The aid must suit the load, and be in good order.
      - Check it each time, and read its safe working load.
      - A faulty aid is taken out of use and reported.
  - id: s4
    type: sort
    difficulty: 1
    prompt: Sort these ways of using a trolley.
    groups:
      Safe:
        - Braking it before loading
        - Pushing with both hands
        - Strapping a loose load
      Unsafe:
        - Jogging with it
        - Putting the heaviest box on top
    explanation: Keep it still to load, keep the weight low and go slowly.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: You must take a heavy cage to a lower yard. The ramp is steep. Which choices are safe?
    options:
      - Riding on it to add weight: You could not steer or stop.
      - Using the goods lift
      - Walking below it to hold it back alone: It could run over you.
      - Asking for help and a plan
      - Letting it roll down by itself: It could hit someone.
    explanation: A slope multiplies the force. Find another route or get help.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two unsafe things about this stack.
    text: '[The heaviest cartons are at the top.] It stands on a floor that is firm and level. Its sides are straight. [It sticks out into the walkway.] The pallet underneath it is not damaged.'
    explanation: A top-heavy stack can fall, and people walk right beside it.
    hints:
      - A load on wheels can still tip or run away.
      - Keep the weight low, and keep your view clear.
      - Push, with both hands, at walking pace.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these ways of using a roll cage.
    groups:
      Safe:
        - Pushing it at walking pace
        - Loading tins below crisps
        - Getting help on a ramp
      Unsafe:
        - Pulling it behind you
        - Grabbing it as it tips
        - Using it with a jammed wheel
    explanation: Check it, load it low and push it slowly. Never try to catch a tipping cage.
  - id: s8
    type: match
    difficulty: 3
    prompt: Match each problem to the right action.
    pairs:
      - The load is over the trolley's limit: Split it into two trips
      - A wheel is loose: Take it out of use, and report it
      - The cage starts to tip: Stand clear
      - The route has a slope: Ask someone to help
    explanation: Keep within the safe working load, and never use a faulty aid.
