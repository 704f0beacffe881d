number: 603/4092/7
title: VTCT Skills (ITEC) Level 3 Diploma in Massage
body: VTCT Skills
level: "3"
sector: 1
