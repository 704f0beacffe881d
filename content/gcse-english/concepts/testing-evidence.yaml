label: Spot misused evidence
summary: Tell supported claims from bare ones, see how true facts can mislead, and choose the most useful source.
requires: [functional-english/arguments, functional-english/formality-bias]
related: [viewpoints, argument, functional-english-1/fact-opinion]
builds: [weigh-evidence, research]
glossary:
  - word: assertion
    meaning: A claim with no evidence behind it.
  - word: anecdote
    meaning: A short story about one person or event.
  - word: sample
    meaning: The people or things that were checked in a survey or test.
  - word: cherry-picking
    meaning: Showing only the evidence that suits you.
  - word: relevant
    meaning: To do with the question that you are asking.
misconceptions:
  - id: number-proof
    name: Trusting any number
    repair: A number can be true and still not prove the claim. Ask who was counted, and what was left out.
  - id: after-because
    name: Thinking that "after" means "because of"
    repair: One thing followed another, but something else may have caused it.
  - id: best-source
    name: Thinking that one kind of source is always best
    repair: A source is useful for a purpose. Start from what you need to find out.
lessons:
  - id: misuse
    title: True facts, false conclusions
    askedAs: misleading, statistics
    blocks:
      - type: explanation
        heading: Does the evidence prove the claim?
        text: |-
          A claim with no evidence is an **assertion**. Words such as "everyone knows" often hide one.

          Evidence can also be real and **misused**. Look for four tricks.

          - **One story.** An **anecdote** shows that something happened once. It cannot show that it is usual.
          - **A bad sample.** Too few people were asked, or the wrong people.
          - **Cherry-picking.** The writer shows the good figures and hides the rest.
          - **A false cause.** One thing came after another, so the writer says that it was caused by it.

          Put the claim beside the evidence. Ask, "Could this evidence be true, and the claim still be wrong?"
        plain:
          - An assertion is a claim with no evidence.
          - One story does not prove a general rule.
          - A survey misleads if it asks too few people, or the wrong ones.
          - Cherry-picking hides the facts that do not suit.
          - If B comes after A, A may not be the cause.
        anotherWay: Someone who is selling a car shows you three photographs. All are real. None shows the side with the dent. You have not been told a lie, but you have been misled.
      - type: diagram
        diagram:
          kind: table
          title: A café's sales, month by month
          rows:
            - Month | Meals sold
            - January | 900
            - February | 700
            - March | 400
            - April | 420
        caption: The owner says, "Sales rose in April!" That is true, and it is cherry-picking. The figures are invented.
      - type: example
        heading: Test a claim
        situation: Bilal reads this in a leaflet.
        diagram:
          kind: document
          title: Extract
          style: article
          text: The whole town wants a bigger car park. In our survey, nine out of ten people agreed. We spoke to twenty drivers as they queued for a space.
        steps:
          - The claim is about the whole town.
          - The evidence comes from twenty people. That is very few.
          - All were drivers who were waiting to park. Nobody on a bus was asked.
        result: The figure may be true, but the sample is small and one-sided. It does not support the claim.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Put the claim beside its evidence.
          - Ask who was counted, and what is missing.
          - '"After" does not mean "because of".'
  - id: useful
    title: Which source is more useful?
    askedAs: reliable, trust
    blocks:
      - type: explanation
        heading: Useful for what?
        text: |-
          No text is simply the best. It is useful **for a purpose**. Ask four things.

          - **Relevant?** Does it answer your question, for the right time and place?
          - **In a position to know?** Was the writer there, or have they studied it?
          - **Anything to gain?** A seller will leave things out.
          - **Well presented for the job?** A table is good for comparing. A personal story is good for understanding how something felt.

          A one-sided text can still be useful. An advert is poor evidence of whether a product works. It is good evidence of how the product was sold.
        plain:
          - Decide what you need to find out.
          - Check that the source is about that.
          - Ask how the writer knows.
          - Ask whether the writer gains anything.
          - A one-sided source still shows what someone thought.
        anotherWay: A hammer is not better than a spoon. It depends on whether you have a nail or a bowl of soup. Choose a source as you would choose a tool.
      - type: diagram
        diagram:
          kind: comparison
          title: Two sources on night work
          columns:
            - heading: A nurse's diary
              tone: cool
              points:
                - Shows how it feels
                - Full of detail
                - Only one person
            - heading: A national survey
              tone: good
              points:
                - Shows what is usual
                - Easy to compare
                - No personal detail
        caption: Each answers a question that the other cannot.
      - type: example
        heading: Choose for the purpose
        situation: Erin wants to know what mill work was like for children in the 1830s. She has a mill owner's speech, and the memories of a woman who worked there as a child.
        steps:
          - Both are relevant, and both people were there.
          - The owner had something to gain. He wanted to avoid new laws.
          - The woman did the work herself, although she is remembering it years later.
        result: Erin relies on the woman for what it was like. She uses the speech to show how owners defended it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Start from your purpose.
          - Ask how the writer knows, and what they gain.
          - A biased source can still tell you something.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each claim supported by evidence?
    groups:
      Supported:
        - 'The road is busier: counts rose from 400 cars to 900.'
        - The pool is popular, with every lesson booked.
      Only asserted:
        - Everyone knows that the road is busier.
        - The pool is obviously the best around.
    explanation: '"Everyone knows" and "obviously" sound sure, but give you nothing to check.'
    hints:
      - Find the claim, and then what is offered as proof.
      - Could the proof be true, and the claim still be wrong?
      - Look for something that you could go and check.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each argument to its fault.
    pairs:
      - My uncle never wore a helmet, so nobody needs one.: One story
      - We asked our own fans, and all of them love us.: A bad sample
      - A new mayor came, and then it flooded. Blame her.: A false cause
      - The advert quotes one good review and omits forty bad ones.: Cherry-picking
    explanation: Each uses something true to reach a claim that does not follow.
    hints:
      - Find the claim, and then what is offered as proof.
      - Could the proof be true, and the claim still be wrong?
      - Ask of each whether it is about who was asked, what was hidden or what caused what.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: What is the main weakness of this argument?
    diagram:
      kind: document
      title: Extract
      style: article
      text: We painted the staff room yellow in April. By July, colds had halved. Yellow paint keeps people healthy.
    options:
      - It does not give the name of the paint.: The brand would not show that paint was the cause.
      - Colds usually fall in summer anyway.
      - Nothing, as "halved" is an exact figure.: number-proof
      - Nothing, as the colds fell after the painting.: after-because
    explanation: The season changed too, and that is a far likelier cause.
    hints:
      - Find the claim, and then what is offered as proof.
      - Could the proof be true, and the claim still be wrong?
      - What else changes between April and July?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the sentence that claims more than the evidence shows.
    text: '[Our reading app is proven to raise exam grades.] Twelve adults tried it on their phones for a month. Eight said that they enjoyed it. Three stopped using it. A larger trial begins in May.'
    misconception: number-proof
    explanation: The trial asked about enjoyment. Nobody measured grades.
    hints:
      - Find the claim, and then what is offered as proof.
      - Could the proof be true, and the claim still be wrong?
      - What did the trial really measure?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to the most useful source.
    pairs:
      - The time of the last train: Today's timetable
      - How it feels to drive a train: A driver's memoir
      - Whether delays are growing: Ten years of official figures
    explanation: Each source suits one purpose.
    hints:
      - Start with what you need to find out.
      - Ask how each writer knows, and what they could gain.
      - Which need is about a feeling? Which is about change over time?
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You want to know whether a mattress lasts well. Which source is most useful?
    options:
      - A review written on the day that it arrived: One day cannot show how it lasts.
      - The maker's advert, which has many figures: number-proof
      - An independent test over five years
      - A professor's book on dreams: best-source
    explanation: It is relevant, it covers enough time, and the testers gain nothing.
    hints:
      - Start with what you need to find out.
      - Ask how each writer knows, and what they could gain.
      - Which source has watched a mattress grow old?
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: You want to know what a college is like now. Which facts make a review less useful?
    options:
      - Its writer studied there last year.: That puts the writer in a good position to know.
      - It gives both good and bad points.: Balance makes it more useful.
      - Its writer was paid by the college.
      - It was written fifteen years ago.
    explanation: One review is out of date. The other writer has something to gain.
    hints:
      - Start with what you need to find out.
      - Ask how each writer knows, and what they could gain.
      - Think about time, and about money.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: An advert from the 1880s says that a syrup "cures every known disease". Complete the judgement.
    text: It is [weak|strong] evidence of what the syrup did, because the seller [had something to gain|lived long ago|used short words]. It is useful evidence of [how medicines were sold|which diseases were cured|what doctors had proved].
    misconception: best-source
    explanation: The same source is poor for one purpose and good for another.
    hints:
      - Start with what you need to find out.
      - Ask how each writer knows, and what they could gain.
      - What can you learn from it, even if every word is false?
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the assertion that has no evidence.
    text: The library had 300 visits last week, by the door counter. Its records show 41 new members. [Clearly, nobody reads any more.]
    explanation: '"Clearly" stands in for evidence.'
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: quiz2
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the sentences.
    text: A story about one person is an [anecdote|assertion|average]. Showing only the facts that suit you is [cherry-picking|sampling|summarising].
    explanation: Both can be true and still mislead.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What is the main weakness of this argument?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Most adults go running every week. We know, because we asked 500 people at the end of a marathon.
    options:
      - Nothing, as 500 is a large number of people.: number-proof
      - The people asked were not typical.
      - It relies on the story of a single runner.: It is a survey. The trouble is who was in it.
    explanation: People at a marathon are far more likely to run.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What is the main weakness of this argument?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I wore green socks, and we won. The socks made the difference.
    options:
      - Nothing, as the win came after the socks.: after-because
      - It does not give the score.: The score would not show a cause.
      - It treats a coincidence as a cause.
    explanation: Coming first does not make something the cause.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each need to the most useful source.
    pairs:
      - What a strike felt like: A striker's diary
      - How many people took part: An independent count
      - How the firm defended itself: The firm's press statement
    explanation: Usefulness depends on the question.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Why should a reader doubt this claim?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Our drink improves memory. In one of our nine trials, six staff did slightly better on a quiz.
    options:
      - Eight trials are not reported.
      - It gives no numbers at all.: It gives numbers. They just do not prove the claim.
      - The sample is tiny.
      - The seller ran the tests.
    explanation: The evidence is cherry-picked, small and from someone with something to gain.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is an assertion?
    options:
      - A claim without evidence
      - A fair survey: A survey is a kind of evidence.
      - One person's story: That is an anecdote.
    explanation: It is stated, and not supported.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each claim supported by evidence?
    groups:
      Supported:
        - Waits are shorter, down from nine days to four.
        - 'It is safe: it passed all six tests.'
      Only asserted:
        - Any fool can see that it works.
        - It is surely the safest.
    explanation: Supported claims give something to check.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: Which questions help you to judge a source?
    options:
      - Does it have a number in it?: number-proof
      - What could the writer gain?
      - How does the writer know?
      - Is it the longest one?: Length does not make it relevant or true.
    explanation: Test the writer's knowledge and motive.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Tap the sentence that claims more than the evidence shows.
    text: We asked thirty people in one street. Twenty had a dog. Six had a cat. [Most homes in Britain have a dog.]
    explanation: One street cannot stand for a country.
    hints:
      - Read it slowly, and ask what could be checked.
      - Ask whether that evidence proves that claim.
      - Ask who is speaking, and what is left out.
