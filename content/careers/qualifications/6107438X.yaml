number: 610/7438/X
title: T Level Technical Qualification in Health (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 1
