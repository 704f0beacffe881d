number: 601/4292/3
title: AQA Level 1/Level 2 GCSE (9-1) in English Language
body: AQA Education
level: 1/2
sector: 12
