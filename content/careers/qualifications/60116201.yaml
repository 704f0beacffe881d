number: 601/1620/1
title: NCFE Level 3 Award in Education and Training
body: NCFE
level: "3"
sector: 13
