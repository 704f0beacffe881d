label: Recognise harassment
summary: Tell harassment, sexual harassment and bullying from fair management and friendly talk.
builds: [treat-fairly, professional-ethics]
requires: [team-leading/equality]
related: [speaking-up, prevention]
glossary:
  - word: Harassment
    meaning: Unwanted behaviour, linked to a protected characteristic, that harms dignity or makes work hostile or humiliating.
  - word: Sexual harassment
    meaning: Unwanted sexual behaviour that harms dignity or makes work hostile or humiliating.
  - word: Dignity
    meaning: Your sense of being worth respect.
  - word: Bullying
    meaning: Behaviour or a misuse of power that insults, frightens or humiliates someone.
  - word: Tribunal
    meaning: A kind of court that decides disputes about work.
misconceptions:
  - id: only-a-joke
    name: It is not harassment if no harm was meant
    repair: The law looks at the purpose or the effect. A joke can be harassment even when no harm was meant.
  - id: must-object
    name: It is unwanted only if the person objects
    repair: People often laugh or stay quiet because they feel afraid. Behaviour can be unwanted when nobody has said stop.
  - id: must-repeat
    name: It has to happen more than once
    repair: One incident can be harassment. It does not have to be repeated.
  - id: only-on-site
    name: It counts only in the workplace
    repair: Work parties, work trips and messages between colleagues can all count as part of work.
lessons:
  - id: what-it-is
    title: Harassment and bullying
    askedAs: banter, joke, only once, did not mean it, nickname
    blocks:
      - type: explanation
        heading: Three things make harassment
        text: |-
          In the Equality Act 2010, **harassment** has three parts.

          - The behaviour is **unwanted**. The person does not have to say so first.
          - It is **linked to** age, disability, gender reassignment, race, religion or belief, sex or sexual orientation.
          - Its **purpose or effect** is to harm someone's dignity, or to make work frightening, hostile, humiliating or offensive.

          So "It was only a joke" is no defence. A tribunal asks how the person felt, what the situation was, and whether that effect was reasonable.

          One incident can be enough. It can also harass someone who only overhears it.

          **Bullying** insults or humiliates too, but needs no link to a characteristic. Report both. Fair, private feedback on your work is neither.
        plain:
          - Harassment has three parts. First, the person does not want the behaviour. They do not have to say so.
          - Second, it is about age, disability, being trans, race, religion or belief, sex or sexual orientation.
          - Third, it makes the person feel shamed, afraid or offended, or it is meant to.
          - A joke can be harassment. So can one event, or words that you only overhear.
          - A tribunal is a court for work problems. It asks how the person felt, and what the situation was. It asks if the feeling was reasonable.
          - Bullying also insults or shames someone. It can be about anything. Report bullying and harassment.
          - Fair, private comments on your work are not bullying or harassment.
        anotherWay: If you stand on someone's foot, it hurts whether you meant it or not. You do not tell them that it cannot hurt. You move your foot. Harassment law also looks at the harm, and not only at what you meant.
      - type: diagram
        diagram:
          kind: comparison
          title: Three kinds of behaviour
          columns:
            - heading: Fair management
              tone: good
              points: [Pointing out an error in private, Setting a fair deadline]
            - heading: Bullying
              tone: caution
              points: [Shouting insults about work, Setting someone up to fail]
            - heading: Harassment
              tone: danger
              points: [Mocking a disability, Racist jokes]
        caption: Bullying and harassment are both wrong. The link to a characteristic brings in the Equality Act.
      - type: example
        heading: The nickname
        situation: Workers at a depot in Stoke call Alan, who is 62, "the fossil". He smiles, but he has begun to eat lunch in his car.
        steps:
          - It is unwanted. His smile does not show that he agrees.
          - It is linked to his age.
          - It humiliates him, and it is reasonable for him to feel that.
        result: All three parts are there. It is harassment, even if the others like Alan.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Harassment is unwanted, is linked to a characteristic, and has a harmful purpose or effect.
          - One incident can be enough.
          - Fair feedback is not bullying.
  - id: sexual
    title: Sexual harassment
    askedAs: flirting, compliment, touching, work party
    blocks:
      - type: explanation
        heading: Unwanted sexual behaviour
        text: |-
          This lesson describes sexual harassment. You can pause at any time. The Acas helpline gives free, private advice on 0300 123 1100.

          **Sexual harassment** is unwanted behaviour of a sexual kind. Its purpose or effect is to harm dignity, or to make work hostile or humiliating.

          It can be words, pictures, staring or touch. Anyone can do it, and it can happen to anyone.

          It counts at **work parties, on work trips and online**, as well as in the workplace.

          Silence does not mean yes. People may fear for their job. Behaviour that was once welcome can become unwanted.

          It is also unlawful to treat someone worse because they refused it, or because they put up with it.

          Sexual assault and stalking are crimes too. Call 999 if someone is in danger now.
        plain:
          - This lesson is about sexual harassment. You can pause at any time. For free, private advice, phone Acas on 0300 123 1100.
          - Sexual harassment is sexual behaviour that a person does not want. It shames, frightens or offends them, or it is meant to.
          - It can be words, pictures, staring or touch. Anyone can do it. It can happen to anyone.
          - The law covers the workplace, work parties, work trips and online messages.
          - A person who says nothing has not agreed. A person who agreed before can change their mind.
          - Nobody may be treated worse for refusing the behaviour, or for not refusing it.
          - Sexual assault and stalking are crimes. Call 999 if someone is in danger now.
        anotherWay: Before you speak or act, ask two questions. Do I know that this is welcome? Could this person easily tell me no? A new starter may not feel able to say no to the person who writes the rota. If you are unsure, do not do it.
      - type: diagram
        diagram:
          kind: comparison
          title: Forms of sexual harassment
          columns:
            - heading: Words
              tone: caution
              points: [Sexual jokes, Remarks about a body, Asking again after a no]
            - heading: Without words
              tone: caution
              points: [Staring at a body, Sexual pictures, Sexual gestures]
            - heading: Touch
              tone: danger
              points: [Unwanted hugs or kisses, Unwanted massage]
        caption: It does not have to involve touch.
      - type: example
        heading: After the party
        situation: At a work party, Rob asks Lena for a date. She says no. He sends her sexual messages that night. Next week he cuts her shifts.
        steps:
          - Asking once, politely, is not usually harassment. Her no should have ended it.
          - The messages are sexual and unwanted. It does not matter that they came after hours.
          - Cutting her shifts treats her worse because she refused.
        result: The messages and the lost shifts are both unlawful harassment.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Sexual harassment can be words, pictures or touch.
          - Work events and online messages count.
          - Nobody may be treated worse for saying no.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the meaning of harassment.
    text: It is [unwanted|repeated|violent] behaviour linked to a protected characteristic. The law looks at its purpose or its [effect|length|cost].
    explanation: It need not be repeated or violent. The effect alone can be enough.
    hints:
      - Recall the three parts of harassment.
      - Think of Alan and his nickname.
      - His colleagues meant no harm, but it still counted.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Sort each behaviour by the name that fits best.
    groups:
      Fair management: [Asking in private why you were late, Asking you to redo faulty work]
      Bullying: [Calling you useless in front of the team, Hiding your tools so that you fail]
      Harassment: [Copying your foreign accent, Mocking your prayers]
    explanation: Harassment is linked to a characteristic, such as race or religion. Bullying need not be.
    hints:
      - Recall the three parts of harassment.
      - First find the two that are reasonable.
      - Of the others, which are about race or religion?
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Kerry makes jokes about a colleague's stammer, which is a disability. He feels humiliated. She says that she was being friendly. Can it be harassment?
    options:
      - Yes, because of its effect on him
      - No, because she meant no harm: only-a-joke
      - Only if he has asked her to stop: must-object
      - Only if a manager heard it: No witness is needed.
    explanation: It is unwanted, linked to disability and humiliating.
    hints:
      - Recall the three parts of harassment.
      - The law says purpose or effect.
      - Only one of those two is needed.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which of these could be harassment? Choose all that apply.
    options:
      - Jokes about gay people that you overhear each day
      - A poster that mocks a religion
      - Being refused leave because the week is full: That has a fair reason, and no link to a characteristic.
      - A polite reminder to wear safety boots: That is a fair instruction.
      - One racist insult, never repeated
    explanation: It can happen once, and it need not be aimed at you.
    hints:
      - Recall the three parts of harassment.
      - Check each one for a link to a characteristic.
      - It does not have to be repeated or aimed at you.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these forms of sexual harassment.
    groups:
      Words:
        - Questions about someone's sex life
        - Sexual jokes
      Without words:
        - Staring at someone's body
        - Showing sexual pictures
      Touch: [An unwanted shoulder rub, An unwanted kiss]
    explanation: All three forms can be sexual harassment.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Is anything said aloud?
      - Is there any contact?
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Where can sexual harassment count as part of work? Choose all that apply.
    options:
      - Nowhere outside paid hours: only-on-site
      - In the team's group chat
      - At the firm's summer party
      - At a hotel on a work trip
    explanation: The link with work matters more than the place or the time.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Ask why the people are together.
      - Recall Rob's messages after the party.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A manager often comments on an apprentice's body. The apprentice hates it, but he laughs nervously. Which is true?
    options:
      - His laugh shows that it is welcome: must-object
      - It counts only if she touches him: Words alone can be sexual harassment.
      - It can be sexual harassment
      - The law protects only women: It protects everyone.
    explanation: He may not feel able to object to his manager. It is still unwanted.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about who has the power.
      - Why might someone laugh when they are unhappy?
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which two sentences describe harassment?
    text: Sam and Jo dated last year, and Jo ended it. They still work on the same ward. [Sam keeps sending Jo sexual messages.] Jo has asked to swap a shift. [Sam blocks Jo's training because Jo ignores the messages.]
    explanation: A past relationship does not make the messages welcome. Punishing a refusal is harassment too.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Look at what Sam does now.
      - One is sexual behaviour. The other punishes a refusal.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are true of harassment? Choose all that apply.
    options:
      - Harm must be intended: only-a-joke
      - One incident can be enough
      - A joke can count
      - The person must object first: must-object
    explanation: The test is unwanted behaviour with a harmful purpose or effect.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence describes harassment?
    text: '[The supervisor told Femi that people from his country are always careless.] She checked his work. She asked him to repack two boxes, because the tape had come loose underneath. She set a new deadline.'
    explanation: The remark is linked to race, which includes nationality. The rest is ordinary management.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A chef screams insults at every junior cook about their cooking. None is linked to a protected characteristic. What is this?
    options:
      - Harassment under the Equality Act: That needs a link to a characteristic, or sexual behaviour.
      - Bullying, which should be reported
      - Fair management, as all are treated alike: Insulting everyone is not fair management.
      - Indirect discrimination: That is about a rule that is harder for one group.
    explanation: Bullying needs no link to a characteristic. The employer should still stop it.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Sexual harassment is sexual behaviour that is [unwanted|repeated|physical]. It can happen to [anyone|women only|junior staff only].
    explanation: It need not be repeated or physical, and everyone is protected.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker posts one sexual picture in the team chat on a Sunday. A colleague finds it degrading. Which is true?
    options:
      - It is private, because it was a Sunday: only-on-site
      - It counts only if he does it again: must-repeat
      - It is fine if it was a joke: only-a-joke
      - It can be sexual harassment at work
    explanation: A team chat is connected with work, and once can be enough.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these behaviours.
    groups:
      Usually acceptable:
        - Praising a colleague's talk
        - Inviting the whole team for coffee
      Could be sexual harassment:
        - Asking for a date again after a no
        - Rating colleagues' bodies
        - Hugging someone who pulls away
    explanation: Friendly behaviour is fine. Unwanted sexual attention is not.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each case to the name that fits best.
    pairs:
      - A leader explains an error in private: Fair management
      - A leader mocks a worker's ideas at every meeting: Bullying
      - A leader mocks a worker's hearing aid: Harassment
    explanation: The hearing aid links the behaviour to disability.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each statement about harassment true or false?
    groups:
      'True': [It can affect someone who overhears, It can happen only once, It can be a picture]
      'False': [Laughing proves that it was welcome, It needs a witness, It must be deliberate]
    explanation: What matters is that it is unwanted, linked to a characteristic and harmful.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A remark was not meant to offend. What does a tribunal weigh to decide whether it was harassment? Choose all that apply.
    options:
      - Whether that effect was reasonable
      - The situation in which it was said
      - Whether it was said at least three times: must-repeat
      - How good the speaker is at the job: Good work does not excuse harassment.
      - How the person felt
    explanation: It weighs the person's feelings, the circumstances and what is reasonable.
    hints:
      - Recall the three parts of harassment.
      - Look for a link to a protected characteristic.
      - Think about the effect on the person, as well as what was meant.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these can be sexual harassment? Choose all that apply.
    options:
      - A sexual calendar on the wall
      - Staring at a colleague's body
      - Telling someone that their report is late: That is about work, and is not sexual.
      - Sexual jokes in the van
      - Asking who wants tea: That is ordinary friendly talk.
    explanation: Words, pictures and looks can all count.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two statements are wrong?
    text: 'A man can be sexually harassed by a colleague. [It never counts at a leaving party.] A message in a group chat can be harassment. [Staying silent means that you agree.] Some harassment is also a crime.'
    explanation: Work events can count, and silence is not agreement.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Nia refuses her supervisor's sexual advances. He then gives her the worst shifts. Complete the note.
    text: The change of shifts is [unlawful|unkind but lawful|his own choice], because its reason is her [refusal|skill|contract]. She [does not need|needs] to show that he touched her.
    explanation: Worse treatment for refusing sexual behaviour is a form of harassment.
    hints:
      - Ask whether the behaviour is sexual, and whether it is wanted.
      - Think about how it is connected with work.
      - It needs no touch, no repeat and no spoken objection.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these events at work.
    groups:
      Could be harassment:
        - One cruel joke about a colleague's religion
        - Sexual pictures in the team's group chat
        - Unwanted touching at the staff party
      Is not harassment:
        - Fair, private feedback on late work
        - Asking everyone to follow the rota
    explanation: One incident can be enough, and work events and messages count. Fair feedback is not harassment.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the description of harassment.
    text: It is conduct that is [unwanted|repeated|planned]. It can be judged by its purpose or its [effect|length|cost]. The fewest incidents that can count is [one|two|three].
    explanation: Harassment is unwanted. It need not be deliberate or repeated.
