label: Follow a long talk and question it
summary: Pick out what matters from a long explanation, follow its argument and ask exact questions.
requires: [functional-english-1/listening]
related: [arguments, discussions]
builds: [listen, interview-people]
glossary:
  - word: signpost
    meaning: A phrase that tells listeners where a talk is going.
  - word: narrative
    meaning: An account of events.
  - word: pertinent
    meaning: Closely to do with the point.
  - word: follow-up question
    meaning: A question that builds on the answer that you have just heard.
misconceptions:
  - id: every-word
    name: Trying to note everything
    repair: While you write one sentence, you miss the next. Note only the key words that you need.
  - id: told-order
    name: Assuming that events are told in order
    repair: Speakers jump about in time. Listen for "before that", "earlier" and "by then".
  - id: loose-question
    name: Asking a question that is too loose
    repair: A loose question gets a loose answer. Name the exact point that you want to know about.
lessons:
  - id: follow
    title: Follow the thread
    askedAs: lose track, take notes, listening
    blocks:
      - type: explanation
        heading: Listen for the shape
        text: |-
          A long talk is easier when you know its shape. Speakers often tell you: "There are three changes." Write 1, 2, 3, and fill them in with key words.

          **Signposts** help. "Moving on" starts a new point. "Incidentally" starts a side track. "So" or "the upshot is" brings the conclusion.

          In a story, events may not come in order. Listen for "before that" and "by then".

          If you lose the thread, leave a gap and wait for the next signpost. You can ask afterwards.
        plain:
          - Listen for how many points there will be.
          - Note a few key words for each.
          - Signpost phrases show when the point changes.
          - Events in a story may not be told in order.
          - If you miss something, leave a gap and ask later.
        anotherWay: On a train, you do not watch every field. You listen for the station names. Signposts are the stations of a talk. If you drift off, the next one tells you where you are.
      - type: diagram
        diagram:
          kind: table
          title: Signposts
          rows:
            - You hear | You do
            - There are three reasons | Write 1, 2, 3
            - Moving on | Start a new line
            - Incidentally | Rest
            - Crucially | Underline
            - The upshot is | Note the conclusion
        caption: Each signpost tells you what to do with your pen.
      - type: example
        heading: Notes from a briefing
        situation: 'Kay hears: "Two changes. First, deliveries move to seven. Incidentally, the driver''s just had twins. Second, and crucially, nobody signs until the boxes are counted."'
        steps:
          - '"Two changes" tells her to write 1 and 2.'
          - '"Incidentally" tells her that she can skip the twins.'
          - '"Crucially" tells her to underline the second point.'
        result: 'Her notes say: 1. Deliveries at 7. 2. Count, then sign.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Listen for the shape.
          - Note key words under each point.
          - Leave a gap, and ask later.
  - id: questions
    title: Ask exact questions
    askedAs: what to ask
    blocks:
      - type: explanation
        heading: Point to it, and then ask
        text: |-
          A **pertinent** question is about the speaker's point, and asks for something that they have not yet said.

          Use two steps. **Point** to what you heard: "You said that costs would fall." Then **ask** one exact thing: "By how much in the first year?"

          If the answer is vague, ask a **follow-up**: "When you say soon, do you mean this month?"

          A request works in the same way. Say what you need, by when and why. Be more formal with people that you do not know.
        plain:
          - Say which part of the talk you mean.
          - Ask one exact question about it.
          - Do not ask for something that was already said.
          - If the answer is vague, ask again more exactly.
          - In a request, say what you need, when and why.
        anotherWay: '"Tell me more" is a floodlight. An exact question is a torch. Point it at the one dark corner.'
      - type: diagram
        diagram:
          kind: table
          title: Kinds of question
          rows:
            - You need | Ask
            - A meaning | What do you mean by "flexible"?
            - Evidence | What is that figure based on?
            - A result | How would that affect nights?
            - To check | So are you saying that it is optional?
        caption: Choose the kind of question that fills your gap.
      - type: example
        heading: Pin down an answer
        situation: At an interview, Zak is told, "There's some weekend work."
        steps:
          - 'He points: "You mentioned weekend work."'
          - 'He asks: "How many weekends a month would that be?"'
          - 'The answer is "Not many". He follows up: "Would it usually be one, or two?"'
        result: He learns that it is two, before he accepts the job.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Point to what was said.
          - Ask one exact thing.
          - Follow up a vague answer.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each signpost to what comes next.
    pairs:
      - Moving on: A new point
      - Incidentally: A side track
      - The upshot is: The conclusion
      - Crucially: The key point
    explanation: Signposts tell you how much attention to give.
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: q2
    type: order
    difficulty: 2
    prompt: 'You hear: "The customer rang at noon, furious. Earlier, we''d sent the wrong part. Before that, the labels had been swapped." Put the events in time order.'
    items:
      - The labels were swapped
      - The wrong part was sent
      - The customer rang
    misconception: told-order
    explanation: The speaker tells it backwards, using "earlier" and "before that".
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence could you leave out of your notes?
    text: There are two ways to pay. You can pay in full by June. [Incidentally, June is when I got married.] Or you can spread the cost over ten monthly payments.
    misconception: every-word
    explanation: '"Incidentally" signals a side track.'
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: q4
    type: parts
    difficulty: 3
    prompt: This is a talk at a staff meeting. Listen to it if you can, and note key words.
    text: |-
      ## A talk by the kitchen manager

      Thanks for staying, everyone. I want to talk about food waste. I'll tell you what we found, and then the two things I'd like to change.

      Last month, we weighed everything that went in the bin. It came to ninety kilos a week. Now, I'd assumed that most of it would be food going out of date. In fact, before the weighing started, I'd already asked for a bigger fridge. Well, I was wrong. Two thirds of it came back on customers' plates, and most of that was chips and salad.

      Incidentally, we also found eleven teaspoons in there, so do look before you scrape.

      So, the first change. From Monday, we'll ask every customer whether they want the salad. We won't just put it on.

      Moving on to chips. We'll use a smaller scoop. I know some of you think people will feel cheated, and that's a fair worry. But anyone can have a free top-up. Our Leeds branch has done this since spring, and only one customer in ten asks for more.

      Crucially, you must mention the top-up when you take the order. If you don't, it just looks mean.

      The upshot is that we should throw away much less, without anyone going hungry. We'll weigh the bins again at some point, and see.
    parts:
      - type: chooseSeveral
        prompt: Which two things must serving staff do?
        marks: 2
        options:
          - Mention the top-up
          - Ask about salad
          - Count the teaspoons: every-word
          - Order a bigger fridge: That was the manager's earlier, mistaken idea.
      - type: chooseOne
        prompt: What is the speaker's argument?
        options:
          - Most waste is out-of-date food: She thought so at first, but she was wrong.
          - Serving less at first will cut waste
          - Customers feel cheated: That is a worry that she answers.
      - type: chooseOne
        prompt: Which of these did the talk leave unclear?
        options:
          - How much is thrown away: She said ninety kilos.
          - When the salad change starts: She said Monday.
          - When the bins will be weighed again
    explanation: Staff must ask about salad and mention the top-up. Most waste comes from plates, so smaller servings should help. "At some point" gives no date.
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: 'You hear: "I''ll cover pay, then hours, and finally holidays." You need to know only about hours.'
    text: You should listen hardest to the [second|first|last] part.
    explanation: The speaker has given you the order.
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'You hear: "Leasing looks cheaper. Admittedly, repairs are included. But over five years it costs double. So you can guess my advice." What is the advice?'
    options:
      - Lease, because repairs are included: That is a point that the speaker admits, and then outweighs.
      - Wait for another year: Waiting is not mentioned.
      - Do not lease
    explanation: The point after "But" decides the argument.
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: quiz3
    type: order
    difficulty: 3
    pool: quiz
    prompt: 'You hear: "I got the job in May. By then I''d passed my test, which I only took because I''d lost my lift to college." Put the events in time order.'
    items:
      - Losing the lift
      - Passing the test
      - Getting the job
    explanation: '"By then" and "I''d" point to earlier events.'
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each question exact or loose?
    groups:
      Exact:
        - What time does the late shift end?
        - Who approves the leave?
      Loose:
        - What about shifts and that?
        - Can you say more?
    misconception: loose-question
    explanation: An exact question names the fact that it wants.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A speaker says, "The new system starts on 1 May, and some staff will need training." Which question is most pertinent?
    options:
      - Which staff will need the training?
      - On what date is the new system going to start?: The speaker has just said that.
      - What about it all?: loose-question
    explanation: It asks for the detail that was left out.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: q7
    type: match
    difficulty: 3
    prompt: Match each claim to the best follow-up.
    pairs:
      - It will be ready soon.: Do you mean this week?
      - Most people prefer it.: How many did you ask?
      - There is a small fee.: How much is it exactly?
    explanation: 'Each follow-up aims at the vague word: soon, most or small.'
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: You say, "Could you send me the figures?" Which two additions would improve the request?
    options:
      - When you need them
      - A long apology for asking: It does not help them to act.
      - Which figures you mean
      - A warning not to forget: It sounds rude, and adds no facts.
    explanation: A good request says exactly what, and by when.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: quiz4
    type: order
    difficulty: 1
    pool: quiz
    prompt: Put this exchange in order.
    items:
      - You mentioned a discount. How much is it?
      - It depends on the order.
      - What would it be on fifty boxes?
    explanation: Point and ask. Then follow up the vague answer.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each question to its purpose.
    pairs:
      - What do you mean by "local"?: To get a meaning
      - Where is that figure from?: To test evidence
      - So it is free for members?: To check understanding
    explanation: Each kind of question fills a different gap.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: You need a reference from a former manager. Which request is best?
    options:
      - Could you perhaps help me out somehow?: loose-question
      - Could you email a reference by Friday, for a care job?
      - I need a reference now.: It is abrupt, and gives no details.
    explanation: It says what, when and why, politely.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which sentence gives the speaker's conclusion?
    text: We tried two suppliers. One was slow. By the way, their van is pink. [The upshot is that we are staying with the other.]
    explanation: '"The upshot is" signals the conclusion.'
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: s2
    type: chooseSeveral
    difficulty: 3
    prompt: 'You hear: "The trip''s on the ninth. We went by train last year, which was fun. Crucially, I need your money by Friday." Which two things should you note?'
    options:
      - Go by train: That was last year.
      - It was fun: every-word
      - The trip is on the ninth
      - Pay by Friday
    explanation: Only the date and the deadline affect you.
    hints:
      - Have the words read aloud if you can.
      - Listen for the signposts.
      - Separate the main line from the side tracks.
  - id: s3
    type: tap
    difficulty: 2
    prompt: You hear this. Which word most needs a follow-up question?
    text: The warehouse will close on 3 June for [several] days.
    explanation: '"Several" does not tell you how many.'
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: s4
    type: chooseOne
    difficulty: 2
    prompt: A speaker claims that a diet "works for everyone". Which question tests this best?
    options:
      - Could you tell us a bit more about things?: loose-question
      - Does the food taste nice?: That does not test the claim.
      - Who was it tested on?
    explanation: It asks for the evidence.
    hints:
      - Work out what you still do not know.
      - Imagine the answer that each question would get.
      - Choose what is exact and polite.
  - id: s5
    type: sort
    difficulty: 2
    prompt: A speaker has explained a new rota. Sort these questions.
    groups:
      Asks one exact thing:
        - You mentioned Sundays. How many will we each work?
        - You said it starts soon. On which date?
      Too vague:
        - What about all that other stuff?
        - Can you say more?
        - So how does it all work?
    explanation: Point to what was said, and ask one exact thing.
  - id: s6
    type: match
    difficulty: 3
    prompt: You are listening to a talk. Match each moment to what you do.
    pairs:
      - The speaker says, "I have three points": Set out three headings
      - You miss a figure: Leave a gap, and ask later
      - The speaker gives a long example: Note only its key words
      - Your question gets a vague answer: Ask a follow-up
    explanation: Listen for the shape of a talk, note key words and ask about what is missing.
