number: 610/5310/7
title: T Level Technical Qualification in Design, Surveying and Planning for Construction (Level 3)
body: Pearson Education Ltd
level: "3"
sector: 5
