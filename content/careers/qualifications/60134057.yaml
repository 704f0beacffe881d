number: 601/3405/7
title: Pearson BTEC Level 2 Diploma in Business Administration
body: Pearson Education Ltd
level: "2"
sector: 15
