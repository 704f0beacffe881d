number: 610/5748/4
title: T Level Technical Qualification in Education and Early Years (Level 3) (delivered by NCFE)
body: NCFE
level: "3"
sector: 13
