number: 601/6268/5
title: NCFE Level 2 Diploma in Travel and Tourism
body: NCFE
level: "2"
sector: 8
