type: staged
title: A week of job hunting
concepts: [strengths, vacancies, apprenticeships]
minutes: 6
situation: You are 28 and live in Stoke. You want office work. You have had no paid job for three years, but you keep the bookings for a community hall.
stages:
  - id: text
    text: On Monday, this message arrives. You do not remember applying.
    diagram:
      kind: document
      title: A surprise offer
      style: email
      heading: You are hired!
      from: Quick Careers Team
      text: Earn £250 a day from home. No interview. Pay £40 for your starter pack by 5 pm to keep your place.
    choices:
      - best: Do not reply. Block the sender.
        follows: It was a scam. You keep your money and carry on searching.
        next: advert
      - wrong: Pay the £40, as you will soon earn it back.
        follows: No pack arrives. They ask for another £90.
        next: paid
      - fair: Reply to ask whether the job is real.
        follows: They say yes, and send more messages. You do not pay, but now they know that you read them.
        next: advert
  - id: paid
    text: You now see that the job was false. You paid by card an hour ago.
    next: advert
    choices:
      - best: Tell your bank, then Report Fraud.
        follows: The bank stops your card and starts a claim for the money.
      - unsafe: Pay the £90, since they promise to refund it all.
        follows: You lose that too, and they keep asking for more.
      - wrong: Tell nobody, because you feel embarrassed.
        follows: They still have your card details, and they use them again.
  - id: advert
    text: On Wednesday, you find this on Find an apprenticeship. The wage meets your needs.
    diagram:
      kind: document
      title: The advert
      style: notice
      heading: Business administration apprentice
      text: |-
        **Essential:** organised, and able to use email.

        **Desirable:** office experience.

        Training is at the local college on Fridays.
    next: evidence
    choices:
      - best: Check both journeys, then apply.
        follows: One bus goes to the office and the college. You have both essentials.
      - wrong: Leave it, because you are too old at 28.
        follows: An adviser tells you that there is no upper age limit. You apply with an hour to spare.
      - wrong: Leave it, because you have not worked in an office.
        follows: An adviser points out that this is only desirable. You apply with an hour to spare.
  - id: evidence
    text: The form says, "Show us that you are organised."
    ask: What do you write?
    next: next
    choices:
      - best: I manage 15 hall bookings a week, with no clashes.
        follows: The employer sees a real action and a result.
      - fair: I help with some things at a community hall.
        follows: It is true, but the employer cannot see your skill.
      - wrong: I am a highly organised and motivated person.
        follows: Twenty other people wrote the same. It scores very little.
  - id: next
    text: You have sent the form. You will hear in three weeks.
    choices:
      - best: Save an alert, and apply for two more by Friday.
        follows: You soon have three chances instead of one.
      - fair: Decide to look at some more adverts when you have time.
        follows: With no date, it is ten days before you look.
      - wrong: Stop searching until you hear.
        follows: Two good vacancies close while you wait.
