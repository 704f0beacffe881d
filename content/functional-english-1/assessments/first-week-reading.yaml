type: staged
title: Reading in your first week
concepts: [main-points, text-layout, word-meanings, reading-punctuation]
minutes: 8
situation: You have a new job at a garden centre. In your first week, you need to find several things out by reading. Take as long as you need.
stages:
  - id: email
    text: This email comes before your first day, which is a Monday.
    ask: When and where do you go?
    next: handbook
    diagram:
      kind: document
      title: Your first day
      style: email
      text: Shifts start at 8 am, except on Mondays, when we start at 9 am. Customers use the front gate. Staff must use the side gate.
    choices:
      - best: The side gate, at 9 am
        follows: Your supervisor is there to meet you.
      - wrong: The side gate, at 8 am
        follows: The gate is locked. The email said "except on Mondays".
        next: locked
      - wrong: The front gate, at 9 am
        follows: Nobody is there to meet you. That gate is for customers.
        next: locked
  - id: locked
    text: You see a notice on the gate.
    ask: Who do you ring?
    diagram:
      kind: document
      title: Need help?
      style: notice
      text: |-
        **Deliveries:** ring Stan.

        **New staff:** ring Meg, our supervisor.

        **Lost property:** ring the shop.
    next: handbook
    choices:
      - best: Meg
        follows: She tells you where and when to meet her.
      - fair: The shop
        follows: They pass you on to Meg. Her name was beside "New staff".
      - wrong: Stan
        follows: He deals only with deliveries. The bold words show who does what.
  - id: handbook
    text: Meg gives you a handbook of 70 pages. You want to know whether you can wear trainers.
    ask: How do you find out?
    next: word
    choices:
      - best: Look for "footwear" or "shoes" in the index.
        follows: It sends you to page 31.
      - fair: Start at page 1, and read until you come to the answer.
        follows: You find it on page 31, but it takes an hour.
      - wrong: Go by the rule at your last job.
        follows: The rule here is different. Meg shows you page 31.
  - id: word
    text: 'Page 31 says: "Trainers are prohibited in the yard, as they will not protect your feet. They may be worn in the shop."'
    ask: Tomorrow you are in the yard. What do you wear?
    next: note
    choices:
      - best: Safety boots
        follows: You used the clue about protecting your feet. "Prohibited" means not allowed.
      - wrong: Trainers, as they may be worn
        follows: That sentence was about the shop. "Prohibited" means not allowed.
  - id: note
    text: 'On Friday you find a note: "Give the keys to Ash, the driver, before you leave."'
    ask: Who gets the keys?
    choices:
      - best: A driver called Ash
        follows: The pair of commas told you who Ash is.
      - wrong: Ash, and then a different driver
        follows: There is only one person. The words between the commas describe Ash.
