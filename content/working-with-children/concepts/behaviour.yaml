label: Support feelings and behaviour
summary: Find the need behind behaviour, help a child to calm down, and set kind, clear limits.
builds: [manage-behaviour, calm-conflict]
requires: [development]
related: [key-person, inclusion]
glossary:
  - word: Self-regulation
    meaning: Managing your own feelings and actions.
  - word: Co-regulation
    meaning: A calm adult helping a child to become calm.
  - word: Trigger
    meaning: Something that sets off a behaviour.
  - word: Corporal punishment
    meaning: Physical punishment, such as smacking. It is forbidden in early years settings.
misconceptions:
  - id: naughty
    name: They do it to be naughty
    repair: Young children have strong feelings and few words. Look for the need behind the behaviour.
  - id: reason-now
    name: Explain it during the tantrum
    repair: A very upset child cannot take in reasons. Calm comes first, and teaching comes after.
  - id: punish
    name: Fear or shame will teach them
    repair: Fear and shame harm a child and teach no new skill. Stop the behaviour, and show what to do instead.
lessons:
  - id: feelings
    title: Big feelings
    askedAs: tantrum, bites, hits, screams
    blocks:
      - type: explanation
        heading: Calm first, teach later
        text: |-
          Behaviour is a **message**. A child who screams or bites may be tired, hungry, frightened or short of words.

          The part of the brain that controls impulses takes years to grow. Children learn to calm themselves by being calmed many times. This is **co-regulation**.

          1. Make everyone **safe**.
          2. Get low, and use a **quiet voice** and few words.
          3. **Name the feeling**: “You are cross. You wanted the bike.” Stay near.
          4. When they are calm, **teach** what to do next time.

          If it keeps happening, note what comes **before** and **after**. You may find a **trigger** that you can change.
        plain:
          - Behaviour is a message. A child who screams or bites may be tired, hungry, frightened or short of words.
          - The part of the brain that controls impulses takes years to grow. Children learn to calm themselves by being calmed many times. This is co-regulation.
          - Make everyone safe.
          - Get low, and use a quiet voice and few words.
          - 'Name the feeling: “You are cross. You wanted the bike.” Stay near.'
          - When they are calm, teach what to do next time.
          - If it keeps happening, note what comes before and after. You may find a trigger that you can change.
        anotherWay: Think of a pan boiling over. Shouting at the pan does nothing, and more heat makes it worse. You turn the heat down first. Only then can you get on with the cooking.
      - type: diagram
        diagram:
          kind: table
          title: Find the pattern
          rows:
            - Before | Behaviour | After
            - 11:40, in a queue | Bit a child | Sat down to eat
            - 11:45, in a queue | Pushed | Sat down to eat
            - 11:40, waiting | Bit a child | Sat down to eat
        caption: Each time, the child is hungry and waiting. A shorter wait may solve it.
      - type: example
        heading: The red bike
        situation: Lola, aged 2, screams on the ground. Another child has the red bike.
        steps:
          - Pete moves a scooter away from her head, and crouches nearby.
          - He says, “You wanted the bike. Waiting is hard.”
          - He stays quietly until her crying slows. He does not hand over the bike.
          - Then they practise saying, “My turn next.”
        result: Pete accepted the feeling and kept the limit.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Behaviour is a message.
          - Make safe, stay calm and name the feeling.
          - Teach when the child is calm.
  - id: limits
    title: Kind, clear limits
    askedAs: naughty step, time out, punish, shout, share, say sorry, rules
    blocks:
      - type: explanation
        heading: Say what to do
        text: |-
          Have a **few simple rules**, and make sure that every adult keeps the same ones.

          Say what you **want**. “Walk, please” is clearer than “Do not run”. Notice it when they do it.

          **Warn** before a change. Offer **two choices** that you can accept: “Red coat or blue coat?”

          If a child hurts another, stop it and comfort the hurt child first. Talk about the **action**, not the child: “Hitting hurts.”

          In a quarrel, hear both children and help them to find an answer.

          **Never smack, threaten, shame or withhold food.** Physical punishment in a setting is an offence, even if a parent agrees.

          Hold a child back only to prevent injury, or when it is absolutely necessary. **Record it, and tell the parents that day.**
        plain:
          - Have a few simple rules, and make sure that every adult keeps the same ones.
          - Say what you want. “Walk, please” is clearer than “Do not run”. Notice it when they do it.
          - 'Warn before a change. Offer two choices that you can accept: “Red coat or blue coat?”'
          - 'If a child hurts another, stop it and comfort the hurt child first. Talk about the action, not the child: “Hitting hurts.”'
          - In a quarrel, hear both children and help them to find an answer.
          - Never smack, threaten, shame or withhold food. Physical punishment in a setting is an offence, even if a parent agrees.
          - Hold a child back only to prevent injury, or when it is absolutely necessary. Record it, and tell the parents that day.
        anotherWay: Limits are like the rails on a bridge. They stay in the same place every day, and they do not shout. Because they are firm, a child can cross with confidence.
      - type: diagram
        diagram:
          kind: table
          title: Turn it round
          rows:
            - Instead of | Say
            - Do not throw sand | Keep the sand low
            - Stop shouting | Use a quiet voice
            - Naughty boy | Hitting hurts. Say “stop”
        caption: A young child may hear only the last words. Make those the thing that you want.
      - type: example
        heading: One pram, two children
        situation: Isla and Zain are both pulling a toy pram.
        steps:
          - Meg holds the pram still, and gets down to their level.
          - She says, “You both want it. What could we do?”
          - Zain suggests the sand timer. Isla agrees.
          - Meg stays to see that the swap happens, and praises them both.
        result: They have practised solving a problem with words.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Say what to do, and notice when they do it.
          - Never smack, threaten or shame.
          - Record any physical intervention, and tell the parents that day.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: A child is having a tantrum. Put your actions in order.
    items:
      - Make the area safe
      - Quietly name the feeling
      - Stay near until it passes
      - Teach what to do next time
    explanation: Safety and calm come before teaching.
    hints:
      - Start with safety.
      - Connect next.
      - Teaching needs a calm child.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A boy is screaming and kicking the floor. What helps most now?
    options:
      - A full explanation of the rules: reason-now
      - A louder voice than his: That adds to his alarm.
      - Being shut out alone: punish
      - A calm adult and few words
    explanation: He needs your calm before he can think.
    hints:
      - Can he listen now?
      - Think of the boiling pan.
      - Turn the heat down.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: What is the likely trigger?
    diagram:
      kind: table
      title: Three notes about Ava
      rows:
        - Before | Behaviour
        - Hand dryer starts | Screams and runs
        - Drums come out | Hides and hits
        - Vacuum cleaner starts | Screams
    options:
      - Loud noise
      - Hunger: Nothing here is about food.
      - Wanting to be naughty: naughty
      - Sharing toys: No toy was taken.
    explanation: Each event is loud. Warn her, and offer a quiet place.
    hints:
      - Read the first column.
      - What do they share?
      - Think about her ears.
  - id: q4
    type: chooseSeveral
    difficulty: 1
    prompt: What may lie behind a toddler's biting?
    options:
      - Tiredness
      - Being a bad child: naughty
      - Feeling crowded
      - Too few words
    explanation: Behaviour shows a need or a missing skill.
    hints:
      - Think of needs.
      - Avoid labels.
      - Three are possible.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Does each tell the child what to do?
    groups:
      'Yes': [Feet on the floor, Walk indoors, Gentle hands]
      'No': [Do not climb, Stop that, Behave]
    explanation: Positive instructions give the child an action.
    hints:
      - Could you act it out?
      - “Stop” gives no action.
      - Three do.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A mother says, “If he bites, smack him. You have my permission.” What do you say?
    options:
      - We can, if you put it in writing for us first: A parent cannot permit it.
      - We never smack, so let us plan together
      - We will only threaten to: Threats are forbidden too.
      - Only the manager may: Nobody may.
    explanation: Physical punishment is an offence in a setting.
    hints:
      - Can a parent change the law?
      - Are threats allowed?
      - Offer another way.
  - id: q7
    type: chooseSeveral
    difficulty: 3
    prompt: You grab a child's arm to stop her running into a road. What must follow?
    options:
      - Keep her from lunch as a lesson: punish
      - Tell her parents that day
      - Check that she is all right
      - Record what happened
    explanation: It was right to prevent injury. It must be recorded and shared.
    hints:
      - The action was allowed.
      - Be open about it.
      - Three are right.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which sentence should the worker not say?
    text: "[You are a nasty boy.] I will not let you hit. Hitting hurts. You can ask for a turn."
    misconception: punish
    explanation: Talk about the action, never the child's worth.
    hints:
      - Three are about actions.
      - Look for a label.
      - Which would shame him?
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: First help the child to be [calm|sorry|ashamed]. Name the [feeling|culprit|punishment]. Teach [afterwards|during the tantrum].
    explanation: Calm comes first.
    hints:
      - Think of the boiling pan.
      - Give words for emotions.
      - When can they listen?
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A child refuses to put on shoes. Which offer is best?
    options:
      - Do you want to wear shoes?: The answer may be no.
      - Shoes on, or no lunch: Never withhold food.
      - Boots or trainers?
      - Are you a baby?: punish
    explanation: Both choices are acceptable, and the child has some control.
    hints:
      - Give some control.
      - Keep the limit.
      - Offer two good options.
  - id: z3
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each trigger to a change.
    pairs:
      - Play ends suddenly: Give a warning first
      - Long queues: Go in small groups
      - One favourite toy: Use a timer for turns
      - A noisy room: Make a quiet corner
    explanation: Changing the trigger prevents the behaviour.
    hints:
      - One is about sound.
      - One is about sharing.
      - One is about surprise.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: One child bites another. You have stopped it. Who do you attend to first?
    options:
      - The child who bit: Comfort and first aid come first.
      - The parents: They are told later.
      - The children watching: The hurt child comes first.
      - The child who was bitten
    explanation: Give comfort and first aid first.
    hints:
      - Who needs you most?
      - Someone is in pain.
      - Teaching can wait.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: At snack time, Tia screams for a second biscuit. Rob says calmly that he can see she is cross. He stays near her. [She screams louder, so he gives her one.]
    explanation: She learns that louder screaming works. Accept the feeling, and keep the limit.
    hints:
      - Look at what comes after.
      - What does she learn?
      - Limits must stay steady.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What makes rules work for young children?
    options:
      - All adults keep the same ones
      - Adults notice when they are kept
      - There are only a few
      - They change with the adult's mood: Children need to predict them.
    explanation: Few, steady rules are easy to learn.
    hints:
      - Think of rails on a bridge.
      - Praise helps.
      - Three are right.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Is each allowed in a setting?
    groups:
      Allowed: [Calmly stopping a hit, Offering two choices, Sitting with a child to calm down]
      Never allowed: [Threatening a smack, Withholding lunch, Making others laugh at a child]
    explanation: Set limits without fear, hunger or shame.
    hints:
      - Does it frighten or shame?
      - Threats count.
      - Three are allowed.
  - id: s2
    type: order
    difficulty: 2
    prompt: Two children are fighting over a toy. Put your actions in order.
    items:
      - Stop anyone being hurt
      - Hear what each child wants
      - Ask them for ideas
      - Stay while they try their plan
    explanation: Make safe, listen, solve and support.
    hints:
      - Safety is first.
      - Understand before solving.
      - Follow it through.
  - id: s3
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: If you hold a child back to prevent injury, you must [record|hide|repeat] it. Tell the [parents or parent or family or carers] the same [day|week|term].
    explanation: Physical intervention is always recorded and shared.
    hints:
      - Be open.
      - Who collects the child?
      - Do not delay.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Jay is sobbing and throwing bricks. Ann moves the other children away. [She explains the rules at length while he screams.] [She tells the group that he is a baby.] Later she shows him how to ask for help.
    explanation: He cannot take in reasons yet, and shame harms him.
    hints:
      - Think about timing.
      - Think about dignity.
      - The first and last actions are good.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each instruction to a better one.
    pairs:
      - Do not run: Walk, please
      - Stop yelling: Use a quiet voice
      - Do not snatch: Ask for a turn
      - No standing on chairs: Feet on the floor
    explanation: Say the action that you want.
    hints:
      - Find the opposite action.
      - One is about sound.
      - One is about toys.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A child hits out most days. What helps you to find out why?
    options:
      - Trying harsher punishments: punish
      - Asking the parents about changes
      - Deciding that he is naughty: naughty
      - Noting what happens just before
      - Noting the time of day
    explanation: Patterns show the need behind the behaviour.
    hints:
      - Gather facts.
      - Look for a trigger.
      - Three help.
