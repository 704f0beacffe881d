number: 601/8758/X
title: "AQA Level 1/Level 2 GCSE (9-1) in Combined Science: Trilogy"
body: AQA Education
level: 1/2
sector: 2
