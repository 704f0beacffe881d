label: Keep the setting safe
summary: Spot hazards, supervise well, work out staff ratios, and follow the rules for collection and accidents.
builds: [supervise-children, assess-risk, incident-reports]
related: [care-routines, mealtimes]
glossary:
  - word: Hazard
    meaning: Something that could cause harm.
  - word: Risk assessment
    meaning: Working out what could cause harm, and how to prevent it.
  - word: Ratio
    meaning: The most children allowed for each adult.
  - word: Paediatric first aid
    meaning: First aid for babies and children.
misconceptions:
  - id: only-a-moment
    name: It is only for a moment
    repair: A young child can drown, fall or get out in seconds. Take them with you, or hand over to another adult.
  - id: child-knows
    name: If the child knows them, they can collect
    repair: A child may know a person who is not allowed to take them. The parent must have agreed.
  - id: round-down
    name: Round the number of adults down
    repair: Even one child over the limit needs another adult. Always round up.
lessons:
  - id: hazards
    title: Hazards and supervision
    askedAs: dangers, watch, garden, head count
    blocks:
      - type: explanation
        heading: Look from a child's height
        text: |-
          Young children climb, pull and put things in their mouths. Check each room and the garden **before** they use it. Make a hazard safe, and then report it.

          Keep **hot drinks** out of children's rooms. Lock away **medicines and cleaning products**. Tie up blind cords.

          Keep small things from babies. If a child may have swallowed a **button battery** or magnets, they need A&E at once, even if they seem well.

          A child can drown silently in **5 cm** of water. Never leave them near it.

          Children must usually be within your **sight and hearing**, and always within one of these. Stand where you can see the whole area.

          **Count** them whenever you move. If one is missing, raise the alarm at once. If the fire alarm sounds, lead them straight out and check the register.
        plain:
          - Young children climb, pull and put things in their mouths. Check each room and the garden before they use it. Make a hazard safe, and then report it.
          - Keep hot drinks out of children's rooms. Lock away medicines and cleaning products. Tie up blind cords.
          - Keep small things from babies. If a child may have swallowed a button battery or magnets, they need A&E at once, even if they seem well.
          - A child can drown silently in 5 cm of water. Never leave them near it.
          - Children must usually be within your sight and hearing, and always within one of these. Stand where you can see the whole area.
          - Count them whenever you move. If one is missing, raise the alarm at once. If the fire alarm sounds, lead them straight out and check the register.
        anotherWay: Imagine the room from your hands and knees. A dangling cable looks like a rope to pull. A tablet looks like a sweet. A mug is just something to reach for. That is the room that a toddler sees.
      - type: diagram
        diagram:
          kind: scene
          title: Before the children arrive
          backdrop: nursery
          things:
            - thing: hot-drink
              note: It can still scald after 15 minutes.
            - thing: chemicals
              note: Lock these away.
            - thing: cable-trailing
              note: A child can trip or pull it.
            - toy-box
            - smoke-alarm
            - exit
        caption: Remove the danger first. Then report it, so that it does not happen again.
      - type: example
        heading: Coming in from the garden
        situation: Twelve children went outside. Hana is bringing them in.
        steps:
          - She counts them through the door, looking at each face. She gets eleven.
          - She tells her colleague at once. He stays with the group.
          - She checks the gate first, and then the hiding places.
          - She finds Olly in the playhouse, and tells the manager.
        result: Counting at the door found him in seconds. They record it and tell his parents.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check for hazards before children arrive.
          - Keep children in sight and hearing.
          - Count them every time you move.
  - id: ratios
    title: Ratios, collection and accidents
    askedAs: how many children per adult, someone else picks up, bumps, picking up, parent is late
    blocks:
      - type: explanation
        heading: Enough adults, and the right records
        text: |-
          The EYFS sets the **most children for each adult** in a nursery:

          - **Under 2**, it is 3 children. **Aged 2**, it is 5 children.
          - **Aged 3 and over**, it is 8 children. It can be 13 when a qualified teacher works with them.

          Divide the children by that number, and **round up**. There are rules about staff qualifications too. Childminders have different limits.

          Someone with a **paediatric first aid** certificate must always be there, and on outings.

          Let a child go only with a person whom **the parent has named**. If unsure, keep the child and phone the parent. Follow up any unexplained absence.

          **Record** every accident and any first aid. Tell the parents **the same day**. The manager tells Ofsted about serious ones.
        plain:
          - The EYFS sets the most children for each adult in a nursery. Under 2, it is 3 children. Aged 2, it is 5 children.
          - Aged 3 and over, it is 8 children. It can be 13 when a qualified teacher works with them.
          - Divide the children by that number, and round up. There are rules about staff qualifications too. Childminders have different limits.
          - Someone with a paediatric first aid certificate must always be there, and on outings.
          - Let a child go only with a person whom the parent has named. If unsure, keep the child and phone the parent. Follow up any unexplained absence.
          - Record every accident and any first aid. Tell the parents the same day. The manager tells Ofsted about serious ones.
        anotherWay: Think of leaving in a fire. One adult might manage three babies. The same adult could lead eight children who can walk and follow instructions. The younger the children, the more hands you need.
      - type: diagram
        diagram:
          kind: table
          title: Nursery ratios in England
          rows:
            - Age | Children for each adult
            - Under 2 | 3
            - 2 | 5
            - 3 and over | 8
            - 3 and over, with a teacher | 13
        caption: These are the legal limits. An outing often needs more adults.
      - type: example
        heading: How many adults?
        situation: There are 12 children in a room. All are aged 2.
        diagram:
          kind: counters
          title: 12 children in groups of up to 5
          groups:
            - count: 5
            - count: 5
            - count: 2
        steps:
          - At age 2, one adult can have 5 children.
          - Two adults can have 10. That leaves 2 children.
          - Those 2 children need another adult.
        result: The room needs 3 adults.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The limits are 3, 5 and 8 children for each adult. Round up.
          - Release a child only to someone the parent has named.
          - Record accidents, and tell parents the same day.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Find the hazards in this toddler room.
    backdrop: nursery
    hazards: [hot-drink, medicines, cable-trailing]
    safe: [toy-box, smoke-alarm, clock, child]
    explanation: A toddler could be scalded, poisoned or tripped.
    hints:
      - Think what a toddler would grab.
      - What looks like sweets?
      - Check the floor.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You are alone with toddlers at a paddling pool. The phone rings indoors. What do you do?
    options:
      - Run in and come straight back: only-a-moment
      - Ask the oldest child to watch: A child cannot supervise.
      - Stay with the children
      - Go, but keep listening: Drowning is silent.
    explanation: Never leave children near water.
    hints:
      - How fast can a child drown?
      - Would you hear it?
      - The phone can wait.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A toy's button battery is missing. A toddler was chewing the toy, but seems well. What does she need?
    options:
      - Watching for a day: A battery can burn through the food pipe in hours.
      - To be made sick: That can cause more harm.
      - A note for home: She needs hospital now.
      - Care at A&E straight away
    explanation: There may be no signs at first. Get emergency help, and tell her parents.
    hints:
      - Where might it be?
      - Does seeming well prove anything?
      - It is an emergency.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the rules for supervision.
    text: Children must usually be within sight and [hearing or earshot or sound]. Whenever the group moves, [count|hurry|quieten] them.
    explanation: Watching, listening and counting stop children being lost.
    hints:
      - Use two senses.
      - One uses your ears.
      - How do you know that all are there?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each age to the most children for one adult. There is no teacher.
    pairs:
      - Under 2: Three children
      - Aged 2: Five children
      - Aged 3 and over: Eight children
    explanation: Younger children need more adults.
    hints:
      - Who needs most care?
      - They have the smallest group.
      - The numbers rise with age.
  - id: q6
    type: number
    difficulty: 2
    prompt: A nursery room has 10 babies under 2. What is the fewest adults that it needs?
    answer: 4
    unit: adults
    sum: ceil(10 / 3)
    mistakes:
      - 3: round-down
      - 2: That uses the limit for children aged 2.
    scaffold:
      diagram:
        kind: counters
        title: The babies
        groups:
          - count: 10
      steps:
        - Recall how many babies an adult can have.
        - Make groups of that size.
        - Count the groups, with any part group.
    explanation: Three adults can have 9 babies. The tenth needs another adult, so 4 are needed.
    hints:
      - Recall the limit for under 2.
      - Make groups of 3.
      - A baby left over needs an adult too.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A man you do not know comes for Lily. She shouts, “Uncle Joe!” He is not on her list. What do you do?
    options:
      - Keep her, and phone her parent
      - Let her go, as she clearly knows him: child-knows
      - Let her go if he shows some ID: ID does not show that the parent agreed.
      - Ask Lily to decide: child-knows
    explanation: Check with the parent, on the number in your records.
    hints:
      - Who can give permission?
      - Have they?
      - She stays until you know.
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: A child falls and cuts her lip. What must happen?
    options:
      - Her parents are told that day
      - It is recorded
      - She gets first aid
      - Ofsted is phoned: That is for serious accidents.
    explanation: Treat, record and tell the parents.
    hints:
      - Start with the child.
      - Is it serious?
      - Three are needed.
  - id: z1
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the hazards before the children come in.
    backdrop: nursery
    hazards: [chemicals, spill, exit-blocked]
    safe: [toy-box, clock, first-aid-kit, sink]
    explanation: Bleach, a wet floor and a blocked exit must be dealt with first.
    hints:
      - Think of poison.
      - Think of slips.
      - Think of a fire.
  - id: z2
    pool: quiz
    type: number
    difficulty: 2
    prompt: A room has 16 children aged 2. What is the fewest adults that it needs?
    answer: 4
    unit: adults
    sum: ceil(16 / 5)
    mistakes:
      - 3: round-down
      - 2: That uses the limit for children aged 3.
    scaffold:
      diagram:
        kind: counters
        title: The children
        groups:
          - count: 16
      steps:
        - Recall the limit for this age.
        - Make groups of that size.
        - Count the groups, with any part group.
    explanation: Three adults can have 15. One child is left, so 4 are needed.
    hints:
      - Recall the limit at 2.
      - Make groups of 5.
      - Round up.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You find a broken gate latch while children are outside. What do you do first?
    options:
      - Write it in the repairs book for later: Make it safe first.
      - Keep the children away from it
      - Go in to find the manager: only-a-moment
      - Tell them not to touch it: Young children may not remember.
    explanation: Make it safe, and then report it.
    hints:
      - What could happen now?
      - Do not leave them.
      - Reporting is second.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake on this outing?
    text: Staff check the route for hazards on the day before the trip. A paediatric first aider goes too. They count the children as they set off. [They next count them when they are back at nursery.]
    explanation: Count at every move, and above all before leaving a place.
    hints:
      - When could a child be lost?
      - Think about leaving the park.
      - Twice is too few.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: A child can drown in as little as [5|30|60] cm of water. Drowning is often [silent|noisy|slow].
    explanation: That is why you must watch, and not only listen.
    hints:
      - It is very shallow.
      - Think of a puddle.
      - You may hear nothing.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A child has not arrived, and there is no message. What should the setting do?
    options:
      - Wait until Friday: The child or parent could be in danger.
      - Assume a holiday: Check. Do not assume.
      - Contact the family promptly
      - Ask other parents: Use the family's own contacts.
    explanation: An unexplained absence must be followed up.
    hints:
      - Do you know that they are safe?
      - Who would know?
      - Do not wait.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Give the most children for each adult in a nursery with no teacher.
    text: Under two, it is [3]. At age two, it is [5]. At three and over, it is [8].
    explanation: The limits are 3, 5 and 8.
    hints:
      - They rise with age.
      - All are under ten.
      - Babies have the smallest group.
  - id: s2
    type: hazards
    difficulty: 2
    prompt: Find the hazards in this baby room.
    backdrop: nursery
    hazards: [heater-covered, hot-drink, socket-overloaded, rug-curled]
    safe: [toy-box, smoke-alarm, fire-door, clock]
    explanation: Two could start a fire. One could scald, and one could trip an adult who is carrying a baby.
    hints:
      - Look for fire risks.
      - Look for heat.
      - Check the floor.
  - id: s3
    type: number
    difficulty: 3
    prompt: A room has 20 children aged 3 and 4, with no teacher. What is the fewest adults that it needs?
    answer: 3
    unit: adults
    sum: ceil(20 / 8)
    mistakes:
      - 2: round-down
    scaffold:
      diagram:
        kind: counters
        title: The children
        groups:
          - count: 20
      steps:
        - Recall the limit for this age.
        - Make groups of that size.
        - Count the groups, with any part group.
    explanation: Two adults can have 16. The other 4 children need a third.
    hints:
      - Recall the limit.
      - Make groups.
      - Round up.
  - id: s4
    type: sort
    difficulty: 2
    prompt: May the child go home with this person?
    groups:
      'Yes':
        - A gran whom the parent has named
        - A childminder on the child's list
      Check with the parent first:
        - A neighbour who says Mum sent her
        - An unlisted man the child hugs
        - An unlisted aunt with ID
    explanation: Only the parent's agreement counts.
    hints:
      - Has the parent named them?
      - ID is not permission.
      - Three need a check.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: A boy bumps his head, and Flo gets the first aider. [She does not record it, as there is no mark.] She keeps watching him. [She plans to tell his dad next week.]
    explanation: Record every accident, and tell the parents that day. Signs can appear later.
    hints:
      - Think about records.
      - Think about tonight.
      - His parents need to watch him.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: What is good supervision?
    options:
      - Handing over before you leave
      - Leaving water play for a moment: only-a-moment
      - Standing where you see the whole area
      - Counting at each doorway
      - Chatting with your back to the group: You cannot see them.
    explanation: Always know where each child is, and who is watching.
    hints:
      - Think about position.
      - Think about gaps.
      - Three are right.
