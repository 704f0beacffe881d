type: staged
title: A work trip to France
concepts: [units, measures, best-buys, money]
minutes: 7
situation: You are driving to a trade show in France. You plan the journey and keep the costs down.
stages:
  - id: sign
    text: A road sign gives a limit of 80 km/h. Your van shows miles per hour. Before you set off, you note that 1 mile is about 1.6 km.
    ask: What is the limit in mph?
    next: time
    choices:
      - best: 50 mph
        follows: 80 ÷ 1.6 is 50. A mile is longer, so the number is smaller.
      - wrong: 128 mph
        follows: Your passenger says that cannot be right. Dividing by 1.6 gives 50 mph.
  - id: time
    text: The show is 180 km away. You expect to average 80 km/h. You must arrive by 11:00.
    ask: What is the latest time to leave?
    next: hotel
    choices:
      - fair: 08:35
        follows: You will be early. Your passenger asks how you worked it out.
        next: decimal
      - best: 08:45
        follows: The trip takes 2.25 hours, which is 2 hours 15 minutes.
      - wrong: 09:15
        follows: Your passenger thinks that you will be late, and checks your sum.
        next: decimal
  - id: decimal
    text: The calculator shows that 180 ÷ 80 is 2.25.
    ask: How long is 0.25 hours?
    next: hotel
    choices:
      - best: 15 minutes
        follows: Yes. It is a quarter of an hour. The latest time to leave is 08:45.
      - wrong: 25 minutes
        follows: An hour has 60 minutes, so a quarter is 15. The latest time to leave is 08:45.
  - id: hotel
    text: The hotel lets you pay €138 or £125. Your card gives €1.20 for £1, with no fee.
    ask: How do you pay?
    next: water
    choices:
      - best: In euros
        follows: 138 ÷ 1.20 is £115. You save £10.
      - wrong: In pounds
        follows: 125 looks smaller, but €138 is only £115. You pay £10 too much.
  - id: water
    text: You need 12 bottles of water for the stand. A pack of 4 is €2.20. A pack of 6 is €3.60.
    ask: Which do you buy?
    choices:
      - best: Three packs of 4
        follows: Each bottle is €0.55. You pay €6.60.
      - wrong: Two packs of 6
        follows: Each bottle is €0.60. The larger packs cost €0.60 more in total.
