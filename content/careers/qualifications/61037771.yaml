number: 610/3777/1
title: NCFE Level 5 Diploma in Teaching (Further Education and Skills)
body: NCFE
level: "5"
sector: 13
