type: staged
title: The new booking system
concepts: [stakeholders, influencing, projects, data-and-tools]
minutes: 6
situation: You lead the reception team at a leisure centre. You have six weeks and £2,000 to bring in online booking. The centre manager is the sponsor.
stages:
  - id: start
    text: It is the first day of the project.
    diagram:
      kind: scene
      title: Reception
      backdrop: office
      things: [clock, screen-locked, till, visitor, older-person, plant]
    choices:
      - best: Agree a brief, and ask instructors and members what they need.
        follows: You learn that some members cannot book online. You keep a phone line for them.
        next: extra
      - wrong: Set the system up quickly by yourself, and show everyone when it is finished.
        follows: You miss what other people know.
        next: angry
  - id: angry
    text: In week four, the swimming teachers find that the system double-books their pool. They refuse to use it.
    next: figures
    choices:
      - best: Visit them, learn how they plan lessons, and agree a fix.
        follows: It costs a week, but they now support it.
      - wrong: Ask the centre manager to order them to use it as it stands.
        follows: The pool is still double-booked, and now they distrust you.
  - id: extra
    text: The café leader asks you to add food orders. "It is only a small thing."
    next: figures
    choices:
      - best: Work out the time and cost, and ask the sponsor.
        follows: It would add three weeks. She saves it for a second project.
      - wrong: Say yes at once, to keep a good relationship with the café.
        follows: The extra work uses up your testing time.
      - fair: Say no, because it is not in the brief.
        follows: The project is safe, but the sponsor never hears a useful idea.
  - id: figures
    text: The trial report says that one member made 900 bookings in a day.
    next: talk
    choices:
      - best: Check the entries before you use the total.
        follows: They were test bookings. You remove them.
      - wrong: Use the total, because it came straight from the system.
        follows: Your report claims far more use than there was.
  - id: talk
    text: You have three minutes to ask the directors for a full launch.
    choices:
      - best: Give the result, three facts and a clear request.
        follows: They approve it, with a minute to spare.
      - wrong: Take them through each week of the project in order.
        follows: Time runs out before you ask for anything.
