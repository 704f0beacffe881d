label: Judge formality and bias
summary: Use a text's vocabulary to judge how formal it is, and whether it is one-sided.
requires: [functional-english-1/purpose-audience, functional-english-1/fact-opinion]
related: [arguments, inference]
builds: [weigh-evidence]
glossary:
  - word: register
    meaning: How formal or informal language is.
  - word: jargon
    meaning: Specialist words that outsiders may not know.
  - word: bias
    meaning: Leaning unfairly towards one side.
  - word: balanced
    meaning: Giving each side fairly.
  - word: loaded word
    meaning: A word that judges while it seems to describe.
misconceptions:
  - id: formal-is-fair
    name: Trusting a text because it is formal
    repair: Formal words can still be one-sided. Check what is left out, and who gains.
  - id: opinion-is-bias
    name: Calling any view or bad news bias
    repair: A writer can report a problem, or reach a view, fairly. Bias means treating one side unfairly.
lessons:
  - id: register
    title: How formal is it?
    askedAs: formal or informal, slang, posh
    blocks:
      - type: explanation
        heading: Formality is a scale
        text: |-
          The level of formality is called the **register**. It runs from very informal to very formal, and much work writing is in the middle.

          Informal signs are slang, contractions such as "we'll", exclamation marks and incomplete sentences.

          Formal signs are full forms, exact or longer words, and impersonal phrases such as "It has been decided".

          **Jargon** is specialist language. It suggests that the text is for people in that field. When you judge a register, quote a word as evidence.
        plain:
          - Register means how formal the language is.
          - Slang and short forms are informal.
          - Full forms and exact words are formal.
          - Jargon means specialist words.
          - Quote a word to prove your answer.
        anotherWay: Think of a dial, not a switch. A message to a friend is at one end. A court letter is at the other. An email to a colleague is near the middle.
      - type: diagram
        diagram:
          kind: steps
          title: From informal to formal
          steps:
            - label: Very informal
              detail: Cough up, mate!
            - label: Informal
              detail: Don't forget you owe us.
            - label: Fairly formal
              detail: Please pay by Friday.
            - label: Very formal
              detail: Payment is required within seven days.
        caption: The message is the same at each step.
      - type: example
        heading: Why did the bank change its voice?
        situation: A bank's advert says, "Need a bit of cash? No worries!" Its later letter says, "Failure to repay may result in further action."
        steps:
          - The advert has chatty words and incomplete sentences. It sounds like a friend.
          - The letter is impersonal, with formal words such as "failure" and "result in".
          - Each register serves a purpose.
        result: The advert makes borrowing feel easy. The letter makes repaying feel serious.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Register is a scale.
          - Quote words as evidence.
          - Ask why the writer chose that register.
  - id: bias
    title: Is it one-sided?
    askedAs: spot bias, fair, takes sides
    blocks:
      - type: explanation
        heading: Ask who gains, and what is missing
        text: |-
          A **biased** text leans unfairly to one side. A **balanced** text gives each side a fair hearing.

          Ask **who wrote it**, and what they gain if you agree.

          Look for **loaded words**, which judge while they seem to describe. The same people could be "residents" or "a mob". Watch for sweeping claims, such as "everyone knows".

          Then ask **what is missing**. Every fact in a text can be true, and the text can still be biased by what it leaves out.
        plain:
          - A biased text is unfair to one side.
          - A balanced text gives both sides fairly.
          - Ask who wrote it, and what they gain.
          - Look for words that praise or insult.
          - Ask which facts or people are left out.
        anotherWay: Ask two rival fans about the same match. Neither has to lie. Each just tells you about the other team's fouls.
      - type: diagram
        diagram:
          kind: comparison
          title: Balanced or biased?
          columns:
            - heading: Balanced
              tone: good
              points:
                - Gives both sides
                - Uses neutral words
                - Names its sources
            - heading: Biased
              tone: caution
              points:
                - Leaves one side out
                - Uses loaded words
                - Makes sweeping claims
        caption: One sign is a reason to look closer. Several together show bias.
      - type: example
        heading: Check a claim
        situation: 'A drinks company writes: "Everyone loves our energy drink, whatever a few killjoys say."'
        steps:
          - Who gains? The company sells the drink.
          - '"Everyone" is a sweeping claim. "Killjoys" is a loaded word for its critics.'
          - What is missing? We never hear what the critics said.
        result: The text is biased in favour of the drink.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask who gains.
          - Look for loaded words and sweeping claims.
          - Notice what is left out.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put these in order, from least formal to most formal.
    items:
      - Oops, my bad!
      - I'm sorry about the mistake.
      - The company apologises for this error.
    explanation: The first is slang. The second is everyday English. The third is impersonal, with exact words.
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each formal word to an everyday one.
    pairs:
      - commence: start
      - terminate: end
      - reside: live
      - require: need
    explanation: Formal texts often use longer words for everyday ideas.
    hints:
      - Start with the one that you know.
      - Think where you have seen the others.
      - A resident is someone who resides somewhere.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: '"Passengers are advised to retain their tickets." Which two things make this formal?'
    options:
      - It has a contraction: There is none, and contractions are informal.
      - It does not use "we" or "you"
      - It is about travel: The subject does not set the register.
      - The word "retain"
    explanation: '"Retain" is a formal word for keep, and the wording is impersonal.'
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: 'A pension firm writes: "Pensions. Bit boring, right? Let''s sort yours." Why use this register?'
    options:
      - To show expert knowledge of the law: Jargon would do that.
      - To give a legal warning: A warning would be formal.
      - To seem friendly to people who avoid the subject
    explanation: Chatty language makes a hard subject feel easy.
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word is slang?
    text: The manager was [chuffed] with the results of the inspection.
    explanation: '"Chuffed" is slang for pleased.'
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: quiz2
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Sort these phrases by register.
    groups:
      Formal:
        - prior to arrival
        - should you require assistance
      Informal:
        - before you turn up
        - if you need a hand
    explanation: Each formal phrase has an informal partner with the same meaning.
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: '"Torque the fixings to spec before second fix." What does the vocabulary suggest?'
    options:
      - It is for people in the trade
      - It is for customers with no experience: They would not know these terms.
      - It is an advert: It praises nothing.
    explanation: Jargon that is not explained shows that the readers already know it.
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: q5
    type: tap
    difficulty: 1
    prompt: Which word is loaded?
    text: About thirty [troublemakers] stood outside the town hall with signs.
    explanation: '"Troublemakers" judges them. "People" would be neutral.'
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which source is least likely to be biased about a new mattress?
    options:
      - The company that makes the mattress: formal-is-fair
      - A tester who sells nothing
      - A firm that sells rival mattresses: It gains if you dislike the mattress.
    explanation: An independent tester gains nothing from your choice.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Is each sentence balanced or biased?
    groups:
      Balanced:
        - The plan cuts costs, but adds to journey times.
        - Some staff welcome it, while others do not.
      Biased:
        - Only a fool would oppose the plan.
        - All decent people back this superb idea.
    explanation: The biased sentences insult or dismiss anyone who disagrees.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this news release. Judge how fair it is.
    text: |-
      ## A bright future for Marsh Lane

      *Issued by Crestway Developments*

      Crestway Developments is delighted to announce proposals for 240 outstanding homes at Marsh Lane. The scheme will transform a neglected patch of scrub into a thriving neighbourhood, and construction is expected to commence in the spring.

      The benefits are beyond dispute. Approximately 150 people will be employed during the building work. Local shops will gain hundreds of new customers, and a play area will be provided at no cost to the taxpayer. Twelve of the properties will be offered at a reduced price to first-time buyers.

      "This is exactly what the town has been crying out for," said Martin Vale, Crestway's sales director. "Everyone I speak to is thrilled."

      It is regrettable that a handful of professional complainers have attempted to delay the project. Their petition, which has 2,100 signatures, repeats the usual scare stories about traffic and flooding. The company is confident that sensible residents will not be misled.

      The land, which is currently used only by dog walkers and a junior football club, has contributed nothing to the local economy for decades. Crestway has a proud record of creating places where families can flourish.

      The council's planning committee will consider the application on 9 February. Residents who wish to express their support are invited to attend.
    parts:
      - type: chooseSeveral
        prompt: Which two phrases show bias against the objectors?
        marks: 2
        options:
          - the usual scare stories
          - planning committee: This is a neutral name.
          - professional complainers
          - expected to commence: This is formal, but neutral.
      - type: chooseOne
        prompt: Which fact casts doubt on the words "a handful"?
        options:
          - The petition has 2,100 names
          - About 150 people will be employed on the site: That is about jobs.
          - There will be 240 new homes in all: That is not about the objectors.
      - type: chooseOne
        prompt: Whose words are missing?
        options:
          - Those of the building company: Its sales director is quoted.
          - Those of people who use the land
          - Martin Vale's: He is quoted.
      - type: gaps
        prompt: Sum up the text.
        text: It is mainly [formal|informal] and [biased|balanced].
    explanation: The company gains from the plan. It insults its critics, calls 2,100 people "a handful" and quotes only its own director. Its formal words do not make it fair.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which headline is neutral?
    options:
      - Greedy council hammers drivers again: '"Greedy" and "hammers" are loaded.'
      - Brave council acts: '"Brave" is loaded in its favour.'
      - Council raises parking fees
    explanation: It gives the fact with no judgement.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence makes a sweeping claim?
    text: '[Nobody ever uses the cycle lane.] It opened in May. It cost £80,000. The council will review it next year.'
    explanation: '"Nobody ever" claims far more than the writer could know.'
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: An article on a strike quotes three managers, and no workers. It calls the strike "reckless". Which two things show bias?
    options:
      - Only one side is quoted
      - It reports bad news: opinion-is-bias
      - It uses quotations: Quoting is fair if both sides are heard.
      - It uses a loaded word
    explanation: It leaves out the workers, and judges their action.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: ma4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Think about the language of Text A and Text B.
    parts:
      - type: chooseSeveral
        prompt: Which two things suggest that Text B is biased?
        marks: 2
        options:
          - It mentions a warehouse: That is a neutral detail.
          - It calls opponents "dinosaurs"
          - It names the psychologist: Naming a source is fair practice.
          - It has a headline: Most articles do.
          - Its writer campaigns for the change
      - type: chooseSeveral
        prompt: Which two phrases from the texts are formal?
        marks: 2
        options:
          - the rest of us: This is everyday language.
          - less favourable
          - Give us back our Fridays: This is direct and conversational.
          - days off sick: This is everyday language.
          - attributed this to
    explanation: Text B comes from a campaign, and insults the other side. Text A uses exact, formal vocabulary.
  - id: mb4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Judge the language of Text B.
    parts:
      - type: chooseSeveral
        prompt: Which two phrases are loaded in favour of people who use Slice?
        marks: 2
        options:
          - the next morning: This is neutral.
          - the smart crowd
          - each late payment: This is neutral.
          - at the checkout: This is neutral.
          - savvy shoppers
      - type: chooseOne
        prompt: Why should you be careful with the figure of 94%?
        options:
          - It is too exact to be real: Exact figures can be real.
          - It is under half: It is well over half.
          - Only regular customers were counted
      - type: chooseOne
        prompt: Where does the register become formal?
        options:
          - In the last two sentences
          - In the story about Jess and her twins: '"A total lifesaver" is informal.'
          - In the heading: The heading is chatty.
    explanation: '"Savvy" and "smart" flatter users. Unhappy customers would not be regulars. The warning uses formal words, such as "obtain".'
  - id: mc4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Look at the vocabulary of Text A and Text B.
    parts:
      - type: chooseSeveral
        prompt: Which two of these from Text B show bias?
        marks: 2
        options:
          - heartless plan
          - pen-pushers
          - speed camera: This is a neutral name.
          - retail park: This is a neutral name.
          - eight hours a day: This is a fact.
      - type: chooseOne
        prompt: Which words show that Text A admits a drawback?
        options:
          - '"residents are invited to comment"': This is about asking for views.
          - '"this may disadvantage passengers"'
          - '"A form is provided"': This says how to reply.
      - type: gaps
        prompt: Copy one formal word from section 3.2 of Text A.
        text: The word that means "allowed" is [permitted].
    explanation: '"Pen-pushers" and "heartless" are loaded. Text A admits that some passengers may lose out. "Permitted" is a formal word for allowed.'
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which sentence is the most formal?
    text: Thanks for getting in touch. We've got your form, so there's no need to send it again. We'll let you know! [Your request will be considered in due course.]
    explanation: It is impersonal, with no contractions.
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: '"Fancy a cuppa? We''re in the canteen." Which two things make this informal?'
    options:
      - An impersonal voice: It uses "we".
      - A slang word
      - A contraction
      - Jargon: There are no specialist words.
    explanation: '"Cuppa" is slang, and "we''re" is a contraction.'
    hints:
      - Look for slang and short forms.
      - Look for long, exact or impersonal words.
      - Ask who would say it, and to whom.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Choose the neutral words for a fair report.
    text: The [residents|moaners|heroes] [said|whined|bravely declared] that the road was noisy.
    explanation: Neutral words report without judging.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A sweet maker's formal report lists only the benefits of sugar. All its facts are true. What is the best judgement?
    options:
      - It is biased by what it omits
      - It is fair, because it is formal and accurate: formal-is-fair
      - It is too informal to be trusted: We are told that it is formal.
    explanation: The maker gains, and the harms are left out.
    hints:
      - Ask who is speaking, and what they gain.
      - Look for words that praise or insult.
      - Check whether both sides are heard.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these phrases by their register.
    groups:
      Formal:
        - We regret any inconvenience
        - Please find the form enclosed
        - Payment is now due
      Informal:
        - Sorry about the mix-up
        - Give us a shout
        - See you in a bit
    explanation: Formal writing avoids chatty words. The writer chooses a register to suit the reader.
  - id: s6
    type: match
    difficulty: 3
    prompt: A gym's leaflet shows bias in four ways. Match each example to its name.
    pairs:
      - '"Our rival''s grim little rooms"': Loaded words
      - '"Everyone gets fit here"': A sweeping claim
      - The joining fee is never given: Something left out
      - The gym's owner wrote it: A writer who gains
    explanation: To find bias, ask who gains, look at the words and notice what is missing.
