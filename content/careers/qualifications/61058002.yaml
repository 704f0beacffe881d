number: 610/5800/2
title: T Level Technical Qualification in Digital Data Analytics (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 6
