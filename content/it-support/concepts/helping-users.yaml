label: Help people with IT
summary: Ask good questions, explain in plain words and give respectful support, in person or remotely.
builds: [support-users, explain-clearly, listen, adapt-communication]
related: [service-desk, troubleshooting]
glossary:
  - word: Open question
    meaning: A question that invites a full answer.
  - word: Closed question
    meaning: A question with a short answer, such as yes or no.
  - word: Jargon
    meaning: Technical words that other people may not know.
  - word: Remote support
    meaning: Seeing or controlling someone's device from another place.
  - word: Assistive technology
    meaning: Tools that help a disabled person, such as a screen reader.
misconceptions:
  - id: user-diagnosis
    name: The user's explanation is the fault
    repair: Users often report a guess at the cause. Ask what they can see, and what they were trying to do.
  - id: jargon-expert
    name: Technical words show that I am good
    repair: Good support is understood. Describe what the person can see, one step at a time.
  - id: assume
    name: I can tell what someone needs
    repair: Age, accent and disability do not tell you a person's skill or needs. Ask what works for them.
lessons:
  - id: questions
    title: Find out what is really wrong
    askedAs: what to ask, angry user, just says broken
    blocks:
      - type: explanation
        heading: Listen, ask and say it back
        text: |-
          People often report a guess, such as "The internet is down". You need to know what they can **see**.

          Begin with an **open question**: "What were you trying to do?" Let them finish. Then use **closed questions** to get exact facts: "Is the light on?" Last, **say it back** to check that you understood.

          Avoid blame. "Has anything changed?" gets a better answer than "What did you do?"

          An upset user is usually worried about their work. Say that you understand, and say what you will do. Promise only what you control. If someone is abusive, you can end the call and tell your manager.
        plain:
          - Ask what the user can see.
          - An open question gets the whole story.
          - A closed question gets one fact.
          - Say the problem back, to check it.
          - Do not blame the user.
          - Promise only what you control.
          - You can end an abusive call and tell your manager.
        anotherWay: A patient says, "I have flu." A good doctor does not just agree. She asks, "Tell me how you feel." Then she asks, "Does it hurt here?" She starts wide and then narrows down.
      - type: diagram
        diagram:
          kind: steps
          title: From wide to narrow
          steps:
            - label: Open question
              detail: What happens when you try?
            - label: Closed questions
              detail: Do other websites open?
            - label: Say it back
              detail: So only the booking site fails. Is that right?
        caption: You can keep these questions on a card by your phone.
      - type: example
        heading: The internet is down
        situation: Mr Okoro rings. He says, "The internet is down, and I have a deadline!"
        steps:
          - Bea says, "I can hear that it is urgent. What do you see on the screen?"
          - He sees "Password expired" on one website.
          - She asks, "Do other sites open?" They do.
        result: The internet was fine. Two questions led Bea to the real problem.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ask what the user sees.
          - Go from open to closed questions.
          - Say it back, without blame.
  - id: explain
    title: Explain and guide
    askedAs: not technical, talk through, remote
    blocks:
      - type: explanation
        heading: Fit your words to the person
        text: |-
          With a user, avoid **jargon**. Give **one step at a time**, say where to look, and wait. With another technician, use exact technical terms. With a manager, give the effect on work and the likely time.

          Do not guess someone's skill from their age or accent. **Ask what works for them.** Some people prefer written steps. Avoid slang, which may not cross cultures. Do not turn off **assistive technology**, such as a screen reader, without asking.

          In **remote support**, you see or control their screen. Use only your employer's tool. **Ask permission**, let them close private things, and say what you are doing. Tell them when you disconnect.
        plain:
          - With users, use plain words and one step at a time.
          - With technicians, use exact terms. With managers, give the effect and the time.
          - Ask each person what works for them.
          - Ask before you change tools such as a screen reader.
          - Ask permission before you connect to someone's screen.
          - Let them close private things. Tell them when you disconnect.
        anotherWay: Think of giving directions to a driver. You do not list ten turns at once. You say, "Turn left at the red shop", and wait until they have done it.
      - type: diagram
        diagram:
          kind: table
          title: One fault, three listeners
          rows:
            - Listener | What you say
            - User | Printing is not working. Please use the printer upstairs for now.
            - Technician | The print service on server 2 stopped at 09:05.
            - Manager | Twenty staff cannot print. We expect a fix by ten.
        caption: All three are true. Each gives that person what they need.
      - type: example
        heading: Written steps for Marek
        situation: Marek finds spoken instructions hard to follow. He needs to join the Wi-Fi.
        steps:
          - Dee asks, "Would you like me to talk you through it, or send the steps?"
          - He chooses a message on his phone.
          - She sends three numbered steps, each with a picture.
        result: Marek does it himself, and keeps the steps for next time.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use plain words, one step at a time.
          - Ask what each person needs.
          - Get permission before you connect.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each question open or closed?
    groups:
      Open:
        - What happened next?
        - How does the problem affect you?
      Closed:
        - Is it plugged in?
        - Did it work yesterday?
    explanation: Closed questions can be answered with yes or no.
    hints:
      - Try answering each with "yes".
      - That works for only two.
      - The others need a longer answer.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A user says, "I have a virus." What is the best first reply?
    options:
      - I will wipe your computer straight away.: user-diagnosis
      - What did you click on this time?: Blame makes people hide facts.
      - What are you seeing on the screen?
      - That is impossible.: You do not know yet.
    explanation: Find out the signs before you decide the cause.
    hints:
      - '"A virus" is the user''s guess.'
      - You need the facts behind it.
      - Ask without blame.
  - id: q3
    type: order
    difficulty: 2
    prompt: Put this call in order.
    items:
      - Greet the user
      - Ask an open question
      - Narrow it down with closed questions
      - Say the whole problem back
    explanation: Start wide, narrow down and check.
    hints: [Start as you would any call., Get the story before the details., You can sum up only at the end.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: An upset user asks when a server will be fixed. Another team is working on it, and you do not know. What do you say?
    options:
      - It will definitely work in ten minutes.: You do not control that.
      - That is not my team's problem.: The user still needs your help.
      - Please calm down.: This often makes people more upset.
      - I do not know yet. I will update you by 11.
    explanation: It is honest, and promises something that you can do.
    hints:
      - Be honest.
      - Think what you can control.
      - You cannot promise the fix, but you can promise news.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which instruction is best for a new computer user?
    options:
      - Click the small speaker at the bottom right.
      - Check the audio output in your system tray.: jargon-expert
      - Just sort out the sound.: This gives no step.
      - Reinitialise the driver.: jargon-expert
    explanation: It gives one action, and says what to look for and where.
    hints: [The user knows no technical words., They can see shapes and places., Choose one clear action.]
  - id: q6
    type: order
    difficulty: 2
    prompt: Put a remote support session in order.
    items:
      - Ask permission, and let them close private things
      - Connect to their screen
      - Explain each change as you make it
      - Disconnect, and tell them
    explanation: The user should always know what you can see and do.
    hints:
      - Something must happen before you can see their screen.
      - You can make changes only when connected.
      - End clearly.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each listener to what they need most.
    pairs:
      - A user: Simple steps
      - A technician: Exact errors and tests
      - A manager: The effect on work, and the time
    explanation: Fit the detail to what the person must do next.
    hints:
      - Think what each will do next.
      - One will carry on the repair.
      - One must plan the team's work.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A blind user's screen reader is talking while you fix her laptop. It distracts you. What do you do?
    options:
      - Turn it off without saying: She would lose her way to use the laptop.
      - Ask her before you change it
      - Speak to her colleague instead of her: assume
      - Uninstall it: She needs it for her work.
    explanation: It is how she uses her computer. If she agrees to pause it, turn it back on afterwards.
    hints:
      - Think what the tool does for her.
      - Turning it off is like turning off your screen.
      - It is her decision.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Technical words that users may not know are [jargon|tickets|prompts]. A question with a yes or no answer is [closed|open|remote].
    explanation: Avoid jargon, and use closed questions for exact facts.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which question is most likely to get an honest, useful answer?
    options:
      - What have you done to it?: This blames the user.
      - You did not drop it, did you?: This pushes them to say no.
      - Has anything changed since it last worked?
      - Why did you not ring sooner?: This blames the user.
    explanation: It asks for facts with no blame.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What should you do in remote support? Choose all that apply.
    options:
      - Stay connected afterwards: Disconnect when you finish.
      - Say what you are doing
      - Use the approved tool
      - Read their open email: That is private.
    explanation: Respect the user's privacy and control.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A caller has a strong accent, and you miss part of what he says. What is best?
    options:
      - Speak much more loudly to him: He can hear you.
      - Assume that he is new to computers: assume
      - Guess the rest: You may fix the wrong thing.
      - Say back what you heard, and check
    explanation: Checking is polite, and gets the facts right.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which sentence uses jargon?
    text: Look at the top of the screen. [Flush your DNS cache.] Click the blue button. Tell me what you see.
    explanation: Most users would not know those words.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each one something seen, or a guess?
    groups:
      Seen:
        - The light is orange
        - It says "Out of paper"
      A guess: [The server must be down, I think I was hacked]
    misconception: user-diagnosis
    explanation: Work from what the user can see.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these questions.
    groups:
      Open:
        - What were you working on?
        - What happens when you try?
      Closed:
        - Is the light green?
        - Are you in the office?
        - Have you restarted it?
    explanation: Open questions get the story. Closed ones get single facts.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two things should the technician not have said?
    text: Thank you for calling the service desk today. [Even a child could do this.] [I promise that it will never break again.] What can you see on the screen now? Take your time. I will send you the steps by email.
    explanation: One is insulting. The other is a promise that nobody can keep.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each message to its listener.
    pairs:
      - Please click the green button: A new user
      - The disk reports read errors in the log: A technician
      - Orders will be delayed by an hour: A manager
    explanation: Give each person what they need.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which show respect for different users? Choose all that apply.
    options:
      - Asking before changing their settings
      - Assuming that older people need more help: assume
      - Offering written or spoken steps
      - Avoiding slang
      - Giving all ten steps at once: That overloads most people.
    explanation: Ask, and adapt to the answer.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the rules for remote support.
    text: Get [permission|a password|a witness] before you connect. Let the user close [private|slow|unused] windows. When you finish, [disconnect|keep watching|restart].
    explanation: The user stays in control.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each situation to a good response.
    pairs:
      - The user is worried about a deadline: Say that you understand, and what you will do
      - The report is vague: Ask what they can see
      - The user keeps insulting you: End the call and tell your manager
      - You think that you understand: Say it back to check
    explanation: Each response moves things forward safely.
    hints:
      - Imagine being the user.
      - Think what they can see and understand.
      - Ask first, and take one step at a time.
