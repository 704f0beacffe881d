label: Show what you can offer
summary: Find your skills in everyday life, prove them with examples and choose work that suits you.
builds: [keep-learning, make-decisions]
related: [cv, interview-answers]
glossary:
  - word: Skill
    meaning: Something that you have learnt to do, such as using a till.
  - word: Quality
    meaning: What you are like, such as patient or honest.
  - word: Transferable skill
    meaning: A skill from one part of life that is useful in another.
  - word: Evidence
    meaning: A real example that shows that something is true.
  - word: Job goal
    meaning: The kind of work that you are aiming for.
  - word: Soft skills
    meaning: Skills in how you work with others and manage yourself, such as teamwork.
misconceptions:
  - id: only-paid
    name: Only paid work counts
    repair: Skills count wherever you learnt them. Caring, volunteering, study and hobbies all give real examples.
  - id: claim-is-proof
    name: Saying it is enough
    repair: Anyone can make a claim. Evidence says what you did, and what happened because of it.
  - id: vague-goal
    name: A wish is a plan
    repair: A useful step is an action that you control. It has a number and a date, so you know when it is done.
lessons:
  - id: evidence
    title: You already have skills
    askedAs: no experience, never worked, not good at anything, raising children
    blocks:
      - type: explanation
        heading: Skills come from all of life
        text: |-
          A **skill** is something that you can do, such as planning a budget. A **quality** is what you are like, such as patient.

          You do not need a past job to have skills. Caring for someone, running a home, study and hobbies all build them. A skill that you can take into a new job is a **transferable skill**.

          An employer has never met you. So "I am reliable" tells them very little. They need **evidence**: one real example. Say **what you did** and **what the result was**. Add a number if you can.
        plain:
          - A skill is something that you can do. A quality is what you are like.
          - You gain skills at home, in study and in hobbies, as well as at work.
          - A transferable skill is useful in a new job too.
          - Evidence is a real example of a skill.
          - Say what you did and what the result was.
        anotherWay: A café sign says "Great cakes". Every café says that. Then the owner gives you a piece to taste, and you believe it. Your example is the piece that the employer can taste.
      - type: diagram
        diagram:
          kind: table
          title: Everyday life builds work skills
          rows:
            - What you did | The skill
            - Kept track of a relative's appointments | Organising
            - Fed a family on a small income | Budgeting
            - Played in a five-a-side team | Teamwork
            - Found out why a bike would not brake | Solving problems
        caption: Start with what you did. Then name the skill that it needed.
      - type: example
        heading: Dean finds his evidence
        situation: Dean has had no paid job for four years. He cared for his dad. He thinks that he has nothing to offer.
        steps:
          - He lists what he did each week. He booked appointments, ordered medicines and paid bills.
          - He names the skill that these needed. It is organising.
          - He adds a number. There were about three appointments a month.
          - He adds the result. His dad never missed one.
        result: Dean writes, "I organised three hospital appointments a month for four years. None was missed."
      - type: task
        heading: Find one of yours
        instruction: Think of something that you do most weeks. Say or write one sentence about it. Begin with "I".
        lookFor: [You said what you did., You can name the skill that it shows., You gave a result.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Unpaid experience counts.
          - Prove a skill with a real example.
          - Say what you did and what the result was.
  - id: fit
    title: Choose work that suits you
    askedAs: do not know what job
    blocks:
      - type: explanation
        heading: Needs first, then wishes
        text: |-
          A job that suits you is easier to get and easier to keep. Make two lists before you search.

          A **need** is something that you cannot do without. You may need to finish by 3 pm, or to travel by bus. A **wish** is something that you would like. Think about noise, pace and people too. For some people, a quiet place is a need.

          Check each job against your needs first. If it nearly fits, ask whether it can change. Use your wishes to choose between the jobs that fit.

          Then set one **small step**. Choose an action that you control. Give it a number and a date.
        plain:
          - A need is something that you must have in a job.
          - A wish is something that you would like.
          - Check your needs first. If a job nearly fits, ask if it can change.
          - Then use your wishes to choose.
          - Set one small step, with a number and a date.
        anotherWay: Think of buying shoes. The size is a need. The colour is a wish. You find the pairs in your size first. Only then do you choose a colour.
      - type: diagram
        diagram:
          kind: comparison
          title: A hope and a step
          columns:
            - heading: A hope
              tone: caution
              points: [Get a job soon, Someone else decides, No clear end]
            - heading: A small step
              tone: good
              points: [Save three adverts by Friday, You decide, You know when it is done]
        caption: A small step is easier to start, and you can finish it.
      - type: example
        heading: Mina chooses
        situation: Mina has no car, and must collect her son at 3:15 pm. She would like to work with animals.
        steps:
          - A kennels job has animals, but no bus goes near it. It fails a need.
          - A warehouse job is on the bus route. It ends at 6 pm, and the employer cannot change that.
          - A pet shop job is on the bus route and ends at 2 pm. It meets both needs.
        result: 'Mina sets a step: "Send one application to the pet shop by Thursday."'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check your needs before your wishes.
          - Ask about a job that nearly fits.
          - A small step has an action, a number and a date.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one a skill or a quality?
    groups:
      Skill: [Using a till, Driving a van, Planning a budget]
      Quality: [Patient, Honest, Cheerful]
    explanation: A skill is something that you do. A quality describes what you are like.
    hints:
      - One kind is about doing. The other is about being.
      - Try putting "I am good at" before each one.
      - If "I am a very ... person" fits, it is a quality.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each activity to the skill that it shows best.
    pairs:
      - Making £60 last for a week: Budgeting
      - Playing in a netball side: Teamwork
      - Finding why a tap drips: Solving problems
      - Keeping the family calendar: Organising
    explanation: Everyday activities use the same skills that employers want.
    hints:
      - Picture a person doing each activity.
      - Ask what they must be good at.
      - Start with the one about money.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which sentence is the best evidence of being reliable?
    options:
      - I am an extremely reliable and hard-working person.: claim-is-proof
      - I opened the club hall on time every week for a year.
      - I believe that being reliable matters a lot in every job.: This is an opinion. It does not say what you did.
      - I will always be on time if you give me the job.: This is a promise. Evidence has already happened.
    explanation: It says what the person did, how often and for how long.
    hints:
      - Evidence is a real example.
      - Ask which one has already happened.
      - Look for something that another person could confirm.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A shop wants someone who is good with customers. Asha has never had a paid job. She serves visitors at a food bank. What should she write?
    options:
      - That she has no experience yet: only-paid
      - That she is very good with people: claim-is-proof
      - How she helped an upset visitor at the food bank
      - That she once had a job in a shop: That is untrue. Her real example is strong enough.
    explanation: Helping food bank visitors uses the same skill as helping customers. It is a transferable skill.
    hints:
      - Think about which skill the shop needs.
      - Ask where Asha has used that skill.
      - She needs a true example, paid or unpaid.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Joe describes the job that he wants. Which are needs, and which are wishes?
    groups:
      Need: [I cannot use stairs, I must be home by 5 pm for my child]
      Wish: [Free lunches would be nice, I would enjoy a staff discount]
    explanation: Joe cannot do the job unless his needs are met. His wishes would only make it better.
    hints:
      - Read Joe's exact words.
      - Ask whether he could work without each one.
      - '"Must" and "cannot" are strong words.'
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which is the most useful next step?
    options:
      - Try much harder to find some work: vague-goal
      - Get a job offer by Friday: The employer controls the offer. Choose an action that you control.
      - Look at some adverts soon: vague-goal
      - Send two applications by Friday
    explanation: It is an action that you control, with a number and a date.
    hints:
      - A step needs three things.
      - Check for a number and a date.
      - Then ask who decides whether it happens.
  - id: q7
    type: order
    difficulty: 2
    prompt: Put these in order to choose a job to apply for.
    items:
      - List your needs and wishes
      - Keep the jobs that meet your needs
      - Use your wishes to pick one of those
      - Set a date to apply for it
    explanation: Needs narrow the list. Wishes choose from what is left. A date turns the choice into action.
    hints:
      - You must know what you want before you compare jobs.
      - Think which matters more, a need or a wish.
      - The action comes at the end.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Kit travels only by bus and cannot work nights. Kit would like to work outdoors. Which job fits best?
    diagram:
      kind: table
      title: Four jobs
      rows:
        - Job | On a bus route | Hours | Place
        - Farm hand | No | Days | Outdoors
        - Road worker | Yes | Nights | Outdoors
        - Gardener | Yes | Days | Outdoors
        - Cashier | Yes | Days | Indoors
    options:
      - Gardener
      - Farm hand: Kit could not get there by bus.
      - Road worker: Kit cannot work nights.
      - Cashier: This meets both needs, but another job meets the wish too.
    explanation: Two jobs meet both needs. Of those, only the gardener works outdoors.
    hints:
      - Begin with Kit's two needs.
      - Cross out each job that fails a need.
      - Use the wish to choose between the two that are left.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Being calm is a [quality|qualification|result]. A real example of it is [evidence|a wish|a claim].
    explanation: A quality is what you are like. Evidence shows that it is true.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Where can examples of your skills come from? Choose all that apply.
    options:
      - Something that a friend did: It must be something that you did.
      - Caring for a relative
      - Helping at a club
      - A college project
      - A story that you made up: Evidence must be true.
    explanation: Any true example from your own life counts.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence gives evidence?
    text: '[I planned a coach trip for 30 people.] I am a great organiser and a natural leader. People say that I work hard and never give up. I would love this job.'
    misconception: claim-is-proof
    explanation: Only the coach trip is something that the writer did.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each one a small step or only a hope?
    groups:
      Small step: [Phone one agency today, Write two examples by Sunday]
      Only a hope: [Be more confident, Find something better one day]
    explanation: A small step has an action, a number and a date.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A job suits Lena well, but it starts at 8:30. Her first bus arrives at 8:40. What is her best move?
    options:
      - Accept, and arrive late each day: She would break the agreement from the first day.
      - Ask whether the start time could be changed
      - Forget the job and search again: It nearly fits, so it is worth asking first.
      - Treat the bus time as only a wish: She cannot get there earlier. It is a need.
    explanation: When a job nearly meets your needs, ask. Many employers can move a start time.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Tom writes, "I ran a cake stall." Which extra words make this stronger evidence?
    options:
      - I am very good at selling things.: claim-is-proof
      - I have always liked cakes.: This does not show a skill.
      - It raised £140 in two hours.
      - Selling is an important skill.: This is an opinion.
    explanation: A result with a number shows how well he did it.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each sentence a claim or evidence?
    groups:
      Only a claim: [I am good with money, I am a natural leader, I learn fast]
      Evidence:
        - I kept a club's accounts for a year
        - I captained a team of 11
        - I learnt the till in one day
    explanation: Evidence says what the person really did.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: s2
    type: match
    difficulty: 1
    prompt: Match each word to its example.
    pairs:
      - A quality: Being kind
      - A skill: Typing letters
      - A need: I cannot work on Sundays
      - A wish: I would like a window seat
    explanation: Skills and qualities are what you offer. Needs and wishes are what you look for.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which two sentences give evidence?
    text: I am a people person. I always do my best, whatever the task is. [I welcomed 20 new members to our gym.] I think that teamwork matters in every job. I am keen to learn. [I taught my neighbour to use email.]
    explanation: These two describe real actions. The rest are claims or opinions.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: What does a useful small step have? Choose all that apply.
    options:
      - A promise from an employer: You cannot control that.
      - A list of all your wishes: A step is one action.
      - An action that you control
      - A date
      - A number
    explanation: These three let you start the step and know when it is done.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: s5
    type: match
    difficulty: 3
    prompt: An advert asks for four skills. Match each to the best evidence.
    pairs:
      - Explaining clearly: I taught my uncle to bank online
      - Budgeting: I cut our food bill by £15 a week
      - Organising: I drew up the school lift rota
      - Solving problems: I traced a leak to a loose hose
    explanation: Each example is unpaid, and each proves a transferable skill.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Raj must earn £300 a week to pay his bills. He would like to work near home.
    text: The pay is a [need|wish|quality]. The short journey is a [wish|need|skill]. He should check the [pay|journey|uniform] first.
    explanation: Raj cannot manage without the pay, so he checks it first.
    hints:
      - Think about what the employer can be sure of.
      - Look for something that a person really did.
      - A good example has an action and a result.
