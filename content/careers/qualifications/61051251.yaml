number: 610/5125/1
title: T Level Technical Qualification in Marketing (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 15
