label: Apply customers' legal rights
summary: Know when a customer has a right to a refund, a repair or to cancel, and sell honestly.
builds: [apply-regulations, handle-complaints]
related: [complaints, advice]
glossary:
  - word: Consumer
    meaning: A person who buys for their own use, and not for a business.
  - word: Satisfactory quality
    meaning: As good as a reasonable person would expect.
  - word: Fit for purpose
    meaning: Able to do the job that it was sold for.
  - word: Proof of purchase
    meaning: A receipt, bank record or other evidence of a sale.
  - word: Cooling-off period
    meaning: A time in which a customer can cancel without a reason.
  - word: Warranty, or guarantee
    meaning: An extra promise to repair or replace. It does not take away the customer's legal rights.
  - word: Consumer Rights Act
    meaning: The 2015 law which says that goods must be of satisfactory quality, fit for purpose and as described.
misconceptions:
  - id: policy-beats-law
    name: Shop policy can remove legal rights
    repair: A policy can give more than the law, but never less. No sign can remove rights over faulty goods.
  - id: always-refund
    name: Customers can always return what they do not want
    repair: In a shop, there is no legal right to a refund for a change of mind. That depends on the shop's policy.
lessons:
  - id: faulty
    title: When something is faulty
    askedAs: broken, no receipt, how long to bring it back, sale items, refund
    blocks:
      - type: explanation
        heading: The Consumer Rights Act 2015
        text: |-
          Goods must be of **satisfactory quality**, **fit for purpose** and **as described**. If they are not, the seller must put it right.

          - **Within 30 days**, the customer can return them for a full refund.
          - **After 30 days**, the seller gets one chance to repair or replace. If that fails, the customer can have money back.
          - **After six months**, the customer must show that the fault was there from the start.

          These rights cover sale items too. They do not cover wear, misuse or a fault that was pointed out before the sale.

          You can ask for proof of purchase. A bank record will do.

          A **service** must be done with reasonable care and skill. If not, it must be redone or the price reduced.
        plain:
          - 'Goods must be of satisfactory quality: good enough. They must be fit for purpose: able to do their job. They must be as described.'
          - If goods are faulty, the seller must deal with it. The customer can return them in the first 30 days and get all their money back.
          - After 30 days, the seller can try one repair or replacement. If that fails, the customer can have money back.
          - After six months, the customer must show that the goods had the fault when they got them.
          - Sale items have the same rights. There is no right for normal wear, wrong use or a fault that the customer was told about first.
          - You can ask for proof that they bought it from you. A bank record is enough.
          - A service must be done with reasonable care and skill. If it is not, the seller must do it again or lower the price.
        anotherWay: A sale is a swap. The customer gives real money, and the seller gives something that works. If it does not work, the seller has not finished the swap. That is why it is the seller's problem, and not the maker's.
      - type: diagram
        diagram:
          kind: table
          title: Faulty goods
          rows:
            - When | Usual right
            - First 30 days | A full refund
            - Up to 6 months | Repair or replace, then a refund
            - After 6 months | The same, but the customer proves the fault and a refund may be reduced
        caption: A shop's policy can add to these rights. It cannot remove them.
      - type: example
        heading: The sale kettle
        situation: A kettle from the sale stops working after 12 days. The customer has no receipt, but shows the payment in her banking app.
        steps:
          - It is not of satisfactory quality. The sale price makes no difference.
          - The bank record is proof of purchase.
          - Twelve days is within 30 days.
        result: She has a right to a full refund. She does not have to accept a voucher.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Goods must be satisfactory, fit for purpose and as described.
          - Faulty goods can be refunded within 30 days.
          - The seller is responsible.
  - id: selling
    title: Changing your mind, and honest selling
    askedAs: does not like it, does not fit, bought online, wrong price
    blocks:
      - type: explanation
        heading: Where it was bought matters
        text: |-
          **In a shop**, there is no legal right to return something just because you change your mind. Many shops allow it by policy.

          **Online or by phone**, a customer can usually cancel within **14 days** of delivery, with no reason. They then have 14 more days to send it back.

          This does not cover personalised goods, fresh food, or hygiene goods that have been unsealed.

          The law also bans **misleading** people. Do not say false things, or leave out important facts.

          The price that you first show must include any **fees that everyone must pay**.

          Pressure selling, false deadlines and fake reviews are unlawful. **Trading Standards** can take action.
        plain:
          - A customer buys something in a shop, and then does not want it. The law gives no refund. The shop's own rules may give one.
          - A customer who buys online or by phone can usually cancel. They have 14 days from delivery. They need no reason.
          - After they cancel, they have 14 more days to send it back.
          - They cannot cancel personalised goods, fresh food or hygiene goods with a broken seal.
          - It is against the law to tell customers false things, or to hide important facts.
          - The first price that you show must include every fee that all customers pay.
          - Do not pressure people to buy. Do not invent deadlines or reviews. Trading Standards enforces these laws.
        anotherWay: In a shop, you can hold a jumper before you pay. Online, you see it only when it arrives. The 14 days give you the look that you would have had in the shop.
      - type: diagram
        diagram:
          kind: comparison
          title: Nothing is wrong with it
          columns:
            - heading: Bought in a shop
              tone: caution
              points:
                - No legal right to return
                - Check the shop's policy
            - heading: Bought online
              tone: good
              points: [14 days to cancel, Some goods are left out]
        caption: If it is faulty, the rights are the same in both places.
      - type: example
        heading: Two blue jumpers
        situation: Two customers dislike the colour of a jumper. Each has had it for a week.
        steps:
          - Neither jumper is faulty.
          - Ann bought hers online. She is within 14 days, so she can cancel.
          - Bill bought his in the shop. Its policy allows exchanges for 28 days.
        result: Ann gets a refund by law. Bill gets an exchange by policy.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - A change of mind in a shop depends on policy.
          - Online orders usually have 14 days to cancel.
          - Give true facts and the full price.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each problem to the rule that it breaks.
    pairs:
      - New shoes split in a week: Satisfactory quality
      - A "wool" jumper is nylon: As described
      - Glue that you advised for glass works only on wood: Fit for purpose
    explanation: Goods must meet all three rules.
    hints:
      - First ask whether something is really wrong with it.
      - One is about the label.
      - One is about the job that it was sold for.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: A toaster has a fault. Complete the customer's rights.
    text: After 10 days, she can have [a full refund|only a voucher|nothing]. After 3 months, she can first have [a repair or replacement|double her money|nothing].
    explanation: The right to a refund straight away lasts 30 days.
    hints:
      - First ask whether something is really wrong with it.
      - Compare each time with 30 days.
      - Later, the seller gets one chance.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A sign says "No refunds on sale goods". A sale radio fails after a week. What is the customer's right?
    options:
      - Nothing, because the sign was clear: policy-beats-law
      - Only a claim against the radio's maker: The seller is responsible.
      - A full refund from the shop
      - Only a voucher: She can have her money back.
    explanation: Sale goods have the same rights.
    hints:
      - First ask whether something is really wrong with it.
      - Is the radio faulty?
      - Can a sign change the law?
  - id: q4
    type: sort
    difficulty: 3
    prompt: Does the customer have a legal claim?
    groups:
      'Yes': [A new phone will not charge, A fitter lays a carpet badly]
      'No': [A phone was dropped in the bath, A mark was pointed out before the sale]
    explanation: Misuse and known faults are not covered.
    hints:
      - First ask whether something is really wrong with it.
      - Who caused the problem?
      - Did the customer know before buying?
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the rule for online orders.
    text: A customer can usually cancel within [14|7|30|60] days of [delivery|the advert|first use].
    explanation: No reason is needed.
    hints:
      - Ask where and how it was sold.
      - It is shorter than the time for faulty goods.
      - The time starts when they can see the item.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A man bought a shirt in your shop yesterday. It is perfect, but he has changed his mind. What decides whether he gets a refund?
    options:
      - The shop's own returns policy
      - His legal right to 14 days: That is for sales at a distance.
      - His legal right to 30 days: always-refund
      - The policy of the shirt's maker: The maker has no part in it.
    explanation: The law gives no right here.
    hints:
      - Ask where and how it was sold.
      - Is it faulty?
      - Did he buy it at a distance?
  - id: q7
    type: sort
    difficulty: 2
    prompt: These came from a website three days ago. None is faulty. Can the customer cancel by law?
    groups:
      Can cancel: [A lamp, A pair of boots]
      Cannot cancel: [A mug printed with her name, Fresh fish]
    explanation: Personalised and fresh goods are left out.
    hints:
      - Ask where and how it was sold.
      - Could the seller sell it again?
      - Think of the exceptions.
  - id: q8
    type: tap
    difficulty: 3
    prompt: The offer runs all year, and everyone pays a £20 joining fee. Which two sentences mislead?
    text: '[This offer ends tonight.] [You pay £25 a month and nothing else.] The gym opens at six. There is a pool.'
    explanation: One is a false deadline. The other hides a fee.
    hints: [Ask where and how it was sold., Check each against the two facts., Look at time and price.]
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What must goods be, by law? Choose all that apply.
    options:
      - The cheapest in town: The law does not set prices.
      - As described
      - Of satisfactory quality
      - Fit for purpose
    explanation: These come from the Consumer Rights Act.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A customer has a faulty iron and a bank statement, but no receipt. What do you do?
    options:
      - Refuse, as your policy asks for a receipt: policy-beats-law
      - Tell her to write to the maker about it: The seller is responsible.
      - Offer to refund half of the price: Her rights are not halved.
      - Accept the statement as proof
    explanation: Any reasonable proof of purchase will do.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: z3
    pool: quiz
    type: order
    difficulty: 3
    prompt: A washing machine fails after two months. Put the events in order.
    items:
      - The customer reports the fault
      - The seller repairs it
      - The same fault returns
      - The customer can ask for money back
    explanation: After 30 days, the seller gets one chance.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are unlawful? Choose all that apply.
    options:
      - Inventing a deadline
      - Hiding a fee that everyone pays
      - Writing fake reviews
      - Suggesting a useful extra: Honest suggestions are fine.
    explanation: Customers need true facts to choose.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A customer cancels an online order for a plain rug, five days after delivery. She gives no reason. What do you do?
    options:
      - Refuse, unless she can show you a fault in it: No fault is needed.
      - Accept it, and explain how to return it
      - Refuse, as you only do exchanges: policy-beats-law
      - Demand a reason: She does not need one.
    explanation: She is within 14 days.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: A ticket is £30. Everyone must also pay a £3 booking fee. Parking is an optional £5. Type the number.
    text: The first price shown must be [33] pounds.
    explanation: Include fees that everyone pays. Optional extras can be separate.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the law on faulty goods.
    text: For a full refund straight away, a customer has [30|7|14|90] days to return the goods. The [seller|maker|courier] is responsible. A service needs reasonable care and [skill|speed|charm].
    explanation: The customer has 30 days to reject faulty goods. The claim is against the seller.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two things that this assistant says about a faulty lamp are wrong?
    text: I am sorry that it has failed. [You must take it up with the maker.] [Sale items cannot be refunded.] Do you have any proof of purchase?
    misconception: policy-beats-law
    explanation: The seller is responsible, including for sale goods.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: s3
    type: match
    difficulty: 3
    prompt: Match each case to the customer's first right.
    pairs:
      - A faulty drill, after 5 days: A full refund
      - A faulty drill, after 4 months: A repair or replacement
      - A careless paint job: Have the work redone
      - A drill run over by a van: No legal claim
    explanation: Look at the cause and the time.
    hints:
      - First ask whether something is really wrong with it.
      - Then ask how long ago it was bought.
      - The seller must put a fault right, whatever its policy says.
  - id: s4
    type: match
    difficulty: 1
    prompt: Match each return to what covers it.
    pairs:
      - Faulty, bought last week: The 30-day right to a refund
      - Unwanted, bought online: The 14-day right to cancel
      - Unwanted, bought in a shop: The shop's policy only
    misconception: always-refund
    explanation: Ask whether it is faulty, and where it was bought.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these ways of selling.
    groups:
      Lawful: [Giving the full price, Mentioning a real closing date]
      Unlawful:
        - Saying "last one" when there are fifty
        - Refusing to leave a home until they sign
        - Paying for false reviews
    explanation: Do not mislead or pressure.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Who has a legal right to a refund? Choose all that apply.
    options:
      - Ali, whose online coat came 6 days ago and is unwanted
      - Cy, who dislikes a hat that he bought in a shop: always-refund
      - Di, who no longer wants a fresh cake that she ordered online: Fresh food is left out.
      - Bo, whose engraved watch arrived broken yesterday
    explanation: Personalised goods still must not be faulty.
    hints:
      - Ask where and how it was sold.
      - Ask whether the customer had the full, true facts.
      - Buying at a distance gives extra rights, with some exceptions.
  - id: s7
    type: match
    difficulty: 2
    prompt: Match each problem to the rule that covers it.
    pairs:
      - A new kettle leaks: Satisfactory quality
      - A "wool" coat is polyester: As described
      - Paint recommended for metal suits only wood: Fit for purpose
      - An online buyer no longer wants a lamp: The right to cancel
    explanation: Goods must be satisfactory, fit for purpose and as described. Most online orders can also be cancelled.
  - id: s8
    type: gaps
    difficulty: 1
    prompt: Complete the advice to a customer.
    text: You can reject faulty goods for a refund within [30|7|60|90] days. Your claim is against the [seller|maker|courier]. You can usually cancel an online order within [14|3|45] days.
    explanation: The seller is responsible. The limits are 30 days for faulty goods, and 14 days to cancel online.
