number: 601/4608/4
title: AQA Level 1/Level 2 GCSE (9-1) in Mathematics
body: AQA Education
level: 1/2
sector: 2
