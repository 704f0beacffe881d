number: 603/2476/4
title: NCFE CACHE Level 2 Certificate in Supporting Teaching and Learning
body: NCFE
level: "2"
sector: 13
