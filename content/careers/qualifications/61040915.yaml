number: 610/4091/5
title: T Level Technical Qualification in Craft and Design (Level 3) (delivered by Pearson)
body: Pearson Education Ltd
level: "3"
sector: 9
