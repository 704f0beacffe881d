label: Present, influence and negotiate
summary: Give a short, clear presentation, make a case, and reach an agreement that lasts.
builds: [present, persuade, negotiate]
requires: [briefing-listening]
related: [stakeholders, conflict]
glossary:
  - word: Audience
    meaning: The people who listen or read.
  - word: Influence
    meaning: Win support without giving an order.
  - word: Negotiate
    meaning: Talk in order to reach an agreement.
  - word: Limit
    meaning: The least that you can accept.
  - word: Fallback
    meaning: What you will do if there is no agreement.
misconceptions:
  - id: say-everything
    name: A good talk includes everything I know
    repair: People remember little. Choose one message, and about three points that support it.
  - id: win-lose
    name: To negotiate well, the other side must lose
    repair: You will work with them again. Trade things so that both sides gain.
lessons:
  - id: presenting
    title: Give a short presentation
    askedAs: present to managers, slides
    blocks:
      - type: explanation
        heading: One message for this audience
        text: |-
          Begin with the **audience**. What do they care about, and what do you want them to do?

          Write your **message** in one sentence. Say it first.

          Support it with about **three points**. Give a fact or an example for each.

          End with a clear **request**.

          Put one idea on each slide, in large text. Say aloud what a chart shows, and share the slides beforehand.

          Practise aloud with a timer. Nerves are normal, and notes are fine. If you cannot answer a question, say when you will find out.
        plain:
          - First, think about who will listen. Decide what matters to them, and what you want them to do.
          - Start with your main message, in one sentence.
          - Then give about three points. Add a fact or example to each.
          - End by asking clearly for what you want.
          - Put one idea on each slide, in large text. Describe each chart aloud. Send the slides before the talk.
          - Practise aloud, and time yourself. It is normal to be nervous. You can use notes.
          - If you do not know an answer, say when you will find it.
        anotherWay: Think of a news report. The headline comes first. A few facts follow. If you switch off early, you still know the story. Build your talk in the same way.
      - type: diagram
        diagram:
          kind: steps
          title: A three-minute talk
          steps:
            - label: Message
              detail: We need a second scanner
            - label: Three points
              detail: The queue, the cost, the trial
            - label: Request
              detail: Please approve £300 today
            - label: Questions
        caption: The audience knows from the first sentence why they are listening.
      - type: example
        heading: Twenty slides become three
        situation: Ros has five minutes with a manager who cares about costs. She has made twenty slides.
        steps:
          - She opens with, "A second scanner would save £100 a week."
          - 'She keeps three slides: the waiting time, its cost and the result of a trial.'
          - She ends with, "May I order one today, for £300?"
        result: The manager sees that it pays for itself in three weeks, and agrees.
      - type: task
        heading: Say it in one sentence
        instruction: Think of a change that you would like at work or college. Say your message aloud in one sentence.
        lookFor: [It names the change., It gives a benefit that the listener cares about.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Start from what the audience cares about.
          - Give one message, three points and a request.
          - Practise aloud.
  - id: negotiating
    title: Influence and negotiate
    askedAs: persuade, bargain
    blocks:
      - type: explanation
        heading: Find what both sides need
        text: |-
          You often need help from people whom you cannot instruct. To **influence** them, show evidence, link it to their needs, and suggest a small trial.

          Be honest. False deadlines and hidden facts destroy trust.

          To **negotiate**, prepare three things. Your **ideal** is what you hope for. Your **limit** is the least you can accept. Your **fallback** is what you will do with no deal.

          Ask what they need, and why, before you make an offer.

          Then **trade**: "If you do this, I can do that." Offer what is cheap for you and valuable to them.

          Stay within your authority, and confirm the agreement in writing.
        plain:
          - To influence someone is to get their help without giving an order.
          - Show your evidence. Say how the idea helps them. Suggest a small test.
          - Tell the truth. Do not invent deadlines or hide facts.
          - To negotiate is to talk until you agree. First decide your ideal. This is the result that you want most.
          - Your limit is the least that you can accept. Your fallback is what you will do if you cannot agree.
          - Ask what they need, and why. Then offer an exchange. Give something that costs you little and helps them a lot.
          - Agree only what you are allowed to agree. Then put it in writing.
        anotherWay: Two cooks want the last orange, so they cut it in half. Later they learn that one wanted the juice and the other wanted the peel. One question would have given each of them all that they needed.
      - type: diagram
        diagram:
          kind: steps
          title: A negotiation
          steps:
            - label: Prepare
              detail: Ideal, limit and fallback
            - label: Ask
              detail: What do they need?
            - label: Trade
              detail: If you can, then I can
            - label: Confirm
              detail: Write it down
        caption: If the best offer is worse than your fallback, you can politely say no.
      - type: example
        heading: Borrowing two people
        situation: Ken wants three of Lara's staff for Friday's stock count. He could manage with two. Otherwise he must hire agency staff.
        steps:
          - He asks about her week. She is short of people on Monday.
          - His Monday is quiet. He says, "If you lend me two on Friday, I can lend you two on Monday."
          - She agrees, and he confirms it by email.
        result: Both teams are covered, and neither pays an agency.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Influence with evidence and the other person's needs.
          - Know your ideal, limit and fallback.
          - Trade, and then confirm in writing.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put a short presentation in order.
    items: [The main message, The supporting points, The request, Questions from the audience]
    explanation: The message comes first, so that the rest makes sense.
    hints:
      - Think about what this audience needs.
      - Think of a news report.
      - You ask after you have given reasons.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which is the best opening for a talk to a manager who cares about safety?
    text: '[A ramp would remove our main cause of injuries.] I have a lot of slides today. Sorry, I am not good at this. I will begin with the history of the depot, which opened in 1982.'
    explanation: It gives the message, in terms that matter to her.
    hints:
      - Think about what this audience needs.
      - What does she care about?
      - Look for a headline.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which help an audience to follow? Choose all that apply.
    options:
      - Saying what a chart shows
      - One idea on each slide
      - Putting every detail on the slides: say-everything
      - Sharing the slides beforehand
    explanation: Simple slides help everyone, including disabled listeners.
    hints:
      - Think about what this audience needs.
      - Think of someone who reads slowly.
      - Think of someone who cannot see the screen.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A director asks for a figure that you do not know. What do you say?
    options:
      - '"It is probably about ten per cent or so."': A guess may be used as a fact.
      - '"That is not really important here."': It matters to her.
      - '"I will check, and tell you by noon."'
      - '"Ask my team."': It is your talk.
    explanation: An honest answer with a time keeps her trust.
    hints:
      - Think about what this audience needs.
      - What if a guess is wrong?
      - She needs the right figure, soon.
  - id: q5
    type: match
    difficulty: 1
    prompt: You are negotiating a delivery date. Match each thought to its name.
    pairs:
      - '"Monday would be perfect."': Ideal
      - '"Wednesday is the latest I can accept."': Limit
      - '"Otherwise I will use another supplier."': Fallback
    explanation: Decide all three before you start.
    hints: [Think about what the other side needs., One is your hope., One happens only with no deal.]
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which sentence offers a trade?
    text: You must deliver earlier. All right, have it your way. If you are late again, I will complain to your manager. [If you deliver by eight, we can unload you first.]
    explanation: Each side gives something and gains something.
    hints:
      - Think about what the other side needs.
      - Look for a gain on both sides.
      - A trade often starts with "if".
  - id: q7
    type: sort
    difficulty: 2
    prompt: Sort these ways to win support.
    groups:
      Honest influence: [Showing trial results, Linking it to their goal, Asking for their concerns]
      Damages trust: [Inventing a deadline, Hiding a cost]
    explanation: You will need their trust again.
    hints:
      - Think about what the other side needs.
      - Would it still work if they knew everything?
      - Honest methods would.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A supplier's final price is £900. Your limit is £800. An equally good supplier has quoted £780. What do you do?
    options:
      - Decline politely, and use the other
      - Accept, so that the talks are not wasted: That is worse than your fallback.
      - Threaten bad reviews until they give in: win-lose
      - Pretend you were quoted £600: That is dishonest.
    explanation: Your fallback is better than the offer.
    hints:
      - Think about what the other side needs.
      - Compare the offer with your fallback.
      - Not every talk has to end in a deal.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Plan a talk by thinking first about the [audience|slides|room]. End with a clear [request|apology|joke].
    explanation: A talk should lead to an action.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You have five minutes and fourteen points. What do you do?
    options:
      - Speak faster, so that all of them fit: say-everything
      - Put the rest on the slides in small text: say-everything
      - Run over time: People will stop listening.
      - Choose the three that matter most
    explanation: Fewer points are remembered better.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: z3
    pool: quiz
    type: match
    difficulty: 2
    prompt: You are proposing a new rota. Match each audience to your lead point.
    pairs:
      - The finance manager: It cuts overtime costs
      - The team: You will know your weekends earlier
      - A client: Someone will answer until 8 pm
    explanation: Lead with what each one cares about.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: z4
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put a negotiation in order.
    items: [Prepare your limit, Ask what they need, Offer a trade, Confirm it in writing]
    explanation: Ask before you offer.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Another leader doubts your new checklist. What may win her support? Choose all that apply.
    options:
      - Your error figures
      - Showing how it saves her time
      - A one-week trial
      - Telling her that she has no choice: You cannot instruct her.
    explanation: Use evidence, her needs and a small step.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You could force another team into a deal that wrecks their week. You work with them daily. What is wisest?
    options:
      - Force it, since a negotiation is for winning: win-lose
      - Look for a trade that suits both
      - Give up all that you need, to stay friends: Your own need still matters.
      - Avoid them: The need remains.
    explanation: A deal lasts when both sides gain.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each line to its part of a talk.
    pairs:
      - '"We should open at eight."': Message
      - '"Thirty people a day wait outside."': Evidence
      - '"Please approve a month''s trial."': Request
    explanation: A short talk needs all three.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Helps a talk: [Practising with a timer, Using brief notes, Giving an example]
      Harms a talk: [Saving the point until the end, Reading out crowded slides, Guessing an answer]
    explanation: Be clear, brief and honest.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which sentence is a clear request?
    text: That is about all from me. [Please approve two extra hours on Fridays, from 5 March.] It would be good if something could be done about Fridays soon. I hope that was useful.
    explanation: It says exactly what the listener should do.
    hints:
      - Think about what this audience needs.
      - Ask what they should remember and do.
      - Keep to one message, with honest evidence.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The least that you can accept is your [limit]. What you do with no deal is your [fallback]. What you hope for is your [ideal].
    bank: [agenda, audience]
    explanation: Prepare all three.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in a good negotiation? Choose all that apply.
    options:
      - Writing down what was agreed
      - Promising more than you may approve: Stay within your authority.
      - Asking why they need something
      - Making sure that they lose: win-lose
      - Offering what is cheap for you and useful to them
    explanation: Ask, trade and confirm.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You need a room for at least 2 hours, by Thursday. Sort the offers.
    groups:
      Within your limit: [2 hours on Thursday, 3 hours on Tuesday]
      Outside your limit: [1 hour on Monday, 4 hours on Friday, 90 minutes on Wednesday]
    explanation: An offer must meet both parts of your limit.
    hints:
      - Think about what the other side needs.
      - Recall the ideal, the limit and the fallback.
      - A good deal is honest, and both sides gain.
