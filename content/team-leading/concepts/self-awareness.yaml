label: Build self-awareness
summary: Notice your reactions and biases, and use feedback and reflection to change one behaviour at a time.
related:
  - leadership-styles
  - feedback
  - equality
builds: [keep-learning, stay-calm]
glossary:
  - word: Bias
    meaning: A habit of unfair judgement.
  - word: Halo effect
    meaning: Assuming that one strength means other strengths.
  - word: Affinity bias
    meaning: Favouring people who are like you.
  - word: Recency bias
    meaning: Letting the latest event hide the longer record.
  - word: Reflect
    meaning: Think about what happened, and why.
  - word: Emotional intelligence
    meaning: Noticing and managing your own feelings, and understanding other people's.
  - word: Gibbs
    meaning: 'A cycle for reflection: description, feelings, evaluation, analysis, conclusion and action plan.'
  - word: Johari window
    meaning: A grid of what you know about yourself, and what others know about you.
misconceptions:
  - id: knowing-cures
    name: Knowing about bias removes it
    repair: Bias works even when you know about it. Set your criteria first, and compare written evidence.
  - id: intent-shows
    name: People can see what I meant
    repair: Other people see only what you did. Ask them what effect it had.
lessons:
  - id: reactions
    title: Notice your reactions
    askedAs: lose my temper, favourites
    blocks:
      - type: explanation
        heading: Pause, then check
        text: |-
          **Self-awareness** is knowing what you feel and how you affect others. When something angers you, name the feeling, pause, check the facts and then choose a response. Watch for three **biases**, or habits of unfair judgement.

          - **Halo effect:** one strength makes you assume others.
          - **Affinity bias:** you favour people who are like you.
          - **Recency bias:** the latest event hides the longer record.

          Knowing about bias does not remove it. Set your criteria first and compare written evidence. Personality quizzes can start a conversation, but people often get a different type on a second try. Do not use them to assign work.
        plain:
          - Self-awareness is knowing what you feel and how you affect others.
          - When you are angry, name the feeling. Pause. Check the facts. Then choose a response.
          - A bias is a habit of unfair judgement. The halo effect is assuming that one strength means many.
          - Affinity bias is favouring people who are like you.
          - Recency bias is judging by the latest event.
          - Knowing about bias is not enough. Set criteria first and compare written evidence.
          - Personality quiz types often change. Use them to start a conversation, not to assign work.
        anotherWay: A driver cannot see everything around the car, however hard she tries. So she uses mirrors, in a fixed routine. Your judgement also misses things. Written criteria and dated notes are your mirrors. They show what your first impression left out.
      - type: diagram
        diagram:
          kind: steps
          title: From reaction to response
          steps:
            - label: Name the feeling
              detail: '"I am annoyed"'
            - label: Pause
              detail: Send nothing yet
            - label: Check the facts
              detail: What do I really know?
            - label: Choose a response
              detail: What result do I want?
        caption: You do not have to stop the feeling. You only have to choose what you do next.
      - type: example
        heading: Choosing a deputy
        situation: Marek needs a deputy for his Glasgow shop. He thinks first of Ross, who supports the same football club.
        steps:
          - He asks himself why, and notices possible affinity bias.
          - 'He writes three criteria: accurate cash counts, calm complaint handling and clear handovers.'
          - He compares six months of evidence for everyone who is interested.
        result: Aisha has the strongest record. Marek can explain his choice to anyone.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Name the feeling, pause, check and choose.
          - Criteria and written evidence reduce bias.
          - A personality type is not evidence of ability.
  - id: reflect
    title: Learn from what happened
    askedAs: reflect, look back
    blocks:
      - type: explanation
        heading: Reflection that changes something
        text: |-
          You know what you meant. Other people know only what you did. So ask for feedback, and make the question **specific**: "What one thing would make my handovers clearer?" Thank the person and ask for an example. Do not defend yourself. Give most weight to a pattern that several people report.

          David Kolb's **learning cycle** has four stages: have an experience, reflect on it, draw a conclusion and test a change. Real learning is less tidy, but the cycle is a useful reminder to act. End with a **development goal**: one behaviour, a date and a way to check it.
        plain:
          - Other people see what you do, not what you mean.
          - Ask a specific question, such as "What one thing would make my handovers clearer?"
          - Say thank you and ask for an example. Do not defend yourself.
          - Give most weight to a pattern that several people report.
          - Kolb's cycle is experience, reflect, conclude and test. Real learning is less tidy.
          - End with a development goal. It names one behaviour, a date and a way to check.
        anotherWay: A good cook tastes the soup, works out what is missing, changes one thing and tastes again. Making the same soup for ten years without tasting it teaches nothing. Experience only improves you when you check it and try something different.
      - type: diagram
        diagram:
          kind: steps
          title: Kolb's learning cycle
          cycle: true
          steps:
            - label: Experience
              detail: Something happens
            - label: Reflect
              detail: What did I notice?
            - label: Conclude
              detail: What does it teach me?
            - label: Test
              detail: Try one change
        caption: Each test gives you a new experience to learn from.
      - type: example
        heading: The quiet meeting
        situation: Bronwen leads a housing team in Cardiff. Nobody offers ideas in her meetings.
        steps:
          - She asks three people what one thing she could change. Two say that she answers her own questions.
          - She concludes that she does not leave enough time to think.
          - For the next month she waits ten seconds after each question, and counts who speaks.
        result: Five people now speak in most meetings. Her count shows that the change helped.
      - type: task
        heading: Reflect on one conversation
        instruction: 'Think of a recent conversation that went badly. Write four lines: what happened, what you noticed, what you conclude and what you will try.'
        lookFor:
          - You described your own behaviour.
          - Your change is something that another person could see.
          - You gave a date and a way to check.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Ask specific questions and look for patterns.
          - Experience, reflect, conclude, test.
          - A development goal has a behaviour, a date and a check.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each bias to its meaning.
    pairs:
      - left: Halo effect
        right: One strength makes you assume others
      - left: Affinity bias
        right: You favour people who are like you
      - left: Recency bias
        right: The latest event hides the longer record
    explanation: Each bias puts something easy to notice in place of the full evidence.
    hints:
      - Look closely at each name.
      - One is about time and one is about similarity.
      - Affinity means feeling alike. Recency comes from "recent".
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What is a known weakness of personality type quizzes?
    options:
      - text: People need a manager to answer for them
        feedback: A manager's answers would add that manager's own bias.
      - text: People in junior roles get less accurate results
        feedback: The limits of a quiz are the same at every level.
      - text: People of each type can do just one kind of work
        feedback: People of every type succeed in many kinds of work.
      - text: People often get a new type on a second try
        right: true
    explanation: Types often change between attempts, and they do not show what a person can do.
    hints:
      - Think about how dependable the result is.
      - Imagine taking the quiz again next month.
      - The result may not be the same.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Dev has worked well for 11 months. Last week he made one mistake. His leader rates his whole year as poor. Which explanation fits?
    options:
      - text: Sound use of evidence
        feedback: One week is not fair evidence for a whole year.
      - text: Recency bias
        right: true
      - text: The halo effect
        feedback: That is when one strength makes you assume others.
      - text: Affinity bias
        feedback: Nothing here is about Dev being like or unlike his leader.
    explanation: The latest event has hidden the longer record. Dated notes would have prevented this.
    hints:
      - Notice when the mistake happened.
      - Compare the period judged with the period remembered.
      - The newest event counted for too much.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Helen must choose one of three people for a course. One is her close friend. What will best reduce bias?
    options:
      - text: Choose first, then write down her reasons
        feedback: Reasons written afterwards tend to defend the first impression.
      - text: Leave her friend out, to be seen as fair
        feedback: This disadvantages her friend for a reason unrelated to work.
      - text: Set criteria, then compare each record
        right: true
      - text: Remind herself firmly to stay neutral
        feedback: Knowing about a bias does not remove it.
        misconception: knowing-cures
    explanation: Criteria set in advance make her judge all three people on the same evidence.
    hints:
      - Good intentions are not enough.
      - Look for a method that tests everyone in the same way.
      - Decide what matters before looking at the names.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the stages of Kolb's learning cycle in order, starting with the event itself.
    items:
      - Have an experience
      - Reflect on it
      - Draw a conclusion
      - Test a change
    explanation: You think about what happened, decide what it means and then try something new.
    hints:
      - Start with something happening.
      - You need to think before you know what to change.
      - The test comes last.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which question is most likely to get a team leader useful feedback?
    options:
      - text: '"Are you happy with me as your team leader?"'
        feedback: This invites a polite yes and gives nothing to change.
      - text: '"My briefings are clear enough, aren''t they?"'
        feedback: This tells the person which answer you want.
      - text: '"Do you have any thoughts about things in general?"'
        feedback: This is too wide for most people to answer.
      - text: '"What one thing would improve my briefings?"'
        right: true
    explanation: A specific question about one activity makes an honest, usable answer easier.
    hints:
      - Imagine the likely reply to each.
      - Set aside questions that a yes or no would answer.
      - Look for a request for a single change.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A team member tells Yusuf that he sometimes seems impatient. He is surprised. What should he do first?
    options:
      - text: Promise never to do it again
        feedback: He does not yet know which behaviour to change.
      - text: Assure her that he never means it
        feedback: His intention does not change the effect on her.
      - text: Thank her and ask for an example
        right: true
      - text: Explain the pressure that he is under
        feedback: This defends him and discourages future feedback.
    explanation: An example turns a general impression into a behaviour that he can change.
    hints:
      - What does Yusuf still not know?
      - Avoid both defending and promising.
      - He needs to hear about one real occasion.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: After a confused handover, Tariq thinks it over and concludes that a checklist would help. Next week he hands over in the old way. Which stage of Kolb's cycle did he miss?
    options:
      - text: Testing out a new method
        right: true
      - text: Drawing a conclusion
        feedback: He did conclude that a checklist would help.
      - text: Having an experience
        feedback: The confused handover was his experience.
      - text: Reflecting on events
        feedback: He did think the handover over.
    explanation: A conclusion changes nothing until it is tried.
    hints:
      - List the four stages.
      - Tick off each thing that Tariq did.
      - He never used the checklist.
  - id: q9
    type: chooseSeveral
    difficulty: 3
    prompt: Three people tell Grace that she interrupts. Which of these are complete development goals? Choose all that apply.
    options:
      - text: Stop interrupting people in our team meetings
        feedback: This has a behaviour, but no date and no check.
      - text: Pause before replying, and ask the same three people about it on 1 July
        right: true
      - text: Let each speaker finish, and have Ali count my interruptions until 30 June
        right: true
      - text: Become a kinder and more patient leader by 30 June
        feedback: This has a date, but no behaviour and no check.
    explanation: A development goal names one behaviour, a date and a way to check.
    hints:
      - A complete goal has three parts.
      - Test each for a behaviour, a date and a check.
      - Look for goals that involve someone else in checking.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: An email makes you angry. Put the steps in order.
    items: [Name the feeling and pause, Check the facts, Choose a response, Send your reply]
    explanation: The pause makes room for the facts.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each thought to its bias.
    pairs:
      - '"He went to my school, so he will fit in."': Affinity bias
      - '"She is so tidy that she must be accurate."': Halo effect
      - '"He was late today, so it was a poor year."': Recency bias
    explanation: Each one uses something other than the whole record.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What reduces bias when you choose someone for a role? Choose all that apply.
    options:
      - Comparing written evidence
      - Setting criteria first
      - Using a personality quiz: People often get a different type on a second try.
      - Trusting yourself, as you have had bias training: knowing-cures
    explanation: A fair method does more than good intentions.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice on receiving feedback.
    text: First [thank|correct|warn] the person. Then ask for [an example|an apology|a witness].
    explanation: Defending yourself stops people from telling you more.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which question will bring the most useful feedback?
    text: '[What one thing would make my rotas clearer?] Am I a good leader? Is everything all right with the way that I run things? You find my weekly meetings useful, don''t you?'
    explanation: A specific question is easier to answer honestly.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Three people say separately that your emails sound angry. You never feel angry when you write them. What do you do?
    options:
      - Ask for examples, and try a change
      - Explain that they have misread your meaning: intent-shows
      - Wait until the whole team says it: Three separate reports are already a pattern.
      - Stop sending emails: That avoids the lesson, and loses a useful channel.
    explanation: A pattern tells you about your effect, whatever you meant.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is self-awareness in a leader?
    options:
      - text: Keeping every feeling hidden from your team
        feedback: Hiding a feeling is not the same as understanding it.
      - text: Knowing your feelings and your effect on others
        right: true
      - text: Being certain that your own judgement is unbiased
        feedback: A self-aware leader expects to have biases.
      - text: Knowing which personality type you belong to
        feedback: A quiz type can change and says little about your effect.
    explanation: Self-awareness covers both what happens inside you and how others experience you.
    hints:
      - It has two sides.
      - One looks inward and one looks outward.
      - It includes how your behaviour affects people.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Zoe is a superb speaker. Her leader assumes that she must also be good with budgets. Which explanation fits?
    options:
      - text: Sound use of evidence
        feedback: Speaking well is not evidence about budgets.
      - text: Recency bias
        feedback: The judgement does not depend on a recent event.
      - text: The halo effect
        right: true
      - text: Affinity bias
        feedback: Nothing says that Zoe is like her leader.
    explanation: One strength has made the leader assume another.
    hints:
      - What evidence is there about budgets?
      - See where the good opinion came from.
      - One talent is being used to judge another.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: An email blames Paul's team for a late order. He notices that he is angry. Nothing is urgent. What should he do next?
    options:
      - text: Forward it to the team for sympathy
        feedback: This spreads the anger and checks nothing.
      - text: Wait, then check the order records
        right: true
      - text: Apologise now, to keep good relations
        feedback: He does not yet know whether his team was at fault.
      - text: Reply now, while he feels strongly
        feedback: He would be reacting before he knows the facts.
    explanation: After naming the feeling, pause and check the facts. Then choose a response.
    hints:
      - He has already named the feeling.
      - Recall the two steps before responding.
      - He does not know yet what happened.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Four of Anya's six staff say separately that her instructions are rushed. Her deputy says that they are fine, and Anya agrees with him. What should she give most weight to?
    options:
      - text: Her knowledge of what she meant
        feedback: Other people receive what she does, not what she means.
      - text: Her result in a personality quiz
        feedback: A quiz cannot show how her instructions are received.
      - text: The pattern in the four reports
        right: true
      - text: The view of her senior colleague
        feedback: One person's rank does not outweigh several separate reports.
    explanation: A pattern that several people report is the best guide to her effect on others.
    hints:
      - Who can best judge her effect?
      - Compare how many sources support each view.
      - Several people said the same thing separately.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each note to its stage in Kolb's cycle.
    pairs:
      - '"My meeting ran late."': Experience
      - '"I thought about where the time went."': Reflect
      - '"I need a time for each item."': Conclude
      - '"On Friday I tried a timed agenda."': Test
    explanation: The cycle ends in a change that you try.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What does a development goal need? Choose all that apply.
    options:
      - A list of all your faults: One change is easier to make.
      - A date
      - One behaviour
      - A way to check it
      - Your personality type: A type is not something that you do.
    explanation: Name what you will do, by when, and how you will know.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two lines of this yearly review show bias?
    text: Ola met 11 of the 12 monthly targets that we agreed last April. [She had a bad day last week, so I rate her year as poor.] Tim met 7 of his 12 monthly targets over the same year. [He shares my hobbies, so I see him as a future leader.]
    explanation: The first is recency bias, and the second is affinity bias.
    hints:
      - Separate the facts from the feeling.
      - Ask what the judgement is really based on.
      - Written evidence and specific feedback are safer than impressions.
