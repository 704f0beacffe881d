number: 610/0007/9
title: T Level Technical Qualification in Accounting (Level 3) (delivered by Pearson)
body: Pearson Education Ltd
level: "3"
sector: 15
