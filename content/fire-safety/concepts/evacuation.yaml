label: Raise the alarm and get out
summary: Know what to do when you find a fire, hear the alarm or cannot use your usual way out.
builds: [emergencies, fire-safety]
related: [prevention, extinguishers]
glossary:
  - word: Evacuate
    meaning: Leave a building because of danger.
  - word: Call point
    meaning: A red box on the wall. Pressing it sets off the fire alarm.
  - word: Assembly point
    meaning: The place outside where everyone meets to be counted.
  - word: PEEP
    meaning: Personal emergency evacuation plan. It says how one person will be warned and helped to leave.
  - word: Refuge
    meaning: A protected place where someone can wait briefly for help with the stairs.
  - word: Muster point
    meaning: Another name for the assembly point.
  - word: Roll call
    meaning: A check of who is at the assembly point.
misconceptions:
  - id: probably-a-drill
    name: Wait to see if the alarm is real
    repair: By the time you see smoke, your route may be gone. Leave at once, every time.
  - id: go-back
    name: There is time to fetch something or someone
    repair: Smoke can stop you in a few breaths. Stay out, and tell the fire warden or firefighters what you know.
  - id: lift-is-quicker
    name: The lift is the quickest way out
    repair: An ordinary lift can lose power or open at the fire. Use the stairs.
lessons:
  - id: alarm
    title: When there is a fire
    askedAs: alarm goes, grab my bag or coat, lift, go back, find a fire, trapped
    blocks:
      - type: explanation
        heading: Warn, leave, call, stay out
        text: |-
          If you find a fire, **raise the alarm first**. Shout "Fire!" and press the nearest red **call point**. That gives everyone time.

          If you hear the alarm, **leave at once**. People often wait to see what others do. Be the one who moves.

          Walk to the **nearest safe exit**. It may not be the way you came in. Take visitors with you. Close doors behind you. Leave your things, and **do not use the lift**.

          **Call 999** from a safe place. Many alarms do not call the fire service. Give the address, what is burning and whether anyone is inside.

          Go to the **assembly point** and stay to be counted. If someone is missing, tell the **fire warden**, who leads the evacuation. **Never go back in.**
        plain:
          - If you find a fire, shout "Fire!" and press the red call point.
          - When the alarm sounds, walk to the nearest safe exit. Take visitors with you.
          - Close doors. Leave your things. Do not use the lift.
          - Call 999 from a safe place. Give the address, what is burning and who is inside.
          - Wait at the assembly point. Tell the fire warden if someone is missing.
          - Do not go back in.
        anotherWay: Imagine that the alarm starts a timer, and you cannot see how long is left. Finishing an email, finding a coat and asking "Is it real?" all use that time. Spend it only on walking out.
      - type: diagram
        diagram:
          kind: pictures
          title: Three things to find on your first day
          things: [call-point, sign-exit, sign-assembly]
          labels:
            - 'Call point: press it'
            - 'Exit sign: follow it'
            - 'Assembly point: wait here'
        caption: Your workplace's fire action notice gives its own plan. Hospitals and care homes often move people behind fire doors first.
      - type: example
        heading: Smoke in the print room
        situation: Tom sees flames behind a printer. His coat and keys are at his desk.
        steps:
          - He shouts "Fire!", shuts the door and presses the call point.
          - He takes the nearest stairs. He leaves his coat.
          - Outside, he calls 999 and gives the address.
          - At the assembly point, he tells the warden where the fire is.
        result: Everyone is out in two minutes. The shut door keeps the smoke in one room.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Raise the alarm first.
          - Leave by the nearest safe exit, and call 999.
          - Go to the assembly point. Never go back in.
  - id: difficult
    title: When getting out is hard
    askedAs: wheelchair, disabled, stairs, deaf
    blocks:
      - type: explanation
        heading: Have a second plan
        text: |-
          Always know **two ways out**.

          Feel a closed door with the **back of your hand**. If it is warm, do not open it. If a route has smoke in it, use the other one. If you are caught in smoke, **keep low**.

          If you are trapped, go into a room with a window and shut the door. Block the gap under it with clothes. Call 999 and say which room you are in.

          If your clothes catch fire, **stop, drop and roll**. Running feeds the flames.
        plain:
          - Know two ways out.
          - Feel a door with the back of your hand. If it is warm, keep it shut.
          - Stay away from smoke. If you are caught in it, keep low.
          - If you are trapped, shut the door, block the gap and call 999.
          - If your clothes burn, stop, lie down and roll.
        anotherWay: Think of smoke as deep water that fills the building from the top. You would not swim into it. You would find another way, or shut a door against it and call for help.
      - type: explanation
        heading: Some people need their own plan
        text: |-
          A **personal emergency evacuation plan**, or **PEEP**, says how one person will be warned and helped. It is agreed with them in advance.

          A deaf worker may need a flashing or vibrating alarm. A blind worker may want a guide. Someone who freezes at loud noise may need quiet practice. A broken leg counts too.

          Someone who cannot use stairs may go to a **refuge**. This is a protected place to wait briefly. Trained staff then help them out, with an evacuation chair or a special evacuation lift. The plan must not depend on firefighters.
        plain:
          - A PEEP is a plan for one person who needs help to leave.
          - It is agreed with that person before any fire.
          - The need can be lasting, or short, such as a broken leg.
          - A refuge is a protected place to wait for a short time.
          - Trained staff then help the person out.
        anotherWay: Ask three questions. Will I notice the alarm? Can I find the way? Can I get out quickly by myself? If any answer is no, ask your manager for a PEEP.
      - type: example
        heading: Smoke on the main stairs
        situation: The alarm sounds. Through the glass in the stair door, Lena sees smoke. She is with Raj, who uses a wheelchair.
        steps:
          - They leave that door shut and go to the back stairs.
          - Raj goes into the refuge there, as his PEEP says.
          - His two trained helpers bring him down in the evacuation chair.
          - Lena tells the warden that the main stairs have smoke in them.
        result: They knew a second route, and Raj's plan had been practised.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Never open a warm door. Use your second route.
          - If you are trapped, shut the door, block the gap and call 999.
          - Anyone who needs help to leave should have a PEEP.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: You find a fire in a storeroom. What do you do first?
    options:
      - Raise the alarm
      - Open all the windows: Air feeds the fire.
      - Look for an extinguisher: Others need to start leaving first.
      - Find your manager: The fire grows while you look.
    explanation: The alarm gives everyone time to get out.
    hints:
      - 'People come first: warn them, then leave.'
      - Nobody else knows about the fire yet.
      - Choose what helps the most people.
  - id: q2
    type: order
    difficulty: 2
    prompt: You find a fire. Put your actions in order.
    items:
      - Press the call point
      - Walk to the nearest safe exit
      - Report to the assembly point
      - Wait until you are told that it is safe
    explanation: Warn people, leave, be counted and stay out.
    hints:
      - 'People come first: warn them, then leave.'
      - Start with the warning.
      - You are counted once you are outside.
  - id: q3
    type: sort
    difficulty: 2
    prompt: The alarm sounds. Sort these actions.
    groups:
      Do:
        - Close doors behind you
        - Take your visitor with you
        - Use the stairs
      Do not:
        - Fetch your bag
        - Take the lift
        - Wait to see if it is real
    explanation: Leave at once by the stairs. Shut doors slow the smoke.
    hints:
      - 'People come first: warn them, then leave.'
      - Ask whether it delays you or could trap you.
      - A lift can stop in a fire.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: At the assembly point, you cannot see Jo. She was in the basement. What do you do?
    options:
      - Go back in quickly and call her name: go-back
      - Tell the fire warden where she was
      - Wait ten minutes in case she comes: If she is trapped, every minute matters.
      - Go and look in the car park: Then two people are missing, and nobody has been told.
    explanation: The warden tells the firefighters, who have the equipment to search.
    hints:
      - 'People come first: warn them, then leave.'
      - Who can search in smoke safely?
      - What you know must reach them fast.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Feel a closed door with the [back|palm] of your hand. If it is warm, [keep it shut|open it slowly|open it quickly]. If your clothes catch fire, stop, drop and [roll|run|wave].
    explanation: A warm door may have fire behind it. Rolling smothers burning clothes.
    hints:
      - Keep a shut door between people and the smoke.
      - You need your palms for crawling and for handles.
      - Air feeds flames.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Who may need a PEEP?
    options:
      - A deaf cleaner who works alone
      - Only people who use wheelchairs: Many other needs make it hard to leave.
      - A worker who freezes at loud alarms
      - A clerk on crutches for six weeks
    explanation: A PEEP is for anyone who may not notice the alarm or get out quickly alone.
    hints:
      - Keep a shut door between people and the smoke.
      - Think about hearing the alarm as well as moving.
      - A need can be short or hidden.
  - id: q7
    type: order
    difficulty: 2
    prompt: Smoke blocks both ways out. Put your actions in order.
    items:
      - Go into a room with a window
      - Shut the door
      - Block the gap under the door
      - Wait by the window, on the phone to 999
    explanation: Put a sealed door between you and the smoke, and tell the fire service where you are.
    hints:
      - Keep a shut door between people and the smoke.
      - Get away from the smoke first.
      - You can block the gap only when the door is shut.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You are on the third floor. The main stairs are full of smoke. What do you do?
    options:
      - Hold your breath and run down: You cannot tell how far the smoke goes.
      - Wait for the smoke to clear: Smoke gets thicker, not thinner.
      - Go to the other stairs
      - Take the lift past the smoke: lift-is-quicker
    explanation: Keep the door shut on the smoke, and use your second route.
    hints:
      - Keep a shut door between people and the smoke.
      - A few breaths of smoke can stop you.
      - This is why you learn two ways out.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each thing to what you do with it.
    pairs:
      - Call point: Press it
      - Exit sign: Follow it
      - Assembly point: Wait there
      - Ordinary lift: Keep out of it
    explanation: Raise the alarm, follow the signs and wait to be counted.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You call 999 about a fire. What should you tell them?
    options:
      - The address
      - Who you think is to blame: That does not help the crew.
      - What the stock is worth: That can wait.
      - What is burning
      - Whether anyone is inside
    explanation: The crew need to know where to go and what they will find.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: The alarm sounds. Tap Ben's two mistakes.
    text: '[He finishes his phone call.] He takes the nearest stairs to the exit. He shuts the door behind him. [He goes straight to a café to wait.] He stays out of the building.'
    explanation: He should leave at once and be counted. Otherwise firefighters may search for him.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: z4
    pool: quiz
    type: order
    difficulty: 1
    prompt: Your sleeve catches fire. Put the actions in order.
    items:
      - Stop moving
      - Drop to the floor
      - Roll until the flames are out
    explanation: Rolling smothers the flames. Running feeds them.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each person to the help that their PEEP might give.
    pairs:
      - A deaf worker: A vibrating pager
      - A blind worker: A colleague as a guide
      - A wheelchair user upstairs: An evacuation chair
      - A worker distressed by noise: A quiet practice walk
    explanation: A PEEP fits the person, and is agreed with them.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: What is a refuge for?
    options:
      - Sheltering until the fire is out: It protects for only a short time.
      - A short wait until staff help you out
      - Storing spare wheelchairs: It must be kept clear.
      - Counting everyone who has left: That is the assembly point.
    explanation: A refuge is a pause on the way out. The employer plans the rest of the escape.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What should you do when you hear the fire alarm?
    options:
      - Go and look for the fire: That takes you towards danger.
      - See whether it is a drill: probably-a-drill
      - Leave by the nearest safe exit
      - Collect your things first: go-back
    explanation: Leave at once, every time.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Why do people go to an assembly point?
    options:
      - So that they can fight the fire: That is for firefighters.
      - So that they can move their cars: Cars can block the fire engines.
      - So that they keep warm: It is for checking who is out.
      - So that they can be counted
    explanation: A count shows whether anyone may still be inside.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why must you not use an ordinary lift in a fire?
    options:
      - It is kept free for managers: Nobody should use it.
      - It uses too much power: The danger is being trapped.
      - It would turn the alarm off: It does not affect the alarm.
      - It could stop and trap you
    explanation: A lift can lose power or fill with smoke.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does pressing a red call point do?
    options:
      - It sounds the fire alarm
      - It locks all of the fire doors: Doors must still open for escape.
      - It starts all the sprinklers: Sprinklers are set off by heat.
      - It always calls the fire service: Many alarms do not. Call 999.
    explanation: A call point warns everyone in the building.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: After a fire, when may you go back inside?
    options:
      - When you can see no more smoke: Fire and fumes can be hidden.
      - When the fire service says so
      - When the alarm stops ringing: It may only have been silenced.
      - When other people go in: They may be wrong.
    explanation: Only the fire service can say that it is safe.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a PEEP?
    options:
      - The weekly test of the fire alarm system: That is an alarm test.
      - A list of the building's fire hazards: That is part of a risk assessment.
      - One person's plan for getting out
      - A window in a fire door: That is a vision panel.
    explanation: It is a personal emergency evacuation plan.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A door on your way out feels warm. What should you do?
    options:
      - Keep it shut and go another way
      - Open it and run through quickly: The fire may be just behind it.
      - Wait beside it: Use the time to find another route.
      - Open it a little to look through: Air would feed the fire, and let smoke out.
    explanation: A warm door may have fire behind it.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You are caught in smoke as you leave. How should you move?
    options:
      - Upright, as fast as you can: Your head would be in the smoke.
      - Backwards, slowly: That does not give you cleaner air.
      - On tiptoe, to see over it: Smoke is thickest high up.
      - Low down, near the floor
    explanation: The cleanest air is near the floor.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A colleague on the second floor will use crutches for a month. What should happen?
    options:
      - She is told to wait for the firefighters: The employer must plan her escape.
      - A personal escape plan is agreed
      - Nothing, as it is only for a month: A fire could start in that month.
      - She is told to use the lift in a fire: lift-is-quicker
    explanation: Short-term needs call for a PEEP too.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the fire action notice.
    text: If you find a fire, first [raise the alarm|fetch your things|ring your manager]. Leave by the [nearest safe exit|main entrance|lift]. Go to the [assembly point|reception desk|bus stop].
    explanation: Warn, leave and be counted.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: The alarm sounds while you are serving a customer. Nobody else moves. What should you do?
    options:
      - Stop serving at once
      - Wait for a manager to confirm it: probably-a-drill
      - Take the customer out with you
      - Count the till first: Money can be replaced.
      - Tell others to leave as you go
    explanation: Treat every alarm as real. Others will follow the first person who moves.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two beliefs that could cost a life.
    text: 'Closed doors slow smoke down. The nearest exit may be one that I never use. [The alarm always calls the fire service.] Visitors may not know the nearest way out. [I can go back in as soon as the bell stops.]'
    explanation: Someone must call 999. A silent alarm does not mean that the building is safe.
    hints:
      - 'People come first: warn them, then leave.'
      - Treat every alarm as real, and stop for nothing.
      - Stay at the assembly point until you are told that it is safe.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: You are trapped in an upstairs office by smoke. What should you do?
    options:
      - Block the gap with a coat
      - Open the door to let smoke out: That lets more smoke in.
      - Call 999 and say where you are
      - Hide in a cupboard: Firefighters would struggle to find you.
      - Shut the door
    explanation: Keep the smoke out, and make yourself easy to find.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
  - id: s5
    type: sort
    difficulty: 2
    prompt: You are leaving in a fire. Can you use each route?
    groups:
      Use it:
        - A cool door to a clear corridor
        - Clear back stairs that you rarely use
      Find another way:
        - A door that feels warm
        - Stairs with smoke rising up them
        - An ordinary lift that is waiting
    explanation: Avoid heat, smoke and ordinary lifts.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two statements about PEEPs that are wrong.
    text: 'A PEEP is agreed with the person that it is for. [A short-term injury does not count.] Helpers need training. [The plan can be to leave the person for firefighters.] A PEEP should be practised.'
    explanation: Short-term needs count, and the employer must plan the whole escape.
    hints:
      - Keep a shut door between people and the smoke.
      - If one route is unsafe, use another.
      - Help with leaving is planned before any fire.
