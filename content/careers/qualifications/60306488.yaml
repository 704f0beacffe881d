number: 603/0648/8
title: NOCN Level 2 Diploma in Property Maintenance Operations
body: NOCN
level: "2"
sector: 5
