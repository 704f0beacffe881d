number: 601/7583/7
title: Pearson BTEC Level 3 National Diploma in Mechanical Engineering
body: Pearson Education Ltd
level: "3"
sector: 4
