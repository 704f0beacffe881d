label: Lift and carry safely
summary: Plan a lift, use good technique, and carry and lower a load alone or in a team.
builds: [lift-safely]
related: [assess-a-lift, aids, injuries]
glossary:
  - word: Stable base
    meaning: Feet apart, with one a little forward, so that you keep your balance.
  - word: Stoop
    meaning: Bend forwards from the back, with straight legs.
  - word: Team lift
    meaning: Two or more people moving one load together.
  - word: Kinetic lifting
    meaning: Lifting with a stable base, the load close and the power from your legs.
misconceptions:
  - id: twist
    name: Turning at the waist is fine
    repair: Twisting under a load strains your lower back. Move your feet, so that your shoulders and hips face the same way.
  - id: snatch
    name: A quick jerk makes a lift easier
    repair: A jerk adds force and takes away control. Lift smoothly.
  - id: double
    name: Two people can lift twice as much
    repair: The weight is never shared evenly. Two people should handle much less than double.
lessons:
  - id: technique
    title: A good lift, step by step
    askedAs: technique, bend knees, straight back, feet, twist, off the floor
    blocks:
      - type: explanation
        heading: Plan, then keep it close
        text: |-
          **Think first.** Could you use a trolley? Is the route clear? Read the weight on the label, or rock the load gently. If it seems too heavy, split it or get help.

          Stand close, with your **feet apart and one a little forward**. Bend your **knees, hips and back slightly**. Do not stoop with straight legs, and do not squat right down.

          Get a firm hold with your whole hands. Keep the load **close to your waist**, with its **heaviest side towards you**.

          Look ahead and rise **smoothly**, using your legs. Do not let your back bend any further as you lift.

          To turn, **move your feet**. Never twist. Good technique helps, but it cannot make too heavy a load safe.
        plain:
          - Check the weight and the route first. Use a trolley if you can.
          - Put your feet apart, with one a little forward.
          - Bend your knees, hips and back a little.
          - Hold the load close to your waist, with the heavy side next to you.
          - Look ahead. Stand up smoothly, using your legs.
          - Move your feet to turn. Do not twist.
        anotherWay: Think of picking up a sleepy toddler. You step in close, bend your knees and hug them to you. You rise gently, so that they do not wake. Lift a box in the same way.
      - type: diagram
        diagram:
          kind: steps
          title: Six steps
          steps:
            - label: Plan
              detail: Check the load, the route and where it will go.
            - label: Feet
              detail: Apart, with one a little forward.
            - label: Bend
              detail: Knees, hips and back, each a little.
            - label: Grip
              detail: Use your whole hands, and hug it close.
            - label: Lift
              detail: Head up, smoothly, with your legs.
            - label: Turn
              detail: Move your feet.
        caption: 'Some courses say "bend your knees and keep your back straight". The aim is the same: do not stoop.'
      - type: example
        heading: A boxed microwave
        situation: Jess must move a microwave from a low pallet to a bench behind her. The label says 11 kg.
        steps:
          - She clears a space on the bench.
          - She rocks the box. One side is heavier, so she turns that side towards her.
          - She sets her feet, bends, hugs the box and rises smoothly.
          - She steps round to face the bench.
        result: Her shoulders and hips faced the same way the whole time.
      - type: task
        heading: Try it with nothing
        instruction: If it is comfortable, act out the six steps with empty hands. Or picture each step, and say it aloud.
        lookFor:
          - Your feet were apart, with one forward.
          - Your hands stayed close to your waist.
          - You turned by moving your feet.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Plan before you touch the load.
          - Keep it close, and lift smoothly with your legs.
          - Turn with your feet.
  - id: carrying
    title: Carrying, lowering and team lifts
    askedAs: two people, put down, stairs, cannot see
    blocks:
      - type: explanation
        heading: Get it there and put it down
        text: |-
          Clear the route before you lift. You must be able to **see where you are going**. On a long carry, rest the load on a bench and change your grip.

          Lower it as carefully as you lifted it. **Put it down first, then slide it** into place. Keep your fingers clear. If a load starts to fall, step away. Do not catch it.

          **Gloves** protect against sharp edges. **Safety boots** protect your toes. Neither protects your back.

          A long or bulky load may need a **team lift**. Choose people of similar height. **One person leads**, with agreed words such as "Ready, steady, lift". Anyone can call "Stop". Two people cannot lift double, because the weight is never shared evenly.
        plain:
          - Clear the route. Make sure that you can see over the load.
          - Put the load down, then slide it into place.
          - Do not try to catch a falling load.
          - Gloves protect hands. Boots protect toes. They do not protect your back.
          - In a team, use people of similar height. One person gives the signals.
          - Anyone can say "Stop".
          - Two people cannot lift twice as much as one.
        anotherWay: Think of two people moving a sofa. One lifts on "three" and the other lifts after "three". For a moment, one back takes it all. Agreeing the words first prevents that.
      - type: diagram
        diagram:
          kind: steps
          title: A team lift
          steps:
            - label: Choose the team
              detail: Similar heights, and one leader.
            - label: Agree the plan
              detail: The route, the rests and the words.
            - label: Lift on the signal
              detail: '"Ready, steady, lift."'
            - label: Walk together
              detail: Go at the slower person's pace.
            - label: Lower on the signal
              detail: '"Ready, steady, down."'
        caption: On stairs, the person lower down takes more of the weight.
      - type: example
        heading: A long worktop
        situation: Sam and Ade carry a worktop into a kitchen. Ade is leading.
        steps:
          - They walk the route first, and move a toolbox.
          - They lift on Ade's signal.
          - Sam's grip starts to slip. He calls "Stop".
          - They lower it together, and Sam takes a new hold.
        result: Sam spoke up early, so neither of them took a sudden load.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Keep a clear view and a clear route.
          - Put the load down, then adjust it.
          - A team has one leader, and anyone can call "Stop".
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps of a lift in order.
    items:
      - Plan the lift
      - Place your feet
      - Bend and take a firm hold
      - Rise smoothly
      - Move your feet to turn
    explanation: Plan, get stable, grip, lift and then move.
    hints:
      - Picture the lift from the feet upwards.
      - Thinking comes before moving.
      - You need your balance before you bend.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Keep your feet [apart|together|crossed]. Hold the load close to your [waist|chin|knees]. Keep its heaviest side [towards you|away from you|on top].
    explanation: A wide base keeps you steady. Weight that is close strains you least.
    hints:
      - Picture the lift from the feet upwards.
      - Which way of standing is hardest to push over?
      - The nearer the weight, the less the strain.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You are holding a box. It must go on a table to your left. How do you turn?
    options:
      - Lean sideways from the hips: Leaning loads one side of your back.
      - Twist at the waist, slowly: twist
      - Swing it with your arms: That takes it away from your body.
      - Step round by moving your feet
    explanation: Moving your feet keeps your shoulders and hips in line.
    hints:
      - Picture the lift from the feet upwards.
      - Your lower back should not turn.
      - Keep your nose and toes pointing the same way.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap Rob's two mistakes.
    text: Rob reads the weight on the label of the box. He stands close to the box, with his feet apart. [He reaches down with straight legs.] He grips it underneath with his whole hands. [He jerks the box up to get it moving.]
    explanation: He should bend his knees and lift smoothly.
    hints:
      - Picture the lift from the feet upwards.
      - Check his legs.
      - Then check his speed.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each danger to what guards against it.
    pairs:
      - A sharp edge: Gloves
      - A load dropped on the toes: Safety boots
      - Tripping on the way: Clearing the route
      - Lifting at different moments: One leader's signal
    explanation: Each precaution deals with one danger.
    hints:
      - Think about the whole journey, until the load is down.
      - Begin with the hands and feet.
      - A team needs to move at the same time.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put the steps of a team lift in order.
    items:
      - Agree a leader, a route and signals
      - Take hold of the load
      - Lift on the signal
      - Walk at the same pace
      - Lower on the signal
    explanation: Agree everything before anyone takes the weight.
    hints:
      - Think about the whole journey, until the load is down.
      - Talking comes first.
      - The load goes up, along and down.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You pick up three light boxes, and cannot see over them. What should you do?
    options:
      - Carry on, because they are light: A fall hurts, whatever you carry.
      - Walk slowly and call out: You still cannot see the floor.
      - Walk sideways and look past them: You would twist, and still miss hazards.
      - Put them down and take fewer
    explanation: You must be able to see where you are going.
    hints:
      - Think about the whole journey, until the load is down.
      - Weight is not the problem here.
      - Choose the way that gives you a clear view.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Which statements about team lifting are true?
    options:
      - Similar heights help
      - Anyone can call "Stop"
      - Two people can lift double: double
      - On stairs, the lower person takes more weight
      - Each person should give signals: Mixed signals cause sudden loads.
    explanation: One person leads, anyone can stop, and the weight is never even.
    hints:
      - Think about the whole journey, until the load is down.
      - Think what happens when a load tilts.
      - Leading and stopping are different things.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: How can you judge a load's weight before you lift?
    options:
      - Go by its size: A small box can be very heavy.
      - Read its label
      - Rock it gently
      - Lift it quickly to see: snatch
    explanation: Find out the weight before your back takes it.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these lifting habits.
    groups:
      Good:
        - One foot a little forward
        - Looking ahead
        - Hugging the load
      Poor:
        - Gripping with fingertips
        - Feet together
        - Straight legs
    explanation: Be stable, hold it close and use your legs.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You rock a crate, and it feels too heavy. What should you do?
    options:
      - Split the load or get help
      - Lift it with perfect technique: Technique cannot make too heavy a load safe.
      - Squat right down and try: A full squat is a weak position.
      - Lift it in one fast movement: snatch
    explanation: Do not lift more than you can easily manage.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: A box must go at the back of a bench.
    text: First [put it down|hold it out|twist round]. Then [slide|throw|swing] it into place.
    explanation: Sliding lets the bench take the weight.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You are about to carry rough concrete blocks. What do gloves and safety boots do?
    options:
      - Protect your hands from cuts
      - Protect your toes from a dropped block
      - Protect your back from strain: They do nothing for your back.
      - Let you carry more at once: The strain is the same.
    explanation: They protect hands and feet only.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: In a team lift, your grip starts to slip. You are not the leader. What do you do?
    options:
      - Toss it up to get a new grip: Your partner takes a sudden load.
      - Call "Stop"
      - Wait for the leader's next signal: You may drop it before then.
      - Walk faster to finish sooner: That pulls your partner off balance.
    explanation: Anyone can stop a lift. Then you lower it together.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What should you do first when you need to lift a load?
    options:
      - Bend your knees: That comes after planning.
      - Plan the lift
      - Take a deep breath: That does not make it safe.
      - Take a firm grip: That comes after planning.
    explanation: Check the load, the route and whether an aid would help.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How should your feet be placed for a lift?
    options:
      - Apart, with one slightly forward
      - Well back from the load: You would have to reach.
      - Raised up on the toes: That is unstable.
      - Close together, side by side: You could lose your balance.
    explanation: This gives a stable base.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: One side of a box is heavier. How should you hold it?
    options:
      - Heavy side away from your body: Distance adds strain.
      - Heavy side next to your body
      - Heavy side on top: That makes it tip.
      - Heavy side in your stronger hand: That makes you lean.
    explanation: Keep the most weight closest to you.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which muscles should do most of the work in a lift?
    options:
      - The lower back: This is what you are protecting.
      - The neck: It should stay relaxed.
      - The arms: They hold the load close.
      - The legs
    explanation: Your leg muscles are the strongest.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which movement is most likely to injure your back?
    options:
      - Sliding a load towards you first: That reduces the reach.
      - Bending your knees a little: That is good technique.
      - Twisting while you are bent
      - Stepping round with a load: That avoids twisting.
    explanation: Bending and twisting together strain the discs.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who gives the signal to lift in a team?
    options:
      - One agreed leader
      - Whoever is ready first: The others may not be.
      - Everyone together: Mixed signals cause sudden loads.
      - Nobody: The team must move together.
    explanation: One leader keeps the team moving together.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why wear safety boots when you handle loads?
    options:
      - They stop you from straining your back: Boots do not protect the back.
      - They let you lift heavier loads: The strain is the same.
      - They protect your feet if a load drops
      - They mean that you need not clear the route: You can still trip.
    explanation: Toecaps guard against falling loads.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should you check before you carry a load across a yard?
    options:
      - That you can do it in one trip: Several lighter trips may be safer.
      - That you can run with it: Never run with a load.
      - That a manager is watching: That does not make it safer.
      - That the route is clear
    explanation: A load makes it hard to see and avoid hazards.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Two people carry a long load down some stairs. What happens to the weight?
    options:
      - The lower person takes more
      - It stays exactly even: It shifts as the load tilts.
      - It gets lighter for both of them: The total does not change.
      - The upper person takes more: The weight shifts downwards.
    explanation: A tilted load puts more weight on its lower end.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each part of the body to what it does in a good lift.
    pairs:
      - Feet: Stay apart for balance
      - Knees: Bend, then straighten
      - Hands: Take a full, firm hold
      - Head: Looks ahead
    explanation: Each part helps to protect your back.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What should this person change?
    options:
      - Get closer to the box
      - Bend the knees
      - Use only the fingertips: That is a weak grip.
      - Put the feet together: That makes it harder to balance.
      - Lift faster: snatch
    explanation: Stooping and reaching put the most strain on the lower back.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
    diagram:
      kind: pictures
      title: A lift
      things: [lift-bad]
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap Amy's two mistakes.
    text: Amy clears her route to the shelf before she starts to lift. [She turns the heavy end of the box away from her.] She bends her knees. She rises smoothly. [She keeps her feet still and swings round to the shelf.]
    explanation: The heavy side goes next to the body, and she should turn with her feet.
    hints:
      - Picture the lift from the feet upwards.
      - Plan first. Then get stable, bend a little and grip.
      - Keep the load close, move smoothly and never twist.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the rules for a team lift.
    text: Choose people of similar [height|age|rank]. Signals to lift come from [one person|everyone|nobody]. A call to stop can come from [anyone|only the leader|only a manager].
    explanation: One voice leads, and any voice can stop.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these ways of carrying and lowering.
    groups:
      Safe:
        - Resting the load on a bench halfway
        - Bending your knees to lower it
      Unsafe:
        - Catching a heavy box as it falls
        - Stacking boxes above your eyes
        - Placing it at arm's length
    explanation: Keep your view, keep the load close, and let a falling load go.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Two porters move a cabinet. Tap their two mistakes.
    text: They walk the route first, to check for steps and doors. [They decide that two can lift twice as much as one.] They agree which of them will lead and give the signals. They put on gloves that give them a good grip. [Each lowers his end when he feels ready.]
    explanation: A team can lift less than double, and must lower on one signal.
    hints:
      - Think about the whole journey, until the load is down.
      - You must be able to see, grip and stop safely.
      - In a team, one person gives agreed signals.
  - id: s7
    type: sort
    difficulty: 1
    prompt: Sort these ways of moving a box.
    groups:
      Safer:
        - Holding it close to your waist
        - Turning by moving your feet
        - Checking the route first
      Riskier:
        - Twisting to put it on a shelf
        - Jerking it off the floor
        - Stacking it above your eyes
    explanation: Plan first, keep the load close and your view clear, and turn with your feet.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Three people will carry a table. Complete their plan.
    text: The lift is led by [one person|two people|everyone]. "Stop" can be called by [anyone|the leader only|the strongest]. They adjust its position [after putting it down|while walking|as they lower it].
    explanation: A team has one leader, but anyone can stop the lift. Put a load down before you adjust it.
