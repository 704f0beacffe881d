label: Brief and listen
summary: Give short, clear briefings through the right channel, and listen well enough to find the real issue.
related:
  - feedback
  - coaching
  - delegation
  - leading-change
builds: [explain-clearly, listen]
glossary:
  - word: Briefing
    meaning: A short talk that tells people what to do and why.
  - word: Open question
    meaning: A question that invites a full answer.
  - word: Closed question
    meaning: A question that confirms one fact.
  - word: Leading question
    meaning: A question that suggests the answer you want.
  - word: Channel
    meaning: The way a message is sent, such as a call or an email.
misconceptions:
  - id: nod-means-clear
    name: A nod shows understanding
    repair: People nod when they are unsure too. Ask them to say the plan back in their own words.
  - id: eye-contact
    name: Eye contact shows attention and honesty
    repair: Eye contact varies between people and cultures. Many people listen better when they look away.
lessons:
  - id: briefing
    title: Give a clear briefing
    askedAs: run a meeting, huddle, nobody listens
    blocks:
      - type: explanation
        heading: Say it, then check it
        text: |-
          A briefing has worked when people know what to do. Give the **main point** first, then the **reason**, then **who does what by when**. Finish by asking someone to **say the plan back** in their own words. A nod does not prove understanding.

          Choose the channel to suit the message. Speak directly when it is urgent. Talk in private when it is personal. Write down details that people will need later. Reach anyone who was absent.

          You may hear that words carry only 7% of meaning. That figure came from small experiments about feelings. It does not apply to instructions.
        plain:
          - Give the main point first. Then give the reason.
          - Say who does what, and by when.
          - Ask someone to say the plan back in their own words. A nod is not proof.
          - Speak directly for urgent news. Talk in private for personal news.
          - Write down details that people need later. Tell anyone who was absent.
          - Some people say words carry only 7% of meaning. That came from small experiments about feelings. It does not apply to instructions.
        anotherWay: A delivery is not complete when the parcel leaves the depot. It is complete when the right person signs for it. Treat a message in the same way. Hearing your plan said back to you is the signature.
      - type: diagram
        diagram:
          kind: steps
          title: A two-minute briefing
          steps:
            - label: Main point
              detail: What is happening?
            - label: Reason
              detail: Why does it matter?
            - label: Actions
              detail: Who does what, by when?
            - label: Check
              detail: Hear the plan said back
        caption: People remember more when they hear the main point before the detail.
      - type: example
        heading: The broken lift
        situation: Carmen leads housekeeping in a York hotel. The service lift is being repaired today.
        steps:
          - She says, "The service lift is closed until 2 pm, because the door is being repaired."
          - She adds, "Pavel, please take the linen up in guest lift B by 10 am."
          - She asks, "So that I know I was clear, what is your plan?" Pavel says lift A, so she corrects it.
          - She writes the details on the board for the late starters.
        result: The check found a misunderstanding before it cost any time.
      - type: task
        heading: Brief in 30 seconds
        instruction: Imagine that tomorrow's delivery will arrive two hours early. Say aloud, or write, a briefing of four sentences.
        lookFor:
          - The change comes first, and then the reason.
          - An action has a name and a time.
          - Your check cannot be answered with yes or no.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Main point, reason, actions, check.
          - Match the channel to the message.
          - Hear the plan said back.
  - id: listening
    title: Listen to understand
    askedAs: active listening, questions
    blocks:
      - type: explanation
        heading: Find the real issue
        text: |-
          **Active listening** means working to understand before you respond. Stop other tasks and allow silence, because some people need longer to think.

          - **Open questions** invite a full answer: "What happened?"
          - **Probing questions** seek detail: "Which part was slow?"
          - **Closed questions** confirm a fact: "Was it Monday?"

          Avoid **leading questions**, which suggest the answer that you want. Then **summarise** in your own words and ask whether you have it right. Add no advice or blame yet.

          Do not judge attention or honesty by eye contact. It varies between cultures, and many autistic people listen better when they look away.
        plain:
          - Active listening means understanding before you respond. Stop other tasks and allow silence.
          - An open question invites a full answer.
          - A probing question asks for more detail.
          - A closed question confirms one fact.
          - Avoid leading questions. They suggest the answer that you want.
          - Summarise and ask if you are right. Do not add advice or blame yet.
          - Eye contact does not show attention or honesty. It varies between cultures, and many autistic people listen better without it.
        anotherWay: A good doctor does not write a prescription as you walk in. She asks what is wrong, asks where it hurts, and repeats what she has heard. Advice that comes before listening is a prescription for a guess.
      - type: diagram
        diagram:
          kind: steps
          title: From wide to narrow
          steps:
            - label: Open
              detail: '"What is happening?"'
            - label: Probe
              detail: '"Which part is hardest?"'
            - label: Confirm
              detail: '"Is it only on Fridays?"'
            - label: Summarise
              detail: '"So the issue is this. Is that right?"'
        caption: Start wide, so that your own guess does not limit the answer.
      - type: example
        heading: '"I hate this rota"'
        situation: Dylan, a care worker in Wrexham, says that he hates the new rota. His leader, Bea, assumes that he wants fewer weekends.
        steps:
          - She asks, "What is difficult about it?" and waits.
          - He mentions Thursdays. She asks which part of Thursday. The shift ends after his last bus.
          - She says, "So the hours are fine, but you cannot get home on Thursdays. Is that right?"
        result: Moving one shift by 20 minutes solves it. Her first guess was wrong.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Open, probe, confirm, summarise.
          - Allow silence and delay your advice.
          - Eye contact is not a test of attention or honesty.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the parts of a clear briefing in order.
    items:
      - State the main point
      - Give the reason
      - Say who does what by when
      - Ask for the plan to be said back
    explanation: The main point prepares people for the detail. The check shows whether it arrived.
    hints:
      - What must people hear even if they miss the rest?
      - Say why before you share out the work.
      - The check comes last.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each message to the best channel.
    pairs:
      - left: A spill that is dangerous now
        right: A direct spoken warning
      - left: A concern about one person's work
        right: A private conversation
      - left: Twelve new product codes
        right: A written list
    explanation: Urgent messages need speech, personal ones need privacy, and details need writing.
    hints:
      - Ask what each message needs most.
      - Think about speed, privacy and memory.
      - Nobody can remember twelve codes from hearing them.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Alan has explained a new way to lock up. Which question best checks understanding?
    options:
      - text: '"Are you happy with the new way?"'
        feedback: This checks feelings, not understanding.
        misconception: nod-means-clear
      - text: '"Would you like me to say it again?"'
        feedback: This is polite, but it shows nothing about what was understood.
      - text: '"What steps will you take tonight?"'
        right: true
      - text: '"Does all of that make sense to you?"'
        feedback: People often say yes even when they have misunderstood.
        misconception: nod-means-clear
    explanation: Hearing the plan in the other person's words shows what they really understood.
    hints:
      - Imagine each reply.
      - Which reply could reveal a mistake?
      - Avoid questions with a yes or no answer.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: At 2 pm a supplier recalls six batches of sandwiches that are on sale now. Another shift starts at 4 pm. How should the shop's team leader tell staff?
    options:
      - text: Email the full list of codes to both of the shifts
        feedback: Staff may not read an email while the sandwiches are on sale.
      - text: Speak to each shift and give a written list
        right: true
      - text: Give this shift the list and a spoken warning
        feedback: The later shift has not been told.
      - text: Speak to each shift and read out the codes
        feedback: Six batch codes are too much detail to remember.
    explanation: The message is urgent and detailed, and some people are absent. It needs speech and writing, for both shifts.
    hints:
      - This message has more than one need.
      - Think about urgency, detail and who is absent.
      - One channel is not enough, and neither is one shift.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an open question?
    options:
      - text: '"Did the order leave on time?"'
        feedback: This is closed, because yes or no answers it.
      - text: '"Was the order for Mr Shah?"'
        feedback: This is closed. It confirms one fact.
      - text: '"What happened with the order?"'
        right: true
      - text: '"You checked the order, didn''t you?"'
        feedback: This is leading, because it suggests the answer.
    explanation: An open question invites a full answer in the person's own words.
    hints:
      - Try answering each one.
      - Set aside any that yes or no would answer.
      - Open questions often begin with "what" or "how".
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Ola says, "I get jobs from you and from Sales, and both say that theirs comes first." Which reply is a summary?
    options:
      - text: '"So you find it hard to organise your time. Yes?"'
        feedback: This adds blame that was not in what Ola said.
      - text: '"So you have two sets of priorities. Is that right?"'
        right: true
      - text: '"Poor you. The same thing used to happen to me too."'
        feedback: This is sympathy. It does not check what you understood.
      - text: '"In future, just do my jobs before the others."'
        feedback: This is advice, given before the issue has been checked.
    explanation: A summary restates the meaning, adds nothing and asks for confirmation.
    hints:
      - A summary adds nothing new.
      - Rule out advice, blame and your own story.
      - Find Ola's point in different words.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are leading questions? Choose all that apply.
    options:
      - text: '"The training was useful, wasn''t it?"'
        right: true
      - text: '"Did the training start at nine?"'
        feedback: This is closed, but it does not suggest an answer.
      - text: '"Which part took the longest?"'
        feedback: This is a probing question. It asks for detail.
      - text: '"Surely you can finish by five?"'
        right: true
    explanation: A leading question shows which answer you want, so the reply tells you little.
    hints:
      - Listen for pressure.
      - Ask whether you can tell what the speaker hopes to hear.
      - A closed question is not always a leading one.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Finn looks at the floor during briefings. He always says the plan back correctly. What should his leader conclude?
    options:
      - text: He needs gentle coaching in making eye contact
        feedback: Eye contact is not needed, and forcing it may make listening harder.
        misconception: eye-contact
      - text: He is hiding a disagreement with the plan
        feedback: Eye contact is not a test of honesty.
        misconception: eye-contact
      - text: He is anxious and should be excused briefings
        feedback: This guesses at a cause and would leave him without information.
      - text: He understands, so nothing needs to change
        right: true
    explanation: Saying the plan back is evidence of understanding. Where someone looks is not.
    hints:
      - There are two pieces of evidence.
      - Decide which one is dependable.
      - He gets the plan right every time.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A leader asks an open question, and Tess replies, "The new system is a problem." The leader does not yet know why. What should the leader say next?
    options:
      - text: '"Shall I book you some training?"'
        feedback: This offers a remedy before the problem is known.
      - text: '"Try not to worry. It gets easier."'
        feedback: Reassurance ends the conversation without finding the issue.
      - text: '"Which part causes the trouble?"'
        right: true
      - text: '"It is the login, isn''t it?"'
        feedback: This leads Tess towards the leader's own guess.
    explanation: After an open question, probe for detail. Advice comes later.
    hints:
      - What is still unknown?
      - Recall the step after an open question.
      - Ask for detail without suggesting it.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort these questions.
    groups:
      Open:
        - '"How did the shift go?"'
        - '"What would help?"'
      Closed:
        - '"Is the van back?"'
        - '"Was it on Monday?"'
      Leading:
        - '"You are fine with that, aren''t you?"'
    explanation: Open questions invite detail. Leading questions push an answer.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice on briefings.
    text: Begin with the [main point|background|questions]. End by asking someone to [say the plan back|nod|sign a form].
    misconception: nod-means-clear
    explanation: Hearing the plan back shows whether it was understood.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence should have opened this briefing?
    text: The supplier rang yesterday. Their lorry has broken down. [Today's delivery will come at 3 pm, not 9 am.] They were very sorry.
    explanation: The main point goes first.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are part of active listening? Choose all that apply.
    options:
      - Summarising in your own words
      - Allowing silence
      - Insisting on eye contact: eye-contact
      - Giving advice as early as you can: Understand first.
    explanation: Work to understand before you respond.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which is the best check that a new closing routine is understood?
    options:
      - '"Talk me through what you will do."'
      - '"Is that all clear to everyone here?"': nod-means-clear
      - '"You have got that, haven''t you?"': That leads them to say yes.
      - '"Any questions?"': Silence proves nothing.
    explanation: Their own words show what they understood.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Jan says that late stock makes her miss her bus. Which reply is a summary?
    text: '[So when stock is late, you cannot leave on time.] You should get a bike. Everyone has that problem when the stock comes in late. Why did you not say so before?'
    explanation: A summary adds no advice or blame.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What should come first in a team briefing?
    options:
      - text: The main point
        right: true
      - text: The check of understanding
        feedback: There is nothing to check yet.
      - text: The list of actions
        feedback: People need to know what is happening first.
      - text: The full background
        feedback: Background makes little sense before the main point.
    explanation: Start with the main point, so that the detail has a meaning.
    hints:
      - Think about what people most need.
      - Imagine that they hear only one sentence.
      - Say what is happening.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A leader must give a fitter eight measurements to use next week. Which channel fits?
    options:
      - text: A written note
        right: true
      - text: A private chat
        feedback: Privacy does not help him to remember the numbers.
      - text: A team briefing
        feedback: Speech will not last until next week, and only one person needs it.
      - text: A phone call
        feedback: Spoken numbers are easily forgotten.
    explanation: Details that are needed later should be written down.
    hints:
      - Is it urgent, personal or detailed?
      - Think about when it will be used.
      - He will need to look at it again.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A leader asks Hana what would improve the stockroom. Hana is silent for three seconds and seems to be thinking. What should the leader do?
    options:
      - text: Move on to spare her feelings
        feedback: This loses her answer.
      - text: Suggest an answer to help her
        feedback: The leader would hear their own idea, not hers.
      - text: Wait for her to answer
        right: true
      - text: Ask a different question
        feedback: A second question interrupts her thinking.
    explanation: Active listening allows silence, because some people need longer to think.
    hints:
      - What is Hana doing?
      - Ask which choice lets her finish.
      - Silence does not need to be filled.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A trainer says, "Words carry only 7% of meaning, so do not plan the wording of safety briefings." What is the flaw?
    options:
      - text: The figure applies only to written messages
        feedback: The studies used speech and faces.
      - text: The true figure for all speech is about half
        feedback: No single figure applies to all speech.
      - text: The figure came from small studies about feelings
        right: true
      - text: The figure applies only to large audiences
        feedback: Audience size is not the issue. The studies were not about instructions.
    explanation: Small experiments about feelings say nothing about instructions, where exact words matter.
    hints:
      - Recall where the figure came from.
      - Compare that setting with a safety briefing.
      - Those experiments did not test instructions.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each question to its kind.
    pairs:
      - '"What happened?"': Open
      - '"Which part of that took longest?"': Probing
      - '"Did you lock it?"': Closed
      - '"Surely you agree?"': Leading
    explanation: Each kind does a different job.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Choose the best channel for each message.
    groups:
      Speak now: [A blocked fire exit, A van that is about to leave with the wrong load]
      Talk in private:
        - A concern about someone's health
      Write it down:
        - Twelve product codes
        - Next month's dates
    explanation: Match the channel to urgency, privacy and detail.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two conclusions are unsafe to draw?
    text: '[Everyone nodded, so they all understood.] Two people were absent, so I must reach them. [Leo looked away, so he was not listening.] Kim said the plan back, so she knows it.'
    explanation: Nods and eye contact tell you little.
    hints:
      - Think about what the listener needs.
      - Ask how you would know that the message arrived.
      - Recall the order of a briefing, and the kinds of question.
