label: Include people at work
summary: Explain equality, equity, diversity and inclusion, and replace assumptions with questions.
builds: [treat-fairly, teamwork]
related: [team-leading/equality, harassment]
glossary:
  - word: Equality
    meaning: Everyone has a fair chance.
  - word: Equity
    meaning: Giving each person the support that they need to have a fair chance.
  - word: Diversity
    meaning: The mix of different people in a group.
  - word: Inclusion
    meaning: Making sure that each person can take part and is heard.
  - word: Stereotype
    meaning: A fixed idea about everyone in a group.
  - word: Prejudice
    meaning: A feeling against someone, formed before you know them.
  - word: Discrimination
    meaning: Treating someone worse because of who they are.
  - word: EDI
    meaning: Equality, diversity and inclusion.
  - word: Unconscious bias
    meaning: A judgement about people that you make without noticing it.
  - word: Microaggression
    meaning: A small remark or act that puts someone down because of who they are, even if it is not meant to.
  - word: Positive action
    meaning: Lawful, proportionate steps to help a group that is at a disadvantage or under-represented.
  - word: Positive discrimination
    meaning: Choosing someone only because of a protected characteristic. It is usually unlawful.
  - word: Neurodiversity
    meaning: The natural differences in how brains work, such as autism, ADHD and dyslexia.
misconceptions:
  - id: same-is-fair
    name: Fair always means treating everyone the same
    repair: People meet different barriers. Being fair can mean giving different support, so that everyone can reach the same standard.
  - id: mix-is-enough
    name: A mixed team must be an inclusive team
    repair: Diversity is who is in the team. Inclusion is whether they are heard and get the same chances.
  - id: kind-guess
    name: It is kind to decide for someone
    repair: A kind guess can still take away a chance. Make the same offer to everyone, and let each person answer.
lessons:
  - id: four-words
    title: Four words for fairness
    askedAs: equality or equity, treat everyone the same
    blocks:
      - type: explanation
        heading: Why the same is not always fair
        text: |-
          You will meet four words in policies at work. Each means something different.

          - **Equality** is the aim. Everyone has a fair chance.
          - **Equity** is a way to get there. Each person gets the support that they need.
          - **Diversity** is the mix of people, such as their ages, backgrounds and ways of thinking.
          - **Inclusion** is how people are treated each day. Everyone can take part and is heard.

          People who feel included are more likely to stay, share ideas and report problems. A mixed team can also understand more of its customers.

          People who are left out often stop speaking, become unwell or leave.
        plain:
          - Equality means that everyone has a fair chance.
          - Equity means that each person gets the help that they need.
          - Diversity means that a group has many kinds of people.
          - Inclusion means that everyone can join in, and others listen to them.
          - Included people stay longer. They share more ideas and report more problems.
          - A team with many kinds of people can understand more customers.
          - People who are not included often stop speaking, get ill or leave.
        anotherWay: Think of a shared meal. Diversity is who is at the table. Equality means that everyone gets to eat. Equity is a different dish for the guest with an allergy. Inclusion is making sure that everyone can join the conversation.
      - type: diagram
        diagram:
          kind: comparison
          title: One safety video
          columns:
            - heading: The same for all
              tone: caution
              points: [Everyone gets the video, It has no captions, A deaf worker learns little]
            - heading: Fair for all
              tone: good
              points: [Everyone gets the video, It has captions, Everyone takes the same test]
        caption: The standard stays the same. Only the barrier is removed.
      - type: example
        heading: The night shift's ideas
        situation: A bakery in Luton employs people from eleven countries. Staff meetings are at 2 pm, when the night shift is asleep.
        steps:
          - The bakery has diversity, because its staff are a wide mix.
          - It lacks inclusion, because the night shift is never heard.
          - The manager adds a short meeting at 10 pm. That extra step is equity.
        result: A night baker explains why one oven burns loaves. The bakery fixes it and wastes less.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Diversity is the mix. Inclusion is whether everyone can take part.
          - Equity gives different support, so that chances are equal.
          - Included people stay longer and speak up more.
  - id: assumptions
    title: Ask, do not assume
    askedAs: say the wrong thing, offend, pronouns, names, where are you from
    blocks:
      - type: explanation
        heading: From a thought to an action
        text: |-
          Everyone makes quick guesses about people. We often do not notice that we are doing it.

          - A **stereotype** is a fixed idea about a group, such as "Older people cannot use computers."
          - **Prejudice** is a feeling against someone before you know them.
          - **Discrimination** is an action. Someone is treated worse because of who they are.

          You can stop a guess from becoming an action. Ask yourself, "What do I know about this person?" Then **ask them**, and do not decide for them.

          Small habits help. Say names correctly. Offer chances to everyone. Plan events that all can join.

          If you get something wrong, say sorry once, put it right and do better next time.
        plain:
          - Everyone guesses things about other people, often without noticing.
          - A stereotype is a belief that all the people in a group are the same.
          - Prejudice is disliking a person before you know them.
          - Discrimination is treating a person worse because of who they are.
          - When you notice a guess, check what you really know. Then ask the person.
          - Say names correctly. Offer chances and events to everyone.
          - If you make a mistake, say sorry once. Then correct it.
        anotherWay: A stereotype is like guessing someone's shoe size from their postcode. You will often be wrong, and they are the one who has to wear the shoes. It takes five seconds to ask.
      - type: diagram
        diagram:
          kind: steps
          title: Stop a guess
          steps:
            - label: Notice
              detail: I am guessing from their group
            - label: Check
              detail: What do I really know?
            - label: Ask
              detail: Would you like to do this?
            - label: Act
              detail: Use their answer
        caption: A guess that is meant kindly needs the same check.
      - type: example
        heading: The course in Leeds
        situation: Tom is collecting names for a two-day course. He nearly leaves out Aisha, because she has a baby.
        steps:
          - He notices that he is guessing about mothers.
          - He knows only that her work is good.
          - He sends the same offer to the whole team.
        result: Aisha says yes. Tom's kind guess would have cost her a qualification.
      - type: task
        heading: Who is missing?
        instruction: Think of a work or social event that you know. Who would find it hard to join? Plan one change.
        lookFor:
          - You thought about the time, place, cost or food.
          - You would ask people, and not guess.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - A stereotype is an idea, prejudice is a feeling and discrimination is an action.
          - Ask the person. Do not decide for them.
          - After a mistake, say sorry and change.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Equality: A fair chance for everyone
      - Equity: Support that fits each person's need
      - Diversity: The mix of people
      - Inclusion: Everyone takes part and is heard
    explanation: Equality is the aim. Equity and inclusion help a diverse group to reach it.
    hints:
      - Recall the four words, and the bakery.
      - Start with the word that you know best.
      - Diverse means varied.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Three trainees take a stock test. One has poor sight and gets a large-print copy. Another says that this is unfair. Which reply is right?
    options:
      - It is unfair, because all must get the same paper: same-is-fair
      - It is fair only if her pass mark is raised: Large print does not make the questions easier.
      - It removes a barrier, and the test is the same
      - She should be let off the test: She can do the test. She needs to be able to read it.
    explanation: Large print gives her the same chance to show what she knows.
    hints:
      - Recall the four words, and the bakery.
      - Ask what the test is meant to measure.
      - Does large print make the questions easier?
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What is a team likely to gain when everyone is included? Choose all that apply.
    options:
      - More ideas are shared
      - Problems are reported sooner
      - Fewer people leave
      - Nobody ever disagrees: Included people feel safe to disagree. That is useful.
      - Rules are no longer needed: A team still needs clear rules.
    explanation: People who are heard tend to stay, and to say what they notice.
    hints:
      - Recall the four words, and the bakery.
      - Think how you act when people listen to you.
      - Be careful of claims that say never or no longer.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which sentence shows that this diverse team is not inclusive?
    text: The team's ages run from 18 to 67. Its members speak six languages. [The same three friends make every decision over lunch.] Half of the staff work part time, and two of them work from home.
    misconception: mix-is-enough
    explanation: Three sentences describe the mix. One shows that most people have no say.
    hints:
      - Recall the four words, and the bakery.
      - Most of the sentences only describe the mix.
      - Look for who has a say.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A fixed idea about a group is [a stereotype]. Treating someone worse because of it is [discrimination].
    bank: [equity, inclusion]
    explanation: The idea becomes discrimination when someone acts on it.
    hints:
      - Separate what is known from what is guessed.
      - One gap is a thought and one is an action.
      - Two of the words describe fair treatment, so leave those out.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Is each statement evidence or an assumption?
    groups:
      Evidence: [Jo passed the forklift test, Ali asked for more hours, Pat made no till errors in May]
      Assumption:
        - Jo is too young to be careful
        - Ali will not want to work with women
        - Pat will retire soon, at her age
    explanation: Evidence is something that this person did or said.
    hints:
      - Separate what is known from what is guessed.
      - Could you check it in a record?
      - Guesses often rest on age, sex or faith.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Dev uses a wheelchair. You are choosing people for a trade show, and you think that it may tire him. What do you do?
    options:
      - Offer it to him, as you do to the others
      - Leave him out, to save him the worry: kind-guess
      - Ask his friend if he could manage: Dev is the one who knows.
      - Give him an office task instead: kind-guess
    explanation: Dev can decide, and can say whether he needs anything.
    hints:
      - Separate what is known from what is guessed.
      - Who knows best what Dev can do?
      - Look for the choice that leaves the decision with him.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Oluwaseun tells you that you have said her name wrongly for weeks. What is the best reply?
    options:
      - '"It is hard for me. May I call you Sue instead?"': That asks her to change, when you could learn.
      - '"Sorry. Please say it for me, so I get it right."'
      - '"I did not mean it, so please do not be upset."': That is about your feelings, and changes nothing.
      - '"You should have said."': That blames her.
    explanation: A short apology and a real change are enough.
    hints:
      - Separate what is known from what is guessed.
      - Think about what should be different tomorrow.
      - Who should make the effort?
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The mix of people in a team is its [diversity]. Making sure that they are all heard is [inclusion].
    bank: [prejudice, seniority]
    misconception: mix-is-enough
    explanation: A team can have a wide mix and still leave people out.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Does each action remove a barrier or lower the standard?
    groups:
      Removes a barrier: [Adding captions to a video, Giving a checklist in pictures, Offering a stool at the till]
      Lowers the standard:
        - Passing someone who failed a safety test
        - Ignoring one person's wrong orders
    explanation: Equity changes the support. The work must still be done well.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A firm hires many more women. Most leave within a year, and say that nobody listened to them. What should it work on first?
    options:
      - Hiring even more women: mix-is-enough
      - New photos for its job adverts: People already apply. The problem begins after they join.
      - Longer notice periods: That delays leaving. It does not remove the reason.
      - How ideas and chances are shared
    explanation: The firm gained diversity, but not inclusion.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: z4
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each example to its name.
    pairs:
      - '"All young people are lazy."': A stereotype
      - Disliking a new worker before you meet: Prejudice
      - Refusing someone a job because of their faith: Discrimination
    explanation: These are an idea, a feeling and an action.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence in this note is an assumption?
    text: Marek has worked in our warehouse team for the last three years. [He will not want the phone role, as he is from Poland.] He trained two new starters while the supervisor was away in May. He has asked about promotion.
    misconception: kind-guess
    explanation: Nobody has asked Marek. The writer guessed from where he was born.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You are planning a team meal. What helps everyone to join? Choose all that apply.
    options:
      - Check that the entrance has no steps
      - Use the usual pub, as nobody has complained: People who feel left out often say nothing.
      - Leave out people who do not drink: kind-guess
      - Ask everyone about food needs
      - Offer a choice of dates
    explanation: Ask, and remove barriers before you book.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each example to the word that fits best.
    pairs:
      - A team has people of many ages and faiths: Diversity
      - One worker gets software that reads text aloud: Equity
      - Each person is asked for a view at meetings: Inclusion
    explanation: Diversity is the mix, equity is support that fits, and inclusion is having a part.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are signs that a workplace is inclusive? Choose all that apply.
    options:
      - Nobody may have extra support: same-is-fair
      - Night staff hear the same news as day staff
      - Part-time staff are offered training
      - Quiet staff have a way to give ideas
      - Its website shows a mix of faces: mix-is-enough
    explanation: Inclusion shows in who gets information, chances and a say.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: A dyslexic worker gets spoken instructions as well as written ones. Complete the note.
    text: This is an example of [equity|diversity|prejudice]. It changes the [support|standard|pay], so that her chance is [equal|better than others|lower].
    misconception: same-is-fair
    explanation: Different support can give an equal chance.
    hints:
      - Recall the four words, and the bakery.
      - Separate who is there from how they are treated.
      - Fair support removes a barrier and keeps the standard.
  - id: s4
    type: sort
    difficulty: 1
    prompt: Sort these habits.
    groups:
      Includes people: [Learning to say a name, Offering overtime to everyone, Asking what would help]
      Leaves people out:
        - Sharing news only at the pub
        - Deciding that parents will not travel
        - Giving a nickname without asking
    explanation: Inclusive habits give everyone the same information and choices.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two sentences rest on a stereotype?
    text: Ken and Mia both have clean driving licences. Ken has not used the new app yet. [At 61, he will never learn it.] Mia asked to try the delivery round. [A woman would not like the van.]
    explanation: Both judge a person by their group, with no evidence.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
  - id: s6
    type: order
    difficulty: 3
    prompt: You catch yourself guessing that a colleague would not want a project. Put the fair steps in order.
    items:
      - Notice that it is a guess
      - Check what you really know
      - Ask the colleague
      - Act on their answer
    explanation: Noticing comes first. The colleague's own answer decides.
    hints:
      - Separate what is known from what is guessed.
      - Ask whether it is about this person or about a whole group.
      - A fair choice uses evidence, and lets people answer for themselves.
  - id: s7
    type: match
    difficulty: 2
    prompt: Match each example to its name.
    pairs:
      - Thinking that all older people are slow with phones: Stereotype
      - Disliking a newcomer for their accent: Prejudice
      - Refusing someone training because of their age: Discrimination
      - Giving one worker a screen reader: Equity
    explanation: A stereotype is an idea, prejudice is a feeling and discrimination is an action. Equity is support that makes chances equal.
  - id: s8
    type: sort
    difficulty: 3
    prompt: You are planning a team day. Sort these choices.
    groups:
      Includes people:
        - Asking everyone what they need
        - Choosing a place with no steps
        - Sending the plan in advance
      Leaves people out:
        - Deciding that a new parent will not want to come
        - Booking one set meal without asking
    explanation: Ask people what they need, and do not decide for them.
