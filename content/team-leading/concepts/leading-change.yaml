label: Lead change
builds: [lead-change]
summary: Explain a change honestly, respond to the real reasons for resistance, and make the new way last.
related:
  - briefing-listening
  - motivation
  - problem-solving
  - team-development
glossary:
  - word: Driving force
    meaning: Something that pushes for a change.
  - word: Restraining force
    meaning: Something that holds a change back.
  - word: Unfreeze
    meaning: Show why a change is needed.
  - word: Refreeze
    meaning: Make the new way normal.
  - word: Kotter
    meaning: A model of eight steps for leading change. It starts with showing why the change is urgent.
misconceptions:
  - id: just-a-phase
    name: Objections are only a stage that will pass
    repair: An objection may show a real flaw. Ask for the reason, and check it.
  - id: announced-is-done
    name: A change is done once people are trained
    repair: Old habits return unless instructions, tools and targets support the new way. Measure real use.
lessons:
  - id: reactions
    title: Help people through change
    askedAs: resist, hate change, new system
    blocks:
      - type: explanation
        heading: Resistance is information
        text: |-
          When you announce a change, say **why** it is needed, what is **decided**, and what people can still **influence**. Admit what you do not know, and say when you will update them. Never promise what you cannot control.

          People resist for different reasons. They may not see the need, may doubt their skill, may lose something, or may have found a real flaw. Ask, then match your response to the reason.

          The **change curve** shows shock, resistance, exploring and acceptance. It was adapted from writing about dying and grief. There is little evidence that people follow fixed stages, so never use it to dismiss an objection.
        plain:
          - Say why the change is needed, what is decided and what people can influence.
          - Admit what you do not know. Say when you will update them. Do not promise what you cannot control.
          - People may not see the need, may doubt their skill, may lose something or may have found a flaw.
          - Ask for the reason. Match your response to it.
          - The change curve shows shock, resistance, exploring and acceptance. It came from writing about dying and grief.
          - There is little evidence for fixed stages. Do not use the curve to dismiss an objection.
        anotherWay: Think of a train that stops between stations. Silence makes passengers angry, and a false "two minutes" makes them angrier. What helps is a driver who says what has happened, what is not yet known and when the next update will come.
      - type: diagram
        diagram:
          kind: comparison
          title: Match the response to the reason
          columns:
            - heading: '"It is not needed"'
              tone: neutral
              points:
                - Show the evidence
            - heading: '"I cannot do it"'
              tone: cool
              points:
                - Give training and practice
            - heading: '"I will lose something"'
              tone: caution
              points:
                - Admit the loss
                - Reduce it if you can
            - heading: '"It has a flaw"'
              tone: good
              points:
                - Check it
                - Change the plan if needed
        caption: The same complaint can have four different causes, so ask first.
      - type: example
        heading: Paper to tablets
        situation: Carers at a Fife home must record notes on tablets from June. Morag objects. Her leader, Daniel, asks what worries her.
        steps:
          - He expects her to need training. In fact she says that there is no signal on the top floor.
          - He tests it and finds that she is right.
          - He reports it, and tells the team, "I do not know the fix yet. I will update you on Friday."
        result: The signal is fixed before June. Morag's objection prevented lost care records.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Say why, what is decided and what is open.
          - Find the reason for resistance before you respond.
          - The change curve is not a timetable.
  - id: make-it-last
    title: Make the change last
    askedAs: old ways, Lewin
    blocks:
      - type: explanation
        heading: Prepare, move, settle
        text: |-
          A model credited to Kurt Lewin has three steps: **unfreeze** (show the need), **change** (train and support) and **refreeze** (make it normal). Real workplaces rarely stay still, so treat it as a simple checklist.

          His **force field analysis** lists **driving forces**, which push for a change, and **restraining forces**, which hold it back. Removing a barrier often works better than pushing harder.

          Expect work to slow while people learn, and allow for that in targets. To make the change last, update instructions and induction, remove the old method when it is safe, and check that targets reward the new way. Measure real use, not attendance at training.
        plain:
          - Lewin's steps are unfreeze (show the need), change (train and support) and refreeze (make it normal).
          - Real workplaces keep changing, so use the steps only as a checklist.
          - Driving forces push for a change. Restraining forces hold it back.
          - Removing a barrier often works better than pushing harder.
          - Work may slow while people learn. Allow for that in targets.
          - Update instructions and induction. Remove the old method when it is safe. Make targets reward the new way.
          - Measure real use, not attendance at training.
        anotherWay: If a car will not move, you can press the accelerator harder, or you can release the handbrake. More pressure makes heat and noise. Releasing the brake lets the car move with the power that it already has. Look for the handbrake first.
      - type: diagram
        diagram:
          kind: comparison
          title: Forces on a new stock app
          columns:
            - heading: Driving
              tone: good
              points:
                - Fewer lost items
                - Faster orders
                - Manager's support
            - heading: Restraining
              tone: caution
              points:
                - Slow login
                - No time to practise
                - Too few devices
        caption: Choose one restraining force that you can remove this week.
      - type: example
        heading: Back to the old book
        situation: A month after a Bradford depot adopts a stock app, half the team still uses the paper book. Their leader is Yasmin.
        steps:
          - She asks why. They like the app, but logging in takes two minutes each time.
          - She gets badge login set up, and checks that the app is reliable.
          - She removes the book and adds the app to the induction for new staff.
        result: Six weeks later, the records show that nearly every item goes through the app.
      - type: task
        heading: Draw a force field
        instruction: Choose a habit that you want to change. List three driving forces and three restraining forces. Pick one barrier to remove.
        lookFor:
          - Your forces are specific.
          - Your action reduces a barrier.
          - You know how you will check in a month.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Show the need, support the move, then make it normal.
          - Remove barriers before you push harder.
          - Measure whether the new way is really used.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What is a known limit of the change curve?
    options:
      - text: It was based on studies of senior managers
        feedback: It was adapted from writing about dying and grief.
      - text: It leaves out people's feelings
        feedback: It is mainly about feelings.
      - text: It fits changes in technology but not other changes
        feedback: It is used for many kinds of change.
      - text: It shows stages that many people do not follow
        right: true
    explanation: There is little evidence that people pass through fixed stages.
    hints:
      - Recall where it came from.
      - Think about how much people differ.
      - It shows one path, but there are many.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each comment about a new system to the response that fits.
    pairs:
      - left: '"The old one works well enough"'
        right: Show why the change is needed
      - left: '"I will never learn to use it"'
        right: Give training and practice
      - left: '"I will miss working with Jan"'
        right: Admit the loss and try to reduce it
      - left: '"It cannot print our labels"'
        right: Test it and report any flaw
    explanation: Each comment shows a different reason for resistance, so each needs a different response.
    hints:
      - Name the reason behind each comment.
      - Look for need, skill, loss and flaw.
      - Doubt about learning calls for practice.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Staff ask whether a merger will cost jobs. Their leader does not know, and will hear more on Thursday. What should she say?
    options:
      - text: '"Please do not worry. Your jobs are all safe."'
        feedback: This is comforting, but she cannot promise it.
      - text: '"I do not know. I will update you on Friday."'
        right: true
      - text: '"I expect so. It is best to prepare for the worst."'
        feedback: This presents a guess as if it were knowledge.
      - text: '"Let us stay positive and focus on today''s work."'
        feedback: This avoids the question, so rumours will answer it.
    explanation: Admit what you do not know, and say when you will give an update.
    hints:
      - What does she really know?
      - Rule out promises, guesses and avoidance.
      - Look for honesty with a date.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A cook says that the new menu needs more oven space than the kitchen has. A manager replies, "He is just in the resistance stage." What should the team leader do?
    options:
      - text: Ask him kindly how the change makes him feel
        feedback: He has raised a practical point, which needs a practical check.
      - text: Check the oven space against the menu
        right: true
      - text: Give him time to reach acceptance
        feedback: Time will not create more oven space.
        misconception: just-a-phase
      - text: Explain the benefits of the menu again
        feedback: Benefits do not answer his point.
    explanation: An objection may reveal a real flaw. The curve should never be used to dismiss it.
    hints:
      - What kind of objection is this?
      - Ask whether it could be tested.
      - He may simply be right.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these actions in the order of Lewin's three steps.
    items:
      - Show why the old way must change
      - Train people as they try the new way
      - Make the new way the normal routine
    explanation: The steps are unfreeze, change and refreeze.
    hints:
      - Think of reshaping a block of ice.
      - People need a reason before they need training.
      - Making it normal comes last.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: In force field analysis, what is a restraining force?
    options:
      - text: Anything that makes the change necessary
        feedback: That is a driving force.
      - text: A rule that stops people from objecting
        feedback: The analysis does not try to silence objections.
      - text: Anything that holds the change back
        right: true
      - text: A penalty for keeping to the old method
        feedback: A penalty pushes for the change, so it is a driving force.
    explanation: Restraining forces are barriers. Driving forces push for the change.
    hints:
      - There are two opposite kinds of force.
      - Think about what "restrain" means.
      - It works like a brake.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which actions help a new checklist to last? Choose all that apply.
    options:
      - text: Removing the old forms once it works
        right: true
      - text: Adding it to the induction for new staff
        right: true
      - text: Keeping the old forms for those who prefer them
        feedback: Two methods make it easy to return to the old one.
      - text: Ending all checks once everyone is trained
        feedback: Training does not show that it is being used.
        misconception: announced-is-done
    explanation: A change lasts when it is built into routines and the old method is withdrawn.
    hints:
      - Think about six months from now.
      - Ask whether each action makes the new way normal.
      - New staff should learn it, and the old way should go.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Nurses agree that a new hoist is safer, but rarely use it. It is stored two floors away. What is most likely to increase its use?
    options:
      - text: Explaining its safety benefits again
        feedback: They already agree that it is safer.
      - text: Repeating the training for everyone
        feedback: Nothing suggests that they lack skill.
      - text: Praising those who go and fetch it
        feedback: This pushes harder and leaves the barrier in place.
      - text: Finding it a storage place on their ward
        right: true
    explanation: Removing a restraining force often works better than adding pressure.
    hints:
      - They are already persuaded.
      - Find the restraining force.
      - The problem is distance.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: In the first week with new tills, service is a little slower, but it improves each day. The tills work properly. What should the leader do?
    options:
      - text: Stop measuring the speed of service from now on
        feedback: The leader needs to know whether it recovers.
      - text: Bring the old tills back to reduce the team's stress
        feedback: A short slowdown is normal, and it is already improving.
      - text: Hold staff to the full speed target from today
        feedback: This punishes people for learning.
      - text: Ease the speed target briefly and keep checking
        right: true
    explanation: Work often slows while people learn. Allow for it, and check that it recovers.
    hints:
      - Is this slowdown a surprise?
      - Look at the direction of the figures.
      - People need a little time, and the leader still needs evidence.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: A team is moving to tablets. Sort the forces.
    groups:
      Driving: [Paper forms get lost, Customers want faster replies]
      Restraining: [The signal is weak, Staff fear making errors]
    explanation: Driving forces push for the change.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: z2
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each of Lewin's steps to an action.
    pairs:
      - Unfreeze: Show the cost of the old way
      - Change: Train and support people
      - Refreeze: Put the new way into induction
    explanation: Show the need, make the move and make it normal.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in the announcement of a change? Choose all that apply.
    options:
      - Why it is needed
      - When you will update them
      - What people can still influence
      - A promise that no job will ever change: Never promise what you cannot control.
    explanation: Be clear and honest.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A driver says that the new route crosses a bridge too low for the lorry. What do you do?
    options:
      - Give him time to move along the change curve: just-a-phase
      - Explain the benefits of the change again: He has found a possible flaw.
      - Send another driver: The bridge is the same height.
      - Check the bridge before the route is used
    explanation: Resistance can be useful information.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: While people learn, expect work to [slow down|speed up|stay level]. It often helps most to [remove a barrier|push harder|raise targets].
    explanation: Allow for learning time.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which fact shows that this change has not lasted?
    text: Everyone attended the training. The posters are still up. [Most orders are still written on the old pads.] The manager says that she likes the new system very much.
    misconception: announced-is-done
    explanation: Real use is the test.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In Lewin's model, what does "refreeze" mean?
    options:
      - text: Pausing the change for a time
        feedback: It is the last step, not a pause.
      - text: Going back to the old way
        feedback: Refreezing fixes the new way in place.
      - text: Showing why change is needed
        feedback: That is unfreezing.
      - text: Making the new way normal
        right: true
    explanation: Refreezing builds the change into everyday routines.
    hints:
      - It is the last of three steps.
      - Think of water setting in a new shape.
      - The change becomes a habit.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Glen agrees that online booking is needed, but fears that he will make mistakes with it. Which response fits?
    options:
      - text: Show him more evidence of the need
        feedback: He already accepts the need.
      - text: Give him practice on a test system
        right: true
      - text: Promise him that nothing will go wrong
        feedback: Nobody can promise that.
      - text: Let him keep using the paper diary
        feedback: This avoids the change and builds no skill.
    explanation: He doubts his skill, so he needs training and practice.
    hints:
      - Find his reason.
      - Is it need, skill, loss or flaw?
      - He wants to feel able.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which is the best evidence that a new handover form has been adopted?
    options:
      - text: It is filled in on most shifts months later
        right: true
      - text: The whole team said that they liked its design
        feedback: Liking a form is not the same as using it.
      - text: Nobody objected when it was first announced
        feedback: Silence does not show use.
      - text: Everyone came to the training session for it
        feedback: Attendance does not show use.
    explanation: Measure real use over time.
    hints:
      - Think about what "adopted" means.
      - Separate what people say from what they do.
      - Look for lasting behaviour.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Advisers are trained to give fuller advice, and they support the idea. Their bonus still depends on short calls. They soon return to the old way. What should change?
    options:
      - text: The measure that earns the bonus
        right: true
      - text: The people who are chosen for the team
        feedback: New people would face the same bonus.
      - text: The way that the need was explained
        feedback: They already support the idea.
      - text: The length of the training course
        feedback: They know how, but they are paid to do otherwise.
    explanation: A change will not last while targets reward the old way.
    hints:
      - They are willing and able.
      - Look for the restraining force.
      - Think about what they are paid for.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each reason for resisting to a response.
    pairs:
      - '"I do not see why."': Show the evidence
      - '"I will never learn it."': Give practice and support
      - '"It cannot handle refunds."': Test it and fix the flaw
      - '"I will lose my regular customers."': Talk about the loss
    explanation: Match the response to the reason.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: What helps a change to last? Choose all that apply.
    options:
      - Updating the instructions
      - Removing the old method when it is safe
      - Counting who came to training: announced-is-done
      - Making targets reward the new way
      - Ignoring objections: just-a-phase
    explanation: Make the new way the normal way.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
  - id: s7
    type: tap
    difficulty: 3
    prompt: The directors have not yet decided about jobs. Which sentence should the leader leave out?
    text: The two sites will merge in June. I do not know yet about roles. [I promise that nobody will lose their job.] I will update you on Friday.
    explanation: She cannot control that decision.
    hints:
      - Ask why this person is holding back.
      - Think about what makes the new way easy or hard.
      - Be honest, remove barriers and check real use.
