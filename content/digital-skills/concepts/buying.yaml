label: Compare and buy safely online
summary: Find the best offer for your needs, check the seller and pay in a way that protects you.
builds: [use-computer, make-decisions, everyday-maths]
related: [online-services, searching, data-protection/phishing]
glossary:
  - word: Total cost
    meaning: The price with delivery and every fee added.
  - word: Subscription
    meaning: A payment that repeats until you cancel it.
  - word: Review
    meaning: A buyer's opinion of a product or seller.
  - word: Bank transfer
    meaning: Money sent straight from your account to another.
  - word: Padlock symbol
    meaning: A sign in some browsers that the connection is private. The address starts with https.
misconceptions:
  - id: headline-price
    name: The lowest price is the best deal
    repair: Add delivery and any repeat payments. Then check that it meets your needs.
  - id: padlock-honest
    name: A padlock means that the shop is honest
    repair: It means only that the connection is private. False shops can have one too.
lessons:
  - id: compare
    title: Find the best offer
    askedAs: cheapest, delivery, fake reviews
    blocks:
      - type: explanation
        heading: Compare the whole deal
        text: |-
          The first price that you see may not be what you pay. Add **delivery** and any fees to get the **total cost**.

          Check that the items are really the same. Look at the size, the amount, and whether it is new or used. Then check the **delivery date** and the **returns** rules.

          Read **reviews** on a separate site too. Hundreds of mixed, detailed reviews tell you more than three perfect ones.

          A free trial often becomes a **subscription**. That takes money again and again until you cancel. The best offer is the cheapest one that **meets your needs**, from a seller that you trust.
        plain:
          - Add delivery and fees to get the total cost.
          - Check that you are comparing the same thing.
          - Check the delivery date and the returns rules.
          - Many detailed reviews tell you more than a few perfect ones.
          - A subscription takes money until you cancel it.
          - Choose the cheapest offer that meets your needs.
        anotherWay: Petrol is 2p cheaper in the next town. But you would spend more than that to drive there. You count the journey as part of the price. Delivery is that journey.
      - type: diagram
        diagram:
          kind: table
          title: The same work boots in three shops
          rows:
            - Shop | Price | Delivery | Arrives in
            - A | £28 | £6 | 2 days
            - B | £32 | Free | 3 days
            - C | £25 | £2 | 3 weeks
        caption: Add each price to its delivery. Then look at the time.
      - type: example
        heading: Boots for Monday
        situation: Ash needs work boots within five days. Shops A and B can deliver in time.
        steps:
          - Shop A costs £28 + £6 = £34.
          - Shop B costs £32, with nothing to add.
          - Shop C costs £25 + £2 = £27, but it takes three weeks.
        result: Ash chooses shop B. It is the cheapest that arrives in time.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Compare total costs.
          - Check dates, returns and reviews.
          - Look out for payments that repeat.
  - id: pay
    title: Pay safely
    askedAs: card details, safe to pay, get scammed, money back
    blocks:
      - type: explanation
        heading: Check the seller, and keep your protection
        text: |-
          Before you pay, read the **web address** carefully. False shops copy real names with small changes. Be careful if a price is far below everyone else's.

          A **padlock**, or **https**, means that the connection is private. It does not mean that the seller is honest.

          Pay by **card**, or through the site's own checkout. You can then ask for your money back if nothing comes. Do not pay a stranger by **bank transfer**. A shop never needs your PIN. Your bank may ask you to approve the payment in its app.

          For most goods bought online from a business, you can **cancel within 14 days** of delivery. Keep your order email.
        plain:
          - Check the web address. Be careful of very low prices.
          - A padlock means a private connection. It does not prove that the shop is honest.
          - Pay by card, or through the site's checkout.
          - Do not pay a stranger by bank transfer. Never give your PIN.
          - You can cancel most online orders from a business within 14 days of delivery.
          - Keep your order email.
        anotherWay: The padlock is like a sealed envelope. Nobody can read your letter on the way. But the seal says nothing about the person who opens it. You still need to check who that is.
      - type: diagram
        diagram:
          kind: comparison
          title: At the checkout
          columns:
            - heading: A shop may ask for
              tone: good
              points:
                - Your delivery address
                - Card number and expiry date
                - The card's security code
            - heading: A shop never needs
              tone: danger
              points:
                - Your card's PIN
                - Your bank password
                - Payment in gift cards
        caption: If you think that you have paid a false shop, tell your bank at once.
      - type: example
        heading: A bargain phone
        situation: Rita sees a £600 phone for £150 on a selling site.
        steps:
          - The seller asks her to pay by bank transfer, outside the site.
          - She sees that his account is two days old, with no reviews.
          - She refuses, and reports the advert.
        result: A very low price and a request to pay another way are signs of a scam.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points: [A padlock does not prove honesty., Pay by card or through the site., Keep the order email.]
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What should you compare before you buy? Choose all that apply.
    options:
      - The delivery date
      - How bright the advert is: That tells you nothing about the deal.
      - The total cost
      - The seller's reviews
    explanation: The best offer has the right cost, time and seller.
    hints:
      - Think what could disappoint you later.
      - It could be dear, late or poor.
      - Leave out what is only for show.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which sentence shows that you will keep paying?
    text: Try our coffee club today. Your first box is completely free. [It renews at £18 a month.] Delivery is included.
    explanation: '"Renews" means that it is a subscription.'
    hints:
      - Look past the free part.
      - Find an amount of money.
      - Look for a word that means "happens again".
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: You need a kettle within a week. Which shop is the best choice?
    diagram:
      kind: table
      title: The same kettle
      rows:
        - Shop | Price | Delivery | Arrives in
        - Ace | £15 | £7 | 3 days
        - Bell | £19 | £1 | 4 days
        - Core | £14 | Free | 20 days
    options:
      - Bell
      - Ace: headline-price
      - Core: It is cheapest, but would arrive too late.
    explanation: Core is too slow. Ace costs £22 in all, and Bell costs £20.
    hints: [Remove any that come too late., Add delivery to the other prices., Compare those totals.]
  - id: q4
    type: number
    difficulty: 2
    prompt: A lamp costs £17. Delivery is £4. What is the total cost?
    answer: 21
    unit: £
    sum: 17 + 4
    mistakes:
      - '17': headline-price
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Find both amounts
          - label: Add
      steps: [Find the price and the delivery., Add them together.]
    explanation: £17 + £4 = £21.
    hints: [You pay for two things., They are the lamp and its delivery., Count on 4 from 17.]
  - id: q5
    type: sort
    difficulty: 1
    prompt: Might a real shop's checkout ask for each one?
    groups:
      'Yes': [Card number, Delivery address]
      'No': [Card PIN, Online banking password]
    explanation: Your PIN and bank password are never for a shop's website.
    hints:
      - Think what a shop needs to charge you and deliver.
      - Some secrets are only for you and your bank.
      - A PIN is for card machines.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A shop's address starts with https. What does that tell you?
    options:
      - The shop is known to be honest: padlock-honest
      - The goods are of high quality: padlock-honest
      - The connection is private
      - The shop is based in the UK: It says nothing about place.
    explanation: You still need to check the seller.
    hints:
      - Think of the sealed envelope.
      - It protects something on its way.
      - It says nothing about who receives it.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: You buy a coat from a shop's website, and change your mind.
    text: You can usually cancel within [14|2|90] days of [delivery|the advert|first wearing it].
    explanation: This right covers most goods bought online from a business.
    hints: [You need time to see the item., So the time starts when it arrives., It is two weeks.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A seller on a selling site offers £10 off if you pay by bank transfer. What is best?
    options:
      - Transfer it, and keep a screenshot: A screenshot will not bring the money back.
      - Transfer half now and half later: You could lose that half.
      - Pay with gift cards: Those are almost impossible to get back.
      - Pay through the site, or do not buy
    explanation: Paying outside the site loses its protection.
    hints: [Ask why the seller wants this., Imagine that nothing arrives., Think who could help you then.]
  - id: z1
    pool: quiz
    type: number
    difficulty: 3
    prompt: An app is free for 1 month, and then costs £6 a month. What do the first 12 months cost?
    answer: 66
    unit: £
    sum: (12 - 1) * 6
    mistakes:
      - '72': One month is free.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Count
          - label: Multiply
      steps: [Count the months that you pay for., Multiply by the monthly price.]
    explanation: 11 × £6 = £66.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which reviews give the best reason to trust a seller?
    options:
      - Hundreds, mostly good, over three years
      - Three perfect ones, all posted today: They could be false.
      - The seller's own description: That is not a review.
      - Ten with exactly the same words: They are probably copied.
    explanation: Many reviews over a long time are harder to fake.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A payment that repeats is a [subscription|review|refund]. It is safer to pay a new shop by [card|bank transfer|gift card].
    explanation: Cards give you a way to claim your money back.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is a warning sign?
    text: This bike is two years old. It has a small scratch. The price is similar to others of the same age. [You must pay before you can see it.]
    explanation: Pressure to pay first is a common scam.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What should you keep after you buy online?
    options:
      - The advert that you saw: It does not show that you paid.
      - The order email
      - The page left open: It may close.
      - Nothing: You may need proof.
    explanation: It shows what you bought, when and for how much.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which suggest a false shop? Choose all that apply.
    options:
      - A charge for delivery: That is normal.
      - A clear returns page: Real shops have these.
      - Prices far below all others
      - A misspelt brand in its address
    explanation: Check the address, and doubt amazing prices.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which offer for the same book costs least in total?
    options:
      - £7, with £4 delivery: headline-price
      - £12, with free delivery: That is £12 in all.
      - £9, with £1 delivery
      - £8, with £5 delivery: That is £13 in all.
    explanation: £9 + £1 = £10, which is the lowest total.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which should you never type into a shopping website?
    options:
      - Your card's expiry date: A checkout needs that.
      - Your postcode: It is needed for delivery.
      - Your name: It is needed for the order.
      - Your card's PIN
    explanation: A website never needs your PIN.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You have not heard of an online shop. What is the best check?
    options:
      - Read reviews of it on a separate site
      - Look for a padlock by its address: padlock-honest
      - Read the praise on its home page: The shop chose those words.
      - See if its logo looks smart: Anyone can make a logo.
    explanation: Use evidence that the shop does not control.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 3
    prompt: Put these offers in order of total cost, from the cheapest.
    items:
      - £22, with free delivery
      - £20, with £3 delivery
      - £18, with £7 delivery
      - £24, with £2 delivery
    explanation: The totals are £22, £23, £25 and £26.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: s2
    type: number
    difficulty: 2
    prompt: You buy 2 tickets at £15 each. There is one booking fee of £3. What is the total?
    answer: 33
    unit: £
    sum: 2 * 15 + 3
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Tickets
          - label: Fee
      steps: [Find the cost of the tickets., Add the fee once.]
    explanation: 2 × £15 = £30. With the fee, it is £33.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: s3
    type: sort
    difficulty: 1
    prompt: Is each one a good sign or a warning?
    groups:
      Good sign: [Years of detailed reviews, Clear returns rules]
      Warning: [Bank transfer only, A price that is far too low, It asks for your PIN]
    explanation: Check the seller before you pay.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: s4
    type: tap
    difficulty: 2
    prompt: Which two sentences should stop you from buying?
    text: The sofa is dark blue, with wooden legs. [Please pay me directly, outside this site.] [I only accept gift cards.] It seats three people in comfort. It comes from a home with no pets and no smokers.
    explanation: Both ways of paying remove your protection.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Total cost: Price, delivery and fees
      - Subscription: A repeating payment
      - Review: A buyer's opinion
      - https: A private connection
    explanation: Check each of these before you buy.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Type the missing number.
    text: You can cancel most online orders from a business within [14 or fourteen] days of delivery.
    explanation: Some goods, such as fresh food and personalised items, are not covered.
    hints: [Work out the whole cost., Check what the buyer needs., Ask how you would get your money back.]
