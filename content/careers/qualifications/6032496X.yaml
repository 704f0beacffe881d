number: 603/2496/X
title: NCFE CACHE Level 3 Diploma in Supporting Teaching and Learning
body: NCFE
level: "3"
sector: 13
