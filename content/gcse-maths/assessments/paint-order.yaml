type: staged
title: Mix and deliver a paint order
concepts: [ functional-maths/ratio, ratio-links, functional-maths/best-buys, functional-maths/measures ]
minutes: 7
situation: You work at a trade paint counter. A decorator wants a pale blue, delivered this morning.
stages:
  - id: mix
    text: The mix is blue to white in the ratio 2:3. She wants 30 litres.
    ask: How much blue do you need?
    next: tins
    choices:
      - best: 12 litres
        follows: There are 5 parts of 6 litres. Blue is 2 of them.
      - wrong: 20 litres
        follows: The test patch is far too dark. You draw the parts.
        next: parts
      - wrong: 7.5 litres
        follows: The test patch is too pale. You draw the parts.
        next: parts
  - id: parts
    text: The drawing shows the whole mix.
    ask: What fraction is blue?
    next: tins
    diagram:
      kind: barModel
      title: 30 litres
      bars:
        - { label: The mix, parts: [ { size: 1, label: Blue, tone: cool }, { size: 1, label: Blue, tone: cool }, { size: 1, label: White }, { size: 1, label: White }, { size: 1, label: White } ] }
    choices:
      - best: Two fifths
        follows: So blue is 12 litres.
      - wrong: Two thirds
        follows: That compares blue with white. Blue is 2/5 of the mix, or 12 litres.
      - wrong: Three fifths
        follows: That is the white. Blue is 2/5 of the mix, or 12 litres.
  - id: tins
    text: White paint costs £21 for 3 litres, or £39 for 6 litres.
    ask: Which is better value?
    next: drive
    choices:
      - best: The 6 litre tin
        follows: It costs £6.50 a litre. The small tin costs £7 a litre.
      - wrong: The 3 litre tin
        follows: Two of them cost £42, which is more than £39.
      - wrong: They are the same value
        follows: The prices for a litre are £7 and £6.50.
  - id: drive
    text: The site is 10 miles away. You expect to average 20 miles per hour.
    ask: How long will the drive take?
    choices:
      - best: 30 minutes
        follows: 10 ÷ 20 is 0.5 hours.
      - wrong: 50 minutes
        follows: 0.5 hours is half of 60 minutes, which is 30.
      - wrong: 2 hours
        follows: Divide distance by speed. That gives half an hour.
