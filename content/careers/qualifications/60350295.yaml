number: 603/5029/5
title: SEG Awards Level 4 Diploma in Therapeutic Counselling
body: Skills and Education Group Awards
level: "4"
sector: 1
