number: 610/4005/8
title: NCFE Level 3 Technical Occupational Entry in Digital Support (Diploma)
body: NCFE
level: "3"
sector: 6
