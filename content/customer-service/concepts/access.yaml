label: Serve customers with different needs
summary: Remove barriers for disabled customers, and take extra care when someone is vulnerable.
builds: [adapt-communication, treat-fairly, patience]
requires: [conversation]
related: [team-leading/equality, customers]
glossary:
  - word: Reasonable adjustment
    meaning: A change that lets a disabled person use a service.
  - word: Hearing loop
    meaning: A system that sends sound straight to a hearing aid.
  - word: Assistance dog
    meaning: A dog that is trained to help a disabled person.
  - word: Vulnerable
    meaning: More likely to be harmed or to lose out, because of what is happening in your life.
misconceptions:
  - id: can-see-it
    name: You can always see who needs help
    repair: Many needs are hidden. Ask everyone what would help, and believe them.
  - id: help-without-asking
    name: It is kind to help without asking
    repair: The person knows best what they need. Offer, wait for the answer and accept a no.
lessons:
  - id: disabled
    title: Disabled customers
    askedAs: wheelchair, deaf, blind, guide dog
    blocks:
      - type: explanation
        heading: Ask what would help
        text: |-
          The **Equality Act 2010** protects customers as well as staff. Nobody may get worse service because of things such as race, religion or disability.

          Services must plan ahead and make **reasonable adjustments** for disabled people. The customer must not be charged for them.

          Many disabilities cannot be seen. Ask, **"What would help?"** Speak to the customer, and not only to a companion.

          - For hearing loss, face the person and speak normally. Offer a hearing loop or writing.
          - For sight loss, say who you are. Offer to read things out, or to give large print.
          - An autistic customer may want a quiet place, exact words or more time.

          Welcome **assistance dogs**, and do not distract them. Never touch a wheelchair without asking.
        plain:
          - The Equality Act 2010 protects customers. You must not serve someone worse because of things such as race, religion or disability.
          - A reasonable adjustment is a change that helps a disabled person. Services must plan these in advance. The customer does not pay.
          - You cannot see every disability. Ask the customer what would help. Do not speak only to the person with them.
          - If someone cannot hear well, face them and speak normally. Offer writing, or a hearing loop. A loop sends sound to a hearing aid.
          - If someone cannot see well, say who you are. Offer to read aloud or to give large print.
          - An autistic customer may want quiet, exact words or more time.
          - Let assistance dogs in, and leave them alone. Ask before you touch a wheelchair.
        anotherWay: A shop with a locked door would not blame people for staying outside. A step, tiny print or loud music can be a locked door for someone. Your job is to find out which door is locked, and open it.
      - type: diagram
        diagram:
          kind: comparison
          title: Barriers and adjustments
          columns:
            - heading: Barrier
              tone: caution
              points: [A step, A small-print menu, Phone contact only]
            - heading: Adjustment
              tone: good
              points:
                - A ramp
                - Large print, or reading it out
                - Email or text as well
        caption: Most adjustments cost little.
      - type: example
        heading: At the ticket desk
        situation: A woman tells Dan that she is deaf and reads lips. The station is noisy.
        steps:
          - Dan turns from his screen so that she can see his face.
          - He speaks at a normal pace, and does not shout.
          - He asks whether she would like the times written down. She would.
        result: She gets the right ticket, without anyone speaking for her.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ask what would help.
          - Speak to the customer directly.
          - Adjustments are free, and assistance dogs are welcome.
  - id: extra-care
    title: When someone needs extra care
    askedAs: confused, elderly, upset
    blocks:
      - type: explanation
        heading: Slow down and check
        text: |-
          Anyone can be **vulnerable** for a time. Illness, grief, money trouble or difficulty with reading can make decisions harder.

          Notice the signs. Someone may seem confused, repeat questions or agree to everything.

          Slow down. Give one point at a time, and ask them to tell you what they have understood.

          **Do not sell to someone who does not understand.** Offer time, written details or a talk with someone they trust.

          If a person is learning English, use short, literal sentences. Offer pictures or an interpreter.

          Ask before you record a personal need. Tell your supervisor if you fear that someone is being harmed. Call 999 if the danger is immediate.
        plain:
          - A vulnerable customer is more easily harmed. The cause may be illness, a death, debt or trouble with reading. It can happen to anyone.
          - They may seem confused, repeat questions or say yes to everything.
          - Say one thing at a time. Then ask them to tell you what they understood.
          - If they do not understand, do not sell. Offer more time, the details in writing or a talk with someone they trust.
          - If someone is learning English, use short sentences with exact words. Offer pictures or an interpreter.
          - Ask before you put a personal need on their record.
          - If you think that someone is being harmed, tell your supervisor. Call 999 if they are in danger now.
        anotherWay: A good driver slows down in fog. The road and the rules are the same, but it is harder to see. Grief or worry can be fog for a customer. You go to the same place, more slowly.
      - type: diagram
        diagram:
          kind: steps
          title: Taking extra care
          steps:
            - label: Notice
              detail: Confused, upset or rushed by someone?
            - label: Slow down
              detail: One point at a time
            - label: Check
              detail: What have they understood?
            - label: Offer
              detail: Time, writing or support
        caption: You do not need to know a diagnosis to help.
      - type: example
        heading: Yes to everything
        situation: Mr Ward rings about his late wife's phone bill. He says yes to each thing that Kim mentions.
        steps:
          - Kim says that she is sorry, and that there is no hurry.
          - She asks what he thinks the new plan would cost. He does not know.
          - She deals only with the bill, and posts the other details.
        result: He reads them with his daughter, and chooses a cheaper plan.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Anyone can be vulnerable for a time.
          - A yes is not proof of understanding.
          - Report a worry about harm.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each need to help that you could offer.
    pairs:
      - Cannot read small print: Read it aloud
      - Uses a hearing aid: Turn on the loop
      - Finds noise painful: Move somewhere quiet
      - Cannot stand for long: Bring a chair
    explanation: Offer, and let the person choose.
    hints: [Look for the barrier., Name each barrier., Then find what removes it.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A man in a wheelchair is near a heavy door. What do you do?
    options:
      - Take the handles and push him through it: help-without-asking
      - Ask his friend what he needs from you: Speak to him.
      - Ask whether he would like help
      - Look away: An offer is polite.
    explanation: Offer, and wait for his answer.
    hints:
      - Look for the barrier.
      - His chair is part of his personal space.
      - Who should decide?
  - id: q3
    type: sort
    difficulty: 2
    prompt: A customer reads lips. Sort these actions.
    groups:
      Helps: [Facing her, Standing in good light]
      Does not help: [Shouting, Talking while you look down]
    explanation: She needs to see your mouth move normally.
    hints:
      - Look for the barrier.
      - What does she need to see?
      - Shouting changes the shape of words.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which two of this café's rules are likely to break the law?
    text: '[No dogs of any kind, including assistance dogs.] Please order at the counter, or ask us to come to you. Card or cash is welcome. [Large-print menus cost £1.]'
    explanation: Assistance dogs should be admitted, and adjustments must be free.
    hints:
      - Look for the barrier.
      - Who would each rule shut out?
      - Who pays for an adjustment?
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which may show that a customer needs extra care? Choose all that apply.
    options:
      - Mentioning a recent death
      - Saying that they cannot afford food
      - Comparing two prices: That is ordinary shopping.
      - Asking the same question several times
    explanation: These can all make decisions harder.
    hints:
      - Ask whether the person really understands.
      - Think about health, life events and money.
      - One of these is normal for anyone.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A customer agrees to a two-year contract, but cannot tell you what it is for. What do you do?
    options:
      - Pause the sale, and offer written details
      - Carry on, because she has clearly said yes: A yes without understanding is not a real choice.
      - Choose a contract for her: help-without-asking
      - Repeat it louder: Volume is not the problem.
    explanation: Do not sell to someone who does not understand.
    hints:
      - Ask whether the person really understands.
      - What does her yes tell you?
      - She may need time.
  - id: q7
    type: tap
    difficulty: 2
    prompt: A customer is learning English. Which sentence is easiest to understand?
    text: '[Please come back at two o''clock.] Pop back in a bit. We are snowed under just now, so hang fire. Give us a shout later on this afternoon.'
    explanation: It is short and literal.
    hints:
      - Ask whether the person really understands.
      - Take each word literally.
      - Look for an exact time.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Sort these situations.
    groups:
      Slow down and help: [A man is confused by a form, A woman is tearful about a bill]
      Also tell your supervisor: [A relative forces a man to hand over cash, A woman says that her carer takes her card]
    explanation: Signs of harm need to be passed on.
    hints:
      - Ask whether the person really understands.
      - Is another person causing harm?
      - You should not handle that alone.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: A service must make [reasonable|unlimited|secret] adjustments, and the [organisation|customer|carer] pays for them.
    explanation: The duty comes from the Equality Act.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A young man who looks well asks for a seat while he queues. What do you do?
    options:
      - Ask for proof of a disability: can-see-it
      - Say that seats are for older people: can-see-it
      - Ignore his request: He has told you what he needs.
      - Bring him a seat
    explanation: Many conditions cannot be seen.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A blind customer comes in with a guide dog. What should you do? Choose all that apply.
    options:
      - Say who you are
      - Ask how you can help
      - Take her arm and lead her: help-without-asking
      - Stroke the dog: The dog is working.
    explanation: Introduce yourself, and ask.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: With a confused customer, give [one point|all the facts|your opinion] at a time. Then check their [understanding|age|diagnosis].
    explanation: Small steps are easier to follow.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which question best checks understanding?
    text: Have you understood everything? [Can you tell me what you will pay each month?] You follow me, don't you? Shall I go ahead?
    explanation: The others can all be answered with yes.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A caller says that his memory is poor since a stroke. He has had to explain this on every call. What is best?
    options:
      - Note his health details without telling him: help-without-asking
      - Ask if you may note it on his record
      - Tell him that a relative must ring in future: He can still speak for himself.
      - Do nothing: He would have to explain again.
    explanation: With his agreement, a note saves him from repeating it.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these actions.
    groups:
      Good service: [Asking what would help, Allowing extra time, Offering email instead of a call]
      Poor service: [Speaking only to a carer, Moving a wheelchair without asking]
    explanation: Respect the customer's own choices.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are true? Choose all that apply.
    options:
      - The Equality Act protects only staff: It protects customers too.
      - Some disabilities cannot be seen
      - A customer may refuse your help
      - Services should plan for disabled customers in advance
      - You may charge for a ramp: Adjustments must be free.
    explanation: Plan ahead, and then ask each person.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: s3
    type: tap
    difficulty: 3
    prompt: An autistic customer asks how long he must wait. Which reply is clearest?
    text: We will be with you in two ticks. Just bear with us. It should not be too long now, as we are getting through them quite fast. [It will be about ten minutes, and I will call your name.]
    explanation: Exact words tell him what to expect.
    hints:
      - Look for the barrier.
      - Think about who knows best what is needed.
      - Ask first, and speak to the customer directly.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: What can you offer someone who is struggling to decide? Choose all that apply.
    options:
      - To sign for them: It is their decision.
      - A deal that ends in five minutes: That adds pressure.
      - More time
      - A talk with someone they trust
      - The details in writing
    explanation: Support the person's own choice.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Anyone can be vulnerable for a time, Grief can make decisions harder]
      'False':
        - Saying yes proves understanding
        - You can always see who is vulnerable
        - Shouting helps someone who is learning English
    misconception: can-see-it
    explanation: Notice signs, and check.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two signs should you report to your supervisor?
    text: Mrs Day comes in each Friday. She has a new coat. [Today a stranger tells her how much cash to take out.] [She looks frightened of him.]
    explanation: Together they suggest that she is being pressured.
    hints:
      - Ask whether the person really understands.
      - Think about what would make deciding easier.
      - Slow down, check and offer time or support.
