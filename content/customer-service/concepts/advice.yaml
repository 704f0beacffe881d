label: Give advice that earns trust
summary: Know your products, match them to a need, and make promises that you can keep.
builds: [advise-products, build-trust, sell, answer-enquiries]
requires: [conversation]
related: [consumer-rights]
glossary:
  - word: Feature
    meaning: A fact about a product.
  - word: Benefit
    meaning: What a feature does for this customer.
  - word: Alternative
    meaning: Another choice that could meet the need.
  - word: Follow up
    meaning: Contact someone again to check or to give news.
  - word: Upselling
    meaning: Offering a better or dearer product. Do it only if it suits the customer.
  - word: USP
    meaning: Unique selling point. What makes a product or business different from others.
misconceptions:
  - id: guess-it
    name: A guess is better than admitting that I do not know
    repair: A customer will act on your guess. Say that you will check, and then do it.
  - id: hide-delay
    name: It is best to wait until there is good news
    repair: Silence feels like being forgotten. Get in touch when you promised, even with bad news or none.
lessons:
  - id: products
    title: Know what you offer
    askedAs: do not know the answer, out of stock, sell
    blocks:
      - type: explanation
        heading: Features and benefits
        text: |-
          Learn what each product or service does, what it costs and what it cannot do.

          A **feature** is a fact about it. A **benefit** is what that fact does for this customer. Link them with "which means".

          Mention only the benefits that fit the need. Suggest an extra only if it would really help.

          Products and prices change. Keep up to date from briefings, your employer's system and the maker's guides.

          Nobody knows everything. Say, **"I will check."** Never guess, above all about safety, allergies or price.
        plain:
          - Learn each product's price. Learn what it can and cannot do.
          - A feature is a fact about a product. An example is "It weighs 2 kg."
          - A benefit is how that fact helps the customer. An example is "It is easy to carry."
          - Talk only about benefits and extras that this customer needs.
          - Products and prices change. Check team briefings, your employer's system and the maker's guide.
          - If you do not know, say, "I will check." Never guess about safety, allergies or price.
        anotherWay: Nobody wants an umbrella because it has eight steel ribs. They want to arrive dry on a windy day. The ribs are the feature. Arriving dry is the benefit.
      - type: diagram
        diagram:
          kind: table
          title: Which means
          rows:
            - Feature | Benefit
            - Weighs 2 kg | Easy to carry upstairs
            - Open until 8 pm | You can come after work
            - Washable cover | Spills do not matter
        caption: The benefit depends on who is asking.
      - type: example
        heading: A vacuum cleaner for a flat
        situation: Mrs Bell has a painful wrist and a small flat. She is looking at the dearest cleaner.
        steps:
          - Tom asks what matters most. She says weight.
          - 'He shows a cheaper one: "It weighs 2 kg, which means less strain on your wrist."'
          - She asks how long the battery lasts. He is unsure, so he checks the guide.
        result: She buys the right cleaner, and asks for Tom next time.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Turn features into benefits that fit.
          - Keep your knowledge up to date.
          - Check, and never guess.
  - id: trust
    title: Promise, and then deliver
    askedAs: say no, call back, delay
    blocks:
      - type: explanation
        heading: How trust grows
        text: |-
          Customers cannot check everything that you say. They need to **trust** you. People who trust you come back, and forgive a rare mistake.

          Make promises **specific and realistic**. "I will ring by three" is better than "soon".

          Promise only what you control. Write it down, and do it.

          If something changes, **tell them first**. Do not wait for them to chase you.

          When you must say no, give the reason and offer an **alternative**.

          If you make a mistake, say so and put it right.
        plain:
          - Customers who trust you come back.
          - Give an exact time that you can meet. Say "by three", not "soon".
          - Promise only things that you can do yourself. Write them down. Do them.
          - If the plan changes, tell the customer before they ask.
          - When you say no, say why. Then offer something else.
          - If you make a mistake, tell the customer and correct it.
        anotherWay: Trust is like a jar of coins. Each small promise that you keep adds one. A broken promise takes out a handful. Many small, safe promises fill the jar faster than one big, risky one.
      - type: diagram
        diagram:
          kind: steps
          title: Giving bad news
          steps:
            - label: Say it early and plainly
            - label: Say sorry, and give the reason
            - label: Offer choices
            - label: Agree the next step
        caption: Choices give the customer some control again.
      - type: example
        heading: The late sofa
        situation: On Tuesday, Nia learns that a sofa due on Friday will be a week late.
        steps:
          - She rings the customer that day.
          - She says sorry, and explains that the fabric came late.
          - She offers the new date, a different sofa on Friday or a refund.
        result: He chooses to wait. He is glad that he has not yet given away his old sofa.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Make specific promises that you can keep.
          - Give bad news early, with choices.
          - Admit mistakes.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these statements about a coat.
    groups:
      Feature: [It has taped seams, It has a wool lining]
      Benefit: [You will stay dry, You will be warm at the bus stop]
    explanation: A benefit is about the customer.
    hints:
      - Start from what this customer needs.
      - Is it about the coat or the wearer?
      - Benefits often begin with "you".
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each need to the phone feature that meets it.
    pairs:
      - '"I am out all day."': A large battery
      - '"I often drop things."': A tough case
      - '"I struggle with small print."': A big screen
    explanation: Mention the feature that fits.
    hints:
      - Start from what this customer needs.
      - Think what problem each person has.
      - Try adding "which means".
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A customer asks whether a cot mattress fits her cot. You think that it probably does. What do you say?
    options:
      - '"Let me check the sizes."'
      - '"Yes, I am sure that it will be fine."': guess-it
      - '"They are all much the same size."': guess-it
      - '"I am afraid I have no idea."': You can find out.
    explanation: A wrong fit could be unsafe, so check.
    hints:
      - Start from what this customer needs.
      - What if you are wrong?
      - Where could you find the facts?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: A man buys a printer to use tonight. It comes with ink, but no cable or paper. He has neither, and no wireless. What do you suggest? Choose all that apply.
    options:
      - A year's extra ink, to help your target: That serves you, and not him.
      - A cable
      - A second printer: He has no need for one.
      - Paper
    explanation: Suggest what he needs in order to use it.
    hints:
      - Start from what this customer needs.
      - Picture him at home tonight.
      - What would stop him from printing?
  - id: q5
    type: tap
    difficulty: 1
    prompt: Which promise is specific?
    text: '[I will email you by four today.] Someone will be in touch as soon as possible. We will look into it in the near future. Leave it with us.'
    explanation: It says who, what and when.
    hints:
      - Think about what the customer will plan around.
      - Could you tell whether it was kept?
      - Look for a time.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You promised to ring by three with news. At five to three, you have none. What do you do?
    options:
      - Wait until you have something useful to tell her: hide-delay
      - Ring, and say when you will next update her
      - Ring, and say that it should be fine: guess-it
      - Let her ring you: You made the promise.
    explanation: The call itself was the promise.
    hints:
      - Think about what the customer will plan around.
      - What will she think at half past three?
      - You can be honest about having no news.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Sort these actions.
    groups:
      Builds trust: [Admitting your error, Mentioning a cheaper option that suits]
      Harms trust: [Blaming another team, Giving a date that you only hope for]
    explanation: Honesty builds trust, even when it costs a little.
    hints:
      - Think about what the customer will plan around.
      - Would the customer be glad to know the full story?
      - Hope is not a fact.
  - id: q8
    type: order
    difficulty: 3
    prompt: A part is delayed. Put your call in order.
    items:
      - '"Your part will not be here today."'
      - '"I am sorry. The supplier''s van broke down."'
      - '"You could have it tomorrow, or collect one from Hull."'
      - '"Tomorrow it is. I will text you at nine."'
    explanation: Give the news, the reason, the choices and the next step.
    hints:
      - Think about what the customer will plan around.
      - The news comes first.
      - The agreement comes last.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: '"It folds flat" is a [feature]. "It will fit in your car" is a [benefit].'
    bank: [policy, standard]
    explanation: The benefit says why the fact matters.
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are reliable ways to keep up to date? Choose all that apply.
    options:
      - Team briefings
      - The maker's current guide
      - Last year's price list: Prices change.
      - What you assume from the box: guess-it
    explanation: Use current sources.
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: A customer works nights and asks about a gym. Which fact should you mention first?
    text: We have a new logo. There are fitness classes at 7 pm on weekdays. We have a children's pool with a slide. [We are open all day and all night.]
    explanation: It is the one that fits her life.
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: When you must say no, give the [reason|blame|bill] and offer an [alternative|excuse|argument].
    explanation: A no can still be helpful.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Another team decides on refunds. Which promise can you safely make?
    options:
      - '"They will definitely give you a refund."': You do not control that.
      - '"You will have the money tonight."': You do not control that.
      - '"I will send them your case today."'
      - '"It will be fine."': guess-it
    explanation: Promise your own action.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You booked a customer in for the wrong day. What should you do? Choose all that apply.
    options:
      - Tell her at once
      - Say that the computer did it: That is not true.
      - Say sorry
      - Offer other times
    explanation: An honest repair can keep her trust.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each feature to its benefit.
    pairs:
      - A fixed price: No shock on the bill
      - Free delivery: No need to carry it home
      - A quiet motor: It will not wake the baby
    explanation: Link them with "which means".
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: s2
    type: order
    difficulty: 2
    prompt: You cannot answer a question. Put your steps in order.
    items:
      - Say that you will check
      - Look in a reliable source
      - Give the answer
      - Ask whether that covers it
    misconception: guess-it
    explanation: Checking builds trust.
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: s3
    type: tap
    difficulty: 3
    prompt: A customer wants a simple phone for calls only. Which two actions are poor advice?
    text: Ed asks about her budget. He shows her a basic model that has large, clear buttons. [He lists every feature of the dearest phone.] [He guesses that it works with her hearing aid.]
    explanation: Match the need, and check facts.
    hints:
      - Start from what this customer needs.
      - Separate a fact from what it does for someone.
      - Use a current, reliable source, and never guess.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: What does a good promise include? Choose all that apply.
    options:
      - The word "soon": That is too vague.
      - Who will act
      - What they will do
      - The best result that you can imagine: It must be realistic.
      - A time
    explanation: A specific promise can be kept and checked.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
  - id: s5
    type: sort
    difficulty: 2
    prompt: You work on a help desk. Can you promise each one?
    groups:
      In your control: [I will ring you by noon, I will add a note now, I will ask my manager today]
      Not in your control: [The post will come early, My manager will agree]
    explanation: Promise only your own actions.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two actions lost this customer's trust?
    text: Raj took an order for a birthday cake, to be ready on Friday. [He learned of a delay and kept quiet.] The customer rang on the day to ask about it. [Raj said that it was on its way, though he did not know.]
    misconception: hide-delay
    explanation: He hid bad news, and then guessed.
    hints:
      - Think about what the customer will plan around.
      - Ask what is really in your control.
      - Trust comes from honest news and kept promises.
