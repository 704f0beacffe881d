number: 610/4092/7
title: T Level Technical Qualification in Media, Broadcast and Production (Level 3) (delivered by Pearson)
body: Pearson Education Ltd
level: "3"
sector: 9
