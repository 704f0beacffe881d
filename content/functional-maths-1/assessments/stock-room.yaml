type: staged
title: A morning in the stock room
concepts: [number-sense, add-subtract, multiply-divide]
minutes: 6
situation: You help at a food bank in Derby. Today you count the tins and get the parcels ready. Use paper if it helps.
stages:
  - id: count
    text: There are 2 crates of 100 tins. There are no trays of 10. There are 8 loose tins.
    ask: What do you write on the stock sheet?
    next: need
    choices:
      - wrong: 28 tins
        follows: The manager, Jean, thinks that the shelves are nearly empty. She comes to look.
        next: recount
      - best: 208 tins
        follows: The zero shows that there are no tens. The stock sheet is right.
      - wrong: 280 tins
        follows: The manager, Jean, cannot find that many. She comes to look.
        next: recount
  - id: recount
    text: Jean draws three columns with you. She says, "Let us put each digit in its place."
    ask: What does the 0 tell you?
    next: need
    diagram: { kind: placeValue, title: The tins, numbers: [208], counters: true }
    choices:
      - wrong: There are no loose tins.
        follows: The loose tins are the 8 ones. The 0 is in the tens column. Jean corrects the sheet to 208.
      - best: There are no tens.
        follows: Yes. It keeps the 2 in the hundreds column. You correct the sheet to 208.
  - id: need
    text: You have 208 tins. This week's parcels need 250 tins.
    ask: How many more do you ask for?
    next: trays
    choices:
      - best: 42 tins
        follows: From 208 to 210 is 2. From 210 to 250 is 40. You ask for exactly enough.
      - fair: 50 tins
        follows: That is enough, but 8 are spare. The exact gap is 42.
      - wrong: 458 tins
        follows: That adds the two numbers. You need only the gap between them, which is 42.
  - id: trays
    text: A shop will give the 42 tins. It sends only full trays of 10.
    ask: How many trays do you ask for?
    choices:
      - wrong: 4 trays
        follows: Four trays hold only 40. You are 2 tins short.
      - best: 5 trays
        follows: Four trays hold 40, and you need 2 more tins. With five trays, every parcel is full.
      - wrong: 42 trays
        follows: That is 420 tins. There is no room for them.
