number: 600/0728/X
title: NCFE CACHE Level 2 Certificate in Counselling Skills
body: NCFE
level: "2"
sector: 1
