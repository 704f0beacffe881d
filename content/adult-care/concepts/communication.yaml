label: Communicate clearly
summary: Listen well, check understanding and adapt to each person's hearing, sight, speech and language.
related: [person-centred, learning-disability-autism, records, dignity]
builds: [adapt-communication, listen, calm-conflict]
glossary:
  - word: Open question
    meaning: A question that invites a full answer.
  - word: Closed question
    meaning: A question that needs only yes or no.
  - word: Aphasia
    meaning: Difficulty with language, often after a stroke.
  - word: Makaton
    meaning: Signs and symbols that are used with speech, to help people to communicate.
  - word: Empathy
    meaning: Understanding how another person feels, from their point of view.
misconceptions:
  - id: shout
    name: Shouting helps a deaf person
    repair: Shouting distorts speech. Face the person in good light, and reduce the noise.
  - id: nod
    name: A nod means that they understand
    repair: People nod to be polite. Ask them to tell you in their own words.
lessons:
  - id: listening
    title: Listening and checking
    askedAs: body language, what to say, chat
    blocks:
      - type: explanation
        heading: Has the message arrived?
        text: |-
          People communicate with words, tone, face and posture. When words and body language disagree, say what you notice and ask about it.

          An **open question** invites a full answer, such as “How was your night?” A **closed question** needs only yes or no. It helps when someone is tired or breathless. Ask one question, then wait.

          A nod does not prove understanding. Ask the person to tell you **in their own words**. Check your own understanding by summarising what you heard.

          If someone is angry, lower your voice, give them space and keep your exit clear. If you feel unsafe, leave and get help.
        plain:
          - People communicate with words, tone, face and posture.
          - If words and body language disagree, say what you see and ask.
          - An open question invites a full answer.
          - A closed question needs yes or no. It helps a tired or breathless person. Ask one, then wait.
          - A nod does not prove understanding. Ask for their own words. Summarise what you heard.
          - With an angry person, speak quietly, give space and keep your exit clear.
          - If you feel unsafe, leave and get help.
        anotherWay: A phone shows “sent” and “read” as different things. Speaking only sends the message. You know that it has been understood when the other person can explain it back to you.
      - type: diagram
        diagram:
          kind: steps
          title: A listening loop
          cycle: true
          steps:
            - label: Ask one question
            - label: Wait and listen
            - label: Summarise it
            - label: Let them correct you
        caption: Silence gives the person time to think.
      - type: example
        heading: “I am fine”
        situation: Mrs Baptiste, in Croydon, says that she is fine. Her care worker, Joel, sees that she is gripping the chair and frowning.
        steps:
          - Joel sits at her eye level and says, “You are holding the chair tightly.”
          - He asks, “How are you feeling?” Then he waits.
          - She says that her back has hurt since Sunday.
          - He summarises. “So the pain began on Sunday. Is that right?”
        result: Joel reports pain that he would have missed by listening only to her first words.
      - type: task
        heading: Open the question
        instruction: |-
          Turn these closed questions into open ones.

          - Did you like lunch?
          - Are you happy here?
        lookFor:
          - Neither question can be answered with yes or no.
          - Each asks one thing, perhaps starting with what or how.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Notice body language as well as words.
          - Choose open or closed questions to suit the person.
          - Check understanding through their own words.
  - id: barriers
    title: Removing barriers
    askedAs: deaf, hearing aid, cannot speak, blind, other language
    blocks:
      - type: explanation
        heading: Match the help to the barrier
        text: |-
          Check the care plan for how the person communicates.

          - **Hearing loss.** Reduce noise and check hearing aids. Face the person, with light on your face. Do not shout, because it distorts speech.
          - **Sight loss.** Say who you are, what you are doing and when you leave.
          - **Aphasia.** This is difficulty with language, often after a stroke. It does not reduce intelligence. Allow time and offer pictures. Do not finish sentences unless asked.
          - **Another language**, including British Sign Language. Use a professional interpreter for important decisions. Relatives may change or omit things.

          In England, the **Accessible Information Standard** tells publicly funded services to record and meet disabled people's communication needs.
        plain:
          - Check the care plan for how the person communicates.
          - For hearing loss, reduce noise and check hearing aids. Keep your face visible and lit. Do not shout.
          - For sight loss, say who you are, what you are doing and when you leave.
          - Aphasia is difficulty with language, often after a stroke. Intelligence is not reduced.
          - For aphasia, allow time and offer pictures. Do not finish sentences unless asked.
          - For important decisions in another language or sign language, use a professional interpreter. Relatives may change things.
          - In England, the Accessible Information Standard says publicly funded services must record and meet disabled people's communication needs.
        anotherWay: When a video call fails, you first find the fault. Is it the sound, the picture or a delay? More volume will not mend a frozen picture. In the same way, find the person's real barrier before you choose the help.
      - type: diagram
        diagram:
          kind: comparison
          title: Talking with someone who lip-reads
          columns:
            - heading: Helps
              tone: good
              points: [Light on your face, A normal voice, A quiet room]
            - heading: Makes it harder
              tone: caution
              points: [A window behind you, Shouting, Turning away]
        caption: Bright light behind you puts your mouth in shadow.
      - type: example
        heading: Odd answers
        situation: In a Carlisle care home, Mr Todd gives odd answers at breakfast. A colleague thinks that he is confused. Sunita checks for barriers.
        steps:
          - She asks to turn off the radio, then faces him.
          - She finds that his hearing aid has no power.
          - He changes the battery, and she asks her question again.
        result: He answers clearly. If he had still seemed confused, Sunita would have got urgent medical help.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Find the barrier before you choose the help.
          - Difficulty with speech is not difficulty with thinking.
          - Important decisions need a professional interpreter.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an open question?
    options:
      - text: Did you enjoy seeing your son?
        feedback: This can be answered with yes or no.
      - text: What did you do this morning?
        right: true
      - text: Would you like to have a chat?
        feedback: It is friendly, but it needs only yes or no.
      - text: Are you feeling better?
        feedback: This needs only yes or no.
    explanation: An open question invites the person to answer in their own words.
    hints:
      - Think about the length of the answer.
      - Try answering each one with yes.
      - Open questions often start with what or how.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: A visitor is angry and shouting. Which actions help? Choose all that apply.
    options:
      - text: Lower your own voice
        right: true
      - text: Move close and hold his arm
        feedback: Touch can feel like a threat. Give him space.
      - text: Keep your way out clear
        right: true
      - text: Speak louder than he does
        feedback: A raised voice usually increases anger.
    explanation: A quiet voice and space reduce tension. A clear exit keeps you safe.
    hints:
      - Think about calm and about safety.
      - Ask which actions could feel like a threat.
      - Use less volume and more space.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You explain a new call alarm to Mr Iqbal. He smiles and nods. How can you best check that he understands?
    options:
      - text: Ask him whether it is all clear to him
        feedback: People often say yes to be polite.
      - text: Explain it again, slowly and patiently
        feedback: Repeating does not show what he understood.
      - text: Leave him a leaflet about it
        feedback: A leaflet gives information but checks nothing.
      - text: Ask him to tell you how he would call for help
        right: true
    explanation: His own words show what he has understood. A nod or a yes does not.
    hints:
      - A nod is not proof.
      - Look for the option that gives you evidence.
      - He needs to do the explaining.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mrs Lund has a long-term lung condition, and talking tires her. You need to know if she wants another pillow. Which question suits her best?
    options:
      - text: Would you like another pillow?
        right: true
      - text: How can I make you more comfortable?
        feedback: An open question needs a long answer, which tires her.
      - text: A pillow, a drink, or the window open?
        feedback: This asks several things at once.
      - text: How do your pillows feel?
        feedback: This is open, so it needs more breath.
    explanation: One closed question lets her answer with one word or a nod.
    hints:
      - Open questions are not always best.
      - Think about the effort that each answer needs.
      - She should be able to answer yes or no.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to the support that fits it best.
    pairs:
      - left: Hearing loss
        right: Keep light on your face for lip-reading
      - left: Sight loss
        right: Say your name as you come in
      - left: Aphasia
        right: Allow time to find each word
      - left: A different language
        right: Book an interpreter
    explanation: Each kind of support replaces what the barrier takes away.
    hints:
      - Think about what each person is missing.
      - Use a sense or skill that the person still has.
      - Aphasia makes words hard to find.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Mrs Wong speaks Cantonese and little English. A meeting will discuss whether she moves to a care home. Who should interpret?
    options:
      - text: Her son, who knows her wishes best
        feedback: He may change or omit things, and the decision affects him.
      - text: A cook who speaks some Cantonese
        feedback: Some knowledge is not enough for an important decision.
      - text: A professional whom she has never met
        right: true
      - text: A close friend whom she trusts
        feedback: A friend may not be accurate or neutral.
    explanation: Important decisions need a trained, neutral interpreter. Her son or friend can still come to support her.
    hints:
      - This is an important decision.
      - Ask who will pass on every word without changing it.
      - Training and neutrality matter more than closeness.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Mr Owen uses a hearing aid and lip-reads. Which actions help him? Choose all that apply.
    options:
      - text: Asking to turn off the television
        right: true
      - text: Standing with a bright window behind you
        feedback: This puts your mouth in shadow.
      - text: Shouting each word separately
        feedback: Shouting distorts both sound and lip shapes.
      - text: Facing him until you finish speaking
        right: true
    explanation: He needs a quiet room and a clear view of normal speech.
    hints:
      - He uses both his ears and his eyes.
      - Ask how each action changes what he sees or hears.
      - Shadows and shouting both make lips harder to read.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Since her stroke, Dr Mehta has aphasia. She is struggling to tell you which blouse she wants. What should you do?
    options:
      - text: Choose her favourite to save her the struggle
        feedback: She can still choose. Only the words are hard.
      - text: Let her point to a blouse
        right: true
      - text: Repeat the question more loudly
        feedback: Aphasia is not hearing loss.
      - text: Finish her sentence with your best guess
        feedback: Do this only if she asks. Your guess may be wrong.
    explanation: Aphasia affects language, not intelligence. Give her a way to choose without words.
    hints:
      - What does aphasia affect?
      - Look for a way round that barrier that keeps the choice hers.
      - She can answer without speaking.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Mr Vance is blind and hears well. He is upset because he often finds that he is talking to an empty room. What should staff change?
    options:
      - text: Speak more slowly when they are with him
        feedback: He has no difficulty following speech.
      - text: Leave the radio on to keep him company
        feedback: He would still not know who is in the room.
      - text: Tell him each time they are about to go out
        right: true
      - text: Move quietly so that he is not disturbed
        feedback: This makes it harder to know that they have gone.
    explanation: He cannot see people arrive or leave, so staff need to say it.
    hints:
      - What information is he missing?
      - Put into words what a sighted person would see.
      - He needs to know when a conversation has ended.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each question open or closed?
    groups:
      Open:
        - How did you sleep?
        - What would you like to do?
      Closed:
        - Are you cold?
        - Do you want tea?
        - Is it sore?
    explanation: A closed question needs only yes or no.
    hints:
      - Try answering yes.
      - Does it make sense?
      - Three are closed.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A man with hearing loss cannot follow you. What do you try first?
    options:
      - Shout the same words close to his ear: shout
      - Talk to his wife instead: Speak to him.
      - Stand with the bright window behind you: That hides your mouth.
      - Turn off the television and face him
    explanation: Less noise and a clear view of your face help most.
    hints:
      - What competes with your voice?
      - He may read lips.
      - Do not get louder.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake with a blind resident?
    text: Jo says her name as she enters his room. She explains each thing that she is doing. [She slips out while he is talking.] Later she brings his tea.
    explanation: Say when you are leaving.
    hints:
      - What can he not see?
      - Think about the end.
      - He is talking to nobody.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Aphasia affects [language|hearing|sight]. It does not reduce [intelligence|speech|reading].
    explanation: The person knows what they mean, but words are hard.
    hints:
      - It often follows a stroke.
      - Words are the problem.
      - Thinking is not.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You explain a new routine. The woman nods. How do you check that she understood?
    options:
      - Ask her to say it her own way
      - Take her nod as a clear enough yes: nod
      - Ask, “All right?”: nod
      - Repeat it louder: shout
    explanation: Her own words show what she understood.
    hints:
      - What does a nod prove?
      - Avoid yes or no.
      - Let her explain.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A man is angry. What helps?
    options:
      - Giving him space
      - A lower voice
      - Standing over him: That feels threatening.
      - Keeping your exit clear
    explanation: Stay calm and stay safe.
    hints:
      - Reduce the threat.
      - Think of your safety.
      - Three help.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does aphasia affect?
    options:
      - text: Hearing quiet sounds
        feedback: That is hearing loss.
      - text: General intelligence
        feedback: Aphasia does not reduce intelligence.
      - text: Swallowing
        feedback: Difficulty with swallowing is called dysphagia.
      - text: Using language
        right: true
    explanation: Aphasia is difficulty with using or understanding language, often after a stroke.
    hints:
      - It often follows a stroke.
      - Recall why pictures and time help.
      - The person may struggle to find words.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: After a phone call, Alf says that nothing is wrong. His eyes are wet and his hands are shaking. Which reply uses both his words and his body language?
    options:
      - text: “You look upset. How do you feel?”
        right: true
      - text: “I am so glad that everything is all right.”
        feedback: This ignores his body language.
      - text: “Do not worry. It will all be fine.”
        feedback: This reassures him without finding out anything.
      - text: “Your daughter has upset you again, I see.”
        feedback: This guesses the cause.
    explanation: When words and body language disagree, say what you notice and ask.
    hints:
      - His two messages disagree.
      - Recall the two things to do when that happens.
      - Describe what you see, then ask.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Mrs Roy gives you a long account of how she wants her shopping done. How can you best check that you have understood?
    options:
      - text: Nod and smile while she is speaking
        feedback: This shows attention but checks nothing.
      - text: Summarise it back to her
        right: true
      - text: Assure her that you will remember it all
        feedback: You could remember it wrongly.
      - text: Write it in the notes after you leave
        feedback: She would have no chance to correct it.
    explanation: A summary lets the speaker find any mistake in your understanding.
    hints:
      - Listening and checking are different.
      - Ask how she could discover your mistake.
      - She needs to hear it back from you.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Nora chats easily in her quiet bedroom. In the busy dining room she always gives answers that do not fit. Which barrier should you check first?
    options:
      - text: Aphasia from an earlier stroke
        feedback: She uses language easily in her room.
      - text: A need for an interpreter
        feedback: Her language is the same in both rooms.
      - text: Difficulty hearing in a noisy place
        right: true
      - text: A need for simpler words
        feedback: She follows the same words in her room.
    explanation: The difficulty appears only in a noisy place, so check her hearing and where she sits.
    hints:
      - Compare the two rooms.
      - Look for a barrier that depends on the place.
      - One room has much more background sound.
  - id: s5
    type: sort
    difficulty: 2
    prompt: A woman has aphasia. Sort these actions.
    groups:
      Helps: [Allowing time, Offering pictures, Asking one thing at a time]
      Does not help: [Finishing her sentences unasked, Using baby talk, Shouting]
    explanation: Give time and other ways to answer.
    hints:
      - She is an adult.
      - She can hear.
      - Three help.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: A Deaf man uses British Sign Language. He must decide about an operation. What is right?
    options:
      - Rely on his teenage son: Relatives may change or omit things.
      - Record his communication needs
      - Speak very loudly: shout
      - Check his understanding
      - Book a professional interpreter
    explanation: Important decisions need accurate communication.
    hints:
      - It is a separate language.
      - Accuracy matters.
      - Three are right.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Flo says that she is fine, but she is crying. [Ken writes that she is fine.] Later he sits down with her. [He asks three questions without a pause.] Then he sums up what she said.
    explanation: Ask when words and body language disagree. Ask one question, and wait.
    hints:
      - Look at her face.
      - Look at his pace.
      - Summing up is good.
  - id: s8
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: For a breathless person, use [closed|open|long] questions. Have the light on [your face|your back|the floor]. If you feel unsafe, [leave|argue|move closer] and get help.
    explanation: Fit your approach to the person, and stay safe.
    hints:
      - Short answers are easier.
      - Lips must be seen.
      - Keep your exit clear.
