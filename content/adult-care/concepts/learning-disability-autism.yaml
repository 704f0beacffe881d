label: Support neurodivergent adults
summary: Understand learning disability and autism, make reasonable adjustments and take changes in health seriously.
related: [communication, dignity, consent, dementia]
builds: [disability-support, adapt-communication]
glossary:
  - word: Learning disability
    meaning: A lifelong difficulty with understanding complex information and learning everyday skills.
  - word: Diagnostic overshadowing
    meaning: Blaming a new symptom on a person's disability.
  - word: Stimming
    meaning: Repeated movement that can be calming.
  - word: Easy read
    meaning: Short sentences with pictures.
misconceptions:
  - id: overshadow
    name: It is just part of their disability
    repair: A change may be pain or illness. Report it, and ask for a health check.
  - id: on-purpose
    name: A meltdown is bad behaviour
    repair: A meltdown or shutdown comes from overload, and is not a choice. Reduce noise, say less and allow time.
lessons:
  - id: learning-disability
    title: Learning disability and fair health care
    askedAs: learning difficulty, hospital passport
    blocks:
      - type: explanation
        heading: See the person and the symptom
        text: |-
          A **learning disability** starts before adulthood and is lifelong. It makes it harder to understand complex information and learn everyday skills. It is not a mental illness. It also differs from dyslexia, which does not affect general intelligence.

          Useful adjustments include longer appointments and **easy read**, which pairs short sentences with pictures. A **health passport** tells hospital staff how to support the person. Speak to the person, not only to their supporter.

          On average, people with a learning disability die younger, often from avoidable causes. One reason is **diagnostic overshadowing**, when a new symptom is blamed on the disability. Always report a change and ask for a health check.
        plain:
          - A learning disability starts before adulthood and is lifelong.
          - It makes complex information and everyday skills harder to learn. It is not a mental illness or dyslexia.
          - Longer appointments help. Easy read uses short sentences and pictures.
          - A health passport tells hospital staff how to give support. Speak directly to the person.
          - On average, people with a learning disability die younger. Many of the causes are avoidable.
          - Diagnostic overshadowing means blaming a new symptom on the disability.
          - Report any change and ask for a health check.
        anotherWay: If your friend stopped eating and held her jaw, you would think of toothache. You would not say that it was just her personality. Ask what you would suspect in anyone else, and make sure that the same thing is checked.
      - type: diagram
        diagram:
          kind: steps
          title: Supporting a health appointment
          steps:
            - label: Book with adjustments
              detail: Ask for extra time.
            - label: Prepare together
              detail: Use easy read.
            - label: Let them speak first
            - label: Go over it afterwards
        caption: You support the conversation. It is still the person's appointment.
      - type: example
        heading: “It is just his behaviour”
        situation: Darren has a learning disability and lives in Sunderland. He has begun to hit the side of his head. A colleague says that people like Darren do that.
        steps:
          - His support worker, Mei, checks the notes. It began four days ago.
          - She reports the change and helps him to book a longer GP appointment.
          - She brings a picture of the body. Darren points to the ear.
        result: The GP treats an ear infection. Darren stops hitting his head.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A learning disability is lifelong. It is not an illness.
          - Adjust the information, and speak to the person.
          - Never assume that a new symptom is part of the disability.
  - id: autism
    title: Supporting autistic adults
    askedAs: meltdown, rocking, noise, routine
    blocks:
      - type: explanation
        heading: Change the setting, not the person
        text: |-
          **Autism** is a lifelong difference in how a person communicates and experiences the world. It is not an illness or a learning disability, although some people have both autism and a learning disability. Ask each person what helps.

          Many autistic people prefer **exact words** and **notice of changes**. Sound, light or touch may be painful. Do not demand eye contact. Repeated movement, called **stimming**, can be calming. Do not stop it if it is harmless.

          Overload can cause a **meltdown**, a loss of control, or a **shutdown**, when the person withdraws. Neither is a choice. Keep them safe, reduce noise, say less and allow time.
        plain:
          - Autism is a lifelong difference in communication and experience.
          - It is not an illness or a learning disability. Some autistic people also have a learning disability.
          - Ask each person what helps. Many prefer exact words and notice of changes.
          - Sound, light or touch may hurt. Do not demand eye contact.
          - Stimming is repeated movement that can be calming. Do not stop harmless stimming.
          - Overload can cause a meltdown or a shutdown. Neither is a choice.
          - Keep the person safe. Reduce noise, say less and allow time.
        anotherWay: Imagine filling in a form while an alarm rings and a torch shines in your eyes. Then someone asks you several friendly questions. Their kindness is one more thing to process. What you need is for someone to turn off the alarm.
      - type: diagram
        diagram:
          kind: barModel
          title: How demands add up for Leah
          bars:
            - label: What she can manage
              parts:
                - size: 7
                  label: Her limit
            - label: A busy shop
              parts:
                - size: 3
                  label: Task
                  tone: cool
                - size: 3
                  label: Noise
                  tone: caution
                - size: 3
                  label: Change
                  tone: danger
            - label: A planned, quiet visit
              parts:
                - size: 3
                  label: Task
                  tone: cool
                - size: 2
                  label: Noise
                  tone: good
        caption: This is a picture of an idea, not a measurement. Small demands can add up to overload.
      - type: example
        heading: The supermarket
        situation: Leah is autistic and lives in Brighton. The supermarket is noisy, and the shelves have been moved. She covers her ears and stops speaking.
        steps:
          - Her support worker, Owen, recognises a shutdown.
          - He asks no questions. He shows the exit card that they agreed to use.
          - They sit somewhere quiet. Leah rocks, and Owen waits.
          - The next day, he asks what would help in future.
        result: Leah chooses to shop in the quiet hour, wearing headphones.
      - type: task
        heading: Say exactly what you mean
        instruction: Rewrite this in exact words. “We might go out somewhere a bit later.”
        lookFor:
          - You name the place and the time.
          - You say how long it will take.
          - If something is uncertain, you say when you will know.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Every autistic person is different, so ask.
          - Use exact words and give notice of changes.
          - In overload, reduce demands and allow time.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which statement describes a learning disability?
    options:
      - text: It is a mental illness that can be treated
        feedback: It is not an illness.
      - text: It is another name for dyslexia
        feedback: Dyslexia does not affect general intelligence.
      - text: It begins before adulthood and is lifelong
        right: true
      - text: It means that a person cannot learn new skills
        feedback: People do learn, with time and support.
    explanation: A learning disability is lifelong. It makes learning harder, but not impossible.
    hints:
      - Three of these are common myths.
      - Think about when it starts and how long it lasts.
      - It is present in childhood and does not go away.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - left: Easy read
        right: Short sentences with pictures
      - left: Health passport
        right: A guide to one person for hospital staff
      - left: Diagnostic overshadowing
        right: Blaming a symptom on a disability
    explanation: Easy read and health passports remove barriers. Diagnostic overshadowing leads to missed illness.
    hints:
      - Two are helpful, and one is harmful.
      - Ask who reads each of the helpful ones.
      - A passport travels with one person.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You go to the GP with Tina, who has a learning disability and uses short sentences. The GP asks you, “Where is her pain?” What should you do?
    options:
      - text: Invite the GP to ask Tina, and allow time
        right: true
      - text: Answer for her, so that she feels no pressure
        feedback: This leaves Tina out of her own appointment.
      - text: Leave the room so that she is independent
        feedback: She may want your support. That is her choice.
      - text: Suggest that the GP phones her mother
        feedback: Tina knows best where her pain is.
    explanation: It is Tina's appointment. Help her to speak first, and add detail if she wants you to.
    hints:
      - Whose appointment is it?
      - Support the conversation without taking it over.
      - The question went to the wrong person.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Paul has a learning disability. He has started to wet the bed, which is new. Which comment is an example of diagnostic overshadowing?
    options:
      - text: “He may have an infection, so call the GP.”
        feedback: This looks for a health cause, which is right.
      - text: “His tablets changed, so ask the pharmacist.”
        feedback: This looks for a cause other than his disability.
      - text: “Ask him if anything hurts.”
        feedback: This takes the symptom seriously.
      - text: “Be patient. It is part of his condition.”
        right: true
    explanation: The comment sounds kind, but it blames a new symptom on his disability. A treatable cause could be missed.
    hints:
      - Overshadowing hides something.
      - Ask which comment ends the search for a cause.
      - One comment treats his disability as the explanation.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - left: Stimming
        right: Repeated movement that can calm
      - left: Meltdown
        right: An outward loss of control from overload
      - left: Shutdown
        right: Going quiet and still from overload
    explanation: Stimming often helps a person to cope. Meltdowns and shutdowns happen when demands become too great.
    hints:
      - One of these often helps the person.
      - The other two differ in how visible they are.
      - Think of a computer that shuts down.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Amir is autistic and is having a meltdown in a noisy kitchen. Nobody is in danger. What helps? Choose all that apply.
    options:
      - text: Turning off the radio and the fan
        right: true
      - text: Giving him a hug without warning
        feedback: Unexpected touch can add to the overload.
      - text: Asking several gentle questions
        feedback: Each question is another demand.
      - text: Giving him space and time
        right: true
    explanation: A meltdown comes from overload. Take demands away instead of adding them.
    hints:
      - Recall what causes a meltdown.
      - Ask whether each action adds something or removes something.
      - Touch and talk both need processing.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Ruth is autistic and understands words literally. You need to go out, and you will return between 2:20 and 2:30. What should you say?
    options:
      - text: “I will only be a second.”
        feedback: Taken literally, this is untrue.
      - text: “I will be back by 2:30.”
        right: true
      - text: “I will be back as soon as I possibly can.”
        feedback: This gives her no time to expect.
      - text: “I will see you later, so do not worry.”
        feedback: Later could mean minutes or hours.
    explanation: An exact time that you can keep tells her what to expect.
    hints:
      - Take each sentence at its exact meaning.
      - Look for one that is both true and clear.
      - She should be able to check it on a clock.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Joe is autistic. He flaps his hands while waiting happily in a café. A colleague wants to stop him, so that people will not stare. What is the right response?
    options:
      - text: Hold his hands gently to protect his dignity
        feedback: This restricts a harmless action.
      - text: Praise him whenever his hands are still
        feedback: This pressures him to hide something that helps.
      - text: Let him continue to do it
        right: true
      - text: Take him home before it gets worse
        feedback: He is happy. Stimming does not always show distress.
    explanation: Harmless stimming should not be stopped. Other people's looks are not a reason to change him.
    hints:
      - Who has a problem here?
      - Ask whether the movement causes any harm.
      - Stimming can help him to wait.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Sana is autistic and finds change hard. On Monday you learn that a new worker must cover her Friday visit. What should you do?
    options:
      - text: Tell her now, and ask what would help
        right: true
      - text: Tell her on Friday, to spare her days of worry
        feedback: Unless she has asked for this, it removes her time to prepare.
      - text: Let the new worker explain at the door
        feedback: This makes the change a surprise.
      - text: Cancel the visit to avoid a stranger
        feedback: This is also a change, and she loses her support.
    explanation: Notice gives her time to prepare. She may want a name, a photograph or a short meeting.
    hints:
      - The change cannot be avoided.
      - Think about what makes a change predictable.
      - She needs time to prepare, and a chance to give her view.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: True or false?
    groups:
      'True': [Autism is lifelong, A person can be autistic and have a learning disability]
      'False':
        - Autism is an illness
        - Dyslexia is a learning disability
        - A learning disability is a mental illness
    explanation: These are different things, although they can occur together.
    hints:
      - None is an illness.
      - Dyslexia does not affect general intelligence.
      - Two are true.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A man with a learning disability starts to hit his jaw and refuse food. What do you do?
    options:
      - Accept it as a part of his learning disability: overshadow
      - Remove his pudding: That punishes possible pain.
      - Wait a month: overshadow
      - Report it, and ask for a health check
    explanation: He may have toothache.
    hints:
      - Is it new?
      - What might hurt?
      - Check health first.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence may be hard for a person who prefers exact words?
    text: "[I will be back in a tick.] Lunch is at 12:30. The taxi will come at 2 o'clock. Please put on your coat."
    explanation: It gives no real time.
    hints:
      - Take each literally.
      - Look for an idiom.
      - Which is vague?
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the adjustments.
    text: Short sentences with pictures are called [easy read|small print|shorthand]. A health [passport|ticket|licence] tells hospital staff how to help.
    explanation: Both make health care easier to use.
    hints:
      - It is simple to read.
      - One travels with the person.
      - You also take one abroad.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: In a noisy shop, an autistic woman screams and drops to the floor. What helps?
    options:
      - Less noise, few words and time
      - A firm warning about her behaviour: on-purpose
      - Asking her to look at you: That adds a demand.
      - Many questions: That adds to the overload.
    explanation: She is overloaded. Keep her safe, and reduce the load.
    hints:
      - Is it a choice?
      - What caused it?
      - Take things away.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What helps at a GP appointment?
    options:
      - Preparing with easy read
      - Answering everything for them: It is their appointment.
      - Extra time
      - Letting the person speak first
    explanation: Support the person to take part.
    hints:
      - Whose appointment is it?
      - Think of adjustments.
      - Three help.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which statement about autism is true?
    options:
      - text: It is a kind of learning disability
        feedback: They are different, although a person can have both.
      - text: It usually ends after childhood
        feedback: Autistic children become autistic adults.
      - text: It is a mental illness
        feedback: Autism is not an illness.
      - text: It is a lifelong difference
        right: true
    explanation: Autism is a lifelong difference in communication and in experiencing the world.
    hints:
      - Three of these are myths.
      - Recall what autism is not.
      - A person is autistic at every age.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Kay has a learning disability. She cannot follow a long letter that invites her to a health screening. What should you do?
    options:
      - text: Book it for her without troubling her
        feedback: This removes her decision.
      - text: Go through an easy read version of it with her
        right: true
      - text: Send the letter to her parents to deal with
        feedback: It is her information and her decision.
      - text: Read the same letter aloud more loudly
        feedback: The barrier is complex wording, not hearing.
    explanation: Easy read makes the information usable, so that Kay can decide.
    hints:
      - What is the barrier?
      - Change the information and keep the decision hers.
      - Short sentences and pictures help.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Theo is autistic. He looks at the floor while you talk, and he answers your questions. What should you do?
    options:
      - text: Continue the conversation as it is
        right: true
      - text: Wait for him to look up each time
        feedback: This demands eye contact.
      - text: Crouch down so that your eyes meet
        feedback: Forced eye contact can make listening harder.
      - text: Record that he was not listening
        feedback: His answers show that he was.
    explanation: A person can listen well without eye contact.
    hints:
      - Is the conversation working?
      - Judge by his answers.
      - Eye contact is not needed.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Gail has a learning disability and is usually lively. In hospital she is silent and will not eat. A nurse assumes that this is normal for her. What should you do?
    options:
      - text: Accept it, because the nurse is qualified
        feedback: The nurse does not know how Gail usually is.
      - text: Bring her favourite food to cheer her up
        feedback: This leaves a possible illness unchecked.
      - text: Say it is new and needs a check
        right: true
      - text: Note it for her next yearly review
        feedback: A new symptom needs attention now.
    explanation: You know what is usual for Gail. Saying so can prevent diagnostic overshadowing.
    hints:
      - What do you know that the nurse does not?
      - Think about diagnostic overshadowing.
      - The nurse needs to hear that Gail has changed.
  - id: s5
    type: sort
    difficulty: 2
    prompt: You support an autistic man. Sort these actions.
    groups:
      Do: [Give notice of changes, Ask what helps, Use exact words]
      Do not: [Demand eye contact, Stop harmless rocking, Talk more during a shutdown]
    explanation: Respect his ways, and reduce demands.
    hints:
      - Does it add a demand?
      - Is it harmless?
      - Three are right.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two sentences show poor practice?
    text: Jan has lost weight. [A worker says that it is just her disability.] Another books a long appointment. [The nurse speaks only to the worker.] Jan brings her health passport.
    explanation: Do not blame the disability, and speak to the person.
    hints:
      - Look for overshadowing.
      - Who is ignored?
      - Adjustments are good.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the terms.
    text: Withdrawing because of overload is a [shutdown|meltdown|tantrum]. Calming, repeated movement is [stimming|masking|overshadowing]. A learning disability starts in [childhood|middle age|old age].
    explanation: Knowing the terms helps you to respond well.
    hints:
      - The person goes quiet.
      - It begins with st.
      - It is lifelong.
  - id: s8
    type: chooseSeveral
    difficulty: 2
    prompt: Which are reasonable adjustments?
    options:
      - A quiet place to wait
      - The same letter for everyone: That removes no barrier.
      - A longer appointment
      - An easy read letter
    explanation: An adjustment removes a barrier.
    hints:
      - Something must change.
      - Think time, noise and words.
      - There are three.
