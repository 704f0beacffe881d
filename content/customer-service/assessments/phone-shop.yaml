type: staged
title: A morning in the phone shop
concepts: [conversation, advice, channels, access]
minutes: 6
situation: You work in a phone shop in Leicester. An older woman, Mrs Grant, comes in with her son.
stages:
  - id: greet
    text: Her son says, "She needs a new phone. She is a bit deaf."
    diagram:
      kind: scene
      title: The phone shop
      backdrop: shop
      things: [clock, till, older-person, visitor-no-pass, plant]
    choices:
      - best: Face her, and ask what she uses a phone for.
        follows: She wants video calls with her sister, and clear sound.
        next: aid
      - wrong: Ask her son which phone he thinks would be best for her to have.
        follows: Mrs Grant says, "I am standing right here."
        next: sorry
  - id: sorry
    text: She has folded her arms, and is looking at the door.
    next: aid
    choices:
      - best: Apologise to her, and ask what would help.
        follows: She asks to sit away from the music. Then she tells you what she needs.
      - wrong: Repeat your question to her very loudly and very slowly.
        follows: People turn to look. She stays only because her son asks her to.
  - id: aid
    text: She likes one phone. She asks whether it works with her hearing aid. You are not sure.
    next: stock
    choices:
      - best: Check the maker's guide, and let her try it.
        follows: It works. She hears a test call clearly.
      - wrong: Say yes, because nearly all of the new phones do these days.
        follows: It is a guess, and she is about to spend £200 on it.
  - id: stock
    text: The phone is out of stock. Deliveries take three to five days.
    next: call
    choices:
      - best: Say up to five days, and ask how to contact her.
        follows: She asks for a text. You note that.
      - wrong: Say that it will probably be here tomorrow, so that she orders it.
        follows: She makes a wasted bus trip the next day.
      - fair: Say that it will come soon.
        follows: She does not know when to expect it.
  - id: call
    text: On day four, you learn that it will be three days late.
    choices:
      - best: Text her now, with an apology and her choices.
        follows: She chooses free home delivery.
      - wrong: Wait until it arrives, so that you can give her good news.
        follows: She comes in on day five, for nothing.
