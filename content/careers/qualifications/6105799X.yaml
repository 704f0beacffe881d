number: 610/5799/X
title: T Level Technical Qualification in Digital Support and Security (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 6
