label: Help by phone and in writing
summary: Handle calls, emails, chat and social media clearly and safely.
builds: [phone-calls, write-clearly, social-media]
requires: [conversation]
related: [data-protection/handling, complaints]
glossary:
  - word: Channel
    meaning: A way of making contact, such as phone, email or chat.
  - word: Hold
    meaning: Keeping a caller waiting on the line.
  - word: Transfer
    meaning: Passing a call to someone else.
  - word: Template
    meaning: Ready-made wording for a common reply.
misconceptions:
  - id: pass-and-go
    name: Once I transfer a call, my job is done
    repair: Check that the right person is there, and tell them the facts. The caller should not have to start again.
  - id: reply-in-public
    name: A public post needs a full public answer
    repair: Reply briefly in public, and then move to a private channel for any personal details.
lessons:
  - id: phone
    title: On the phone
    askedAs: answer the phone, put on hold, transfer
    blocks:
      - type: explanation
        heading: The caller cannot see you
        text: |-
          A caller has only your voice. Speak clearly, and say what you are doing during any silence.

          **Answer** with a greeting, the organisation's name and your own.

          Follow your employer's **identity checks** before you discuss an account.

          **Ask** before you put someone on hold. Say how long, and come back when you said.

          Before you **transfer** a call, tell your colleague who it is and what they need.

          For a **message**, note the name, number, reason, date and time. Read the number back.

          **End** by saying what will happen next.
        plain:
          - Start with a greeting, your organisation's name and your name.
          - Speak clearly. If you need to stop talking, say what you are doing.
          - Check who the caller is before you talk about an account. Use your employer's checks.
          - Ask before you make the caller wait on hold. Say how long it will be. Come back on time.
          - Before you pass a call to a colleague, say who is calling and why.
          - For a message, write the name, number, reason, date and time. Repeat the number to the caller.
          - At the end, say what will happen next.
        anotherWay: Imagine guiding a friend who has their eyes shut. If you go quiet, they do not know whether you are still there. So you say each thing that you are doing. A caller needs the same.
      - type: diagram
        diagram:
          kind: steps
          title: The shape of a call
          steps:
            - label: Greet
              detail: Good morning, Park Vets, Sam speaking.
            - label: Find the need
              detail: Ask, listen and check identity
            - label: Help
              detail: Say what you are doing
            - label: Close
              detail: Agree what happens next
        caption: A short list like this beside the phone can help with nerves.
      - type: example
        heading: A question for accounts
        situation: A caller asks Sam about being charged twice. The accounts team must fix it.
        steps:
          - Sam checks who she is, and notes the dates.
          - He asks, "May I put you on hold for a minute while I ring accounts?"
          - He tells Bea in accounts the facts, and then connects the call.
        result: Bea begins, "Hello, Mrs Shah. I can see the second payment." Mrs Shah repeats nothing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Say who you are and what you are doing.
          - Ask before a hold, and explain before a transfer.
          - Read numbers back.
  - id: writing
    title: Email, chat and social media
    askedAs: reply, bad review, emojis
    blocks:
      - type: explanation
        heading: Clear, kind and safe
        text: |-
          Use writing for details that someone will need again. Ring when it is urgent or upsetting, if the customer can use a phone.

          Put the **answer first**. Answer every question, and end with the next step.

          Use short sentences. Words in capitals can look like shouting.

          A **template** saves time, but change it to fit. Check the name, the facts and the address before you send.

          On **social media**, everyone can read your reply. Be brief and polite. Move to a **private message** for personal details.

          Follow your employer's digital media policy. Never post about customers on your own account.
        plain:
          - Write when the customer will need the details again. Phone for urgent or upsetting news, if they can use a phone.
          - Start with the answer. Answer every question. End with what happens next.
          - Use short sentences. Do not write whole words in capitals.
          - A template is a ready-made message. Change it for each customer.
          - Check the name, facts and address before you send.
          - Anyone can read a reply on social media. Keep it short and polite. Use a private message for personal details.
          - Follow your employer's rules for social media. Never write about customers on your own account.
        anotherWay: An email is a letter that can be copied for ever. A social media reply is a notice in the shop window. Before you send either, ask whether you would be happy for anyone to read it.
      - type: diagram
        diagram:
          kind: document
          title: A clear reply
          style: email
          text: |-
            Dear Mr Okoro,

            **Your new lamp will arrive on Thursday.** I am sorry that the first was broken.

            You do not need to send it back. I will text you a delivery time on Wednesday.

            Kind regards, Beth
        caption: The answer comes first. The next step comes last.
      - type: example
        heading: An angry post
        situation: A customer posts, "Worst shop ever. Still no parcel." Beth runs the shop's page.
        steps:
          - She does not argue or delete it.
          - She replies, "I am sorry that it has not come. Please send us a private message, and I will trace it now."
          - She takes the order number and address in private.
        result: The parcel is found. Other readers see a shop that helps.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Put the answer first, and the next step last.
          - Check before you send.
          - Keep personal details out of public replies.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a phone message? Choose all that apply.
    options:
      - Why they rang
      - The caller's name
      - Their number
      - Your opinion of them: Keep to the facts.
    explanation: Your colleague needs enough to ring back prepared.
    hints:
      - Remember that the caller cannot see you.
      - Imagine finding the note on your desk.
      - What would you need?
  - id: q2
    type: order
    difficulty: 2
    prompt: Put a transfer in order.
    items:
      - Find out what the caller needs
      - Ask if you may put them on hold
      - Give your colleague the facts
      - Connect the call
    misconception: pass-and-go
    explanation: The colleague should know the story first.
    hints:
      - Remember that the caller cannot see you.
      - You cannot choose a colleague until you know the need.
      - Connecting comes last.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Your screen is slow, and the line has been silent for 20 seconds. What do you do?
    options:
      - Say that you are waiting for the record
      - Stay quiet, so you can concentrate: The caller may think that you have gone.
      - Put the caller on hold without saying so: Always ask first.
      - Chat to a colleague: The caller can hear you.
    explanation: Explain any silence.
    hints:
      - Remember that the caller cannot see you.
      - What does the caller know just now?
      - Think of the friend with shut eyes.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which two steps in this call were wrong?
    text: Lee gave his own name and the name of the firm. He asked about the problem. [He read out the account balance before any checks.] [He transferred the call without a word.]
    explanation: Check identity first, and explain a transfer.
    hints:
      - Remember that the caller cannot see you.
      - One step risks private details.
      - One leaves the caller confused.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this email in order.
    items:
      - Dear Ms Ray,
      - Your refund of £18 was paid today.
      - Please tell me if it has not arrived by Friday.
      - Kind regards, Tom
    explanation: Greeting, answer, next step and name.
    hints:
      - Think about who can read it.
      - Start and end as a letter does.
      - The answer comes before the next step.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Where does each belong?
    groups:
      A public reply: [Opening hours, A short apology]
      A private message: [A home address, An order number, Details of a bill]
    explanation: Anything about one person's account is private.
    hints:
      - Think about who can read it.
      - Would you put it in the shop window?
      - Look for details about one person.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A customer posts a rude review about her late order. What do you do?
    options:
      - Post her order history, to show what happened: reply-in-public
      - Answer from your personal account: Use the work account, and follow the policy.
      - Apologise, and invite a private message
      - Tell her that she is rude: Everyone will see an argument.
    explanation: Be brief in public, and solve it in private.
    hints:
      - Think about who can read it.
      - Other customers are reading.
      - Where can you safely get her details?
  - id: q8
    type: tap
    difficulty: 3
    prompt: Mrs Khan asked when her table will come. Which two sentences need changing?
    text: '[Thank you for your email, Mr Jones.] Your table will come on 4 May. [YOU MUST BE AT HOME.] We will text you a time the day before.'
    explanation: The template has the wrong name, and capitals look like shouting.
    hints: [Think about who can read it., Check who it is to., Then check the tone.]
  - id: z1
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which is the best way to answer a work phone?
    text: Hello, who is that? [Good morning, Hill Dental, Asha speaking.] Yes, what is it? Good morning, please hold the line until I am free.
    explanation: The caller knows where they are, and who is helping.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Before a hold, [ask|warn|thank] the caller. When you take a number, [read it back|memorise it|shorten it].
    explanation: Both prevent common problems.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You try to transfer a call, but your colleague does not answer. What is best?
    options:
      - Put the call through to ring at her empty desk: pass-and-go
      - Go back and offer to take a message
      - Leave the caller on hold until she gets back: That could be a long, unexplained wait.
      - End the call: The caller has had no help.
    explanation: The caller is still yours.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What should you check before you send an email? Choose all that apply.
    options:
      - That it sounds as formal as possible: Clear matters more than formal.
      - The address
      - That each question is answered
      - The customer's name
    explanation: A short check prevents a second email.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each message to the best channel.
    pairs:
      - Today's visit is cancelled: A phone call
      - A list of twelve part numbers: An email
      - New opening hours for everyone: A public post
    explanation: Think about urgency, detail and audience.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: A customer asks, "Can I change my booking?" Which sentence should come first?
    text: We value all our guests. Our booking terms changed in May. [Yes, you can change it free of charge.] Our hotel has forty rooms.
    explanation: Put the answer first.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put a call in order.
    items: [Greet the caller, Check their identity, Discuss their account, Say what happens next]
    explanation: Checks come before account details.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: A message says only, "Mr Cole rang about his boiler." What is missing? Choose all that apply.
    options:
      - His number
      - The date and time
      - His name: The note has his name.
      - The subject: It is about his boiler.
      - His age: That is not needed.
    explanation: Without a number, nobody can ring back.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Sort these phone habits.
    groups:
      Good:
        - Saying how long a hold will be
        - Briefing a colleague before a transfer
        - Summing up at the end
      Poor: [Typing in silence, Skipping checks for a friendly caller]
    explanation: Keep callers informed and their details safe.
    hints:
      - Remember that the caller cannot see you.
      - Think what the next person will need to know.
      - Keep the caller informed, and do not make them repeat things.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Start a reply with the [answer|history|policy]. Take personal details in a [private|public|group] message. Change a template to fit the [customer|season|logo].
    explanation: Be clear, safe and personal.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which would break a usual social media policy? Choose all that apply.
    options:
      - Arguing with a reviewer
      - Thanking a reviewer: That is polite and safe.
      - Posting a customer's address
      - Joking about a customer on your own page
      - Posting the holiday opening hours: That is public information.
    explanation: Protect customers and your employer's name.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which sentence must be cut from this public reply?
    text: We are sorry about the delay. [We tried 14 Mill Road, but you were in hospital.] Please send us a private message. We will arrange a new time.
    misconception: reply-in-public
    explanation: It reveals an address and health details.
    hints:
      - Think about who can read it.
      - Ask what the reader most wants to know.
      - Be clear and polite, and keep personal details private.
