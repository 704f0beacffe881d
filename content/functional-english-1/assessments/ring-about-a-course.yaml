type: staged
title: Ring about a course
concepts: [listening]
minutes: 6
situation: You ring a college about an evening course in bike repair. Say each of your choices aloud, to practise.
stages:
  - id: open
    text: A voice says, "Good morning, Westgate College. How can I help?"
    ask: What do you say?
    next: details
    choices:
      - best: Could you tell me when the bike repair course starts, please?
        follows: She finds the course at once.
      - fair: Hello, I was just wondering about some courses and things that you might have.
        follows: She is not sure what you need.
        next: vague
      - wrong: Bikes.
        follows: She does not know what you are asking.
        next: vague
  - id: vague
    text: She says, "We have eighty courses. What would you like to know?"
    ask: What do you say?
    next: details
    choices:
      - best: The start date for bike repair, please.
        follows: Now she can help.
      - wrong: Just tell me whatever you can about all of them.
        follows: She lists courses for five minutes before she gets to yours.
  - id: details
    text: 'She speaks quickly: "It starts on the ninth at half past six, in the..." You miss the last words.'
    ask: What do you say?
    next: answer
    choices:
      - best: Sorry, could you repeat where it is?
        follows: She says, "In the workshop, behind the library."
      - fair: Sorry, could you say every bit of that again?
        follows: She repeats it all. Naming the part would have been quicker.
      - wrong: Yes, fine.
        follows: You still do not know where to go.
  - id: answer
    text: She asks, "Have you done any repairs before, and what do you hope to learn?"
    ask: What do you say?
    next: check
    choices:
      - best: I can mend a puncture. I'd like to learn about brakes.
        follows: You answered both parts. She puts you in the right group.
      - fair: I have mended quite a few punctures on my own bike over the years.
        follows: She has to ask the second part again.
      - wrong: A bit.
        follows: She cannot tell which group would suit you.
  - id: check
    text: She says, "You're booked in. Is there anything else?"
    ask: How do you end the call?
    choices:
      - best: So that's the ninth, at half past six? Thank you.
        follows: She confirms it. Saying it back would have caught any mistake.
      - fair: No, thank you.
        follows: That is polite, but you have not checked the facts.
