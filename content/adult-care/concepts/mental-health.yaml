label: Support mental health
summary: Recognise common mental health conditions, act on talk of suicide and look after your own wellbeing at work.
related: [person-centred, communication, dementia, role]
builds: [mental-health-support, crisis-support]
glossary:
  - word: Depression
    meaning: Low mood or loss of interest that lasts for weeks.
  - word: Anxiety
    meaning: Worry or fear that is hard to control.
  - word: Psychosis
    meaning: Hearing, seeing or believing things that others do not.
  - word: Trigger
    meaning: Something that causes stress or distress.
misconceptions:
  - id: plant-idea
    name: Asking about suicide gives them the idea
    repair: Asking directly does not increase the risk. It lets the person talk, and get help.
  - id: cope-alone
    name: Stress is mine to cope with
    repair: Stress makes mistakes more likely. Your employer must assess it, so tell your manager.
lessons:
  - id: noticing
    title: Noticing and responding
    askedAs: low, depressed, hears voices, seems down, seems low
    blocks:
      - type: explanation
        heading: Listen, then pass it on
        text: |-
          Mental health conditions are common at every age, and they can be treated.

          - **Depression** is low mood or loss of interest that lasts for weeks. Offer small steps. Do not tell the person to cheer up.
          - **Anxiety** is worry or fear that is hard to control. Stay calm and explain what will happen.
          - **Psychosis** can mean hearing, seeing or believing things that others do not. Acknowledge the feeling, without agreeing or arguing.

          Record changes and report them. Do not diagnose.

          Take all talk of **suicide** seriously. Asking directly does not increase the risk. Stay with the person and tell your senior at once. For immediate danger, call 999.
        plain:
          - Mental health conditions are common at every age. They can be treated.
          - Depression is low mood or loss of interest for weeks. Offer small steps. Do not say cheer up.
          - Anxiety is worry that is hard to control. Stay calm and explain what will happen.
          - Psychosis can mean hearing, seeing or believing things that others do not. Name the feeling. Do not agree or argue.
          - Record and report changes. Do not diagnose.
          - Take talk of suicide seriously. Asking directly does not increase the risk.
          - Stay with the person and tell your senior at once. Call 999 for immediate danger.
        anotherWay: You would not tell a person with a broken leg to try harder. You would not set the bone yourself either. You would believe them, stay with them and get qualified help. Your role with mental distress is the same.
      - type: diagram
        diagram:
          kind: comparison
          title: How quickly to act
          columns:
            - heading: Report today
              tone: cool
              points: [Lasting low mood, Growing worry]
            - heading: Report now
              tone: caution
              points: [Talk of suicide]
            - heading: Call 999
              tone: danger
              points: [An overdose, Immediate danger]
        caption: If this topic affects you, Samaritans are free to call on 116 123, at any time.
      - type: example
        heading: “Better off without me”
        situation: Mr Rees lives alone in Shrewsbury. His wife died in spring. He tells his care worker, Dina, that everyone would be better off without him.
        steps:
          - Dina sits down and asks, “Are you thinking about suicide?”
          - He says that he sometimes is. She listens and thanks him for telling her.
          - She explains that she must get help, and phones her senior from his home.
          - She stays until a plan is agreed, then records his words.
        result: Mr Rees is assessed that day. The office covers Dina's next visit.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Notice, listen and report. Do not diagnose.
          - Acknowledge a feeling without agreeing or arguing.
          - Talk of suicide needs action at once.
  - id: your-wellbeing
    title: Looking after yourself
    askedAs: burnout, upset after a shift, cope
    blocks:
      - type: explanation
        heading: Your wellbeing is part of safe care
        text: |-
          Care work can bring time pressure, conflict and grief. **Stress** may show in your body, your feelings or your behaviour. It makes mistakes more likely, so it is a safety matter.

          Notice your early signs, then find the **trigger**, meaning what causes them. Take your breaks. Raise a lasting problem with your manager, because employers must assess the risk from work stress.

          If you feel too angry to stay calm, make sure that the person is safe and ask a colleague to take over.

          Grief after a death is normal. Use supervision, staff support or your GP. You can tell friends how you feel, but keep people's details private.
        plain:
          - Care work can be stressful. Stress shows in your body, feelings or behaviour.
          - Stress makes mistakes more likely.
          - Notice your early signs. Find what causes them. Take your breaks.
          - Tell your manager about a lasting problem. Employers must assess work stress.
          - If you feel too angry to stay calm, make the person safe. Ask a colleague to take over.
          - Grief is normal. Use supervision, staff support or your GP.
          - Tell friends how you feel, but do not share people's details.
        anotherWay: On a plane, you are told to fit your own oxygen mask before helping others. This is not selfish. A helper who cannot breathe cannot help. Breaks and support keep you able to care.
      - type: diagram
        diagram:
          kind: steps
          title: Dealing with stress
          cycle: true
          steps:
            - label: Notice your signs
            - label: Find the trigger
            - label: Agree a change
            - label: Check that it helped
        caption: Rest eases the signs. A change to the trigger stops them returning.
      - type: example
        heading: No time to travel
        situation: Marcus works in home care in Northampton. He has headaches and is becoming impatient with people.
        steps:
          - He notices that it is worst on Tuesdays.
          - His Tuesday rota has no travel time between four visits.
          - He shows his manager the times, and they change the route.
          - Two weeks later, they check how it is going.
        result: His headaches ease, and people get their full visits.
      - type: task
        heading: Know your early signs
        opener: true
        instruction: Think of a recent busy week. Name one early sign of stress in yourself, one trigger and one source of support. You do not need to share this.
        lookFor:
          - Your sign is something that you could notice early.
          - Your trigger is a situation, not a fault in you.
          - You name a real person or service.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Stress is a safety matter.
          - Deal with the trigger as well as the signs.
          - Share your feelings, but not people's details.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each condition to a common sign.
    pairs:
      - left: Depression
        right: Weeks of low mood
      - left: Anxiety
        right: Worry that is hard to control
      - left: Psychosis
        right: Hearing voices that others do not
    explanation: Knowing the signs helps you to report them. A health professional makes the diagnosis.
    hints:
      - Start with the word you know best.
      - Sort the signs into mood, fear and the senses.
      - Psychosis changes what seems real.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Which statement about talk of suicide is correct?
    options:
      - text: Asking about it gives people the idea
        feedback: Asking does not increase the risk. It can bring relief.
      - text: Asking about it directly is safe
        right: true
      - text: People who mention it do not act
        feedback: Some do. Always take it seriously.
      - text: It is normal in very old age
        feedback: It needs action at any age.
    explanation: A direct question lets the person speak, so that you can get help.
    hints:
      - Three of these are dangerous myths.
      - Recall what Dina did with Mr Rees.
      - A clear question does no harm.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Colin has psychosis. He is frightened by a voice and asks if you can hear it. Which reply follows good practice?
    options:
      - text: “Yes, I hear it too. I will protect you from it.”
        feedback: Agreeing is untrue and can strengthen the fear.
      - text: “There is no voice. You are imagining it.”
        feedback: Arguing dismisses something that is real to him.
      - text: “Let us forget that and have some tea.”
        feedback: This ignores his question and his fear.
      - text: “I do not hear it, but it sounds frightening.”
        right: true
    explanation: Be honest about your own experience, and acknowledge his feeling.
    hints:
      - The fear is real.
      - Look for a reply that neither agrees nor argues.
      - It should be honest and name his feeling.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: At the end of a home visit, Mrs Orr says that she has been thinking of ending her life. You are due at your next visit. What should you do?
    options:
      - text: Stay and phone your senior now
        right: true
      - text: Promise to come back after your last visit
        feedback: She would be alone, with no help arranged.
      - text: Remind her how much her family loves her
        feedback: This may add guilt, and it brings no help.
      - text: Write it clearly for the evening worker
        feedback: A note may not be read for hours.
    explanation: Talk of suicide needs action at once. The office can arrange cover for your next visit.
    hints:
      - Decide how urgent this is.
      - Ask which option brings qualified help soonest.
      - She should not be left before a plan is agreed.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps for dealing with work stress in order.
    items:
      - Notice your signs of stress
      - Find what triggers them
      - Agree a change with your manager
      - Check whether the change helped
    explanation: The signs lead you to the trigger. You can then change it and check the result.
    hints:
      - You cannot solve a problem that you have not seen.
      - Find the cause before the solution.
      - Noticing is first, and checking is last.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: A resident whom Bea supported has died. Bea feels very sad. Which are suitable ways to get support? Choose all that apply.
    options:
      - text: Talking about it in supervision
        right: true
      - text: Posting the story of his last days online
        feedback: His details remain confidential after his death.
      - text: Telling a friend that she had a sad week
        right: true
      - text: Asking another resident to comfort her
        feedback: This crosses a boundary. Residents are not there to support staff.
    explanation: Bea can share her own feelings. She must keep his details private and keep her boundaries.
    hints:
      - Grief is normal, and support is right.
      - Check each option for confidentiality and boundaries.
      - Her feelings are hers to share. His story is not.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Late in a hard shift, you feel that you are about to shout at a resident. What should you do?
    options:
      - text: Hide the feeling and finish the task
        feedback: You may lose control or become rough.
      - text: Walk out at once, whatever he is doing
        feedback: He could be left in danger.
      - text: Make him safe and ask a colleague to take over
        right: true
      - text: Tell him honestly how stressed he makes you
        feedback: This makes him responsible for your feelings.
    explanation: His safety comes first. Handing over is then the professional action.
    hints:
      - Two people need protecting.
      - Look for a way to step back that leaves no danger.
      - Someone else can take over.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Lucy has missed her breaks for a month to cover a staff shortage. She sleeps badly and has made two recording errors. Which action deals with the trigger?
    options:
      - text: Using a relaxation app at bedtime
        feedback: This may ease a sign, but the cause remains.
      - text: Raising the workload with her manager
        right: true
      - text: Staying late to check all of her records
        feedback: This adds to the workload.
      - text: Booking a restful weekend away
        feedback: She would return to the same problem.
    explanation: The trigger is the workload. Her employer has a duty to assess that risk.
    hints:
      - Separate the signs from the cause.
      - Ask which action could change her shifts.
      - She cannot solve a staff shortage alone.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A colleague is so exhausted that he nearly gave a resident the wrong meal twice. He says that his stress is a private matter. Why is he mistaken?
    options:
      - text: Stress shows that he is unsuited to care
        feedback: Any worker can become stressed.
      - text: Colleagues may know all about his health
        feedback: His health details are still private.
      - text: Families must be told about staff stress
        feedback: His manager needs to know. Families do not.
      - text: It is now affecting other people's safety
        right: true
    explanation: Stress that causes near misses is a safety matter. His manager needs to know, so that he can be supported.
    hints:
      - Look at what nearly happened.
      - Ask who else could be affected.
      - A wrong meal could harm a resident.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 2
    prompt: How urgent is each?
    groups:
      Report today: [Low mood for three weeks, Growing worry]
      Stay, and report now: [Talk of suicide]
      Call 999: [An overdose, Immediate danger]
    explanation: The risk to life decides the speed.
    hints:
      - Is life at risk now?
      - Talk of suicide cannot wait.
      - Two need an ambulance.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man says, “Everyone would be better off without me.” What do you do?
    options:
      - Avoid the word, in case it gives him ideas: plant-idea
      - Ask if he is thinking of suicide
      - Tell him to cheer up: That dismisses him.
      - Leave him to rest until tomorrow: Stay, and get help now.
    explanation: Ask directly, stay with him and tell your senior at once.
    hints:
      - What might he mean?
      - Is asking harmful?
      - Be direct.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: A woman hears frightening voices. Which reply is best?
    text: "[That sounds frightening, and I am here with you.] There is nobody there, so stop it. I can hear them too."
    explanation: Acknowledge the feeling, without agreeing or arguing.
    hints:
      - Do not argue.
      - Do not pretend.
      - Name the feeling.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Low mood that lasts for weeks may be [depression|psychosis|ageing]. Your job is to [report|diagnose|treat] it.
    explanation: Notice it, and pass it on.
    hints:
      - It is common and treatable.
      - You are not a doctor.
      - Tell someone.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Your rota has left you exhausted for weeks. What do you do?
    options:
      - Keep quiet and try even harder: cope-alone
      - Skip your breaks to catch up: That makes it worse.
      - Raise it with your manager
      - Shorten visits: That harms people's care.
    explanation: A lasting cause needs a change at work.
    hints:
      - What is the trigger?
      - Who can change it?
      - It is a safety matter.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Where can you get support with stress?
    options:
      - Staff support
      - Posting residents' details online: Keep people's details private.
      - Supervision
      - Your GP
    explanation: Use support that keeps confidences.
    hints:
      - Think at work.
      - Think of health.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A person's mood has changed for several weeks. What is the care worker's role?
    options:
      - text: To listen, record and report
        right: true
      - text: To work out the diagnosis
        feedback: A health professional diagnoses.
      - text: To give regular counselling
        feedback: Counselling needs its own qualification.
      - text: To suggest a suitable medicine
        feedback: Only a prescriber can advise on this.
    explanation: You notice and pass on changes, so that the person can get qualified help.
    hints:
      - Think about the limits of your role.
      - Remove the jobs that need another profession.
      - You gather facts and pass them on.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Glen is being treated for depression. He says that everything feels too hard today. Which response is most likely to help?
    options:
      - text: “Cheer up. It is a beautiful morning.”
        feedback: He cannot choose to stop being depressed.
      - text: “You have so much to be thankful for.”
        feedback: This can add guilt.
      - text: “Shall we start with a wash?”
        right: true
      - text: “I have planned a full day out.”
        feedback: A large demand can feel impossible.
    explanation: One small step is easier to manage, and the choice stays with him.
    hints:
      - Depression reduces energy.
      - Compare the size of what each response asks.
      - Offer a small step.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Noor is stressed at work. Which of these is a trigger, not a sign?
    options:
      - text: She has frequent headaches
        feedback: This is a sign in her body.
      - text: Her shifts change without notice
        right: true
      - text: She is impatient with her colleagues
        feedback: This is a sign in her behaviour.
      - text: Her mood is low in the evening
        feedback: This is a sign in her feelings.
    explanation: A trigger is the situation that causes stress. Signs are its effects on you.
    hints:
      - Think about cause and effect.
      - Signs appear in the body, feelings or behaviour.
      - Look for something outside Noor.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: On a home visit, Mr Vine says that he swallowed a whole packet of tablets an hour ago. He seems well and wants only to talk. What should you do first?
    options:
      - text: Listen for as long as he needs
        feedback: Listen while help is coming. The call cannot wait.
      - text: Book an urgent GP appointment
        feedback: An overdose needs emergency care.
      - text: Watch him for signs of illness
        feedback: Serious harm can begin before any signs.
      - text: Call 999 and stay with him
        right: true
    explanation: An overdose is an emergency, even when the person seems well.
    hints:
      - He has already acted.
      - Decide which level of urgency this is.
      - His life may be in immediate danger.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: A woman talks about ending her life. What do you do?
    options:
      - Take it seriously
      - Change the subject: plant-idea
      - Stay with her
      - Tell your senior at once
      - Only write it in the notes: Someone must act now.
    explanation: Stay, and get help straight away.
    hints:
      - It cannot wait.
      - Do not leave her.
      - Three are right.
  - id: s6
    type: sort
    difficulty: 1
    prompt: True or false?
    groups:
      'True':
        - Mental health conditions can be treated
        - Stress makes mistakes more likely
        - Grief after a death is normal
      'False': [Depression is part of ageing, Asking about suicide raises the risk]
    explanation: These conditions are common, and help works.
    hints:
      - Age is not a cause to accept.
      - Asking is safe.
      - Three are true.
  - id: s7
    type: order
    difficulty: 2
    prompt: You feel too angry to stay calm during care. Put the steps in order.
    items:
      - Make sure that the person is safe
      - Ask a colleague to take over
      - Take time to calm down
      - Discuss the trigger in supervision
    explanation: Safety comes first. Then deal with the cause.
    hints:
      - Start with the person.
      - Hand over before leaving.
      - Reflect last.
  - id: s8
    type: tap
    difficulty: 3
    prompt: Which two replies are unhelpful?
    text: "[Cheer up, as others have it worse.] [You are imagining it, so do not be silly.] Shall we try a short walk? I will explain what happens next."
    explanation: Both dismiss the person's feelings.
    hints:
      - Imagine hearing each.
      - Look for dismissal.
      - Small steps help.
