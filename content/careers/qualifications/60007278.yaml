number: 600/0727/8
title: NCFE CACHE Level 3 Diploma in Counselling Skills
body: NCFE
level: "3"
sector: 1
