number: 610/7439/1
title: T Level Technical Qualification in Science (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 2
