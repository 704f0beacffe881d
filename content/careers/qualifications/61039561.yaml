number: 610/3956/1
title: Pearson BTEC Level 3 Technical Occupational Entry for Early Years Educator (Diploma)
body: Pearson Education Ltd
level: "3"
sector: 1
