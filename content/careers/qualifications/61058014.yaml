number: 610/5801/4
title: T Level Technical Qualification in Digital Software Development (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 6
